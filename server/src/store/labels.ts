import { sql, type RawBuilder } from 'kysely';

/** What a person knows a record by, for each column that holds another record's id. */
export const LABELS: Record<string, { table: string; column: string; as: string }> = {
  customerId: { table: 'customer', column: 'name', as: 'customerName' },
  repairId: { table: 'repair', column: 'number', as: 'repairNumber' },
  itemId: { table: 'item', column: 'name', as: 'itemName' },
  byMemberId: { table: 'member', column: 'name', as: 'byMemberName' },
};

/** The name and the value of the label of each of these columns of `r` that has one. */
export function labelsOf(columns: readonly string[]): [string, RawBuilder<unknown>][] {
  return columns.flatMap((idColumn) => {
    const label = LABELS[idColumn];
    if (!label) return [];
    const value = sql`(select ${sql.id('l', label.column)} from ${sql.id(label.table)} l
      where l."shopId" = r."shopId" and l.id = ${sql.id('r', idColumn)})`;
    return [[label.as, value]];
  });
}

import { sql } from 'kysely';
import type { Select } from './database';

/** What a person knows a record by, for each column that holds another record's id. */
export const LABELS: Record<string, { table: string; column: string; as: string }> = {
  customerId: { table: 'customer', column: 'name', as: 'customerName' },
  repairId: { table: 'repair', column: 'number', as: 'repairNumber' },
  itemId: { table: 'item', column: 'name', as: 'itemName' },
  byMemberId: { table: 'member', column: 'name', as: 'byMemberName' },
};

/** Adds the label of each of these columns that has one. */
export function withLabels(query: Select, columns: readonly string[]): Select {
  return columns.reduce((labelled, idColumn) => {
    const label = LABELS[idColumn];
    if (!label) return labelled;
    const value = sql`(select ${sql.id('l', label.column)} from ${sql.id(label.table)} l
      where l."shopId" = r."shopId" and l.id = ${sql.id('r', idColumn)})`;
    return labelled.select(value.as(label.as)) as Select;
  }, query);
}

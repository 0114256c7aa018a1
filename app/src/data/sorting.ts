import {
  oldestFirst,
  recordsWhere,
  type ListedType,
  type ListPlan,
  type Records,
  type RecordType,
  type Table,
} from '@repair-shop/core';

export type Order<T extends RecordType> = (a: Records[T], b: Records[T]) => number;

/** Sorts in place. Ties go to the newer record. */
export function sortBy<T extends RecordType>(rows: Records[T][], order: Order<T>): Records[T][] {
  return rows.sort((a, b) => order(a, b) || oldestFirst(b, a));
}

/** Each table's last sorting, since a picker asks for the one that its tab has already made. */
const lastSorted = new WeakMap<object, { asked: string; order: unknown; rows: readonly unknown[] }>();

export function sortedWhere<T extends ListedType>(
  table: Table<T>,
  where: ListPlan['where'],
  order: Order<T>,
): readonly Records[T][] {
  const asked = JSON.stringify(where);
  const last = lastSorted.get(table);
  if (last?.asked === asked && last.order === order) return last.rows as Records[T][];
  const rows = sortBy(recordsWhere(table, where), order);
  lastSorted.set(table, { asked, order, rows });
  return rows;
}

/** Rows of one score keep their order. There are few scores, so this costs one pass. */
export function highestFirst<Row>(rows: readonly Row[], scoreOf: (row: Row) => number): Row[] {
  const groups = new Map<number, Row[]>();
  for (const row of rows) {
    const score = scoreOf(row);
    const group = groups.get(score);
    if (group) group.push(row);
    else groups.set(score, [row]);
  }
  return ([] as Row[]).concat(...[...groups].sort(([a], [b]) => b - a).map(([, group]) => group));
}

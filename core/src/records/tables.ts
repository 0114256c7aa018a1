import type { Books, Change, Match } from './books';
import { indexedFields } from './descriptions';
import { RECORD_TYPES, type AnyRecord, type Records, type RecordType } from './schemas';
import { Table } from './table';

export { matches, Table, type TablePage } from './table';

/** Records held in memory, by type and id. */
export type Tables = { readonly [T in RecordType]: Table<T> };

/** Each set has indexes of its own, which are freed with it. */
export function emptyTables(): Tables {
  return Object.fromEntries(RECORD_TYPES.map((type) => [type, Table.of([], indexedFields(type))])) as unknown as Tables;
}

export function findIn<T extends RecordType>(table: Table<T>, match: Match<T>): Records[T][] {
  return table.find(match);
}

/** The tables with these records of one kind added or replaced, and then those ids removed. */
export function tablesWith(
  tables: Tables,
  type: RecordType,
  records: readonly AnyRecord[],
  removedIds?: readonly string[],
): Tables {
  const before = tables[type] as Table<RecordType>;
  const after = before.with(records, removedIds);
  return after === before ? tables : { ...tables, [type]: after };
}

/** Books in memory. The tables that it started from stay as they were. */
export class MemoryBooks implements Books {
  constructor(public tables: Tables = emptyTables()) {}

  async get<T extends RecordType>(type: T, id: string): Promise<Records[T] | undefined> {
    return this.tables[type].get(id);
  }

  async find<T extends RecordType>(type: T, match: Match<T>): Promise<Records[T][]> {
    return this.tables[type].find(match);
  }

  takeRepairNumber(): number | null {
    return null;
  }

  put(type: RecordType, record: AnyRecord): void {
    this.tables = tablesWith(this.tables, type, [record]);
  }

  remove(type: RecordType, id: string): void {
    this.tables = tablesWith(this.tables, type, [], [id]);
  }

  apply(changes: readonly Change[]): void {
    for (const { type, id, after } of changes) {
      if (after) this.put(type, after);
      else this.remove(type, id);
    }
  }
}

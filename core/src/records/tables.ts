import type { Books, Change, Match } from './books';
import { RECORD_TYPES, type AnyRecord, type Records, type RecordType } from './schemas';

export type Table<T extends RecordType> = ReadonlyMap<string, Records[T]>;
/** Records held in memory, by type and id. */
export type Tables = { readonly [T in RecordType]: Table<T> };

export const EMPTY_TABLES = Object.fromEntries(RECORD_TYPES.map((type) => [type, new Map()])) as unknown as Tables;

export function matches<T extends RecordType>(record: Records[T], match: Match<T>): boolean {
  for (const field in match) if (record[field] !== match[field]) return false;
  return true;
}

export function findIn<T extends RecordType>(table: Table<T>, match: Match<T>): Records[T][] {
  const found: Records[T][] = [];
  for (const record of table.values()) if (matches(record, match)) found.push(record);
  return found;
}

/** Books in memory. It copies a table on the first change to it, so the tables it started from stay as they were. */
export class MemoryBooks implements Books {
  tables: Tables;

  constructor(private readonly base: Tables = EMPTY_TABLES) {
    this.tables = base;
  }

  async get<T extends RecordType>(type: T, id: string): Promise<Records[T] | undefined> {
    return this.tables[type].get(id);
  }

  async find<T extends RecordType>(type: T, match: Match<T>): Promise<Records[T][]> {
    return findIn(this.tables[type], match);
  }

  takeRepairNumber(): number | null {
    return null;
  }

  put(type: RecordType, record: AnyRecord): void {
    this.writable(type).set(record.id, record);
  }

  remove(type: RecordType, id: string): void {
    if (this.tables[type].has(id)) this.writable(type).delete(id);
  }

  apply(changes: readonly Change[]): void {
    for (const { type, id, after } of changes) {
      if (after) this.put(type, after);
      else this.remove(type, id);
    }
  }

  private writable(type: RecordType): Map<string, AnyRecord> {
    if (this.tables[type] === this.base[type]) {
      this.tables = { ...this.tables, [type]: new Map<string, AnyRecord>(this.base[type]) };
    }
    return this.tables[type] as Map<string, AnyRecord>;
  }
}

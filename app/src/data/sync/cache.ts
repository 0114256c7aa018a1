import {
  emptyTables,
  MemoryBooks,
  RECORD_TYPES,
  type FeedEntry,
  type RecordLists,
  type Role,
  type Tables,
  type Tallies,
} from '@repair-shop/core';

/** What the server has confirmed, as it stood at `cursor`. */
export interface Cache {
  role: Role;
  /** Null until the first download. */
  cursor: string | null;
  tables: Tables;
  /** The orders and sales that are held with all their parts. Others may be here only in part. */
  whole: ReadonlySet<string>;
  /** Records known to be deleted, as against not cached. */
  gone: ReadonlySet<string>;
  /** The queued writes that these records already hold. */
  applied: ReadonlySet<string>;
  tallies: Tallies;
  figuresAt: string | null;
}

export function emptyCache(role: Role): Cache {
  return {
    role,
    cursor: null,
    tables: emptyTables(),
    whole: new Set(),
    gone: new Set(),
    applied: new Set(),
    tallies: {},
    figuresAt: null,
  };
}

/** Adds whole records. Those already here stay, since only the feed may move them on. */
export function withRecords(cache: Cache, lists: RecordLists): Cache {
  const books = new MemoryBooks(cache.tables);
  for (const type of RECORD_TYPES) {
    for (const record of lists[type] ?? [])
      if (!cache.tables[type].has(record.id) && !cache.gone.has(record.id)) books.put(type, record);
  }
  const roots = [...(lists.repair ?? []), ...(lists.sale ?? [])].map(({ id }) => id);
  return { ...cache, tables: books.tables, whole: new Set([...cache.whole, ...roots]) };
}

/** Applies a stretch of the feed that reaches its end, and notes in the same step which queued writes it holds. */
export function withChanges(cache: Cache, entries: readonly FeedEntry[], queued: ReadonlySet<string>): Cache {
  if (entries.length === 0) return cache;
  const books = new MemoryBooks(cache.tables);
  const [whole, gone, applied] = [new Set(cache.whole), new Set(cache.gone), new Set(cache.applied)];
  for (const { type, id, created, record, writeKey } of entries) {
    if (record) {
      books.put(type, record);
      gone.delete(id);
    } else {
      books.remove(type, id);
      gone.add(id);
    }
    if (created && (type === 'repair' || type === 'sale')) whole.add(id);
    if (queued.has(writeKey)) applied.add(writeKey);
  }
  return { ...cache, tables: books.tables, whole, gone, applied };
}

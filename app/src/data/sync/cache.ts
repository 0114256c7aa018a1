import {
  DESCRIPTIONS,
  emptyTables,
  isAboutPhoto,
  RECORD_TYPES,
  tablesWith,
  type AnyRecord,
  type DownloadPage,
  type FeedEntry,
  type RecordLists,
  type RecordType,
  type Role,
  type Tables,
  type Tallies,
} from '@repair-shop/core';
import { conformed } from './cache-rows';
import { WHOLE_TYPES } from './wholes';

/** The kinds that a device holds all of, or all that are open, live or unpaid. */
export const HELD_TYPES = RECORD_TYPES.filter((type) => DESCRIPTIONS[type].heldWhile);
/** Enough to open the app and draw its first screen. */
export const BASIC_TYPES: readonly RecordType[] = ['shop', 'member', 'category'];

export interface Download {
  /** Where its next page starts. */
  from?: string;
  done: number;
  total: number;
  complete: readonly RecordType[];
}

/** What the server has confirmed, as it stood at `cursor`. */
export interface Cache {
  role: Role;
  /** Null until the first page of a download. */
  cursor: string | null;
  mark?: string;
  download: Download | null;
  tables: Tables;
  /** During a start, the kinds that are on disk and not yet here in full. */
  unread: readonly RecordType[];
  /** The orders and sales that the feed has brought without their parts. */
  partial: ReadonlySet<string>;
  /** The closed orders that were downloaded without their photos. */
  withoutPhotos: ReadonlySet<string>;
  /** Records known to be deleted, as against not cached. */
  gone: ReadonlySet<string>;
  /** The queued writes that these records already hold. */
  applied: ReadonlySet<string>;
  tallies: Tallies;
  figuresAt: string | null;
  /** The day that old history was last dropped. */
  trimmedOn?: string;
  /** Stays the same object for as long as the cache keeps every record that the feed brings. */
  lineage: object;
}

/** A stretch of the feed that reaches its end. Records come as they are now, so only there do they all agree. */
export interface News {
  entries: readonly FeedEntry[];
  cursor: string;
  mark: string;
  tallies: Tallies;
  serverTime: string;
}

export function emptyCache(role: Role): Cache {
  return {
    role,
    cursor: null,
    download: null,
    tables: emptyTables(),
    unread: [],
    partial: new Set(),
    withoutPhotos: new Set(),
    gone: new Set(),
    applied: new Set(),
    tallies: {},
    figuresAt: null,
    lineage: {},
  };
}

/** Only what opens the app. The rest is downloaded. */
export function basicsOf({ role, tables, tallies, figuresAt, applied }: Cache): Cache {
  const basics = Object.fromEntries(BASIC_TYPES.map((type) => [type, tables[type]]));
  return { ...emptyCache(role), tables: { ...emptyTables(), ...basics }, tallies, figuresAt, applied };
}

/** The same set if nothing changes, so that nothing redraws. */
export function setWith(
  set: ReadonlySet<string>,
  added: readonly string[],
  removed: readonly string[] = [],
): ReadonlySet<string> {
  if (added.every((id) => set.has(id)) && !removed.some((id) => set.has(id))) return set;
  const changed = new Set([...set, ...added]);
  for (const id of removed) changed.delete(id);
  return changed;
}

function withWholes(cache: Cache, lists: RecordLists, takes: (type: RecordType, record: AnyRecord) => boolean): Cache {
  let { tables } = cache;
  for (const type of RECORD_TYPES) {
    const taken = ((lists[type] ?? []) as AnyRecord[]).filter((record) => takes(type, record));
    tables = tablesWith(
      tables,
      type,
      taken.map((record) => conformed(type, record)),
    );
  }
  const wholes = WHOLE_TYPES.flatMap((type) => (lists[type] ?? []).map(({ id }) => id));
  return { ...cache, tables, partial: setWith(cache.partial, [], wholes) };
}

/** Records that are already here stay, since only the feed may move them on. */
const isNewTo = ({ tables, gone }: Cache, type: RecordType, id: string): boolean =>
  !tables[type].has(id) && !gone.has(id);

/** Adds whole records. */
export function withRecords(cache: Cache, lists: RecordLists): Cache {
  return withWholes(cache, lists, (type, { id }) => isNewTo(cache, type, id));
}

/** Adds only the photos of an order that is held. A payment from ahead of the feed would not agree with its totals. */
export function withPhotos(cache: Cache, lists: RecordLists): Cache {
  const ids = (lists.repair ?? []).map(({ id }) => id);
  if (!ids.some((id) => cache.withoutPhotos.has(id))) return cache;
  const filled = withWholes(
    cache,
    lists,
    (type, record) => isAboutPhoto(type, record) && isNewTo(cache, type, record.id),
  );
  return { ...filled, withoutPhotos: setWith(cache.withoutPhotos, [], ids) };
}

/** Adds a page of the download. If the shop has changed since the cache's cursor, the news must follow in the same step. */
export function withPage(cache: Cache, page: DownloadPage): Cache {
  const { done = 0, total = 0, complete = [] } = cache.download ?? {};
  const size = page.total ?? total;
  const progress = {
    done: Math.min(size, done + page.size),
    total: size,
    complete: [...new Set([...complete, ...page.complete])],
  };
  return {
    ...page.slices.reduce((filled, lists) => withWholes(filled, lists, () => true), cache),
    withoutPhotos: setWith(
      cache.withoutPhotos,
      page.slices.flatMap(({ withoutPhotos = [] }) => withoutPhotos),
    ),
    download: page.next ? { ...progress, from: page.next } : null,
  };
}

/** Kinds that this release does not know are passed over. */
export function withNews(cache: Cache, { entries, cursor, mark, tallies, serverTime }: News): Cache {
  let { tables, partial, gone } = cache;
  for (const type of RECORD_TYPES) {
    const ofType = entries.filter((entry) => entry.type === type);
    const idsOf = (picks: (entry: FeedEntry) => unknown): string[] => ofType.filter(picks).map(({ id }) => id);
    if (WHOLE_TYPES.includes(type)) {
      const unknown = idsOf(({ id }) => !cache.tables[type].has(id));
      partial = setWith(
        partial,
        unknown,
        idsOf(({ created }) => created),
      );
    }
    const records = ofType.flatMap(({ record }) => (record ? conformed(type, record) : []));
    const deleted = idsOf(({ record }) => !record);
    tables = tablesWith(tables, type, records, deleted);
    gone = setWith(
      gone,
      deleted,
      idsOf(({ record }) => record),
    );
  }
  const figures = JSON.stringify(tallies) === JSON.stringify(cache.tallies) ? cache.tallies : tallies;
  return { ...cache, tables, partial, gone, cursor, mark, tallies: figures, figuresAt: serverTime };
}

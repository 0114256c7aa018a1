import {
  compareText,
  DESCRIPTIONS,
  HISTORY,
  mustBeHeld,
  pointersTo,
  RECORD_TYPES,
  storedOrder,
  tablesWith,
  type AnyRecord,
  type RecordType,
} from '@repair-shop/core';
import type { Cache } from './cache';
import { wholeOf } from './wholes';

function recentOf({ tables, partial }: Cache, type: RecordType, since: string): AnyRecord[] {
  const { recentBy } = DESCRIPTIONS[type];
  if (!recentBy) return [];
  const dayOf = (record: AnyRecord): string => record[recentBy as 'createdAt'] ?? '';
  return (tables[type].values() as readonly AnyRecord[])
    .filter((record) => dayOf(record) >= since && !partial.has(record.id))
    .sort((a, b) => compareText(dayOf(b), dayOf(a)) || storedOrder(b, a))
    .slice(0, HISTORY.most);
}

/**
 * The cache with only the wholes that must be held, those with a record among `needed`, and history since a day.
 * Without a day, it keeps no history.
 */
export function trimmed(cache: Cache, needed: ReadonlySet<unknown>, since?: string): Cache {
  const all = (type: RecordType): readonly AnyRecord[] => cache.tables[type].values();
  const wholeId = (type: RecordType, record: AnyRecord): string => wholeOf(cache.tables, type, record).id;
  const kept = new Set<string>();
  for (const type of RECORD_TYPES) {
    for (const record of all(type))
      if (mustBeHeld(type, record) || needed.has(record.id)) kept.add(wholeId(type, record));
    for (const { id } of since ? recentOf(cache, type, since) : []) kept.add(id);
  }
  // An archived item stays for as long as a part or a sale could be returned to it.
  for (const { type, field } of pointersTo('item'))
    for (const record of all(type)) if (kept.has(wholeId(type, record))) kept.add(record[field as 'id']);

  let { tables } = cache;
  for (const type of RECORD_TYPES) {
    const dropped = all(type).filter((record) => !kept.has(wholeId(type, record)));
    tables = tablesWith(
      tables,
      type,
      [],
      dropped.map(({ id }) => id),
    );
  }
  const keptOf = (ids: ReadonlySet<string>): Set<string> => new Set([...ids].filter((id) => kept.has(id)));
  return { ...cache, tables, partial: keptOf(cache.partial), withoutPhotos: keptOf(cache.withoutPhotos) };
}

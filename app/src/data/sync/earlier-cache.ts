import { RECORD_TYPES, tablesWith, type RecordType } from '@repair-shop/core';
import { BASIC_TYPES, emptyCache, type Cache } from './cache';
import { decoder } from './cache-rows';
import { parsedRow, type DeviceStorage } from './ports';
import { WHOLE_TYPES } from './wholes';

interface Stored extends Pick<Cache, 'role' | 'cursor' | 'tallies' | 'figuresAt'> {
  format: number;
  whole: string[];
  applied: string[];
  tables: Partial<Record<RecordType, { columns: string[]; rows: unknown[][] }>>;
}

/** One text, cut into numbered rows that each start with the same line. That line starts with their count. */
async function joinedRows(storage: DeviceStorage, prefix: string): Promise<string | null> {
  const first = await storage.get(`${prefix}0`);
  if (!first) return null;
  const stamp = first.slice(0, first.indexOf('\n') + 1);
  const rows = await storage.getMany(Array.from({ length: parseInt(stamp) }, (_, index) => prefix + index));
  return rows.every((row) => row?.startsWith(stamp)) ? rows.map((row) => row?.slice(stamp.length)).join('') : null;
}

/** The cache as release 0.1 stored it. It held only part of a large shop, so it is shown while the rest is downloaded. */
export async function readEarlierCache(
  storage: DeviceStorage,
  prefix: string,
  shopId: string,
): Promise<Cache | undefined> {
  const stored = parsedRow<Stored>(await joinedRows(storage, prefix));
  if (stored?.format !== 1) return undefined;
  const { role, cursor, tallies, figuresAt } = stored;
  const cache = { ...emptyCache(role), cursor, tallies, figuresAt, applied: new Set(stored.applied) };
  for (const type of RECORD_TYPES) {
    const { columns = [], rows = [] } = stored.tables[type] ?? {};
    cache.tables = tablesWith(cache.tables, type, rows.map(decoder(type, columns, shopId)));
  }
  const whole = new Set(stored.whole);
  const partial = WHOLE_TYPES.flatMap((type) => cache.tables[type].keys()).filter((id) => !whole.has(id));
  return { ...cache, partial: new Set(partial), download: { done: 0, total: 0, complete: BASIC_TYPES } };
}

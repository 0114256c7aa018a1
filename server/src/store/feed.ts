import {
  maySee,
  readCursor,
  refuse,
  type AnyRecord,
  type FeedEntry,
  type FeedReply,
  type RecordType,
  type Role,
} from '@repair-shop/core';
import { cursorAt, rangeAround, readCounter } from './counter';
import type { ShopReader } from './reader';
import type { LoggedChange } from './writer';

const WRITES_A_READ = 32;

/** A file copied over the database keeps its epoch, and its positions are taken again, but by other writes. */
export async function markAt({ connection, shopId }: ShopReader, position: number): Promise<string> {
  const write = await connection.one<{ shopId: string; key: string; arrivedAt: string }>(
    'mark',
    { position },
    (sql, $) =>
      sql
        .selectFrom('write')
        .select(['shopId', 'key', 'arrivedAt'])
        .where('position', '>=', $('position'))
        .orderBy('position')
        .limit((eb) => eb.lit(1)),
  );
  return write?.shopId === shopId ? write.key.slice(-8) + Date.parse(write.arrivedAt).toString(36) : '';
}

/** The changes after a cursor, oldest first, each with its record as it is now. */
export async function readFeed(
  reader: ShopReader,
  role: Role,
  { since, mark, limit }: { since?: string; mark?: string; limit: number },
): Promise<Pick<FeedReply, 'items' | 'nextCursor' | 'mark' | 'more' | 'remaining'>> {
  const counter = await readCounter(reader.connection, reader.shopId);
  const start = rangeAround(counter.position).after;
  const from = since === undefined ? { epoch: counter.epoch, position: start } : readCursor(since);
  if (from.epoch !== counter.epoch || !(from.position >= start && from.position <= counter.position))
    refuse('bad_cursor', 'since');
  if (mark && mark !== (await markAt(reader, from.position))) refuse('bad_cursor', 'mark');

  const items: FeedEntry[] = [];
  let reached = from.position;
  for (let read = 0; reached < counter.position && items.length < limit && read < limit * 4; read += WRITES_A_READ) {
    const writes = await reader.connection.all<{ position: number; key: string; changes: string }>(
      'feed',
      { reached, head: counter.position },
      (sql, $) =>
        sql
          .selectFrom('write')
          .select(['position', 'key', 'changes'])
          .where('position', '>', $('reached'))
          .where('position', '<=', $('head'))
          .orderBy('position')
          .limit((eb) => eb.lit(WRITES_A_READ)),
    );
    for (const write of writes) {
      if (items.length === limit) break;
      const changes = JSON.parse(write.changes) as LoggedChange[];
      reached = Math.max(reached, write.position - changes.length);
      for (const [type, id, created] of changes.slice(changes.length - (write.position - reached))) {
        if (items.length === limit) break;
        reached++;
        if (maySee(role, type))
          items.push({ type, id, created: created === 1, deleted: true, record: null, writeKey: write.key });
      }
    }
  }

  for (const type of new Set<RecordType>(items.map((item) => item.type))) {
    const entries = items.filter((item) => item.type === type);
    const found: AnyRecord[] = await reader.findAny(
      type,
      'id',
      entries.map(({ id }) => id),
    );
    const records = new Map(found.map((record) => [record.id, record]));
    for (const entry of entries) {
      entry.record = records.get(entry.id) ?? null;
      entry.deleted = !entry.record;
    }
  }
  return {
    items,
    nextCursor: cursorAt(counter, reached),
    mark: (reached === from.position && mark) || (await markAt(reader, reached)),
    more: reached < counter.position,
    remaining: counter.position - reached,
  };
}

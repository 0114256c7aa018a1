import { Readable } from 'node:stream';
import {
  BUNDLE_TYPES,
  fields,
  refuse,
  type Bundle,
  type FeedReply,
  type RecordType,
  type SnapshotReply,
} from '@repair-shop/core';
import * as z from 'zod';
import { callerOf, type Caller } from '../auth/sessions';
import { recordsJson } from '../export/json';
import { bearerToken, flag, route, SHOP, type Route } from '../http/route';
import { readBundle } from '../store/bundles';
import { cursorAt, readCounter } from '../store/counter';
import { readFeed } from '../store/feed';
import { ShopReader } from '../store/reader';
import { readSnapshot } from '../store/snapshot';
import { deviceTallies } from '../store/tallies';
import { cursorsOfApplied } from '../store/writes';
import { download } from './download';
import { limit } from './lists';

const LONGEST_WAIT_SECONDS = 10;
const MOST_PENDING_KEYS = 64;
const RECORDS_A_CHUNK = 50;

async function headCursor({ connection, shopId }: ShopReader): Promise<string> {
  const counter = await readCounter(connection, shopId);
  return cursorAt(counter, counter.position);
}

function* inPages(records: object[]): Generator<object[]> {
  for (let start = 0; start < records.length; start += RECORDS_A_CHUNK)
    yield records.slice(start, start + RECORDS_A_CHUNK);
}

const changes = route({
  summary: 'The changes after a cursor, oldest first',
  method: 'GET',
  path: `${SHOP}/changes`,
  access: 'member',
  compressed: true,
  query: z.object({
    since: z
      .string()
      .regex(/^[\da-f]{8}\.\d{1,16}$/, 'bad_cursor')
      .optional(),
    mark: z.string().max(40).optional(),
    limit,
    wait: z.coerce.number().min(0).max(LONGEST_WAIT_SECONDS).default(0),
    tallies: flag.default(false),
  }),
  async handle({ database, changeSignal, caller, query, now, clock, request }) {
    const read = (who: Caller, serverTime: string): Promise<FeedReply> =>
      database.read(async (connection) => {
        const reader = new ShopReader(connection, who.shopId);
        const feed = await readFeed(reader, who.role, query);
        const tallies = query.tallies && !feed.more ? await deviceTallies(reader, who, serverTime) : undefined;
        return { ...feed, tallies, role: who.role, serverTime };
      });
    if (query.wait === 0 || changeSignal.closed) return read(caller, now);
    const watch = changeSignal.watch(caller.shopId, query.wait * 1000);
    try {
      const first = await read(caller, now);
      if (first.nextCursor !== query.since) return first;
      await watch.arrived;
      // The news may be that this member was demoted or switched off.
      return await read(await callerOf(database.direct, bearerToken(request), 'access', now), clock());
    } finally {
      watch.stop();
    }
  },
});

const snapshot = route({
  summary: 'What is open or unpaid, the stock and recent history in one reply, and the cursor to follow from',
  method: 'GET',
  path: `${SHOP}/snapshot`,
  access: 'member',
  query: z.object({
    pending: z
      .string()
      .transform((keys) => keys.split(',').filter(Boolean))
      .pipe(z.array(fields.id).max(MOST_PENDING_KEYS))
      .default([]),
  }),
  async handle({ database, caller, query, now, clock, reply }) {
    const { records, ...rest } = await database.read(async (connection): Promise<SnapshotReply> => {
      const reader = new ShopReader(connection, caller.shopId);
      return {
        records: await readSnapshot(reader, caller.role),
        cursor: await headCursor(reader),
        tallies: await deviceTallies(reader, caller, now),
        appliedKeys: Object.keys(await cursorsOfApplied(reader, query.pending)),
        role: caller.role,
        serverTime: clock(),
      };
    });
    reply.type('application/json');
    return Readable.from(
      recordsJson(rest, Object.keys(records) as RecordType[], (type) => inPages(records[type] ?? [])),
    );
  },
});

const bundles = BUNDLE_TYPES.map((type) =>
  route({
    summary: `A whole ${type}, as a device caches it`,
    method: 'GET',
    path: `${SHOP}/${type}s/:${type}Id/bundle`,
    access: 'member',
    handle: ({ database, caller, params }) =>
      database.read(async (connection): Promise<Bundle> => {
        const reader = new ShopReader(connection, caller.shopId);
        return {
          records: (await readBundle(reader, type, params[`${type}Id`] ?? '')) ?? refuse('not_found'),
          cursor: await headCursor(reader),
        };
      }),
  }),
);

export const syncRoutes: Route[] = [changes, download, snapshot, ...bundles];

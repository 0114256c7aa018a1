import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { maySee, SYNC_LIMITS, type DownloadPage } from '@repair-shop/core';
import * as z from 'zod';
import { route, SHOP, type Call } from '../http/route';
import { cursorAt, rangeAround, readCounter } from '../store/counter';
import type { Database } from '../store/database';
import { markAt } from '../store/feed';
import { ShopReader } from '../store/reader';
import { deviceTallies } from '../store/tallies';
import { readSlice, sizeOf, STAGES, withoutClosedPhotos } from '../store/working-shop';

const pageQuery = z.object({
  from: z
    .string()
    .regex(/^\d{1,2}\.\d{1,16}$/, 'bad_cursor')
    .optional(),
  size: z.coerce.number().int().min(1).max(SYNC_LIMITS.pageRecords).default(SYNC_LIMITS.pageRecords),
  photos: z.enum(['all', 'open']).default('all'),
});

let lastTurn: Promise<unknown> = Promise.resolve();

/** All downloads share one line of short reads, and between any two the other requests are served. */
function inTurn<T>(database: Database, shopId: string, read: (reader: ShopReader) => Promise<T>): Promise<T> {
  const result = lastTurn.then(() => database.read((connection) => read(new ShopReader(connection, shopId))));
  lastTurn = Promise.allSettled([result]).then(() => setImmediate());
  return result;
}

/** A page as JSON, a slice at a time, so that no step is long and little is held in memory. */
async function* pageJson({
  database,
  caller,
  query,
  now,
  clock,
}: Call<'member', z.output<typeof pageQuery>, unknown>): AsyncGenerator<string> {
  const { shopId, role } = caller;
  const read = <T>(work: (reader: ShopReader) => Promise<T>): Promise<T> => inTurn(database, shopId, work);
  const stages = STAGES.filter(({ type }) => maySee(role, type));
  const { counter, mark, tallies } = await read(async (reader) => {
    const counter = await readCounter(reader.connection, shopId);
    return { counter, mark: await markAt(reader, counter.position), tallies: await deviceTallies(reader, caller, now) };
  });
  let total: number | undefined;
  for (const stage of query.from ? [] : stages)
    total = (await read((reader) => sizeOf(reader, stage, now))) + (total ?? 0);

  yield '{"slices":[';
  const range = rangeAround(counter.position);
  let [index = 0, after = 0] = query.from?.split('.').map(Number) ?? [];
  let size = 0;
  while (size < query.size) {
    const stage = stages[index];
    if (!stage) break;
    const rest = { ...range, after: Math.max(after, range.after) };
    const slice = await read((reader) => readSlice(reader, stage, rest, query.size - size, now));
    const records = query.photos === 'open' ? withoutClosedPhotos(slice.records) : slice.records;
    if (slice.size > 0) yield (size > 0 ? ',' : '') + JSON.stringify(records);
    size += slice.size;
    after = slice.reached ?? 0;
    if (slice.reached === null) index++;
  }
  const ending: Omit<DownloadPage, 'slices'> = {
    cursor: cursorAt(counter, counter.position),
    mark,
    tallies,
    changed: (await readCounter(database.direct, shopId)).position !== counter.position,
    next: index < stages.length ? `${index}.${after}` : null,
    complete: stages.slice(0, index).flatMap(({ type, recent }) => (recent ? [] : type)),
    size,
    total,
    role,
    serverTime: clock(),
  };
  yield `],${JSON.stringify(ending).slice(1)}`;
}

export const download = route({
  summary: 'A page of all that a device needs to work offline, and the cursor to follow from',
  method: 'GET',
  path: `${SHOP}/download`,
  access: 'member',
  compressed: true,
  query: pageQuery,
  async handle(call) {
    call.reply.type('application/json');
    return Readable.from(pageJson(call), { objectMode: false });
  },
});

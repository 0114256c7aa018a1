import { setImmediate } from 'node:timers/promises';
import { maySee, SYNC_LIMITS, type DownloadPage } from '@repair-shop/core';
import * as z from 'zod';
import { route, SHOP } from '../http/route';
import { cursorAt, rangeAround, readCounter } from '../store/counter';
import type { Database } from '../store/database';
import { markAt } from '../store/feed';
import { ShopReader } from '../store/reader';
import { deviceTallies } from '../store/tallies';
import { readSlice, sizeOf, STAGES } from '../store/working-shop';

let lastTurn: Promise<unknown> = Promise.resolve();

/** All downloads share one line of short reads, and between any two the other requests are served. */
function inTurn<T>(database: Database, shopId: string, read: (reader: ShopReader) => Promise<T>): Promise<T> {
  const result = lastTurn.then(() => database.read((connection) => read(new ShopReader(connection, shopId))));
  lastTurn = Promise.allSettled([result]).then(() => setImmediate());
  return result;
}

/** Lists of records as JSON, written a slice at a time so that no single step is long. */
class RecordsJson {
  private readonly pieces = new Map<string, string[]>();

  add(lists: DownloadPage['records']): void {
    for (const [type, records] of Object.entries(lists)) {
      if (records.length > 0)
        this.pieces.set(type, [...(this.pieces.get(type) ?? []), JSON.stringify(records).slice(1, -1)]);
    }
  }

  within(page: Omit<DownloadPage, 'records'>): string {
    const lists = [...this.pieces].map(([type, pieces]) => `"${type}":[${pieces.join()}]`);
    return `${JSON.stringify(page).slice(0, -1)},"records":{${lists.join()}}}`;
  }
}

export const download = route({
  summary: 'A page of all that a device needs to work offline, and the cursor to follow from',
  method: 'GET',
  path: `${SHOP}/download`,
  access: 'member',
  compressed: true,
  query: z.object({
    from: z
      .string()
      .regex(/^\d{1,2}\.\d{1,16}$/, 'bad_cursor')
      .optional(),
    size: z.coerce.number().int().min(1).max(SYNC_LIMITS.pageRecords).default(SYNC_LIMITS.pageRecords),
  }),
  async handle({ database, caller, query: { from, size: wanted }, now, clock, reply }) {
    const { shopId, role } = caller;
    const read = <T>(work: (reader: ShopReader) => Promise<T>): Promise<T> => inTurn(database, shopId, work);
    const stages = STAGES.filter(({ type }) => maySee(role, type));
    const { counter, mark, tallies } = await read(async (reader) => {
      const counter = await readCounter(reader.connection, shopId);
      return {
        counter,
        mark: await markAt(reader, counter.position),
        tallies: await deviceTallies(reader, caller, now),
      };
    });
    let total: number | undefined;
    if (!from) for (const stage of stages) total = (await read((reader) => sizeOf(reader, stage, now))) + (total ?? 0);

    const range = rangeAround(counter.position);
    const json = new RecordsJson();
    let [index = 0, after = 0] = from?.split('.').map(Number) ?? [];
    let size = 0;
    while (size < wanted) {
      const stage = stages[index];
      if (!stage) break;
      const slice = await read((reader) =>
        readSlice(reader, stage, { ...range, after: Math.max(after, range.after) }, wanted - size, now),
      );
      json.add(slice.records);
      size += slice.size;
      after = slice.reached ?? 0;
      if (slice.reached === null) index++;
    }
    reply.type('application/json');
    return json.within({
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
    });
  },
});

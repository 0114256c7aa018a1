import { setImmediate } from 'node:timers/promises';
import type { Records, RecordType, Shop, Tallies } from '@repair-shop/core';
import { sql } from 'kysely';
import { rangeAround } from './counter';
import type { ShopReader } from './reader';
import { readTallies } from './tallies';

const PAGE = 100;

/** Every record of one type, oldest first, in pages. Other requests get their turn between pages. */
export async function* pagesOf<T extends RecordType>(
  reader: ShopReader,
  shop: Pick<Shop, 'position'>,
  type: T,
): AsyncGenerator<Records[T][]> {
  const range = rangeAround(shop.position);
  for (;;) {
    const page = await reader.select(
      type,
      'all',
      range,
      (query, $) =>
        query
          .where('r.position', '>', $('after'))
          .where('r.position', '<', $('before'))
          .orderBy('r.position')
          .limit(sql.lit(PAGE)),
      { byPosition: true },
    );
    const last = page.at(-1);
    if (!last) return;
    range.after = last.position;
    yield page;
    await setImmediate();
  }
}

/** The days on which money or goods moved, in order and in pages, with their running sums. */
export async function* talliesByDay({
  connection,
  shopId,
}: ShopReader): AsyncGenerator<{ days: string[]; tallies: Tallies }> {
  const buckets = await connection.all<{ bucket: string }>('days with amounts', { shopId }, (db, $) =>
    db
      .selectFrom('tally')
      .select('bucket')
      .distinct()
      .where('shopId', '=', $('shopId'))
      .where('bucket', 'like', '____-__-__')
      .where('measure', 'like', '%Cents')
      .where('amount', '<>', 0)
      .orderBy('bucket'),
  );
  for (let start = 0; start < buckets.length; start += PAGE) {
    const days = buckets.slice(start, start + PAGE).map(({ bucket }) => bucket);
    yield { days, tallies: await readTallies(connection, shopId, 'owner', days) };
  }
}

import { setImmediate } from 'node:timers/promises';
import type { Records, RecordType, Shop } from '@repair-shop/core';
import { sql } from 'kysely';
import { rangeAround } from './counter';
import { labelsOf } from './labels';
import type { ShopReader } from './reader';

const PAGE = 100;

/** Every record of one type, oldest first, in pages. Other requests get their turn between pages. */
export async function* pagesOf<T extends RecordType>(
  reader: ShopReader,
  shop: Pick<Shop, 'position'>,
  type: T,
  labelled: readonly string[] = [],
): AsyncGenerator<Records[T][]> {
  const range = rangeAround(shop.position);
  for (;;) {
    const page = await reader.select(
      type,
      `all ${labelled.join()}`,
      range,
      (query, $) =>
        query
          .select(labelsOf(labelled).map(([name, value]) => value.as(name)))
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

import type { Writable } from 'node:stream';
import { dayOf, type Shop } from '@repair-shop/core';
import { readPhoto } from '../store/photos';
import type { ShopReader } from '../store/reader';
import { pagesOf } from '../store/whole-shop';
import { writeZip, type ZipEntry } from './zip';

type ShopFacts = Pick<Shop, 'position' | 'timeZone'>;

async function* photoFiles(reader: ShopReader, shop: ShopFacts, month = ''): AsyncGenerator<ZipEntry> {
  const countByOrder = new Map<string, number>();
  for await (const page of pagesOf(reader, shop, 'repairPhoto')) {
    for (const photo of page) {
      const count = (countByOrder.get(photo.repairId) ?? 0) + 1;
      countByOrder.set(photo.repairId, count);
      const day = dayOf(photo.at, shop.timeZone);
      const bytes = day.startsWith(month) && (await readPhoto(reader.connection, photo));
      const order = bytes && (await reader.get('repair', photo.repairId));
      if (order) yield { path: `${order.number}/${order.number}-${count} ${day}.jpg`, content: [bytes] };
    }
  }
}

/** An archive with a folder for each order: all the shop's photos, or those taken in one month. */
export function writePhotos(
  reader: ShopReader,
  shop: ShopFacts,
  month: string | undefined,
  out: Writable,
): Promise<void> {
  return writeZip(photoFiles(reader, shop, month), 0, out);
}

import { PassThrough, type Writable } from 'node:stream';
import { dayOf, fields, refuse } from '@repair-shop/core';
import * as z from 'zod';
import { writeJson } from '../export/json';
import { writePhotos } from '../export/photos';
import type { ExportSource } from '../export/source';
import { spool } from '../export/spool';
import { writeSpreadsheet } from '../export/spreadsheet';
import { inReadingTurn, inShopsTurn } from '../export/turns';
import { XLSX_CONTENT_TYPE } from '../export/xlsx';
import { route, SHOP } from '../http/route';
import { readLogo } from '../store/attachments';
import { ShopReader } from '../store/reader';
import { pagesOf } from '../store/whole-shop';
import { asOf } from './present';

const CONTENT_TYPES = { json: 'application/json; charset=utf-8', xlsx: XLSX_CONTENT_TYPE, photos: 'application/zip' };
const RECORD_WRITERS = { json: writeJson, xlsx: writeSpreadsheet };
const STANDSTILL_MS = 60_000;

async function sourceOf(reader: ShopReader, now: string): Promise<ExportSource> {
  const shop = (await reader.get('shop', reader.shopId)) ?? refuse('not_found');
  return {
    shop,
    reader,
    exportedAt: now,
    logo: await readLogo(reader),
    async *pages(type) {
      for await (const page of pagesOf(reader, shop, type))
        yield page.map((record) => asOf(type, record, now, shop.timeZone));
    },
  };
}

export const exportRoute = route({
  summary: "Every record of the shop, as JSON or as a spreadsheet; or its photos, all or one month's, as a zip",
  method: 'GET',
  path: `${SHOP}/export`,
  access: 'owner',
  query: z.object({ format: z.enum(['json', 'xlsx', 'photos']).default('json'), month: fields.month.optional() }),
  async handle({ database, throttle, caller, query: { format, month }, now, reply }) {
    const { shopId, timeZone } = caller;
    if (month && format !== 'photos') refuse('unknown_field', 'month');
    await throttle.spend('exports', shopId);
    const download = new PassThrough();
    const dropIfStill = (): unknown => reply.raw.setTimeout(STANDSTILL_MS, () => reply.raw.destroy());

    async function write(): Promise<void> {
      if (download.destroyed) return;
      if (format === 'photos') {
        // Photos never change, so each is read when the client is ready for it, with no connection held.
        dropIfStill();
        return writePhotos(new ShopReader(database.direct, shopId), caller, month, download);
      }
      const readInto = (file: Writable): Promise<void> =>
        database.longRead(async (connection) => {
          dropIfStill();
          await RECORD_WRITERS[format](await sourceOf(new ShopReader(connection, shopId), now), file);
        });
      return spool((file) => inReadingTurn(readInto, file), download);
    }

    inShopsTurn(shopId, write).catch((error) => download.destroy(error));
    const day = dayOf(now, timeZone);
    const name = format === 'photos' ? `photos-${month ?? day}.zip` : `${day}.${format}`;
    reply.type(CONTENT_TYPES[format]).header('content-disposition', `attachment; filename="repair-shop-${name}"`);
    return download;
  },
});

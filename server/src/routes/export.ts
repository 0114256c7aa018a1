import { PassThrough } from 'node:stream';
import { dayOf, refuse } from '@repair-shop/core';
import pLimit from 'p-limit';
import * as z from 'zod';
import { writeJson } from '../export/json';
import type { ExportSource } from '../export/source';
import { writeSpreadsheet } from '../export/spreadsheet';
import { XLSX_CONTENT_TYPE } from '../export/xlsx';
import { route, SHOP } from '../http/route';
import { readLogo } from '../store/attachments';
import { ShopReader } from '../store/reader';
import { pagesOf } from '../store/whole-shop';
import { asOf } from './present';

const FORMATS = {
  json: { contentType: 'application/json; charset=utf-8', write: writeJson },
  xlsx: { contentType: XLSX_CONTENT_TYPE, write: writeSpreadsheet },
};
// An export holds a database connection, so few run at once and a download that stands still is ended.
const inTurn = pLimit(2);
const STANDSTILL_MS = 60_000;

async function sourceOf(reader: ShopReader, now: string): Promise<ExportSource> {
  const shop = (await reader.get('shop', reader.shopId)) ?? refuse('not_found');
  return {
    shop,
    exportedAt: now,
    logo: await readLogo(reader),
    async *pages(type, labelled) {
      for await (const page of pagesOf(reader, shop, type, labelled))
        yield page.map((record) => asOf(type, record, now, shop.timeZone));
    },
  };
}

export const exportRoute = route({
  summary: 'Every record of the shop, as JSON or as a spreadsheet',
  method: 'GET',
  path: `${SHOP}/export`,
  access: 'owner',
  query: z.object({ format: z.enum(['json', 'xlsx']).default('json') }),
  async handle({ database, throttle, caller: { shopId, timeZone }, query: { format }, now, reply }) {
    await throttle.spend('exports', shopId);
    const { contentType, write } = FORMATS[format];
    const file = new PassThrough();
    inTurn(() =>
      database.longRead(async (connection) => {
        reply.raw.setTimeout(STANDSTILL_MS, () => reply.raw.destroy());
        await write(await sourceOf(new ShopReader(connection, shopId), now), file);
      }),
    ).catch((error) => file.destroy(error));
    reply.type(contentType);
    reply.header('content-disposition', `attachment; filename="repair-shop-${dayOf(now, timeZone)}.${format}"`);
    return file;
  },
});

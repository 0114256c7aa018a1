import { oldestFirst, recordSchemas as schemas, refuse, repairTotals, storedOrder } from '@repair-shop/core';
import * as z from 'zod';
import { route, SHOP, type Route } from '../http/route';
import { readLogo, readPasscode } from '../store/attachments';
import { ShopReader } from '../store/reader';
import { logoContentType } from './logo';
import { asOf } from './present';

const cents = z.number();

export const detailRoutes: Route[] = [
  route({
    summary: 'Read the shop',
    method: 'GET',
    path: SHOP,
    access: 'member',
    answers: () => schemas.shop,
    async handle({ database, caller: { shopId, timeZone }, now }) {
      return asOf(
        'shop',
        (await new ShopReader(database.direct, shopId).get('shop', shopId)) ?? refuse('not_found'),
        now,
        timeZone,
      );
    },
  }),
  route({
    summary: 'Read the logo, as a picture',
    method: 'GET',
    path: `${SHOP}/logo`,
    access: 'member',
    async handle({ database, caller, reply }) {
      const bytes = (await readLogo(new ShopReader(database.direct, caller.shopId))) ?? refuse('not_found');
      reply.type(logoContentType(bytes));
      return bytes;
    },
  }),
  route({
    summary: 'Read an order with its events, findings, parts, wanted parts, photos and totals',
    method: 'GET',
    path: `${SHOP}/repairs/:repairId`,
    access: 'member',
    answers: () =>
      schemas.repair.extend({
        events: z.array(schemas.repairEvent),
        findings: z.array(schemas.repairFinding),
        parts: z.array(schemas.repairPart),
        wantedParts: z.array(schemas.wantedPart),
        photos: z.array(schemas.repairPhoto),
        totals: z.object({ partsCostCents: cents, partsPriceCents: cents, totalCents: cents, balanceCents: cents }),
      }),
    handle: ({ database, caller, params: { repairId = '' } }) =>
      database.read(async (connection) => {
        const reader = new ShopReader(connection, caller.shopId);
        const [repair = refuse('not_found'), events, findings, parts, wantedParts, photos] = await Promise.all([
          reader.get('repair', repairId),
          reader.find('repairEvent', { repairId }),
          reader.find('repairFinding', { repairId }),
          reader.find('repairPart', { repairId, removedAt: null }),
          reader.find('wantedPart', { repairId, endedAt: null }),
          reader.find('repairPhoto', { repairId }),
        ]);
        return {
          ...repair,
          events: events.sort(oldestFirst),
          findings: findings.sort(oldestFirst),
          parts: parts.sort(oldestFirst),
          wantedParts: wantedParts.sort(oldestFirst),
          photos: photos.sort(oldestFirst),
          totals: repairTotals(repair),
        };
      }),
  }),
  route({
    summary: "Read an open order's passcode note",
    method: 'GET',
    path: `${SHOP}/repairs/:repairId/passcode`,
    access: 'member',
    answers: () => z.object({ passcodeNote: z.string().nullable() }),
    async handle({ database, caller, params: { repairId = '' } }) {
      const reader = new ShopReader(database.direct, caller.shopId);
      return (await reader.get('repair', repairId))
        ? { passcodeNote: await readPasscode(reader, repairId) }
        : refuse('not_found');
    },
  }),
  route({
    summary: 'Read a sale with its lines, plan and installments',
    method: 'GET',
    path: `${SHOP}/sales/:saleId`,
    access: 'member',
    answers: () =>
      schemas.sale.extend({
        lines: z.array(schemas.saleLine),
        plan: schemas.installmentPlan.nullable(),
        installments: z.array(schemas.installment),
      }),
    handle: ({ database, caller, params: { saleId = '' }, now }) =>
      database.read(async (connection) => {
        const reader = new ShopReader(connection, caller.shopId);
        const [sale = refuse('not_found'), lines, [plan = null], installments] = await Promise.all([
          reader.get('sale', saleId),
          reader.find('saleLine', { saleId }),
          reader.find('installmentPlan', { saleId }),
          reader.find('installment', { saleId }),
        ]);
        return {
          ...sale,
          lines: lines.sort(storedOrder),
          plan,
          installments: installments.sort(storedOrder).map((due) => asOf('installment', due, now, caller.timeZone)),
        };
      }),
  }),
];

import {
  alertSchema,
  cleanImei,
  dayOf,
  fields,
  LIMITS,
  maySee,
  recordSchemas,
  refuse,
  REPAIR_STATUSES,
  type RecordType,
} from '@repair-shop/core';
import * as z from 'zod';
import { flag, route, SHOP, type Route } from '../http/route';
import { pageOfAlerts, readAlerts } from '../store/alerts';
import { readList, type ListRequest } from '../store/lists';
import { ShopReader } from '../store/reader';
import { asOf, pageJson } from './present';

export const limit = z.coerce
  .number()
  .int()
  .min(1)
  .default(50)
  .transform((asked) => Math.min(asked, LIMITS.page));
const paging = { limit, cursor: z.string().max(100, 'bad_cursor').optional() };
const id = fields.id.optional();
const q = fields.text(LIMITS.search).optional();
const archived = flag.default(false);
/** A switch that filters when true and is left out when false. */
const only = flag.transform((on) => on || undefined).optional();

interface Resource {
  path: string;
  type: RecordType;
  filters?: z.ZodRawShape;
  /** Its single records have a fuller route of their own. */
  hasDetail?: boolean;
}

const RESOURCES: Resource[] = [
  { path: 'members', type: 'member' },
  { path: 'customers', type: 'customer', filters: { q, archived } },
  { path: 'categories', type: 'category' },
  { path: 'items', type: 'item', filters: { q, categoryId: id, lowStock: only, archived } },
  { path: 'stock-movements', type: 'stockMovement', filters: { itemId: id } },
  {
    path: 'repairs',
    type: 'repair',
    hasDetail: true,
    filters: {
      q,
      status: z.enum(REPAIR_STATUSES).optional(),
      customerId: id,
      technicianId: id,
      open: only,
      late: only,
      imei: fields.text(LIMITS.name).transform(cleanImei).optional(),
      sort: z.enum(['newest', 'waiting']).optional(),
    },
  },
  { path: 'repair-events', type: 'repairEvent', filters: { repairId: id } },
  { path: 'repair-findings', type: 'repairFinding', filters: { repairId: id } },
  { path: 'repair-parts', type: 'repairPart', filters: { repairId: id } },
  { path: 'sales', type: 'sale', hasDetail: true, filters: { customerId: id } },
  { path: 'sale-lines', type: 'saleLine', filters: { saleId: id, customerId: id } },
  { path: 'installment-plans', type: 'installmentPlan', filters: { saleId: id, customerId: id } },
  { path: 'installments', type: 'installment', filters: { planId: id, saleId: id, customerId: id } },
  { path: 'debts', type: 'debt', filters: { customerId: id } },
  { path: 'payments', type: 'payment', filters: { customerId: id } },
  { path: 'expenses', type: 'expense' },
];

const pageSchema = (item: z.ZodType): z.ZodType =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

function routesOf({ path, type, filters, hasDetail }: Resource): Route[] {
  const access = maySee('staff', type) ? 'member' : 'owner';
  const list = route({
    summary: `List ${path}, newest first`,
    method: 'GET',
    path: `${SHOP}/${path}`,
    access,
    query: z.object({ ...paging, ...filters }),
    answers: () => pageSchema(recordSchemas[type]),
    async handle({ database, caller, query, now, reply }) {
      const { limit, cursor, q, sort, late, ...rest } = query as Omit<ListRequest, 'filters'> & { late?: true };
      const request = { limit, cursor, q, sort, filters: { ...rest, lateOn: late && dayOf(now, caller.timeZone) } };
      const page = await readList(
        new ShopReader(database.direct, caller.shopId),
        database.search,
        caller,
        type,
        request,
      );
      reply.type('application/json; charset=utf-8');
      return pageJson(type, page, now, caller.timeZone);
    },
  });
  const single = route({
    summary: `Read one of the ${path}`,
    method: 'GET',
    path: `${SHOP}/${path}/:id`,
    access,
    answers: () => recordSchemas[type],
    async handle({ database, caller, params: { id = '' }, now }) {
      const record = await new ShopReader(database.direct, caller.shopId).get(type, id);
      return asOf(type, record ?? refuse('not_found'), now, caller.timeZone);
    },
  });
  return hasDetail ? [list] : [list, single];
}

export const listRoutes: Route[] = [
  ...RESOURCES.flatMap(routesOf),
  route({
    summary: 'List the alerts whose cause still holds',
    method: 'GET',
    path: `${SHOP}/alerts`,
    access: 'member',
    query: z.object(paging),
    answers: () => pageSchema(alertSchema),
    async handle({ database, caller, query, now }) {
      const alerts = await readAlerts(new ShopReader(database.direct, caller.shopId), caller, now);
      return pageOfAlerts(alerts, query.limit, query.cursor);
    },
  }),
];

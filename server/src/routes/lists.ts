import {
  alertSchema,
  fields,
  isErased,
  isSearched,
  LIMITS,
  LISTED_TYPES,
  LISTS,
  maySee,
  recordSchemas,
  refuse,
  type ListDescription,
  type ListedType,
} from '@repair-shop/core';
import * as z from 'zod';
import { flag, route, SHOP, type Route } from '../http/route';
import { pageOfAlerts, readAlerts } from '../store/alerts';
import { readList, type PageRequest } from '../store/lists';
import { ShopReader } from '../store/reader';
import { asOf, pageJson } from './present';

export const limit = z.coerce
  .number()
  .int()
  .min(1)
  .default(50)
  .transform((asked) => Math.min(asked, LIMITS.page));
const paging = { limit, cursor: z.string().max(100, 'bad_cursor').optional() };
/** A single one of these has a fuller route of its own. */
const READ_ELSEWHERE: ListedType[] = ['repair', 'sale'];

const pageSchema = (item: z.ZodType): z.ZodObject =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

function querySchema(type: ListedType): z.ZodObject {
  const { filters = {}, sorts } = LISTS[type] as ListDescription;
  return z.object({
    ...paging,
    ...(isSearched(type) && { q: fields.text(LIMITS.search).optional() }),
    ...(sorts && { sort: z.enum(['newest', ...Object.keys(sorts)]).optional() }),
    ...Object.fromEntries(
      Object.entries(filters).map(([name, { schema }]) => [
        name,
        (schema.type === 'boolean' ? flag : schema).optional(),
      ]),
    ),
  });
}

function routesOf(type: ListedType): Route[] {
  const { path } = LISTS[type];
  const access = maySee('staff', type) ? 'member' : 'owner';
  const list = route({
    summary: `List ${path}, newest first`,
    method: 'GET',
    path: `${SHOP}/${path}`,
    access,
    query: querySchema(type),
    answers: () =>
      pageSchema(recordSchemas[type]).extend(isSearched(type) ? { exactCount: z.number().optional() } : {}),
    async handle({ database, caller, query: { limit, cursor, q, sort, ...filters }, now, reply }) {
      const request = { limit, cursor, q, sort, filters } as PageRequest<ListedType>;
      const reader = new ShopReader(database.direct, caller.shopId);
      const page = await readList(reader, database.search, caller, type, request, now);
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
      if (!record || ('mergedIntoId' in record && isErased(record))) return refuse('not_found');
      return asOf(type, record, now, caller.timeZone);
    },
  });
  return READ_ELSEWHERE.includes(type) ? [list] : [list, single];
}

export const listRoutes: Route[] = [
  ...LISTED_TYPES.flatMap(routesOf),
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

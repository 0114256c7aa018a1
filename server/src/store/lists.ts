import {
  isOpenStage,
  readQuery,
  refuse,
  WORKING_STAGES,
  type Page,
  type RecordType,
  type RepairStatus,
  type Shop,
} from '@repair-shop/core';
import { sql, type RawBuilder } from 'kysely';
import type { DatabaseKind, Row } from './connection';
import { rangeAround } from './counter';
import type { SearchedType, SearchIndex, Select } from './database';
import { labelsOf } from './labels';
import type { Narrow, ShopReader } from './reader';
import { jsonOfRow, toColumn } from './rows';
import { isSearched } from './search-text';

export interface ListRequest {
  limit: number;
  cursor?: string;
  q?: string;
  sort?: 'newest' | 'waiting';
  /** Columns to match, and the named filters below. */
  filters: Row;
}

/** A record as JSON, with its place in the list. */
export interface Listed {
  json: Buffer | string;
  position: number;
  sortValue?: string;
}

const open: Narrow = (query) => query.where('r.closedDay', 'is', null);
const NAMED_FILTERS: Record<string, Narrow> = {
  open,
  lateOn: (query, $) =>
    open(query, $).where('r.promisedDate', '<', $('lateOn')).where('r.status', 'in', WORKING_STAGES),
  lowStock: (query) => query.whereRef('r.qty', '<=', 'r.minQty'),
};

/** Lists of these follow the time they were made at; the rest, the order they were stored in. */
const SORT_COLUMNS: Partial<Record<RecordType, string>> = {
  repair: 'createdAt',
  customer: 'createdAt',
  item: 'createdAt',
  sale: 'createdAt',
  debt: 'createdAt',
  payment: 'createdAt',
  stockMovement: 'createdAt',
  expense: 'date',
};

/** These are of little use without their customer's name. An order's row holds it, which saves a search most of its reads. */
const LISTED_WITH: Partial<Record<RecordType, [string, RawBuilder<unknown>][]>> = {
  repair: [['customerName', sql.ref('r.customerName')]],
  sale: labelsOf(['customerId']),
};

const CURSOR = /^([\dT:.Z-]{0,24})_(\d{1,15})$/;

function readPageCursor(cursor: string): { sortValue: string; position: number } {
  const [, sortValue = '', position] = CURSOR.exec(cursor) ?? refuse('bad_cursor', 'cursor');
  return { sortValue, position: Number(position) };
}

function pageOf(rows: Listed[], limit: number): Page<Listed> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? `${last.sortValue ?? ''}_${last.position}` : null };
}

/** One request's filters, ready to be put on a query. */
interface Filtering {
  name: string;
  values: Row;
  range: { after: number; before: number };
  cursor?: { sortValue: string; position: number };
  apply: Narrow;
}

function filteringOf(
  kind: DatabaseKind,
  shop: Pick<Shop, 'position'>,
  type: RecordType,
  request: ListRequest,
): Filtering {
  const cursor = request.cursor === undefined ? undefined : readPageCursor(request.cursor);
  const asked: Row = request.sort === 'waiting' ? { ...request.filters, open: true } : request.filters;
  const filters = Object.keys(asked).filter((filter) => asked[filter] !== undefined);
  const range = rangeAround(shop.position);
  const values = Object.fromEntries(filters.map((filter) => [filter, toColumn(asked[filter])]));
  return {
    name: filters.join(),
    values: {
      ...values,
      ...range,
      ...cursor,
      before: Math.min(cursor?.position ?? Infinity, range.before),
      limit: request.limit + 1,
    },
    range,
    cursor,
    apply: (query, $) =>
      filters
        .reduce(
          (narrowed, filter) => NAMED_FILTERS[filter]?.(narrowed, $) ?? narrowed.where(`r.${filter}`, '=', $(filter)),
          query.select(['r.position', jsonOfRow(kind, type, LISTED_WITH[type] ?? []).as('json')]) as Select,
        )
        // SQLite plans a statement afresh on each run if its limit is a bare parameter.
        .limit(sql<number>`${$('limit')} + 0`),
  };
}

/** These leave so few records that reading them all beats walking a common word's matches through the years. */
function leavesFew({ sort, filters: { open, lateOn, customerId, imei, status } }: ListRequest): boolean {
  return Boolean(
    sort === 'waiting' || open || lateOn || customerId || imei || (status && isOpenStage(status as RepairStatus)),
  );
}

async function searchPage(
  reader: ShopReader,
  index: SearchIndex,
  type: SearchedType,
  request: ListRequest,
  { name, values, range, cursor, apply }: Filtering,
): Promise<Page<Listed>> {
  const { text, orderNumber } = readQuery(request.q ?? '');
  const numbered: Listed[] =
    type === 'repair' && orderNumber
      ? await reader.rows<Listed>(type, `numbered ${name}`, { ...values, orderNumber }, (query, $) =>
          apply(query.where('r.number', '=', $('orderNumber')), $),
        )
      : [];
  let found: Listed[] = [];
  if (text) {
    const asked = { ...values, ...index.valuesFor(text), limit: request.limit + 2 };
    // Adding 0 leaves the filter's index as the only one that can serve.
    const position = sql`r.position + 0`;
    const cancelled = request.filters.status === 'cancelled';
    found = leavesFew(request)
      ? await reader.rows<Listed>(type, `search few ${name}`, asked, (query, $) =>
          apply(query, $).where(index.matches($)).where(position, '<', $('before')).orderBy(position, 'desc'),
        )
      : await reader.rows<Listed>(type, `search ${name} ${cancelled}`, asked, apply, {
          from: ($) => index.select(reader.connection, type, $, cancelled),
          byPosition: true,
        });
  }
  const others = found.filter(({ position }) => position !== numbered[0]?.position);
  const page = pageOf(cursor ? others : [...numbered, ...others], request.limit);
  // The numbered order is out of sequence, so a page that ends on it goes on from the top.
  return page.nextCursor && page.items.at(-1) === numbered[0] ? { ...page, nextCursor: `_${range.before}` } : page;
}

async function sortedPage(
  reader: ShopReader,
  type: RecordType,
  { sort, limit }: ListRequest,
  { name, values, cursor, apply }: Filtering,
): Promise<Page<Listed>> {
  const waiting = sort === 'waiting';
  const column = waiting ? 'stageSince' : SORT_COLUMNS[type];
  const [direction, past] = waiting ? (['asc', '>'] as const) : (['desc', '<'] as const);
  const byPosition = !column && !name;
  const narrow: Narrow = (query, $) => {
    const byColumn = column
      ? (query.select(`r.${column} as sortValue`).orderBy(`r.${column}`, direction) as Select)
      : query;
    const sorted = apply(byColumn, $).orderBy('r.position', direction);
    if (!column) {
      const older = sorted.where('r.position', '<', $('before'));
      return byPosition ? older.where('r.position', '>', $('after')) : older;
    }
    return cursor
      ? sorted.where(sql`(${sql.ref(`r.${column}`)}, r.position)`, past, sql`(${$('sortValue')}, ${$('position')})`)
      : sorted;
  };
  const rows = await reader.rows<Listed>(type, `list ${name} ${column} ${Boolean(cursor)}`, values, narrow, {
    byPosition,
  });
  return pageOf(rows, limit);
}

export function readList(
  reader: ShopReader,
  index: SearchIndex,
  shop: Pick<Shop, 'position'>,
  type: RecordType,
  request: ListRequest,
): Promise<Page<Listed>> {
  const filtering = filteringOf(reader.connection.kind, shop, type, request);
  return request.q && isSearched(type)
    ? searchPage(reader, index, type, request, filtering)
    : sortedPage(reader, type, request, filtering);
}

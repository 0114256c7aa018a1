import {
  readQuery,
  refuse,
  WORKING_STAGES,
  type Page,
  type Records,
  type RecordType,
  type Shop,
} from '@repair-shop/core';
import { sql } from 'kysely';
import type { Bind, Row } from './connection';
import { rangeAround } from './counter';
import type { SearchIndex, Select } from './database';
import { withLabels } from './labels';
import type { ShopReader } from './reader';
import { toColumn } from './rows';
import { isSearched } from './search-text';

export interface ListRequest {
  limit: number;
  cursor?: string;
  q?: string;
  sort?: 'newest' | 'waiting';
  /** Columns to match, and the named filters below. */
  filters: Row;
}

type Narrow = (query: Select, $: Bind) => Select;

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

const CURSOR = /^([\dT:.Z-]{0,24})_(\d{1,15})$/;

function readPageCursor(cursor: string): { sortValue: string; position: number } {
  const [, sortValue = '', position] = CURSOR.exec(cursor) ?? refuse('bad_cursor', 'cursor');
  return { sortValue, position: Number(position) };
}

function pageOf<T extends { position: number }>(rows: T[], limit: number, sortColumn?: string): Page<T> {
  const items = rows.slice(0, limit);
  const last = items.at(-1) as (T & Row) | undefined;
  return {
    items,
    nextCursor: last && rows.length > limit ? `${sortColumn ? String(last[sortColumn]) : ''}_${last.position}` : null,
  };
}

export async function readList<T extends RecordType>(
  reader: ShopReader,
  index: SearchIndex,
  shop: Pick<Shop, 'position'>,
  type: T,
  request: ListRequest,
): Promise<Page<Records[T]>> {
  const { limit, q } = request;
  const cursor = request.cursor === undefined ? undefined : readPageCursor(request.cursor);
  const filters = Object.entries(
    request.sort === 'waiting' ? { ...request.filters, open: true } : request.filters,
  ).filter(([, value]) => value !== undefined);
  const name = filters.map(([filter]) => filter).join();
  const range = rangeAround(shop.position);
  const values = {
    ...Object.fromEntries(filters.map(([filter, value]) => [filter, toColumn(value)])),
    ...range,
    ...cursor,
    limit: limit + 1,
  };
  const filtered: Narrow = (query, $) => {
    // An order's row is of little use without its customer's name.
    const named = withLabels(query, type === 'repair' || type === 'sale' ? ['customerId'] : []);
    return filters
      .reduce(
        (narrowed, [filter]) => NAMED_FILTERS[filter]?.(narrowed, $) ?? narrowed.where(`r.${filter}`, '=', $(filter)),
        named,
      )
      .limit($('limit'));
  };

  if (q && isSearched(type)) {
    const { text, orderNumber } = readQuery(q);
    const numbered: Records[T][] =
      type === 'repair' && orderNumber
        ? await reader.select<T>(type, `numbered ${name}`, { ...values, orderNumber }, (query, $) =>
            filtered(query.where('r.number', '=', $('orderNumber')), $),
          )
        : [];
    const before = Math.min(cursor?.position ?? range.before, range.before);
    const found: Records[T][] = text
      ? await reader.select<T>(
          type,
          `search ${name}`,
          { ...values, ...index.valuesFor(text), before, limit: limit + 2 },
          filtered,
          ($) => index.select(reader.connection, type, $),
        )
      : [];
    const others = found.filter(({ id }) => id !== numbered[0]?.id);
    const page = pageOf<Records[T]>(cursor ? others : [...numbered, ...others], limit);
    // The numbered order is out of sequence, so a page that ends on it goes on from the top.
    return page.nextCursor && page.items.at(-1) === numbered[0] ? { ...page, nextCursor: `_${range.before}` } : page;
  }

  const waiting = request.sort === 'waiting';
  const column = waiting ? 'stageSince' : SORT_COLUMNS[type];
  const direction = waiting ? 'asc' : 'desc';
  const rows = await reader.select(type, `list ${name} ${column} ${Boolean(cursor)}`, values, (query, $) => {
    const sorted = filtered(column ? query.orderBy(`r.${column}`, direction) : query, $).orderBy(
      'r.position',
      direction,
    );
    const past = waiting ? sql`>` : sql`<`;
    if (column)
      return cursor
        ? sorted.where(
            sql<boolean>`(${sql.ref(`r.${column}`)}, r.position) ${past} (${$('sortValue')}, ${$('position')})`,
          )
        : sorted;
    const inShop = filters.length
      ? sorted
      : sorted.where('r.position', '>', $('after')).where('r.position', '<', $('before'));
    return cursor ? inShop.where('r.position', '<', $('position')) : inShop;
  });
  return pageOf(rows, limit, column);
}

import {
  isSearched,
  listsOnlyOpen,
  planList,
  RANKS,
  refuse,
  wallClock,
  type ListedType,
  type ListPlan,
  type ListRequest,
  type Page,
  type Query,
  type Rank,
  type Shop,
  type Sort,
} from '@repair-shop/core';
import { sql, type RawBuilder } from 'kysely';
import { clauseOf, type Clause } from './conditions';
import { rangeAround } from './counter';
import type { Lookup, SearchIndex, Select } from './database';
import type { Narrow, ShopReader } from './reader';
import { jsonOfRow } from './rows';
import { rankClause } from './search-match';

export interface PageRequest<T extends ListedType> extends ListRequest<T> {
  limit: number;
  cursor?: string;
}

/** Where a record stands in a list. Without a search, all have the last rank. */
interface Place {
  rank: Rank;
  sortValue?: string;
  position: number;
}

export interface Listed extends Place {
  json: Buffer | string;
}

/** These are of little use without their customer's name. Their rows hold it, which saves a search most of its reads. */
const LISTED_WITH_CUSTOMER: ListedType[] = ['repair', 'sale'];
const CURSOR = /^([\dT:.Z-]{0,24})_(\d{1,15})(?:_([01]))?$/;

function readPlace(cursor: string): Place {
  const [, sortValue, position, rank = RANKS.partial] = CURSOR.exec(cursor) ?? refuse('bad_cursor', 'cursor');
  return { rank: Number(rank) as Rank, sortValue, position: Number(position) };
}

function pageOf(rows: Listed[], limit: number): Page<Listed> {
  const last = rows.length > limit && rows[limit - 1];
  const rank = last && last.rank < RANKS.partial ? `_${last.rank}` : '';
  return { items: rows.slice(0, limit), nextCursor: last ? `${last.sortValue ?? ''}_${last.position}${rank}` : null };
}

/** The records of one rank that follow a place. */
interface Stretch {
  rank: Rank;
  clauses: Clause[];
  sort: Sort;
  after?: Place;
  limit: number;
  /** What leads to the records: the shop's range of positions, a filter's index or the search index. */
  through: 'positions' | 'filter' | Lookup;
}

function inOrder({ sort: { by, descending }, after, through }: Stretch): Narrow {
  return (query, $) => {
    if (by.length === 0) {
      if (typeof through === 'object') return query;
      // Adding 0 leaves the filter's index as the only one that can serve.
      const position = through === 'filter' ? sql`r.position + 0` : sql`r.position`;
      return query.where(position, '>', $('after')).where(position, '<', $('before')).orderBy(position, 'desc');
    }
    const value = sql.join(
      by.map(({ field, ifNull }) =>
        ifNull ? sql`coalesce(${sql.id('r', field)}, ${sql.lit(ifNull)})` : sql.id('r', field),
      ),
      sql` || `,
    );
    const [direction, past] = descending ? (['desc', '<'] as const) : (['asc', '>'] as const);
    const sorted = query
      .select(value.as('sortValue'))
      .orderBy(value, direction)
      .orderBy('r.position', direction) as Select;
    return after ? sorted.where(sql`(${value}, r.position)`, past, sql`(${$('sortValue')}, ${$('position')})`) : sorted;
  };
}

async function readStretch(
  reader: ShopReader,
  shopPosition: number,
  type: ListedType,
  stretch: Stretch,
): Promise<Listed[]> {
  const { rank, clauses, sort, after, limit, through } = stretch;
  const lookup = typeof through === 'object' ? through : undefined;
  const range = rangeAround(shopPosition);
  const values = Object.assign(
    { ...after, limit, after: range.after, before: Math.min(after?.position ?? Infinity, range.before) },
    lookup?.values,
    ...clauses.map((clause) => clause.values),
  );
  const order = `${sort.by.map(({ field }) => field).join()} ${sort.descending} ${Boolean(after)}`;
  const rows = await reader.rows<Listed>(
    type,
    `list ${clauses.map(({ name }) => name).join()} by ${order} through ${lookup?.name ?? through}`,
    values,
    (query, $) => {
      const json = jsonOfRow(reader.connection.kind, type, LISTED_WITH_CUSTOMER.includes(type) ? ['customerName'] : []);
      const narrowed = clauses.reduce((each, clause) => each.where(clause.sql($)), query);
      // SQLite plans a statement afresh on each run if its limit is a bare parameter.
      const most: RawBuilder<number> = sql`${$('limit')} + 0`;
      return inOrder(stretch)(narrowed.select(['r.position', json.as('json')]).limit(most) as Select, $);
    },
    { from: lookup?.select, byPosition: through !== 'filter' },
  );
  for (const row of rows) row.rank = rank;
  return rows;
}

/** These leave so few records that reading them all beats walking a common word's matches through the years. */
function leavesFew(type: ListedType, request: ListRequest<'repair'>): boolean {
  const { customerId, imei, comebackOf } = request.filters ?? {};
  return Boolean(customerId || imei || comebackOf) || (type === 'repair' && listsOnlyOpen(request));
}

/** SQLite does not know that these leave many. */
const BROAD_FIELDS = ['status', 'technicianId'];

function ranksOf({ words, orderNumber }: Query): Rank[] {
  return [...(orderNumber ? [RANKS.numbered] : []), ...(words.length > 0 ? [RANKS.exact, RANKS.partial] : [])];
}

/** How each rank of a list is read, best first. */
function waysToRead(
  { connection }: ShopReader,
  index: SearchIndex,
  type: ListedType,
  request: ListRequest<'repair'>,
  { where, sort, query: typed }: ListPlan,
): Pick<Stretch, 'rank' | 'clauses' | 'through'>[] {
  const few = leavesFew(type, request);
  const filter = clauseOf(where, few && connection.kind === 'sqlite' ? BROAD_FIELDS : []);
  if (!typed || !isSearched(type)) {
    const through = where.length === 0 && sort.by.length === 0 ? 'positions' : 'filter';
    return [{ rank: RANKS.partial, clauses: [filter], through }];
  }
  const query = type === 'repair' ? typed : { ...typed, orderNumber: null };
  const cancelled = request.filters?.status === 'cancelled';
  return ranksOf(query).map((rank) => ({
    rank,
    clauses: [filter, rankClause(connection.kind, query, rank)],
    through:
      rank === RANKS.numbered || few
        ? 'filter'
        : index.lookUp(connection, type, query, { exact: rank === RANKS.exact, cancelled }),
  }));
}

export async function readList<T extends ListedType>(
  reader: ShopReader,
  index: SearchIndex,
  shop: Pick<Shop, 'position' | 'timeZone'>,
  type: T,
  request: PageRequest<T>,
  now: string,
): Promise<Page<Listed>> {
  const plan = planList(type, request, wallClock(now, shop.timeZone));
  const start = request.cursor === undefined ? undefined : readPlace(request.cursor);
  const rows: Listed[] = [];
  for (const way of waysToRead(reader, index, type, request as ListRequest<'repair'>, plan)) {
    const limit = request.limit + 1 - rows.length;
    if (limit === 0 || (start && way.rank < start.rank)) continue;
    const after = way.rank === start?.rank ? start : undefined;
    rows.push(...(await readStretch(reader, shop.position, type, { ...way, sort: plan.sort, after, limit })));
  }
  return pageOf(rows, request.limit);
}

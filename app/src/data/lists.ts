import {
  comparerOf,
  emptyTables,
  listsOnlyOpen,
  planList,
  RANKS,
  recordsWhere,
  searchOver,
  testOf,
  wallClock,
  type ListedType,
  type ListFilters,
  type ListPlan,
  type ListRequest,
  type Rank,
  type Records,
  type RecordType,
  type SearchedType,
  type Table,
} from '@repair-shop/core';
import { useCallback, useMemo, useState } from 'react';
import { useNow, useShop, useShopState } from './records';
import type { Remote } from './remote';
import { useSearchWarmUp } from './search';
import { useServerPages, type Fetched, type Listed } from './server-pages';
import { highestFirst, sortBy, sortedWhere, type Order } from './sorting';
import { holdsWhole } from './sync/wholes';

export type { Listed };

interface ListOptions<T extends ListedType> extends ListRequest<T> {
  /** A screen's own order, in place of the list's. Exact matches still come first. Keep its identity stable. */
  order?: Order<T>;
  /** With an `order`: higher scores go ahead of it. Keep its identity stable. */
  score?: (record: Records[T]) => number;
  /** How many rows to give at first, and to add with each `loadMore`. */
  pageSize?: number;
  enabled?: boolean;
}

export interface List<T extends RecordType> extends Omit<Remote<never>, 'data'> {
  rows: Listed<T>[];
  /** Nothing is missing, so no rows means that there are none. */
  whole: boolean;
  hasMore: boolean;
  loadMore: () => void;
}

/** A device that has a whole kind still lacks old closed orders, archived items and settled dues. */
function reachesIntoHistory(type: ListedType, request: ListRequest<'repair'> & ListRequest<'item'>): boolean {
  if (type === 'repair') return !listsOnlyOpen(request);
  return type === 'item' ? Boolean(request.filters?.archived) : type === 'debt' || type === 'installment';
}

function useIsHeld<T extends ListedType>(type: T, request: ListRequest<T>): boolean {
  const { repairId } = (request as ListRequest<'repairPart'>).filters ?? {};
  const isCurrent = !reachesIntoHistory(type, request as never);
  return useShopState((state) => {
    if (repairId) return !state.loading && holdsWhole(state, { type: 'repair', id: repairId });
    // Only open orders want parts.
    return isCurrent && state.complete.has(type === 'wantedPart' ? 'repair' : type);
  });
}

/** Keeps its identity for as long as it reads the same. */
function useSame<Value>(value: Value): Value {
  const text = JSON.stringify(value);
  return useMemo(() => JSON.parse(text) as Value, [text]);
}

function usePlan<T extends ListedType>(type: T, request: ListRequest<T>): ListPlan {
  const { where, sort, query } = planList(type, request, wallClock(useNow(), useShop().timeZone));
  return { where: useSame(where), sort: useSame(sort), query: useSame(query) };
}

const NO_TABLES = emptyTables();

/** A table that is not needed is given empty, so that its changes redraw nothing. */
function useTableIf<T extends RecordType>(type: T, needed: boolean): Table<T> {
  return useShopState((state) => (needed ? state.tables : NO_TABLES)[type]);
}

function serverRanks({ items, exactCount }: Fetched<RecordType>): Map<string, Rank> | undefined {
  if (items.length === 0) return undefined;
  return new Map(items.map(({ id }, index) => [id, index < exactCount ? RANKS.exact : RANKS.partial]));
}

/** The device's records and the server's as one list. It is sorted before it is searched, so a key costs one pass. */
function useRows<T extends ListedType>(
  type: T,
  { enabled = true, order, score }: ListOptions<T>,
  { where, sort, query }: ListPlan,
  fetched: Fetched<T>,
): Listed<T>[] {
  const searching = query !== null;
  const table = useTableIf(type, enabled);
  const customer = useTableIf('customer', searching && (type === 'repair' || type === 'sale'));
  const saleLine = useTableIf('saleLine', searching && type === 'sale');
  const gone = useShopState((state) => state.gone);

  const usual = useMemo(() => comparerOf(sort), [sort]);
  const inOrder = order ?? usual;
  const sorted = useMemo(() => {
    const held = sortedWhere(table, where, inOrder);
    const onlyFetched = fetched.items.filter(({ id }) => !table.has(id) && !gone.has(id));
    const rows =
      onlyFetched.length > 0 ? sortBy(held.concat(onlyFetched.filter(testOf({ all: where }))), inOrder) : held;
    return score ? highestFirst(rows, score) : rows;
  }, [table, gone, fetched, where, inOrder, score]);
  const search = useMemo(
    () => searching && searchOver({ customer, saleLine }, sorted as readonly Records[SearchedType][]),
    [searching, customer, saleLine, sorted],
  );
  return useMemo(
    () => (search && query ? search(query, serverRanks(fetched)) : sorted) as Listed<T>[],
    [search, query, fetched, sorted],
  );
}

/** Shows what the device has at once. If that may not be all, it adds what only the server has as it arrives. */
export function useList<T extends ListedType>(type: T, options: ListOptions<T> = {}): List<T> {
  const { q, filters, sort, order, pageSize = Infinity, enabled = true } = options;
  const request = { q: q?.trim() || undefined, filters, sort };
  const params = { ...filters, q: request.q, sort };
  const held = useIsHeld(type, request);
  const opening = useShopState((state) => state.loading) && enabled && !held;
  const pages = useServerPages(type, enabled && !held && !opening ? params : null);
  const found = useRows(type, options, usePlan(type, request), pages.fetched);
  useSearchWarmUp(type, q !== undefined);

  const asked = JSON.stringify(params);
  const [grown, setGrown] = useState({ asked, size: pageSize });
  const size = grown.asked === asked ? grown.size : pageSize;
  // What the device has beyond the server's last page would leave gaps above it.
  const lastId = pages.hasMore && pages.status !== 'unreachable' && !order ? pages.fetched.items.at(-1)?.id : undefined;
  const known = useMemo(
    () => (lastId ? found.slice(0, found.findIndex(({ id }) => id === lastId) + 1 || undefined) : found),
    [found, lastId],
  );
  const rows = useMemo(() => (known.length > size ? known.slice(0, size) : known), [known, size]);
  const fetchMore = pages.loadMore;
  const loadMore = useCallback(() => {
    if (size !== Infinity) setGrown({ asked, size: size + pageSize });
    if (known.length <= size + pageSize) fetchMore();
  }, [asked, size, pageSize, known.length, fetchMore]);

  const status = opening ? 'loading' : pages.status;
  const whole = enabled && status === 'ready' && !pages.hasMore;
  return { rows, whole, status, retry: pages.retry, loadMore, hasMore: pages.hasMore || known.length > size };
}

/** How many records a list has, or null if the device does not hold them all. */
export function useCount<T extends ListedType>(type: T, filters: ListFilters<T>): number | null {
  const held = useIsHeld(type, { filters });
  const table = useTableIf(type, held);
  const { where } = usePlan(type, { filters });
  return useMemo(() => (held ? recordsWhere(table, where).length : null), [held, table, where]);
}

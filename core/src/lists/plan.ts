import { DESCRIPTIONS } from '../records/descriptions';
import type { CommonFields } from '../records/schemas';
import { compareText, storedOrder } from '../records/sorting';
import { isOpenStage } from '../repairs/stages';
import type { Condition } from './conditions';
import { isSearched, LISTS, type ListDescription, type ListedType, type Sort } from './lists';
import { readQuery, type Query } from '../search/query';

type FiltersOf<Description> = Description extends { filters: infer Filters }
  ? {
      [Name in keyof Filters]?: Filters[Name] extends { where(value: infer Value, clock: string): unknown }
        ? Value
        : never;
    }
  : Record<string, never>;

export type ListFilters<T extends ListedType> = { [Type in ListedType]: FiltersOf<(typeof LISTS)[Type]> }[T];

export type ListSort<T extends ListedType> =
  'newest' | ((typeof LISTS)[T] extends { sorts: infer Sorts } ? keyof Sorts & string : never);

export interface ListRequest<T extends ListedType> {
  q?: string;
  filters?: ListFilters<T>;
  sort?: ListSort<T>;
}

/** What a request means, for a device and for the server alike. */
export interface ListPlan {
  where: Condition[];
  sort: Sort;
  query: Query | null;
}

/** `clock` is the shop's, as `wallClock` gives it. */
export function planList<T extends ListedType>(type: T, request: ListRequest<T>, clock: string): ListPlan {
  const { where = [], filters = {}, sorts = {}, unindexed } = LISTS[type] as ListDescription;
  const asked: Record<string, unknown> = { ...request.filters };
  asked.archived ??= false;
  const filtered = Object.entries(filters).flatMap(([name, filter]) =>
    asked[name] === undefined ? [] : filter.where(asked[name], clock),
  );
  const query = isSearched(type) && request.q?.trim() ? readQuery(request.q) : null;
  // A search index gives its matches in the order they were stored.
  const byStoring = query || (unindexed && filtered.length === 0);
  const newest = { by: byStoring ? [] : [{ field: DESCRIPTIONS[type].orderedBy ?? 'createdAt' }], descending: true };
  const sort: Sort = sorts[request.sort ?? 'newest'] ?? newest;
  return { where: [...new Set([...where, ...filtered, ...(sort.where ?? [])])], sort, query };
}

export function listsOnlyOpen({ filters = {}, sort = 'newest' }: ListRequest<'repair'>): boolean {
  const { open, late, held, status } = filters;
  return Boolean(sort !== 'newest' || open || late || held || (status && isOpenStage(status)));
}

export function comparerOf({ by, descending }: Sort): (a: CommonFields, b: CommonFields) => number {
  const valueOf = (record: object, { field, ifNull = '' }: Sort['by'][number]): string =>
    (record as Record<string, string | null>)[field] ?? ifNull;
  const ascending = (a: CommonFields, b: CommonFields): number => {
    for (const key of by) {
      const order = compareText(valueOf(a, key), valueOf(b, key));
      if (order) return order;
    }
    return storedOrder(a, b) || compareText(a.createdAt, b.createdAt);
  };
  return descending ? (a, b) => ascending(b, a) : ascending;
}

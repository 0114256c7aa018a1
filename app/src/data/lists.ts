import {
  findIn,
  matches,
  newestFirst,
  readQuery,
  type Match,
  type Page,
  type Records,
  type RecordType,
} from '@repair-shop/core';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSync } from '../../context/ShopContext';
import { useShopState, useTable } from './records';
import { useRemote, type Remote } from './remote';
import { isFound } from './search';

const TYPING_PAUSE_MS = 200;
const PATHS = {
  repair: '/repairs',
  item: '/items',
  customer: '/customers',
  sale: '/sales',
  expense: '/expenses',
  payment: '/payments',
  debt: '/debts',
  installment: '/installments',
  stockMovement: '/stock-movements',
  repairFinding: '/repair-findings',
} satisfies Partial<Record<RecordType, string>>;

/** The server names the customer on the orders and sales that it lists. */
export type Listed<T extends RecordType> = Records[T] & { customerName?: string | null };

interface ListOptions<T extends RecordType> {
  /** Fields to match, both in the cache and on the server. */
  match?: Match<T>;
  q?: string;
  /** A further test of each record. The server applies it only as far as `params` says. Keep its identity stable. */
  keep?: (record: Records[T]) => boolean;
  params?: Record<string, unknown>;
  order?: (a: Records[T], b: Records[T]) => number;
  /** The cache holds all of this list, or none of it is wanted. */
  cachedOnly?: boolean;
}

export interface List<T extends RecordType> extends Omit<Remote<never>, 'data'> {
  rows: Listed<T>[];
  hasMore: boolean;
  loadMore: () => void;
}

function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

function useServerPages<T extends RecordType>(
  path: string,
  params: object | null,
): Omit<List<T>, 'rows'> & { fetched: Listed<T>[] } {
  const sync = useSync();
  const asked = params && JSON.stringify(params);
  const [earlier, setEarlier] = useState<{ asked: string | null; items: Listed<T>[]; cursor: string }>();
  const { items: before, cursor } = (earlier?.asked === asked && earlier) || {};
  const load = useCallback(
    () => sync.call<Page<Listed<T>>>({ url: path, params: { ...JSON.parse(asked ?? '{}'), cursor }, expect: 'items' }),
    [sync, path, asked, cursor],
  );
  const { data, status, retry } = useRemote(asked ? load : null);
  const fetched = useMemo(() => [...(before ?? []), ...(data?.items ?? [])], [before, data]);
  const loadMore = useCallback(() => {
    if (data?.nextCursor) setEarlier({ asked, items: fetched, cursor: data.nextCursor });
  }, [data, asked, fetched]);
  return { fetched, status, retry, loadMore, hasMore: Boolean(data ? data.nextCursor : cursor) };
}

/** Shows what the cache has at once, and adds what only the server has as it arrives. */
export function useList<T extends keyof typeof PATHS>(
  type: T,
  { match = {}, q = '', keep, params, order = newestFirst, cachedOnly }: ListOptions<T> = {},
): List<T> {
  const [table, customers] = [useTable(type), useTable('customer')];
  const gone = useShopState((state) => state.gone);
  const downloaded = useShopState((state) => state.cursor !== null);
  const typed = q.trim();
  const settled = useSettled(typed);
  const asks = settled === typed && !(cachedOnly && downloaded);
  const { fetched, ...pages } = useServerPages<T>(
    PATHS[type],
    asks ? { ...match, ...params, q: typed || undefined } : null,
  );
  const wanted = JSON.stringify(match);
  const cutOff = pages.hasMore && pages.status !== 'unreachable' && !typed;

  const rows = useMemo(() => {
    const fields = JSON.parse(wanted) as Match<T>;
    const query = typed ? readQuery(typed) : null;
    const found = new Map<string, Records[T]>();
    for (const record of findIn(table, fields))
      if (!query || isFound(record, query, customers)) found.set(record.id, record);
    for (const listed of fetched) {
      const record = table.get(listed.id);
      const named = record && 'customerId' in record && listed.customerName && !customers.has(record.customerId ?? '');
      if (!gone.has(listed.id) && matches(record ?? listed, fields))
        found.set(listed.id, named ? { ...record, customerName: listed.customerName } : (record ?? listed));
    }
    // Cached records older than the last page would leave gaps above them.
    const last = cutOff ? fetched.at(-1) : undefined;
    const isAsked = (record: Records[T]): number =>
      Number('number' in record && record.number !== null && record.number === query?.orderNumber);
    return [...found.values()]
      .filter((record) => (keep?.(record) ?? true) && (!last || order(record, last) <= 0))
      .sort((a, b) => isAsked(b) - isAsked(a) || order(a, b));
  }, [table, customers, gone, fetched, wanted, typed, keep, order, cutOff]);

  return { ...pages, rows: rows as Listed<T>[], status: settled !== typed && !cachedOnly ? 'loading' : pages.status };
}

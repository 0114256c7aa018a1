import { LISTS, type ListedType, type Page, type Records, type RecordType } from '@repair-shop/core';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSync } from '../../context/ShopContext';
import { useRemote, type Remote } from './remote';

const TYPING_PAUSE_MS = 200;

/** The server names the customer on the orders and sales that it lists. */
export type Listed<T extends RecordType> = Records[T] & { customerName?: string | null };

/** The pages read so far. Exact matches come first. */
export interface Fetched<T extends RecordType> {
  items: Listed<T>[];
  exactCount: number;
}

interface ServerPages<T extends RecordType> extends Omit<Remote<never>, 'data'> {
  fetched: Fetched<T>;
  hasMore: boolean;
  loadMore: () => void;
}

const NOTHING = { items: [], exactCount: 0 };

function useIsTyping(text: string): boolean {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    if (text === settled) return;
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, settled]);
  return text !== settled;
}

/** Reads a list from the server, a page at a time. Null reads nothing. */
export function useServerPages<T extends ListedType>(type: T, params: { q?: string } | null): ServerPages<T> {
  const sync = useSync();
  const typing = useIsTyping(params?.q ?? '') && params !== null;
  const asked = params && !typing ? JSON.stringify(params) : null;
  const [earlier, setEarlier] = useState<{ asked: string | null; before: Fetched<T>; cursor: string }>();
  const { before = NOTHING, cursor } = (earlier?.asked === asked && earlier) || {};
  const load = useCallback(
    () =>
      sync.call<Page<Listed<T>> & { exactCount?: number }>({
        url: `/${LISTS[type].path}`,
        params: { ...JSON.parse(asked ?? '{}'), cursor },
        expect: 'items',
      }),
    [sync, type, asked, cursor],
  );
  const { data, status, retry } = useRemote(asked ? load : null);
  const fetched = useMemo(
    () =>
      data
        ? { items: [...before.items, ...data.items], exactCount: before.exactCount + (data.exactCount ?? 0) }
        : before,
    [before, data],
  );
  const loadMore = useCallback(() => {
    if (data?.nextCursor) setEarlier({ asked, before: fetched, cursor: data.nextCursor });
  }, [data, asked, fetched]);
  return {
    fetched,
    status: typing ? 'loading' : status,
    retry,
    loadMore,
    hasMore: Boolean(data ? data.nextCursor : cursor),
  };
}

import { Refusal } from '@repair-shop/core';
import { useCallback, useEffect, useState } from 'react';
import { useSync } from '../../context/ShopContext';
import { useRecord, useShopState } from './records';
import { isWhole } from './sync/prediction';

export interface Remote<T> {
  data: T | undefined;
  status: 'loading' | 'ready' | 'unreachable' | 'missing';
  retry: () => void;
}

/** Loads whenever `load` changes, and again when the connection returns. Null loads nothing. */
export function useRemote<T>(load: ((signal: AbortSignal) => Promise<T>) | null, refreshOn?: unknown): Remote<T> {
  const offline = useShopState((state) => state.connection === 'offline');
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ load: unknown; attempt: number; data?: T; status: Remote<T>['status'] }>();
  useEffect(() => {
    if (!load || (offline && attempt === 0)) return;
    const stop = new AbortController();
    const settle = (status: Remote<T>['status'], data?: T): void => {
      if (!stop.signal.aborted)
        setResult((last) => ({ load, attempt, status, data: data ?? (last?.load === load ? last.data : undefined) }));
    };
    load(stop.signal).then(
      (data) => settle('ready', data),
      (error: unknown) => settle(error instanceof Refusal && error.code === 'not_found' ? 'missing' : 'unreachable'),
    );
    return () => stop.abort();
  }, [load, attempt, offline, refreshOn]);
  const retry = useCallback(() => setAttempt((count) => count + 1), []);
  const current = result?.load === load ? result : undefined;
  const waiting = offline && attempt === 0 ? 'unreachable' : 'loading';
  return {
    data: current?.data,
    status: load ? (current?.attempt === attempt ? current.status : waiting) : 'ready',
    retry,
  };
}

/** Makes sure that an order, sale or customer is in the cache whole. */
export function useBundle(type: 'repair' | 'sale' | 'customer', id: string | null): Remote<void> {
  const sync = useSync();
  const record = useRecord(type, id);
  const cached = useShopState(({ whole }) => record !== undefined && (type === 'customer' || isWhole(whole, record)));
  const queued = useShopState(({ waiting }) => waiting.some(({ creates }) => id !== null && creates.includes(id)));
  const load = useCallback(() => sync.loadWhole(type, id ?? ''), [sync, type, id]);
  const remote = useRemote(cached || !id ? null : load, queued);
  const pending = !cached && id !== null && (remote.status === 'ready' || (queued && remote.status === 'missing'));
  return pending ? { ...remote, status: 'loading' } : remote;
}

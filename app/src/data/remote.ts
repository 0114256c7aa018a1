import { mustBeHeld, Refusal, type BundleType } from '@repair-shop/core';
import { useCallback, useEffect, useState } from 'react';
import { useSync } from '../../context/ShopContext';
import { useShopState } from './records';
import { holdsWhole } from './sync/wholes';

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

/** Makes sure that an order, sale, customer or item is on the device whole, and that it stays there for 30 days. */
export function useBundle(type: BundleType, id: string | null): Remote<void> {
  const sync = useSync();
  const reading = useShopState(({ loading }) => loading);
  const cached = useShopState((state) => id !== null && !state.loading && holdsWhole(state, { type, id }));
  const queued = useShopState(({ waiting }) => !cached && waiting.some(({ creates }) => creates.includes(id ?? '')));
  useEffect(() => {
    const record = cached && id ? sync.replica.cache.tables[type].get(id) : undefined;
    if (record && !mustBeHeld(type, record)) void sync.replica.keeper.noteOpened(type, record.id);
  }, [sync, type, id, cached]);
  const load = useCallback(() => sync.loadWhole(type, id ?? ''), [sync, type, id]);
  const remote = useRemote(cached || reading || !id ? null : load, queued);
  const pending = !cached && id !== null && (remote.status === 'ready' || (queued && remote.status === 'missing'));
  return pending ? { ...remote, status: 'loading' } : remote;
}

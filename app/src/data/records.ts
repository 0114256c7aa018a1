import {
  dayOf,
  findIn,
  MINUTE_MS,
  oldestFirst,
  planStatusAt,
  type Match,
  type Member,
  type Records,
  type RecordType,
  type Shop,
  type Table,
} from '@repair-shop/core';
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useMemo, useReducer, useSyncExternalStore } from 'react';
import { useSync } from '../../context/ShopContext';
import { redrawInTurn } from './covered';
import type { ShopState } from './sync/replica';

export function useShopState<T>(select: (state: ShopState) => T): T {
  const { store } = useSync().replica;
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (redraw: () => void) => store.subscribe(() => redrawInTurn(screen, redraw)),
    [store, screen],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

export function useTable<T extends RecordType>(type: T): Table<T> {
  return useShopState((state) => state.tables[type]);
}

export function useRecord<T extends RecordType>(type: T, id: string | null | undefined): Records[T] | undefined {
  return useShopState((state) => (id ? state.tables[type].get(id) : undefined));
}

/** The cached records that match, oldest first. Those not yet stored by the server keep the order they were made in. */
export function useRecords<T extends RecordType>(type: T, match: Match<T> = {}): Records[T][] {
  const table = useTable(type);
  const wanted = JSON.stringify(match);
  return useMemo(() => findIn(table, JSON.parse(wanted) as Match<T>).sort(oldestFirst), [table, wanted]);
}

export function useShop(): Shop {
  return useRecord('shop', useSync().replica.options.scope.shopId) as Shop;
}

export function useMe(): Member {
  return useRecord('member', useSync().replica.options.scope.memberId) as Member;
}

export function useIsOwner(): boolean {
  return useShopState((state) => state.role === 'owner');
}

/** The server's time, rounded up to the minute so that rows given it redraw only when that changes. */
export function useNow(): string {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return `${useSync().replica.clock.now().slice(0, 16)}:59.999Z`;
}

export function useToday(): string {
  return dayOf(useNow(), useShop().timeZone);
}

export function useIsExpired(): boolean {
  return planStatusAt(useShop(), useNow()) === 'expired';
}

import {
  dayOf,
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
import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { useSync } from '../../context/ShopContext';
import { redrawInTurn } from './covered';
import type { ShopState } from './sync/state';
import { WHOLE_TYPES } from './sync/wholes';

const TICK_MS = 15_000;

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

/** An order or a sale is given only once its parts have been read from storage too. */
export function useRecord<T extends RecordType>(type: T, id: string | null | undefined): Records[T] | undefined {
  return useShopState((state) =>
    id && !(state.loading && WHOLE_TYPES.includes(type)) ? state.tables[type].get(id) : undefined,
  );
}

/** Gives the same list for as long as the same records match. */
function selectorOf<T extends RecordType>(type: T, match: Match<T>): (state: ShopState) => Records[T][] {
  let table: Table<T> | undefined;
  let records: Records[T][] = [];
  return ({ tables }) => {
    if (tables[type] === table) return records;
    table = tables[type];
    const found = table.find(match).sort(oldestFirst);
    return shallow(found, records) ? records : (records = found);
  };
}

/** The cached records that match, oldest first. Those not yet stored by the server keep the order they were made in. */
export function useRecords<T extends RecordType>(type: T, match: Match<T> = {}): Records[T][] {
  const wanted = JSON.stringify(match);
  return useShopState(useMemo(() => selectorOf(type, JSON.parse(wanted) as Match<T>), [type, wanted]));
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

const clockWatchers = new Set<() => void>();
let ticking: ReturnType<typeof setInterval> | undefined;

/** One timer serves every screen and row that shows the time. */
function watchClock(onTick: () => void): () => void {
  if (clockWatchers.size === 0) ticking = setInterval(() => clockWatchers.forEach((watcher) => watcher()), TICK_MS);
  clockWatchers.add(onTick);
  return () => {
    clockWatchers.delete(onTick);
    if (clockWatchers.size === 0) clearInterval(ticking);
  };
}

/** The server's time, rounded up to the minute so that rows given it redraw only when that changes. */
export function useNow(): string {
  const { clock } = useSync().replica;
  return useSyncExternalStore(watchClock, () => `${clock.now().slice(0, 16)}:59.999Z`);
}

export function useToday(): string {
  return dayOf(useNow(), useShop().timeZone);
}

export function useIsExpired(): boolean {
  return planStatusAt(useShop(), useNow()) === 'expired';
}

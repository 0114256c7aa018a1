import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { actions, type Tables } from '@repair-shop/core';
import { useEffect } from 'react';
import { useSync } from '../../context/ShopContext';
import { afterPaint } from '../components/afterPaint';
import { useShopState } from '../data/records';
import { loadRest } from '../screens/fromRest';

const LIST_TABS = ['Repairs', 'Inventory', 'Sales', 'Customers'];
const APART_MS = 200;

/** The actions, and a table's index by a field, are built when first asked for. These are what work on an order asks. */
function readyForOrders(tables: Tables): void {
  Object.keys(actions);
  for (const type of ['repairEvent', 'repairFinding', 'repairPart'] as const) tables[type].find({ repairId: 'none' });
  tables.payment.find({ targetId: 'none' });
}

/** Once the first screen is up, fetches the other screens' code and draws the top of each list, unseen. */
export function useHeadStart(tabs: BottomTabBarProps['navigation']): void {
  const { store } = useSync().replica;
  const loading = useShopState((state) => state.loading);
  useEffect(() => (loading ? undefined : afterPaint(loadRest)), [loading]);
  // During a download, each page of it would sort every list again.
  const isWhole = useShopState((state) => !state.loading && state.cursor !== null && !state.download);
  useEffect(() => {
    if (!isWhole) return;
    const preload = (name: string): void => {
      const { routes, index } = tabs.getState();
      const route = routes.find((each) => each.name === name);
      // Preloading a tab that is in use would clear its filter.
      if (route !== routes[index] && !route?.params) tabs.preload(name);
    };
    const steps = [() => readyForOrders(store.getState().tables), ...LIST_TABS.map((name) => () => preload(name))];
    const timers = steps.map((step, index) => setTimeout(step, index * APART_MS));
    return () => timers.forEach(clearTimeout);
  }, [isWhole, store, tabs]);
}

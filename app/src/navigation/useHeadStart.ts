import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { afterPaint } from '../components/afterPaint';
import { useShopState } from '../data/records';
import { loadRest } from '../screens/fromRest';

const LIST_TABS = ['Repairs', 'Inventory', 'Sales', 'Customers'];
const APART_MS = 200;

/** Once the first screen is up, fetches the other screens' code and draws the top of each list, unseen. */
export function useHeadStart(tabs: BottomTabBarProps['navigation']): void {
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
    const timers = LIST_TABS.map((name, index) => setTimeout(() => preload(name), (index + 1) * APART_MS));
    return () => timers.forEach(clearTimeout);
  }, [isWhole, tabs]);
}

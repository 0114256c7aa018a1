import { alertsAt, dashboardOf, type Alert, type Dashboard } from '@repair-shop/core';
import { useMemo } from 'react';
import { useNow, useShop, useShopState, useTable, useToday } from './records';

/** The server's last figures with the pending writes added. They are never summed from the cache. */
export function useDashboard(): Dashboard {
  const tallies = useShopState((state) => state.tallies);
  const role = useShopState((state) => state.role);
  const today = useToday();
  return useMemo(() => dashboardOf(tallies, today, role), [tallies, today, role]);
}

export function useAlerts(): Alert[] {
  const [items, installments, repairs] = [useTable('item'), useTable('installment'), useTable('repair')];
  const wanted = useTable('wantedPart');
  const now = useNow();
  const { timeZone } = useShop();
  return useMemo(
    () =>
      alertsAt(
        {
          items: items.values(),
          installments: installments.values(),
          repairs: repairs.values(),
          wantedParts: wanted.values(),
        },
        now,
        timeZone,
      ),
    [items, installments, repairs, wanted, now, timeZone],
  );
}

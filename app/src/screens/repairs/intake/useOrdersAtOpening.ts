import type { Table } from '@repair-shop/core';
import { useState } from 'react';
import { useShopState } from '../../../data/records';
import type { ShopState } from '../../../data/sync/state';

function untilLoaded(): (state: ShopState) => Table<'repair'> {
  let settled: Table<'repair'> | undefined;
  return ({ tables, loading, complete }) => {
    if (!loading && complete.has('repair')) settled ??= tables.repair;
    return settled ?? tables.repair;
  };
}

/** The orders as the form opened, or as soon as they had loaded, so that chips do not move under a finger. */
export function useOrdersAtOpening(): Table<'repair'> {
  const [select] = useState(untilLoaded);
  return useShopState(select);
}

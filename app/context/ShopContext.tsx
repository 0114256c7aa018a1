import { createContext, useContext } from 'react';
import type { ShopSync } from '../src/data/sync/shop-sync';

export const ShopContext = createContext<ShopSync | null>(null);

/** The signed-in shop. Only screens behind the sign-in may ask for it. */
export function useSync(): ShopSync {
  const sync = useContext(ShopContext);
  if (!sync) throw new Error('No shop is open');
  return sync;
}

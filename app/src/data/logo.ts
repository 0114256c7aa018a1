import AsyncStorage from '@react-native-async-storage/async-storage';
import { logoUrlOf } from '@repair-shop/core';
import { fromByteArray } from 'base64-js';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useSync } from '../../context/ShopContext';
import { useShop, useShopState } from './records';
import type { ShopSync } from './sync/shop-sync';

const LOGO_KEY = 'logo';

/** The one logo that this device keeps, with the address it came from. */
const useKeptLogo = create<{ url?: string; base64?: string }>(() => ({}));

async function fetchLogo(sync: ShopSync, url: string): Promise<void> {
  const stored = JSON.parse((await AsyncStorage.getItem(LOGO_KEY)) ?? '{}') as { url?: string; base64?: string };
  if (stored.url === url) return useKeptLogo.setState(stored);
  const unsent = sync.replica.writes.find(({ key }) => logoUrlOf(sync.replica.options.scope.shopId, key) === url);
  const base64 =
    (unsent?.input.base64 as string | undefined) ??
    fromByteArray(new Uint8Array(await sync.call<ArrayBuffer>({ url, expect: 'bytes' })));
  useKeptLogo.setState({ url, base64 });
  await AsyncStorage.setItem(LOGO_KEY, JSON.stringify({ url, base64 }));
}

/** Keeps this device's copy of the logo up to date. A failure is made good when the connection returns. */
export function useLogoCopy(): void {
  const sync = useSync();
  const { logoUrl } = useShop();
  const offline = useShopState((state) => state.connection === 'offline');
  useEffect(() => {
    if (logoUrl && useKeptLogo.getState().url !== logoUrl) fetchLogo(sync, logoUrl).catch(() => undefined);
  }, [sync, logoUrl, offline]);
}

/** The logo as a data address, which prints offline. */
export function useLogo(): string | null {
  const { logoUrl } = useShop();
  const { url, base64 } = useKeptLogo();
  return logoUrl && url === logoUrl && base64
    ? `data:image/${base64.startsWith('/9j/') ? 'jpeg' : 'png'};base64,${base64}`
    : null;
}

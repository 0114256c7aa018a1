import type { Locale } from '@repair-shop/core';
import { useLayoutEffect } from 'react';
import { remember, useSession } from '../data/session';
import { applyDirection } from '../device/direction';

/** A language that came from another device is drawn before the cache that holds it is saved. */
async function storeLanguage(locale: Locale): Promise<void> {
  await remember({ locale });
  await useSession.getState().sync?.replica.save();
}

export function useDirection(locale: Locale): void {
  useLayoutEffect(() => {
    // If storage fails, the layout turns at the next start instead.
    applyDirection(locale, () => storeLanguage(locale)).catch(() => undefined);
  }, [locale]);
}

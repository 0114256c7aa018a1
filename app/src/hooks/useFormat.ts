import { amountText } from '@repair-shop/core';
import { useMemo } from 'react';
import { useShop } from '../data/records';
import { formatMoment, formatPrice } from '../i18n/format';

export interface Format {
  money: (cents: number) => string;
  /** For an input: empty for none. */
  typed: (cents: number | null | undefined) => string;
  moment: (at: string) => string;
}

export function useFormat(): Format {
  const { currency, timeZone } = useShop();
  return useMemo(
    () => ({
      money: (cents) => formatPrice(cents, currency),
      typed: (cents) => (cents ? amountText(cents, currency) : ''),
      moment: (at) => formatMoment(at, timeZone),
    }),
    [currency, timeZone],
  );
}

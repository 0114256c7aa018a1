import { repairTotals, stageRank, stillOwed, toldPrice, type Debt, type Repair } from '@repair-shop/core';

/** What the customer may be told of an order's money. Before it is ready, the total is not final. */
export type CustomerAmounts =
  | { stage: 'working'; priceKind: 'agreed' | 'estimate'; priceCents: number; depositCents: number }
  | { stage: 'final'; totalCents: number; depositCents: number; owedCents: number }
  | { stage: 'cancelled'; depositCents: number };

export function customerAmounts(repair: Repair, debt: Debt | undefined): CustomerAmounts {
  const { depositCents, agreedCents, status } = repair;
  if (status === 'cancelled') return { stage: 'cancelled', depositCents };
  if (stageRank(status) < stageRank('ready')) {
    return {
      stage: 'working',
      priceKind: agreedCents === null ? 'estimate' : 'agreed',
      priceCents: toldPrice(repair).cents,
      depositCents,
    };
  }
  return {
    stage: 'final',
    totalCents: repairTotals(repair).totalCents,
    depositCents,
    owedCents: stillOwed(repair, debt),
  };
}

import { commonest, oldestFirst, type Repair } from '@repair-shop/core';
import { useMemo } from 'react';
import { t } from '../../../i18n';
import { phrasesIn } from './PhraseField';
import { useOrdersAtOpening } from './useOrdersAtOpening';
import { STARTER_MODELS } from './values';

const CHIPS = 8;
const LONGEST_PHRASE = 40;
/** Enough to know the shop's habits, so that the form opens as quickly in a large shop. */
const ORDERS_COUNTED = 300;

type Phrased = 'reportedFault' | 'condition' | 'leftWith';

function commonPhrases(orders: Repair[], name: Phrased): string[] {
  const said = orders.flatMap((order) => phrasesIn(order[name] ?? '')).filter((text) => text.length < LONGEST_PHRASE);
  return commonest(said, t(`starters.${name}`).split('|'), CHIPS);
}

function latestOf(orders: readonly Repair[]): Repair[] {
  const numberOf = ({ number }: Repair): number => number ?? Infinity;
  const lowest = Float64Array.from(orders, numberOf).sort()[orders.length - ORDERS_COUNTED] ?? 0;
  return orders.filter((order) => numberOf(order) >= lowest).sort(oldestFirst);
}

function commonChips(recent: Repair[]): Record<Phrased | 'brand', string[]> {
  const brands = recent.map(({ brand }) => brand);
  return {
    brand: commonest(brands, Object.keys(STARTER_MODELS), CHIPS),
    reportedFault: commonPhrases(recent, 'reportedFault'),
    condition: commonPhrases(recent, 'condition'),
    leftWith: commonPhrases(recent, 'leftWith'),
  };
}

function modelChips(brand: string, theirs: Repair[], recent: Repair[]): string[] {
  const modelsIn = (orders: Repair[]): string[] =>
    orders.flatMap((order) => (order.brand === brand ? order.model : []));
  const starters = Object.hasOwn(STARTER_MODELS, brand) ? STARTER_MODELS[brand] : undefined;
  return [...new Set([...modelsIn(theirs), ...commonest(modelsIn(recent), starters ?? [], CHIPS)])];
}

/** The chips of each field: what this shop enters most, and this customer's own models first. */
export function useSuggestions(brand: string, customerId: string): Record<Phrased | 'brand' | 'model', string[]> {
  const orders = useOrdersAtOpening();
  const recent = useMemo(() => latestOf(orders.values()), [orders]);
  return { ...commonChips(recent), model: modelChips(brand, orders.find({ customerId }), recent) };
}

import { commonest, oldestFirst, type Repair } from '@repair-shop/core';
import { useMemo, useState } from 'react';
import { useSync } from '../../../../context/ShopContext';
import { t } from '../../../i18n';
import { phrasesIn } from './PhraseField';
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

/** The chips of each field: what this shop enters most, and this customer's own models first. */
export function useSuggestions(brand: string, customerId: string): Record<Phrased | 'brand' | 'model', string[]> {
  const { replica } = useSync();
  // As the form opened, so that chips do not move under a finger when a colleague saves an order.
  const [orders] = useState(() => [...replica.store.getState().tables.repair.values()].sort(oldestFirst));
  const common = useMemo(() => {
    const recent = orders.slice(-ORDERS_COUNTED);
    const brands = recent.map((order) => order.brand);
    return {
      brand: commonest(brands, Object.keys(STARTER_MODELS), CHIPS),
      reportedFault: commonPhrases(recent, 'reportedFault'),
      condition: commonPhrases(recent, 'condition'),
      leftWith: commonPhrases(recent, 'leftWith'),
    };
  }, [orders]);
  const model = useMemo(() => {
    const ofBrand = orders.filter((order) => order.brand === brand);
    const theirs = ofBrand.filter((order) => order.customerId === customerId).map((order) => order.model);
    const recent = ofBrand.slice(-ORDERS_COUNTED).map((order) => order.model);
    const starters = Object.hasOwn(STARTER_MODELS, brand) ? STARTER_MODELS[brand] : undefined;
    return [...new Set([...theirs, ...commonest(recent, starters ?? [], CHIPS)])];
  }, [orders, brand, customerId]);
  return { ...common, model };
}

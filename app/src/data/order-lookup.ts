import { plainText, type Page, type Repair } from '@repair-shop/core';
import type { ShopSync } from './sync/shop-sync';

const NUMBER = /^#?(\d{1,9})$/;
const REFERENCE = /^([\dA-Z]{4})[- ]?([\dA-Z]{4})$/;

/** The order with exactly this number or reference. Throws if only the server could say, and it cannot be reached. */
export async function orderByCode(sync: ShopSync, typed: string): Promise<Repair | undefined> {
  const code = plainText(typed).toUpperCase();
  const number = Number(NUMBER.exec(code)?.[1]);
  const reference = REFERENCE.exec(code)?.slice(1).join('-');
  if (!number && !reference) return undefined;
  const isIt = (repair: Repair): boolean => repair.number === number || repair.reference === reference;
  const held = [...sync.replica.store.getState().tables.repair.values()].find(isIt);
  if (held) return held;
  const params = { q: reference ?? `#${number}` };
  return (await sync.call<Page<Repair>>({ url: '/repairs', params, expect: 'items', once: true })).items.find(isIt);
}

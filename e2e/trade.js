import { randomUUID } from 'node:crypto';
import { control } from './shop.js';

export const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();
export const card = (page, name) => control(page, name, 'region');
export const rows = (within, name) => within.getByRole('button', { name }).filter({ visible: true });
export const searchBox = (page) => page.getByRole('searchbox').filter({ visible: true }).last();

export function sell(owner, item, { qty = 1, at, ...fields } = {}) {
  const lines = [{ id: randomUUID(), itemId: item.id, qty }];
  return owner.write('createSale', { payType: 'cash', lines, ...fields }, { at });
}

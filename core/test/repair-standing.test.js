import { expect, test } from 'vitest';
import { balanceOf, likelyBalance, nextMove } from '../src/repairs/standing';
import { wantsByItem } from '../src/repairs/to-order';
import { TestShop } from './support/shop';

test('until the price is settled, the likely balance follows what the customer was told', async () => {
  const shop = new TestShop();
  const repair = await shop.takeIn({ estimateCents: 200_00, depositCents: 50_00 });
  expect(balanceOf(repair)).toEqual({ kind: 'balance', cents: null });
  expect(likelyBalance(repair)).toEqual({ kind: 'expectedBalance', cents: 150_00 });
  const returned = await shop.write('returnUnrepaired', { repairId: repair.id, reason: 'declined', feeCents: 20_00 });
  expect(likelyBalance(returned)).toEqual({ kind: 'toRefund', cents: 30_00 });
});

test('a Ready order on hold is marked ready again, not delivered', async () => {
  const shop = new TestShop();
  const ready = await shop.move((await shop.takeIn()).id, 'ready');
  expect(nextMove(ready)).toBe('delivered');
  expect(nextMove(await shop.write('holdRepair', { repairId: ready.id, reason: 'rework' }))).toBe('ready');
});

test('the To order list asks only for what is neither in stock nor ordered', async () => {
  const shop = new TestShop();
  const item = await shop.addItem({ qty: 1 });
  const want = async (qty) => shop.write('wantPart', { repairId: (await shop.takeIn()).id, itemId: item.id, qty });
  const list = () => wantsByItem(shop.all('wantedPart'), new Map([[item.id, item]]));
  await want(2);
  expect(list()).toMatchObject([{ shortQty: 1, unorderedQty: 1 }]);
  const { repairId, id } = await want(3);
  await shop.write('editWantedPart', { repairId, id, ordered: true });
  expect(list()).toMatchObject([{ shortQty: 4, unorderedQty: 1 }]);
});

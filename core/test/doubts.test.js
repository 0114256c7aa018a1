import { doubtsAbout } from '@repair-shop/core';
import { expect, test } from 'vitest';
import { TestShop } from './support/shop';

const doubts = (shop, action, input) =>
  doubtsAbout({ action, input }, { shop: shop.settings, tables: shop.tables, now: shop.now });

test.each([
  ['createRepair', { depositCents: 96385074_00 }, { code: 'large_amount', field: 'depositCents' }],
  ['createExpense', { date: '2072-03-10' }, { code: 'future_date', day: '2072-03-10' }],
  ['editExpense', { date: '2007-03-10' }, { code: 'old_date', day: '2007-03-10' }],
  ['createRepair', { promisedDate: '2027-03-09' }, { code: 'past_promise', day: '2027-03-09' }],
  ['createRepair', { promisedDate: '2027-03-10', promisedTime: '11:00' }, { code: 'past_promise' }],
  ['createRepair', { promisedDate: '2072-03-10' }, { code: 'far_promise' }],
])('%s with %o is asked about', (action, input, doubt) => {
  expect(doubts(new TestShop(), action, input)).toMatchObject([doubt]);
});

test('usual amounts and days are not asked about, in a currency of large numbers too', async () => {
  const shop = new TestShop();
  expect(doubts(shop, 'createRepair', { estimateCents: 9000_00, promisedDate: '2027-03-10' })).toEqual([]);
  await shop.write('editShop', { currency: 'IQD' });
  expect(doubts(shop, 'createExpense', { amountCents: 2_500_000_000, date: '2027-03-10' })).toEqual([]);
});

test('an item priced 0 and a payment before its debt are asked about', async () => {
  const shop = new TestShop();
  const { id: itemId } = await shop.addItem({ priceCents: 0 });
  expect(doubts(shop, 'createSale', { lines: [{ itemId, qty: 1 }] })).toMatchObject([
    { code: 'free_item', name: 'Screen' },
  ]);
  const { customerId } = await shop.write('createDebt', {
    customerId: (await shop.addCustomer()).id,
    amountCents: 100,
  });
  const paidAt = (at) => doubts(shop, 'recordPayment', { customerId, amountCents: 100, at });
  expect(paidAt('2027-03-09T09:00:00Z')).toMatchObject([{ code: 'before_debt', day: '2027-03-09' }]);
  expect(paidAt('2027-03-10T05:00:00Z')).toEqual([]);
});

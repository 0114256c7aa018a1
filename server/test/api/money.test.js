import { readAmount } from '@repair-shop/core';
import { expect, test } from 'vitest';
import { stagedServer } from '../support/stage';
import { idsOf, openTrade, outcome } from './trade';

const server = stagedServer();

test('sold on 31 January and one returned on 2 February: each month has its own figures', async () => {
  server.travel('2027-01-31T09:00:00Z');
  const owner = await openTrade(server);
  const cart = owner.cart(2, await owner.addItem({ costCents: 60_00, priceCents: 100_00 }));
  const { id: saleId } = await owner.write('createSale', cart);
  await owner.travel('2027-02-02T09:00:00Z');
  expect(
    (await owner.write('returnSale', { saleId, lines: [{ saleLineId: cart.lines[0].id, qty: 1 }] })).refundCents,
  ).toBe(100_00);
  expect(await owner.get('/reports?month=2027-01')).toMatchObject({ revenueCents: 200_00, profitCents: 80_00 });
  const february = await owner.get('/reports?month=2027-02');
  expect(february).toMatchObject({ revenueCents: -100_00, profitCents: -40_00 });
  expect([february.days.length, february.days[1]]).toMatchObject([28, { day: '2027-02-02', profitCents: -40_00 }]);
  expect((await owner.list(`/stock-movements?itemId=${cart.lines[0].itemId}`)).map(({ qtyDelta }) => qtyDelta)).toEqual(
    [1, -2, 3],
  );
});

test('an installment falls due and then overdue with no write, and its alert ends when it is paid', async () => {
  const owner = await openTrade(server);
  const customerId = owner.customer.id;
  const plan = { downCents: 200_00, ratePct: 10, count: 4, period: 'week' };
  const { id } = await owner.write('createSale', {
    ...owner.cart(1, await owner.addItem({ priceCents: 1000_00 })),
    customerId,
    payType: 'installment',
    plan,
  });
  const sale = await owner.get(`/sales/${id}`);
  expect([sale.plan, sale.installments.map(({ amountCents }) => amountCents)]).toMatchObject([
    plan,
    [220_00, 220_00, 220_00, 220_00],
  ]);
  for (const [list, count] of Object.entries({
    sales: 1,
    'sale-lines': 1,
    'installment-plans': 1,
    installments: 4,
    payments: 1,
    debts: 0,
  }))
    expect(await owner.list(`/${list}?customerId=${customerId}`), list).toHaveLength(count);

  await owner.travel('2027-03-17T09:00:00Z');
  const [due] = await owner.list('/alerts');
  expect([due.type, (await owner.get('/dashboard')).installmentsDueToday]).toEqual(['installment_due', 1]);
  await owner.write('markAlert', { id: due.id, readAt: due.createdAt });
  expect(await owner.list('/alerts')).toEqual([{ ...due, readAt: due.createdAt }]);
  await owner.travel('2027-03-18T09:00:00Z');
  expect(await owner.list('/alerts')).toMatchObject([{ type: 'installment_overdue', refId: due.refId, readAt: null }]);
  expect((await owner.get(`/installments/${due.refId}`)).status).toBe('overdue');
  await owner.write('recordPayment', { customerId, amountCents: 300_00 });
  expect([await owner.list('/alerts'), (await owner.get(`/customers/${customerId}`)).owedCents]).toEqual([[], 580_00]);
});

test.each([
  ['SAR', '300'],
  ['KWD', '5.634'],
  ['IQD', '2500000'],
])('a debt in %s of %s refuses more, and paying it leaves 0', async (currency, typed) => {
  const owner = await openTrade(server, { currency });
  const debt = { customerId: owner.customer.id, amountCents: readAmount(typed, currency) };
  const owed = async () => (await owner.get(`/customers/${debt.customerId}`)).owedCents;
  await owner.write('createDebt', debt);
  expect(outcome(await owner.tryWrite('recordPayment', { ...debt, amountCents: debt.amountCents + 1 }))).toEqual([
    422,
    'overpayment',
  ]);
  expect(await owed()).toBe(debt.amountCents);
  const { id } = await owner.write('recordPayment', debt);
  expect(await owed()).toBe(0);
  await owner.write('voidPayment', { id });
  expect([await owed(), idsOf(await owner.list('/payments'))]).toEqual([debt.amountCents, [id]]);
});

test('correcting or deleting an expense moves the figures of both its days', async () => {
  const owner = await openTrade(server);
  const profit = async (day) => (await owner.get(`/reports?day=${day}`)).profitCents;
  const { id } = await owner.write('createExpense', { category: 'Rent', amountCents: 900_00 });
  await owner.write('editExpense', { id, amountCents: 90_00, date: '2027-02-28' });
  expect([await profit('2027-03-10'), await profit('2027-02-28')]).toEqual([0, -90_00]);
  await owner.write('deleteExpense', { id });
  expect([await profit('2027-02-28'), await owner.list('/expenses')]).toEqual([0, []]);
});

test('low stock shows in the filter, the dashboard and the alerts, until the item is archived', async () => {
  const owner = await openTrade(server);
  const { id } = await owner.addItem({ minQty: 2 });
  await owner.write('adjustStock', { itemId: id, type: 'adjust', qtyDelta: -1, reason: 'Lost' });
  const low = async () => [
    idsOf(await owner.list('/items?lowStock=true')),
    (await owner.get('/dashboard')).lowStockCount,
    (await owner.list('/alerts')).map(({ refId }) => refId),
  ];
  expect(await low()).toEqual([[id], 1, [id]]);
  await owner.write('createSale', owner.cart(2, { id }));
  await owner.write('deleteItem', { id });
  expect(await low()).toEqual([[], 0, []]);
});

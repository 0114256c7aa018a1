import { isCancelledDue } from '@repair-shop/core';
import { describe, expect, test } from 'vitest';
import { stagedServer } from '../support/stage';
import { idsOf, openTrade, tradeForEachTest } from './trade';

const server = stagedServer();
const owner = tradeForEachTest(server);

describe('stock', () => {
  test('5 at 30 and 5 bought at 40, all sold at 50: a profit of 150', async () => {
    const item = await owner.addItem({ qty: 5 });
    await owner.write('adjustStock', { itemId: item.id, type: 'purchase', qtyDelta: 5, unitCostCents: 40_00 });
    await owner.write('createSale', owner.cart(10, item));
    expect((await owner.report()).profitCents).toBe(150_00);
  });

  test('two broken at 30 are written off, outside profit', async () => {
    await owner.write('adjustStock', { itemId: owner.item.id, type: 'adjust', qtyDelta: -2 });
    expect(await owner.report()).toMatchObject({ writtenOffCents: 60_00, profitCents: 0 });
  });

  test('a SKU names one live item, case and spaces aside', async () => {
    const { id } = await owner.addItem({ name: 'Cable', sku: 'AB-100' });
    const { body } = await owner.tryWrite('editItem', { id: owner.item.id, sku: 'ab-100 ' });
    expect(body.fields).toEqual({ sku: 'Cable already has this SKU' });
    expect(await owner.write('editItem', { id, sku: 'ab-100' })).toMatchObject({ sku: 'ab-100' });
  });

  test('an item with stock cannot be deleted, and an archived one can be brought back', async () => {
    const { id } = owner.item;
    expect(await owner.refusal('deleteItem', { id })).toBe('item_in_stock');
    await owner.write('createSale', owner.cart(3));
    await owner.write('deleteItem', { id });
    expect(idsOf(await owner.list('/items?archived=true'))).toEqual([id]);
    await owner.write('restoreItem', { itemId: id });
    expect(idsOf(await owner.list('/items'))).toEqual([id]);
  });

  test('a new item below its minimum alerts, and one bought for a job does not until it has a minimum', async () => {
    const low = await owner.addItem({ qty: 0, minQty: 2 });
    const { id } = await owner.addItem({ qty: 1, oneOff: true });
    await owner.fit((await owner.takeIn()).id, { itemId: id });
    expect(await owner.alertsOf('low_stock')).toEqual([low.id]);
    await owner.write('editItem', { id, minQty: 1 });
    expect(await owner.alertsOf('low_stock')).toContain(id);
  });
});

describe('sales', () => {
  test('a sale by card that is returned to the card leaves no takings', async () => {
    const cart = { ...owner.cart(2), method: 'card' };
    const { id: saleId, method } = await owner.write('createSale', cart);
    await owner.write('returnSale', { saleId, method, lines: [{ saleLineId: cart.lines[0].id, qty: 2 }] });
    expect([method, (await owner.report()).takenCents]).toEqual(['card', { cash: 0, card: 0, transfer: 0 }]);
  });

  test('a plan in IQD is in whole dinars, and returning all of it cancels its installments', async () => {
    const shop = await openTrade(server, { currency: 'IQD' });
    const cart = shop.cart(1, await shop.addItem({ priceCents: 1_750_000_000 }));
    const plan = { downCents: 250_000_000, ratePct: 10, count: 7, period: 'month' };
    const { id: saleId } = await shop.write('createSale', {
      ...cart,
      customerId: shop.customer.id,
      payType: 'installment',
      plan,
    });
    const installments = async () => (await shop.get(`/sales/${saleId}`)).installments;
    expect((await installments()).map(({ amountCents }) => amountCents / 1000)).toEqual([
      ...Array(6).fill(235_714),
      235_716,
    ]);
    await shop.write('returnSale', { saleId, lines: [{ saleLineId: cart.lines[0].id, qty: 1 }] });
    expect([(await installments()).every(isCancelledDue), await shop.owed()]).toEqual([true, 0]);
  });
});

describe('customers', () => {
  const paymentsOf = ({ id }) => owner.list(`/payments?customerId=${id}`);

  test('a manual debt is voided once no payment stands on it', async () => {
    const { id, customerId } = await owner.write('createDebt', { customerId: owner.customer.id, amountCents: 5000_00 });
    const payment = await owner.write('recordPayment', { customerId, amountCents: 100_00 });
    expect(await owner.refusal('voidDebt', { id })).toBe('debt_has_payments');
    await owner.write('voidPayment', { id: payment.id });
    for (let times = 0; times < 2; times++) await owner.write('voidDebt', { id });
    expect(await owner.owed()).toBe(0);
    expect(await owner.refusal('recordPayment', { customerId, amountCents: 1, targetType: 'debt', targetId: id })).toBe(
      'overpayment',
    );
  });

  test("an order's deposit goes with it to another customer", async () => {
    const other = await owner.write('createCustomer', { name: 'Huda' });
    await owner.write('editRepair', {
      repairId: (await owner.takeIn({ depositCents: 30_00 })).id,
      customerId: other.id,
    });
    expect([await paymentsOf(owner.customer), await paymentsOf(other)]).toMatchObject([[], [{ amountCents: 30_00 }]]);
  });

  test('a merge moves everything, and a write that names the merged customer goes to the one kept', async () => {
    const { id: customerId } = owner.customer;
    const kept = await owner.write('createCustomer', { name: 'Ahmed Ali', phone: '0551234567' });
    for (const id of [customerId, kept.id]) await owner.write('createDebt', { customerId: id, amountCents: 100_00 });
    await owner.takeIn({ depositCents: 30_00 });
    const merged = await owner.write('mergeCustomer', { customerId, intoId: kept.id });
    expect(merged).toMatchObject({ id: kept.id, owedCents: 200_00, notes: '+966501234567' });
    await owner.write('recordPayment', { customerId, amountCents: 150_00 });
    await owner.takeIn();
    expect(await owner.list('/customers')).toMatchObject([{ id: kept.id, owedCents: 50_00 }]);
    expect([(await paymentsOf(kept)).length, (await owner.list(`/repairs?customerId=${kept.id}`)).length]).toEqual([
      2, 2,
    ]);
    expect(await owner.refusal('mergeCustomer', { customerId: kept.id, intoId: customerId })).toBe('same_customer');
  });

  test('an intake brings back a deleted customer, who then cannot be deleted', async () => {
    const { id } = owner.customer;
    await owner.write('deleteCustomer', { id });
    expect(await owner.list('/customers')).toEqual([]);
    await owner.takeIn();
    expect(await owner.list('/customers')).toMatchObject([{ id, name: 'أحمد علي' }]);
    expect(await owner.refusal('deleteCustomer', { id })).toBe('customer_has_open_order');
  });
});

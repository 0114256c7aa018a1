import { remindersAfter } from '@repair-shop/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { START, TestShop } from './support/shop';

let shop;
const shown = () => shop.alerts().map(({ type, readAt }) => `${type} ${readAt ? 'read' : 'unread'}`);
const markRead = (at = shop.now) => shop.write('markAlert', { id: shop.alerts()[0].id, readAt: at }, { at });
const shownAt = (now) => {
  shop.now = now;
  return shown();
};

beforeEach(() => {
  shop = new TestShop();
});

describe('low stock', () => {
  let item;
  beforeEach(async () => {
    item = await shop.addItem({ qty: 4, minQty: 3 });
  });

  test('there is one unread alert an item, and once it is read the next movement raises another', async () => {
    expect(shown()).toEqual([]);
    await shop.sell(item, 1);
    await shop.sell(item, 1);
    expect(shown()).toEqual(['low_stock unread']);
    await markRead();
    await shop.write('editItem', { id: item.id, name: 'Panel' });
    expect(shown()).toEqual(['low_stock read']);
    await shop.sell(item, 1);
    expect(shown()).toEqual(['low_stock unread']);
  });

  test.each([
    ['a purchase', 'adjustStock', ({ id }) => ({ itemId: id, type: 'purchase', qtyDelta: 1 })],
    ['a lower minimum', 'editItem', ({ id }) => ({ id, minQty: 2 })],
  ])('%s ends it', async (_cause, action, inputFor) => {
    await shop.sell(item, 1);
    await shop.write(action, inputFor(item));
    expect([shown(), shop.dashboard().lowStockCount]).toEqual([[], 0]);
  });

  test('archiving ends it', async () => {
    await shop.sell(item, item.qty);
    await shop.write('deleteItem', { id: item.id });
    expect([shown(), shop.dashboard().lowStockCount]).toEqual([[], 0]);
  });

  test('a mark that was queued does not hide an alert raised after it', async () => {
    shop.now = '2027-03-10T12:00:00.000Z';
    await shop.sell(item, 1);
    await markRead(START);
    expect(shown()).toEqual(['low_stock unread']);
  });
});

test('an order alerts after more than three days in Ready, whatever is added to it, until it leaves', async () => {
  const { id: repairId } = await shop.takeIn();
  await shop.move(repairId, 'ready');
  expect(shownAt('2027-03-13T09:00:00.000Z')).toEqual([]);
  await shop.write('addFinding', { repairId, area: 'body' });
  expect(shownAt('2027-03-13T09:00:01.000Z')).toEqual(['repair_waiting unread']);
  await markRead();
  expect(shownAt('2027-04-13T09:00:00.000Z')).toEqual(['repair_waiting read']);
  await shop.deliver(repairId, 0, 0);
  expect(shown()).toEqual([]);
});

describe('installments', () => {
  let customerId;
  const reminders = () => remindersAfter(shop.all('installment'), shop.now, 'Asia/Riyadh');
  const sell = async (count) =>
    shop.sell(await shop.addItem(), 1, {
      customerId,
      payType: 'installment',
      plan: { downCents: 0, ratePct: 0, count, period: 'month' },
    });

  beforeEach(async () => {
    shop.now = '2027-02-10T09:00:00.000Z';
    ({ id: customerId } = await shop.addCustomer());
    await sell(1);
  });

  test("one is due on its day and overdue from the next, by the shop's midnight", async () => {
    expect(shownAt('2027-03-09T20:59:00.000Z')).toEqual([]);
    expect(shownAt('2027-03-09T21:00:00.000Z')).toEqual(['installment_due unread']);
    expect(shop.dashboard().installmentsDueToday).toBe(1);
    await markRead();
    expect(shownAt('2027-03-10T20:59:00.000Z')).toEqual(['installment_due read']);
    await shop.write('recordPayment', { customerId, amountCents: 49_99 });
    expect(shownAt('2027-03-10T21:00:00.000Z')).toEqual(['installment_overdue unread']);
  });

  test('due on 10 March and paid on 1 March: no reminder and no alert', async () => {
    shop.now = '2027-03-01T09:00:00.000Z';
    await shop.write('recordPayment', { customerId, amountCents: 50_00 });
    expect(reminders()).toEqual([]);
    expect([shownAt(START), shop.dashboard().installmentsDueToday]).toEqual([[], 0]);
  });

  test('there is one reminder for each due date still to come, at 09:00 in the shop', async () => {
    await sell(2);
    expect(reminders()).toEqual([
      { dueDate: '2027-03-10', at: '2027-03-10T06:00:00.000Z', count: 2 },
      { dueDate: '2027-04-10', at: '2027-04-10T06:00:00.000Z', count: 1 },
    ]);
    shop.now = '2027-03-10T06:00:00.000Z';
    expect(reminders()).toHaveLength(1);
  });
});

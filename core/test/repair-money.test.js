import { repairMargin, repairTotals, stillOwed } from '@repair-shop/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { TestShop } from './support/shop';

let shop, itemId, repairId, customerId;
const order = () => shop.read('repair', repairId);
const stock = () => shop.read('item', itemId).qty;
const cash = () => shop.all('payment').map(({ kind, amountCents }) => [kind, amountCents]);
const addPart = (qty = 1, fields = {}) => shop.write('addPart', { repairId, itemId, qty, ...fields });
const topUp = (amountCents) =>
  shop.write('recordPayment', { customerId, amountCents, targetType: 'repair', targetId: repairId });
const damage = async () => shop.write('editPart', { repairId, id: (await addPart()).id, damaged: true });

beforeEach(async () => {
  shop = new TestShop();
  ({ id: itemId } = await shop.addItem({ qty: 3 }));
  ({ id: repairId, customerId } = await shop.takeIn({ laborCents: 100_00, estimateCents: 999_00 }));
});

describe('parts', () => {
  test('labour 100 and two parts of cost 30 and price 50 make 200, with a margin of 140', async () => {
    await addPart(2);
    expect(repairTotals(order())).toEqual({
      partsCostCents: 60_00,
      partsPriceCents: 100_00,
      totalCents: 200_00,
      balanceCents: 200_00,
    });
    expect([repairMargin(order()), stock()]).toEqual([140_00, 1]);
  });

  test('the price that the user saw is the one charged', async () => {
    await addPart(1, { unitPriceCents: 45_00 });
    expect(order().partsPriceCents).toBe(45_00);
  });

  test('repricing the item changes no order and no past report', async () => {
    const { id } = await addPart();
    await shop.write('editItem', { id: itemId, costCents: 35_00, priceCents: 70_00 });
    await shop.write('editPart', { repairId, id, qty: 2 });
    await shop.deliver(repairId, 200_00, 200_00);
    await shop.write('editItem', { id: itemId, costCents: 1, priceCents: 1 });
    expect(repairTotals(order()).totalCents).toBe(200_00);
    expect(shop.report('2027-03-10').profitCents).toBe(140_00);
  });

  test('more than is in stock is refused, also when raising a quantity', async () => {
    await expect(addPart(4)).rejects.toThrow('Only 3 in stock');
    const { id } = await addPart(2);
    await expect(shop.write('editPart', { repairId, id, qty: 4 })).rejects.toThrow('Only 1 in stock');
  });

  test('removing a part writes one positive movement, however often it is asked', async () => {
    const { id } = await addPart(2);
    await shop.write('removePart', { repairId, id });
    await shop.write('removePart', { repairId, id });
    expect(shop.all('stockMovement', { type: 'repair_use' }).map(({ qtyDelta }) => qtyDelta)).toEqual([-2, 2]);
    expect([stock(), order().partsCostCents]).toEqual([3, 0]);
  });

  test('one screen damaged and one fitted cost 60, total 150 and leave a margin of 90', async () => {
    await damage();
    await addPart();
    expect(repairTotals(order())).toMatchObject({ partsCostCents: 60_00, totalCents: 150_00 });
    expect([repairMargin(order()), stock()]).toEqual([90_00, 1]);
  });

  test('a damaged part cannot go back to stock until the mark is taken off', async () => {
    const { id } = await addPart(2);
    await shop.write('editPart', { repairId, id, damaged: true });
    expect(await shop.refusal('removePart', { repairId, id })).toBe('part_damaged');
    expect(await shop.refusal('editPart', { repairId, id, qty: 1 })).toBe('part_damaged');
    await shop.write('editPart', { repairId, id, damaged: false });
    await shop.write('removePart', { repairId, id });
    expect(stock()).toBe(3);
  });
});

describe('deposits', () => {
  test('they are dated payments that add up, lower the balance and are not revenue', async () => {
    await addPart();
    await topUp(10_00);
    shop.now = '2027-03-11T09:00:00.000Z';
    expect((await topUp(20_00)).at).toBe(shop.now);
    expect([order().depositCents, repairTotals(order()).balanceCents]).toEqual([30_00, 120_00]);
    expect(shop.report('2027-03').revenueCents).toBe(0);
  });

  test('one can be voided only while the order is open', async () => {
    const [first, second] = [await topUp(10_00), await topUp(20_00)];
    await shop.write('voidPayment', { id: first.id });
    expect(order().depositCents).toBe(20_00);
    await shop.deliver(repairId, 100_00, 80_00);
    expect(await shop.refusal('voidPayment', { id: second.id })).toBe('cannot_void');
  });
});

describe('delivery', () => {
  test('balance 120, paid 70: a debt of 50, which is what stays owed as it is paid', async () => {
    await addPart();
    await topUp(30_00);
    await shop.deliver(repairId, 150_00, 70_00);
    expect(shop.all('debt')).toMatchObject([{ sourceType: 'repair', sourceId: repairId, amountCents: 50_00 }]);
    await shop.write('recordPayment', { customerId, amountCents: 20_00 });
    expect(stillOwed(order(), shop.all('debt')[0])).toBe(30_00);
    expect(shop.report('2027-03').revenueCents).toBe(150_00);
  });

  test('total 120, deposit 200: a refund of 80 and no debt', async () => {
    await shop.write('editRepair', { repairId, laborCents: 120_00 });
    await topUp(200_00);
    await shop.deliver(repairId, 120_00, 0);
    expect(cash()).toEqual([
      ['deposit', 200_00],
      ['refund', -80_00],
    ]);
    expect(shop.all('debt')).toEqual([]);
  });

  test('a total of 0 can be delivered', async () => {
    await shop.write('editRepair', { repairId, laborCents: 0 });
    expect((await shop.deliver(repairId, 0, 0)).status).toBe('delivered');
    expect([cash(), shop.all('debt')]).toEqual([[], []]);
  });

  test.each([
    [{ expectedTotalCents: 90_00, paidCents: 90_00 }, 'total_changed', 'expectedTotalCents'],
    [{ expectedTotalCents: 100_00, paidCents: 100_01 }, 'overpayment', 'paidCents'],
    [{ expectedTotalCents: 100_00 }, 'required', 'paidCents'],
    [{ paidCents: 0 }, 'required', 'expectedTotalCents'],
  ])('%j is refused as %s', async (handover, code, field) => {
    await shop.move(repairId, 'ready');
    expect(await shop.problem('moveRepair', { repairId, status: 'delivered', ...handover })).toMatchObject({
      code,
      field,
    });
  });

  test('delivering again is refused, whatever it says that it took', async () => {
    await shop.deliver(repairId, 100_00, 60_00);
    const again = (paidCents) =>
      shop.refusal('moveRepair', { repairId, status: 'delivered', expectedTotalCents: 100_00, paidCents });
    expect([await again(60_00), await again(100_00)]).toEqual(['already_delivered', 'already_delivered']);
    expect(cash()).toEqual([['delivery', 60_00]]);
    expect(shop.report('2027-03').revenueCents).toBe(100_00);
  });
});

test('cancelling keeps a damaged part out of stock, as a cost on that day', async () => {
  await damage();
  await addPart();
  shop.now = '2027-03-12T09:00:00.000Z';
  await shop.move(repairId, 'cancelled');
  expect(stock()).toBe(2);
  expect(shop.report('2027-03-12')).toMatchObject({ revenueCents: 0, costCents: 30_00, profitCents: -30_00 });
  expect([repairMargin(order()), stillOwed(order(), null)]).toEqual([-30_00, 0]);
});

test.each(['delivered', 'cancelled'])(
  'a %s order keeps its parts, labour and deposit, and still takes notes',
  async (status) => {
    const { id } = await addPart();
    await (status === 'delivered' ? shop.deliver(repairId, 150_00, 0) : shop.move(repairId, status));
    for (const [action, input] of [
      ['addPart', { repairId, itemId, qty: 1 }],
      ['editPart', { repairId, id, damaged: true }],
      ['removePart', { repairId, id }],
      ['editRepair', { repairId, laborCents: 1 }],
      ['addFinding', { repairId, area: 'other' }],
      ['moveRepair', { repairId, status: status === 'delivered' ? 'cancelled' : 'ready' }],
      ['recordPayment', { customerId, amountCents: 1, targetType: 'repair', targetId: repairId }],
    ])
      expect(await shop.refusal(action, input), action).toBe('order_closed');
    expect(await shop.problem('addRepairEvent', { repairId, kind: 'note', note: 'Called back' })).toBeNull();
  },
);

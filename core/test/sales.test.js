import { scheduleFor } from '@repair-shop/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { TestShop } from './support/shop';

const PLAN = { downCents: 200_00, ratePct: 10, count: 4, period: 'month' };
let shop, customerId;
const owed = () => shop.read('customer', customerId).owedCents;
const installments = (field) => shop.all('installment').map((installment) => installment[field]);
const pay = (amountCents, fields) => shop.write('recordPayment', { customerId, amountCents, ...fields });
const sellOnPlan = async () =>
  shop.sell(await shop.addItem({ priceCents: 500_00, costCents: 400_00 }), 2, {
    customerId,
    payType: 'installment',
    plan: PLAN,
  });

beforeEach(async () => {
  shop = new TestShop();
  ({ id: customerId } = await shop.addCustomer());
});

describe('schedules', () => {
  const schedule = (total, terms, day = '2027-01-31') =>
    scheduleFor(total, { downCents: 0, ratePct: 0, count: 3, period: 'month', ...terms }, day, 'SAR');
  const column = ({ payments }, field) => payments.map((payment) => payment[field]);

  test('1,000 with 200 down at 10% is four of 220', () => {
    expect(column(schedule(1000_00, PLAN), 'amountCents')).toEqual([220_00, 220_00, 220_00, 220_00]);
  });

  test('the last payment takes the remainder', () => {
    expect(column(schedule(1000_00), 'amountCents')).toEqual([333_33, 333_33, 333_34]);
  });

  test('1,005.00 at 2.3% is 23.12, where floats give 23.11', () => {
    expect(schedule(1005_00, { ratePct: 2.3 }).interestCents).toBe(23_12);
  });

  test('each due date is counted from the sale', () => {
    expect(column(schedule(1000_00), 'dueDate')).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
    expect(column(schedule(1000_00, { period: 'week' }), 'dueDate')).toEqual([
      '2027-02-07',
      '2027-02-14',
      '2027-02-21',
    ]);
  });

  test.each([
    ['downCents', 500_00, 'down_too_high'],
    ['count', 0, 'too_small'],
    ['count', 61, 'too_big'],
    ['ratePct', -1, 'negative'],
    ['ratePct', 100.01, 'too_big'],
    ['ratePct', 2.345, 'too_many_decimals'],
  ])('%s of %d is refused as %s', async (field, value, code) => {
    const selling = shop.sell(await shop.addItem({ priceCents: 500_00 }), 1, {
      customerId,
      payType: 'installment',
      plan: { ...PLAN, [field]: value },
    });
    await expect(selling).rejects.toMatchObject({ problems: [{ code, field: `plan.${field}` }] });
  });
});

describe('selling', () => {
  test('a walk-in cash sale is paid at once, and debt and installments need a customer', async () => {
    const item = await shop.addItem();
    await shop.sell(item, 2, { method: 'card' });
    expect(shop.all('payment')).toMatchObject([{ customerId: null, amountCents: 100_00, method: 'card' }]);
    for (const terms of [{ payType: 'debt' }, { payType: 'installment', plan: PLAN }])
      await expect(shop.sell(item, 1, terms)).rejects.toThrow('Choose a customer');
  });

  test('two lines of one item draw on the same stock', async () => {
    const { id: itemId } = await shop.addItem({ qty: 3 });
    const lines = [2, 2].map((qty) => ({ id: shop.newId(), itemId, qty }));
    expect(await shop.problem('createSale', { payType: 'cash', lines })).toEqual({
      code: 'out_of_stock',
      field: 'lines.1.qty',
      params: { inStock: 1 },
    });
  });

  test('an installment sale makes no debt, and its interest stays outside profit', async () => {
    await sellOnPlan();
    expect([shop.all('debt'), owed()]).toEqual([[], 880_00]);
    expect(shop.report('2027-03-10')).toMatchObject({
      revenueCents: 1000_00,
      profitCents: 200_00,
      interestCents: 80_00,
    });
  });

  test('a total past the largest amount is refused', async () => {
    await expect(shop.sell(await shop.addItem({ priceCents: 10 ** 12 }), 2)).rejects.toThrow(
      'This amount is too large',
    );
  });
});

describe('payments', () => {
  test('300 against 220 and 220 pays 220 and 80, and voiding it owes them again', async () => {
    await sellOnPlan();
    const { id } = await pay(300_00);
    expect([installments('paidCents'), installments('status')]).toEqual([
      [220_00, 80_00, 0, 0],
      ['paid', 'due', 'due', 'due'],
    ]);
    await shop.write('voidPayment', { id });
    await shop.write('voidPayment', { id });
    expect([installments('paidCents'), owed()]).toEqual([[0, 0, 0, 0], 880_00]);
    expect(shop.read('payment', id)).toMatchObject({ amountCents: 300_00, voidedAt: shop.now });
  });

  test('the oldest due comes first across debts and plans, unless a target is named', async () => {
    await sellOnPlan();
    const debt = await shop.write('createDebt', { customerId, amountCents: 50_00 });
    await pay(60_00);
    await pay(220_00, { targetType: 'installment', targetId: installments('id')[3] });
    expect([shop.read('debt', debt.id).status, installments('paidCents')]).toEqual(['paid', [10_00, 0, 0, 220_00]]);
  });

  test("a payment cannot pass what its target owes, or go to another customer's debt", async () => {
    const { id: targetId } = await shop.write('createDebt', { customerId, amountCents: 50_00 });
    await shop.write('createDebt', { customerId, amountCents: 500_00 });
    await expect(pay(60_00, { targetType: 'debt', targetId })).rejects.toThrow('This is more than is owed');
    await expect(
      pay(10_00, { targetType: 'debt', targetId, customerId: (await shop.addCustomer()).id }),
    ).rejects.toThrow('not found');
  });

  test('a payment can be dated back but not forward', async () => {
    await shop.write('createDebt', { customerId, amountCents: 50_00 });
    expect((await pay(1, { at: '2027-03-01T12:00:00+03:00' })).at).toBe('2027-03-01T09:00:00.000Z');
    expect((await pay(1, { at: '2027-04-01T09:00:00Z' })).at).toBe(shop.now);
  });

  test('a manual debt is not revenue, and its customer can be archived only once it is paid', async () => {
    await shop.write('createDebt', { customerId, amountCents: 50_00 });
    expect(await shop.refusal('deleteCustomer', { id: customerId })).toBe('customer_owes');
    await pay(50_00);
    expect((await shop.write('deleteCustomer', { id: customerId })).archived).toBe(true);
    expect(shop.report('2027-03').revenueCents).toBe(0);
  });
});

describe('returns', () => {
  test('a cash return is refunded, restocked and limited to what was sold', async () => {
    const item = await shop.addItem();
    const sale = await shop.sell(item, 2);
    expect((await shop.takeBack(sale, 1)).refundCents).toBe(50_00);
    expect([shop.read('item', item.id).qty, shop.report('2027-03-10').revenueCents]).toEqual([9, 50_00]);
    await expect(shop.takeBack(sale, 2)).rejects.toThrow('Only 1 left to return');
  });

  test('two at 150 on debt, 200 paid, one returned: no debt and a refund of 50', async () => {
    const sale = await shop.sell(await shop.addItem({ priceCents: 150_00 }), 2, { customerId, payType: 'debt' });
    await pay(200_00);
    expect([(await shop.takeBack(sale, 1)).refundCents, owed()]).toEqual([50_00, 0]);
  });

  test.each([
    [1, 110_00, 0, [220_00, 110_00, 0, 0], 30_00],
    [2, 0, 420_00, [220_00, 0, 0, 0], 0],
  ])(
    'returning %i of two at 500 on a plan leaves %i owed and refunds %i',
    async (qty, left, refund, amounts, interest) => {
      const sale = await sellOnPlan();
      await pay(220_00);
      expect([(await shop.takeBack(sale, qty)).refundCents, owed()]).toEqual([refund, left]);
      expect([installments('amountCents'), shop.report('2027-03').interestCents]).toEqual([amounts, interest]);
    },
  );
});

test.each([
  ['an item', (books) => books.addItem()],
  ['an estimate', (books) => books.takeIn({ estimateCents: 1 })],
  ['an expense', (books) => books.write('createExpense', { category: 'Rent', amountCents: 1 })],
])('the currency can change until %s stores the first amount', async (_what, storeAmount) => {
  await shop.takeIn();
  await shop.write('editShop', { currency: ' kwd' });
  await storeAmount(shop);
  expect(await shop.refusal('editShop', { currency: 'JOD' })).toBe('currency_locked');
  expect(await shop.problem('editShop', { currency: 'KWD' })).toBeNull();
});

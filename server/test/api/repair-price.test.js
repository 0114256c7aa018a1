import {
  isUnpriced,
  likelyOutcome,
  moneyLines,
  partsToAskAbout,
  proposedPrice,
  quoteState,
  refundMethods,
  repairMargin,
} from '@repair-shop/core';
import { describe, expect, test } from 'vitest';
import { stagedServer } from '../support/stage';
import { tradeForEachTest } from './trade';

const server = stagedServer();
const owner = tradeForEachTest(server);

test('labour 100, a part changed from 50 to 40 and a discount of 15: total 125, margin 95', async () => {
  const { id: repairId } = await owner.takeIn({ laborCents: 100_00 });
  await owner.write('editPart', { repairId, id: (await owner.fit(repairId)).id, unitPriceCents: 40_00 });
  expect(await owner.refusal('editRepair', { repairId, discountCents: 140_01 })).toBe('discount_too_high');
  expect(repairMargin(await owner.write('editRepair', { repairId, discountCents: 15_00 }))).toBe(95_00);
  await owner.deliver(repairId, 125_00);
  expect((await owner.report()).repairs).toMatchObject({
    discountCents: 15_00,
    revenueCents: 125_00,
    marginCents: 95_00,
  });
});

test.each([
  [{}, { laborCents: 120_00, discountCents: 0 }],
  [{ laborCents: 150_00 }, { laborCents: 150_00, discountCents: 30_00 }],
  [
    { laborCents: 100_00, discountCents: 50_00 },
    { laborCents: 120_00, discountCents: 0 },
  ],
])('agreed 300 with parts of 180 and %o settles as %o', async (before, after) => {
  const { id: repairId } = await owner.takeIn({ estimateCents: 999_00 });
  await owner.fit(repairId, { unitPriceCents: 180_00 });
  await owner.write('editRepair', { repairId, ...before });
  await owner.write('addRepairEvent', { repairId, kind: 'quote', amountCents: 300_00, answer: 'accepted' });
  const totalCents = proposedPrice(await owner.order(repairId));
  expect(await owner.write('settlePrice', { repairId, totalCents })).toMatchObject(after);
});

test('the estimate is proposed while there is no labour, and a change of stage alone changes no amount', async () => {
  const ready = await owner.move((await owner.takeIn({ estimateCents: 200_00, depositCents: 50_00 })).id, 'ready');
  expect([ready.laborCents, proposedPrice(ready), isUnpriced(ready)]).toEqual([0, 200_00, true]);
  const priced = await owner.write('editRepair', { repairId: ready.id, laborCents: 90_00 });
  expect([proposedPrice(priced), isUnpriced(priced)]).toEqual([90_00, false]);
});

test("after a declined quote, the finding's part is asked about until someone keeps it", async () => {
  const { id: repairId } = await owner.takeIn();
  const { id: findingId } = await owner.write('addFinding', { repairId, area: 'screen', outcome: 'declined' });
  const { id } = await owner.fit(repairId, { findingId });
  await owner.write('addRepairEvent', { repairId, kind: 'quote', amountCents: 300_00, answer: 'declined' });
  const order = await owner.order(repairId);
  expect([quoteState(order).state, likelyOutcome(order)]).toEqual(['declined', 'declined']);
  expect(partsToAskAbout(order.parts, order.findings)).toMatchObject([{ id }]);
  expect(partsToAskAbout([await owner.write('editPart', { repairId, id, kept: true })], order.findings)).toEqual([]);
});

test('marking one of two screens damaged splits the line', async () => {
  const { id: repairId } = await owner.takeIn({ laborCents: 100_00 });
  await owner.write('editPart', { repairId, id: (await owner.fit(repairId, { qty: 2 })).id, damagedQty: 1 });
  expect(await owner.order(repairId)).toMatchObject({
    parts: [
      { qty: 1, damaged: false },
      { qty: 1, damaged: true },
    ],
    totals: { partsCostCents: 60_00, totalCents: 150_00 },
  });
  expect(await owner.stock()).toBe(1);
});

test('a deposit of 50 in cash, then 70 by card and 30 in cash: takings are 80 and 70', async () => {
  const { id: repairId } = await owner.move(
    (await owner.takeIn({ laborCents: 150_00, depositCents: 50_00 })).id,
    'ready',
  );
  const tenders = [
    { method: 'card', amountCents: 70_00 },
    { method: 'cash', amountCents: 30_00 },
  ];
  const delivery = { repairId, status: 'delivered', expectedTotalCents: 150_00, paidCents: 100_00, tenders };
  expect(await owner.refusal('moveRepair', { ...delivery, paidCents: 90_00 })).toBe('tenders_differ');
  await owner.write('moveRepair', delivery);
  expect(await owner.report()).toMatchObject({
    revenueCents: 150_00,
    takenCents: { cash: 80_00, card: 70_00, transfer: 0 },
  });
  expect(refundMethods(await owner.list('/payments'))).toEqual(['card', 'cash']);
  const again = await (await owner.invite()).tryWrite('moveRepair', { ...delivery, paidCents: 0, tenders: [] });
  expect([again.status, again.body.message]).toEqual([
    422,
    'Noura has already delivered this order, and took 100.00 SAR',
  ]);
});

describe('after delivery at 200 with 150 paid', () => {
  const delivered = async () =>
    (await owner.deliver((await owner.takeIn({ laborCents: 200_00 })).id, 200_00, 150_00)).id;

  test('an adjustment of -80 clears the debt, refunds 30 and counts on its own day', async () => {
    const adjustment = { repairId: await delivered(), amountCents: -80_00, reason: 'Wrong price', method: 'card' };
    await owner.travel('2027-03-12T09:00:00Z');
    expect(await owner.refusal('adjustRepair', { ...adjustment, amountCents: -200_01 })).toBe('below_zero');
    expect([(await owner.write('adjustRepair', adjustment)).refundCents, await owner.owed()]).toEqual([30_00, 0]);
    expect((await owner.report('2027-03-10')).revenueCents).toBe(200_00);
    expect(await owner.report('2027-03-12')).toMatchObject({ revenueCents: -80_00, takenCents: { card: -30_00 } });
    await owner.write('adjustRepair', { ...adjustment, amountCents: 25_00 });
    expect([(await owner.order(adjustment.repairId)).totals.totalCents, await owner.owed()]).toEqual([145_00, 25_00]);
  });

  test('a voided payment is owed, and the order shows it beside its share of a later one', async () => {
    const repairId = await delivered();
    await owner.write('voidPayment', { id: (await owner.list('/payments'))[0].id });
    expect(await owner.list('/debts')).toMatchObject([{ amountCents: 200_00 }]);
    await owner.travel('2027-03-11T09:00:00Z');
    await owner.write('createDebt', { customerId: owner.customer.id, amountCents: 500_00 });
    await owner.write('recordPayment', { customerId: owner.customer.id, amountCents: 260_00, method: 'transfer' });
    const order = await owner.order(repairId);
    expect(moneyLines(order, await owner.list('/payments'), order.events)).toMatchObject([
      { kind: 'delivery', amountCents: 150_00, method: 'cash', voidedAt: expect.any(String) },
      { kind: 'settlement', amountCents: 200_00, method: 'transfer', voidedAt: null },
    ]);
    expect(await owner.report()).toMatchObject({ revenueCents: 200_00, takenCents: { cash: 0, transfer: 260_00 } });
  });
});

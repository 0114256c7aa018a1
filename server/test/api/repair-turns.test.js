import { holdTimes, HOUR_MS, isLate } from '@repair-shop/core';
import { describe, expect, test } from 'vitest';
import { stagedServer } from '../support/stage';
import { tradeForEachTest } from './trade';

const server = stagedServer();
const owner = tradeForEachTest(server);

describe('holds', () => {
  test('a hold leaves the stage alone, is timed within it, and ends with any forward move', async () => {
    const { id: repairId } = await owner.move((await owner.takeIn()).id, 'repairing');
    const hold = (reason) => owner.write('holdRepair', { repairId, reason, note: 'Board' });
    expect(await hold('parts')).toMatchObject({ status: 'repairing', hold: 'parts', holdNote: 'Board' });
    await owner.travel('2027-03-10T11:00:00Z');
    await hold('outside');
    await owner.travel('2027-03-10T12:00:00Z');
    expect(await owner.move(repairId, 'ready')).toMatchObject({ hold: null });
    const order = await owner.order(repairId);
    expect(holdTimes(order, order.events, order.updatedAt)).toEqual({ repairing: 3 * HOUR_MS });
  });

  test.each([
    ['customer', null],
    ['parts', 'parts'],
  ])('after the answer to a quote, a hold for %s is %s', async (reason, left) => {
    const { id: repairId } = await owner.takeIn();
    await owner.write('addRepairEvent', { repairId, kind: 'quote', amountCents: 300_00 });
    await owner.write('holdRepair', { repairId, reason });
    await owner.write('addRepairEvent', { repairId, kind: 'quote', answer: 'declined' });
    expect((await owner.order(repairId)).hold).toBe(left);
  });

  test('a Ready order on hold is not ready, and its three days count from the end of the hold', async () => {
    const { id: repairId } = await owner.move(
      (await owner.takeIn({ promisedDate: '2027-03-10', promisedTime: '17:00' })).id,
      'ready',
    );
    const held = await owner.write('holdRepair', { repairId, reason: 'rework' });
    expect(['13:59', '14:00'].map((time) => isLate(held, `2027-03-10T${time}:00Z`, 'Asia/Riyadh'))).toEqual([
      false,
      true,
    ]);
    expect(
      await owner.refusal('moveRepair', { repairId, status: 'delivered', expectedTotalCents: 0, paidCents: 0 }),
    ).toBe('on_hold');
    await owner.travel('2027-03-15T09:00:00Z');
    expect(await owner.alertsOf('repair_waiting')).toEqual([]);
    await owner.write('liftHold', { repairId });
    await owner.travel('2027-03-18T08:00:00Z');
    expect(await owner.alertsOf('repair_waiting')).toEqual([]);
    await owner.travel('2027-03-18T10:00:00Z');
    expect(await owner.alertsOf('repair_waiting')).toEqual([repairId]);
  });
});

describe('wanted parts', () => {
  test('one screen arrives for two orders: the older want alerts, until it is fitted or the screen is gone', async () => {
    const item = await owner.addItem({ qty: 0 });
    const [older, newer] = [await owner.takeIn(), await owner.takeIn()];
    for (const { id: repairId } of [older, newer]) await owner.write('wantPart', { repairId, itemId: item.id, qty: 1 });
    expect((await owner.order(older.id)).totals.totalCents).toBe(0);
    const receive = () => owner.write('adjustStock', { itemId: item.id, type: 'purchase', qtyDelta: 1 });
    await receive();
    expect(await owner.alertsOf('part_arrived')).toEqual([older.id]);
    await owner.write('createSale', owner.cart(1, item));
    expect(await owner.alertsOf('part_arrived')).toEqual([]);
    await receive();
    await owner.move(older.id, 'cancelled');
    expect(await owner.alertsOf('part_arrived')).toEqual([newer.id]);
    await owner.fit(newer.id, { itemId: item.id });
    expect([await owner.alertsOf('part_arrived'), await owner.list('/wanted-parts')]).toEqual([[], []]);
  });

  test('fitting one of two leaves one wanted', async () => {
    const { id: repairId } = await owner.takeIn();
    await owner.write('wantPart', { repairId, itemId: owner.item.id, qty: 2 });
    await owner.fit(repairId);
    expect((await owner.order(repairId)).wantedParts).toMatchObject([{ qty: 1 }]);
  });
});

test('returned unrepaired with a deposit of 50 and a fee of 20: delivery refunds 30 and books 20', async () => {
  const { id: repairId } = await owner.takeIn({ depositCents: 50_00, laborCents: 100_00, warrantyDays: 30 });
  await owner.write('addFinding', { repairId, area: 'board' });
  await owner.fit(repairId);
  await owner.write('wantPart', { repairId, itemId: owner.item.id, qty: 9 });
  await owner.write('editRepair', { repairId, discountCents: 10_00 });
  await owner.write('holdRepair', { repairId, reason: 'parts' });
  await owner.write('returnUnrepaired', { repairId, reason: 'declined', feeCents: 20_00 });
  expect(await owner.order(repairId)).toMatchObject({
    status: 'ready',
    unrepaired: 'declined',
    hold: null,
    parts: [],
    wantedParts: [],
    findings: [{ outcome: 'declined' }],
    totals: { totalCents: 20_00, balanceCents: -30_00 },
  });
  expect(await owner.deliver(repairId, 20_00, 0)).toMatchObject({ warrantyUntil: null });
  expect(await owner.report()).toMatchObject({ revenueCents: 20_00, costCents: 0, takenCents: { cash: 20_00 } });
  expect(await owner.stock()).toBe(3);
});

test("an abandoned phone keeps its parts, and its deposit is that day's revenue", async () => {
  const { id: repairId } = await owner.takeIn({ depositCents: 40_00, laborCents: 100_00 });
  await owner.fit(repairId);
  const abandon = { repairId, status: 'cancelled', abandoned: true };
  expect(await owner.refusal('moveRepair', abandon)).toBe('not_collectable');
  await owner.move(repairId, 'ready');
  expect((await (await owner.invite()).tryWrite('moveRepair', abandon)).status).toBe(403);
  await owner.travel('2027-03-20T09:00:00Z');
  await owner.write('moveRepair', abandon);
  expect(await owner.report('2027-03-20')).toMatchObject({
    revenueCents: 40_00,
    costCents: 30_00,
    takenCents: { cash: 0 },
  });
  expect([await owner.stock(), await owner.owed()]).toEqual([2, 0]);
  expect(await owner.refusal('moveRepair', { repairId, status: 'cancelled' })).toBe('order_closed');
});

test('a move that the order has since passed is done with and keeps its note, while a move back is refused', async () => {
  const { id: repairId } = await owner.takeIn();
  await owner.travel('2027-03-10T12:00:00Z');
  await owner.move(repairId, 'repairing');
  const move = { repairId, status: 'diagnosing', note: 'Opened it' };
  expect(await owner.refusal('moveRepair', move)).toBe('backward_move');
  await owner.write('moveRepair', move, { at: '2027-03-10T10:00:00Z' });
  const { status, events } = await owner.order(repairId);
  expect([status, events.filter(({ note }) => note === 'Opened it').length]).toEqual(['repairing', 1]);
});

describe('warranty', () => {
  async function deliveredOn1March() {
    await owner.write('editShop', { warrantyDays: 30 });
    await owner.travel('2027-03-01T09:00:00Z');
    const first = await owner.deliver(
      (await owner.takeIn({ technicianId: owner.member.id, laborCents: 100_00 })).id,
      100_00,
    );
    await owner.travel('2027-03-20T09:00:00Z');
    return first;
  }

  test('back on 20 March and mended free: covered through 31 March, a cost, and against the first technician', async () => {
    const first = await deliveredOn1March();
    const { id } = await owner.takeIn({ comebackOf: first.id, laborCents: 80_00 });
    expect(await owner.fit(id, { unitPriceCents: 50_00 })).toMatchObject({ unitPriceCents: 0, unitCostCents: 30_00 });
    expect(await owner.refusal('editRepair', { repairId: id, laborCents: 1 })).toBe('under_warranty');
    expect([first.warrantyUntil, (await owner.deliver(id, 0)).warrantyUntil]).toEqual(['2027-03-31', '2027-03-31']);
    expect((await owner.report()).repairs).toMatchObject({
      comebacks: 1,
      comebackCostCents: 30_00,
      technicians: [{ memberId: owner.member.id, delivered: 1, revenueCents: 100_00, partsCostCents: 0, comebacks: 1 }],
    });
  });

  test('a comeback that turns out not to be covered is charged, and gets a warranty of its own', async () => {
    const { id: repairId } = await owner.takeIn({ comebackOf: (await deliveredOn1March()).id });
    await owner.fit(repairId);
    await owner.write('editRepair', { repairId, underWarranty: false, laborCents: 20_00 });
    expect(await owner.deliver(repairId, 70_00)).toMatchObject({ warrantyUntil: '2027-04-19' });
  });

  test('cover lasts through its last day in the shop, and needs a delivered order', async () => {
    const { id: comebackOf } = await owner.takeIn({ warrantyDays: 1 });
    expect(await owner.refusal('createRepair', { ...owner.intake, comebackOf })).toBe('not_delivered');
    await owner.deliver(comebackOf, 0);
    await owner.travel('2027-03-11T20:59:00Z');
    expect((await owner.takeIn({ comebackOf })).underWarranty).toBe(true);
    await owner.travel('2027-03-11T21:00:00Z');
    expect((await owner.takeIn({ comebackOf })).underWarranty).toBe(false);
  });
});

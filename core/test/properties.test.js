import {
  actions,
  amountText,
  dayOf,
  daysOfMonth,
  formatAmount,
  formatMoney,
  HOUR_MS,
  isOpen,
  isoTime,
  LIMITS,
  readAmount,
  REPAIR_STATUSES,
  scheduleFor,
  sum,
} from '@repair-shop/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { audit, recountMoney, recountTakings } from './support/audit';
import { randomInput, REPAIR_ACTIONS, SALE_ACTIONS } from './support/random-writes';
import { refusalOf, TestShop } from './support/shop';

fc.configureGlobal({ seed: 2027, numRuns: 60 });

const SHOP_ACTIONS = [
  ...Object.keys(actions).filter((name) => name !== 'editMember'),
  ...REPAIR_ACTIONS,
  ...SALE_ACTIONS,
];
const rolls = fc.array(fc.noBias(fc.nat()), { minLength: 16, maxLength: 16 });
const stepsOf = (names) =>
  fc.array(fc.record({ action: fc.noBias(fc.constantFrom(...names)), hours: fc.nat(30), rolls }), {
    maxLength: 120,
    size: 'max',
  });

/** Plays the steps in a shop that starts with two items and an order. Refused writes are passed over. */
async function play(steps, afterWrite = () => undefined) {
  const shop = new TestShop();
  await shop.addItem();
  await shop.addItem({ priceCents: 333_33, qty: 30 });
  await shop.takeIn();
  for (const { action, hours, rolls } of steps) {
    shop.now = isoTime(Date.parse(shop.now) + hours * HOUR_MS);
    let rolled = 0;
    const roll = (below) => rolls[rolled++ % rolls.length] % below;
    const input = randomInput(action, { tables: shop.tables, roll, newId: shop.newId, now: shop.now });
    const { records: before, tallies } = shop;
    if (input && !(await shop.problem(action, input))) afterWrite(before, shop.records, { action, shop, tallies });
  }
  return shop;
}

/** An order as its timeline tells it: all but bookkeeping. */
function orderIn(records, id) {
  const plain = ({ version, updatedAt, edits, arrivedAt, arrivedReadAt, ...fields }) => fields;
  const of = (list) => list.filter((record) => record.id === id || record.repairId === id).map(plain);
  return JSON.stringify([
    of(records.repair),
    of(records.repairPart),
    of(records.repairFinding),
    of(records.wantedPart),
    of(records.repairPhoto),
    records.payment.filter(({ targetId }) => targetId === id),
    records.debt.filter(({ sourceId }) => sourceId === id),
  ]);
}

test('any run of repair actions keeps stock, totals and payments right, and logs every change', () =>
  fc.assert(
    fc.asyncProperty(stepsOf([...REPAIR_ACTIONS, 'addPhoto', 'removePhoto']), async (steps) => {
      await play(steps, (before, after) => {
        audit(after);
        expect(after.repairEvent.slice(0, before.repairEvent.length)).toEqual(before.repairEvent);
        const logged = after.repairEvent.slice(before.repairEvent.length).map(({ repairId }) => repairId);
        const changed = before.repair.filter(({ id }) => orderIn(before, id) !== orderIn(after, id));
        for (const repair of changed) {
          expect(logged).toContain(repair.id);
          const { laborCents, discountCents, depositCents, partsCostCents, partsPriceCents } = repair;
          const forGood = { laborCents, discountCents, depositCents, partsCostCents, partsPriceCents };
          if (!isOpen(repair)) expect(after.repair.find(({ id }) => id === repair.id)).toMatchObject(forGood);
        }
      });
    }),
  ));

test('after any run of sales, returns, payments and voids, each balance equals a recount', () =>
  fc.assert(
    fc.asyncProperty(
      stepsOf(SALE_ACTIONS),
      async (steps) => void (await play(steps, (_before, after) => audit(after))),
    ),
  ));

test('reports equal a recount, and a month equals the sum of its days', () =>
  fc.assert(
    fc.asyncProperty(stepsOf(SHOP_ACTIONS), async (steps) => {
      const shop = await play(steps);
      const { records } = shop;
      audit(records);
      for (const month of ['2027-03', '2027-04', '2027-05']) {
        const { days, repairs, takenCents, writtenOffCents, ...totals } = shop.report(month);
        const ofRepairs = recountMoney({ ...records, sale: [], saleReturn: [], expense: [] }, month);
        expect([repairs.revenueCents, repairs.marginCents]).toEqual([ofRepairs.revenueCents, ofRepairs.profitCents]);
        for (const period of [month, ...daysOfMonth(month)])
          expect(shop.report(period).takenCents).toEqual(recountTakings(records, period));
        expect(totals).toEqual(recountMoney(records, month));
        expect(days).toEqual(daysOfMonth(month).map((day) => ({ day, ...recountMoney(records, day) })));
        for (const [figure, cents] of Object.entries(totals)) expect(sum(days, (day) => day[figure])).toBe(cents);
        expect(repairs.openPartsCostCents).toBe(sum(records.repair.filter(isOpen), (repair) => repair.partsCostCents));
      }
      const { repairsByStatus, lowStockCount } = shop.dashboard();
      for (const status of REPAIR_STATUSES) expect(repairsByStatus[status]).toBe(shop.all('repair', { status }).length);
      expect(lowStockCount).toBe(
        records.item.filter((item) => !item.archived && !item.oneOff && item.qty <= item.minQty).length,
      );
    }),
  ));

test('every action gets through, none changes an earlier day, and a merge changes no total', async () => {
  const used = new Set();
  const owed = ({ customer }) => sum(customer, ({ owedCents }) => owedCents);
  const check = (before, after, { action, shop, tallies }) => {
    used.add(action);
    const today = dayOf(shop.now, 'Asia/Riyadh');
    const moved = Object.keys(shop.tallies).filter((bucket) =>
      ['revenueCents', 'costCents'].some((figure) => shop.tallies[bucket][figure] !== tallies[bucket]?.[figure]),
    );
    expect(moved.filter((bucket) => !today.startsWith(bucket))).toEqual([]);
    if (action === 'mergeCustomer') expect([shop.tallies, owed(after)]).toEqual([tallies, owed(before)]);
  };
  await fc.assert(
    fc.asyncProperty(stepsOf(SHOP_ACTIONS), async (steps) => audit((await play(steps, check)).records)),
    { numRuns: 300 },
  );
  expect(SHOP_ACTIONS.filter((action) => !used.has(action))).toEqual([]);
});

test('however two devices interleave their counts of a shelf, the latest count stands', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(1), fc.nat(20)), { minLength: 1, maxLength: 8 }),
      fc.nat(1),
      async (counts, firstToSync) => {
        const shop = new TestShop();
        const item = await shop.addItem();
        const devices = [0, 1].map(() => ({ deviceId: shop.newId(), shown: item.qty, queue: [] }));
        let latest = item.qty;
        for (const [hour, [index, counted]] of counts.entries()) {
          const device = devices[index];
          if (counted === device.shown) continue;
          device.queue.push({ qtyDelta: counted - device.shown, at: isoTime(Date.parse(shop.now) + hour * HOUR_MS) });
          latest = device.shown = counted;
        }
        for (const { deviceId, queue } of [devices[firstToSync], devices[1 - firstToSync]])
          for (const { qtyDelta, at } of queue)
            await shop.write('editItem', { id: item.id, qtyDelta, baseVersion: item.version }, { deviceId, at });
        expect(shop.read('item', item.id).qty).toBe(latest);
        audit(shop.records);
      },
    ),
    { numRuns: 200 },
  ));

test('a schedule adds up to financed plus interest, in equal payments but the last, on rising dates', () => {
  const terms = fc.record({
    downCents: fc.integer({ min: 0, max: LIMITS.amount / 2 }),
    ratePct: fc.nat(100_00).map((hundredths) => hundredths / 100),
    count: fc.integer({ min: 1, max: 60 }),
    period: fc.constantFrom('week', 'month'),
  });
  const day = fc.nat(3000).map((days) => isoTime(Date.UTC(2024, 0, 1 + days)).slice(0, 10));
  fc.assert(
    fc.property(fc.integer({ min: 1, max: LIMITS.amount / 2 }), terms, day, (financed, plan, saleDay) => {
      const { financedCents, interestCents, payments } = scheduleFor(financed + plan.downCents, plan, saleDay, 'SAR');
      const exact = BigInt(financed) * BigInt(Math.round(plan.ratePct * 100));
      const rounding = BigInt(interestCents) * 10_000n - exact;
      expect(financedCents).toBe(financed);
      expect(rounding > -5000n && rounding <= 5000n).toBe(true);
      expect(sum(payments, ({ amountCents }) => amountCents)).toBe(financed + interestCents);
      expect(payments).toHaveLength(plan.count);
      for (const { amountCents } of payments.slice(0, -1))
        expect(amountCents).toBe(Math.floor((financed + interestCents) / plan.count));
      const dates = [saleDay, ...payments.map(({ dueDate }) => dueDate)];
      expect([...new Set(dates)].sort()).toEqual(dates);
    }),
    { numRuns: 300 },
  );
});

const currencies = fc.constantFrom('SAR', 'KWD', 'IQD', 'JPY', 'LBP', 'USD');
const roundAmounts = fc.tuple(fc.nat(999), fc.nat(9)).map(([digits, zeros]) => digits * 10 ** zeros);

test('an amount reads back from every form in which it is shown, in Latin or Arabic digits', () => {
  const inArabic = (text) => text.replace(/[\d.,]/g, (mark) => ({ '.': '٫', ',': '٬' })[mark] ?? '٠١٢٣٤٥٦٧٨٩'[mark]);
  fc.assert(
    fc.property(fc.oneof(fc.integer({ min: 0, max: LIMITS.amount }), roundAmounts), currencies, (cents, currency) => {
      for (const shown of [amountText(cents, currency), formatAmount(cents, currency), formatMoney(cents, currency)]) {
        expect(readAmount(shown, currency)).toBe(cents);
        expect(readAmount(inArabic(shown), currency)).toBe(cents);
      }
    }),
    { numRuns: 1000 },
  );
});

test('anything typed as an amount gives a whole number or a refusal', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0159.,, -+e٫٬٣$SAR\u200f') });
  fc.assert(
    fc.property(typed, currencies, (text, currency) => {
      let cents;
      const refusal = refusalOf(() => (cents = readAmount(text, currency)));
      expect(Boolean(refusal) || (Number.isSafeInteger(cents) && cents >= 0)).toBe(true);
    }),
    { numRuns: 2000 },
  );
});

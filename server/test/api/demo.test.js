import { ALERT_TYPES, hasWrongCheckDigit, PAY_TYPES } from '@repair-shop/core';
import { expect, test } from 'vitest';
import { audit, recountMoney } from '../../../core/test/support/audit';
import { addDemoShop } from '../../src/demo/demo';
import { signIn } from '../support/client';
import { allRecords, START, stagedServer } from '../support/stage';

const server = stagedServer();
const kindsOf = (records, field) => [...new Set(records.map((record) => record[field]))].sort();

async function openDemo(options) {
  const { email, password } = await addDemoShop(server.database, { now: START, ...options });
  return signIn(server, email, password);
}

test.each([START, '2027-01-31T21:00:00.000Z'])('at %s the demo shows every stage, pay type and alert', async (now) => {
  server.travel(now);
  const owner = await openDemo({ now });
  const { repairsByStatus, today, installmentsDueToday } = await owner.get('/dashboard');
  expect(Math.min(...Object.values(repairsByStatus), today.revenueCents, installmentsDueToday)).toBeGreaterThan(0);
  expect(kindsOf(await owner.list('/alerts'), 'type')).toEqual(ALERT_TYPES.toSorted());
  expect(kindsOf(await owner.list('/sales'), 'payType')).toEqual(PAY_TYPES);
  expect(await owner.list('/repairs?late=true')).not.toEqual([]);
  expect(owner.shop).toMatchObject({ name: 'Noor Mobile', planStatus: 'trial' });
});

test('the demo shows the ways in which a repair goes off plan', async () => {
  const owner = await openDemo();
  const { repair, wantedPart, repairPhoto } = await allRecords(server, owner.shop.id);
  const turns = 'hold unrepaired abandoned discountCents adjustedCents underWarranty shelf leftWith promisedTime'.split(
    ' ',
  );
  expect(turns.filter((turn) => !repair.some((order) => order[turn]))).toEqual([]);
  expect(kindsOf(wantedPart, 'ordered')).toEqual([false, true]);
  const { headers } = await owner.tryGet(`/repairs/${repairPhoto[0].repairId}/photos/${repairPhoto[0].id}`);
  expect(headers.get('content-type')).toBe('image/jpeg');
});

test('a history of several batches balances, and its reports equal a recount', async () => {
  const owner = await openDemo({ repairs: 900, seed: 7 });
  const records = await allRecords(server, owner.shop.id);
  audit(records);
  expect(records.repair).toHaveLength(900);
  expect(records.repair.filter(({ imei, updatedAt }) => hasWrongCheckDigit(imei) || updatedAt > START)).toEqual([]);
  for (const month of ['2027-02', '2027-03'])
    expect(await owner.get(`/reports?month=${month}`)).toMatchObject(recountMoney(records, month));
});

test('the same seed gives the same history in a new shop', async () => {
  const shops = [await openDemo({ repairs: 5 }), await openDemo({ repairs: 5 })];
  const [first, second] = await Promise.all(shops.map(async (owner) => kindsOf(await owner.list('/repairs'), 'imei')));
  expect([first.length, second, shops[0].shop.id === shops[1].shop.id]).toEqual([5, first, false]);
});

import { beforeEach, describe, expect, test } from 'vitest';
import { stagedServer } from '../support/stage';
import { idsOf, openTrade } from './trade';

const server = stagedServer();
let owner;
beforeEach(async () => void (owner = await openTrade(server)));

test("an order is read with its events, findings, parts and totals, and counts in the month's repair figures", async () => {
  const { id: repairId } = await owner.takeIn({ laborCents: 100_00, depositCents: 30_00 });
  const { id: findingId } = await owner.write('addFinding', { repairId, area: 'screen', note: 'Dead' });
  const addPart = () => owner.write('addPart', { repairId, itemId: owner.item.id, qty: 1, findingId });
  await owner.write('removePart', { repairId, id: (await addPart()).id });
  await owner.write('editPart', { repairId, id: (await addPart()).id, damaged: true });
  await addPart();
  const { events, findings, parts, totals } = await owner.get(`/repairs/${repairId}`);
  expect(events.map(({ kind }) => kind).join(' ')).toBe('status amount finding part part part part part');
  expect([findings.length, parts.length, await owner.stock()]).toEqual([1, 2, 1]);
  expect(totals).toEqual({ partsCostCents: 60_00, partsPriceCents: 50_00, totalCents: 150_00, balanceCents: 120_00 });
  expect(idsOf(await owner.list(`/repair-events?repairId=${repairId}`))).toEqual(idsOf(events).reverse());
  expect(await owner.list(`/repair-parts?repairId=${repairId}`)).toHaveLength(3);
  expect((await owner.get('/reports?month=2027-03')).repairs.openPartsCostCents).toBe(60_00);

  await owner.travel('2027-03-10T14:00:00Z');
  await owner.deliver(repairId, 150_00, 70_00);
  await owner.write('editItem', { id: owner.item.id, costCents: 1, priceCents: 1 });
  expect(await owner.list(`/debts?customerId=${owner.customer.id}`)).toMatchObject([{ amountCents: 50_00 }]);
  expect((await owner.get('/reports?month=2027-03')).repairs).toMatchObject({
    laborCents: 100_00,
    partsPriceCents: 50_00,
    partsCostCents: 60_00,
    damagedCostCents: 30_00,
    marginCents: 90_00,
    openPartsCostCents: 0,
  });
  expect(await owner.get('/dashboard')).toMatchObject({
    today: { profitCents: 90_00 },
    repairsByStatus: { delivered: 1, received: 0 },
    repairPace: { medianTurnaroundMs: 5 * 3600_000, slowestStage: { stage: 'received' } },
  });
});

test('a sale and a repair take the last units at once: one succeeds', async () => {
  const { id: repairId } = await owner.takeIn();
  const replies = await Promise.all([
    owner.tryWrite('createSale', owner.cart(3)),
    owner.tryWrite('addPart', { repairId, itemId: owner.item.id, qty: 3 }),
  ]);
  expect(replies.map(({ body }) => body.message ?? 'Done').sort()).toEqual(['Done', 'Only 0 in stock']);
  expect(await owner.stock()).toBe(0);
});

test('one part used, a deposit of 30, cancelled twice: stock 3, one refund and no revenue', async () => {
  const { id: repairId } = await owner.takeIn({ depositCents: 30_00 });
  await owner.write('addPart', { repairId, itemId: owner.item.id, qty: 1 });
  await Promise.all([1, 2].map(() => owner.write('moveRepair', { repairId, status: 'cancelled' })));
  expect((await owner.list('/payments')).map(({ amountCents }) => amountCents)).toEqual([-30_00, 30_00]);
  expect([await owner.stock(), (await owner.get('/dashboard')).month.revenueCents]).toEqual([3, 0]);
});

test('delivered on 31 March at 21:30 UTC counts on 1 April, and stays there if the zone changes', async () => {
  server.travel('2027-03-31T21:30:00Z');
  owner = await openTrade(server);
  await owner.deliver((await owner.takeIn({ laborCents: 100_00 })).id, 100_00);
  await owner.write('editShop', { timeZone: 'UTC' });
  const revenue = async (period) => (await owner.get(`/reports?${period}`)).revenueCents;
  expect([await revenue('month=2027-03'), await revenue('day=2027-04-01')]).toEqual([0, 100_00]);
});

test('the passcode note has one route, and is erased when the order closes', async () => {
  const created = await owner.tryWrite('createRepair', { ...owner.intake, passcodeNote: 'secret-1' });
  const repairId = created.body.record.id;
  const edited = await owner.tryWrite('editRepair', { repairId, passcodeNote: 'secret-2' });
  const paths = [
    '/repairs',
    `/repairs/${repairId}`,
    `/repairs/${repairId}/bundle`,
    '/repair-events',
    '/changes',
    '/snapshot',
  ];
  expect(JSON.stringify([created.body, edited.body, await Promise.all(paths.map(owner.get))])).not.toContain('secret-');
  expect(await owner.list('/repairs?q=secret')).toEqual([]);
  expect(await owner.get(`/repairs/${repairId}/passcode`)).toEqual({ passcodeNote: 'secret-2' });
  expect((await owner.deliver(repairId, 0)).hasPasscode).toBe(false);
  expect(await owner.get(`/repairs/${repairId}/passcode`)).toEqual({ passcodeNote: null });
});

test('the list filters by status, lateness, technician and IMEI, and can put the longest-waiting first', async () => {
  const late = await owner.takeIn({ promisedDate: '2027-03-09', imei: '490154203237519' });
  const mine = await owner.takeIn({ promisedDate: '2027-03-10', technicianId: owner.member.id });
  const ready = await owner.takeIn({ promisedDate: '2027-03-09' });
  server.travel('2027-03-10T09:30:00Z');
  await owner.write('moveRepair', { repairId: ready.id, status: 'ready' });
  for (const [query, expected] of [
    ['status=received', [mine, late]],
    ['late=true', [late]],
    [`technicianId=${owner.member.id}`, [mine]],
    ['imei=49-015420-323751-9', [late]],
    ['sort=waiting', [late, mine, ready]],
  ])
    expect(idsOf(await owner.list(`/repairs?${query}`)), query).toEqual(idsOf(expected));
});

describe('search', () => {
  const search = async (typed, list = 'repairs') => idsOf(await owner.list(`/${list}?q=${encodeURIComponent(typed)}`));

  test('a two-year-old order is found by any part of its name, phone, IMEI, model or reference', async () => {
    const old = await owner.takeIn({ imei: '49-015420-323751-8' }, { at: '2025-03-10T09:00:00Z' });
    await owner.takeIn({ customerId: (await owner.write('createCustomer', { name: 'Sara' })).id, model: 'Note' });
    for (const typed of [
      'احمد',
      'مد',
      '0501234567',
      '+9660501234567',
      '٠٥٠١٢٣',
      '490154203237518',
      '7518',
      'samsung a52',
      old.reference.toLowerCase(),
    ])
      expect(await search(typed), typed).toEqual([old.id]);
  });

  test('a renamed customer and their orders are found by the new name only', async () => {
    const { id } = await owner.takeIn();
    await owner.write('editCustomer', { id: owner.customer.id, name: 'فاطمة مصطفى' });
    expect([await search('فاطمه'), await search('مصطفي', 'customers'), await search('احمد')]).toEqual([
      [id],
      [owner.customer.id],
      [],
    ]);
  });

  test('an order number comes first, and once', async () => {
    const orders = [];
    for (let count = 0; count < 44; count++) orders.push(await owner.takeIn({ imei: '4242' }));
    for (const typed of ['#42', '٤٢']) {
      const found = await search(typed);
      expect([found[0], found.length]).toEqual([orders[41].id, 44]);
    }
  });

  test('wildcards and quotes are plain text', async () => {
    const { id } = await owner.addItem({ name: '100% "best" a_b a*b \\x' });
    for (const typed of ['%', '_', '"', '*', '%%', '__', '""', '**', 's%n', "' OR 1=1"])
      expect(await search(typed, 'items'), typed).toEqual([]);
    for (const typed of ['0%', '"best"', 'a_b', 'a*', '\\x']) expect(await search(typed, 'items'), typed).toEqual([id]);
  });
});

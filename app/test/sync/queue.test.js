import { DAY_MS, dashboardOf } from '@repair-shop/core';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { setPlan } from '../../../server/src/auth/operator';
import { openTrade } from '../../../server/test/api/trade';
import { stagedServer, START } from '../../../server/test/support/stage';
import { Unreachable } from '../../src/data/sync/api';
import { StorageFull } from '../../src/data/sync/ports';
import { Device, htmlPage, LOSES_REPLY, noAnswer, OFFLINE, ONLINE, refusing } from './support/device';

const server = stagedServer();
let owner, phone;
const actionsOf = (writes) => writes.map(({ action }) => action);
const addPart = (repairId, qty, key) => phone.write('addPart', { repairId, itemId: owner.item.id, qty }, key);
const addCustomer = (device = phone) => device.write('createCustomer', { name: 'Sara' });
const fillStorage = () =>
  (phone.beforeChange = (_key, value) => {
    if (value !== null) throw new Error('Quota exceeded');
  });

beforeEach(async () => {
  owner = await openTrade(server);
  phone = await Device.of(server, owner);
});

describe('offline', () => {
  test('a customer, a repair and a part arrive once, in order, though the link drops and the app restarts', async () => {
    const repairId = await phone.write('createRepair', { ...owner.intake, customerId: await addCustomer() });
    const tapped = await addPart(repairId, 1);
    await addPart(repairId, 1, tapped);
    await phone.sync.sendNext(1);
    phone.network = LOSES_REPLY;
    await expect(phone.sync.sendNext()).rejects.toThrow(Unreachable);
    await phone.restart();
    expect([phone.all('repairPart').length, phone.all('item')[0].qty]).toEqual([1, 2]);
    phone.network = ONLINE;
    await phone.settle();
    expect([await owner.list('/repairs'), await owner.stock(), phone.replica.writes]).toMatchObject([
      [{ partsPriceCents: 50_00 }],
      2,
      [],
    ]);
  });

  test('two phones add an order each: the server numbers them, and each printed reference finds its own', async () => {
    await owner.takeIn();
    const phones = [phone, await Device.of(server, owner)];
    const printed = [];
    for (const device of phones)
      printed.push(await device.write('createRepair', owner.intake).then((id) => device.state.tables.repair.get(id)));
    for (const [index, { id, number, reference }] of printed.entries()) {
      await phones[index].settle();
      expect([number, await owner.list(`/repairs?q=${reference}`)]).toMatchObject([null, [{ id, number: index + 2 }]]);
    }
  });

  test('a delivery on debt can be paid, shows on the dashboard, and counts on the day it was made', async () => {
    phone.clockError = -DAY_MS;
    await phone.sync.pull();
    await phone.restart();
    const repairId = await phone.write('createRepair', { ...owner.intake, laborCents: 100_00 });
    await phone.write('moveRepair', { repairId, status: 'ready' });
    await phone.write('moveRepair', { repairId, status: 'delivered', expectedTotalCents: 100_00, paidCents: 0 });
    const [{ id: targetId, customerId }] = phone.all('debt');
    await phone.write('recordPayment', { customerId, amountCents: 100_00, targetType: 'debt', targetId });
    expect([dashboardOf(phone.state.tallies, '2027-03-10', 'owner').today.revenueCents, phone.state.figuresAt]).toEqual(
      [100_00, START],
    );
    await owner.travel('2027-03-13T09:00:00Z');
    await phone.settle();
    expect([await owner.get(`/debts/${targetId}`), await owner.get('/reports?day=2027-03-10')]).toMatchObject([
      { status: 'paid' },
      { revenueCents: 100_00 },
    ]);
  });

  test('the rules and the end of the trial are enforced with no server', async () => {
    await expect(phone.write('createSale', owner.cart(4))).rejects.toThrow('Only 3 in stock');
    server.travel('2027-03-24T09:00:00Z');
    await expect(addCustomer()).rejects.toThrow('The trial has ended');
  });

  test('with storage full the save fails visibly, and earlier writes are kept', async () => {
    await addCustomer();
    fillStorage();
    await expect(addCustomer()).rejects.toThrow(StorageFull);
    expect(phone.all('customer')).toHaveLength(2);
    await phone.replica.save();
    await phone.restart();
    await phone.settle();
    expect(await owner.list('/customers')).toHaveLength(2);
  });
});

test.each([
  ['a Wi-Fi login page', () => htmlPage(200), null],
  ['a timeout', () => noAnswer('ECONNABORTED'), null],
  ['a 500', refusing(500, 'server_error'), null],
  ['a 429', refusing(429, 'too_fast'), null],
  [
    'a network error during refresh',
    (_send, { url }) => (url === '/auth/refresh' ? noAnswer() : refusing(401, 'signed_out')()),
    null,
  ],
  ['a 401', refusing(401, 'signed_out'), 'signed_out'],
  ['a 402', refusing(402, 'trial_expired'), 'trial_expired'],
])('%s leaves the write queued', async (_what, network, paused) => {
  await addCustomer();
  phone.network = network;
  await expect(phone.sync.sendNext()).rejects.toThrow();
  expect(phone.state).toMatchObject({ waiting: [{ action: 'createCustomer' }], refused: [], paused });
  phone.network = ONLINE;
  await phone.settle();
  expect(phone.state).toMatchObject({ waiting: [], paused: null, connection: 'online' });
});

test('the pause for an expired plan lasts until the plan is active', async () => {
  await addCustomer();
  server.travel('2027-04-10T09:00:00Z');
  await expect(phone.sync.sendNext()).rejects.toThrow('The trial has ended');
  await phone.sync.pull();
  expect(phone.state.paused).toBe('trial_expired');
  await setPlan(server.database, owner.email, 'active', '2027-04-10T09:00:00.000Z');
  await phone.sync.pull();
  expect([phone.state.paused, await phone.sync.sendNext()]).toEqual([null, true]);
});

test('signing out keeps only the unsent writes, for that member alone', async () => {
  await addCustomer();
  await phone.replica.forget();
  expect([...phone.rows.keys()]).toEqual([expect.stringContaining('|write|')]);
  expect((await Device.of(server, await owner.invite(), phone)).state.waiting).toEqual([]);
  expect((await Device.of(server, owner, phone)).state.waiting).toHaveLength(1);
});

test('an edit conflict gives a notice that names the record and the value that lost', async () => {
  await phone.write('editItem', { id: owner.item.id, priceCents: 55_00, minQty: 1, baseVersion: 1 });
  await owner.travel('2027-03-10T09:05:00Z');
  await owner.write('editItem', { id: owner.item.id, priceCents: 60_00 });
  await phone.settle();
  expect(phone.notices).toMatchObject([
    { kind: 'conflict', write: { subject: 'Screen A52' }, lostValues: [{ lost: 55_00, kept: 60_00 }] },
  ]);
  expect(phone.all('item')).toMatchObject([{ priceCents: 60_00, minQty: 1 }]);
});

describe('needs attention', () => {
  let repairId, key;
  const corrected = () => ({ ...phone.state.refused[0].input, qty: 1 });

  beforeEach(async () => {
    repairId = await phone.write('createRepair', owner.intake);
    key = await addPart(repairId, 3);
    await phone.write('moveRepair', { repairId, status: 'ready' });
    await addCustomer();
    await owner.write('createSale', owner.cart(2));
  });

  test.each([
    ['correcting', () => phone.replica.retry(key, corrected()), 50_00],
    ['discarding', () => phone.replica.discard(key), 0],
  ])(
    "a refusal holds only its order's later writes, and %s it lets them go",
    async (_how, resolve, partsPriceCents) => {
      await phone.settle();
      await phone.restart();
      expect(phone.state.refused).toMatchObject([
        { key, problems: [{ code: 'out_of_stock', params: { inStock: 1 } }] },
      ]);
      expect([actionsOf(phone.state.waiting), (await owner.list('/customers')).length]).toEqual([['moveRepair'], 2]);
      await resolve();
      await phone.settle();
      expect(await owner.get(`/repairs/${repairId}`)).toMatchObject({ status: 'ready', partsPriceCents });
    },
  );

  test('a refusal does not jam the queue when storage is full', async () => {
    fillStorage();
    await phone.settle();
    expect(await owner.list('/customers')).toHaveLength(2);
  });

  test('a correction is dropped if a late copy of the first try got through', async () => {
    await phone.sync.sendNext(1);
    let lateCopy;
    phone.network = (send) => (lateCopy = send)();
    await phone.sync.sendNext();
    phone.network = ONLINE;
    await phone.replica.retry(key, corrected());
    await owner.write('adjustStock', { itemId: owner.item.id, type: 'purchase', qtyDelta: 2 });
    await lateCopy();
    await phone.sync.pull();
    await phone.settle();
    expect([phone.replica.writes, await owner.stock()]).toEqual([[], 0]);
  });

  test('a write that one tab discarded is not sent by another', async () => {
    const otherTab = await Device.of(server, owner, phone);
    await phone.settle();
    await phone.replica.discard(key);
    await owner.write('adjustStock', { itemId: owner.item.id, type: 'purchase', qtyDelta: 5 });
    await otherTab.settle();
    expect(await owner.get(`/repairs/${repairId}`)).toMatchObject({ status: 'ready', parts: [] });
  });
});

test('two tabs on one storage lose nothing and double nothing', async () => {
  const tabs = [phone, await Device.of(server, owner, phone)];
  for (const tab of [...tabs, ...tabs])
    await tab.write('adjustStock', { itemId: owner.item.id, type: 'purchase', qtyDelta: 1 });
  await Promise.all(tabs.map((tab) => tab.replica.save()));
  await Promise.all(tabs.map((tab) => tab.settle()));
  for (const tab of tabs) await tab.settle();
  expect([await owner.stock(), ...tabs.map((tab) => tab.all('item')[0].qty)]).toEqual([7, 7, 7]);
});

test('a row in a later format is left alone', async () => {
  const key = await addCustomer();
  const [row, stored] = [...phone.rows].find(([name]) => name.endsWith(key));
  phone.rows.set(row, stored.replace('"format":1', '"format":2'));
  await phone.restart();
  await phone.settle();
  expect([phone.rows.has(row), (await owner.list('/customers')).length]).toEqual([true, 1]);
});

describe('under the default rate limit, running by itself', () => {
  const limited = stagedServer({ rateLimit: true });

  test('500 writes drain in order with progress, and another phone follows with no refresh', async () => {
    const shop = await openTrade(limited);
    const [sender, watcher] = [await Device.of(limited, shop), await Device.of(limited, shop)];
    const ids = [];
    while (ids.length < 500) ids.push(await sender.write('createRepair', shop.intake));
    const [progress, statuses] = [new Set(), new Set()];
    sender.replica.store.subscribe(({ sent }) => progress.add(sent));
    sender.network = OFFLINE;
    for (const device of [sender, watcher]) device.sync.start();
    await vi.waitUntil(() => sender.state.connection === 'offline', { timeout: 50_000 });
    sender.network = (send) => send().then((reply) => statuses.add(reply.status) && reply);
    await vi.waitUntil(() => watcher.state.tables.repair.size === 500 && sender.replica.writes.length === 0, {
      timeout: 50_000,
    });
    await Promise.all([sender.sync.stop(), watcher.sync.stop()]);
    expect(ids.map((id) => watcher.state.tables.repair.get(id).number)).toEqual(ids.map((_id, index) => index + 1));
    expect([progress.has(100), statuses.has(429)]).toEqual([true, false]);
  });
});

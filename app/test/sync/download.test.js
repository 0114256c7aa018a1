import { Refusal } from '@repair-shop/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { randomInput } from '../../../core/test/support/random-writes';
import { Dice } from '../../../server/src/demo/dice';
import { openShop } from '../../../server/test/support/client';
import { fillShop, phoneOf } from '../../../server/test/support/large-shop';
import { allRecords, stagedServer } from '../../../server/test/support/stage';
import { Device, noAnswer, OFFLINE, ONLINE } from './support/device';
import { QUEUED_ACTIONS } from './support/simulation';
import { lackingOn } from './support/working-shop';

const server = stagedServer();
const COUNTS = { customers: 5000, items: 301, openOrders: 20, plans: 550, closedOrders: 100 };
let owner, downloaded;
const lacking = async (device) => lackingOn(device, await allRecords(server, device.session.shop.id));

async function restarted(options) {
  const device = new Device(server, owner, { rows: new Map(downloaded.rows), ...options });
  await device.restart();
  return device;
}

beforeAll(async () => {
  owner = await openShop(server);
  await fillShop(server.database, owner, COUNTS, server.now());
  downloaded = await Device.of(server, owner);
});

test('a device holds every item, open order, running plan and customer, also after a restart', async () => {
  const device = await restarted();
  expect(await lacking(device)).toEqual([]);
  expect(device.state.tables.customer.find({ phone: `+966${phoneOf(0).slice(1)}` })).toHaveLength(1);
  expect(Math.max(...[...device.rows.values()].map((row) => Buffer.byteLength(row)))).toBeLessThan(50_000);
});

test('over 2,000 open orders are all held, and so are items behind 10,000 newer archived ones', async () => {
  const busy = await openShop(server);
  await fillShop(server.database, busy, { openOrders: 2010, items: 10_001 }, server.now());
  const newer = server.database.direct.sql
    .updateTable('item')
    .where('shopId', '=', busy.shop.id)
    .where('sku', '!=', 'SKU-0');
  await newer.set({ archived: 1 }).execute();
  const { tables } = (await Device.of(server, busy)).state;
  expect([tables.repair.size, tables.item.find({ archived: false }).map(({ sku }) => sku)]).toEqual([2010, ['SKU-0']]);
});

test('the first screen does not wait for the rest of the cache, nor pass it off as whole, and a write does wait', async () => {
  const device = new Device(server, owner, { rows: new Map(downloaded.rows) });
  await device.open();
  const { loading, complete, tables, tallies } = device.state;
  expect([loading, complete.has('customer'), tables.shop.size, tallies]).toEqual([
    true,
    false,
    1,
    downloaded.state.tallies,
  ]);
  const [{ id }] = downloaded.all('customer');
  await device.write('editCustomer', { id, name: 'Early' });
  expect([device.state.loading, device.state.tables.customer.get(id).name]).toEqual([false, 'Early']);
});

/** Starts the device, and gives the first state that has the open orders. */
async function firstListOn(device) {
  await device.open();
  const shown = [];
  device.replica.store.subscribe((state) => shown.push(state));
  await device.replica.loaded;
  return shown.find((state) => state.complete.has('repair'));
}

test('a start shows the open orders with their customers before it has read the others', async () => {
  const device = new Device(server, owner, { rows: new Map(downloaded.rows) });
  const { tables, complete, loading } = await firstListOn(device);
  const named = tables.repair.find({ closedDay: null }).filter(({ customerId }) => tables.customer.has(customerId));
  expect([named.length, tables.customer.size, complete.has('customer'), loading]).toEqual([20, 50, false, true]);
  expect(device.state.tables.repair.get(named[0].id)).toBe(named[0]);
});

test('a start shows unsent writes in that first list, and still reads only what they need', async () => {
  const device = await restarted();
  const [{ id: repairId }] = device.state.tables.repair.find({ closedDay: null });
  await device.write('addPart', { repairId, itemId: device.all('item')[0].id, qty: 1 });
  const { tables, loading } = await firstListOn(device);
  expect([tables.repair.get(repairId).partsPriceCents, tables.customer.size, loading]).toEqual([100_00, 50, true]);
});

test.each([1, 2, 3])('after any unsent write, that list and the figures are the final ones (seed %i)', async (seed) => {
  const dice = new Dice(seed);
  const device = await restarted();
  const onShow = ({ tables, tallies }) => ({
    tallies,
    orders: tables.repair.find({ closedDay: null }).map((order) => [order, tables.customer.get(order.customerId)]),
  });
  for (const action of QUEUED_ACTIONS) {
    const input = randomInput(action, {
      tables: device.state.tables,
      roll: (below) => dice.between(0, below - 1),
      newId: () => dice.id(),
      now: device.replica.clock.now(),
    });
    if (input) await device.write(action, input).catch((error) => expect(error).toBeInstanceOf(Refusal));
    expect(onShow(await firstListOn(device)), action).toEqual(onShow(device.state));
    // A longer queue soon needs every kind, and would hide a write that reads one too early.
    for (const { key } of device.replica.writes.slice(0, 1 - seed || Infinity)) await device.replica.discard(key);
  }
});

test('a download brings the open orders first, shows its progress, and goes on from where it was cut', async () => {
  const device = new Device(server, owner);
  const asked = [];
  const cutAfter =
    (pages) =>
    (send, { url }) => {
      if (!url.includes('/download')) return send();
      return asked.length < pages
        ? asked.push(new URL(url, server.url).searchParams.get('from')) && send()
        : noAnswer();
    };
  await device.restart();
  device.network = cutAfter(2);
  await expect(device.sync.pull()).rejects.toThrow();
  await device.replica.save();
  await device.restart();
  const { complete, download, tables } = device.state;
  expect(['repair', 'item', 'customer'].map((type) => complete.has(type))).toEqual([true, true, false]);
  expect(download.done / download.total).toBeCloseTo(0.2, 1);

  const [{ id: repairId, customerId }] = tables.repair.values();
  await device.write('addPart', { repairId, itemId: tables.item.keys()[0], qty: 1 });
  await device.sync.sendNext();
  await owner.write('editCustomer', { id: customerId, name: 'Renamed meanwhile' });
  device.network = cutAfter(Infinity);
  await device.sync.pull();
  expect([await lacking(device), device.state.download, new Set(asked).size]).toEqual([[], null, asked.length]);
  expect(device.state.tables.customer.get(customerId).name).toBe('Renamed meanwhile');
  expect(device.state.tables.repair.get(repairId).partsPriceCents).toBe(100_00);
});

test('on a line too slow for a whole page, it asks for smaller ones', async () => {
  const device = new Device(server, owner);
  await device.restart();
  device.network = (send, { url }) => (/size=\d{4}/.test(url) ? noAnswer('ECONNABORTED') : send());
  for (let tries = 0; device.state.download && tries < 10; tries++) await device.sync.pull().catch(() => undefined);
  expect(await lacking(device)).toEqual([]);
});

test('a device that is far behind downloads afresh, and does not read the whole feed', async () => {
  const device = await restarted();
  const { nextCursor: cursor, mark } = await owner.get('/changes?limit=1');
  await device.replica.confirm((cache) => ({ ...cache, cursor, mark }));
  const urls = [];
  device.network = (send, { url }) => urls.push(url) && send();
  await device.sync.pull();
  expect([urls.filter((url) => url.includes('/changes')).length, await lacking(device)]).toEqual([1, []]);
});

test('a change rewrites only its own row and the head', async () => {
  const device = await restarted();
  await device.settle();
  const written = [];
  device.beforeChange = (key, value) => value && key.includes('|cache|') && written.push(key.split('|')[4]);
  await device.write('editCustomer', { id: device.all('customer')[2500].id, notes: 'Calls in the evening' });
  await device.settle();
  expect(written).toEqual(['customer', 'head']);
});

describe('with little storage', () => {
  test('history gives way, and the working shop stays', async () => {
    const device = await Device.of(server, owner, { capacity: downloaded.storedSize - 100_000 });
    await device.restart();
    const { tables, storageTooSmall, download } = device.state;
    expect([tables.repair.size, tables.customer.size, storageTooSmall, download]).toEqual([20, 5000, false, null]);
  });

  test('a working shop that does not fit is read from the server at each start, and the app says so', async () => {
    const device = await Device.of(server, owner, { capacity: 100_000 });
    expect([device.state.storageTooSmall, device.all('customer').length]).toEqual([true, 5000]);
    await device.restart();
    expect([device.all('shop').length, device.state.complete.has('customer')]).toEqual([1, false]);
  });

  test('the cache makes room for a write, but not while it could not be downloaded again', async () => {
    const device = await restarted();
    await device.settle();
    device.capacity = device.storedSize;
    const edit = () => device.write('editCustomer', { id: device.all('customer')[0].id, notes: 'Regular' });
    device.network = OFFLINE;
    await expect(device.sync.pull()).rejects.toThrow();
    await expect(edit()).rejects.toThrow();
    expect(device.storedSize).toBe(device.capacity);
    device.network = ONLINE;
    await device.sync.pull();
    await edit();
    await device.restart();
    expect([device.state.waiting.length, device.all('customer').length]).toEqual([1, 5000]);
  });
});

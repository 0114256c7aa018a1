import { lostValuesOf, MINUTE_MS } from '@repair-shop/core';
import { beforeEach, expect, test, vi } from 'vitest';
import { openTrade } from '../../../server/test/api/trade';
import { openShop } from '../../../server/test/support/client';
import { stagedServer } from '../../../server/test/support/stage';
import { isAbout } from '../../src/data/sync/queue';
import { Device, refusing } from './support/device';

const server = stagedServer();
let owner, phone;
const aMinuteLater = () => server.travel(server.now() + MINUTE_MS);

beforeEach(async () => {
  owner = await openTrade(server);
  phone = await Device.of(server, owner);
});

test.each([
  ['two phones', () => undefined],
  ['one shared phone', () => phone],
])(
  'of two members’ edits on %s the later wins, and both see the lost value after a restart',
  async (_where, shared) => {
    const other = await Device.of(server, await owner.invite(), shared());
    const { id, version: baseVersion } = owner.customer;
    await phone.write('editCustomer', { id, baseVersion, name: 'Older' });
    aMinuteLater();
    await other.write('editCustomer', { id, baseVersion, name: 'Later' });
    for (const device of [other, phone, other]) await device.settle();
    for (const device of [phone, other]) {
      await device.restart();
      const [customer] = device.all('customer');
      expect([customer.name, lostValuesOf(customer, device.session.member.id)]).toMatchObject([
        'Later',
        [{ field: 'name', lost: 'Older' }],
      ]);
    }
  },
);

test('two devices that each correct 3 to 2 leave 2', async () => {
  const devices = [phone, await Device.of(server, owner)];
  const { id: itemId, version: baseVersion } = owner.item;
  for (const device of devices)
    await device.write('adjustStock', { itemId, type: 'adjust', qtyDelta: -1, baseVersion, reason: 'Counted' });
  for (const device of devices) await device.settle();
  expect(await owner.stock()).toBe(2);
});

test('an amount queued in SAR needs attention once the shop is in JOD, until it is typed again', async () => {
  const fresh = await openShop(server);
  const device = await Device.of(server, fresh);
  const key = await device.write('createExpense', { category: 'Rent', amountCents: 150_00 });
  await device.write('createCustomer', { name: 'Sara' });
  await fresh.write('editShop', { currency: 'JOD' });
  await device.sync.pull();
  expect(device.all('expense')).toEqual([]);
  await device.settle();
  await device.replica.retry(key);
  await device.settle();
  expect(device.state).toMatchObject({
    waiting: [],
    refused: [{ currency: 'SAR', problems: [{ code: 'currency_changed' }] }],
  });
  await device.replica.retry(key, { category: 'Rent', amountCents: 28_000 });
  await device.settle();
  expect(await fresh.list('/expenses')).toMatchObject([{ id: key, amountCents: 28_000 }]);
});

test('an intake whose customer was deleted meanwhile is saved', async () => {
  const id = await phone.write('createRepair', owner.intake);
  await owner.write('deleteCustomer', { id: owner.customer.id });
  await phone.settle();
  expect([await owner.list('/repairs'), await owner.list('/customers')]).toMatchObject([
    [{ id }],
    [{ archived: false }],
  ]);
});

test('a queued move that the order has passed is done with, and the rest go on', async () => {
  const { id: repairId } = await owner.takeIn();
  await phone.settle();
  await owner.write('moveRepair', { repairId, status: 'repairing' });
  aMinuteLater();
  await phone.write('moveRepair', { repairId, status: 'diagnosing', note: 'Opened it' });
  await phone.write('addPart', { repairId, itemId: owner.item.id, qty: 1 });
  await phone.sync.pull();
  expect(phone.all('repairEvent').map(({ note }) => note)).toContain('Opened it');
  await phone.settle();
  expect([phone.replica.writes, await owner.get(`/repairs/${repairId}`)]).toMatchObject([
    [],
    { status: 'repairing', partsPriceCents: 50_00 },
  ]);
});

test('the payment for a refused sale waits until the sale is corrected, by the rules', async () => {
  const customerId = owner.customer.id;
  const cable = await owner.addItem({ name: 'Cable' });
  await phone.settle();
  const lines = [...owner.cart(1, cable).lines, ...owner.cart(3).lines];
  const sale = await phone.write('createSale', { customerId, payType: 'debt', lines });
  const payment = await phone.write('recordPayment', { customerId, amountCents: 20_00 });
  await owner.write('createSale', owner.cart(1));
  await owner.write('createDebt', { customerId, amountCents: 100_00 });
  await phone.settle();
  expect([[...phone.state.held], isAbout(phone.state.waiting[0], sale)]).toEqual([[payment], true]);

  await expect(phone.replica.retry(sale, { customerId, payType: 'debt', lines })).rejects.toThrow('Only 2 in stock');
  await phone.replica.retry(sale, { customerId, payType: 'debt', lines: [lines[0]] });
  await phone.settle();
  expect([phone.replica.writes, phone.all('customer')[0].owedCents]).toEqual([[], 130_00]);
});

test('a delivery behind a refused part stays on show with what was taken, and makes no debt unasked', async () => {
  const { id: repairId } = await owner.takeIn({ laborCents: 100_00 });
  await phone.settle();
  const part = await phone.write('addPart', { repairId, itemId: owner.item.id, qty: 3 });
  await phone.write('moveRepair', { repairId, status: 'ready' });
  await phone.write('moveRepair', { repairId, status: 'delivered', expectedTotalCents: 250_00, paidCents: 80_00 });
  await owner.write('createSale', owner.cart(1));
  await phone.settle();
  const handOver = { input: { status: 'delivered', paidCents: 80_00 } };
  expect(phone.state.waiting.filter((write) => isAbout(write, repairId)).at(-1)).toMatchObject(handOver);
  await phone.replica.discard(part);
  await phone.settle();
  expect([phone.state.refused, await owner.list('/debts')]).toMatchObject([[handOver], []]);
});

test.each([
  ['hangs', () => new Promise(() => undefined)],
  ['answers 429', refusing(429, 'too_fast')],
])('when the network %s, a write shows as unsent after 5 seconds', async (_how, network) => {
  phone.network = network;
  phone.sync.start();
  const key = await phone.write('createSale', owner.cart(1));
  expect(phone.state.unsent).toEqual([]);
  server.travel(server.now() + 5001);
  await vi.waitFor(() => expect(phone.state.unsent).toMatchObject([{ key }]), { timeout: 30_000 });
  await phone.sync.stop();
});

test('wants, SKUs, open orders and merges are judged offline', async () => {
  const { id: repairId } = await owner.takeIn();
  const battery = await owner.addItem({ name: 'Battery', sku: 'BAT 1', qty: 0 });
  const twin = await owner.write('createCustomer', { name: 'Ahmed' });
  await owner.write('createDebt', { customerId: owner.customer.id, amountCents: 70_00 });
  await phone.settle();
  await phone.write('wantPart', { repairId, itemId: battery.id, qty: 1 });
  await phone.write('adjustStock', { itemId: battery.id, type: 'purchase', qtyDelta: 1 });
  expect(phone.all('wantedPart')[0].arrivedAt).not.toBeNull();
  await expect(phone.write('editItem', { id: owner.item.id, sku: 'bat1' })).rejects.toThrow('Battery');
  await phone.write('mergeCustomer', { customerId: owner.customer.id, intoId: twin.id });
  await phone.write('recordPayment', { customerId: twin.id, amountCents: 70_00 });
  await expect(phone.write('deleteCustomer', { id: twin.id })).rejects.toMatchObject({
    code: 'customer_has_open_order',
  });
});

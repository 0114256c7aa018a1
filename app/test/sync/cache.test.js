import { isOpen } from '@repair-shop/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { addDemoShop } from '../../../server/src/demo/demo';
import { newEpoch } from '../../../server/src/store/counter';
import { openTrade } from '../../../server/test/api/trade';
import { signIn } from '../../../server/test/support/client';
import { allRecords, stagedServer, START } from '../../../server/test/support/stage';
import { CACHE_BYTES } from '../../src/data/sync/cache-storage';
import { backupOf, withServerOn } from './support/backups';
import { Device, LOSES_REPLY, ONLINE } from './support/device';

const server = stagedServer();
let owner, phone;
const onDisk = () => [...phone.rows.values()].join('');

beforeEach(async () => {
  owner = await openTrade(server);
  phone = await Device.of(server, owner);
});

test('a write whose reply was lost is not counted twice when the feed brings it', async () => {
  await phone.write('adjustStock', { itemId: owner.item.id, type: 'purchase', qtyDelta: 2 });
  phone.network = LOSES_REPLY;
  await expect(phone.sync.sendNext()).rejects.toThrow();
  phone.network = ONLINE;
  await phone.sync.pull();
  await phone.replica.save();
  await phone.restart();
  expect(phone.all('item')[0].qty).toBe(5);
});

test('a phone a month behind catches up without all history, and fetches an old order when asked', async () => {
  const { email, password } = await addDemoShop(server.database, { repairs: 1500, now: START });
  const member = await signIn(server, email, password);
  const device = await Device.of(server, member);
  const { nextCursor: longAgo } = await member.get('/changes?limit=1');
  await device.replica.confirm((cache) => ({ ...cache, cursor: longAgo }));
  const urls = [];
  device.network = (send, { url }) => urls.push(url) && send();
  await device.sync.pull();

  const { repair: repairs, debt } = await allRecords(server, member.shop.id);
  const { tables, whole, cursor } = device.state;
  expect([urls.length, cursor]).toEqual([11, (await member.get('/snapshot')).cursor]);
  expect(tables.repair.size).toBeLessThan(300);
  expect(repairs.filter((repair) => isOpen(repair) && !whole.has(repair.id))).toEqual([]);
  expect(debt.filter(({ id, status }) => status === 'due' && !tables.debt.has(id))).toEqual([]);

  const { id: repairId } = repairs.find(({ id }) => !tables.repair.has(id));
  await device.write('addRepairEvent', { repairId, kind: 'note', note: 'Came back' });
  await device.sync.loadWhole('repair', repairId);
  const shown = device.all('repairEvent').filter((event) => event.repairId === repairId);
  expect([shown[0].status, shown.at(-1).note]).toEqual(['received', 'Came back']);
});

test('the stored cache stays within 3 MB by dropping the oldest closed orders, never an open one or a write', async () => {
  const open = await owner.takeIn();
  const long = 'ش'.repeat(2000);
  const closed = [];
  while (closed.length < 180) {
    server.travel(server.now() + 1000);
    const { id: repairId } = await owner.takeIn({ reportedFault: long, condition: long });
    closed.push((await owner.write('moveRepair', { repairId, status: 'cancelled', note: long })).id);
  }
  await phone.sync.pull();
  await phone.write('addRepairEvent', { repairId: closed[0], kind: 'note', note: 'Unsent' });
  await phone.replica.save();
  await phone.restart();
  expect(Buffer.byteLength(onDisk())).toBeLessThan(CACHE_BYTES);
  expect(Math.max(...[...phone.rows.values()].map((row) => Buffer.byteLength(row)))).toBeLessThan(2_000_000);
  expect([open.id, closed[0], closed[1], closed.at(-1)].map((id) => phone.state.whole.has(id))).toEqual([
    true,
    true,
    false,
    true,
  ]);
  expect(phone.state.waiting).toHaveLength(1);
});

test.each([
  ['torn', (row) => row.slice(0, -20)],
  ['in another format', (row) => row.replace('"format":1', '"format":2')],
])('a cache that is %s is downloaded again, and the queue is kept', async (_what, spoil) => {
  await phone.write('createSale', owner.cart(1));
  for (const [key, row] of phone.rows) if (key.includes('|cache|')) phone.rows.set(key, spoil(row));
  await phone.restart();
  expect(phone.state.cursor).toBeNull();
  await phone.settle();
  expect(phone.all('item')[0].qty).toBe(2);
});

test('a change of role starts the cache afresh', async () => {
  await owner.write('createExpense', { category: 'Hidden rent', amountCents: 900_00 });
  const partner = await owner.invite('owner');
  phone = await Device.of(server, partner);
  for (const role of ['staff', 'owner']) {
    await owner.write('editMember', { id: partner.member.id, role });
    await phone.settle();
    expect([phone.state.role, /Hidden rent|expensesCents/.test(onDisk())]).toEqual([role, role === 'owner']);
  }
});

test('after a restore the device follows the server, and resends the writes that it still holds', async () => {
  const backup = await backupOf(server);
  await owner.takeIn();
  await phone.sync.pull();
  await phone.write('createSale', owner.cart(1));
  await phone.sync.sendNext();
  await withServerOn(backup, server.now, async (restored) => {
    await restored.database.direct.sql.updateTable('counter').set({ epoch: newEpoch() }).execute();
    const member = await signIn(restored, owner.email);
    phone.server = restored;
    phone.sync.api.tokens = member;
    await phone.sync.pull();
    await phone.settle();
    expect([phone.all('repair'), phone.all('item')[0].qty, (await member.list('/sales')).length]).toEqual([[], 2, 1]);
  });
});

describe('a passcode note', () => {
  let repairId;
  const notes = (device) => [...device.secrets.values()];

  beforeEach(async () => {
    repairId = await phone.write('createRepair', { ...owner.intake, passcodeNote: 'secret-1' });
  });

  test('is in the secure store only, and reaches the server even if the order closes before it is sent', async () => {
    await phone.write('moveRepair', { repairId, status: 'cancelled' });
    await phone.replica.save();
    expect([onDisk().includes('secret-1'), notes(phone)]).toEqual([false, ['secret-1']]);
    await phone.sync.sendNext();
    expect(await owner.get(`/repairs/${repairId}/passcode`)).toEqual({ passcodeNote: 'secret-1' });
    await phone.settle();
    expect(notes(phone)).toEqual([]);
  });

  test('is erased at once where the order is closed, and on other devices as they sync', async () => {
    await phone.settle();
    const other = await Device.of(server, owner);
    expect(await other.sync.fetchPasscode(repairId)).toBe('secret-1');
    await other.write('editRepair', { repairId, passcodeNote: 'secret-2' });
    await phone.write('moveRepair', { repairId, status: 'cancelled' });
    expect(notes(phone)).toEqual([]);
    for (const device of [phone, other]) await device.settle();
    expect(notes(other)).toEqual([]);
  });
});

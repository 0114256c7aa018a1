import { DAY_MS } from '@repair-shop/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { setPlan } from '../../../server/src/auth/operator';
import { openTrade } from '../../../server/test/api/trade';
import { signIn } from '../../../server/test/support/client';
import { SMALL_JPEG } from '../../../server/test/support/pictures';
import { stagedServer, START } from '../../../server/test/support/stage';
import { Device, LOSES_REPLY, ONLINE } from './support/device';
import { storeAsOtherRelease } from './support/other-releases';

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

describe('history', () => {
  let old, owed;
  const heldOrders = () => phone.state.tables.repair.keys().sort();

  async function pass(days) {
    server.travel(server.now() + days * DAY_MS);
    const { token, refreshToken } = await signIn(server, owner.email);
    Object.assign(owner, { token, refreshToken });
    await phone.restart();
    await phone.settle();
    await phone.restart();
  }

  beforeEach(async () => {
    await setPlan(server.database, owner.email, 'active', START);
    old = await owner.deliver((await owner.takeIn({ laborCents: 100_00 })).id, 100_00);
    owed = await owner.deliver((await owner.takeIn({ laborCents: 100_00 })).id, 100_00, 0);
  });

  test('leaves after 90 days, with its parts, unless it is unpaid', async () => {
    await pass(90);
    expect(heldOrders()).toEqual([old.id, owed.id].sort());
    await pass(2);
    expect(heldOrders()).toEqual([owed.id]);
    expect(phone.state.tables.repairEvent.find({ repairId: old.id })).toEqual([]);
  });

  test('that was opened stays for 30 days, through restarts and a fresh download', async () => {
    await pass(100);
    await phone.sync.loadWhole('repair', old.id);
    await phone.replica.save();
    await phone.restart();
    expect(phone.state.tables.repairEvent.find({ repairId: old.id })[0].status).toBe('received');
    await phone.replica.confirm((cache) => ({ ...cache, cursor: null }));
    await pass(30);
    expect(heldOrders()).toContain(old.id);
    await pass(1);
    expect(heldOrders()).toEqual([owed.id]);
  });

  test('is fetched whole when it comes to be owed on again, so that it can be paid offline', async () => {
    await pass(100);
    await owner.write('adjustRepair', { repairId: old.id, amountCents: 20_00, reason: 'Forgot the glass' });
    await phone.sync.pull();
    await phone.write('recordPayment', { customerId: owner.customer.id, amountCents: 120_00 });
    expect([phone.all('customer')[0].owedCents, phone.state.partial.size]).toEqual([0, 0]);
  });

  test('that is not held takes a write unpredicted, which shows once the order is fetched', async () => {
    await pass(100);
    await phone.write('addRepairEvent', { repairId: old.id, kind: 'note', note: 'Came back' });
    await phone.sync.loadWhole('repair', old.id);
    expect(phone.state.tables.repairEvent.find({ repairId: old.id }).at(-1).note).toBe('Came back');
  });
});

describe('the photos of a closed order', () => {
  let open, closed;
  const photograph = ({ id }) => owner.write('addPhoto', { repairId: id }, { bytes: SMALL_JPEG });
  const heldOf = ({ id: repairId }) => [
    phone.state.tables.repairPhoto.find({ repairId }).length,
    phone.state.tables.repairEvent.find({ repairId, kind: 'photo' }).length,
  ];

  beforeEach(async () => {
    open = await owner.takeIn();
    closed = await owner.deliver((await owner.takeIn({ laborCents: 100_00 })).id, 100_00);
    await owner.deliver((await owner.takeIn()).id, 0);
    for (const order of [open, closed, closed]) await photograph(order);
    phone = await Device.of(server, owner);
    await phone.restart();
  });

  test('are left out of a download, known to be lacking, and kept once fetched', async () => {
    expect([heldOf(open), heldOf(closed), [...phone.state.withoutPhotos]]).toEqual([[1, 1], [0, 0], [closed.id]]);
    await phone.sync.loadPhotos(closed.id);
    await phone.replica.save();
    await phone.restart();
    expect([heldOf(closed), phone.state.withoutPhotos.size]).toEqual([[2, 2], 0]);
  });

  test('are still lacking after the feed brings a new one', async () => {
    await photograph(closed);
    await phone.sync.pull();
    expect([heldOf(closed), phone.state.withoutPhotos.size]).toEqual([[1, 1], 1]);
  });

  test('come without a payment that the feed has yet to bring', async () => {
    await owner.write('adjustRepair', { repairId: closed.id, amountCents: -20_00, reason: 'Overcharged' });
    await phone.sync.loadPhotos(closed.id);
    expect(phone.all('payment').map(({ amountCents }) => amountCents)).toEqual([100_00]);
  });

  test('are in a download that does not ask to leave them out', async () => {
    const { slices } = await owner.get('/download');
    expect(slices.flatMap(({ repairPhoto = [] }) => repairPhoto)).toHaveLength(3);
  });
});

test('a cache with other fields and kinds opens whole, and is filled out when the server answers', async () => {
  const { id: repairId } = await owner.deliver((await owner.takeIn({ shelf: 'B2' })).id, 0);
  await owner.write('adjustRepair', { repairId, amountCents: 20_00, reason: 'Forgot the glass' });
  await phone.settle();
  const [repair] = phone.all('repair');
  storeAsOtherRelease(phone);
  await phone.restart();
  expect([phone.all('repair'), phone.state.complete.has('customer')]).toEqual([[{ ...repair, shelf: null }], true]);
  await phone.settle();
  await phone.restart();
  expect([phone.all('repair'), phone.all('repairAdjustment').length, phone.state.download]).toEqual([
    [repair],
    1,
    null,
  ]);
  expect([...phone.rows.keys()].join()).not.toContain('loaner');
});

test('kinds and fields from a newer server are passed over', async () => {
  const customer = await owner.write('createCustomer', { name: 'Sara' });
  phone.network = async (send) => {
    const reply = await send();
    const { items, ...rest } = JSON.parse(reply.data);
    const newer = [
      { ...items[0], record: { ...customer, vip: true } },
      { ...items[0], type: 'loaner' },
    ];
    return { ...reply, data: JSON.stringify({ ...rest, items: newer }) };
  };
  await phone.sync.pull();
  expect(phone.all('customer')[1]).toEqual(customer);
});

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10])('a save that is cut short after %i rows spoils nothing', async (rows) => {
  await phone.write('createSale', owner.cart(1));
  await phone.sync.sendNext();
  await phone.sync.pull();
  phone.beforeChange = () => {
    if (rows-- <= 0) throw new Error('Killed');
  };
  await phone.replica.save().catch(() => undefined);
  await phone.restart();
  expect([phone.all('item')[0].qty, phone.all('sale').length, phone.state.download]).toEqual([2, 1, null]);
});

test.each([
  ['torn', (row) => row.slice(0, -20)],
  ['in another format', (row) => row.replace('"format":2', '"format":3')],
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
    await phone.sync.sendNext(1);
    expect(await owner.get(`/repairs/${repairId}/passcode`)).toEqual({ passcodeNote: 'secret-1' });
    await phone.settle();
    expect(notes(phone)).toEqual([]);
  });

  test('is in a browser only while its write is unsent', async () => {
    phone.isBrowser = true;
    await phone.restart();
    await phone.replica.save();
    expect(notes(phone)).toEqual(['secret-1']);
    await phone.settle();
    expect([await phone.sync.fetchPasscode(repairId), notes(phone), onDisk().includes('secret-1')]).toEqual([
      'secret-1',
      [],
      false,
    ]);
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

import { DAY_MS } from '@repair-shop/core';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { openTrade } from '../../../server/test/api/trade';
import { signIn } from '../../../server/test/support/client';
import { stagedServer } from '../../../server/test/support/stage';
import { backupOf, serverOn } from './support/backups';
import { Device } from './support/device';

const server = stagedServer();
let owner, phone, backup;
const numbersOn = async (member) =>
  Object.fromEntries((await member.list('/repairs')).map(({ id, number }) => [id, number]));

/** Gives the owner, signed in to the server that has gone back. */
async function goBack(way) {
  phone.server = await serverOn(backup, server.now, way);
  onTestFinished(phone.server.close);
  return signIn(phone.server, owner.email);
}

beforeEach(async () => {
  owner = await openTrade(server);
  await owner.takeIn();
  phone = await Device.of(server, owner);
  backup = await backupOf(server);
});

describe.each(['restore', 'copy'])('a server that has gone back by %s', (way) => {
  test('is noticed, and Send again puts the lost order back under its own number', async () => {
    const repairId = await phone.write('createRepair', { ...owner.intake, passcodeNote: 'secret-1' });
    await phone.write('addPart', { repairId, itemId: owner.item.id, qty: 1 });
    await phone.settle();
    const member = await goBack(way);
    await phone.settle();
    await phone.restart();
    expect(phone.state.lost).toMatchObject([{ action: 'createRepair', number: 2 }, { action: 'addPart' }]);
    expect([phone.all('repair').length, [...phone.rows.values()].join().includes('secret-1')]).toEqual([1, false]);

    await phone.replica.sendAgain();
    await phone.settle();
    expect(await member.get(`/repairs/${repairId}`)).toMatchObject({ number: 2, partsPriceCents: 50_00 });
    expect([phone.state.lost, phone.replica.writes, phone.all('item')[0].qty]).toEqual([[], [], 2]);
  });

  test('is noticed although other writes have since taken it past the device', async () => {
    await phone.write('createCustomer', { name: 'Lost' });
    await phone.settle();
    const member = await goBack(way);
    for (const name of ['A', 'B', 'C']) await member.write('createCustomer', { name });
    await phone.settle();
    expect(phone.all('customer').map(({ name }) => name)).toEqual([owner.customer.name, 'A', 'B', 'C']);
    expect(phone.state.lost).toMatchObject([{ subject: 'Lost' }]);
  });

  test('gets again, unasked, a write that it answered and the feed never brought', async () => {
    await phone.write('createSale', owner.cart(1));
    await phone.sync.sendNext();
    const member = await goBack(way);
    await member.write('createSale', owner.cart(1));
    await phone.sync.pull();
    await phone.settle();
    expect([phone.all('item')[0].qty, (await member.list('/sales')).length]).toEqual([1, 2]);
  });
});

test('after `restore`, the next customer does not get a number that is on a slip', async () => {
  const printed = await phone.write('createRepair', owner.intake);
  await phone.settle();
  const member = await goBack('restore');
  const next = await phone.write('createRepair', owner.intake);
  await phone.settle();
  await phone.replica.sendAgain();
  await phone.settle();
  expect(await numbersOn(member)).toMatchObject({ [printed]: 2, [next]: 1002 });
});

test('an order whose number has been taken gets the next, and one given back is not given again', async () => {
  const [second, third] = [
    await phone.write('createRepair', owner.intake),
    await phone.write('createRepair', owner.intake),
  ];
  await phone.sync.sendNext(1);
  await owner.takeIn();
  await owner.takeIn();
  await phone.settle();
  const member = await goBack('copy');
  await member.write('createRepair', owner.intake);
  await phone.settle();
  await phone.replica.sendAgain();
  await phone.settle();
  const { id: next } = await member.write('createRepair', owner.intake);
  expect(await numbersOn(member)).toMatchObject({ [second]: 3, [third]: 5, [next]: 6 });
});

test('work on a lost order goes through with Send again, whether it was refused or had yet to be tried', async () => {
  const repairId = await phone.write('createRepair', owner.intake);
  await phone.settle();
  const member = await goBack('restore');
  await phone.write('addPart', { repairId, itemId: owner.item.id, qty: 1 });
  await phone.write('moveRepair', { repairId, status: 'ready' });
  await phone.settle();
  await phone.replica.sendAgain();
  await phone.settle();
  expect(await member.get(`/repairs/${repairId}`)).toMatchObject({ status: 'ready', partsPriceCents: 50_00 });
});

test('sent writes are kept for 7 days, and those that were dismissed are not listed again', async () => {
  for (const [name, days] of [
    ['Eight days ago', 2],
    ['Six days ago', 6],
  ]) {
    await phone.write('createCustomer', { name });
    await phone.settle();
    server.travel(server.now() + days * DAY_MS);
  }
  await phone.settle();
  await goBack('restore');
  await phone.settle();
  expect(phone.state.lost).toMatchObject([{ subject: 'Six days ago' }]);
  await phone.replica.dismissLost();
  await goBack('restore');
  await phone.settle();
  expect(phone.state.lost).toEqual([]);
});

import { beforeEach, expect, test } from 'vitest';
import { INDEXED_TOGETHER } from '../../src/store/sqlite-search';
import { openShop } from '../support/client';
import { stagedServer } from '../support/stage';
import { idsOf } from './trade';

// SQLite indexes a shop's records in batches, so these shops have two batches and some still waiting.
const COUNT = 2 * INDEXED_TOGETHER + 7;
const server = stagedServer();
let owner;
beforeEach(async () => void (owner = await openShop(server)));

async function takeIn(client, name) {
  const { id: customerId } = await client.write('createCustomer', { name });
  return client.write('createRepair', { customerId, brand: 'Nokia', model: 'G21', reportedFault: 'Dead' });
}

/** Newest first, as a search lists them. */
async function manyOrders(each = () => undefined) {
  const orders = [];
  while (orders.length < COUNT) {
    orders.unshift(await takeIn(owner, `Huda Saleh ${orders.length}`));
    await each(orders[0]);
  }
  return orders;
}

async function everyPage(path) {
  const found = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await owner.get(`${path}&limit=5${cursor && `&cursor=${cursor}`}`);
    found.push(...page.items);
    cursor = page.nextCursor;
  }
  return found;
}

test('each order is found as soon as it is saved, once, and only in its own shop', async () => {
  const neighbour = await openShop(server);
  const orders = await manyOrders(async ({ id, reference }) => {
    await takeIn(neighbour, 'Huda Saleh');
    expect(idsOf(await owner.list(`/repairs?q=${reference}`))).toEqual([id]);
  });
  for (const text of ['hu', 'huda sal', 'nokia g21'])
    expect(idsOf(await everyPage(`/repairs?q=${text}`))).toEqual(idsOf(orders));
  expect(idsOf(await everyPage('/customers?q=saleh'))).toEqual(orders.map(({ customerId }) => customerId));
});

test('old and new orders follow a change of name or model', async () => {
  const orders = await manyOrders();
  const changed = orders.filter((_, index) => index % 7 === 0);
  for (const { id, customerId } of changed) {
    await owner.write('editCustomer', { id: customerId, name: 'Mona Haddad' });
    await owner.write('editRepair', { repairId: id, model: 'X30' });
  }
  const renamed = changed.map(({ id }) => ({ id, customerName: 'Mona Haddad' }));
  expect(await everyPage('/repairs?q=haddad')).toMatchObject(renamed);
  expect(await everyPage('/repairs?q=x30')).toMatchObject(renamed);
  expect(idsOf(await everyPage('/repairs?q=saleh'))).toEqual(idsOf(orders.filter((it) => !changed.includes(it))));
});

test('cancelled orders are found among their kind, whenever they were cancelled', async () => {
  const cancel = ({ id }) => owner.write('moveRepair', { repairId: id, status: 'cancelled' });
  const orders = await manyOrders((order) => order.number % 10 === 0 && cancel(order));
  for (const order of orders.filter(({ number }) => number % 10 === 5)) await cancel(order);
  const cancelled = orders.filter(({ number }) => number % 5 === 0);
  expect(idsOf(await everyPage('/repairs?q=huda&status=cancelled'))).toEqual(idsOf(cancelled));
  expect(idsOf(await everyPage('/repairs?q=huda'))).toEqual(idsOf(orders));

  const oldest = cancelled.at(-1);
  await owner.write('editCustomer', { id: oldest.customerId, name: 'Mona Haddad' });
  expect(idsOf(await everyPage('/repairs?q=mona&status=cancelled'))).toEqual([oldest.id]);
  expect(idsOf(await everyPage('/repairs?q=huda&status=cancelled'))).toEqual(idsOf(cancelled.slice(0, -1)));
});

test('deleting customers, the last of a batch among them, hides no other', async () => {
  const newestFirst = [];
  const add = async (count) => {
    while (count-- > 0) newestFirst.unshift((await owner.write('createCustomer', { name: 'Huda' })).id);
  };
  await add(INDEXED_TOGETHER + 3);
  for (const place of [20, 3, 1]) await owner.write('deleteCustomer', { id: newestFirst.splice(place, 1)[0] });
  expect(idsOf(await everyPage('/customers?q=huda'))).toEqual(newestFirst);
  await add(INDEXED_TOGETHER);
  expect(idsOf(await everyPage('/customers?q=huda'))).toEqual(newestFirst);
});

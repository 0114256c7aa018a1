import { randomUUID } from 'node:crypto';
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
    await owner.write('editRepair', { repairId: id, model: 'Lumia' });
  }
  const renamed = changed.map(({ id }) => ({ id, customerName: 'Mona Haddad' }));
  expect(await everyPage('/repairs?q=haddad')).toMatchObject(renamed);
  expect(await everyPage('/repairs?q=lumia')).toMatchObject(renamed);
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

const namesFound = async (path, typed) =>
  (await everyPage(`${path}?q=${encodeURIComponent(typed)}`)).map((record) => record.name ?? record.customerName);

async function addItems(...names) {
  const [{ id: categoryId }] = await owner.list('/categories');
  const items = [];
  for (const name of names) items.push(await owner.write('createItem', { categoryId, name, qty: 5, priceCents: 1_00 }));
  return items;
}

function sell(items, customerId) {
  const lines = items.map(({ id }) => ({ id: randomUUID(), itemId: id, qty: 1 }));
  return owner.write('createSale', { payType: 'cash', customerId, lines });
}

test('words are found in any order, and a plus counts', async () => {
  await addItems('Screen iPhone 13', 'S8+ battery', 'S8 Plus screen', 'S8 battery');
  const order = await takeIn(owner, 'Khalid Saad Al-Harbi');
  await owner.write('editRepair', { repairId: order.id, brand: 'Samsung', model: 'Galaxy A52' });
  expect(await namesFound('/items', 'iphone 13 screen')).toEqual(['Screen iPhone 13']);
  expect(await namesFound('/items', 'S8+')).toEqual(['S8 Plus screen', 'S8+ battery']);
  expect(await namesFound('/customers', 'Khalid Alharbi')).toEqual(['Khalid Saad Al-Harbi']);
  expect(await namesFound('/repairs', 'Samsung A52')).toEqual(['Khalid Saad Al-Harbi']);
  for (const mark of ['%', '_', '"', '*', '%%', '" *', 's8 %', 'NOT OR'])
    expect(await namesFound('/items', mark)).toEqual([]);
});

test('the customer named just Mohammed comes before sixty newer ones, and all can be reached', async () => {
  const newer = Array.from({ length: 60 }, (_, index) => `Mohammed Saleh ${index}`);
  for (const name of ['Mohammed', ...newer]) await owner.write('createCustomer', { name });
  expect(await namesFound('/customers', 'Mohammed')).toEqual(['Mohammed', ...newer.reverse()]);
  expect(await owner.get('/customers?q=mohammed')).toMatchObject({ exactCount: 1 });
});

test('a sale is found by any of its items and by its customer', async () => {
  const items = await addItems('Cable', 'Case', 'Glass', 'Charger');
  const { id } = await owner.write('createCustomer', { name: 'Huda Saleh', phone: '0501234567' });
  await sell(items, id);
  await sell(items.slice(-1));
  expect(await namesFound('/sales', 'charger')).toEqual([null, 'Huda Saleh']);
  for (const typed of ['charger huda', '0501234567']) expect(await namesFound('/sales', typed)).toEqual(['Huda Saleh']);
});

test('orders and sales follow a merge or a change of customer', async () => {
  const [first, second] = [await takeIn(owner, 'Huda Saleh'), await takeIn(owner, 'Mona Haddad')];
  await sell(await addItems('Cable'), first.customerId);
  const kept = await owner.write('createCustomer', { name: 'Noor Aziz' });
  await owner.write('editCustomer', { id: first.customerId, phone: '0501234567' });
  await owner.write('mergeCustomer', { customerId: first.customerId, intoId: kept.id });
  await owner.write('editRepair', { repairId: second.id, customerId: kept.id });
  for (const [path, count] of Object.entries({ '/repairs': 2, '/sales': 1, '/customers': 1 })) {
    expect(await namesFound(path, 'aziz 4567')).toEqual(Array(count).fill('Noor Aziz'));
    expect(await namesFound(path, 'huda')).toEqual([]);
  }
  expect(await namesFound('/repairs', 'mona')).toEqual([]);
  expect(await owner.list('/customers?archived=true')).toEqual([]);
});

test('a customer who was deleted with no history is nowhere', async () => {
  const { id } = await owner.write('createCustomer', { name: 'Huda' });
  await owner.write('deleteCustomer', { id });
  expect((await owner.tryGet(`/customers/${id}`)).status).toBe(404);
  for (const query of ['', 'archived=true', 'archived=true&q=huda'])
    expect(await owner.list(`/customers?${query}`)).toEqual([]);
});

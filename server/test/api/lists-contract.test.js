import { randomUUID } from 'node:crypto';
import {
  addDays,
  comparerOf,
  dayOf,
  emptyTables,
  HOUR_MS,
  isLate,
  isLow,
  isoTime,
  isSearched,
  LISTED_TYPES,
  LISTS,
  NO_TECHNICIAN,
  oldestFirst,
  planList,
  recordsWhere,
  searchOver,
  tablesWith,
  wallClock,
} from '@repair-shop/core';
import { beforeAll, expect, test } from 'vitest';
import { openShop } from '../support/client';
import { allRecords, stagedServer, START } from '../support/stage';
import { idsOf } from './trade';

const NAMES = ['Mohammed', 'Mohammed Ali', 'Khalid Saad Al-Harbi', 'أحمد', 'فاطمة أحمد', 'José O’Brien', 'Ali 12'];
const DEVICES = [
  ['Samsung', 'Galaxy A52'],
  ['Samsung', 'S8+'],
  ['Apple', 'iPhone 12'],
  ['Apple', 'iPhone X'],
];
const ITEMS = ['Screen iPhone 12', 'S8+ battery', 'S8 battery', 'Screen', 'Cable 50%_off', 'شاشة آيفون'];
const SEARCHES = [
  ...['mohammed', 'ali', 'harbi khalid', 'احمد', "o'brien", 'samsung a52', 's8+', 'screen', 'iphone 12', 'iphone x'],
  ...['12', '#7', '050 123 4001', '4002', '7513', 'sku-2', 'شاشه', '%_', '"*', 'm', 'ali samsung galaxy'],
];
const ORDERS = 40;

const server = stagedServer();
let owner, tables;

let writes = 0;
/** Writes arrive out of the order they were made in, and some share a time, as when phones come back online. */
function write(action, input) {
  return owner.write(action, input, { at: isoTime(Date.parse(START) - ((writes++ * 7) % 23) * HOUR_MS) });
}

const nth = (list, index) => list[index % list.length];

async function addStock() {
  const categories = await owner.list('/categories');
  const add = (name, index, fields) => write('createItem', { name, categoryId: nth(categories, index).id, ...fields });
  const items = [];
  for (const [index, name] of ITEMS.entries()) {
    items.push(await add(name, index, { sku: `SKU-${index}`, priceCents: 50_00, qty: 50, minQty: index * 20 }));
    await add(name, index, { oneOff: true });
    const { id } = await add(name, index, { qty: 1, minQty: 2 });
    await write('editItem', { id, qtyDelta: -1 });
    await write('deleteItem', { id });
  }
  return items;
}

async function addOrders(customers, items, technicians) {
  const today = dayOf(START, owner.shop.timeZone);
  let delivered;
  for (let index = 0; index < ORDERS; index++) {
    const [brand, model] = nth(DEVICES, index);
    // The shop's clock shows 12:00.
    const promisedDate = nth([today, addDays(today, -1), today, null, addDays(today, 1)], index);
    const { id: repairId } = await write('createRepair', {
      customerId: nth(customers, index).id,
      brand,
      model,
      reportedFault: 'Dead',
      imei: `49015420323751${index % 9}`,
      technicianId: nth(technicians, index),
      promisedDate,
      promisedTime: promisedDate && nth(['11:59', '12:00', '12:01', null], index),
      comebackOf: index % 4 === 0 ? delivered : undefined,
    });
    const part = { repairId, itemId: nth(items, index).id, qty: 1 };
    if (index % 3 === 0) await write('wantPart', part);
    if (index % 8 === 0) await write('addPart', { ...part, unitPriceCents: 0 });
    if (index % 8 === 1) await write('addFinding', { repairId, area: 'screen', note: 'Cracked' });
    const status = nth(['received', 'ready', 'delivered', 'repairing', 'ready', 'cancelled', 'ready'], index);
    if (status === 'delivered') {
      await write('moveRepair', { repairId, status: 'ready' });
      delivered = (await write('moveRepair', { repairId, status, expectedTotalCents: 0, paidCents: 0 })).id;
    } else if (status !== 'received') await write('moveRepair', { repairId, status });
    if ([3, 4].includes(index % 7)) await write('holdRepair', { repairId, reason: 'rework' });
  }
}

async function addTrade(customers, items) {
  for (let index = 0; index < 12; index++) {
    const payType = nth(['cash', 'debt', 'installment'], index);
    await write('createSale', {
      payType,
      customerId: payType === 'cash' ? null : nth(customers, index).id,
      lines: items.slice(index % items.length).map(({ id }) => ({ id: randomUUID(), itemId: id, qty: 1 })),
      plan: payType === 'installment' ? { downCents: 1_00, ratePct: 0, count: 3, period: 'week' } : undefined,
    });
    await write('createExpense', { category: 'Rent', amountCents: 1_00, date: `2027-03-0${1 + ((index * 5) % 7)}` });
  }
}

beforeAll(async () => {
  owner = await openShop(server);
  const customers = [];
  for (const [index, name] of [...NAMES, ...NAMES].entries())
    customers.push(await write('createCustomer', { name, phone: `05012340${String(index % 9).padStart(2, '0')}` }));
  const [erased, archived, ...regulars] = customers;
  const items = await addStock();
  await addOrders(regulars.slice(1), items, [null, owner.member.id, (await owner.invite()).member.id]);
  await addTrade(regulars, items);
  const lines = [{ id: randomUUID(), itemId: items[0].id, qty: 1 }];
  await write('createSale', { customerId: archived.id, payType: 'cash', lines });
  for (const { id } of [erased, archived]) await write('deleteCustomer', { id });
  await write('mergeCustomer', { customerId: regulars[1].id, intoId: regulars[5].id });
  await write('editCustomer', { id: regulars[2].id, name: 'Ali' });
  tables = Object.entries(await allRecords(server, owner.shop.id)).reduce(
    (filled, [type, records]) => tablesWith(filled, type, records),
    emptyTables(),
  );
});

function onDevice(type, request) {
  const { where, sort, query } = planList(type, request, wallClock(START, owner.shop.timeZone));
  const sorted = recordsWhere(tables[type], where).sort(comparerOf(sort));
  return idsOf(query ? searchOver(tables, sorted)(query) : sorted);
}

async function onServer(type, { filters, ...rest }, limit) {
  const found = [];
  for (let cursor; cursor !== null;) {
    const params = Object.entries({ ...filters, ...rest, limit, cursor }).filter(([, value]) => value !== undefined);
    const page = await owner.get(`/${LISTS[type].path}?${new URLSearchParams(params)}`);
    found.push(...idsOf(page.items));
    cursor = page.nextCursor;
  }
  return found;
}

function valuesOf(type, name) {
  if (LISTS[type].filters[name].schema.type === 'boolean') return [true, false];
  const held = new Set(onDevice(type, {}).map((id) => tables[type].get(id)[name]));
  const values = [...held].filter(Boolean);
  return name === 'status' ? values : [values[0], ...(name === 'technicianId' ? [NO_TECHNICIAN] : [])];
}

/** Each filter with each sort, with a search and without; and each search with each sort. */
function requestsOf(type) {
  const { filters = {}, sorts = {} } = LISTS[type];
  const searches = isSearched(type) ? SEARCHES : [];
  const common = isSearched(type) ? [undefined, type === 'item' ? 'screen' : 'ali', '12'] : [undefined];
  const filtered = Object.keys(filters).flatMap((name) =>
    valuesOf(type, name).flatMap((value) => common.map((q) => ({ q, filters: { [name]: value } }))),
  );
  return [undefined, ...Object.keys(sorts)].flatMap((sort) =>
    [{}, ...searches.map((q) => ({ q })), ...filtered].map((request) => ({ ...request, sort })),
  );
}

test.each(LISTED_TYPES)('every filter, sort and search of %s gives the same on a device and in SQL', async (type) => {
  const tried = new Set();
  for (const request of requestsOf(type)) {
    const expected = onDevice(type, request);
    const thirdOfThem = Math.ceil((expected.length + 1) / 3);
    expect(await onServer(type, request, thirdOfThem), JSON.stringify(request)).toEqual(expected);
    if (expected.length > 0) tried.add(Object.keys(request.filters ?? { none: true })[0]);
  }
  expect([...tried]).toEqual(['none', ...Object.keys(LISTS[type].filters ?? {})]);
});

test.each([
  ['repair', 'late', (repair) => isLate(repair, START, owner.shop.timeZone)],
  ['item', 'lowStock', isLow],
])("the %s filter %s finds just those that a screen's rows mark", async (type, filter, isMarked) => {
  const marked = idsOf(tables[type].values().filter(isMarked));
  expect((await onServer(type, { filters: { [filter]: true } })).sort()).toEqual(marked.sort());
});

test('no archived item is low', async () => {
  expect(await owner.list('/items?lowStock=true&archived=true')).toEqual([]);
});

test("an order's timeline follows the time of its events, however they arrived", async () => {
  for (const { id } of tables.repair.values()) {
    const timeline = idsOf(tables.repairEvent.find({ repairId: id }).sort(oldestFirst));
    expect(idsOf((await owner.get(`/repairs/${id}`)).events)).toEqual(timeline);
    expect(onDevice('repairEvent', { filters: { repairId: id } }).reverse()).toEqual(timeline);
  }
});

import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { TINY_PNG } from '../../../core/test/support/random-writes';
import { call } from '../support/client';
import { START, stagedServer } from '../support/stage';
import { idsOf, openTrade, outcome } from './trade';

const server = stagedServer();
let owner;
beforeEach(async () => void (owner = await openTrade(server)));

describe('idempotency', () => {
  test('Add part sent twice at once is one line and one movement, with one answer', async () => {
    const { id: repairId } = await owner.takeIn();
    const key = randomUUID();
    const add = (qty) => owner.tryWrite('addPart', { repairId, itemId: owner.item.id, qty }, { key });
    const [first, second] = await Promise.all([add(1), add(1)]);
    expect([first.status, second.body]).toEqual([201, first.body]);
    expect(outcome(await add(2))).toEqual([422, 'key_reused']);
    expect([(await owner.get(`/repairs/${repairId}`)).parts.length, await owner.stock()]).toEqual([1, 2]);
  });

  test('a refusal is not remembered, and uses up no order number', async () => {
    const [key, customerId] = [randomUUID(), randomUUID()];
    await expect(owner.takeIn({ customerId }, { key })).rejects.toThrow('404');
    await owner.write('createCustomer', { id: customerId, name: 'Sara' });
    expect((await owner.takeIn({ customerId }, { key })).number).toBe(1);
    await expect(owner.takeIn({ id: key })).rejects.toThrow('id_taken');
    const numbers = (await Promise.all([1, 2, 3].map(() => owner.takeIn()))).map(({ number }) => number);
    expect(numbers.sort()).toEqual([2, 3, 4]);
  });

  test('a write needs a key and a time, and a time ahead is capped at now', async () => {
    const send = (body, headers) =>
      call(server.url, 'POST', `/shops/${owner.shop.id}/customers`, {
        token: owner.token,
        body: { id: randomUUID(), name: 'Sara', ...body },
        headers,
      });
    const keyed = { 'idempotency-key': randomUUID() };
    expect((await send({ updatedAt: START })).body.fields).toHaveProperty('Idempotency-Key');
    expect((await send({}, keyed)).body.fields).toHaveProperty('updatedAt');
    expect((await send({ updatedAt: '2030-01-01T00:00:00Z' }, keyed)).body.record.createdAt).toBe(START);
  });
});

describe('conflicts', () => {
  const edit = async (fields, minute) => {
    server.travel('2027-03-10T09:30:00Z');
    return (
      await owner.tryWrite('editCustomer', { id: owner.customer.id, ...fields }, { at: `2027-03-10T09:${minute}:00Z` })
    ).body;
  };

  test('edits to different fields both survive, with the flag', async () => {
    expect((await edit({ name: 'Ahmed', baseVersion: 1 }, 10)).conflict).toBe(false);
    expect(await edit({ notes: 'VIP', baseVersion: 1 }, 20)).toMatchObject({
      conflict: true,
      lostValues: [],
      record: { name: 'Ahmed', notes: 'VIP' },
    });
  });

  test.each([
    [10, 20],
    [20, 10],
  ])('on one field the later wins and the loser is named, sent at %i then %i', async (first, second) => {
    await edit({ name: `At ${first}`, baseVersion: 1 }, first);
    expect(await edit({ name: `At ${second}`, baseVersion: 1 }, second)).toMatchObject({
      conflict: true,
      record: { name: 'At 20' },
      lostValues: [{ field: 'name', lost: 'At 10', kept: 'At 20' }],
    });
  });

  test('with no base version, only an edit made later is a conflict', async () => {
    await edit({ name: 'A' }, 15);
    expect([(await edit({ name: 'B' }, 10)).conflict, (await edit({ name: 'C' }, 20)).conflict]).toEqual([true, false]);
  });
});

describe('lists', () => {
  test('pages are newest first, 50 by default and 200 at most, and lose nothing as records arrive', async () => {
    const made = [owner.customer];
    for (let count = 0; count < 204; count++) made.push(await owner.write('createCustomer', { name: `Name ${count}` }));
    const first = await owner.get('/customers?limit=999');
    await owner.write('createCustomer', { name: 'Newcomer' });
    const rest = await owner.get(`/customers?cursor=${first.nextCursor}`);
    expect([first.items.length, rest.nextCursor, (await owner.list('/customers')).length]).toEqual([200, null, 50]);
    expect(idsOf([...first.items, ...rest.items])).toEqual(idsOf(made).reverse());
  });

  test.each([
    '/repairs?cursor=x',
    '/alerts?cursor=x',
    '/changes?since=x',
    '/changes?since=00000000.1',
    '/changes?wait=11',
    '/repairs?status=lost',
    '/items?limit=0',
    '/reports',
    '/reports?day=2027-02-30',
  ])('%s gets 422', async (path) => {
    const { status, body } = await owner.tryGet(path);
    expect([status, Object.keys(body.fields).length]).toEqual([422, 1]);
  });
});

test('422 names each field, and nothing is saved', async () => {
  const customerId = owner.customer.id;
  const { cursor } = await owner.get('/snapshot');
  for (const [action, input, fields] of [
    ['createRepair', { customerId, brand: ' ', reportedFault: 'x'.repeat(2001) }, ['brand', 'model', 'reportedFault']],
    [
      'createRepair',
      { ...owner.intake, number: 7, colour: 'red', laborCents: 1.5 },
      ['colour', 'laborCents', 'number'],
    ],
    ['createCustomer', { name: 'Sara', phone: '05012' }, ['phone']],
    ['createDebt', { customerId, amountCents: 0 }, ['amountCents']],
    ['recordPayment', { customerId, amountCents: 0 }, ['amountCents']],
    ['createExpense', { category: 'Rent', amountCents: 0 }, ['amountCents']],
    ['createSale', owner.cart(4), ['lines.0.qty']],
    [
      'editShop',
      { currency: 'XYZ', timeZone: 'Mars', fontScale: 2, country: 'ZZ' },
      ['country', 'currency', 'fontScale', 'timeZone'],
    ],
    ['setLogo', { base64: 'bm90IGEgcGljdHVyZQ==' }, ['base64']],
  ]) {
    const { status, body } = await owner.tryWrite(action, input);
    expect([status, Object.keys(body.fields).sort()]).toEqual([422, fields]);
  }
  expect(await owner.list(`/changes?since=${cursor}`)).toEqual([]);
  expect((await owner.tryWrite('createCustomer', { name: 'x'.repeat(600_000) })).status).toBe(413);
});

test('the logo can be set, read and removed', async () => {
  await owner.write('setLogo', { base64: TINY_PNG });
  const { headers, body } = await owner.tryGet('/logo');
  expect([headers.get('content-type'), body.toString('base64')]).toEqual(['image/png', TINY_PNG]);
  await owner.write('removeLogo');
  expect((await owner.tryGet('/logo')).status).toBe(404);
});

describe('the change feed', () => {
  test('small pages give the same changes as one, each naming its write, deletions included', async () => {
    const key = randomUUID();
    await owner.takeIn({ depositCents: 10_00 });
    const { id } = await owner.addItem({ name: 'Mistake', qty: 0 });
    await owner.write('deleteItem', { id }, { key });
    const paged = [];
    for (let page = { more: true }; page.more; paged.push(...page.items))
      page = await owner.get(`/changes?limit=2${page.nextCursor ? `&since=${page.nextCursor}` : ''}`);
    expect(paged).toEqual(await owner.list('/changes'));
    expect(paged.at(-1)).toMatchObject({ type: 'item', id, deleted: true, record: null, writeKey: key });
  });

  test('a wait ends with the news, or with the same cursor if there is none', async () => {
    const { cursor } = await owner.get('/snapshot');
    expect(await owner.get(`/changes?since=${cursor}&wait=0.05`)).toMatchObject({ items: [], nextCursor: cursor });
    const waiting = owner.list(`/changes?since=${cursor}&wait=10`);
    await owner.get('');
    const { id } = await owner.write('createCustomer', { name: 'Sara' });
    expect(idsOf(await waiting)).toEqual([id]);
  });

  test('a snapshot holds whole orders and says which pending writes it holds', async () => {
    const key = randomUUID();
    await owner.takeIn({ depositCents: 10_00 }, { key });
    const { records, appliedKeys } = await owner.get(`/snapshot?pending=${randomUUID()},${key}`);
    expect(appliedKeys).toEqual([key]);
    expect(records).toMatchObject((await owner.get(`/repairs/${key}/bundle`)).records);
    expect([records.repairEvent.length, records.payment.length]).toEqual([2, 1]);
  });
});

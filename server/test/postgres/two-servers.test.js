import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '../../src/store/postgres';
import { call, clientFor, openShop, PASSWORD } from '../support/client';
import { newPostgresUrl } from '../support/databases';
import { SampleShop } from '../support/samples';
import { startServer } from '../support/server';

const startTogether = (url, count) =>
  Promise.all(Array.from({ length: count }, () => startServer({ database: openPostgres(url) })));
const closeAll = (list) => Promise.all(list.map((server) => server.close()));
const servers = await startTogether(await newPostgresUrl(), 2);
afterAll(() => closeAll(servers));

async function sharedShop() {
  const owner = await openShop(servers[0]);
  const clients = servers.map((server) => clientFor(server, owner));
  const atOnce = (count, ask) => Promise.all(Array.from({ length: count }, (_, n) => ask(clients[n % 2], n)));
  return { shop: new SampleShop(owner), clients, atOnce };
}
const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;

test('servers that start together on an empty database migrate it once', async () => {
  const many = await startTogether(await newPostgresUrl(), 5);
  onTestFinished(() => closeAll(many));
  const owners = await Promise.all(many.map((server) => openShop(server)));
  for (const owner of owners) expect((await clientFor(many[0], owner).get('/categories')).items).toHaveLength(3);
});

test('sales and repairs on both never take more than is in stock', async () => {
  const { shop, atOnce } = await sharedShop();
  const [{ id: itemId }, repairId] = [await shop.make('createItem', { qty: 7 }), await shop.repairId()];
  const answers = await atOnce(40, (client, n) =>
    n % 4 < 2
      ? client.tryWrite('addPart', { repairId, itemId, qty: 1 })
      : client.tryWrite('createSale', { payType: 'cash', lines: [{ id: crypto.randomUUID(), itemId, qty: 1 }] }),
  );
  expect([countOf(answers, 201), countOf(answers, 422)]).toEqual([7, 33]);
  expect((await shop.client.get(`/items/${itemId}`)).qty).toBe(0);
});

test('order numbers have no repeat and no gap, though some orders are refused', async () => {
  const { shop, atOnce } = await sharedShop();
  const taken = await shop.make('createRepair');
  const answers = await atOnce(60, async (client, n) =>
    client.tryWrite('createRepair', { ...(await shop.input('createRepair')), ...(n % 3 === 0 && { id: taken.id }) }),
  );
  const numbers = answers.flatMap(({ body }) => body.record?.number ?? []).sort((a, b) => a - b);
  expect(numbers).toEqual(Array.from({ length: 40 }, (_, index) => index + 2));
});

test('a write that is sent to both at once is carried out once', async () => {
  const { shop, atOnce } = await sharedShop();
  const [input, sent] = [await shop.input('adjustStock'), { key: crypto.randomUUID(), at: new Date().toISOString() }];
  const answers = await atOnce(10, (client) => client.tryWrite('adjustStock', input, sent));
  expect(countOf(answers, 201)).toBe(10);
  expect((await shop.client.get(`/stock-movements?itemId=${input.itemId}`)).items).toHaveLength(2);
});

test('an e-mail that signs up on both at once gets one account', async () => {
  const body = { email: 'twice@example.com', password: PASSWORD };
  const answers = await Promise.all(servers.map(({ url }) => call(url, 'POST', '/auth/signup', { body })));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 422]);
});

test.each(['as they started', 'after the database dropped them'])("they wake each other's feeds %s", async (when) => {
  const { clients } = await sharedShop();
  const { sql: db } = servers[0].database.direct;
  const listeners = sql`from pg_stat_activity where datname = current_database() and query like 'listen %'`;
  if (when.includes('dropped')) await sql`select pg_terminate_backend(pid, 5000) ${listeners}`.execute(db);
  await expect
    .poll(async () => (await sql`select pid ${listeners}`.execute(db)).rows, { timeout: 10_000 })
    .toHaveLength(2);

  for (const [writer, watcher] of [clients, clients.toReversed()]) {
    const waiting = watcher.get(`/changes?wait=10&since=${(await watcher.get('/snapshot')).cursor}`);
    await sleep(200);
    const { id } = await writer.write('createCustomer', { name: 'Huda' });
    const woken = await Promise.race([waiting, sleep(8000, 'not woken', { ref: false })]);
    expect(woken).toMatchObject({ items: [{ id }] });
  }
});

import { afterAll, expect, test } from 'vitest';
import { resetPassword } from '../../src/auth/operator';
import { call, openShop, PASSWORD } from '../support/client';
import { everyRow } from '../support/databases';
import { SampleShop } from '../support/samples';
import { startServer } from '../support/server';

const PASSCODE = 'pattern-zigzag';
const log = [];
const server = await startServer({ errorLog: { write: (line) => log.push(line) } });
afterAll(() => server.close());

const post = (path, body, token) => call(server.url, 'POST', path, { body, token });
const signIn = (email, password) => post('/auth/signin', { email, password });
const readShop = ({ shop, token }) => call(server.url, 'GET', `/shops/${shop.id}`, { token });

async function expectSignedOut(session) {
  expect((await readShop(session)).status).toBe(401);
  expect((await post('/auth/refresh', { refreshToken: session.refreshToken })).status).toBe(401);
}

test('passwords, tokens and invite codes are stored only as hashes', async () => {
  const owner = await openShop(server);
  const { code } = (await post('/members/invite', { name: 'Sami', role: 'staff' }, owner.token)).body;
  const rows = await everyRow(server.database);
  const stored = JSON.stringify(rows).toLowerCase();
  for (const secret of [PASSWORD, owner.token, owner.refreshToken, code, code.replaceAll('-', '')])
    expect(stored).not.toContain(secret.toLowerCase());
  expect(rows.invite).toHaveLength(1);
  expect(rows.account[0].passwordHash).toMatch(/^\$argon2id\$/);
});

test('a passcode is stored in one place, and in none once the order closes', async () => {
  const shop = new SampleShop(await openShop(server));
  const holders = async () =>
    Object.entries(await everyRow(server.database)).flatMap(([table, rows]) =>
      JSON.stringify(rows).includes(PASSCODE) ? table : [],
    );
  const repair = await shop.make('createRepair', { passcodeNote: PASSCODE });
  expect(await holders()).toEqual(['passcode']);
  await shop.client.write('moveRepair', { repairId: repair.id, status: 'cancelled' });
  expect(await holders()).toEqual([]);
});

test('changing the password signs out the other devices', async () => {
  const owner = await openShop(server);
  const otherDevice = (await signIn(owner.email, PASSWORD)).body;
  const changed = await post('/auth/password', { password: PASSWORD, newPassword: 'a new long one' }, owner.token);
  await expectSignedOut(otherDevice);
  expect((await readShop(changed.body)).status).toBe(200);
  expect((await signIn(owner.email, PASSWORD)).status).toBe(401);
});

test('resetting the password also ends the sessions that were being started or renewed just then', async () => {
  const owner = await openShop(server);
  const answers = [];
  let reset = false;
  const keep = async (ask) => {
    while (!reset) answers.push(await ask());
  };
  const renew = () => post('/auth/refresh', { refreshToken: owner.refreshToken });
  const asking = [
    keep(() => signIn(owner.email, PASSWORD)),
    keep(() => signIn(owner.email, PASSWORD)),
    keep(renew),
    keep(renew),
  ];
  await signIn(owner.email, PASSWORD);
  const password = await resetPassword(server.database, owner.email);
  reset = true;
  await Promise.all(asking);
  for (const session of [owner, ...answers.filter(({ status }) => status === 200).map(({ body }) => body)])
    await expectSignedOut(session);
  expect((await signIn(owner.email, password)).status).toBe(200);
});

test('a server error is logged without the token, password, passcode or search that caused it', async () => {
  const shop = new SampleShop(await openShop(server));
  const { client } = shop;
  const input = { ...(await shop.input('createRepair')), passcodeNote: PASSCODE };
  const { schema } = server.database.direct.sql;
  const tables = ['passcode', 'account', 'customer'];
  const statuses = [];
  const asks = [
    () => client.tryWrite('createRepair', input),
    () => signIn(client.email, PASSWORD),
    () => client.tryGet('/customers?q=0501234567'),
  ];
  for (const [index, table] of tables.entries()) {
    await schema.alterTable(table).renameTo('hidden').execute();
    const { status, body } = await asks[index]();
    statuses.push([status, body.message]);
    await schema.alterTable('hidden').renameTo(table).execute();
  }
  expect(statuses).toEqual(tables.map(() => [500, 'The server could not do this. Try again']));
  expect(log).toHaveLength(tables.length);
  for (const secret of [client.token, PASSWORD, PASSCODE, '0501234567']) expect(log.join()).not.toContain(secret);
});

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { Agent, request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { freePort } from '../../../scripts/lib/ports.mjs';
import { build } from '../../../scripts/lib/targets.mjs';
import { migrate } from '../../src/store/migrate';
import { call, clientFor, openShop } from '../support/client';
import { cleanUp, outputOf, runCommand, signInPrinted, spawnServer, tempFolder } from '../support/command';
import { newSettings, openFor } from '../support/databases';
import { SampleShop } from '../support/samples';

beforeAll(() => build(['server']));
afterEach(cleanUp);

const signIn = (server, body) => call(server.url, 'POST', '/auth/signin', { body });

test('--help names every command and setting', async () => {
  const help = await outputOf(['--help']);
  const names =
    'serve demo --repairs --seed plan reset-password backup restore --keep-numbers PORT HOST DATA_DIR DATABASE_URL RATE_LIMIT TRUST_PROXY';
  for (const name of names.split(' ')) expect(help.split(/\s+/)).toContain(name);
});

test('demo, plan, reset-password, backup and restore work beside a running server', async () => {
  const settings = await newSettings();
  const server = await spawnServer(settings);
  const demo = signInPrinted(await outputOf(['demo', '--repairs', '15', '--seed', '3'], settings));
  const owner = clientFor(server, (await signIn(server, demo)).body);
  expect((await owner.get('/repairs')).items).toHaveLength(15);

  await outputOf(['plan', demo.email.toUpperCase(), 'expired'], settings);
  expect((await owner.tryWrite('createCustomer', { name: 'Huda' })).status).toBe(402);
  await outputOf(['plan', demo.email, 'active'], settings);
  expect((await owner.tryWrite('createCustomer', { name: 'Huda' })).status).toBe(201);

  const { password } = signInPrinted(await outputOf(['reset-password', demo.email], settings));
  expect([(await owner.tryGet('')).status, (await signIn(server, demo)).status]).toEqual([401, 401]);

  const file = join(tempFolder(), 'shop.backup');
  await outputOf(['backup', file], settings);
  expect((await call(server.url, 'GET', '/health')).body.lastBackupAt).toEqual(expect.any(String));
  async function nextNumberAfter(...args) {
    const elsewhere = await newSettings();
    await outputOf(args, elsewhere);
    const moved = await spawnServer(elsewhere);
    const shop = new SampleShop(clientFor(moved, (await signIn(moved, { ...demo, password })).body));
    return (await shop.make('createRepair')).number;
  }
  expect(await nextNumberAfter('restore', file)).toBe(1016);
  expect(await nextNumberAfter('restore', file, '--keep-numbers')).toBe(16);
  expect(statSync(file).mode & 0o777).toBe(0o600);
});

test('the data folder and its files are private to their user', async () => {
  const DATA_DIR = join(tempFolder(), 'data');
  await openShop(await spawnServer({ DATA_DIR }));
  const modes = ['', ...readdirSync(DATA_DIR)].map((name) => statSync(join(DATA_DIR, name)).mode & 0o777);
  expect(modes).toEqual([0o700, 0o600, 0o600, 0o600, 0o600]);
});

describe('one clear line', () => {
  async function expectLine(args, settings, line) {
    const { code, stdout, stderr } = await runCommand(args, settings);
    expect([code, stdout, stderr.trimEnd().split('\n')]).toEqual([1, '', [expect.stringMatching(line)]]);
    return stderr;
  }

  test('for a port in use', async () => {
    const { port } = new URL((await spawnServer()).url);
    await expectLine([], { ...(await newSettings()), PORT: port }, `^Port ${port} is in use.* PORT`);
  });

  test('for a second server on one SQLite folder, until the first is killed', async () => {
    const settings = { DATA_DIR: tempFolder() };
    const first = await spawnServer(settings);
    await expectLine([], settings, `^Another server is already using ${settings.DATA_DIR}`);
    const owner = await openShop(first);
    await first.stop('SIGKILL');
    expect((await clientFor(await spawnServer(settings), owner).get('')).name).toBe('Noor Mobile');
  });

  test('for a data folder that cannot be written', async () => {
    const file = join(tempFolder(), 'file');
    writeFileSync(file, '');
    await expectLine([], { DATA_DIR: join(file, 'data') }, /^The data folder .* cannot be used .* DATA_DIR/);
  });

  test('for a database from a newer release', async () => {
    const settings = await newSettings();
    const database = openFor(settings);
    await migrate(database);
    await database.write(async (connection) => connection.insert('migration', { version: 1000 }));
    await database.close();
    await expectLine([], settings, /^This database is from a newer release/);
  });

  test('for a PostgreSQL that is not there, without its password', async () => {
    const DATABASE_URL = `postgres://shop:hunter2@127.0.0.1:${await freePort()}/shop`;
    expect(await expectLine([], { DATABASE_URL }, /^PostgreSQL cannot be reached/)).not.toContain('hunter2');
  });

  test.each([
    [[], { PORT: 'eighty' }, /^PORT is not valid/],
    [[], { TRUST_PROXY: 'nginx' }, /^TRUST_PROXY is not valid/],
    [['bakup'], {}, /^There is no command "bakup"/],
    [['demo', '--repairs', 'many'], {}, /Use a whole number/],
    [['plan', 'nobody@example.com', 'active'], {}, /^No account has the e-mail/],
    [['backup', 'nowhere/file'], {}, /^There is nothing to back up/],
    [['restore', 'nowhere/file'], {}, /does not exist/],
  ])('for %j with %j', expectLine);
});

test('SIGTERM finishes the requests in flight, takes no more, and exits', async () => {
  const settings = await newSettings();
  const server = await spawnServer(settings);
  const owner = await openShop(server);
  const waiting = owner.tryGet(`/changes?wait=10&since=${(await owner.get('/changes')).nextCursor}`);
  const id = randomUUID();
  const saving = request(`${server.url}/shops/${owner.shop.id}/customers`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${owner.token}`,
      'content-type': 'application/json',
      'idempotency-key': id,
      expect: '100-continue',
    },
  });
  await once(saving, 'continue');
  await owner.get('');

  const stopped = server.stop('SIGTERM');
  expect((await waiting).status).toBe(200);
  await expect
    .poll(() =>
      fetch(`${server.url}/health`).then(
        ({ ok }) => ok,
        () => false,
      ),
    )
    .toBe(false);
  saving.end(JSON.stringify({ id, name: 'Huda', updatedAt: new Date().toISOString() }));
  const [response] = await once(saving, 'response');
  expect([response.statusCode, (await json(response)).record.name]).toEqual([201, 'Huda']);
  expect((await stopped).code).toBe(0);
  expect((await clientFor(await spawnServer(settings), owner).get(`/customers/${id}`)).name).toBe('Huda');
});

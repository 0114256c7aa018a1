import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS } from '@repair-shop/core';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { backUp } from '../../src/backup/backup';
import { restore } from '../../src/backup/restore';
import { addDemoShop } from '../../src/demo/demo';
import { openSqlite } from '../../src/store/sqlite';
import { call, clientFor, openShop } from '../support/client';
import { cleanUp, tempFolder } from '../support/command';
import { everyRow, newDatabase, newSettings, openFor, POSTGRES_URL } from '../support/databases';
import { photoOfSize } from '../support/pictures';
import { SampleShop } from '../support/samples';
import { startServer } from '../support/server';

const KINDS = { SQLite: () => openSqlite(join(tempFolder(), 'shop.sqlite')), PostgreSQL: newDatabase };
const routes = POSTGRES_URL
  ? [
      ['SQLite', 'PostgreSQL'],
      ['PostgreSQL', 'PostgreSQL'],
      ['PostgreSQL', 'SQLite'],
    ]
  : [['SQLite', 'SQLite']];
const newFile = () => join(tempFolder(), 'shop.backup');
const withoutEpochs = ({ backup: _notedAfterwards, ...rows }) => ({
  ...rows,
  counter: rows.counter.map(({ epoch, ...counter }) => counter),
});
afterAll(cleanUp);

async function serving(database) {
  const server = await startServer({ database: await database });
  onTestFinished(() => server.close());
  return server;
}

async function backedUpShop() {
  const [server, file] = [await serving(), newFile()];
  await new SampleShop(await openShop(server)).fill();
  await backUp(server.database, file);
  return { server, file };
}

test.each(routes)('a backup of %s restores every row into %s, and the shop carries on', async (from, to) => {
  const old = await serving(KINDS[from]());
  await addDemoShop(old.database, { repairs: 120 });
  const { client: owner } = await new SampleShop(await openShop(old, { fontScale: 1.15 })).fill();
  await owner.write('createExpense', { category: 'Large', amountCents: 999_999_999_999 });
  await old.app.inject({
    method: 'POST',
    url: '/members/invite',
    headers: { authorization: `Bearer ${owner.token}` },
    body: { name: 'Sami', role: 'staff' },
  });
  const [last] = await owner.list('/repairs');
  const bytes = photoOfSize(20_000);
  const photo = await owner.write('addPhoto', { repairId: last.id }, { bytes });
  const { nextCursor: cursor } = await owner.get('/changes');
  const file = newFile();
  await backUp(old.database, file);

  const restored = await serving(KINDS[to]());
  expect(await restore(restored.database, file, { keepNumbers: true })).toEqual({ shops: 2, photosMissing: 0 });
  const rows = await everyRow(old.database);
  expect(Object.keys(rows).filter((table) => rows[table].length === 0)).toEqual([]);
  expect(withoutEpochs(await everyRow(restored.database))).toEqual(withoutEpochs(rows));

  const same = clientFor(restored, owner);
  for (const path of ['/repairs?q=احمد', '/customers?q=الغامدي', '/items?q=scr']) {
    const found = await same.get(path);
    expect(found.items).not.toEqual([]);
    expect(found).toEqual(await owner.get(path));
  }
  expect((await same.tryGet(`/changes?since=${cursor}`)).body.code).toBe('bad_cursor');
  expect((await same.get(`/repairs/${last.id}/photos/${photo.id}`)).equals(bytes)).toBe(true);
  expect((await new SampleShop(same).make('createRepair')).number).toBe(last.number + 1);
  await openShop(restored);
});

test('a number that was printed after the backup is not given again', async () => {
  const [old, restored, file] = [await serving(), await serving(), newFile()];
  const shop = new SampleShop(await openShop(old));
  await shop.make('createRepair');
  await backUp(old.database, file);
  expect((await shop.make('createRepair')).number).toBe(2);
  await restore(restored.database, file);
  expect((await new SampleShop(clientFor(restored, shop.client)).make('createRepair')).number).toBe(1002);
});

test('/health gives the last good backup, and warns after two days without one', async () => {
  const server = await serving();
  const healthAfter = async (ms) => {
    server.clockOffset = ms;
    return (await call(server.url, 'GET', '/health')).body;
  };
  await openShop(server);
  expect(await healthAfter(2 * DAY_MS - HOUR_MS)).toEqual({ ok: true, lastBackupAt: null, backupOverdue: false });
  await expect(backUp(server.database, join(newFile(), 'nowhere'))).rejects.toThrow('could not be written');
  expect(await healthAfter(2 * DAY_MS + HOUR_MS)).toEqual({ ok: true, lastBackupAt: null, backupOverdue: true });

  await backUp(server.database, newFile());
  const before = new Date().toISOString();
  await backUp(server.database, newFile());
  const { lastBackupAt, backupOverdue } = await healthAfter(2 * DAY_MS - HOUR_MS);
  expect([lastBackupAt >= before, backupOverdue]).toEqual([true, false]);
  expect(await healthAfter(2 * DAY_MS + HOUR_MS)).toEqual({ ok: true, lastBackupAt, backupOverdue: true });
});

test('a backup taken among writes holds each of them whole or not at all', async () => {
  const settings = await newSettings();
  const [server, beside, file] = [await serving(openFor(settings)), openFor(settings), newFile()];
  const shop = new SampleShop(await openShop(server));
  await shop.make('addPart');
  let done = false;
  const writing = (async () => {
    while (!done) await shop.make('addPart');
  })();
  await backUp(beside, file).finally(() => (done = true));
  await Promise.all([writing, beside.close()]);

  const copy = await serving();
  await restore(copy.database, file);
  const { counter, write, item, stockMovement, repairPart } = await everyRow(copy.database);
  expect(counter[0].position).toBe(write.at(-1).position);
  expect(item[0].qty).toBe(stockMovement.reduce((total, { qtyDelta }) => total + qtyDelta, 0));
  expect(repairPart).toHaveLength(stockMovement.length - 1);
});

describe('refusals', () => {
  test('a backup overwrites nothing', async () => {
    const { server, file } = await backedUpShop();
    await expect(backUp(server.database, file)).rejects.toThrow('already exists');
    expect(readdirSync(join(file, '..'))).toEqual(['shop.backup']);
  });

  test('a restore leaves a database that has shops as it is', async () => {
    const { server, file } = await backedUpShop();
    const before = await everyRow(server.database);
    await expect(restore(server.database, file)).rejects.toThrow('already has shops');
    expect(await everyRow(server.database)).toEqual(before);
  });

  test.each([
    ['empty', () => ''],
    ['some other file', () => 'name,phone\n'.repeat(100)],
    ['cut short', (bytes) => bytes.subarray(0, bytes.length / 2)],
    ['overwritten in the middle', (bytes) => bytes.fill(7, bytes.length / 2, bytes.length / 2 + 20_000)],
  ])('a backup that is %s restores nothing', async (_what, spoil) => {
    const { file } = await backedUpShop();
    writeFileSync(file, spoil(readFileSync(file)));
    const { database } = await serving();
    await expect(restore(database, file)).rejects.toThrow('is not a Repair Shop backup, or is damaged');
    expect(Object.values(await everyRow(database)).flat()).toEqual([]);
  });

  test('a backup from a newer release says so', async () => {
    const { file } = await backedUpShop();
    const newer = openSqlite(file);
    await newer.write(async (connection) => connection.insert('migration', { version: 1000 }));
    await newer.close();
    await expect(restore((await serving()).database, file)).rejects.toThrow('is from a newer release');
  });
});

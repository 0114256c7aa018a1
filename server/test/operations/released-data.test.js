import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { emptyTables, SEARCHED_TYPES, searchTextIn, tablesWith, tallied } from '@repair-shop/core';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { backUp } from '../../src/backup/backup';
import { copyTables, tablesOf } from '../../src/backup/copy';
import { restore } from '../../src/backup/restore';
import { migrate, MIGRATIONS, schemaVersion } from '../../src/store/migrate';
import { openSqlite } from '../../src/store/sqlite';
import { signIn } from '../support/client';
import { cleanUp, tempFolder } from '../support/command';
import { everyRow, newDatabase } from '../support/databases';
import { SampleShop } from '../support/samples';
import { startServer } from '../support/server';
import { allRecords } from '../support/stage';

afterEach(cleanUp);

/** The file's rows in a database of this project's kind, as its release would have left them. */
async function unmigrated(file) {
  const [released, database] = [openSqlite(file), await newDatabase()];
  await migrate(database, MIGRATIONS.slice(0, await schemaVersion(released)));
  await database.write(async (to) => copyTables(await tablesOf(released.direct), released.direct, to));
  await released.close();
  return database;
}

async function restored(file) {
  const server = await startServer();
  await restore(server.database, file, { keepNumbers: true });
  return server;
}

const WAYS_IN = {
  'as the data folder': (file) => startServer({ database: openSqlite(file) }),
  'in place': async (file) => startServer({ database: await unmigrated(file) }),
  'as a backup': restored,
  async 'as a backup that this release made before migrating'(file) {
    const database = await unmigrated(file);
    await backUp(database, `${file}.backup`).finally(() => database.close());
    return restored(`${file}.backup`);
  },
};

const fixture = (name) => gunzipSync(readFileSync(new URL(`../fixtures/${name}.gz`, import.meta.url)));

function releasedFile(release) {
  const file = join(tempFolder(), 'shop.sqlite');
  writeFileSync(file, fixture(`${release}.sqlite`));
  return file;
}

async function ownerOn(server) {
  onTestFinished(() => server.close());
  return signIn(server, 'owner@example.com');
}

// Never write a fixture again. Each release that migrates adds a shop of its own to `DEMO_SHOPS`.
const RELEASES = ['0.1.0', '0.1.1'];
const CASES = RELEASES.flatMap((release) => Object.keys(WAYS_IN).map((way) => [release, way]));

test.each(CASES)('a database of release %s opens %s', async (release, way) => {
  const owner = await ownerOn(await WAYS_IN[way](releasedFile(release)));
  const [withPart, withDeposit] = (await owner.get('/repairs?q=احمد')).items;
  expect(withPart.customerName).toBe('أحمد الغامدي');
  expect(await owner.get(`/repairs/${withPart.id}`)).toMatchObject({
    number: 2,
    findings: [{ area: 'screen' }],
    totals: { partsCostCents: 3000, totalCents: 15_000 },
  });
  expect(await owner.get(`/repairs/${withDeposit.id}/passcode`)).toEqual({ passcodeNote: '2580' });
  expect((await owner.get('/customers')).items).toMatchObject([{ name: 'أحمد الغامدي', owedCents: 8800 }]);
  expect((await owner.get('/dashboard')).repairsByStatus.received).toBe(2);
  expect((await owner.get('/changes')).items[0].type).toBe('shop');
  expect((await new SampleShop(owner).make('createRepair')).number).toBe(3);
});

test.each(Object.keys(WAYS_IN))('an order cancelled under release 0.1.0 is found when it opens %s', async (way) => {
  const file = releasedFile('0.1.0');
  const released = openSqlite(file);
  await released.direct.sql
    .updateTable('repair')
    .set({ status: 'cancelled', closedDay: '2027-01-06' })
    .where('number', '=', 1)
    .execute();
  await released.close();
  const owner = await ownerOn(await WAYS_IN[way](file));
  expect(await owner.list('/repairs?q=احمد&status=cancelled')).toMatchObject([{ number: 1 }]);
});

// Each is a small demo shop, with the months' reports as its release gave them. One payment is voided, and one was
// made in the hours when it is already January in Riyadh.
const DEMO_SHOPS = ['0.1.1-demo', '0.2.0-demo'].flatMap((shop) =>
  ['in place', 'as a backup'].map((way) => [shop, way]),
);

test.each(DEMO_SHOPS)('the shop %s opens %s, whole and with the same past', async (shop, way) => {
  const file = releasedFile(shop);
  const released = openSqlite(file);
  const before = {};
  for (const { table, key } of await tablesOf(released.direct)) {
    const rows = await released.direct.sql.selectFrom(table).selectAll().orderBy(key[0]).execute();
    if (key[0] === 'position') before[table] = rows.map(({ search, ...row }) => row);
  }
  await released.close();
  const server = await WAYS_IN[way](file);
  const owner = await ownerOn(server);
  const after = await everyRow(server.database);
  expect(after).toMatchObject(before);
  for (const [month, report] of Object.entries(JSON.parse(fixture(`${shop}.reports.json`))))
    expect(await owner.get(`/reports?month=${month}`)).toMatchObject(report);

  // What a migration fills in must be what this release would have stored.
  const records = Object.entries(await allRecords(server, owner.shop.id));
  const tallies = {};
  for (const { bucket, measure, amount } of after.tally) if (amount) (tallies[bucket] ??= {})[measure] = amount;
  const creations = records.flatMap(([type, all]) => all.map((record) => ({ type, after: record })));
  expect(tallies).toEqual(tallied({}, creations, owner.shop.timeZone));
  expect(after.payment).toContainEqual(expect.objectContaining({ at: '2026-12-31T21:30:00.000Z', day: '2027-01-01' }));
  expect((await owner.get('/reports?month=2027-01')).repairs.technicians).not.toEqual([]);
  const tables = records.reduce((filled, [type, all]) => tablesWith(filled, type, all), emptyTables());
  for (const type of SEARCHED_TYPES)
    for (const { id, search } of after[type]) expect(search).toBe(searchTextIn(tables, tables[type].get(id)));
  const [{ id, summary, customerName }] = after.sale.filter((sale) => sale.customerId);
  const q = encodeURIComponent(`${customerName} ${summary.split(' ')[0]}`);
  expect(await owner.list(`/sales?q=${q}`)).toContainEqual(expect.objectContaining({ id }));
});

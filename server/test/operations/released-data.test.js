import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { backUp } from '../../src/backup/backup';
import { copyTables, tablesOf } from '../../src/backup/copy';
import { restore } from '../../src/backup/restore';
import { migrate, MIGRATIONS, schemaVersion } from '../../src/store/migrate';
import { openSqlite } from '../../src/store/sqlite';
import { signIn } from '../support/client';
import { cleanUp, tempFolder } from '../support/command';
import { newDatabase } from '../support/databases';
import { SampleShop } from '../support/samples';
import { startServer } from '../support/server';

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
  await restore(server.database, file);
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

function releasedFile(release) {
  const file = join(tempFolder(), 'shop.sqlite');
  writeFileSync(file, gunzipSync(readFileSync(new URL(`../fixtures/${release}.sqlite.gz`, import.meta.url))));
  return file;
}

async function ownerOn(server) {
  onTestFinished(() => server.close());
  return signIn(server, 'owner@example.com');
}

// Never write a fixture again. For each release that migrates, add its backup of the last one, once migrated.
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
  await released.direct.sql.updateTable('repair').set({ status: 'cancelled' }).where('number', '=', 1).execute();
  await released.close();
  const owner = await ownerOn(await WAYS_IN[way](file));
  expect(await owner.list('/repairs?q=احمد&status=cancelled')).toMatchObject([{ number: 1 }]);
});

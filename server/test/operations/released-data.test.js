import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { restore } from '../../src/backup/restore';
import { openSqlite } from '../../src/store/sqlite';
import { call, clientFor, PASSWORD } from '../support/client';
import { cleanUp, tempFolder } from '../support/command';
import { SampleShop } from '../support/samples';
import { startServer } from '../support/server';

afterEach(cleanUp);

const WAYS_IN = {
  'as the data folder': (file) => startServer({ database: openSqlite(file) }),
  async 'as a backup'(file) {
    const server = await startServer();
    await restore(server.database, file);
    return server;
  },
};

// The fixture was written by release 0.1.0. Never write it again: add one for each release that migrates.
test.each(Object.keys(WAYS_IN))('a database of release 0.1.0 opens %s', async (way) => {
  const file = join(tempFolder(), 'shop.sqlite');
  writeFileSync(file, gunzipSync(readFileSync(new URL('../fixtures/0.1.0.sqlite.gz', import.meta.url))));
  const server = await WAYS_IN[way](file);
  onTestFinished(() => server.close());
  const signIn = { body: { email: 'owner@example.com', password: PASSWORD } };
  const owner = clientFor(server, (await call(server.url, 'POST', '/auth/signin', signIn)).body);

  const [withPart, withDeposit] = (await owner.get('/repairs?q=احمد')).items;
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

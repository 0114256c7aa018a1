import { copyFileSync, existsSync, readdirSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeAll, expect, test } from 'vitest';
import { build } from '../../../scripts/lib/targets.mjs';
import { call, openShop, signIn } from '../support/client';
import { BUILT, cleanUp, outputOf, runCommand, spawnServer, tempFolder } from '../support/command';
import { filesHolding } from '../support/files';
import { SampleShop } from '../support/samples';

const [node, program] = BUILT;
const HURRIED = [node, '--import', new URL('../support/hurried-timers.js', import.meta.url).href, program];

beforeAll(() => build(['server']));
afterEach(cleanUp);

test("a running server makes the day's backup by itself, and again at its next check if that is gone", async () => {
  const DATA_DIR = tempFolder();
  const server = await spawnServer({ DATA_DIR }, { command: HURRIED });
  const daily = async () => {
    const folder = join(DATA_DIR, 'backups');
    const names = () => (existsSync(folder) ? readdirSync(folder).filter((name) => name.endsWith('.sqlite')) : []);
    await expect.poll(names, { timeout: 25_000 }).not.toEqual([]);
    return join(folder, names()[0]);
  };
  const first = await daily();
  const { email } = await openShop(server);
  rmSync(first);

  const elsewhere = { DATA_DIR: tempFolder() };
  await outputOf(['restore', await daily()], elsewhere);
  expect((await signIn(await spawnServer(elsewhere), email)).shop.name).toBe('Noor Mobile');
  expect((await server.stop()).stderr).toBe('');
});

test('a backup that fails is reported, and counts only once it works again', async () => {
  const DATA_DIR = tempFolder();
  const inTheWay = join(DATA_DIR, 'backups');
  writeFileSync(inTheWay, '');
  const server = await spawnServer({ DATA_DIR }, { command: HURRIED });
  const lastBackupAt = async () => (await call(server.url, 'GET', '/health')).body.lastBackupAt;
  await expect.poll(() => server.output.stderr, { timeout: 25_000 }).toContain('The daily backup failed');
  expect(await lastBackupAt()).toBe(null);
  rmSync(inTheWay);
  await expect.poll(lastBackupAt, { timeout: 25_000 }).toEqual(expect.any(String));
  expect((await runCommand([], { DATA_DIR })).stderr).toContain('Another server');
  await server.stop();
});

test("a closed order's passcode leaves every file in the data folder, and an open one's can still be restored", async () => {
  const settings = { DATA_DIR: tempFolder() };
  const inFolder = (name) => join(settings.DATA_DIR, name);
  const server = await spawnServer(settings);
  const shop = new SampleShop(await openShop(server));
  const takeIn = (passcodeNote) => shop.make('createRepair', { passcodeNote });
  const [closed, changed, open] = [await takeIn('gone-zigzag'), await takeIn('gone-mistyped'), await takeIn('2580')];
  await outputOf(['upkeep'], settings);
  const [beforeUpgrade, halfDone] = ['backups/before-upgrade-1.sqlite', 'backups/mine.0123abcd.partial'].map(inFolder);
  await outputOf(['backup', beforeUpgrade], settings);
  for (const copy of [inFolder('repair-shop.sqlite.old'), halfDone]) copyFileSync(beforeUpgrade, copy);
  utimesSync(halfDone, 0, 0);
  writeFileSync(inFolder('notes.txt'), 'Not a database. '.repeat(100));

  await shop.client.write('moveRepair', { repairId: closed.id, status: 'cancelled' });
  await shop.client.write('editRepair', { repairId: changed.id, passcodeNote: '1379' });
  await server.stop();
  expect(filesHolding(settings.DATA_DIR, 'gone-')).toHaveLength(4);
  await outputOf(['upkeep'], settings);
  expect(filesHolding(settings.DATA_DIR, 'gone-')).toEqual([]);

  const elsewhere = { DATA_DIR: tempFolder() };
  await outputOf(['restore', beforeUpgrade], elsewhere);
  const owner = await signIn(await spawnServer(elsewhere), shop.client.email);
  const noteOf = async ({ id }) => (await owner.get(`/repairs/${id}/passcode`)).passcodeNote;
  expect(await Promise.all([closed, changed, open].map(noteOf))).toEqual([null, '1379', '2580']);
  expect((await owner.get(`/repairs/${closed.id}`)).hasPasscode).toBe(false);
});

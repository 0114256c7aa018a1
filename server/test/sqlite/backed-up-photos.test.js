import { copyFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { addDays } from '@repair-shop/core';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { keepDailyBackup } from '../../src/backup/automatic';
import { restore } from '../../src/backup/restore';
import { backupFolder, databaseFile } from '../../src/cli/data-folder';
import { openToServe } from '../../src/cli/storage';
import { clientFor, openShop } from '../support/client';
import { cleanUp, tempFolder } from '../support/command';
import { filesHolding } from '../support/files';
import { photoOfSize } from '../support/pictures';
import { SampleShop } from '../support/samples';
import { startServer } from '../support/server';

const FIRST_DAY = '2027-03-01';
afterEach(cleanUp);

async function serving(database) {
  const server = await startServer({ database });
  onTestFinished(() => server.close());
  return server;
}

async function photographedShop() {
  const [server, settings, bytes] = [await serving(), { DATA_DIR: tempFolder() }, photoOfSize(50_000)];
  const folder = backupFolder(settings);
  const owner = await openShop(server);
  const photo = await owner.write('addPhoto', { repairId: await new SampleShop(owner).repairId() }, { bytes });
  let days = 0;
  async function passDays(count) {
    for (const end = days + count; days < end; days++)
      await keepDailyBackup(server.database, folder, addDays(FIRST_DAY, days));
  }
  await passDays(1);
  async function isServedBy(other) {
    const { body } = await clientFor(other, owner).tryGet(`/repairs/${photo.repairId}/photos/${photo.id}`);
    return Buffer.isBuffer(body) && body.equals(bytes);
  }
  return {
    settings,
    folder,
    first: join(folder, `daily-${FIRST_DAY}.sqlite`),
    owner,
    photo,
    bytes,
    passDays,
    isServedBy,
  };
}

test('a week of backups holds each photo once, for as long as one of them lists it', async () => {
  const { folder, first, owner, photo, bytes, passDays, isServedBy } = await photographedShop();
  await passDays(5);
  await owner.write('removePhoto', { repairId: photo.repairId, id: photo.id });
  await passDays(1);
  expect(filesHolding(folder, bytes.subarray(-100))).toHaveLength(1);
  const restored = await serving();
  await restore(restored.database, first);
  expect(await isServedBy(restored)).toBe(true);

  await passDays(5);
  expect(readdirSync(join(folder, 'photos'))).toHaveLength(1);
  await passDays(1);
  expect(readdirSync(join(folder, 'photos'))).toEqual([]);
});

test("a daily backup copied into the database's place gets its photos back, and can be searched", async () => {
  const { settings, first, owner, isServedBy } = await photographedShop();
  copyFileSync(first, databaseFile(settings));
  const server = await serving(await openToServe(settings));
  expect(await isServedBy(server)).toBe(true);
  expect(await clientFor(server, owner).list('/repairs?q=samsung')).toHaveLength(1);
});

test('a daily backup without its folder of photos restores all else, and says how many are missing', async () => {
  const alone = join(tempFolder(), 'daily.sqlite');
  copyFileSync((await photographedShop()).first, alone);
  expect(await restore((await serving()).database, alone)).toEqual({ shops: 1, photosMissing: 1 });
});

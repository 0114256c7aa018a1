import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addDays } from '@repair-shop/core';
import { afterEach, expect, test } from 'vitest';
import { keepDailyBackup, migrateAfterBackup } from '../../src/backup/automatic';
import { MIGRATIONS } from '../../src/store/migrate';
import { openSqlite } from '../../src/store/sqlite';
import { openShop } from '../support/client';
import { cleanUp, tempFolder } from '../support/command';
import { everyRow } from '../support/databases';
import { startServer } from '../support/server';

const NOW = '2027-03-01T08:00:00.000Z';
afterEach(cleanUp);

test('a week of daily backups is kept, one a day, and other files are left alone', async () => {
  const server = await startServer();
  const folder = tempFolder();
  writeFileSync(join(folder, 'mine.sqlite'), '');
  const days = Array.from({ length: 10 }, (_, count) => addDays('2027-02-25', count));
  for (const day of days.flatMap((it) => [it, it])) await keepDailyBackup(server.database, folder, day);
  const kept = [...days.slice(-7).map((day) => `daily-${day}.sqlite`), 'mine.sqlite'];
  expect(readdirSync(folder).sort()).toEqual(kept);

  await server.close();
  await expect(keepDailyBackup(server.database, folder, '2027-04-01')).rejects.toThrow();
  expect(readdirSync(folder).sort()).toEqual(kept);
});

test('a backup is taken before a migration, and only then', async () => {
  const [database, folder] = [openSqlite(':memory:'), tempFolder()];
  await migrateAfterBackup(database, folder, NOW);
  await migrateAfterBackup(database, folder, NOW);
  expect(readdirSync(folder)).toEqual([]);

  const server = await startServer({ database });
  await openShop(server);
  const before = await everyRow(database);
  const nextRelease = [...MIGRATIONS, { up: ({ sql }) => sql.deleteFrom('category').execute() }];
  await migrateAfterBackup(database, folder, NOW, nextRelease);
  expect((await everyRow(database)).category).toEqual([]);
  const backup = openSqlite(join(folder, 'before-upgrade-2027-03-01T08-00-00-000Z.sqlite'));
  expect(await everyRow(backup)).toEqual(before);
  await Promise.all([backup.close(), server.close()]);
});

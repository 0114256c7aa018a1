import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, expect, test } from 'vitest';
import { openSqlite } from '../../src/store/sqlite';
import { openShop } from '../support/client';
import { cleanUp, tempFolder } from '../support/command';
import { everyRow } from '../support/databases';
import { SampleShop } from '../support/samples';
import { startServer } from '../support/server';

afterEach(cleanUp);

test('commits are recovered from the log after a crash', async () => {
  const [file, crashed] = [tempFolder(), tempFolder()].map((folder) => join(folder, 'shop.sqlite'));
  const server = await startServer({ database: openSqlite(file) });
  const shop = new SampleShop(await openShop(server));
  await shop.make('addPart');
  await openSqlite(file).close();
  await shop.make('addPart');

  for (const suffix of ['', '-wal']) copyFileSync(file + suffix, crashed + suffix);
  const recovered = openSqlite(crashed);
  const rows = await everyRow(recovered);
  expect(rows.repairPart).toHaveLength(2);
  expect(rows).toEqual(await everyRow(server.database));
  await Promise.all([recovered.close(), server.close()]);
});

import { copyFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, expect, test } from 'vitest';
import { openSqlite } from '../../src/store/sqlite';
import { openShop } from '../support/client';
import { cleanUp, tempFolder } from '../support/command';
import { everyRow } from '../support/databases';
import { SampleShop } from '../support/samples';
import { startServer } from '../support/server';

afterEach(cleanUp);

test('commits do not lengthen the padded log, and are recovered from it after a crash', async () => {
  const [file, crashed] = [tempFolder(), tempFolder()].map((folder) => join(folder, 'shop.sqlite'));
  const server = await startServer({ database: openSqlite(file) });
  const { size } = statSync(`${file}-wal`);
  const shop = new SampleShop(await openShop(server));
  await shop.make('addPart');
  await openSqlite(file).close();
  await shop.make('addPart');
  expect(statSync(`${file}-wal`).size).toBe(size);

  for (const suffix of ['', '-wal']) copyFileSync(file + suffix, crashed + suffix);
  const recovered = openSqlite(crashed);
  const rows = await everyRow(recovered);
  expect(rows.repairPart).toHaveLength(2);
  expect(rows).toEqual(await everyRow(server.database));
  await Promise.all([recovered.close(), server.close()]);
});

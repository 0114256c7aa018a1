import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { backUp } from '../../../../server/src/backup/backup';
import { openSqlite } from '../../../../server/src/store/sqlite';
import { startServer } from '../../../../server/test/support/server';

const newFolder = () => mkdtempSync(join(tmpdir(), 'repair-shop-'));

export async function backupOf({ database }) {
  const folder = newFolder();
  await backUp(database, join(folder, 'backup.sqlite'));
  const bytes = readFileSync(join(folder, 'backup.sqlite'));
  rmSync(folder, { recursive: true });
  return bytes;
}

/** Does the work with a server of its own on the backup's data, at the time that `now` gives. */
export async function withServerOn(backup, now, work) {
  const folder = newFolder();
  writeFileSync(join(folder, 'shop.sqlite'), backup);
  const server = Object.assign(await startServer({ database: openSqlite(join(folder, 'shop.sqlite')), clock: now }), {
    now,
  });
  try {
    await work(server);
  } finally {
    await server.close();
    rmSync(folder, { recursive: true });
  }
}

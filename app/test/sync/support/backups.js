import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { backUp } from '../../../../server/src/backup/backup';
import { restore } from '../../../../server/src/backup/restore';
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

/** A server of its own on the backup's data: by the `restore` command, or with the file copied into place. */
export async function serverOn(backup, now, way = 'copy') {
  const folder = newFolder();
  const file = join(folder, 'shop.sqlite');
  writeFileSync(file, backup);
  const server = await startServer({ database: openSqlite(way === 'copy' ? file : ':memory:'), clock: now });
  if (way === 'restore') await restore(server.database, file);
  return { ...server, now, close: () => server.close().finally(() => rmSync(folder, { recursive: true })) };
}

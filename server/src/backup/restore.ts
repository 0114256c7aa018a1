import { chmodSync, copyFileSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import type { Connection } from '../store/connection';
import { newEpoch } from '../store/counter';
import type { Database } from '../store/database';
import { lockAllServers, migrate, NewerDatabaseError, schemaVersion } from '../store/migrate';
import { openSqlite } from '../store/sqlite';
import { copyTables, indexForSearch, tablesOf } from './copy';
import { bringBackPhotos } from './photo-folder';

/** Orders taken in after the backup may have their numbers on printed slips. */
export const NUMBERS_SKIPPED = 1000;

async function countShops(connection: Connection): Promise<number> {
  return (await connection.sql.selectFrom('counter').select('shopId').execute()).length;
}

async function openChecked(scratch: string, file: string): Promise<Database> {
  let backup: Database | undefined;
  try {
    backup = openSqlite(scratch);
    const { rows } = await sql<{ quick_check: string }>`pragma quick_check`.execute(backup.direct.sql);
    if (rows[0]?.quick_check !== 'ok' || (await schemaVersion(backup)) === 0) throw new Error('Not whole');
    return backup;
  } catch (cause) {
    await backup?.close();
    throw cause instanceof NewerDatabaseError
      ? new Error(`${file} is from a newer release. Restore it with that release.`)
      : new Error(`${file} is not a Repair Shop backup, or is damaged.`, { cause });
  }
}

/** Opens a scratch copy, so that a backup from an earlier release can be migrated and the file stays as it was. */
async function withBackup<T>(file: string, work: (backup: Connection) => Promise<T>): Promise<T> {
  if (!existsSync(file)) throw new Error(`${file} does not exist.`);
  const folder = mkdtempSync(join(tmpdir(), 'repair-shop-restore-'));
  const scratch = join(folder, 'backup.sqlite');
  let backup: Database | undefined;
  try {
    copyFileSync(file, scratch);
    chmodSync(scratch, 0o600);
    backup = await openChecked(scratch, file);
    await migrate(backup);
    return await work(backup.direct);
  } finally {
    await backup?.close();
    rmSync(folder, { recursive: true });
  }
}

/** Restores all or nothing into a migrated database that has no shops. */
export function restore(
  database: Database,
  file: string,
  { keepNumbers = false } = {},
): Promise<{ shops: number; photosMissing: number }> {
  return withBackup(file, (from) =>
    database.write(async (to) => {
      await lockAllServers(to);
      if ((await countShops(to)) > 0) throw new Error('This database already has shops. Restore into an empty one.');
      await to.sql.deleteFrom('backup').execute();
      await copyTables(await tablesOf(from), from, to);
      await indexForSearch(database, to);
      const photosMissing = await bringBackPhotos(to, dirname(file));
      // Devices may be ahead of the backup. In a new epoch their cursors are refused, and they look for what was lost.
      const repairNumber = sql`"repairNumber" + ${sql.lit(keepNumbers ? 0 : NUMBERS_SKIPPED)}`;
      await to.sql.updateTable('counter').set({ epoch: newEpoch(), repairNumber }).execute();
      // PostgreSQL would plan its queries for empty tables until it next looked.
      if (to.kind === 'postgres') await sql`analyze`.execute(to.sql);
      return { shops: await countShops(to), photosMissing };
    }),
  );
}

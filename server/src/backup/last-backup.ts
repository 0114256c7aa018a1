import { DAY_MS, type Health } from '@repair-shop/core';
import type { Connection } from '../store/connection';
import type { Database } from '../store/database';

const OVERDUE_AFTER_MS = 2 * DAY_MS;

/** Kept in the database, so that every server hears of a backup, whichever machine made it. */
export async function noteBackup(database: Database, at: string): Promise<void> {
  await database.write(async ({ sql }) => {
    await sql.deleteFrom('backup').execute();
    await sql.insertInto('backup').values({ at }).execute();
  });
}

/** With no backup yet, the two days count from the first sign-up. */
export async function backupHealth(connection: Connection, now: string): Promise<Omit<Health, 'ok'>> {
  const times = await connection.one<Record<string, string | null>>('last backup', {}, (sql) =>
    sql.selectNoFrom((eb) => [
      eb.selectFrom('backup').select('at').orderBy('at', 'desc').limit(1).as('backedUp'),
      eb.selectFrom('write').select('arrivedAt').orderBy('position').limit(1).as('founded'),
    ]),
  );
  const lastBackupAt = times?.backedUp ?? null;
  const exposedSince = lastBackupAt ?? times?.founded ?? now;
  return { lastBackupAt, backupOverdue: Date.parse(now) - Date.parse(exposedSince) > OVERDUE_AFTER_MS };
}

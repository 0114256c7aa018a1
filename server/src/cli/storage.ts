import { accessSync, constants, mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { migrateAfterBackup } from '../backup/automatic';
import type { Database } from '../store/database';
import { migrate } from '../store/migrate';
import { openSqlite } from '../store/sqlite';
import type { Settings } from './settings';

export const backupFolder = ({ DATA_DIR }: Settings): string => join(DATA_DIR, 'backups');

/** A failed connection to a name with several addresses has a code and no message. */
const reason = (error: unknown): string => (error as Error).message || String((error as NodeJS.ErrnoException).code);

function openDataFolder(folder: string): Database {
  try {
    mkdirSync(folder, { recursive: true });
    accessSync(folder, constants.W_OK);
    return openSqlite(join(folder, 'repair-shop.sqlite'));
  } catch (cause) {
    const advice = 'Set DATA_DIR to a folder that this user can write to.';
    throw new Error(`The data folder ${resolve(folder)} cannot be used (${reason(cause)}). ${advice}`, { cause });
  }
}

async function reachPostgres(url: string): Promise<Database> {
  const database = (await import('../store/postgres')).openPostgres(url);
  try {
    await database.read(async () => undefined);
    return database;
  } catch (cause) {
    throw new Error(`PostgreSQL cannot be reached (${reason(cause)}). Check DATABASE_URL.`, { cause });
  }
}

export async function openAsItIs({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  return DATABASE_URL ? reachPostgres(DATABASE_URL) : openDataFolder(DATA_DIR);
}

export async function openMigrated(settings: Settings): Promise<Database> {
  const database = await openAsItIs(settings);
  if (settings.DATABASE_URL) await migrate(database);
  else await migrateAfterBackup(database, backupFolder(settings), new Date().toISOString());
  return database;
}

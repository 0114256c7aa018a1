import { accessSync, constants, mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { migrateAfterBackup } from '../backup/automatic';
import { bringBackPhotos } from '../backup/photo-folder';
import type { Database } from '../store/database';
import { migrate } from '../store/migrate';
import { openSqlite } from '../store/sqlite';
import { backupFolder, claimDataFolder, databaseFile } from './data-folder';
import type { Settings } from './settings';

/** A failed connection to a name with several addresses has a code and no message. */
const reason = (error: unknown): string => (error as Error).message || String((error as NodeJS.ErrnoException).code);

function openDataFolder(settings: Settings): Database {
  const folder = settings.DATA_DIR;
  try {
    mkdirSync(folder, { recursive: true });
    accessSync(folder, constants.W_OK);
    return openSqlite(databaseFile(settings));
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

export async function openAsItIs(settings: Settings): Promise<Database> {
  return settings.DATABASE_URL ? reachPostgres(settings.DATABASE_URL) : openDataFolder(settings);
}

function upgrade(database: Database, settings: Settings): Promise<void> {
  return settings.DATABASE_URL
    ? migrate(database)
    : migrateAfterBackup(database, backupFolder(settings), new Date().toISOString());
}

export async function openMigrated(settings: Settings): Promise<Database> {
  const database = await openAsItIs(settings);
  await upgrade(database, settings);
  return database;
}

/** As `openMigrated`. A data folder is this server's alone until the database is closed. */
export async function openToServe(settings: Settings): Promise<Database> {
  if (settings.DATABASE_URL) return openMigrated(settings);
  const database = openDataFolder(settings);
  const { release } = claimDataFolder(settings);
  await upgrade(database, settings);
  // The file may be a daily backup that was copied into place.
  await database.write((connection) => bringBackPhotos(connection, backupFolder(settings)));
  return { ...database, close: () => database.close().finally(release) };
}

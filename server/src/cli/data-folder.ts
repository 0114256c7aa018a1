import { join, resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { Settings } from './settings';

export const databaseFile = ({ DATA_DIR }: Settings): string => join(DATA_DIR, 'repair-shop.sqlite');
export const lockFile = ({ DATA_DIR }: Settings): string => join(DATA_DIR, 'server.lock');
export const backupFolder = ({ DATA_DIR }: Settings): string => join(DATA_DIR, 'backups');

const WAIT_FOR_A_STOPPING_SERVER_MS = 1000;

/** Keeps other servers out. SQLite holds the system's lock on an empty file, which ends however the process ends. */
export function claimDataFolder(settings: Settings): { release(): void } {
  const lock = new Sqlite(lockFile(settings), { timeout: WAIT_FOR_A_STOPPING_SERVER_MS });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (cause) {
    if (!(cause instanceof Sqlite.SqliteError) || cause.code !== 'SQLITE_BUSY') throw cause;
    const why = "Two on one SQLite file would miss each other's changes";
    const advice = 'Stop it, set another DATA_DIR, or give both a DATABASE_URL';
    throw new Error(`Another server is already using ${resolve(settings.DATA_DIR)}. ${why}. ${advice}.`, { cause });
  }
  return { release: () => void lock.close() };
}

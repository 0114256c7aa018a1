import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import type { Sql } from '../store/connection';

const NOT_A_COPY = /-(wal|shm|journal)$|\.partial$/;

/** The files in a folder that may be copies of the database, whoever made and named them. */
export function copiesIn(folder: string): string[] {
  return (existsSync(folder) ? readdirSync(folder, { withFileTypes: true }) : [])
    .filter((entry) => entry.isFile() && !NOT_A_COPY.test(entry.name))
    .map(({ name }) => join(folder, name));
}

/** Opens the file as it is, without migrating it. Does nothing if it is not a database that has this table. */
export async function inCopy<T>(file: string, table: string, work: (copy: Sql) => Promise<T>): Promise<T | undefined> {
  const handle = new Sqlite(file, { fileMustExist: true });
  try {
    if (!handle.prepare('select 1 from sqlite_schema where name = ?').get(table)) return undefined;
    handle.pragma('secure_delete = ON');
    return await work(new Kysely({ dialect: new SqliteDialect({ database: handle }) }));
  } catch (cause) {
    if (cause instanceof Sqlite.SqliteError && cause.code === 'SQLITE_NOTADB') return undefined;
    throw new Error(`${file}: ${(cause as Error).message}`, { cause });
  } finally {
    handle.close();
  }
}

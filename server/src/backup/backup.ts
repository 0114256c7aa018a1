import { randomUUID } from 'node:crypto';
import { existsSync, renameSync, rmSync } from 'node:fs';
import { sql } from 'kysely';
import type { Database } from '../store/database';
import { migrate, MIGRATIONS, schemaVersion } from '../store/migrate';
import { openSqlite } from '../store/sqlite';
import { copyTables, tablesOf } from './copy';

async function copyIntoSqlite(database: Database, version: number, file: string): Promise<void> {
  const copy = openSqlite(file);
  try {
    await migrate(copy, MIGRATIONS.slice(0, version));
    await database.longRead((from) => copy.write(async (to) => copyTables(await tablesOf(to), from, to, copy.search)));
  } finally {
    await copy.close();
  }
}

/** Writes one moment of a database of either kind to a SQLite file, which gets its name only once it is whole. */
export async function backUp(database: Database, file: string): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  const version = await schemaVersion(database);
  if (version === 0) throw new Error('There is nothing to back up. Check DATA_DIR and DATABASE_URL.');
  const partial = `${file}.${randomUUID().slice(0, 8)}.partial`;
  try {
    if (database.direct.kind === 'sqlite') await sql`vacuum into ${partial}`.execute(database.direct.sql);
    else await copyIntoSqlite(database, version, partial);
    renameSync(partial, file);
  } catch (cause) {
    throw new Error(`The backup could not be written to ${file}: ${(cause as Error).message}`, { cause });
  } finally {
    rmSync(partial, { force: true });
  }
}

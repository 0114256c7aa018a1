import { randomUUID } from 'node:crypto';
import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import { sql } from 'kysely';
import type { Connection } from '../store/connection';
import type { Database } from '../store/database';
import { migrate, MIGRATIONS, schemaVersion } from '../store/migrate';
import { openSqlite } from '../store/sqlite';
import { copyTables, tablesOf } from './copy';

/** Indexes are built last, so that each part of the file is written once. The search index is left to the restore. */
async function fill(from: Connection, to: Connection, flush: () => void): Promise<void> {
  const { rows: indexes } = await sql<{ name: string; definition: string }>`
    select name, sql as definition from sqlite_schema where type = 'index' and sql is not null`.execute(to.sql);
  for (const { name } of indexes) await to.sql.schema.dropIndex(name).execute();
  await copyTables(await tablesOf(to), from, to, flush);
  for (const { definition } of indexes) {
    await sql.raw(definition).execute(to.sql);
    flush();
  }
}

async function copyIntoSqlite(database: Database, version: number, file: string, flush: () => void): Promise<void> {
  const copy = openSqlite(file);
  try {
    // A write-ahead log would hold the whole copy, and move it to the file in one go.
    await sql`pragma journal_mode = delete`.execute(copy.direct.sql);
    await migrate(copy, MIGRATIONS.slice(0, version));
    await database.longRead((from) => copy.write((to) => fill(from, to, flush)));
  } finally {
    await copy.close();
  }
}

/** Flushes piece by piece: commits on the same disk would wait behind one flush of the whole copy. */
async function writeCopy(database: Database, version: number, file: string): Promise<void> {
  const descriptor = openSync(file, 'wx');
  const flush = (): void => fsyncSync(descriptor);
  try {
    await (database.copyFile?.(file, flush) ?? copyIntoSqlite(database, version, file, flush));
  } finally {
    closeSync(descriptor);
  }
}

/** Writes one moment of a database of either kind to a SQLite file, which gets its name only once it is whole. */
export async function backUp(database: Database, file: string): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  const version = await schemaVersion(database);
  if (version === 0) throw new Error('There is nothing to back up. Check DATA_DIR and DATABASE_URL.');
  const partial = `${file}.${randomUUID().slice(0, 8)}.partial`;
  try {
    await writeCopy(database, version, partial);
    renameSync(partial, file);
  } catch (cause) {
    throw new Error(`The backup could not be written to ${file}: ${(cause as Error).message}`, { cause });
  } finally {
    rmSync(partial, { force: true });
  }
}

import { randomUUID } from 'node:crypto';
import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { sql } from 'kysely';
import type { Connection } from '../store/connection';
import type { Database } from '../store/database';
import { migrate, MIGRATIONS, schemaVersion } from '../store/migrate';
import { openSqlite } from '../store/sqlite';
import { copyTables, indexForSearch, tablesOf, type TableKey } from './copy';
import { noteBackup } from './last-backup';
import { saveNewPhotos } from './photo-folder';

interface Target {
  file: string;
  version: number;
  /** Leaves the pictures out of the file, and keeps them in a folder beside it that other backups share. */
  photosBeside: boolean;
}

/** Indexes are built last, so that each part of the file is written once. */
async function fill(tables: TableKey[], from: Connection, to: Connection, flush: () => void): Promise<void> {
  const { rows: indexes } = await sql<{ name: string; definition: string }>`
    select name, sql as definition from sqlite_schema where type = 'index' and sql is not null`.execute(to.sql);
  for (const { name } of indexes) await to.sql.schema.dropIndex(name).execute();
  await copyTables(tables, from, to, flush);
  for (const { definition } of indexes) {
    await sql.raw(definition).execute(to.sql);
    flush();
  }
}

async function copyByRows(
  database: Database,
  { file, version, photosBeside }: Target,
  flush: () => void,
): Promise<void> {
  const copy = openSqlite(file);
  try {
    // A write-ahead log would hold the whole copy, and move it to the file in one go.
    await sql`pragma journal_mode = delete`.execute(copy.direct.sql);
    await migrate(copy, MIGRATIONS.slice(0, version));
    const tables = (await tablesOf(copy.direct)).filter(({ table }) => !(photosBeside && table === 'photo'));
    await database.longRead(async (from) => {
      await copy.write((to) => fill(tables, from, to, flush));
      if (photosBeside) await saveNewPhotos(from, dirname(file));
    });
    // So that the file also works when it is copied into the database's place.
    if (version === MIGRATIONS.length) await copy.write((to) => indexForSearch(copy, to));
  } finally {
    await copy.close();
  }
}

/** Flushes piece by piece: commits on the same disk would wait behind one flush of the whole copy. */
async function writeCopy(database: Database, target: Target): Promise<void> {
  const descriptor = openSync(target.file, 'wx');
  const flush = (): void => fsyncSync(descriptor);
  try {
    if (database.copyFile && !target.photosBeside) await database.copyFile(target.file, flush);
    else await copyByRows(database, target, flush);
  } finally {
    closeSync(descriptor);
  }
}

/** Writes one moment of a database of either kind to a SQLite file, which gets its name only once it is whole. */
export async function backUp(database: Database, file: string, { photosBeside = false } = {}): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  const version = await schemaVersion(database);
  if (version === 0) throw new Error('There is nothing to back up. Check DATA_DIR and DATABASE_URL.');
  const startedAt = new Date().toISOString();
  const partial = `${file}.${randomUUID().slice(0, 8)}.partial`;
  try {
    await writeCopy(database, { file: partial, version, photosBeside });
    renameSync(partial, file);
  } catch (cause) {
    throw new Error(`The backup could not be written to ${file}: ${(cause as Error).message}`, { cause });
  } finally {
    rmSync(partial, { force: true });
  }
  // A database that has yet to be migrated may have nowhere to note it.
  if (version < MIGRATIONS.length) return;
  await noteBackup(database, startedAt).catch((cause: Error) => {
    throw new Error(`${file} is a whole backup, but the database could not note that: ${cause.message}`, { cause });
  });
}

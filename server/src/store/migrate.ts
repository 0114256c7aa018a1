import { sql } from 'kysely';
import type { Connection } from './connection';
import type { Database } from './database';
import * as firstRelease from './migrations/001-first-release';
import * as quickerSearch from './migrations/002-quicker-search';
import * as offPlan from './migrations/003-off-plan';
import * as photos from './migrations/004-photos';
import * as wordSearch from './migrations/005-word-search';
import * as leanerIndexes from './migrations/006-leaner-indexes';

/** A database's version is how many of these it has had. Released ones never change. */
export const MIGRATIONS: { up(connection: Connection): Promise<void> }[] = [
  firstRelease,
  quickerSearch,
  offPlan,
  photos,
  wordSearch,
  leanerIndexes,
];
const SERVER_WIDE_LOCK = 7_261_001;

export class NewerDatabaseError extends Error {
  constructor() {
    super('This database is from a newer release. Install that release, or restore a backup made with this one.');
  }
}

/** Within a write: keeps out every other server until it ends. On SQLite each write already does. */
export async function lockAllServers(connection: Connection): Promise<void> {
  if (connection.kind === 'postgres')
    await sql`select pg_advisory_xact_lock(${SERVER_WIDE_LOCK})`.execute(connection.sql);
}

async function lockedVersion(connection: Connection): Promise<number> {
  await lockAllServers(connection);
  await connection.sql.schema
    .createTable('migration')
    .ifNotExists()
    .addColumn('version', 'integer', (it) => it.primaryKey())
    .execute();
  const version = (await connection.sql.selectFrom('migration').select('version').execute()).length;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError();
  return version;
}

export function schemaVersion(database: Database): Promise<number> {
  return database.write(lockedVersion);
}

/** All in one transaction, which Kysely's own migrator does not give on SQLite. */
export function migrate(database: Database, migrations = MIGRATIONS): Promise<void> {
  return database.write(async (connection) => {
    const version = await lockedVersion(connection);
    for (const [index, migration] of migrations.entries()) {
      if (index < version) continue;
      await migration.up(connection);
      connection.insert('migration', { version: index + 1 });
    }
  });
}

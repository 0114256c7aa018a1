import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteStatement } from 'kysely';
import { Connection, type Row } from './connection';
import { transactions, type Database } from './database';
import { sqliteSearch } from './sqlite-search';

const MOST_STATEMENTS = 2000;
// The system's file cache stands behind these.
const CACHE_KILOBYTES = { direct: 6000, longRead: 1000 };
const BUSY_TIMEOUT_MS = 5000;
export const WIPE_AFTER_MS = 30_000;

/** Takes rows as arrays and names their columns here, which costs far less than doing it in native code. */
function withQuickRows(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const columns = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const blank: Row = Object.fromEntries(columns.map((column) => [column, null]));
  function named(values: unknown): Row {
    const row = { ...blank };
    for (let index = 0; index < columns.length; index++) row[columns[index] as string] = (values as unknown[])[index];
    return row;
  }
  const all: SqliteStatement['all'] = (parameters) => statement.all(parameters).map(named);
  return {
    reader: true,
    all,
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => all(parameters).values(),
  };
}

function connect(handle: Sqlite.Database, cacheKilobytes: number): Connection {
  handle.pragma(`cache_size = -${cacheKilobytes}`);
  const statements = new Map<string, SqliteStatement>();
  const prepare = (sql: string): SqliteStatement => {
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size >= MOST_STATEMENTS) statements.clear();
      statements.set(sql, (statement = withQuickRows(handle.prepare(sql))));
    }
    return statement;
  };
  return new Connection(
    'sqlite',
    new Kysely({ dialect: new SqliteDialect({ database: { prepare, close: () => handle.close() } }) }),
  );
}

/** Empties the write-ahead log, which holds earlier versions of pages. Fails at once while something else reads it. */
function emptyLog(handle: Sqlite.Database): boolean {
  handle.pragma('busy_timeout = 0');
  try {
    return handle.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0;
  } catch {
    return false;
  } finally {
    handle.pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`);
  }
}

/** `file` may be `:memory:`. */
export function openSqlite(file: string): Database {
  const handle = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  handle.pragma('journal_mode = WAL');
  // In WAL mode the default does not flush each commit.
  handle.pragma('synchronous = FULL');
  handle.pragma('fullfsync = ON');
  // An erased passcode must not linger in free space.
  handle.pragma('secure_delete = ON');
  const direct = connect(handle, CACHE_KILOBYTES.direct);
  let wiping: NodeJS.Timeout | undefined;
  function wipeErased(): void {
    wiping ??= setTimeout(() => {
      wiping = undefined;
      if (!emptyLog(handle)) wipeErased();
    }, WIPE_AFTER_MS).unref();
  }
  // A server that was killed may have left something in the log.
  wipeErased();
  return {
    direct,
    search: sqliteSearch,
    read: transactions(direct, 'begin'),
    write: transactions(direct, 'begin immediate'),
    async longRead(work) {
      const reader = connect(
        handle.memory ? new Sqlite(handle.serialize()) : new Sqlite(file, { readonly: true }),
        CACHE_KILOBYTES.longRead,
      );
      try {
        return await transactions(reader, 'begin')(work);
      } finally {
        await reader.sql.destroy();
      }
    },
    // One server has a SQLite file to itself, so there is no other to tell or to hear.
    announce: async () => undefined,
    listen: () => undefined,
    wipeErased,
    async close() {
      clearTimeout(wiping);
      await direct.sql.destroy();
      handle.close();
    },
  };
}

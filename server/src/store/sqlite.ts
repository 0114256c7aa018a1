import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { Connection, MOST_STATEMENTS, type Execute, type Result, type Row, type Sql } from './connection';
import { transactions, type Database, type Hold } from './database';
import { sqliteSearch } from './sqlite-search';

// The system's file cache stands behind these.
const CACHE_KILOBYTES = { direct: 4000, longRead: 1000 };
const PAGES_A_PIECE = 500;
const BUSY_TIMEOUT_MS = 5000;
export const WIPE_AFTER_MS = 30_000;

type Prepared = (parameters: unknown[]) => Result;

/** Takes rows as arrays and names their columns here, which costs far less than doing it in native code. */
function prepare(handle: Sqlite.Database, text: string): Prepared {
  const statement = handle.prepare(text);
  if (!statement.reader) return (parameters) => ({ rows: [], changed: statement.run(parameters).changes });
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
  return (parameters) => ({ rows: statement.all(parameters).map(named), changed: 0 });
}

function connect(handle: Sqlite.Database, cacheKilobytes: number): { direct: Connection; hold: Hold } {
  handle.pragma(`cache_size = -${cacheKilobytes}`);
  const statements = new Map<string, Prepared>();
  const execute: Execute = (text, parameters) => {
    let statement = statements.get(text);
    if (!statement) {
      if (statements.size >= MOST_STATEMENTS) statements.clear();
      statements.set(text, (statement = prepare(handle, text)));
    }
    return statement(parameters);
  };
  const sql: Sql = new Kysely({ dialect: new SqliteDialect({ database: handle }) });
  const hold: Hold = (work) => sql.connection().execute((held) => work(new Connection('sqlite', held, execute)));
  // There is one handle, so a single statement must wait while another request's transaction is open on it.
  const inTurn: Execute = (text, parameters) =>
    handle.inTransaction ? hold(async () => execute(text, parameters)) : execute(text, parameters);
  return { direct: new Connection('sqlite', sql, inTurn), hold };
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
  const { direct, hold } = connect(handle, CACHE_KILOBYTES.direct);
  let wiping: NodeJS.Timeout | undefined;
  function wipeErased(): void {
    wiping ??= setTimeout(() => {
      wiping = undefined;
      if (!emptyLog(handle)) wipeErased();
    }, WIPE_AFTER_MS).unref();
  }
  async function withReader<T>(work: (reader: Sqlite.Database) => Promise<T>): Promise<T> {
    const reader = handle.memory ? new Sqlite(handle.serialize()) : new Sqlite(file, { readonly: true });
    return work(reader).finally(() => reader.close());
  }
  // A server that was killed may have left something in the log.
  wipeErased();
  return {
    direct,
    search: sqliteSearch,
    read: transactions(hold, 'begin'),
    write: transactions(hold, 'begin immediate'),
    longRead: (work) =>
      withReader((reader) => transactions(connect(reader, CACHE_KILOBYTES.longRead).hold, 'begin')(work)),
    copyFile: (to, afterPiece) =>
      withReader(async (reader) => {
        // Outside a transaction that has read, the copy would start again after each write.
        reader.exec('begin; select 1 from sqlite_schema');
        await reader.backup(to, {
          progress() {
            afterPiece();
            return PAGES_A_PIECE;
          },
        });
      }),
    // One server has a SQLite file to itself, so there is no other to tell or to hear.
    announce: () => undefined,
    listen: () => undefined,
    wipeErased,
    async close() {
      clearTimeout(wiping);
      await direct.sql.destroy();
      handle.close();
    },
  };
}

import { SEARCHED_TYPES } from '@repair-shop/core';
import { sql } from 'kysely';
import type { Connection, Row } from '../store/connection';
import type { Database } from '../store/database';

const ROWS_A_PAGE = 400;
const PHOTOS_A_PAGE = 4;

export interface TableKey {
  table: string;
  key: string[];
}

/** Asks a SQLite database for its tables, so that none can be forgotten. Search indexes are not among them. */
export async function tablesOf(sqlite: Connection): Promise<TableKey[]> {
  const { rows } = await sql<{ name: string; key: string }>`
    select t.name, (select group_concat(name order by pk) from pragma_table_info(t.name) where pk > 0) as key
    from pragma_table_list t
    where t.type = 'table' and t.name not like 'sqlite_%' and t.name <> 'migration'
    order by t.name`.execute(sqlite.sql);
  return rows.map(({ name, key }) => ({ table: name, key: key.split(',') }));
}

export async function* rowsOf(connection: Connection, { table, key }: TableKey): AsyncGenerator<Row[]> {
  const inOrder = key.reduce((query, column) => query.orderBy(column), connection.sql.selectFrom(table).selectAll());
  const columns = sql.join(key.map((column) => sql.id(column)));
  let query = inOrder;
  for (;;) {
    const rows = await query.limit(table === 'photo' ? PHOTOS_A_PAGE : ROWS_A_PAGE).execute();
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    query = inOrder.where(sql<boolean>`(${columns}) > (${sql.join(key.map((column) => last[column]))})`);
  }
}

/** Copies every row into an empty database of either kind. */
export async function copyTables(
  tables: TableKey[],
  from: Connection,
  to: Connection,
  afterPage?: () => void,
): Promise<void> {
  for (const tableKey of tables) {
    for await (const rows of rowsOf(from, tableKey)) {
      await to.sql.insertInto(tableKey.table).values(rows).execute();
      afterPage?.();
    }
  }
}

/** Within the write that copied the rows. */
export async function indexForSearch({ search }: Database, connection: Connection): Promise<void> {
  for (const { position } of await connection.sql.selectFrom('counter').select('position').execute())
    for (const type of SEARCHED_TYPES) await search.added(connection, type, position as number);
}

import { sql } from 'kysely';
import type { Connection } from '../connection';
import { windowsOf } from '../search-windows';

const PAGE = 500;

/** Orders that the main index does not hold yet go into both when it takes them. */
async function indexCancelledOrders(connection: Connection): Promise<void> {
  await sql`create virtual table "cancelledRepairSearch" using fts5(windows, content='', contentless_delete=1, detail=none, tokenize='ascii', prefix='2 3')`.execute(
    connection.sql,
  );
  for (let after = -1; ;) {
    const { rows } = await sql<{ position: number; search: string }>`
      select position, search from "repairSearch_docsize" cross join repair on position = "repairSearch_docsize".id
      where "repairSearch_docsize".id > ${after} and status = 'cancelled'
      order by "repairSearch_docsize".id limit ${PAGE}`.execute(connection.sql);
    if (rows.length === 0) return;
    for (const { position, search } of rows) {
      connection.insert('cancelledRepairSearch', { rowid: position, windows: windowsOf(search) });
      after = position;
    }
  }
}

async function tunePostgresSearch({ sql: db }: Connection): Promise<void> {
  for (const table of ['repair', 'customer', 'item']) {
    // From its usual sample, the planner takes a rare name for a common one and reads the table without the index.
    await sql`alter table ${sql.id(table)} alter search set statistics 1000`.execute(db);
    // Every search reads all the entries that wait to be merged into the index, by default up to 4 MB.
    await sql`alter index ${sql.id(`${table}Search`)} set (gin_pending_list_limit = 256)`.execute(db);
  }
}

/** Puts the customer's name on each order, and tunes each database's search. */
export async function up(connection: Connection): Promise<void> {
  const { sql: db, kind } = connection;
  await db.schema
    .alterTable('repair')
    .addColumn('customerName', kind === 'sqlite' ? sql`text` : sql`text collate "C"`)
    .execute();
  await sql`update repair set "customerName" =
    (select name from customer where customer."shopId" = repair."shopId" and customer.id = repair."customerId")`.execute(
    db,
  );
  await (kind === 'sqlite' ? indexCancelledOrders(connection) : tunePostgresSearch(connection));
}

import { customerSearchText, itemSearchText, repairSearchText, saleSearchText } from '@repair-shop/core';
import { sql } from 'kysely';
import type { Connection } from '../connection';
import { windowsOf } from '../search-windows';

const PAGE = 500;
const CUSTOMER = 'from customer c where c."shopId" = r."shopId" and c.id = r."customerId"';
const CUSTOMER_TEXT = `coalesce((select c.search ${CUSTOMER}), '') as "customerText"`;
const SQLITE_INDEXES = ['customerSearch', 'itemSearch', 'repairSearch', 'cancelledRepairSearch', 'saleSearch'];

/** The columns that any of the tables gives. */
type Source = { position: number; phone: string | null; sku: string | null; imei: string | null } & Record<
  'name' | 'brand' | 'model' | 'reference' | 'status' | 'customerText' | 'names',
  string
>;

async function rewrite(
  connection: Connection,
  table: string,
  columns: string,
  textOf: (source: Source) => string,
): Promise<void> {
  for (let after = -1; ;) {
    const { rows } = await sql<Source>`select r.position, ${sql.raw(columns)} from ${sql.id(table)} r
      where r.position > ${after} order by r.position limit ${PAGE}`.execute(connection.sql);
    if (rows.length === 0) return;
    for (const source of rows) {
      const search = textOf(source);
      after = source.position;
      connection.send(`rewrite search of ${table}`, { search, position: after }, (db, $) =>
        db.updateTable(table).set('search', $('search')).where('position', '=', $('position')),
      );
      if (connection.kind === 'postgres') continue;
      const entry = { rowid: after, windows: windowsOf(search) };
      connection.insert(`${table}Search`, entry);
      if (source.status === 'cancelled') connection.insert('cancelledRepairSearch', entry);
    }
    await connection.sent;
  }
}

/** Writes every search text afresh, so that exact matches can be told from others, and gives sales one. */
export async function up(connection: Connection): Promise<void> {
  const sqlite = connection.kind === 'sqlite';
  const text = sqlite ? 'text' : 'text collate "C"';
  const run = async (...statements: string[]): Promise<void> => {
    for (const statement of statements) await sql.raw(statement).execute(connection.sql);
  };
  await run(
    `alter table sale add column search ${text} not null default ''`,
    `alter table sale add column "customerName" ${text}`,
    `update sale as r set "customerName" = (select c.name ${CUSTOMER}) where "customerId" is not null`,
  );
  for (const index of sqlite ? SQLITE_INDEXES : []) {
    await run(
      `drop table if exists "${index}"`,
      `create virtual table "${index}" using fts5(windows, content='', contentless_delete=1, detail=none, tokenize='ascii', prefix='2 3')`,
      // A search looks in each of the index's segments, so they are merged in twos, not fours.
      `insert into "${index}" ("${index}", rank) values ('automerge', 2)`,
    );
  }

  const names = `(select cast(${sqlite ? 'json_group_array' : 'json_agg'}(l.name order by l.position) as text)
    from "saleLine" l where l."shopId" = r."shopId" and l."saleId" = r.id) as names`;
  await rewrite(connection, 'customer', 'name, phone', customerSearchText);
  await rewrite(connection, 'item', 'name, sku', itemSearchText);
  await rewrite(connection, 'repair', `brand, model, imei, reference, status, ${CUSTOMER_TEXT}`, (repair) =>
    repairSearchText(repair, repair.customerText),
  );
  await rewrite(connection, 'sale', `${names}, ${CUSTOMER_TEXT}`, (sale) => {
    const lines = (JSON.parse(sale.names) as string[]).map((name) => ({ name }));
    return saleSearchText(lines, sale.customerText);
  });

  if (sqlite) return run(...SQLITE_INDEXES.map((index) => `insert into "${index}" ("${index}") values ('optimize')`));
  await run(
    'alter table sale alter search set statistics 1000',
    'create index "saleSearch" on sale using gin (search gin_trgm_ops) with (gin_pending_list_limit = 256)',
  );
}

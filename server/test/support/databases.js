import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import pg from 'pg';
import { rowsOf, tablesOf } from '../../src/backup/copy';
import { migrate } from '../../src/store/migrate';
import { openPostgres } from '../../src/store/postgres';
import { openSqlite } from '../../src/store/sqlite';
import { tempFolder } from './command';

/** Set in the `postgres` test project only. */
export const POSTGRES_URL = process.env.TEST_POSTGRES_URL;

/** Makes an empty database beside the one at this address, and gives its address. */
export async function newPostgresUrl(url = POSTGRES_URL) {
  const name = `shop_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(url);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(name, url).href;
}

/** An empty database of the kind that this test project runs on. */
export async function newDatabase() {
  return POSTGRES_URL ? openPostgres(await newPostgresUrl()) : openSqlite(':memory:');
}

/** Settings that point the built command at an empty database of that kind. */
export async function newSettings(postgresUrl = POSTGRES_URL) {
  return { DATA_DIR: tempFolder(), ...(postgresUrl && { DATABASE_URL: await newPostgresUrl(postgresUrl) }) };
}

export function openFor({ DATA_DIR, DATABASE_URL }) {
  return DATABASE_URL ? openPostgres(DATABASE_URL) : openSqlite(join(DATA_DIR, 'repair-shop.sqlite'));
}

let tables;
async function allTables() {
  const empty = openSqlite(':memory:');
  await migrate(empty);
  return tablesOf(empty.direct).finally(empty.close);
}

/** Every row of every table, by table, whichever kind of database it is. */
export async function everyRow(database) {
  const rows = {};
  for (const tableKey of await (tables ??= allTables())) {
    rows[tableKey.table] = [];
    for await (const page of rowsOf(database.direct, tableKey)) rows[tableKey.table].push(...page);
  }
  return rows;
}

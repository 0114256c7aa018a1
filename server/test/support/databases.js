import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { openPostgres } from '../../src/store/postgres';
import { openSqlite } from '../../src/store/sqlite';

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

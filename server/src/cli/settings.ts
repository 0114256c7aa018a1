import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import * as z from 'zod';
import type { Database } from '../store/database';
import { migrate } from '../store/migrate';
import { openSqlite } from '../store/sqlite';

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z.string().optional(),
  RATE_LIMIT: z.enum(['on', 'off']).default('on'),
  TRUST_PROXY: z.string().default('loopback'),
});
export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(): Settings {
  return settingsSchema.parse(process.env);
}

export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  if (!DATABASE_URL) mkdirSync(DATA_DIR, { recursive: true });
  const database = DATABASE_URL
    ? (await import('../store/postgres')).openPostgres(DATABASE_URL)
    : openSqlite(join(DATA_DIR, 'repair-shop.sqlite'));
  await migrate(database);
  return database;
}

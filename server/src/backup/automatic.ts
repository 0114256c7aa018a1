import { existsSync, mkdirSync, readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '../store/database';
import { migrate, MIGRATIONS, schemaVersion } from '../store/migrate';
import { backUp } from './backup';

const DAYS_KEPT = 7;
const DAILY = /^daily-\d{4}-\d\d-\d\d\.sqlite$/;
const LEFT_HALF_DONE = /^daily-.*\.partial/;

export async function migrateAfterBackup(
  database: Database,
  folder: string,
  now: string,
  migrations = MIGRATIONS,
): Promise<void> {
  const version = await schemaVersion(database);
  if (version > 0 && version < migrations.length) {
    mkdirSync(folder, { recursive: true });
    await backUp(database, join(folder, `before-upgrade-${now.replace(/[:.]/g, '-')}.sqlite`));
  }
  await migrate(database, migrations);
}

/** Makes this day's backup unless it is there. Older ones go only once the new one is whole. */
export async function keepDailyBackup(
  folder: string,
  day: string,
  backUpTo: (file: string) => Promise<unknown>,
): Promise<void> {
  const file = join(folder, `daily-${day}.sqlite`);
  if (existsSync(file)) return;
  mkdirSync(folder, { recursive: true });
  const named = (pattern: RegExp): string[] => readdirSync(folder).filter((name) => pattern.test(name));
  for (const name of named(LEFT_HALF_DONE)) await rm(join(folder, name));
  await backUpTo(file);
  for (const name of named(DAILY).sort().slice(0, -DAYS_KEPT)) await rm(join(folder, name));
}

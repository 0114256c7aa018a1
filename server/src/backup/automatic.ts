import { existsSync, mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR_MS } from '@repair-shop/core';
import type { Database } from '../store/database';
import { migrate, MIGRATIONS, schemaVersion } from '../store/migrate';
import { backUp } from './backup';
import { noteBackup } from './last-backup';
import { wipePasscodeTraces } from './passcodes';
import { dropUnneededPhotos } from './photo-folder';

const DAYS_KEPT = 7;
const DAILY = /^daily-\d{4}-\d\d-\d\d\.sqlite$/;
const HALF_DONE = /\.[\da-f]{8}\.partial(-\w+)?$/;

function filesNamed(folder: string, pattern: RegExp): string[] {
  return (existsSync(folder) ? readdirSync(folder) : [])
    .filter((name) => pattern.test(name))
    .map((name) => join(folder, name));
}

export async function migrateAfterBackup(
  database: Database,
  folder: string,
  now: string,
  migrations = MIGRATIONS,
): Promise<void> {
  const version = await schemaVersion(database);
  if (version === 0 || version === migrations.length) return migrate(database, migrations);
  mkdirSync(folder, { recursive: true });
  await wipePasscodeTraces(database);
  await backUp(database, join(folder, `before-upgrade-${now.replace(/[:.]/g, '-')}.sqlite`));
  await migrate(database, migrations);
  await noteBackup(database, now);
}

/** What a killed backup left behind. One that is still being written has changed within the hour. */
export function dropHalfDoneBackups(folder: string): void {
  for (const file of filesNamed(folder, HALF_DONE)) if (Date.now() - statSync(file).mtimeMs > HOUR_MS) rmSync(file);
}

/** Makes this day's backup unless it is there. Older ones go only once the new one is whole. */
export async function keepDailyBackup(database: Database, folder: string, day: string): Promise<void> {
  const file = join(folder, `daily-${day}.sqlite`);
  if (existsSync(file)) return;
  mkdirSync(folder, { recursive: true });
  await backUp(database, file, { photosBeside: true });
  for (const old of filesNamed(folder, DAILY).sort().slice(0, -DAYS_KEPT)) rmSync(old);
  await dropUnneededPhotos(folder);
}

import { execFile } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { dayOfLocalDate, HOUR_MS } from '@repair-shop/core';
import { dropHalfDoneBackups, keepDailyBackup } from '../backup/automatic';
import { copiesIn } from '../backup/kept-copies';
import { eraseOldPasscodes, wipePasscodeTraces } from '../backup/passcodes';
import type { Database } from '../store/database';
import { backupFolder, databaseFile, lockFile } from './data-folder';
import type { Settings } from './settings';

const FIRST_AFTER_MS = 60_000;

/** One round of care for the data folder. A step that fails does not keep the others from running. */
export async function tendDataFolder(database: Database, settings: Settings): Promise<void> {
  const failures: string[] = [];
  async function attempt(what: string, step: () => unknown): Promise<void> {
    try {
      await step();
    } catch (error) {
      failures.push(`${what} failed: ${(error as Error).message}`);
    }
  }
  const inUse = [databaseFile(settings), lockFile(settings)];
  for (const folder of [settings.DATA_DIR, backupFolder(settings)]) {
    await attempt(`Tidying ${folder}`, async () => {
      for (const file of copiesIn(folder).filter((copy) => !inUse.includes(copy)))
        await attempt('Erasing passcodes', () => eraseOldPasscodes(database, file));
      dropHalfDoneBackups(folder);
    });
  }
  await attempt('The daily backup', () =>
    keepDailyBackup(database, backupFolder(settings), dayOfLocalDate(new Date())),
  );
  if (failures.length > 0) throw new Error(failures.join('\n'));
}

/** Each round runs the `upkeep` command in a process of its own, so that no request waits for it. */
export async function tendHourly(database: Database, signal: AbortSignal): Promise<void> {
  const report = (error: Error & { stderr?: string }): void => {
    if (!signal.aborted) console.error(`${error.stderr?.trim() || error.message}\nIt is tried again in an hour.`);
  };
  for (let wait = FIRST_AFTER_MS; await sleep(wait, true, { signal }).catch(() => false); wait = HOUR_MS) {
    await wipePasscodeTraces(database).catch(report);
    await promisify(execFile)(process.execPath, [fileURLToPath(import.meta.url), 'upkeep'], { signal }).catch(report);
  }
}

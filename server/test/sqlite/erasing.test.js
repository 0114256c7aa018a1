import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { openSqlite, WIPE_AFTER_MS } from '../../src/store/sqlite';
import { openShop } from '../support/client';
import { cleanUp, tempFolder } from '../support/command';
import { SampleShop } from '../support/samples';
import { startServer } from '../support/server';

const PASSCODE = 'pattern-zigzag';
afterEach(() => {
  vi.useRealTimers();
  cleanUp();
});

test('an erased passcode soon leaves the files, even if an export was reading them at first', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  const folder = tempFolder();
  const server = await startServer({ database: openSqlite(join(folder, 'shop.sqlite')) });
  const onDisk = () => readdirSync(folder).some((name) => readFileSync(join(folder, name)).includes(PASSCODE));
  const shop = new SampleShop(await openShop(server));
  const repair = await shop.make('createRepair', { passcodeNote: PASSCODE });

  await server.database.longRead(async ({ sql }) => {
    await sql.selectFrom('passcode').selectAll().execute();
    await shop.client.write('moveRepair', { repairId: repair.id, status: 'cancelled' });
    vi.advanceTimersByTime(WIPE_AFTER_MS);
    expect(onDisk()).toBe(true);
  });
  vi.advanceTimersByTime(WIPE_AFTER_MS);
  expect(onDisk()).toBe(false);
  await server.close();
});

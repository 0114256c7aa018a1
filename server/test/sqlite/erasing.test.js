import { join } from 'node:path';
import { derivedId } from '@repair-shop/core';
import { afterEach, expect, test, vi } from 'vitest';
import { wipePasscodeTraces } from '../../src/backup/passcodes';
import { Dice } from '../../src/demo/dice';
import { migrate } from '../../src/store/migrate';
import { openSqlite, WIPE_AFTER_MS } from '../../src/store/sqlite';
import { openShop } from '../support/client';
import { cleanUp, tempFolder } from '../support/command';
import { filesHolding } from '../support/files';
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
  const onDisk = () => filesHolding(folder, PASSCODE).length > 0;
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

test('so does the trace that a passcode left when SQLite moved it to another page', async () => {
  const [folder, dice] = [tempFolder(), new Dice(1)];
  const database = openSqlite(join(folder, 'shop.sqlite'));
  await migrate(database);
  const passcodes = Array.from({ length: 3000 }, (_, index) => ({
    shopId: 'shop',
    repairId: derivedId('order', String(index)),
    note: (dice.between(1, 10) > 3 ? PASSCODE : 'open') + '0'.repeat(dice.between(0, 60)),
  }));
  const erased = passcodes.filter(({ note }) => note.startsWith(PASSCODE)).map(({ repairId }) => repairId);
  await database.write(async (connection) => {
    for (const passcode of passcodes) connection.insert('passcode', passcode);
    for (const repairId of erased)
      await connection.sql
        .deleteFrom('passcode')
        .where((eb) => eb.and({ shopId: 'shop', repairId }))
        .execute();
  });
  await wipePasscodeTraces(database);
  await database.close();
  expect(filesHolding(folder, PASSCODE)).toEqual([]);
});

import type { Row, Sql } from '../store/connection';
import type { Database } from '../store/database';
import { inCopy } from './kept-copies';

const ROWS_AN_INSERT = 500;

const allPasscodes = (sql: Sql): Promise<Row[]> => sql.selectFrom('passcode').selectAll().execute();

/** SQLite overwrites a deleted row, but not a trace that the row left when it moved page. Emptying the table does. */
async function rewrite(sql: Sql, passcodes: Row[]): Promise<void> {
  await sql.deleteFrom('passcode').execute();
  for (let start = 0; start < passcodes.length; start += ROWS_AN_INSERT)
    await sql
      .insertInto('passcode')
      .values(passcodes.slice(start, start + ROWS_AN_INSERT))
      .execute();
}

export function wipePasscodeTraces(database: Database): Promise<void> {
  return database.write(async ({ sql }) => {
    await rewrite(sql, await allPasscodes(sql));
    database.wipeErased();
  });
}

/** Null once it is erased. An order that this database never had, as in another server's backup, keeps its own. */
async function currentNote({ direct }: Database, { shopId, repairId, note }: Row): Promise<unknown> {
  const order = await direct.one('current passcode', { shopId, repairId }, (sql, $) =>
    sql
      .selectFrom('repair as r')
      .leftJoin('passcode as p', (join) => join.onRef('p.shopId', '=', 'r.shopId').onRef('p.repairId', '=', 'r.id'))
      .select('p.note')
      .where('r.shopId', '=', $('shopId'))
      .where('r.id', '=', $('repairId')),
  );
  return order ? order.note : note;
}

/** Takes from a backup the passcodes that have since been erased or changed. Those of open orders stay, for a restore. */
export async function eraseOldPasscodes(database: Database, file: string): Promise<void> {
  await inCopy(file, 'passcode', async (copy) => {
    const held = await allPasscodes(copy);
    const current: Row[] = [];
    for (const passcode of held) current.push({ ...passcode, note: await currentNote(database, passcode) });
    if (current.every(({ note }, index) => note === held[index]?.note)) return;
    const kept = current.filter(({ note }) => note !== null);
    await copy.transaction().execute(async (sql) => {
      await rewrite(sql, kept);
      for (const { shopId, repairId: id } of current.filter(({ note }) => note === null))
        await sql
          .updateTable('repair')
          .set({ hasPasscode: 0 })
          .where((eb) => eb.and({ shopId, id }))
          .execute();
    });
  });
}

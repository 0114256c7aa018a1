import { addDays, dayOf, maySeeMeasure, monthOf, NOW, type Role, type Tallies } from '@repair-shop/core';
import { sql } from 'kysely';
import { slots, valueList, type Connection } from './connection';
import type { ShopReader } from './reader';

/** A device keeps this many coming days, so "due today" stays right while it is offline. */
const DAYS_AHEAD = 7;

export function addTallies(connection: Connection, shopId: string, deltas: Tallies): void {
  for (const [bucket, measures] of Object.entries(deltas)) {
    for (const [measure, amount] of Object.entries(measures)) {
      connection.send('add tally', { shopId, bucket, measure, amount }, (db, $) =>
        db
          .insertInto('tally')
          .values(slots(['shopId', 'bucket', 'measure', 'amount'], $))
          .onConflict((conflict) =>
            conflict
              .columns(['shopId', 'bucket', 'measure'])
              .doUpdateSet({ amount: sql`tally.amount + excluded.amount` }),
          ),
      );
    }
  }
}

export async function readTallies(
  connection: Connection,
  shopId: string,
  role: Role,
  buckets: string[],
): Promise<Tallies> {
  const list = valueList([NOW, ...buckets]);
  const rows = await connection.all<{ bucket: string; measure: string; amount: number }>(
    `tallies ${list.size}`,
    { ...list.values, shopId },
    (db, $) =>
      db
        .selectFrom('tally')
        .select(['bucket', 'measure', 'amount'])
        .where('shopId', '=', $('shopId'))
        .where('bucket', 'in', list.slots($)),
  );
  const tallies: Tallies = {};
  for (const { bucket, measure, amount } of rows) {
    if (amount !== 0 && maySeeMeasure(role, measure)) (tallies[bucket] ??= {})[measure] = amount;
  }
  return tallies;
}

export function deviceTallies(
  { connection, shopId }: ShopReader,
  { role, timeZone }: { role: Role; timeZone: string },
  now: string,
): Promise<Tallies> {
  const today = dayOf(now, timeZone);
  const days = Array.from({ length: DAYS_AHEAD + 1 }, (_, ahead) => addDays(today, ahead));
  return readTallies(connection, shopId, role, [monthOf(today), ...days]);
}

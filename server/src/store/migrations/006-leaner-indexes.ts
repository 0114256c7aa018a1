import { sql } from 'kysely';
import type { Connection } from '../connection';

// Open orders are few enough to filter and sort through the one index that holds them all. A change of stage then
// touches no index of the order, and a walk-in sale none by customer.
const DROPPED = [
  'repair_shopId_closedDay_stageSince_position',
  'repair_shopId_status_createdAt_position',
  'repair_shopId_comebackOf',
  'repair_shopId_technicianId_createdAt_position',
  'stockMovement_shopId_createdAt_position',
  'sale_shopId_customerId_createdAt_position',
  'saleLine_shopId_customerId',
  'payment_shopId_customerId_createdAt_position',
];

const CLOSED = '"closedDay" is not null';
const OF_A_CUSTOMER = '"customerId" is not null';

/** Each starts with the shop's id, which is left out here. */
const ADDED: [table: string, columns: string, where: string][] = [
  ['repair', 'status createdAt position', CLOSED],
  ['repair', 'closedDay position', CLOSED],
  ['repair', 'comebackOf createdAt position', '"comebackOf" is not null'],
  ['sale', 'customerId createdAt position', OF_A_CUSTOMER],
  ['saleLine', 'customerId', OF_A_CUSTOMER],
  ['payment', 'customerId createdAt position', OF_A_CUSTOMER],
  ['customer', 'archived createdAt position', '"owedCents" > 0'],
  ['customer', 'phone archived createdAt position', 'phone is not null'],
  ['wantedPart', 'endedAt createdAt position', '"endedAt" is null'],
];

export async function up({ sql: db }: Connection): Promise<void> {
  for (const index of DROPPED) await db.schema.dropIndex(index).execute();
  // It now holds the orders with no technician too: a shop with few of them would read all its history to list them.
  await sql`create index "repair_shopId_technicianId_createdAt_position"
    on repair ("shopId", "technicianId", "createdAt", position)`.execute(db);
  for (const [table, names, where] of ADDED) {
    const columns = ['shopId', ...names.split(' ')];
    await db.schema
      .createIndex([table, ...columns, 'partial'].join('_'))
      .on(table)
      .columns(columns)
      .where(sql.raw<boolean>(where))
      .execute();
  }
}

import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { Connection } from '../../src/store/connection';
import { readList } from '../../src/store/lists';
import { migrate } from '../../src/store/migrate';
import { ShopReader } from '../../src/store/reader';
import { openSqlite } from '../../src/store/sqlite';

const database = openSqlite(':memory:');
await migrate(database);
afterAll(database.close);
const id = randomUUID();

/** How SQLite reaches the list's records, for each statement that the request runs. */
async function stepsOf(type, request) {
  const { kind, sql, execute } = database.direct;
  const steps = [];
  const explaining = new Connection(kind, sql, (text, parameters) => {
    steps.push(...execute(`explain query plan ${text}`, parameters).rows.map(({ detail }) => detail));
    return { rows: [] };
  });
  const [reader, shop] = [new ShopReader(explaining, id), { position: 1, timeZone: 'UTC' }];
  await readList(reader, database.search, shop, type, { limit: 50, ...request }, '2027-03-10T09:00:00.000Z');
  return steps.filter((step) => /^\w+ r\b/.test(step));
}

// A wrong index gives the right answer, and reads the shop's whole history to do it.
test.each([
  ['repair', { filters: { status: 'ready' } }, 'closedDay='],
  ['repair', { filters: { status: 'cancelled' } }, 'status='],
  ['repair', { filters: { late: true } }, 'closedDay='],
  ['repair', { filters: { held: true } }, 'closedDay='],
  ['repair', { filters: { comebackOf: id } }, 'comebackOf='],
  ['repair', { filters: { technicianId: id } }, 'technicianId='],
  ['repair', { filters: { technicianId: 'none' } }, 'technicianId='],
  ['repair', { filters: { technicianId: id, open: true } }, 'closedDay='],
  ['repair', { filters: { customerId: id, status: 'delivered' } }, 'customerId='],
  ['repair', { filters: { imei: '490154203237518' } }, 'imei='],
  ['repair', { sort: 'waiting' }, 'closedDay='],
  ['repair', { sort: 'promised', q: 'huda' }, 'closedDay='],
  ['repair', { q: '7' }, 'number='],
  ['repair', { q: 'huda', filters: { status: 'delivered' } }, 'rowid='],
  ['customer', { filters: { owing: true } }, 'partial'],
  ['customer', { filters: { phone: '+966501234567' } }, 'phone='],
  ['wantedPart', {}, 'endedAt='],
  ['stockMovement', {}, 'rowid<'],
  ['sale', { filters: { customerId: id } }, 'customerId='],
  ['saleLine', { filters: { customerId: id } }, 'customerId='],
  ['payment', { filters: { customerId: id } }, 'customerId='],
])('a list of %s, %j, goes by %s', async (type, request, key) => {
  const steps = await stepsOf(type, request);
  expect(steps).not.toEqual([]);
  for (const step of steps) expect(step).toContain(key);
});

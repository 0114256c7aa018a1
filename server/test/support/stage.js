import { RECORD_TYPES } from '@repair-shop/core';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { ShopReader } from '../../src/store/reader';
import { startServer } from './server';

export const START = '2027-03-10T09:00:00.000Z';

/** A server for one test file. Its clock stands at `START` for each test, until `travel` moves it. */
export function stagedServer(options) {
  let time = Date.parse(START);
  const now = () => time;
  const server = { travel: (to) => void (time = new Date(to).getTime()) };
  beforeAll(async () => void Object.assign(server, await startServer({ ...options, clock: now }), { now }));
  beforeEach(() => server.travel(START));
  afterAll(() => server.close());
  return server;
}

/** Every record of a shop, by type, straight from the database. */
export async function allRecords({ database }, shopId) {
  const reader = new ShopReader(database.direct, shopId);
  const records = {};
  for (const type of RECORD_TYPES) records[type] = await reader.find(type, {});
  return records;
}

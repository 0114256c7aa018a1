import { MemoryBooks, RECORD_TYPES, storedOrder } from '@repair-shop/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { addDemoShop } from '../../src/demo/demo';
import { ShopReader } from '../../src/store/reader';
import { signIn } from '../support/client';
import { allRecords, stagedServer, START } from '../support/stage';
import { idsOf, openTrade } from './trade';

const server = stagedServer();
const books = {};
let records, stranger;

beforeAll(async () => {
  stranger = await openTrade(server);
  const { email, password } = await addDemoShop(server.database, { now: START });
  const { shop } = await signIn(server, email, password);
  records = await allRecords(server, shop.id);
  books.SQL = new ShopReader(server.database.direct, shop.id);
  books.memory = new MemoryBooks();
  for (const type of RECORD_TYPES) for (const record of records[type]) books.memory.put(type, record);
});

/** For each plain field, a match on null and on up to two values, alone and together with the field after it. */
function matchesAmong(all) {
  const fields = Object.keys(all[0] ?? {}).filter((field) =>
    all.every((record) => Object(record[field]) !== record[field]),
  );
  return fields.flatMap((field, index) => {
    const next = fields[(index + 1) % fields.length];
    const samples = [...new Map(all.map((record) => [record[field], record])).values()].slice(0, 2);
    return [
      { [field]: null },
      ...samples.flatMap((record) => [{ [field]: record[field] }, { [field]: record[field], [next]: record[next] }]),
    ];
  });
}

describe.each(['SQL', 'memory'])('the books in %s', (kind) => {
  test.each(RECORD_TYPES)('find every %s whose fields equal the match, null included', async (type) => {
    const all = records[type].toSorted(storedOrder);
    for (const match of [{}, ...matchesAmong(all)]) {
      const wanted = all.filter((record) => Object.entries(match).every(([field, value]) => record[field] === value));
      expect(idsOf((await books[kind].find(type, match)).sort(storedOrder)), JSON.stringify(match)).toEqual(
        idsOf(wanted),
      );
    }
  });

  test('get a record by its kind and id, and nothing of another shop', async () => {
    const [customer] = records.customer;
    expect(await books[kind].get('customer', customer.id)).toEqual(customer);
    expect(await books[kind].get('item', customer.id)).toBeUndefined();
    expect(await books[kind].get('customer', stranger.customer.id)).toBeUndefined();
    expect(await books[kind].find('customer', { id: stranger.customer.id })).toEqual([]);
  });
});

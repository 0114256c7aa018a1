import { maySee, type RecordLists, type RecordType, type Role } from '@repair-shop/core';
import { Gathering } from './bundles';
import type { Narrow, ShopReader } from './reader';

const RECENT = { repair: 100, sale: 60, customer: 200, expense: 50 };
const MOST = { openRepairs: 2000, items: 10_000, dues: 10_000 };

/** As much of a shop as one reply can carry. Devices take the whole working shop in pages instead. */
export async function readSnapshot(reader: ShopReader, role: Role): Promise<RecordLists> {
  const gathering = new Gathering(reader);
  const add = async (type: RecordType, name: string, narrow: Narrow): Promise<void> =>
    gathering.addWhole(type, await reader.select(type, `snapshot ${name}`, {}, narrow));
  const addNewest = (type: RecordType, limit: number, by = 'createdAt'): Promise<void> =>
    add(type, 'newest', (query) => query.orderBy(`r.${by}`, 'desc').limit(limit));

  for (const type of ['shop', 'member', 'category'] as const) await add(type, 'all', (query) => query);
  await addNewest('item', MOST.items);
  for (const type of ['customer', 'repair', 'sale'] as const) await addNewest(type, RECENT[type]);
  if (maySee(role, 'expense')) await addNewest('expense', RECENT.expense, 'date');
  await add('repair', 'open', (query) =>
    query.where('r.closedDay', 'is', null).orderBy('r.stageSince', 'desc').limit(MOST.openRepairs),
  );
  for (const type of ['debt', 'installment'] as const)
    await add(type, 'unpaid', (query) => query.where('r.status', '=', 'due').limit(MOST.dues));
  await gathering.addNamed('customer');
  return gathering.lists;
}

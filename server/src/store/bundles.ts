import {
  maySee,
  storedOrder,
  type Records,
  type RecordLists,
  type RecordType,
  type Repair,
  type Role,
  type Sale,
} from '@repair-shop/core';
import { valueList } from './connection';
import type { ShopReader } from './reader';

/** How much history a device starts with. */
const RECENT = { repair: 100, sale: 60, customer: 200, expense: 50 };
/** More of one kind than a device's cache could hold. The newest are sent. */
const MOST = { openRepairs: 2000, items: 10_000, dues: 10_000 };

const idsOf = (records: readonly { id: string }[]): string[] => records.map(({ id }) => id);

/** Gathers records for a device, each once. */
class Gathering {
  private readonly found = new Map<RecordType, Map<string, Records[RecordType]>>();

  constructor(private readonly reader: ShopReader) {}

  add<T extends RecordType>(type: T, records: Records[T][]): Records[T][] {
    const ofType = this.found.get(type) ?? new Map();
    this.found.set(type, ofType);
    for (const record of records) ofType.set(record.id, record);
    return records;
  }

  async addBy<T extends RecordType>(type: T, column: keyof Records[T] & string, ids: string[]): Promise<Records[T][]> {
    return this.add(type, await this.reader.findAny(type, column, ids));
  }

  async addWholeRepairs(repairs: Repair[]): Promise<void> {
    const ids = idsOf(this.add('repair', repairs));
    for (const type of ['repairEvent', 'repairFinding', 'repairPart'] as const) await this.addBy(type, 'repairId', ids);
    await this.addMoneyOf(ids);
  }

  async addWholeSales(sales: Sale[]): Promise<void> {
    const ids = idsOf(this.add('sale', sales));
    for (const type of ['saleLine', 'saleReturn', 'installmentPlan', 'installment'] as const)
      await this.addBy(type, 'saleId', ids);
    await this.addMoneyOf(ids);
  }

  /** What was gathered, with every customer that it names. */
  async lists(): Promise<RecordLists> {
    const all = [...this.found.values()].flatMap((records) => [...records.values()]);
    await this.addBy(
      'customer',
      'id',
      all.flatMap((record) => ('customerId' in record && record.customerId ? [record.customerId] : [])),
    );
    return Object.fromEntries(
      [...this.found].map(([type, records]) => [type, [...records.values()].sort(storedOrder)]),
    );
  }

  private async addMoneyOf(ids: string[]): Promise<void> {
    await this.addBy('debt', 'sourceId', ids);
    await this.addBy('payment', 'targetId', ids);
  }
}

export async function readBundle(
  reader: ShopReader,
  type: 'repair' | 'sale' | 'customer',
  id: string,
): Promise<RecordLists | undefined> {
  const gathering = new Gathering(reader);
  const record = await reader.get(type, id);
  if (!record) return undefined;
  if ('reference' in record) await gathering.addWholeRepairs([record]);
  else if ('payType' in record) await gathering.addWholeSales([record]);
  else {
    gathering.add('customer', [record]);
    for (const due of ['debt', 'installment'] as const)
      gathering.add(due, await reader.find(due, { customerId: id, status: 'due' }));
  }
  return gathering.lists();
}

/** All that a device needs to work offline: everything open or unpaid, the stock, and a little history. */
export async function readWorkingSet(reader: ShopReader, role: Role): Promise<RecordLists> {
  const gathering = new Gathering(reader);
  const newest = <T extends RecordType>(type: T, limit: number, by = 'createdAt'): Promise<Records[T][]> =>
    reader.select(type, `newest ${limit}`, {}, (query) => query.orderBy(`r.${by}`, 'desc').limit(limit));
  const unpaid = <T extends 'debt' | 'installment'>(type: T): Promise<Records[T][]> =>
    reader.select(type, 'unpaid', {}, (query) => query.where('r.status', '=', 'due').limit(MOST.dues));

  for (const type of ['shop', 'member', 'category'] as const) gathering.add(type, await reader.find(type, {}));
  gathering.add('item', await newest('item', MOST.items));
  gathering.add('customer', await newest('customer', RECENT.customer));
  gathering.add('debt', await unpaid('debt'));
  if (maySee(role, 'expense')) gathering.add('expense', await newest('expense', RECENT.expense, 'date'));
  const open = await reader.select('repair', 'open', {}, (query) =>
    query.where('r.closedDay', 'is', null).orderBy('r.stageSince', 'desc').limit(MOST.openRepairs),
  );
  await gathering.addWholeRepairs([...open, ...(await newest('repair', RECENT.repair))]);
  const onPlans = await reader.findAny(
    'sale',
    'id',
    (await unpaid('installment')).map(({ saleId }) => saleId),
  );
  await gathering.addWholeSales([...onPlans, ...(await newest('sale', RECENT.sale))]);
  return gathering.lists();
}

export async function appliedAmong({ connection, shopId }: ShopReader, keys: string[]): Promise<string[]> {
  const list = valueList(keys);
  const rows = await connection.all<{ key: string }>(`applied ${list.size}`, { ...list.values, shopId }, (sql, $) =>
    sql.selectFrom('write').select('key').where('shopId', '=', $('shopId')).where('key', 'in', list.slots($)),
  );
  return rows.map(({ key }) => key);
}

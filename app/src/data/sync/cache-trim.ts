import { compareText, isOpen, RECORD_TYPES, type AnyRecord, type RecordType } from '@repair-shop/core';
import type { Cache } from './cache';

/** History beyond this would slow the start and rarely be opened. */
const MOST_HISTORY = 800;

export type Kept = [RecordType, AnyRecord];

/** Records that are kept or dropped together: a whole order, a whole sale, or one record alone. */
interface Group {
  records: Kept[];
  rank: number;
  updatedAt: string;
}

const [SHOP, IN_USE, HISTORY] = [0, 1, 2];

function ownerOf(record: AnyRecord): string | null {
  if ('repairId' in record) return record.repairId;
  if ('saleId' in record) return record.saleId;
  if ('sourceId' in record) return record.sourceId;
  return 'targetId' in record ? record.targetId : record.id;
}

function rankOf(type: RecordType, record: AnyRecord): number {
  if (type === 'shop' || type === 'member' || type === 'category') return SHOP;
  if ('reference' in record) return isOpen(record) ? IN_USE : HISTORY;
  return type === 'item' || ('paidCents' in record && record.status !== 'paid') ? IN_USE : HISTORY;
}

/** What fits in the budget: the shop, then whatever is open, unpaid, stock or named by a queued write, then recent history. */
export function trimmed(
  cache: Cache,
  needed: ReadonlySet<unknown>,
  budget: number,
  sizeOf: (kept: Kept) => number,
): Kept[] {
  const groups = new Map<string, Group>();
  for (const type of RECORD_TYPES) {
    for (const record of cache.tables[type].values()) {
      const owner = ownerOf(record);
      const inWhole = owner !== null && cache.whole.has(owner);
      const rank = needed.has(record.id) ? Math.min(IN_USE, rankOf(type, record)) : rankOf(type, record);
      const isFragment =
        !inWhole && (type === 'repair' || type === 'sale' || 'repairId' in record || 'saleId' in record);
      if (isFragment && rank === HISTORY) continue;
      const id = inWhole ? owner : type + record.id;
      const group = groups.get(id) ?? { records: [], rank, updatedAt: '' };
      groups.set(id, group);
      group.records.push([type, record]);
      group.rank = Math.min(group.rank, rank);
      if (record.updatedAt > group.updatedAt) group.updatedAt = record.updatedAt;
    }
  }

  const kept = new Map<AnyRecord, Kept>();
  let [size, history] = [0, 0];
  for (const { records, rank } of [...groups.values()].sort(
    (a, b) => a.rank - b.rank || compareText(b.updatedAt, a.updatedAt),
  )) {
    if (rank === HISTORY && ++history > MOST_HISTORY) break;
    const customers = new Set(
      records.flatMap(
        ([, record]) =>
          ('customerId' in record && record.customerId && cache.tables.customer.get(record.customerId)) || [],
      ),
    );
    const added = [...records, ...[...customers].map((customer): Kept => ['customer', customer])].filter(
      ([, record]) => !kept.has(record),
    );
    size += added.reduce((total, entry) => total + sizeOf(entry), 0);
    if (size > budget) break;
    for (const entry of added) kept.set(entry[1], entry);
  }
  return [...kept.values()];
}

import {
  actions,
  checked,
  findIn,
  MemoryBooks,
  outstanding,
  Refusal,
  runWrite,
  sum,
  tallied,
  type Change,
  type Match,
  type Records,
  type RecordType,
  type Tables,
  type Tallies,
  type WriteContext,
} from '@repair-shop/core';
import type { Cache } from './cache';
import type { QueuedWrite } from './queue';

class NotCached extends Error {}

/** Stands in for a passcode note, whose text no rule looks at. */
const HIDDEN_NOTE = '…';
const ALWAYS_CACHED: readonly RecordType[] = ['shop', 'member', 'category'];

/** An order or sale that this device made is whole before the server has seen it. */
export function isWhole(whole: ReadonlySet<string>, record: { id: string; version: number }): boolean {
  return record.version === 0 || whole.has(record.id);
}

/** The cache with writes laid over it. It tells a record that is absent from one that it does not hold. */
export class Prediction extends MemoryBooks {
  constructor(
    private readonly cache: Cache,
    private readonly author: Omit<WriteContext, 'key' | 'at'>,
    tables: Tables = cache.tables,
    public tallies: Tallies = cache.tallies,
  ) {
    super(tables);
  }

  override async get<T extends RecordType>(type: T, id: string): Promise<Records[T] | undefined> {
    const record = this.tables[type].get(id);
    const held = record
      ? (type !== 'repair' && type !== 'sale') || isWhole(this.cache.whole, record)
      : ALWAYS_CACHED.includes(type) || this.cache.gone.has(id);
    if (!held) throw new NotCached();
    return record;
  }

  override async find<T extends RecordType>(type: T, match: Match<T>): Promise<Records[T][]> {
    if ('customerId' in match) this.requireAllDues(match.customerId as string);
    return super.find(type, match);
  }

  /** Runs a write here. It throws the rules' refusal, and gives null if it needs records that are not cached. */
  async add({
    action,
    input,
    key,
    at,
    carriesPasscode,
  }: Pick<QueuedWrite, 'action' | 'input' | 'key' | 'at' | 'carriesPasscode'>): Promise<Change[] | null> {
    const definition = actions[action];
    const clean = checked(definition.input, carriesPasscode ? { ...input, passcodeNote: HIDDEN_NOTE } : input);
    try {
      const { changes } = await runWrite(this, { ...this.author, key, at }, (draft) => definition.run(draft, clean));
      // Its records are here already, so the server has it and a download has brought them.
      if (changes.some(({ type, id, before }) => !before && this.tables[type].has(id))) return null;
      this.apply(changes);
      this.tallies = tallied(this.tallies, changes, this.tables.shop.get(this.author.shopId)?.timeZone ?? 'UTC');
      return changes;
    } catch (error) {
      if (error instanceof NotCached) return null;
      throw error;
    }
  }

  /** A write that no longer holds here is left for the server to judge. */
  async replay(writes: readonly QueuedWrite[]): Promise<void> {
    for (const write of writes)
      await this.add(write).catch((error: unknown) => (error instanceof Refusal ? null : Promise.reject(error)));
  }

  private requireAllDues(customerId: string): void {
    const dues = [...findIn(this.tables.debt, { customerId }), ...findIn(this.tables.installment, { customerId })];
    if (sum(dues, outstanding) !== this.tables.customer.get(customerId)?.owedCents) throw new NotCached();
  }
}

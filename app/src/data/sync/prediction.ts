import {
  actions,
  checked,
  MemoryBooks,
  mustBeInCurrency,
  outstanding,
  Refusal,
  runWrite,
  sum,
  tallied,
  type Match,
  type Outcome,
  type Records,
  type RecordType,
  type Shop,
  type Tables,
  type Tallies,
  type WriteContext,
} from '@repair-shop/core';
import { BASIC_TYPES, type Cache } from './cache';
import type { QueuedWrite } from './queue';

class NotCached extends Error {}

/** A write needs a kind of record that a start has not yet read from storage. */
export class StillOnDisk extends Error {
  constructor(readonly type: RecordType) {
    super(type);
  }
}

/** Stands in for a passcode note, whose text no rule looks at. */
const HIDDEN_NOTE = '…';
/** A long queue is replayed in runs, between which the screen can answer a tap. */
const WRITES_A_RUN = 200;

export type Author = Omit<WriteContext, 'key' | 'at'>;
type Predicted = Pick<QueuedWrite, 'action' | 'input' | 'key' | 'at' | 'carriesPasscode' | 'currency'>;

/** The cache with writes laid over it. It tells a record that is absent from one that it does not hold. */
export class Prediction extends MemoryBooks {
  tallies: Tallies;

  constructor(
    private readonly cache: Cache,
    private readonly author: Author,
    view: { tables: Tables; tallies: Tallies } = cache,
  ) {
    super(view.tables);
    this.tallies = view.tallies;
  }

  get shop(): Shop | undefined {
    return this.tables.shop.get(this.author.shopId);
  }

  override async get<T extends RecordType>(type: T, id: string): Promise<Records[T] | undefined> {
    const { partial, gone, cursor } = this.cache;
    const record = this.tables[type].get(id);
    if (!record) this.requireRead(type);
    const isKnown = record ? !partial.has(id) : gone.has(id) || (cursor !== null && BASIC_TYPES.includes(type));
    if (!isKnown) throw new NotCached();
    return record;
  }

  /** Other lookups go by what is held: at worst they miss a refusal, which the server then gives. */
  override async find<T extends RecordType>(type: T, match: Match<T>): Promise<Records[T][]> {
    this.requireRead(type);
    if ((type === 'debt' || type === 'installment') && 'customerId' in match)
      this.requireAllDues(match.customerId as string);
    return super.find(type, match);
  }

  /** Runs a write here. It throws the rules' refusal, and gives null if it needs records that are not cached. */
  async add({ action, input, key, at, carriesPasscode, currency }: Predicted, queued = false): Promise<Outcome | null> {
    const definition = actions[action];
    const clean = checked(definition.input, carriesPasscode ? { ...input, passcodeNote: HIDDEN_NOTE } : input);
    try {
      const outcome = await runWrite(this, { ...this.author, key, at, queued }, (draft) => {
        mustBeInCurrency(draft.shop, clean, currency);
        return definition.run(draft, clean);
      });
      // Its records are here already, so the server has it and a bundle has brought them.
      if (outcome.changes.some(({ type, id, before }) => !before && this.tables[type].has(id))) return null;
      this.apply(outcome.changes);
      this.tallies = tallied(this.tallies, outcome.changes, this.shop?.timeZone ?? 'UTC');
      return outcome;
    } catch (error) {
      if (error instanceof NotCached) return null;
      throw error;
    }
  }

  /** A write that no longer holds here is left for the server to judge. */
  async replay(writes: readonly QueuedWrite[]): Promise<this> {
    for (const [index, write] of writes.entries()) {
      if (index % WRITES_A_RUN === WRITES_A_RUN - 1) await new Promise((resolve) => setTimeout(resolve));
      await this.add(write, true).catch((error: unknown) => (error instanceof Refusal ? null : Promise.reject(error)));
    }
    return this;
  }

  private requireRead(...types: RecordType[]): void {
    for (const type of types) if (this.cache.unread.includes(type)) throw new StillOnDisk(type);
  }

  private requireAllDues(customerId: string): void {
    this.requireRead('debt', 'installment', 'customer');
    const { debt, installment, customer } = this.tables;
    const dues = [...debt.find({ customerId }), ...installment.find({ customerId })];
    if (sum(dues, outstanding) !== customer.get(customerId)?.owedCents) throw new NotCached();
  }
}

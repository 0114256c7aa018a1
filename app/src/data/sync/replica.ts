import {
  actions,
  checked,
  cursorCovers,
  isOpen,
  planStatusAt,
  refuse,
  type ActionInput,
  type ActionName,
  type Member,
  type Problem,
  type Shop,
} from '@repair-shop/core';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { emptyCache, withRecords, type Cache } from './cache';
import { StoredCache } from './cache-storage';
import { Clock } from './clock';
import { Passcodes } from './passcodes';
import { scopePrefix, type KeyValueStorage, type Scope, type Secrets } from './ports';
import { Prediction } from './prediction';
import { heldWrites, QUEUE_FORMAT, StoredQueue, type QueuedWrite } from './queue';
import { firstFree, type ShopState } from './state';
import { repairIdOf, subjectOf } from './subject';

export type NewWrite = { [Name in ActionName]: { action: Name; input: ActionInput<Name>; key: string } }[ActionName];

export type { ShopState };

export interface ReplicaOptions {
  scope: Scope;
  deviceId: string;
  storage: KeyValueStorage;
  secrets: Secrets;
  deviceTime?: () => number;
  /** From a fresh sign-in: enough to show the shop before its first download. */
  signedIn?: { shop: Shop; member: Member; serverTime: string };
}

/** A device's copy of a shop: the cache, the queue, and the view of both. It makes no calls; `ShopSync` does. */
export class Replica {
  readonly clock: Clock;
  readonly passcodes: Passcodes;
  readonly store: StoreApi<ShopState>;
  cache: Cache = emptyCache('staff');
  private readonly queue: StoredQueue;
  private readonly storedCache: StoredCache;
  /** The server's cursor for each write that it has answered. */
  private readonly answered = new Map<string, string>();
  private readonly submitted = new Set<string>();
  private readonly lock = new Mutex();

  private constructor(readonly options: ReplicaOptions) {
    const { scope, storage, secrets, deviceTime = Date.now } = options;
    const prefix = scopePrefix(scope);
    this.clock = new Clock(storage, `${scope.serverUrl}|clock`, deviceTime);
    this.passcodes = new Passcodes(secrets, storage, `${prefix}passcode|`, scope.memberId);
    this.queue = new StoredQueue(storage, `${prefix}write|`);
    this.storedCache = new StoredCache(storage, `${prefix}cache|`);
    this.store = createStore<ShopState>(() => ({
      ...this.cache,
      waiting: [],
      refused: [],
      unsent: [],
      lost: [],
      loading: false,
      complete: new Set(['shop', 'member', 'category', 'repair', 'item', 'debt', 'installment']),
      download: null,
      storageTooSmall: false,
      held: new Set(),
      sent: 0,
      connection: 'connecting',
      paused: null,
    }));
  }

  static async open(options: ReplicaOptions): Promise<Replica> {
    const replica = new Replica(options);
    const { signedIn } = options;
    const [stored] = await Promise.all([replica.storedCache.load(), replica.queue.load(), replica.clock.load()]);
    if (stored && (!signedIn || signedIn.member.role === stored.role)) replica.cache = stored;
    else if (signedIn)
      replica.cache = withRecords(emptyCache(signedIn.member.role), {
        shop: [signedIn.shop],
        member: [signedIn.member],
      });
    if (signedIn) await replica.clock.correct(signedIn.serverTime);
    await replica.rebuild();
    return replica;
  }

  /** Every queued write, also those that are answered and wait for the feed. */
  get writes(): readonly QueuedWrite[] {
    return this.queue.writes;
  }

  get answeredKeys(): string[] {
    return [...this.answered.keys()];
  }

  /**
   * Checks the writes against the view, stores them, then shows them. It throws a `Refusal` or `StorageFull`,
   * and then has saved none. A key that was submitted before is skipped, so a double tap is one write.
   */
  submit(...newWrites: NewWrite[]): Promise<void> {
    return this.lock.runExclusive(async () => {
      const { tables, tallies } = this.store.getState();
      const prediction = new Prediction(this.cache, this.author, tables, tallies);
      const at = this.clock.now();
      const shop = tables.shop.get(this.options.scope.shopId);
      if (shop && planStatusAt(shop, at) === 'expired') refuse('trial_expired');

      const writes: QueuedWrite[] = [];
      const notes = new Map<string, string>();
      let order = Math.max(Date.parse(at), (this.writes.at(-1)?.order ?? 0) + 1);
      for (const { action, input: given, key } of newWrites.filter((write) => !this.submitted.has(write.key))) {
        const { passcodeNote } = checked(actions[action].input, given);
        const carriesPasscode = typeof passcodeNote === 'string';
        const input: Record<string, unknown> = JSON.parse(
          JSON.stringify(carriesPasscode ? { ...given, passcodeNote: undefined } : given),
        );
        const changes = await prediction.add({ action, input, key, at, carriesPasscode });
        const made = changes?.filter(({ before }) => !before).map(({ id }) => id);
        const creates = made ?? (actions[action].method === 'POST' && input.id ? [input.id as string] : []);
        const repairId = repairIdOf(action, input, tables);
        const subject = subjectOf(input, repairId, prediction.tables, tables);
        writes.push({
          format: QUEUE_FORMAT,
          key,
          order: order++,
          at,
          action,
          input,
          carriesPasscode,
          repairId,
          creates,
          subject,
          problems: null,
        });
        if (carriesPasscode && repairId) notes.set(repairId, passcodeNote);
      }
      for (const [repairId, note] of notes) await this.passcodes.set(repairId, note);
      await this.queue.add(writes);
      for (const { key } of writes) this.submitted.add(key);
      this.show(prediction);
      // Offline, no save follows to erase the note of an order that this closes.
      if (writes.some(({ action }) => action === 'moveRepair')) await this.eraseSpentPasscodes().catch(() => undefined);
    });
  }

  /** The next write that is free to go, as it is on disk: another tab may have corrected or discarded it. */
  async nextToSend(): Promise<QueuedWrite | undefined> {
    const next = firstFree(this.store.getState());
    if (next && !(await this.queue.isCurrent(next))) await this.reloadQueue(next.key);
    return firstFree(this.store.getState());
  }

  /** Sends a refused write again, corrected if `input` is given. It keeps its key, its time and its place. */
  retry(key: string, input?: Record<string, unknown>): Promise<void> {
    return this.changeWrite(key, (write) => {
      if (input) checked(actions[write.action].input, input);
      return this.queue.replace({ ...write, input: input ?? write.input, problems: null });
    });
  }

  async sendAgain(): Promise<void> {}

  async dismissLost(): Promise<void> {}

  discard(key: string): Promise<void> {
    return this.changeWrite(key, () => this.queue.remove(new Set([key])));
  }

  markRefused(key: string, problems: readonly Problem[]): Promise<void> {
    return this.changeWrite(key, async (write) => {
      // An earlier copy got through, so sending it again could only be refused again.
      if (this.cache.cursor && this.cache.applied.has(key)) return void this.answered.set(key, this.cache.cursor);
      const refused = { ...write, problems: [...problems] };
      // Full storage must not leave it jamming the queue.
      await this.queue.replace(refused).catch(() => this.queue.remember(refused));
    });
  }

  markAnswered(key: string, cursor: string): Promise<void> {
    this.answered.set(key, cursor);
    this.store.setState(({ sent }) => ({ sent: sent + 1 }));
    return this.confirm((cache) => cache);
  }

  /** After a restore, the server may no longer hold the writes that it answered, so they are sent again. */
  forgetAnswers(): void {
    this.answered.clear();
  }

  /** Moves the cache on, and in the same step stops laying over it the writes that it now holds. */
  confirm(next: (cache: Cache) => Cache, alsoApplied: readonly string[] = []): Promise<void> {
    return this.lock.runExclusive(async () => {
      const before = this.cache;
      const cache = next(before);
      const covered = [...this.answered]
        .filter(([, cursor]) => cache.cursor && cursorCovers(cache.cursor, cursor))
        .map(([key]) => key);
      const applied = [...covered, ...alsoApplied].filter((key) => !cache.applied.has(key));
      this.cache = applied.length > 0 ? { ...cache, applied: new Set([...cache.applied, ...applied]) } : cache;
      const sameView =
        this.cache.tables === before.tables &&
        this.cache.applied === before.applied &&
        this.cache.tallies === before.tallies;
      if (sameView) this.show(this.store.getState());
      else await this.rebuild();
    });
  }

  /** Takes up what another tab has queued. */
  reloadQueue(recheck?: string): Promise<void> {
    return this.lock.runExclusive(async () => {
      if (await this.queue.load(recheck)) await this.rebuild();
    });
  }

  /** Saves the cache, and only then lets go of the writes that it holds. */
  save(): Promise<void> {
    return this.lock.runExclusive(async () => {
      const needed = new Set(this.writes.flatMap(({ input, repairId }) => [repairId, ...Object.values(input)]));
      // With storage full the cache gives way: the server has all that it holds.
      await this.storedCache.save(this.cache, needed).catch(() => this.storedCache.clear());
      const done = new Set(this.answeredKeys.filter((key) => this.cache.applied.has(key)));
      if (done.size > 0) await this.queue.remove(done);
      for (const key of done) this.answered.delete(key);
      this.cache = {
        ...this.cache,
        applied: new Set(this.writes.map(({ key }) => key).filter((key) => this.cache.applied.has(key))),
      };
      await this.eraseSpentPasscodes();
    });
  }

  /** On signing out: removes everything but the unsent writes. */
  async forget(): Promise<void> {
    await this.save();
    await this.storedCache.clear();
    await this.erasePasscodes(() => true);
  }

  private async eraseSpentPasscodes(): Promise<void> {
    const { tables, cursor } = this.store.getState();
    if (cursor) await this.erasePasscodes((repairId) => !tables.repair.get(repairId)?.hasPasscode);
  }

  /** A note that a queued write has yet to deliver stays, unless the server has closed the order. */
  private async erasePasscodes(isDone: (repairId: string) => boolean): Promise<void> {
    if (await this.queue.load()) await this.rebuild();
    await this.passcodes.erase((id) => {
      const confirmed = this.cache.tables.repair.get(id);
      if (confirmed && !isOpen(confirmed)) return true;
      return isDone(id) && !this.writes.some((write) => write.carriesPasscode && write.repairId === id);
    });
  }

  private get author(): { shopId: string; memberId: string; deviceId: string } {
    const { scope, deviceId } = this.options;
    return { shopId: scope.shopId, memberId: scope.memberId, deviceId };
  }

  private changeWrite(key: string, change: (write: QueuedWrite) => Promise<void>): Promise<void> {
    return this.lock.runExclusive(async () => {
      const write = this.writes.find((queued) => queued.key === key);
      if (write) await change(write);
      await this.rebuild();
    });
  }

  private async rebuild(): Promise<void> {
    const prediction = new Prediction(this.cache, this.author);
    await prediction.replay(this.writes.filter(({ key, problems }) => !problems && !this.cache.applied.has(key)));
    this.show(prediction);
  }

  private show({ tables, tallies }: Pick<ShopState, 'tables' | 'tallies'>): void {
    const { whole, gone, role, cursor, figuresAt, applied } = this.cache;
    // A late copy of a refused request can still get through, and then the write needs no attention.
    const open = this.writes
      .filter(({ key }) => !this.answered.has(key))
      .map((write) => (write.problems && applied.has(write.key) ? { ...write, problems: null } : write));
    const waiting = open.filter(({ problems }) => !problems);
    const refused = open.filter(({ problems }) => problems);
    const held = heldWrites(open);
    this.store.setState(({ sent }) => ({
      tables,
      tallies,
      whole,
      gone,
      role,
      cursor,
      figuresAt,
      waiting,
      refused,
      held,
      sent: waiting.length > held.size ? sent : 0,
    }));
  }
}

import { planStatusAt, refuse, type Member, type Problem, type Shop } from '@repair-shop/core';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { emptyCache, setWith, withRecords, type Cache } from './cache';
import { CacheKeeper } from './cache-keeper';
import { Clock } from './clock';
import { prepared, type NewWrite, type PreparedWrite } from './new-write';
import { Outbox } from './outbox';
import { Passcodes } from './passcodes';
import { scopePrefix, StorageFull, type DeviceStorage, type Scope, type Secrets } from './ports';
import { Prediction, type Author } from './prediction';
import { firstThatFit, LONG_QUEUE, type QueuedWrite } from './queue';
import { changedParts, firstFree, holdingsOf, type ShopState, type View } from './state';

export type { NewWrite };

interface ReplicaOptions {
  scope: Scope;
  deviceId: string;
  storage: DeviceStorage;
  secrets: Secrets;
  deviceTime?: () => number;
  /** From a fresh sign-in: enough to show the shop before its first download. */
  signedIn?: { shop: Shop; member: Member; serverTime: string };
}

/** A device's copy of a shop: the cache, the outbox, and the view of both. It makes no calls; `ShopSync` does. */
export class Replica {
  readonly clock: Clock;
  readonly passcodes: Passcodes;
  readonly outbox: Outbox;
  readonly keeper: CacheKeeper;
  readonly store: StoreApi<ShopState>;
  cache: Cache = emptyCache('staff');
  /** Settles once all of the stored cache has been read. */
  loaded: Promise<void> = Promise.resolve();
  private lastOrder = 0;
  private readonly author: Author;
  private readonly submitted = new Set<string>();
  /** The cache, the outbox and the view change together, one step at a time. */
  private readonly lock = new Mutex();

  private constructor(readonly options: ReplicaOptions) {
    const { scope, deviceId, storage, secrets, deviceTime = Date.now } = options;
    this.author = { shopId: scope.shopId, memberId: scope.memberId, deviceId };
    this.clock = new Clock(storage, `${scope.serverUrl}|clock`, deviceTime);
    this.passcodes = new Passcodes(secrets, storage, `${scopePrefix(scope)}passcode|`, scope.memberId);
    this.outbox = new Outbox(storage, scope);
    this.keeper = new CacheKeeper(this);
    this.store = createStore<ShopState>(() => ({
      ...this.stateOf(this.cache),
      storageTooSmall: false,
      sent: 0,
      connection: 'connecting',
      paused: null,
    }));
  }

  /** Resolves as soon as the first screen can be drawn. Writes and news wait for the rest of the cache. */
  static async open(options: ReplicaOptions): Promise<Replica> {
    const replica = new Replica(options);
    const { keeper, outbox, clock, passcodes } = replica;
    const { signedIn, scope } = options;
    const [stored] = await Promise.all([keeper.readFirst(), outbox.load(), clock.load(), passcodes.load()]);
    const shop = stored?.tables.shop.get(scope.shopId);
    if (stored && shop && (!signedIn || signedIn.member.role === stored.role)) replica.cache = stored;
    else if (signedIn)
      replica.cache = withRecords(emptyCache(signedIn.member.role), {
        shop: [signedIn.shop],
        member: [signedIn.member],
      });
    if (signedIn) await clock.correct(signedIn.serverTime);
    await outbox.noteCurrency(shop?.currency);
    replica.show(replica.cache);
    replica.loaded = replica.lock.runExclusive(() => replica.readRest());
    if (replica.cache.unread.length === 0) await replica.loaded;
    return replica;
  }

  /** Every queued write, also those that are answered and wait for the feed. */
  get writes(): readonly QueuedWrite[] {
    return this.outbox.queue.writes;
  }

  /**
   * Checks the writes against the view, stores them, then shows them. It throws a `Refusal` or `StorageFull`,
   * and then has saved none. A key that was submitted before is skipped, so a double tap is one write.
   */
  submit(...newWrites: NewWrite[]): Promise<void> {
    return this.withRoom(async () => {
      const prediction = new Prediction(this.cache, this.author, this.store.getState());
      const at = this.clock.now();
      if (prediction.shop && planStatusAt(prediction.shop, at) === 'expired') refuse('trial_expired');
      const order = Math.max(Date.parse(at), (this.writes.at(-1)?.order ?? 0) + 1, this.lastOrder + 1);
      const added: PreparedWrite[] = [];
      for (const { action, input, key } of newWrites.filter((write) => !this.submitted.has(write.key)))
        added.push(
          await prepared(prediction, { action, input, key, at, order: (this.lastOrder = order + added.length) }),
        );
      await this.passcodes.keepFor(added);
      await this.outbox.queue.add(added.map(({ write }) => write));
      for (const { write } of added) this.submitted.add(write.key);
      this.show(prediction);
      // Offline, no save follows to erase the note of an order that this closes.
      await this.erasePasscodes().catch(() => undefined);
    });
  }

  /**
   * Sends a refused write again, corrected if `input` is given, in which case it throws as `submit` does.
   * It keeps its key, its time, its place and the id that later writes may name.
   */
  retry(key: string, input?: Record<string, unknown>): Promise<void> {
    return this.changeOutbox(async ({ queue }) => {
      const write = queue.get(key);
      if (!write) return;
      if (!input) return queue.replace({ ...write, problems: null });
      const earlier = await this.replay(this.writes.slice(0, this.writes.indexOf(write)));
      const corrected = await prepared(earlier, {
        ...write,
        input: 'id' in write.input ? { ...input, id: write.input.id } : input,
      });
      await this.passcodes.keepFor([corrected]);
      await queue.replace(corrected.write);
    });
  }

  discard(key: string): Promise<void> {
    return this.changeOutbox(({ queue }) => queue.remove([key]));
  }

  sendAgain(): Promise<void> {
    return this.changeOutbox((outbox) => outbox.sendAgain());
  }

  dismissLost(): Promise<void> {
    return this.changeOutbox((outbox) => outbox.dismissLost());
  }

  markRefused(key: string, problems: readonly Problem[]): Promise<void> {
    return this.changeOutbox((outbox) => outbox.markRefused(key, problems));
  }

  markLost(keys: readonly string[]): Promise<void> {
    return this.changeOutbox((outbox) => outbox.markLost(new Set(keys), this.cache.tables));
  }

  markAnswered(keys: readonly string[]): void {
    for (const key of keys) if (this.outbox.queue.get(key)) this.outbox.answered.add(key);
    this.store.setState(({ sent }) => ({ sent: sent + keys.length }));
    this.show();
  }

  /** The next writes that are free to go, as they are on disk: another tab may have corrected or discarded them. */
  async nextToSend(most: number): Promise<QueuedWrite[]> {
    const { waiting, held } = this.store.getState();
    const next = firstThatFit(
      waiting.filter(({ key }) => !held.has(key)),
      most,
    );
    const { queue } = this.outbox;
    await this.reloadQueue(next.map(({ key }) => queue.prefix + key));
    return next.every((write) => queue.get(write.key) === write) ? next : this.nextToSend(most);
  }

  /** Moves the cache on, and in the same step stops laying over it the writes, among `appliedKeys`, that it now holds. */
  confirm(next: (cache: Cache) => Cache, appliedKeys: readonly string[] = []): Promise<void> {
    return this.lock.runExclusive(async () => {
      const { queue } = this.outbox;
      // The feed may bring another tab's write before that tab's word of it.
      await queue.load(appliedKeys.filter((key) => !queue.get(key)));
      const [before, cache] = [this.cache, next(this.cache)];
      this.cache = {
        ...cache,
        applied: setWith(
          cache.applied,
          appliedKeys.filter((key) => queue.get(key)),
        ),
      };
      const sameView = (['tables', 'applied', 'tallies', 'partial'] as const).every(
        (part) => this.cache[part] === before[part],
      );
      this.show(sameView ? undefined : await this.replay());
    });
  }

  /** Takes up what another tab has stored in these rows, or in any. */
  reloadQueue(rows?: readonly string[]): Promise<void> {
    return this.lock.runExclusive(async () => {
      if (!rows || rows.some((row) => row.startsWith(this.passcodes.prefix))) await this.passcodes.load();
      this.show((await this.outbox.load(rows)) ? await this.replay() : undefined);
    });
  }

  /** Saves the cache, and only then lets go of the writes that it holds. False if it must be tried again. */
  async save(mayWait = false): Promise<boolean> {
    await this.loaded;
    const saved = await this.keeper.save(mayWait);
    await this.lock.runExclusive(async () => {
      const { outbox, cache } = this;
      const done = this.writes.filter(({ key }) => saved?.applied.has(key) && cache.applied.has(key));
      await outbox.retire(done, cache.tables, this.clock.now());
      this.cache = { ...cache, applied: new Set([...cache.applied].filter((key) => outbox.queue.get(key))) };
      await this.erasePasscodes();
    });
    return saved !== undefined;
  }

  /** On signing out: removes the cache from the device, and every passcode note that is not waiting to be sent. */
  async forget(): Promise<void> {
    await this.save();
    await this.keeper.clear();
    await this.lock.runExclusive(() => this.erasePasscodes(false));
  }

  /** Publishes a view, or the present one again with the lists of writes as they now stand. */
  show(view: View = this.store.getState()): void {
    const next = this.stateOf(view);
    const changed = changedParts(this.store.getState(), firstFree(next) ? next : { ...next, sent: 0 });
    if (Object.keys(changed).length > 0) this.store.setState(changed);
  }

  private stateOf({ tables, tallies }: View): Omit<ShopState, 'storageTooSmall' | 'sent' | 'connection' | 'paused'> {
    return {
      tables,
      tallies,
      ...holdingsOf(this.cache),
      ...this.outbox.lists(this.cache.applied, this.clock.now()),
    };
  }

  private replay(writes: readonly QueuedWrite[] = this.writes, cache = this.cache): Promise<Prediction> {
    const pending = writes.filter(({ key, problems }) => !problems && !cache.applied.has(key));
    return new Prediction(cache, this.author).replay(pending);
  }

  private readRest(): Promise<void> {
    return this.keeper.readRest(this.cache, this.writes.length <= LONG_QUEUE, async (cache) => {
      const view = await this.replay(this.writes, cache);
      this.cache = cache;
      this.show(view);
    });
  }

  private changeOutbox(change: (outbox: Outbox) => Promise<void>): Promise<void> {
    return this.withRoom(async () => {
      await change(this.outbox);
      this.show(await this.replay());
    });
  }

  /** The server has all that the cache and the sent writes hold, so they give way to a write that it has not. */
  private async withRoom(step: () => Promise<void>): Promise<void> {
    try {
      await this.lock.runExclusive(step);
    } catch (error) {
      if (!(error instanceof StorageFull)) throw error;
      try {
        if (!(await this.keeper.makeRoom()) && !(await this.outbox.sent.clear())) throw error;
        await this.withRoom(step);
      } finally {
        await this.save().catch(() => undefined);
      }
    }
  }

  private async erasePasscodes(keepsCopies = this.options.secrets.isSecure): Promise<void> {
    const spent = (): string[] => this.passcodes.spent(this.cache, this.store.getState(), keepsCopies);
    if (spent().length === 0) return;
    // Another tab may have just queued a write that carries one of them.
    if (await this.outbox.load()) this.show(await this.replay());
    for (const repairId of spent()) await this.passcodes.erase(repairId);
  }
}

import {
  actions,
  cursorCovers,
  LIMITS,
  planStatusAt,
  readCursor,
  Refusal,
  requestFor,
  type Bundle,
  type FeedEntry,
  type FeedReply,
  type LostValue,
  type Problem,
  type SnapshotReply,
  type WriteReply,
} from '@repair-shop/core';
import { Mutex } from 'async-mutex';
import { Unreachable, type Api, type Call } from './api';
import { emptyCache, withChanges, withRecords } from './cache';
import { backOff, Pause } from './pause';
import type { QueuedWrite } from './queue';
import type { Replica } from './replica';
import { firstFree } from './state';

const WAIT_SECONDS = 10;
/** Further behind than this, a fresh download is less work than the feed. */
const MOST_PAGES = 10;
const PENDING_KEYS_ASKED = 64;
const SAVE_AFTER_MS = 1000;
const SEND_BACK_OFF_MS = 30_000;
const PULL_BACK_OFF_MS = 4000;
/** Each pull replays the whole queue, so while a long one drains, pulls are spaced out. */
const LONG_QUEUE = 20;
const LONG_QUEUE_PULL_MS = 750;

export type Notice =
  | { kind: 'conflict'; write: QueuedWrite; lostValues: LostValue[] }
  | { kind: 'refused'; write: QueuedWrite; problem: Problem };

const PAUSING = ['signed_out', 'deactivated', 'trial_expired'] as const;

/** Keeps a replica in step with the server: sends its queue in order, and follows the change feed. */
export class ShopSync {
  private readonly base: string;
  /** A download and a send never overlap, so the download can say which writes it holds. */
  private readonly line = new Mutex();
  private readonly sendPause = new Pause();
  private readonly pullPause = new Pause();
  private readonly stopping = new AbortController();
  private saveTimer: ReturnType<typeof setTimeout> | undefined;
  private downloads = 0;
  private running: Promise<unknown> | undefined;

  constructor(
    readonly replica: Replica,
    readonly api: Api,
    private readonly onNotice: (notice: Notice) => void = () => undefined,
  ) {
    this.base = `/shops/${replica.options.scope.shopId}`;
  }

  start(): void {
    const unsubscribe = this.replica.store.subscribe((state, before) => {
      const hasNew = firstFree(state)?.key !== firstFree(before)?.key || state.waiting.length > before.waiting.length;
      const resumed =
        (state.connection === 'online' && before.connection !== 'online') ||
        (before.paused !== null && state.paused === null);
      if (hasNew || resumed) this.sendPause.wake();
      if (
        state.cursor !== before.cursor ||
        state.whole !== before.whole ||
        state.waiting.length < before.waiting.length
      )
        this.saveSoon();
    });
    this.running = Promise.all([this.keepSending(), this.keepPulling()]).finally(unsubscribe);
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    this.sendPause.wake();
    this.pullPause.wake();
    await this.running;
    clearTimeout(this.saveTimer);
  }

  /** Tries again now, as when the app comes to the front. */
  wake(): void {
    this.sendPause.wake();
    this.pullPause.wake();
  }

  /** Calls a route under the shop, and notes what the outcome says about the connection. */
  async call<T>(call: Call): Promise<T> {
    const { store } = this.replica;
    try {
      const reply = await this.api.call<T>({
        signal: this.stopping.signal,
        ...call,
        url: call.url?.startsWith(this.base) ? call.url : this.base + call.url,
      });
      const paused = this.isStillExpired() ? 'trial_expired' : null;
      if (store.getState().connection !== 'online' || store.getState().paused !== paused)
        store.setState({ connection: 'online', paused });
      return reply;
    } catch (error) {
      // A call that its screen gave up on says nothing about the connection.
      if (call.signal?.aborted) throw error;
      const paused = error instanceof Refusal && PAUSING.find((code) => code === error.code);
      if (paused) store.setState({ paused });
      else if (error instanceof Unreachable || (error instanceof Refusal && error.code === 'server_error'))
        store.setState({ connection: 'offline' });
      throw error;
    }
  }

  /** Sends the next write that is free to go. False if there is none; throws if it must be tried again later. */
  sendNext(): Promise<boolean> {
    return this.line.runExclusive(async () => {
      const { replica } = this;
      const write = await replica.nextToSend();
      if (!write) return false;
      const passcodeNote = write.carriesPasscode && write.repairId ? await replica.passcodes.get(write.repairId) : null;
      const { method, url, body } = requestFor(
        actions[write.action],
        replica.options.scope.shopId,
        { ...write.input, ...(passcodeNote && { passcodeNote }) },
        write.at,
      );
      const headers = { 'Idempotency-Key': write.key, 'X-Device-Id': replica.options.deviceId };
      try {
        const { cursor, conflict, lostValues } = await this.call<WriteReply>({
          method,
          url,
          data: body,
          headers,
          expect: 'cursor',
          once: true,
        });
        if (replica.store.getState().paused) replica.store.setState({ paused: null });
        await replica.markAnswered(write.key, cursor);
        if (conflict) this.onNotice({ kind: 'conflict', write, lostValues });
      } catch (error) {
        if (!(error instanceof Refusal) || [...PAUSING, 'too_fast', 'server_error'].includes(error.code)) throw error;
        await replica.markRefused(write.key, error.problems);
        this.onNotice({ kind: 'refused', write, problem: error.problems[0] });
      }
      return true;
    });
  }

  /** Catches up with the server. With `wait`, it first waits that many seconds for news. */
  async pull(wait = 0): Promise<void> {
    const { replica } = this;
    const answeredBefore = replica.answeredKeys;
    const entries: FeedEntry[] = [];
    let since = replica.cache.cursor;
    for (let page = 0; since && page < MOST_PAGES; page++) {
      const params = { since, limit: LIMITS.page, tallies: true, wait: page === 0 ? wait : 0 };
      const reply: FeedReply | null = await this.call<FeedReply>({
        url: '/changes',
        params,
        expect: 'nextCursor',
        once: true,
      }).catch((error: unknown) =>
        error instanceof Refusal && error.code === 'bad_cursor' ? null : Promise.reject(error),
      );
      if (reply?.role !== replica.cache.role) break;
      entries.push(...reply.items);
      since = reply.nextCursor;
      if (reply.more) continue;
      // Records in the feed are as they are now, so only its end is a moment at which they all agree.
      await replica.clock.correct(reply.serverTime);
      await replica.reloadQueue();
      await replica.confirm((cache) => {
        const tallies =
          JSON.stringify(reply.tallies) === JSON.stringify(cache.tallies) ? cache.tallies : (reply.tallies ?? {});
        const queued = new Set(replica.writes.map(({ key }) => key));
        return {
          ...withChanges(cache, entries, queued),
          cursor: reply.nextCursor,
          tallies,
          figuresAt: reply.serverTime,
        };
      }, answeredBefore);
      if (replica.store.getState().paused === 'trial_expired' && !this.isStillExpired())
        replica.store.setState({ paused: null });
      return;
    }
    return this.download();
  }

  /** Fetches an order, sale or customer that the cache does not hold whole. */
  async loadWhole(type: 'repair' | 'sale' | 'customer', id: string): Promise<void> {
    const [started, downloads] = [this.replica.cache.cursor, this.downloads];
    const { records, cursor } = await this.call<Bundle>({ url: `/${type}s/${id}/bundle`, expect: 'records' });
    // A download skips the feed, so it could leave these records behind for good.
    if (downloads !== this.downloads) return this.loadWhole(type, id);
    // The feed keeps every record that it brings, so whatever changed since `started` is here already.
    await this.replica.confirm((cache) =>
      !started || cursorCovers(cursor, started) ? withRecords(cache, records) : cache,
    );
  }

  /** The note as the server has it, unless this device has a newer one to send. A copy is kept for offline use. */
  async fetchPasscode(repairId: string): Promise<string | null> {
    const { replica } = this;
    const isQueued = (): boolean =>
      replica.writes.some((write) => write.carriesPasscode && write.repairId === repairId);
    if (isQueued()) return replica.passcodes.get(repairId);
    const { passcodeNote } = await this.call<{ passcodeNote: string | null }>({
      url: `/repairs/${repairId}/passcode`,
      expect: 'passcodeNote',
    });
    if (passcodeNote && !isQueued()) await replica.passcodes.set(repairId, passcodeNote);
    return passcodeNote;
  }

  /** Reading works after expiry, so only a renewed plan ends that pause. */
  private isStillExpired(): boolean {
    const { store, cache, clock, options } = this.replica;
    const shop = cache.tables.shop.get(options.scope.shopId);
    return store.getState().paused === 'trial_expired' && (!shop || planStatusAt(shop, clock.now()) === 'expired');
  }

  private download(): Promise<void> {
    return this.line.runExclusive(async () => {
      const { replica } = this;
      await replica.reloadQueue();
      const { waiting, refused, held } = replica.store.getState();
      const pending = [...waiting.filter(({ key }) => !held.has(key)), ...refused]
        .slice(0, PENDING_KEYS_ASKED)
        .map(({ key }) => key)
        .join();
      const { records, cursor, role, tallies, appliedKeys, serverTime } = await this.call<SnapshotReply>({
        url: '/snapshot',
        params: { pending },
        expect: 'records',
        once: true,
      });
      await replica.clock.correct(serverTime);
      const before = replica.cache.cursor;
      const restored = before !== null && readCursor(before).epoch !== readCursor(cursor).epoch;
      if (restored) replica.forgetAnswers();
      this.downloads++;
      await replica.confirm(
        () => ({ ...withRecords(emptyCache(role), records), cursor, tallies, figuresAt: serverTime }),
        restored ? appliedKeys : [...replica.answeredKeys, ...replica.cache.applied, ...appliedKeys],
      );
    });
  }

  private async keepSending(): Promise<void> {
    for (let failures = 0; !this.stopping.signal.aborted;) {
      try {
        const sent = await this.sendNext();
        failures = 0;
        if (!sent) await this.sendPause.for();
      } catch {
        await this.sendPause.for(backOff(++failures, SEND_BACK_OFF_MS));
      }
    }
  }

  private async keepPulling(): Promise<void> {
    const { store } = this.replica;
    for (let failures = 0; !this.stopping.signal.aborted;) {
      try {
        await this.pull(store.getState().connection === 'online' && failures === 0 ? WAIT_SECONDS : 0);
        failures = 0;
        if (store.getState().waiting.length > LONG_QUEUE) await this.pullPause.for(LONG_QUEUE_PULL_MS);
      } catch {
        await this.pullPause.for(backOff(++failures, PULL_BACK_OFF_MS));
      }
    }
  }

  private saveSoon(): void {
    this.saveTimer ??= setTimeout(() => {
      this.saveTimer = undefined;
      // A failed save is made good by the next one, and the queue is on disk regardless.
      this.replica.save().catch(() => undefined);
    }, SAVE_AFTER_MS);
  }
}

import type { BundleType } from '@repair-shop/core';
import type { Api, Call } from './api';
import { withPhotos } from './cache';
import { ordersWithUnsentNote } from './passcodes';
import { backOff, Pause } from './pause';
import { LONG_QUEUE } from './queue';
import { Receiver } from './receiver';
import type { Replica } from './replica';
import { Sender, type Notice } from './sender';
import { ShopApi } from './shop-api';
import { firstFree, type ShopState } from './state';

export type { Notice };

const WAIT_SECONDS = 10;
const SAVE_AFTER_MS = 1000;
/** Long enough for a tab that is saving to have done so. */
const OTHER_TAB_MS = 3000;
const UNSENT_CHECK_MS = 500;
const SEND_BACK_OFF_MS = 30_000;
const PULL_BACK_OFF_MS = 4000;

/** Keeps a replica in step with the server, by sending, pulling and saving whenever there is cause. */
export class ShopSync {
  private readonly shopApi: ShopApi;
  private readonly sender: Sender;
  private readonly receiver: Receiver;
  private readonly sendPause = new Pause();
  private readonly pullPause = new Pause();
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();
  private running: Promise<unknown> | undefined;

  constructor(
    readonly replica: Replica,
    readonly api: Api,
    onNotice: (notice: Notice) => void = () => undefined,
  ) {
    this.shopApi = new ShopApi(replica, api);
    this.sender = new Sender(replica, this.shopApi, onNotice);
    this.receiver = new Receiver(replica, this.shopApi);
  }

  start(): void {
    if (this.running || this.isStopped) return;
    const unsubscribe = this.replica.store.subscribe((state, before) => this.react(state, before));
    this.running = Promise.all([this.keepSending(), this.keepPulling()]).finally(unsubscribe);
    this.watchUnsent();
    this.saveSoon();
  }

  async stop(): Promise<void> {
    this.shopApi.stopping.abort();
    this.wake();
    for (const timer of this.timers.values()) clearTimeout(timer);
    this.timers.clear();
    await this.running;
    this.running = undefined;
  }

  /** Starts again after `stop`, as when its member has signed in afresh. */
  resume(): void {
    this.shopApi.stopping = new AbortController();
    this.replica.store.setState({ paused: null, connection: 'connecting' });
    this.start();
  }

  /** Tries again now, as when the app comes to the front. */
  wake(): void {
    this.sendPause.wake();
    this.pullPause.wake();
  }

  /** Calls a route under the shop. */
  call<T>(call: Call): Promise<T> {
    return this.shopApi.call(call);
  }

  sendNext(most?: number): Promise<boolean> {
    return this.sender.sendNext(most);
  }

  pull(wait = 0): Promise<void> {
    return this.receiver.pull(wait);
  }

  /** Fetches an order, sale, customer or item that the cache does not hold whole. */
  async loadWhole(type: BundleType, id: string): Promise<void> {
    await this.replica.keeper.noteOpened(type, id);
    await this.receiver.fetchWhole({ type, id });
    this.saveSoon();
  }

  /** Fetches the photos' records of an order that was downloaded without them. */
  async loadPhotos(repairId: string): Promise<void> {
    await this.receiver.fetchWhole({ type: 'repair', id: repairId }, withPhotos);
    this.saveSoon();
  }

  /** The note as the server has it, unless this device has a newer one to send. A phone keeps a copy for offline use. */
  async fetchPasscode(repairId: string): Promise<string | null> {
    const { store, passcodes, options } = this.replica;
    const isUnsent = (): boolean => ordersWithUnsentNote(store.getState()).has(repairId);
    if (isUnsent()) return passcodes.get(repairId);
    const { passcodeNote } = await this.call<{ passcodeNote: string | null }>({
      url: `/repairs/${repairId}/passcode`,
      expect: 'passcodeNote',
    });
    if (passcodeNote && options.secrets.isSecure && !isUnsent())
      await passcodes.set(repairId, passcodeNote).catch(() => undefined);
    return passcodeNote;
  }

  private get isStopped(): boolean {
    return this.shopApi.stopping.signal.aborted;
  }

  private react(state: ShopState, before: ShopState): void {
    const hasNew = firstFree(state) !== firstFree(before) || state.waiting.length > before.waiting.length;
    const resumed =
      (state.connection === 'online' && before.connection !== 'online') ||
      (before.paused !== null && state.paused === null);
    if (hasNew || resumed) this.sendPause.wake();
    if (state.waiting !== before.waiting) this.watchUnsent();
    if (
      state.cursor !== before.cursor ||
      state.download !== before.download ||
      state.waiting.length < before.waiting.length
    )
      this.saveSoon();
  }

  private async keepSending(): Promise<void> {
    for (let failures = 0; !this.isStopped;) {
      try {
        const sent = await this.sendNext();
        failures = 0;
        if (sent && !firstFree(this.replica.store.getState())) this.pullPause.wake();
        if (!sent) await this.sendPause.for();
      } catch {
        await this.sendPause.for(backOff(++failures, SEND_BACK_OFF_MS));
      }
    }
  }

  private async keepPulling(): Promise<void> {
    const { store } = this.replica;
    for (let failures = 0; !this.isStopped;) {
      try {
        await this.pull(store.getState().connection === 'online' && failures === 0 ? WAIT_SECONDS : 0);
        failures = 0;
        const queued = store.getState().waiting.length;
        // A millisecond for each write.
        if (queued > LONG_QUEUE) await this.pullPause.for(queued);
      } catch {
        await this.pullPause.for(backOff(++failures, PULL_BACK_OFF_MS));
      }
    }
  }

  /** A write becomes unsent by time alone. */
  private watchUnsent(): void {
    const { waiting, unsent } = this.replica.store.getState();
    if (waiting.length === unsent.length) return;
    this.once('unsent', UNSENT_CHECK_MS, () => {
      this.replica.show();
      this.watchUnsent();
    });
  }

  private saveSoon(afterMs = SAVE_AFTER_MS): void {
    this.once('save', afterMs, async () => {
      // A failed save is made good by the next one, and the queue is on disk regardless.
      if (!(await this.replica.save(true).catch(() => true))) this.saveSoon(OTHER_TAB_MS);
    });
  }

  /** Does the work after a time, unless work of that name is waiting already. */
  private once(name: string, afterMs: number, work: () => unknown): void {
    if (!this.running || this.isStopped || this.timers.has(name)) return;
    const run = (): void => {
      this.timers.delete(name);
      work();
    };
    this.timers.set(name, setTimeout(run, afterMs));
  }
}

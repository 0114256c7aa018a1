import { planStatusAt, Refusal, SYNC_LIMITS, type AppliedReply } from '@repair-shop/core';
import { Unreachable, type Api, type Call } from './api';
import type { Replica } from './replica';

const PAUSING = ['signed_out', 'deactivated', 'trial_expired'] as const;
/** These refusals say nothing against what was sent, which stays queued. */
export const PASSING: readonly string[] = [...PAUSING, 'too_fast', 'server_error'];

/** Calls routes under the shop, and notes what each outcome says about the connection. */
export class ShopApi {
  /** Ends the calls that have no signal of their own. */
  stopping = new AbortController();
  private readonly base: string;

  constructor(
    private readonly replica: Replica,
    private readonly api: Api,
  ) {
    this.base = `/shops/${replica.options.scope.shopId}`;
  }

  async call<T>(call: Call): Promise<T> {
    const { store } = this.replica;
    const { signal = this.stopping.signal, url = '' } = call;
    try {
      const reply = await this.api.call<T>({ ...call, signal, url: url.startsWith(this.base) ? url : this.base + url });
      this.markOnline();
      return reply;
    } catch (error) {
      // A call that was given up on says nothing about the connection.
      if (signal.aborted) throw error;
      const paused = error instanceof Refusal && PAUSING.find((code) => code === error.code);
      if (paused) store.setState({ paused });
      else if (error instanceof Unreachable || (error instanceof Refusal && error.code === 'server_error'))
        store.setState({ connection: 'offline' });
      throw error;
    }
  }

  /** Reading works after expiry, so only a renewed plan ends that pause. */
  markOnline(): void {
    const { store, cache, clock, options } = this.replica;
    const state = store.getState();
    const shop = cache.tables.shop.get(options.scope.shopId);
    const isExpired = state.paused === 'trial_expired' && (!shop || planStatusAt(shop, clock.now()) === 'expired');
    const paused = isExpired ? state.paused : null;
    if (state.connection !== 'online' || state.paused !== paused) store.setState({ connection: 'online', paused });
  }

  /** For each of these writes that the server has, where the feed stood after it. */
  async cursorsOf(keys: readonly string[]): Promise<AppliedReply['cursors']> {
    const cursors = {};
    for (let start = 0; start < keys.length; start += SYNC_LIMITS.askedKeys) {
      const data = { keys: keys.slice(start, start + SYNC_LIMITS.askedKeys) };
      const reply = await this.call<AppliedReply>({
        method: 'POST',
        url: '/writes/applied',
        data,
        expect: 'cursors',
        once: true,
      });
      Object.assign(cursors, reply.cursors);
    }
    return cursors;
  }
}

import { LIMITS, Refusal, type FeedEntry, type FeedReply, type Role } from '@repair-shop/core';
import type { News } from './cache';
import type { ShopApi } from './shop-api';

/** Further behind than this many changes, a fresh download is less work than the feed. */
const MOST_BEHIND = 10_000;

interface Place {
  cursor: string | null;
  mark?: string;
}

/** Reads the change feed to its end. If the line breaks, the next try goes on from where this one got to. */
export class FeedReader {
  private unfinished: { from: string | null; reached: Place; entries: FeedEntry[] } | undefined;

  constructor(private readonly api: ShopApi) {}

  /**
   * With `wait`, it first waits that many seconds for news. Null if the feed cannot bring this cache up to date:
   * it is too far behind, its member's role has changed, or the server has gone back in time.
   */
  async newsSince({ cursor, mark, role }: Place & { role: Role }, wait = 0): Promise<News | null> {
    const stretch =
      this.unfinished?.from === cursor ? this.unfinished : { from: cursor, reached: { cursor, mark }, entries: [] };
    for (;;) {
      const reply = await this.page(stretch.reached, stretch === this.unfinished ? 0 : wait);
      this.unfinished = undefined;
      if (reply?.role !== role || reply.remaining > MOST_BEHIND) return null;
      const reached = { cursor: reply.nextCursor, mark: reply.mark };
      stretch.entries.push(...reply.items);
      if (!reply.more)
        return { ...reached, entries: stretch.entries, tallies: reply.tallies ?? {}, serverTime: reply.serverTime };
      this.unfinished = Object.assign(stretch, { reached });
    }
  }

  private page({ cursor: since, mark }: Place, wait: number): Promise<FeedReply | null> {
    const params = { since, mark, wait, limit: LIMITS.page, tallies: true };
    return this.api
      .call<FeedReply>({ url: '/changes', params, expect: 'nextCursor', once: true })
      .catch((error: unknown) =>
        error instanceof Refusal && error.code === 'bad_cursor' ? null : Promise.reject(error),
      );
  }
}

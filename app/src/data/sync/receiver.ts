import {
  cursorCovers,
  DESCRIPTIONS,
  Refusal,
  SYNC_LIMITS,
  type AnyRecord,
  type Bundle,
  type DownloadPage,
  type RecordRef,
} from '@repair-shop/core';
import { Mutex } from 'async-mutex';
import { Unreachable } from './api';
import { emptyCache, HELD_TYPES, withNews, withPage, withRecords, type Cache, type News } from './cache';
import { FeedReader } from './feed-reader';
import type { Replica } from './replica';
import type { ShopApi } from './shop-api';
import { holdsWhole, lackingWhole } from './wholes';

const SMALLEST_PAGE = 100;

/** Brings a replica's cache up to date: by the change feed, by a download, and by fetching single wholes. */
export class Receiver {
  private readonly feed: FeedReader;
  private readonly pulling = new Mutex();
  private pageSize = SYNC_LIMITS.pageRecords;
  private mayLackWholes = true;

  constructor(
    private readonly replica: Replica,
    private readonly api: ShopApi,
  ) {
    this.feed = new FeedReader(api);
  }

  /** Catches up with the server. With `wait`, it first waits that many seconds for news. */
  pull(wait: number): Promise<void> {
    return this.pulling.runExclusive(async () => {
      const { replica } = this;
      await replica.loaded;
      const answered = this.unconfirmedKeys;
      if (!replica.cache.cursor) await this.startAfresh();
      else if (!replica.cache.download) await this.follow(answered.length > 0 || this.mayLackWholes ? 0 : wait);
      while (replica.cache.download) await this.downloadMore();
      await this.confirmUnseen(answered);
      await this.fetchLackingWholes();
      this.api.markOnline();
    });
  }

  /** Fetches a record that the cache does not hold, with its parts. */
  async fetchWhole({ type, id }: RecordRef, add = withRecords): Promise<void> {
    const { replica } = this;
    const { cursor: started, lineage } = replica.cache;
    const { records, cursor } = await this.api.call<Bundle>({ url: `/${type}s/${id}/bundle`, expect: 'records' });
    // The feed keeps every record that it brings, so whatever has changed since `started` is here already.
    const fits = (cache: Cache): boolean => cache.lineage === lineage && (!started || cursorCovers(cursor, started));
    await replica.confirm((cache) => (fits(cache) ? add(cache, records) : cache));
    replica.keeper.markFetched();
    if (replica.cache.lineage !== lineage) await this.fetchWhole({ type, id }, add);
  }

  /** The writes that the server has answered and the feed has not yet brought. */
  private get unconfirmedKeys(): string[] {
    const { outbox, cache } = this.replica;
    return [...outbox.answered].filter((key) => outbox.queue.get(key) && !cache.applied.has(key));
  }

  private async follow(wait: number, first?: (cache: Cache) => Cache): Promise<void> {
    const news = await this.feed.newsSince(this.replica.cache, wait);
    await (news ? this.apply(news, first) : this.startAfresh());
  }

  private async apply(news: News, first = (cache: Cache): Cache => cache, appliedKeys: string[] = []): Promise<void> {
    const { replica } = this;
    await replica.clock.correct(news.serverTime);
    await replica.confirm(
      (cache) => withNews(first(cache), news),
      [...appliedKeys, ...news.entries.map(({ writeKey }) => writeKey)],
    );
    this.mayLackWholes ||= news.entries.some(
      ({ type, record }) => record && type in DESCRIPTIONS && lackingWhole(replica.cache, type, record),
    );
  }

  /** After a failure it asks for less, so that a slow line does not time out on the same page for ever. */
  private async page(from?: string): Promise<DownloadPage> {
    const size = this.pageSize;
    this.pageSize = Math.max(SMALLEST_PAGE, Math.floor(size / 2));
    const page = await this.api.call<DownloadPage>({
      url: '/download',
      params: { from, size, photos: 'open' },
      expect: 'slices',
      once: true,
    });
    this.pageSize = Math.min(SYNC_LIMITS.pageRecords, size + SMALLEST_PAGE);
    this.mayLackWholes = true;
    return page;
  }

  private async downloadMore(): Promise<void> {
    const { cursor, mark, role, download } = this.replica.cache;
    const page = await this.page(download?.from);
    const add = (cache: Cache): Cache => withPage(cache, page);
    const isInStep = !page.changed && page.cursor === cursor && page.mark === mark && page.role === role;
    await (isInStep ? this.replica.confirm(add) : this.follow(0, add));
  }

  /** Replaces the cache with the first page of a download, and finds out which of this device's writes the server has. */
  private async startAfresh(): Promise<void> {
    const { replica } = this;
    const page = await this.page();
    await replica.reloadQueue();
    const queued = replica.writes.map(({ key }) => key);
    const taken = [
      ...replica.outbox.answered,
      ...replica.cache.applied,
      ...(await replica.outbox.sent.all()).map(({ key }) => key),
    ];
    const cursors = await this.api.cursorsOf([...new Set([...queued, ...taken])]);
    const news = page.changed ? await this.feed.newsSince(page) : { ...page, entries: [] };
    if (!news) throw new Unreachable();
    await replica.markLost(taken.filter((key) => !cursors[key]));
    const fresh = { ...emptyCache(page.role), trimmedOn: page.serverTime.slice(0, 10) };
    await this.apply(
      news,
      () => withPage(fresh, page),
      queued.filter((key) => cursorCovers(page.cursor, cursors[key] ?? '')),
    );
    replica.keeper.markFetched();
  }

  /** An answered write that the feed did not bring either changed nothing, or has been lost by the server. */
  private async confirmUnseen(answered: string[]): Promise<void> {
    const { replica } = this;
    const unconfirmed = new Set(this.unconfirmedKeys);
    const unseen = answered.filter((key) => unconfirmed.has(key));
    if (unseen.length === 0) return;
    const cursors = await this.api.cursorsOf(unseen);
    await replica.confirm(
      (cache) => cache,
      unseen.filter((key) => cursorCovers(replica.cache.cursor ?? '', cursors[key] ?? '')),
    );
    await replica.markLost(unseen.filter((key) => !cursors[key]));
  }

  private async fetchLackingWholes(): Promise<void> {
    if (!this.mayLackWholes) return;
    const { cache, keeper } = this.replica;
    const lacking = HELD_TYPES.flatMap((type) =>
      (cache.tables[type].values() as readonly AnyRecord[]).flatMap(
        (record) => lackingWhole(cache, type, record) ?? [],
      ),
    );
    for (const whole of [...lacking, ...(await keeper.lately())]) {
      if (holdsWhole(this.replica.cache, whole)) continue;
      await this.fetchWhole(whole).catch((error: unknown) =>
        error instanceof Refusal && error.code === 'not_found' ? undefined : Promise.reject(error),
      );
    }
    this.mayLackWholes = false;
  }
}

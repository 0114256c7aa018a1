import { historyStart, RECORD_TYPES, type BundleType, type RecordType } from '@repair-shop/core';
import { Mutex } from 'async-mutex';
import { BASIC_TYPES, basicsOf, type Cache } from './cache';
import { StoredCache } from './cache-storage';
import { trimmed } from './cache-trim';
import { readEarlierCache } from './earlier-cache';
import { OpenedRecords, type Opening } from './opened';
import { scopePrefix } from './ports';
import { StillOnDisk } from './prediction';
import { idsNamedBy } from './queue';
import type { Replica } from './replica';

/** A cache of no more pages than this is read whole before the first screen, which then is drawn only once. */
const FEW_PAGES = 40;
const READ_TRIES = 3;
/** Between two steps of reading, so that the screen can draw what it has. */
const DRAW_MS = 50;

/** Publishes a cache with the pending writes laid over it, or throws `StillOnDisk`. */
type Show = (cache: Cache) => Promise<void>;

/** Keeps a replica's cache on disk: reads it in steps, saves it, drops old history, and gives way when storage is short. */
export class CacheKeeper {
  private stored: StoredCache;
  private readonly opened: OpenedRecords;
  private readonly prefix: string;
  private readonly saving = new Mutex();
  private fits = true;
  /** This tab holds records that the feed will not bring to another. */
  private hasOwnRecords = false;

  constructor(private readonly replica: Replica) {
    const { storage, scope } = replica.options;
    this.prefix = `${scopePrefix(scope)}cache|`;
    this.stored = new StoredCache(storage, this.prefix, scope.shopId);
    this.opened = new OpenedRecords(storage, `${scopePrefix(scope)}opened`);
  }

  /** As much as the first screen needs, or nothing if no readable cache is stored. */
  async readFirst(): Promise<Cache | undefined> {
    const { storage, scope } = this.replica.options;
    const cache = await this.stored.open();
    if (!cache) return readEarlierCache(storage, this.prefix, scope.shopId);
    return this.readMore(cache, this.stored.pageCount > FEW_PAGES ? BASIC_TYPES : RECORD_TYPES);
  }

  /** Reads what `readFirst` left: at once or, `inSteps`, the Repairs list's needs, the other lists', and then the rest. */
  async readRest(first: Cache, inSteps: boolean, show: Show): Promise<void> {
    let cache = first;
    const steps = [() => this.readOpenOrders(cache), () => this.readMore(cache, ['repair', 'customer', 'item'])];
    for (const step of inSteps ? steps : []) {
      if (cache.unread.length === 0) break;
      cache = await this.readUntilShown(await step(), show);
      await new Promise((resolve) => setTimeout(resolve, DRAW_MS));
    }
    await show(await this.readMore(cache, RECORD_TYPES));
  }

  /** Gives the cache that it saved, or nothing if that must wait: for room or, if it `mayWait`, for a tab that is saving. */
  save(mayWait: boolean): Promise<Cache | undefined> {
    return this.saving.runExclusive(async () => {
      const { replica } = this;
      if (replica.cache.cursor && !replica.cache.download && replica.cache.trimmedOn !== this.today) {
        await this.trim(await this.lately(), historyStart(replica.clock.now()));
      }
      for (;;) {
        const { cache } = replica;
        const otherTab = await this.stored.otherTab(cache);
        if (otherTab === 'has saved' && !this.hasOwnRecords) return cache;
        if (otherTab === 'is saving' && !this.hasOwnRecords && mayWait) return undefined;
        try {
          if (!(await this.stored.save(this.fits ? cache : basicsOf(cache)))) continue;
          if (this.fits && replica.store.getState().storageTooSmall) replica.store.setState({ storageTooSmall: false });
          this.hasOwnRecords &&= cache !== replica.cache;
          return cache;
        } catch {
          if (!this.isReplaceable) return undefined;
          if (!(await this.shrink())) return cache;
        }
      }
    });
  }

  /** Frees the cache's room, and makes the next save smaller. False if it can get no smaller. */
  makeRoom(): Promise<boolean> {
    return this.saving.runExclusive(async () => {
      if (!this.isReplaceable) return false;
      if (await this.shrink()) return true;
      // Its size was not the trouble.
      this.fits = true;
      return false;
    });
  }

  markFetched(): void {
    this.hasOwnRecords = true;
  }

  noteOpened(type: BundleType, id: string): Promise<void> {
    // Without the note, the record is only fetched again.
    return this.saving.runExclusive(() => this.opened.note({ type, id, day: this.today })).catch(() => undefined);
  }

  /** What was opened on this device in the last 30 days. */
  lately(): Promise<Opening[]> {
    return this.opened.within(this.today);
  }

  clear(): Promise<void> {
    return this.saving.runExclusive(async () => {
      await this.stored.clear();
      await this.opened.clear();
    });
  }

  /** A list without the pending writes would be wrong, so whatever they need is read out of turn. */
  private async readUntilShown(cache: Cache, show: Show): Promise<Cache> {
    try {
      await show(cache);
      return cache;
    } catch (error) {
      if (!(error instanceof StillOnDisk)) throw error;
      return this.readUntilShown(await this.readMore(cache, [error.type]), show);
    }
  }

  private async readOpenOrders(cache: Cache): Promise<Cache> {
    const first = await this.stored.readFirstPages().catch(() => undefined);
    return this.readMore({ ...cache, tables: { ...cache.tables, ...first } }, ['wantedPart', 'debt']);
  }

  /** If another tab saves meanwhile, it starts again. A cache that cannot be read is only a copy, and is downloaded again. */
  private async readMore(cache: Cache, types: readonly RecordType[], tries = READ_TRIES): Promise<Cache> {
    const { unread } = cache;
    try {
      const tables = { ...cache.tables, ...(await this.stored.read(unread.filter((type) => types.includes(type)))) };
      return { ...cache, tables, unread: unread.filter((type) => !types.includes(type)) };
    } catch {
      const { storage, scope } = this.replica.options;
      this.stored = new StoredCache(storage, this.prefix, scope.shopId);
      const latest = await this.stored.open();
      if (!latest || tries === 1) return basicsOf(cache);
      return this.readMore({ ...latest, tables: cache.tables }, RECORD_TYPES, tries - 1);
    }
  }

  /** With no connection, what is on disk is all that the shop would have after a restart. */
  private get isReplaceable(): boolean {
    const { connection, cursor } = this.replica.store.getState();
    return connection === 'online' || cursor === null;
  }

  private get today(): string {
    return this.replica.clock.now().slice(0, 10);
  }

  /** History goes first. The working shop is never stored in part: if it does not fit, it is held in memory only. */
  private async shrink(): Promise<boolean> {
    await this.stored.clear();
    if (!this.fits) return false;
    if (await this.trim(await this.opened.within(this.today, 0))) return true;
    this.fits = false;
    this.replica.store.setState({ storageTooSmall: true });
    return true;
  }

  /** True if anything was dropped. */
  private async trim(opened: Opening[], since?: string): Promise<boolean> {
    let dropped = false;
    await this.replica.confirm((cache) => {
      const needed = new Set([...opened.map(({ id }) => id), ...this.replica.writes.flatMap(idsNamedBy)]);
      const kept = trimmed(cache, needed, since);
      dropped = kept.tables !== cache.tables;
      return { ...kept, trimmedOn: this.today, lineage: dropped ? {} : cache.lineage };
    });
    return dropped;
  }
}

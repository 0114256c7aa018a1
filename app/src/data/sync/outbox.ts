import { isoTime, type Problem, type Tables } from '@repair-shop/core';
import { heldWrites } from './dependencies';
import { scopePrefix, StorageFull, type DeviceStorage, type Scope } from './ports';
import { StoredQueue, type QueuedWrite } from './queue';
import { SentWrites } from './sent-writes';
import type { WriteLists } from './state';

const UNSENT_AFTER_MS = 5000;

/** An intake with the number that its order has in these tables. */
function numbered(write: QueuedWrite, tables: Tables): QueuedWrite {
  const number = write.action === 'createRepair' && tables.repair.get(write.repairId ?? '')?.number;
  return number ? { ...write, number } : write;
}

/** A member's writes through their life: queued, answered, kept for a week, and perhaps lost by a restore. */
export class Outbox {
  readonly queue: StoredQueue;
  readonly lost: StoredQueue;
  readonly sent: SentWrites;
  /** Queued writes that the server has taken, and that wait for the feed. */
  readonly answered = new Set<string>();
  private droppedOldOn = '';

  constructor(storage: DeviceStorage, scope: Scope) {
    const prefix = scopePrefix(scope);
    this.queue = new StoredQueue(storage, `${prefix}write|`);
    this.lost = new StoredQueue(storage, `${prefix}lost|`);
    this.sent = new SentWrites(storage, prefix);
  }

  /** Reads the writes in these rows, or in all. True if any differs from what was known. */
  async load(rows?: readonly string[]): Promise<boolean> {
    const loads = [this.queue, this.lost].map((list) =>
      list.load(rows?.filter((row) => row.startsWith(list.prefix)).map((row) => row.slice(list.prefix.length))),
    );
    return (await Promise.all(loads)).includes(true);
  }

  /** A late copy of a refused request can still get through, and then the write needs no attention. */
  lists(applied: ReadonlySet<string>, now: string): WriteLists {
    const open = this.queue.writes.filter(({ key }) => !this.answered.has(key) && !applied.has(key));
    const lost = this.lost.writes.filter(({ key }) => !this.queue.get(key));
    const waiting = open.filter(({ problems }) => !problems);
    const due = isoTime(Date.parse(now) - UNSENT_AFTER_MS);
    return {
      waiting,
      // One from the future was made before the clock was put right.
      unsent: waiting.filter(({ at }) => at < due || at > now),
      refused: open.filter(({ problems }) => problems),
      held: new Set(heldWrites(open, lost)),
      lost,
    };
  }

  /** Release 0.1 did not note the currency, so it is taken from the shop as that release last saw it. */
  async noteCurrency(first: string | undefined): Promise<void> {
    let currency = first;
    const noted: QueuedWrite[] = [];
    for (const write of this.queue.writes) {
      if (!write.currency && currency) noted.push({ ...write, currency });
      if (write.action === 'editShop' && !write.problems && typeof write.input.currency === 'string')
        currency = write.input.currency.trim().toUpperCase();
    }
    await this.queue.store(noted).catch(() => undefined);
  }

  async markRefused(key: string, problems: readonly Problem[]): Promise<void> {
    const write = this.queue.get(key);
    if (!write) return;
    const refused = { ...write, problems: [...problems] };
    // Full storage must not leave it jamming the queue.
    await this.queue.replace(refused).catch(() => this.queue.remember([refused]));
  }

  /** Takes writes off the queue, once a cache that holds them is on disk. */
  async retire(writes: readonly QueuedWrite[], tables: Tables, now: string): Promise<void> {
    if (this.droppedOldOn !== now.slice(0, 10)) await this.sent.dropOld(now);
    this.droppedOldOn = now.slice(0, 10);
    if (writes.length === 0) return;
    const kept = writes.map((write) => ({ ...numbered(write, tables), carriesPasscode: false, problems: null }));
    const isKept = await this.sent.add(kept, now).then(
      () => true,
      () => false,
    );
    await this.queue.remove(writes.map(({ key }) => key));
    for (const { key } of writes) this.answered.delete(key);
    // With storage full, the copies can only take the room that the queue has just left.
    if (!isKept) await this.sent.add(kept, now).catch(() => undefined);
  }

  /** The server no longer has these. Those still queued go again by themselves, and the rest are listed. */
  async markLost(keys: ReadonlySet<string>, tables: Tables): Promise<void> {
    if (keys.size === 0) return;
    for (const key of keys) this.answered.delete(key);
    const isLost = ({ key }: QueuedWrite): boolean => keys.has(key);
    const queued = this.queue.writes.filter(isLost).map((write) => numbered(write, tables));
    const lost = (await this.sent.all()).filter((write) => isLost(write) && !this.queue.get(write.key));
    try {
      await this.queue.store(queued);
      await this.lost.add(lost);
      await this.sent.remove(keys);
    } catch (error) {
      if (!(error instanceof StorageFull)) throw error;
      // Full storage must not hide them.
      this.queue.remember(queued);
      this.lost.remember(lost);
    }
  }

  /** Lost writes go back to their old places. Writes that were refused for want of their records get another try. */
  async sendAgain(): Promise<void> {
    const orphans = this.queue.writes.filter(({ problems }) => problems?.[0]?.code === 'not_found');
    await this.queue.add(this.lost.writes);
    await this.queue.store(orphans.map((write) => ({ ...write, problems: null })));
    await this.dismissLost();
  }

  dismissLost(): Promise<void> {
    return this.lost.remove(this.lost.writes.map(({ key }) => key));
  }
}

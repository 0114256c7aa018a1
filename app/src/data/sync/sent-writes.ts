import { DAY_MS, isoTime } from '@repair-shop/core';
import { parsedRow, type DeviceStorage, type Row } from './ports';
import { firstThatFit, isReadable, type QueuedWrite } from './queue';

const KEPT_MS = 7 * DAY_MS;
const WRITES_A_ROW = 100;
/** Every member's rows start with this and the time, so that any of them can clear out the old ones. */
const SENT = 'sent|';

/** The writes that the server took in the last 7 days, in case it is restored from a backup that lacks them. */
export class SentWrites {
  constructor(
    private readonly storage: DeviceStorage,
    private readonly scope: string,
  ) {}

  async add(writes: readonly QueuedWrite[], now: string): Promise<void> {
    const rows: Row[] = [];
    for (let rest = writes; rest[0];) {
      const taken = firstThatFit(rest, WRITES_A_ROW);
      rows.push([`${SENT}${now}|${this.scope}${rest[0].key}`, JSON.stringify(taken)]);
      rest = rest.slice(taken.length);
    }
    await this.storage.set(rows);
  }

  async all(): Promise<QueuedWrite[]> {
    return (await this.rows()).flatMap(({ writes }) => writes);
  }

  async remove(keys: ReadonlySet<string>): Promise<void> {
    for (const { row, writes } of await this.rows()) {
      const kept = writes.filter(({ key }) => !keys.has(key));
      if (kept.length === 0) await this.storage.remove([row]);
      else if (kept.length < writes.length) await this.storage.set([[row, JSON.stringify(kept)]]);
    }
  }

  async dropOld(now: string): Promise<void> {
    const oldest = SENT + isoTime(Date.parse(now) - KEPT_MS);
    await this.storage.remove((await this.storage.keys(SENT)).filter((row) => row < oldest));
  }

  /** True if there were any. */
  async clear(): Promise<boolean> {
    const rows = await this.storage.keys(SENT);
    await this.storage.remove(rows);
    return rows.length > 0;
  }

  private async rows(): Promise<{ row: string; writes: QueuedWrite[] }[]> {
    const keys = (await this.storage.keys(SENT)).filter((row) => row.includes(`|${this.scope}`));
    const stored = await this.storage.getMany(keys);
    return keys.map((row, index) => ({
      row,
      writes: (parsedRow<QueuedWrite[]>(stored[index] ?? null) ?? []).filter(isReadable),
    }));
  }
}

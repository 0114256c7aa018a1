import { actions, compareText, type ActionName, type Problem } from '@repair-shop/core';
import { keysUnder, StorageFull, type KeyValueStorage } from './ports';

export const QUEUE_FORMAT = 1;

export interface QueuedWrite {
  format: typeof QUEUE_FORMAT;
  key: string;
  /** Writes are sent in rising order. */
  order: number;
  at: string;
  action: ActionName;
  input: Record<string, unknown>;
  /** The passcode note is kept in the secure store, and joins the input only as it is sent. */
  carriesPasscode: boolean;
  /** The order that it belongs to, and the records that it makes: what later writes may depend on. */
  repairId: string | null;
  creates: string[];
  touches?: string[];
  currency?: string;
  /** Names the record for a person. */
  subject: string;
  /** Why the server refused it. */
  problems: Problem[] | null;
}

function parse(stored: string | null): QueuedWrite | undefined {
  try {
    const write = JSON.parse(stored ?? '') as QueuedWrite;
    return write.format === QUEUE_FORMAT && write.action in actions ? write : undefined;
  } catch {
    return undefined;
  }
}

/** Each write has a row of its own, so two tabs never overwrite each other's. Rows it cannot read are left alone. */
export class StoredQueue {
  writes: QueuedWrite[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  /** Catches up with what another tab has added, corrected or finished. True if anything changed. */
  async load(recheck?: string): Promise<boolean> {
    const keys = new Set(await keysUnder(this.storage, this.prefix));
    const before = new Map(this.writes.map((write) => [write.key, write]));
    // Only a refused write is ever rewritten, but it may be another tab that heard the refusal.
    const kept = this.writes.filter(
      ({ key, problems }) => !problems && key !== recheck && keys.delete(this.prefix + key),
    );
    const read =
      keys.size > 0 ? (await this.storage.multiGet([...keys])).flatMap(([, value]) => parse(value) ?? []) : [];
    const unchanged =
      kept.length + read.length === before.size &&
      read.every((write) => JSON.stringify(write) === JSON.stringify(before.get(write.key)));
    if (!unchanged) this.writes = [...kept, ...read].sort((a, b) => a.order - b.order || compareText(a.key, b.key));
    return !unchanged;
  }

  /** Whether the write's row still says the same. */
  async isCurrent(write: QueuedWrite): Promise<boolean> {
    return (await this.storage.getItem(this.prefix + write.key)) === JSON.stringify(write);
  }

  /** Stores all of them, or none. */
  async add(writes: QueuedWrite[]): Promise<void> {
    try {
      if (writes.length > 0)
        await this.storage.multiSet(writes.map((write) => [this.prefix + write.key, JSON.stringify(write)]));
    } catch {
      await this.storage.multiRemove(writes.map(({ key }) => this.prefix + key));
      throw new StorageFull();
    }
    this.writes = [...this.writes, ...writes];
  }

  async replace(write: QueuedWrite): Promise<void> {
    const key = this.prefix + write.key;
    // Another tab may have discarded it meanwhile.
    if ((await this.storage.getItem(key)) !== null) {
      await this.storage.setItem(key, JSON.stringify(write)).catch(() => Promise.reject(new StorageFull()));
    }
    this.remember(write);
  }

  /** Replaces a write in memory only. */
  remember(write: QueuedWrite): void {
    this.writes = this.writes.map((queued) => (queued.key === write.key ? write : queued));
  }

  async remove(keys: ReadonlySet<string>): Promise<void> {
    await this.storage.multiRemove([...keys].map((key) => this.prefix + key));
    this.writes = this.writes.filter(({ key }) => !keys.has(key));
  }
}

function idsIn(value: unknown): unknown[] {
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(idsIn) : [value];
}

/** The writes that wait behind a refused one: later writes to its order, or to a record that it would make. */
export function heldWrites(writes: readonly QueuedWrite[]): Set<string> {
  const held = new Set<string>();
  const blocked = new Set<unknown>();
  for (const { key, input, repairId, creates, problems } of writes) {
    const waits = blocked.size > 0 && (blocked.has(repairId) || idsIn(input).some((id) => blocked.has(id)));
    if (waits && !problems) held.add(key);
    if (waits || problems) for (const id of repairId ? [repairId, ...creates] : creates) blocked.add(id);
  }
  return held;
}

export function isAbout({ repairId, creates, touches = [], input }: QueuedWrite, id: string): boolean {
  return repairId === id || creates.includes(id) || touches.includes(id) || idsIn(input).includes(id);
}

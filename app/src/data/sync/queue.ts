import { actions, compareText, type ActionName, type Problem } from '@repair-shop/core';
import { parsedRow, StorageFull, type DeviceStorage } from './ports';

export const QUEUE_FORMAT = 1;
/** Each change of the cache replays the whole queue, so one longer than this is worth fewer, larger changes. */
export const LONG_QUEUE = 100;
/** Well within what the server takes in one request, and what Android can read back as one row. */
const MOST_CHARACTERS = 100_000;

export interface QueuedWrite {
  format: typeof QUEUE_FORMAT;
  key: string;
  /** Writes are sent in rising order. */
  order: number;
  at: string;
  action: ActionName;
  input: Record<string, unknown>;
  /** What its amounts were typed in. */
  currency?: string;
  /** The passcode note is kept in the secure store, and joins the input only as it is sent. */
  carriesPasscode: boolean;
  /** The order that it belongs to, and the records that it makes: what later writes may depend on. */
  repairId: string | null;
  creates: string[];
  /** Its own record and all that this points at, such as the debts that a payment settles. */
  touches?: string[];
  /** The number that the server gave its order, which it asks for again after a restore. */
  number?: number;
  /** Names the record for a person. */
  subject: string;
  /** Why the server refused it. */
  problems: Problem[] | null;
}

export function isReadable(write: QueuedWrite | undefined): write is QueuedWrite {
  return write?.format === QUEUE_FORMAT && write.action in actions;
}

export function textsIn(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(textsIn) : [];
}

export function idsNamedBy({ repairId, touches = [], input }: QueuedWrite): string[] {
  return [...textsIn([repairId, input]), ...touches];
}

export function isAbout(write: QueuedWrite, id: string): boolean {
  return write.creates.includes(id) || idsNamedBy(write).includes(id);
}

/** The first of these that fit in one request or one row, and always at least one. */
export function firstThatFit(writes: readonly QueuedWrite[], most: number): QueuedWrite[] {
  let characters = 0;
  return writes
    .slice(0, most)
    .filter((write, index) => (characters += JSON.stringify(write).length) <= MOST_CHARACTERS || index === 0);
}

const inOrder = (a: QueuedWrite, b: QueuedWrite): number => a.order - b.order || compareText(a.key, b.key);

/** Each write has a row of its own, so two tabs never overwrite each other's. Rows it cannot read are left alone. */
export class StoredQueue {
  writes: readonly QueuedWrite[] = [];
  private readonly byKey = new Map<string, QueuedWrite>();

  constructor(
    private readonly storage: DeviceStorage,
    readonly prefix: string,
  ) {}

  get(key: string): QueuedWrite | undefined {
    return this.byKey.get(key);
  }

  /** Reads these writes, or all, as they are on disk, where another tab may have changed them. True if any differs. */
  async load(only?: readonly string[]): Promise<boolean> {
    const listed = only ?? [
      ...this.byKey.keys(),
      ...(await this.storage.keys(this.prefix)).map((row) => row.slice(this.prefix.length)),
    ];
    const keys = [...new Set(listed)];
    const rows = await this.storage.getMany(keys.map((key) => this.prefix + key));
    const differing = keys
      .map((key, index) => ({ key, row: rows[index] ?? null, known: this.byKey.get(key) }))
      .filter(({ row, known }) => row !== (known ? JSON.stringify(known) : null));
    const read = differing.map(({ row }) => parsedRow<QueuedWrite>(row)).filter(isReadable);
    const outdated = differing.filter(({ known }) => known).map(({ key }) => key);
    this.remember(read, outdated);
    return read.length + outdated.length > 0;
  }

  /** Stores all of them, or none. */
  async add(writes: readonly QueuedWrite[]): Promise<void> {
    const added = writes.filter(({ key }) => !this.byKey.has(key));
    await this.store(added).catch(async (error: unknown) => {
      await this.remove(added.map(({ key }) => key));
      throw error;
    });
  }

  async replace(write: QueuedWrite): Promise<void> {
    // Another tab may have discarded it meanwhile.
    if ((await this.storage.get(this.prefix + write.key)) === null) this.remember([], [write.key]);
    else await this.store([write]);
  }

  async remove(keys: readonly string[]): Promise<void> {
    await this.storage.remove(keys.map((key) => this.prefix + key));
    this.remember([], keys);
  }

  /** Changes the queue in memory only. */
  remember(writes: readonly QueuedWrite[], removedKeys: readonly string[] = []): void {
    for (const key of removedKeys) this.byKey.delete(key);
    for (const write of writes) this.byKey.set(write.key, write);
    if (writes.length + removedKeys.length > 0) this.writes = [...this.byKey.values()].sort(inOrder);
  }

  async store(writes: readonly QueuedWrite[]): Promise<void> {
    if (writes.length === 0) return;
    await this.storage
      .set(writes.map((write) => [this.prefix + write.key, JSON.stringify(write)]))
      .catch(() => Promise.reject(new StorageFull()));
    this.remember(writes);
  }
}

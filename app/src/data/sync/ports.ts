export type Row = [key: string, value: string];

export interface Commit {
  removed: readonly string[];
  rows: Row[];
  /** The row that makes the others count. */
  head: { key: string; was: string | null; value: string };
}

/** Rows of text by key: AsyncStorage on a phone, IndexedDB in a browser. */
export interface DeviceStorage {
  get(key: string): Promise<string | null>;
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  keys(prefix: string): Promise<string[]>;
  set(rows: Row[]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  /** Stores the head last. If another tab has changed the head, it does nothing and gives false. */
  commit(commit: Commit): Promise<boolean>;
  /** Hears of the keys that another tab sets or removes. Gives the way to stop. */
  watch(onChanged: (keys: string[]) => void): () => void;
}

export interface Secrets {
  /** False in a browser, where they are only kept apart. */
  isSecure: boolean;
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** A queue and a cache belong to one server, shop and member. */
export interface Scope {
  serverUrl: string;
  shopId: string;
  memberId: string;
}

export function scopePrefix({ serverUrl, shopId, memberId }: Scope): string {
  return `${serverUrl}|${shopId}|${memberId}|`;
}

/** Nothing for a row that is missing or torn. */
export function parsedRow<T>(stored: string | null): T | undefined {
  try {
    return stored === null ? undefined : (JSON.parse(stored) as T);
  } catch {
    return undefined;
  }
}

/** The device could not store a write, so it was not saved. */
export class StorageFull extends Error {}

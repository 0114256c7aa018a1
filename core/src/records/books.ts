import type { Records, RecordType } from './schemas';

export type Match<T extends RecordType> = Partial<Records[T]>;

/** All that an action may read: one shop's records, in a transaction or in a device's cache. */
export interface Books {
  get<T extends RecordType>(type: T, id: string): Promise<Records[T] | undefined>;
  find<T extends RecordType>(type: T, match: Match<T>): Promise<Records[T][]>;
  /** Null on a device: only the server gives out numbers. */
  takeRepairNumber(): number | null;
}

export type Change = {
  [T in RecordType]: { type: T; id: string; before: Records[T] | null; after: Records[T] | null };
}[RecordType];

/** Who made a write, and when. */
export interface WriteContext {
  key: string;
  at: string;
  shopId: string;
  memberId: string;
  /** Tells a device's own earlier edits from other devices'. */
  deviceId?: string;
  /** It comes from a device's queue, so it may have been made on a view that has since moved on. */
  queued?: boolean;
}

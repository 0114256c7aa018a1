import type { RecordType, Tables, Tallies } from '@repair-shop/core';
import { shallow } from 'zustand/vanilla/shallow';
import { HELD_TYPES, type Cache } from './cache';
import type { QueuedWrite } from './queue';

export interface WriteLists {
  /** Not yet answered by the server, in order. */
  waiting: QueuedWrite[];
  /** Those of them that have waited for over 5 seconds. */
  unsent: QueuedWrite[];
  refused: QueuedWrite[];
  /** The keys of the waiting writes that depend on a refused or lost one. */
  held: ReadonlySet<string>;
  /** Taken by the server, which has since gone back in time. */
  lost: QueuedWrite[];
}

/** The confirmed records with the pending writes laid over them. */
export interface View {
  tables: Tables;
  tallies: Tallies;
}

interface Holdings extends Pick<Cache, 'partial' | 'withoutPhotos' | 'gone' | 'role' | 'cursor' | 'figuresAt'> {
  /** The stored cache is still being read. */
  loading: boolean;
  /** The kinds of which every record that a device must hold is here: see `heldWhile` in their descriptions. */
  complete: ReadonlySet<RecordType>;
  /** The total is 0 until the first page has come. */
  download: { done: number; total: number } | null;
}

export interface ShopState extends View, Holdings, WriteLists {
  /** The working shop does not fit on this device, so it is downloaded at each start. */
  storageTooSmall: boolean;
  /** How many have been sent since the queue was last empty. */
  sent: number;
  connection: 'connecting' | 'online' | 'offline';
  paused: 'signed_out' | 'deactivated' | 'trial_expired' | null;
}

export function holdingsOf(cache: Cache): Holdings {
  const { tables, unread, partial, withoutPhotos, gone, role, cursor, figuresAt } = cache;
  const download = cursor ? cache.download : { done: 0, total: 0, complete: [] };
  // The open orders are the first of their kind to be read.
  const isRead = (type: RecordType): boolean => !unread.includes(type) || (type === 'repair' && tables.repair.size > 0);
  return {
    partial,
    withoutPhotos,
    gone,
    role,
    cursor,
    figuresAt,
    loading: unread.length > 0,
    complete: new Set((download?.complete ?? HELD_TYPES).filter(isRead)),
    download: download && { done: download.done, total: download.total },
  };
}

/** Only the parts that differ, so that a screen which reads another part is not redrawn. */
export function changedParts(state: ShopState, next: Partial<ShopState>): Partial<ShopState> {
  return Object.fromEntries(
    Object.entries(next).filter(([name, value]) => !shallow(state[name as keyof ShopState], value)),
  );
}

export function firstFree({ waiting, held }: WriteLists): QueuedWrite | undefined {
  return waiting.find(({ key }) => !held.has(key));
}

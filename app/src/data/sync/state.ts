import type { RecordType, Role, Tables, Tallies } from '@repair-shop/core';
import type { QueuedWrite } from './queue';

export interface ShopState {
  /** The confirmed records with the pending writes laid over them. */
  tables: Tables;
  tallies: Tallies;
  whole: ReadonlySet<string>;
  gone: ReadonlySet<string>;
  role: Role;
  cursor: string | null;
  figuresAt: string | null;
  /** Not yet answered by the server, in order. */
  waiting: QueuedWrite[];
  /** Those of them that have waited for over 5 seconds. */
  unsent: QueuedWrite[];
  lost: QueuedWrite[];
  loading: boolean;
  complete: ReadonlySet<RecordType>;
  download: { done: number; total: number } | null;
  storageTooSmall: boolean;
  refused: QueuedWrite[];
  /** The keys of the waiting writes that depend on a refused one. */
  held: ReadonlySet<string>;
  /** How many have been sent since the queue was last empty. */
  sent: number;
  connection: 'connecting' | 'online' | 'offline';
  paused: 'signed_out' | 'deactivated' | 'trial_expired' | null;
}

export function firstFree({ waiting, held }: ShopState): QueuedWrite | undefined {
  return waiting.find(({ key }) => !held.has(key));
}

import { isOpen } from '@repair-shop/core';
import type { Cache } from './cache';
import type { PreparedWrite } from './new-write';
import { StorageFull, type DeviceStorage, type Secrets } from './ports';
import type { ShopState } from './state';

/** The orders whose passcode note the server has yet to get. */
export function ordersWithUnsentNote({ waiting, refused }: ShopState): Set<string | null> {
  return new Set([...waiting, ...refused].filter((write) => write.carriesPasscode).map((write) => write.repairId));
}

/** Passcode notes, in the secure store. That cannot be listed, so the orders that have one are marked in storage. */
export class Passcodes {
  /** The orders whose note is here. */
  private readonly orders = new Set<string>();

  constructor(
    private readonly secrets: Secrets,
    private readonly storage: DeviceStorage,
    readonly prefix: string,
    private readonly memberId: string,
  ) {}

  async load(): Promise<void> {
    for (const key of await this.storage.keys(this.prefix)) this.orders.add(key.slice(this.prefix.length));
  }

  get(repairId: string): Promise<string | null> {
    return this.secrets.get(this.secretKey(repairId));
  }

  async set(repairId: string, note: string): Promise<void> {
    try {
      await this.storage.set([[this.prefix + repairId, '1']]);
      this.orders.add(repairId);
      await this.secrets.set(this.secretKey(repairId), note);
    } catch {
      throw new StorageFull();
    }
  }

  async keepFor(writes: readonly PreparedWrite[]): Promise<void> {
    for (const { write, passcodeNote } of writes)
      if (passcodeNote && write.repairId) await this.set(write.repairId, passcodeNote);
  }

  /** The orders whose note is to go. It stays while it is unsent and, with `keepsCopies`, for as long as its order has one. */
  spent(cache: Cache, view: ShopState, keepsCopies: boolean): string[] {
    const unsent = ordersWithUnsentNote(view);
    return [...this.orders].filter((repairId) => {
      const confirmed = cache.tables.repair.get(repairId);
      if (confirmed && !isOpen(confirmed)) return true;
      const isInUse = view.tables.repair.get(repairId)?.hasPasscode ?? !view.complete.has('repair');
      return !(keepsCopies && isInUse) && !unsent.has(repairId);
    });
  }

  async erase(repairId: string): Promise<void> {
    await this.secrets.remove(this.secretKey(repairId));
    await this.storage.remove([this.prefix + repairId]);
    this.orders.delete(repairId);
  }

  private secretKey(repairId: string): string {
    return `passcode.${this.memberId}.${repairId}`;
  }
}

import { StorageFull, type DeviceStorage, type Secrets } from './ports';

/** Passcode notes, in the secure store. That cannot be listed, so the orders that have one are marked in storage. */
export class Passcodes {
  /** The orders whose note is here. */
  readonly orders = new Set<string>();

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

  async erase(repairId: string): Promise<void> {
    await this.secrets.remove(this.secretKey(repairId));
    await this.storage.remove([this.prefix + repairId]);
    this.orders.delete(repairId);
  }

  private secretKey(repairId: string): string {
    return `passcode.${this.memberId}.${repairId}`;
  }
}

import { keysUnder, StorageFull, type KeyValueStorage, type Secrets } from './ports';

/** Passcode notes, in the secure store. That cannot be listed, so the orders that have one are marked in storage. */
export class Passcodes {
  constructor(
    private readonly secrets: Secrets,
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly memberId: string,
  ) {}

  get(repairId: string): Promise<string | null> {
    return this.secrets.get(this.secretKey(repairId));
  }

  async set(repairId: string, note: string): Promise<void> {
    try {
      await this.storage.setItem(this.prefix + repairId, '1');
      await this.secrets.set(this.secretKey(repairId), note);
    } catch {
      throw new StorageFull();
    }
  }

  async erase(isDone: (repairId: string) => boolean): Promise<void> {
    for (const key of await keysUnder(this.storage, this.prefix)) {
      const repairId = key.slice(this.prefix.length);
      if (!isDone(repairId)) continue;
      await this.secrets.remove(this.secretKey(repairId));
      await this.storage.removeItem(key);
    }
  }

  private secretKey(repairId: string): string {
    return `passcode.${this.memberId}.${repairId}`;
  }
}

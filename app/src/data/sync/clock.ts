import { isoTime } from '@repair-shop/core';
import type { DeviceStorage } from './ports';

/** Smaller differences are the network's delay, not a wrong clock. */
const TOLERANCE_MS = 2000;

/** The device's clock, corrected by the server's. */
export class Clock {
  private offset = 0;

  constructor(
    private readonly storage: DeviceStorage,
    private readonly key: string,
    private readonly deviceTime: () => number,
  ) {}

  async load(): Promise<void> {
    this.offset = Number(await this.storage.get(this.key)) || 0;
  }

  now(): string {
    return isoTime(this.deviceTime() + this.offset);
  }

  async correct(serverTime: string): Promise<void> {
    const offset = Date.parse(serverTime) - this.deviceTime();
    if (Math.abs(offset - this.offset) < TOLERANCE_MS) return;
    this.offset = offset;
    await this.storage.set([[this.key, String(offset)]]).catch(() => undefined);
  }
}

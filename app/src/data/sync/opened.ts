import { addDays, HISTORY, type BundleType } from '@repair-shop/core';
import { parsedRow, type DeviceStorage } from './ports';

export interface Opening {
  type: BundleType;
  id: string;
  day: string;
}

/** The history that was opened on this device lately, which stays on it. */
export class OpenedRecords {
  constructor(
    private readonly storage: DeviceStorage,
    private readonly key: string,
  ) {}

  async within(today: string, days: number = HISTORY.openedDays): Promise<Opening[]> {
    const since = addDays(today, -days);
    return (parsedRow<Opening[]>(await this.storage.get(this.key)) ?? []).filter(({ day }) => day >= since);
  }

  async note(opening: Opening): Promise<void> {
    const earlier = await this.within(opening.day);
    if (earlier.some(({ id, day }) => id === opening.id && day === opening.day)) return;
    await this.storage.set([[this.key, JSON.stringify([...earlier.filter(({ id }) => id !== opening.id), opening])]]);
  }

  clear(): Promise<void> {
    return this.storage.remove([this.key]);
  }
}

/** A wait that can be cut short. A wake-up that comes before the wait is kept for it. */
export class Pause {
  private end: (() => void) | undefined;
  private woken = false;

  /** Without a time, it waits until woken. */
  async for(ms?: number): Promise<void> {
    if (!this.woken) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      await new Promise<void>((resolve) => {
        this.end = resolve;
        if (ms !== undefined) timer = setTimeout(resolve, ms);
      });
      clearTimeout(timer);
    }
    this.woken = false;
  }

  wake(): void {
    this.woken = true;
    this.end?.();
  }
}

/** Doubles from half a second, with some spread so that a shop's phones do not all retry at once. */
export function backOff(failures: number, mostMs: number): number {
  return Math.min(mostMs, 500 * 2 ** (failures - 1)) * (0.75 + Math.random() / 4);
}

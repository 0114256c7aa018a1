/** Wakes the requests that are waiting for a shop's next change. */
export class ChangeSignal {
  private readonly waiting = new Map<string, Set<() => void>>();
  closed = false;

  /** Start this before reading, so that a change made during the read is not missed. */
  watch(shopId: string, ms: number): { arrived: Promise<void>; stop: () => void } {
    const watchers = this.waiting.get(shopId) ?? new Set();
    this.waiting.set(shopId, watchers);
    let stop = (): void => undefined;
    const arrived = new Promise<void>((resolve) => {
      const timer = setTimeout(() => stop(), ms);
      stop = () => {
        clearTimeout(timer);
        if (watchers.delete(stop) && watchers.size === 0) this.waiting.delete(shopId);
        resolve();
      };
    });
    watchers.add(stop);
    return { arrived, stop };
  }

  /** Null wakes every shop's. */
  notify(shopId: string | null): void {
    for (const id of shopId === null ? [...this.waiting.keys()] : [shopId])
      for (const stop of this.waiting.get(id) ?? []) stop();
  }

  close(): void {
    this.closed = true;
    this.notify(null);
  }
}

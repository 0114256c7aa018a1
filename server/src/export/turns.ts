import pLimit, { type LimitFunction } from 'p-limit';

const DOWNLOADS_A_SHOP = 2;
const queues = new Map<string, { inTurn: LimitFunction; open: number }>();

/** Reading holds a database connection. One shop can take only half of these turns, and none waits for a client. */
export const inReadingTurn = pLimit(DOWNLOADS_A_SHOP * 2);

/** A download waits only for its own shop's other downloads. */
export async function inShopsTurn(shopId: string, download: () => Promise<void>): Promise<void> {
  const queue = queues.get(shopId) ?? { inTurn: pLimit(DOWNLOADS_A_SHOP), open: 0 };
  queues.set(shopId, queue);
  queue.open++;
  try {
    await queue.inTurn(download);
  } finally {
    if (--queue.open === 0) queues.delete(shopId);
  }
}

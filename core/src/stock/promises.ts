import type { Draft } from '../actions/draft';
import { oldestFirst } from '../records/sorting';

/** Promises an item's stock to the orders that want it, the oldest want first. */
export async function promiseStock(draft: Draft, itemId: string): Promise<void> {
  const item = await draft.need('item', itemId);
  let wantedQty = 0;
  for (const want of (await draft.find('wantedPart', { itemId, endedAt: null })).sort(oldestFirst)) {
    wantedQty += want.qty;
    const covered = wantedQty <= item.qty;
    if (covered !== (want.arrivedAt !== null))
      draft.update('wantedPart', want, { arrivedAt: covered ? draft.context.at : null, arrivedReadAt: null });
  }
  if (wantedQty !== item.wantedQty) draft.update('item', item, { wantedQty });
}

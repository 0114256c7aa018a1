import type { Draft } from '../actions/draft';
import { authorOf, isOwn, withLostValue } from '../actions/edit';
import { sum } from '../money/sums';
import type { StockMovement } from '../records/schemas';
import { moveStock, type Movement } from './movements';

const COUNTS_KEPT = 12;

/**
 * Corrects stock after a count of the shelf. Two counts made without sight of each other are not added together:
 * the later stands, and sales and purchases in between still count.
 */
export async function correctStock(
  draft: Draft,
  movement: Omit<Movement, 'type'>,
  baseVersion: number | undefined,
): Promise<StockMovement> {
  const item = await draft.need('item', movement.itemId, 'itemId');
  const { at } = draft.context;
  const counts = item.recentCounts ?? [];
  const since = counts.filter(({ version }) => version > (baseVersion ?? Infinity));
  const rivals = since.filter((count) => !isOwn(draft, count));
  // This device showed its own unsent corrections as they were asked, whatever the server made of them.
  const unsent = since.filter((count) => isOwn(draft, count) && count.base === baseVersion);
  const unseenChange = sum(rivals, ({ applied }) => applied) + sum(unsent, ({ asked, applied }) => applied - asked);
  const toThisCount = movement.qtyDelta - unseenChange;
  const laterRival = rivals.find((count) => count.at > at);
  const applied = laterRival ? 0 : toThisCount;

  const stamp = { at, version: item.version + 1, ...authorOf(draft) };
  const count = { ...stamp, base: baseVersion ?? null, asked: movement.qtyDelta, applied };
  const rival = laterRival ?? rivals.at(-1);
  draft.conflict ||= rival !== undefined;
  const loss = { field: 'qty', kept: item.qty + applied, lost: item.qty + toThisCount - applied };
  // A fresh count settles whatever an earlier one lost.
  const { qty: _, ...edits } = item.edits ?? {};
  if (rival && toThisCount !== 0) edits.qty = withLostValue(draft, stamp, rival, loss);
  draft.update('item', item, { edits, recentCounts: [...counts, count].slice(-COUNTS_KEPT) });
  return moveStock(draft, { ...movement, type: 'adjust', qtyDelta: applied }, 'qtyDelta');
}

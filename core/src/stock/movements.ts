import type { Draft } from '../actions/draft';
import { LIMITS } from '../input/limits';
import { refuse } from '../input/refusal';
import type { MovementType } from '../records/choices';
import type { Item, StockMovement } from '../records/schemas';
import { STARTER_CATEGORIES } from '../shop/founding';

export function isLow(item: Item): boolean {
  return !item.archived && item.qty <= item.minQty;
}

/** The alert fields after a change of stock: an unread alert stays, a read one is raised anew. */
export function lowStockMark(item: Item, at: string): Pick<Item, 'lowSince' | 'lowReadAt'> {
  if (!isLow(item)) return { lowSince: null, lowReadAt: null };
  return { lowSince: item.lowSince && !item.lowReadAt ? item.lowSince : at, lowReadAt: null };
}

interface Movement {
  id?: string;
  itemId: string;
  type: MovementType;
  qtyDelta: number;
  refId?: string;
  reason?: string | null;
}

/** The only way that an item's quantity changes. `field` is the input at fault when stock falls short. */
export async function moveStock(draft: Draft, movement: Movement, field: string): Promise<StockMovement> {
  const { id, itemId, type, qtyDelta, refId = null, reason = null } = movement;
  const item = await draft.need('item', itemId, 'itemId');
  const qty = item.qty + qtyDelta;
  if (qty < 0) refuse('out_of_stock', field, { inStock: item.qty });
  if (qty > LIMITS.quantity && !refId) refuse('too_big', field, { max: LIMITS.quantity });
  // Stock that comes back must be seen, so it brings an archived item back too.
  const moved = { qty, archived: item.archived && qtyDelta < 0, lastMovedAt: draft.context.at };
  const mark = lowStockMark({ ...item, ...moved }, draft.context.at);
  if (item.archived && !moved.archived) await restoreCategory(draft, item);
  draft.update('item', item, { ...moved, ...mark });
  return draft.add('stockMovement', { itemId, type, qtyDelta, refId, reason, ...draft.signature }, id);
}

/** An archived item's category may have been deleted since; it then joins another of its kind. */
async function restoreCategory(draft: Draft, item: Item): Promise<void> {
  const categories = await draft.find('category', { kind: item.kind });
  if (categories.some(({ id }) => id === item.categoryId)) return;
  const home =
    categories[0] ?? draft.add('category', { name: STARTER_CATEGORIES[draft.shop.locale][item.kind], kind: item.kind });
  draft.update('item', item, { categoryId: home.id });
}

import type { Draft } from '../actions/draft';
import { LIMITS } from '../input/limits';
import { refuse } from '../input/refusal';
import { withinLimit } from '../money/sums';
import type { MovementType } from '../records/choices';
import type { Item, StockMovement } from '../records/schemas';
import { oldestFirst } from '../records/sorting';
import { STARTER_CATEGORIES } from '../shop/founding';
import { promiseStock } from './promises';
import { itemWithSku } from './sku';

export function isLow(item: Item): boolean {
  return !item.archived && !item.oneOff && item.qty <= item.minQty;
}

/** The alert fields after a change of stock: an unread alert stays, a read one is raised anew. */
export function lowStockMark(item: Item, at: string): Pick<Item, 'lowSince' | 'lowReadAt'> {
  if (!isLow(item)) return { lowSince: null, lowReadAt: null };
  return { lowSince: item.lowSince && !item.lowReadAt ? item.lowSince : at, lowReadAt: null };
}

export interface Movement {
  id?: string;
  itemId: string;
  type: MovementType;
  qtyDelta: number;
  refId?: string;
  reason?: string | null;
  /** What a purchase cost. Otherwise it is the item's cost. */
  unitCostCents?: number;
}

/** The item's cost once a purchase has joined its stock: the average, rounded half up. */
export function averageCost(item: Pick<Item, 'qty' | 'costCents'>, qty: number, unitCostCents: number): number {
  const value = BigInt(item.qty) * BigInt(item.costCents) + BigInt(qty) * BigInt(unitCostCents);
  const units = BigInt(item.qty + qty);
  return Number((2n * value + units) / (2n * units));
}

/** The only way that an item's quantity changes. `field` is the input at fault when stock falls short. */
export async function moveStock(draft: Draft, movement: Movement, field: string): Promise<StockMovement> {
  const { id, itemId, type, qtyDelta, refId = null, reason = null } = movement;
  const item = await draft.need('item', itemId, 'itemId');
  const qty = item.qty + qtyDelta;
  if (qty < 0) refuse('out_of_stock', field, { inStock: item.qty });
  if (qty > LIMITS.quantity && !refId) refuse('too_big', field, { max: LIMITS.quantity });
  // Stock that comes back must be seen.
  const live = qtyDelta > 0 ? await unarchiveItem(draft, item) : item;
  const { unitCostCents = item.costCents } = movement;
  if (type === 'adjust') withinLimit(Math.abs(qtyDelta) * unitCostCents, field);
  const costCents = type === 'purchase' ? averageCost(item, qtyDelta, unitCostCents) : item.costCents;
  const { at } = draft.context;
  draft.update('item', item, { qty, costCents, lastMovedAt: at, ...lowStockMark({ ...live, qty }, at) });
  if (item.wantedQty > 0) await promiseStock(draft, itemId);
  return draft.add('stockMovement', { itemId, type, qtyDelta, unitCostCents, refId, reason, ...draft.signature }, id);
}

/** Its category may have been deleted since; it then joins another of its kind. Its SKU stays with an item that has taken it. */
export async function unarchiveItem(draft: Draft, item: Item): Promise<Item> {
  if (!item.archived) return item;
  const categories = (await draft.find('category', { kind: item.kind })).sort(oldestFirst);
  const home =
    categories.find(({ id }) => id === item.categoryId) ??
    categories[0] ??
    draft.add('category', { name: STARTER_CATEGORIES[draft.shop.locale][item.kind], kind: item.kind });
  const skuTaken = await itemWithSku(draft, item);
  return draft.update('item', item, {
    archived: false,
    categoryId: home.id,
    ...(skuTaken && { sku: null, skuKey: null }),
    ...lowStockMark({ ...item, archived: false }, draft.context.at),
  });
}

import * as z from 'zod';
import { defineAction } from '../actions/action';
import { edit } from '../actions/edit';
import * as field from '../input/fields';
import { LIMITS } from '../input/limits';
import { refuse } from '../input/refusal';
import { correctStock } from './counts';
import { isLow, lowStockMark, moveStock, unarchiveItem } from './movements';
import { claimSku } from './sku';

export const createItem = defineAction({
  summary: 'Add an item, with its opening stock',
  method: 'POST',
  path: '/items',
  returns: 'item',
  input: {
    id: field.id,
    categoryId: field.id,
    name: field.name,
    sku: field.blankable(LIMITS.name),
    costCents: field.amount.default(0),
    priceCents: field.amount.default(0),
    qty: field.count.default(0),
    minQty: field.count.default(0),
    oneOff: z.boolean().optional(),
  },
  async run(draft, { id, qty, sku = null, ...fields }) {
    const { kind } = await draft.need('category', fields.categoryId, 'categoryId');
    const item = draft.add(
      'item',
      {
        ...fields,
        oneOff: fields.oneOff === true && fields.minQty === 0,
        sku,
        skuKey: null,
        kind,
        qty: 0,
        wantedQty: 0,
        recentCounts: null,
        lastMovedAt: null,
        lowSince: null,
        lowReadAt: null,
        archived: false,
      },
      id,
    );
    await claimSku(draft, item, null);
    if (qty > 0) await moveStock(draft, { itemId: id, type: 'purchase', qtyDelta: qty }, 'qty');
    else if (item.minQty > 0) draft.update('item', item, lowStockMark(item, draft.context.at));
    return item;
  },
});

export const editItem = defineAction({
  summary: 'Edit an item. Stock changes by `qtyDelta`, never by a new total',
  method: 'PATCH',
  path: '/items/:id',
  returns: 'item',
  input: {
    id: field.id,
    categoryId: field.id.optional(),
    name: field.name.optional(),
    sku: field.blankable(LIMITS.name),
    costCents: field.amount.optional(),
    priceCents: field.amount.optional(),
    minQty: field.count.optional(),
    qtyDelta: field.quantityChange.optional(),
    baseVersion: field.baseVersion,
  },
  async run(draft, { id, baseVersion, qtyDelta, ...fields }) {
    const before = await draft.need('item', id);
    const edited = edit(draft, 'item', before, fields, baseVersion).record;
    const record = edited.oneOff && edited.minQty > 0 ? draft.update('item', edited, { oneOff: false }) : edited;
    await claimSku(draft, record, before.sku);
    if (record.categoryId !== before.categoryId) {
      draft.update('item', record, { kind: (await draft.need('category', record.categoryId, 'categoryId')).kind });
    }
    if (isLow(record) !== isLow(before)) draft.update('item', record, lowStockMark(record, draft.context.at));
    if (qtyDelta) await correctStock(draft, { itemId: id, qtyDelta }, baseVersion);
    return record;
  },
});

export const deleteItem = defineAction({
  summary: 'Delete an item, or archive it if its stock has ever moved',
  method: 'DELETE',
  path: '/items/:id',
  returns: 'item',
  input: { id: field.id },
  async run(draft, { id }) {
    const item = await draft.need('item', id);
    if (item.qty > 0) refuse('item_in_stock', 'id', { inStock: item.qty });
    if (item.wantedQty > 0) refuse('item_wanted', 'id');
    if (!item.lastMovedAt) return draft.remove('item', item);
    return draft.update('item', item, { archived: true, lowSince: null, lowReadAt: null });
  },
});

export const restoreItem = defineAction({
  summary: 'Bring an archived item back',
  method: 'POST',
  path: '/items/:itemId/restore',
  returns: 'item',
  input: { itemId: field.id },
  run: async (draft, { itemId }) => unarchiveItem(draft, await draft.need('item', itemId)),
});

export const adjustStock = defineAction({
  summary: 'Record a purchase, a return to the supplier or a correction',
  method: 'POST',
  path: '/stock-movements',
  returns: 'stockMovement',
  input: {
    id: field.id,
    itemId: field.id,
    type: z.enum(['purchase', 'return', 'adjust']),
    qtyDelta: field.quantityChange.refine((change) => change !== 0, 'not_positive'),
    reason: field.blankable(),
    unitCostCents: field.amount.optional(),
    baseVersion: field.baseVersion,
  },
  async run(draft, { baseVersion, ...movement }) {
    if (movement.type !== 'purchase' && movement.unitCostCents !== undefined) refuse('unknown_field', 'unitCostCents');
    if (movement.type === 'adjust') return correctStock(draft, movement, baseVersion);
    if (movement.qtyDelta > 0 !== (movement.type === 'purchase')) refuse('wrong_sign', 'qtyDelta');
    return moveStock(draft, movement, 'qtyDelta');
  },
});

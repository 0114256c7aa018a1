import * as z from 'zod';
import { defineAction } from '../actions/action';
import { edit } from '../actions/edit';
import * as field from '../input/fields';
import { LIMITS } from '../input/limits';
import { refuse } from '../input/refusal';
import { isLow, lowStockMark, moveStock } from './movements';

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
  },
  async run(draft, { id, qty, sku = null, ...fields }) {
    const { kind } = await draft.need('category', fields.categoryId, 'categoryId');
    const item = draft.add(
      'item',
      { ...fields, sku, kind, qty: 0, lastMovedAt: null, lowSince: null, lowReadAt: null, archived: false },
      id,
    );
    if (qty > 0) await moveStock(draft, { itemId: id, type: 'purchase', qtyDelta: qty }, 'qty');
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
    const { record } = edit(draft, 'item', before, fields, baseVersion);
    if (record.categoryId !== before.categoryId) {
      draft.update('item', record, { kind: (await draft.need('category', record.categoryId, 'categoryId')).kind });
    }
    if (isLow(record) !== isLow(before)) draft.update('item', record, lowStockMark(record, draft.context.at));
    if (qtyDelta) await moveStock(draft, { itemId: id, type: 'adjust', qtyDelta }, 'qtyDelta');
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
    if (!item.lastMovedAt) return draft.remove('item', item);
    return draft.update('item', item, { archived: true, lowSince: null, lowReadAt: null });
  },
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
  },
  async run(draft, movement) {
    if (movement.type !== 'adjust' && movement.qtyDelta > 0 !== (movement.type === 'purchase'))
      refuse('wrong_sign', 'qtyDelta');
    return moveStock(draft, movement, 'qtyDelta');
  },
});

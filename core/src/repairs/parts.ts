import * as z from 'zod';
import { defineAction } from '../actions/action';
import type { Draft } from '../actions/draft';
import * as field from '../input/fields';
import { refuse } from '../input/refusal';
import { withinLimit } from '../money/sums';
import type { EventDetail, Repair, RepairPart } from '../records/schemas';
import { moveStock } from '../stock/movements';
import { logEvent, mustBeOpen } from './events';
import { findingOf } from './findings';
import { partsTotals, repairTotals } from './totals';

async function useStock(draft: Draft, part: RepairPart, qty: number): Promise<void> {
  if (qty !== 0)
    await moveStock(draft, { itemId: part.itemId, type: 'repair_use', qtyDelta: -qty, refId: part.repairId }, 'qty');
}

/** Writes the event of a change to a part, and brings the order's totals into line with its parts. */
async function recordChange(
  draft: Draft,
  repair: Repair,
  part: RepairPart,
  verb: EventDetail['verb'],
): Promise<RepairPart> {
  const totalled = draft.update('repair', repair, partsTotals(await draft.find('repairPart', { repairId: repair.id })));
  withinLimit(Math.max(totalled.partsCostCents, repairTotals(totalled).totalCents), 'qty');
  logEvent(draft, repair, 'part', { detail: { verb, name: part.name, qty: part.qty } });
  return part;
}

async function partOnOpenOrder(draft: Draft, repairId: string, id: string): Promise<[Repair, RepairPart]> {
  const repair = await draft.need('repair', repairId);
  const part = await draft.need('repairPart', id);
  if (part.repairId !== repairId) refuse('not_found');
  return [mustBeOpen(repair), part];
}

export async function returnToStock(draft: Draft, repair: Repair, part: RepairPart): Promise<RepairPart> {
  await useStock(draft, part, -part.qty);
  return recordChange(draft, repair, draft.update('repairPart', part, { removedAt: draft.context.at }), 'removed');
}

export const addPart = defineAction({
  summary: 'Use a part from stock. Its cost and price are frozen on the order',
  method: 'POST',
  path: '/repairs/:repairId/parts',
  returns: 'repairPart',
  input: {
    repairId: field.id,
    id: field.id,
    itemId: field.id,
    qty: field.quantity,
    findingId: field.id.nullable().optional(),
    unitPriceCents: field.amount.optional(),
  },
  async run(draft, { id, repairId, itemId, qty, findingId = null, unitPriceCents }) {
    const repair = mustBeOpen(await draft.need('repair', repairId));
    const item = await draft.need('item', itemId, 'itemId');
    if (findingId) await findingOf(draft, repairId, findingId, 'findingId');
    const part = draft.add(
      'repairPart',
      {
        repairId,
        itemId,
        name: item.name,
        qty,
        unitCostCents: item.costCents,
        unitPriceCents: unitPriceCents ?? item.priceCents,
        findingId,
        damaged: false,
        removedAt: null,
      },
      id,
    );
    await useStock(draft, part, qty);
    return recordChange(draft, repair, part, 'added');
  },
});

export const editPart = defineAction({
  summary: "Change a part's quantity or finding, or mark it damaged",
  method: 'PATCH',
  path: '/repairs/:repairId/parts/:id',
  returns: 'repairPart',
  input: {
    repairId: field.id,
    id: field.id,
    qty: field.quantity.optional(),
    findingId: field.id.nullable().optional(),
    damaged: z.boolean().optional(),
    baseVersion: field.baseVersion,
  },
  async run(draft, input) {
    const [repair, part] = await partOnOpenOrder(draft, input.repairId, input.id);
    if (part.removedAt) refuse('not_found');
    const { qty = part.qty, findingId = part.findingId, damaged = part.damaged } = input;
    if (qty === part.qty && findingId === part.findingId && damaged === part.damaged) return part;
    if (part.damaged && damaged && qty < part.qty) refuse('part_damaged', 'qty');
    if (input.findingId) await findingOf(draft, repair.id, input.findingId, 'findingId');
    await useStock(draft, part, qty - part.qty);
    const verb = damaged === part.damaged ? 'changed' : damaged ? 'damaged' : 'undamaged';
    return recordChange(draft, repair, draft.update('repairPart', part, { qty, findingId, damaged }), verb);
  },
});

export const removePart = defineAction({
  summary: 'Take a part off the order and put it back in stock',
  method: 'DELETE',
  path: '/repairs/:repairId/parts/:id',
  returns: 'repairPart',
  input: { repairId: field.id, id: field.id },
  async run(draft, { repairId, id }) {
    const [repair, part] = await partOnOpenOrder(draft, repairId, id);
    if (part.damaged) refuse('part_damaged', 'damaged');
    return part.removedAt ? part : returnToStock(draft, repair, part);
  },
});

import * as z from 'zod';
import { defineAction } from '../actions/action';
import type { Draft } from '../actions/draft';
import * as field from '../input/fields';
import { refuse } from '../input/refusal';
import { withinLimit } from '../money/sums';
import type { EventDetail, Repair, RepairFinding, RepairPart } from '../records/schemas';
import { oldestFirst } from '../records/sorting';
import { matches } from '../records/tables';
import { moveStock } from '../stock/movements';
import { logEvent, mustBeOpen } from './events';
import { findingOf } from './findings';
import { partCharge, partsTotals } from './totals';
import { meetWants } from './wanted-parts';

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
  withinLimit(Math.max(totalled.partsCostCents, totalled.laborCents + totalled.partsPriceCents), 'qty');
  const amountCents = verb === 'repriced' ? part.unitPriceCents : null;
  logEvent(draft, repair, 'part', { amountCents, detail: { verb, name: part.name, qty: part.qty } });
  return part;
}

async function partOnOpenOrder(draft: Draft, repairId: string, id: string): Promise<[Repair, RepairPart]> {
  const repair = await draft.need('repair', repairId);
  const part = await draft.need('repairPart', id);
  if (part.repairId !== repairId) refuse('not_found');
  return [mustBeOpen(repair), part];
}

async function returnToStock(draft: Draft, repair: Repair, part: RepairPart): Promise<RepairPart> {
  await useStock(draft, part, -part.qty);
  return recordChange(draft, repair, draft.update('repairPart', part, { removedAt: draft.context.at }), 'removed');
}

async function partsOn(draft: Draft, repair: Repair): Promise<RepairPart[]> {
  return (await draft.find('repairPart', { repairId: repair.id })).filter((part) => !part.removedAt).sort(oldestFirst);
}

export async function returnUndamagedParts(draft: Draft, repair: Repair): Promise<void> {
  for (const part of await partsOn(draft, repair)) if (!part.damaged) await returnToStock(draft, repair, part);
}

/** Under warranty the parts are free. Out of it they go back to their items' prices. */
export async function repriceParts(draft: Draft, repair: Repair): Promise<void> {
  for (const part of await partsOn(draft, repair)) {
    const unitPriceCents = repair.underWarranty ? 0 : (await draft.need('item', part.itemId)).priceCents;
    if (unitPriceCents !== part.unitPriceCents)
      await recordChange(draft, repair, draft.update('repairPart', part, { unitPriceCents }), 'repriced');
  }
}

/** The parts that would be charged for a declined or withdrawn finding, and that nobody has chosen to keep. */
export function partsToAskAbout(
  parts: readonly RepairPart[],
  findings: readonly Pick<RepairFinding, 'id' | 'outcome'>[],
): RepairPart[] {
  const dropped = findings.filter(({ outcome }) => outcome === 'declined' || outcome === 'withdrawn');
  return parts.filter(
    (part) => !part.removedAt && !part.kept && partCharge(part) > 0 && dropped.some(({ id }) => id === part.findingId),
  );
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
        unitPriceCents: repair.underWarranty ? 0 : (unitPriceCents ?? item.priceCents),
        findingId,
        damaged: false,
        kept: false,
        removedAt: null,
      },
      id,
    );
    // First, so that the stock that is left is promised to the other orders.
    if (item.wantedQty > 0) await meetWants(draft, part);
    await useStock(draft, part, qty);
    return recordChange(draft, repair, part, 'added');
  },
});

async function splitOffDamaged(draft: Draft, repair: Repair, part: RepairPart, qty: number): Promise<RepairPart> {
  const { id: _, shopId, version, position, createdAt, updatedAt, ...fields } = part;
  const sound = draft.update('repairPart', part, { qty: part.qty - qty });
  await recordChange(draft, repair, draft.add('repairPart', { ...fields, qty, damaged: true }), 'damaged');
  return sound;
}

export const editPart = defineAction({
  summary:
    "Change a part's quantity, price or finding, or mark it damaged. `damagedQty` marks only so many, on a line of their own",
  method: 'PATCH',
  path: '/repairs/:repairId/parts/:id',
  returns: 'repairPart',
  input: {
    repairId: field.id,
    id: field.id,
    qty: field.quantity.optional(),
    findingId: field.id.nullable().optional(),
    unitPriceCents: field.amount.optional(),
    damaged: z.boolean().optional(),
    damagedQty: field.quantity.optional(),
    kept: z.boolean().optional(),
    baseVersion: field.baseVersion,
  },
  async run(draft, input) {
    const [repair, part] = await partOnOpenOrder(draft, input.repairId, input.id);
    if (part.removedAt) refuse('not_found');
    const {
      qty = part.qty,
      findingId = part.findingId,
      unitPriceCents = part.unitPriceCents,
      kept = part.kept,
    } = input;
    const damagedQty = input.damagedQty ?? ((input.damaged ?? part.damaged) ? qty : 0);
    if (damagedQty > qty) refuse('too_big', 'damagedQty', { max: qty });
    if (part.damaged && damagedQty > 0 && qty < part.qty) refuse('part_damaged', 'qty');
    if (repair.underWarranty && unitPriceCents > 0) refuse('under_warranty', 'unitPriceCents');
    if (input.findingId) await findingOf(draft, repair.id, input.findingId, 'findingId');
    await useStock(draft, part, qty - part.qty);

    let line = part;
    const change = async (fields: Partial<RepairPart>, verb: EventDetail['verb']): Promise<void> => {
      if (!matches<'repairPart'>(line, fields))
        line = await recordChange(draft, repair, draft.update('repairPart', line, fields), verb);
    };
    await change({ qty, findingId }, 'changed');
    await change({ unitPriceCents }, 'repriced');
    await change({ kept }, kept ? 'kept' : 'changed');
    const damaged = damagedQty === qty;
    await change({ damaged }, damaged ? 'damaged' : 'undamaged');
    return damagedQty > 0 && !damaged ? splitOffDamaged(draft, repair, line, damagedQty) : line;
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

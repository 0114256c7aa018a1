import * as z from 'zod';
import { defineAction } from '../actions/action';
import type { Draft } from '../actions/draft';
import * as field from '../input/fields';
import { refuse } from '../input/refusal';
import type { EventDetail, Repair, RepairPart, WantedPart } from '../records/schemas';
import { oldestFirst } from '../records/sorting';
import { matches } from '../records/tables';
import { unarchiveItem } from '../stock/movements';
import { promiseStock } from '../stock/promises';
import { logEvent, mustBeOpen } from './events';

async function recordChange(
  draft: Draft,
  repair: Repair,
  want: WantedPart,
  verb: EventDetail['verb'],
): Promise<WantedPart> {
  logEvent(draft, repair, 'part', { detail: { verb, name: want.name, qty: want.qty } });
  await promiseStock(draft, want.itemId);
  return want;
}

async function wantsOf(draft: Draft, repairId: string): Promise<WantedPart[]> {
  return (await draft.find('wantedPart', { repairId, endedAt: null })).sort(oldestFirst);
}

async function wantOn(draft: Draft, repairId: string, id: string): Promise<{ repair: Repair; want: WantedPart }> {
  const repair = await draft.need('repair', repairId);
  const want = await draft.need('wantedPart', id);
  return want.repairId === repairId ? { repair, want } : refuse('not_found');
}

function endWant(draft: Draft, repair: Repair, want: WantedPart): Promise<WantedPart> {
  return recordChange(draft, repair, draft.update('wantedPart', want, { endedAt: draft.context.at }), 'unwanted');
}

export async function endWants(draft: Draft, repair: Repair): Promise<void> {
  for (const want of await wantsOf(draft, repair.id)) await endWant(draft, repair, want);
}

/** A part that is fitted is no longer wanted. If fewer are fitted than were wanted, the rest still are. */
export async function meetWants(draft: Draft, { repairId, itemId, qty }: RepairPart): Promise<void> {
  let fitted = qty;
  for (const want of await wantsOf(draft, repairId)) {
    if (want.itemId !== itemId || fitted <= 0) continue;
    draft.update('wantedPart', want, fitted < want.qty ? { qty: want.qty - fitted } : { endedAt: draft.context.at });
    fitted -= want.qty;
  }
}

export const wantPart = defineAction({
  summary: 'Note a part that the order needs and has not got. It moves no stock and no total',
  method: 'POST',
  path: '/repairs/:repairId/wanted-parts',
  returns: 'wantedPart',
  input: { repairId: field.id, id: field.id, itemId: field.id, qty: field.quantity },
  async run(draft, { id, ...fields }) {
    const repair = mustBeOpen(await draft.need('repair', fields.repairId));
    const { name } = await unarchiveItem(draft, await draft.need('item', fields.itemId, 'itemId'));
    const unmet = { ordered: false, expectedDate: null, arrivedAt: null, arrivedReadAt: null, endedAt: null };
    return recordChange(draft, repair, draft.add('wantedPart', { ...fields, name, ...unmet }, id), 'wanted');
  },
});

export const editWantedPart = defineAction({
  summary: 'Change how many are wanted, or mark them ordered with the day they are expected',
  method: 'PATCH',
  path: '/repairs/:repairId/wanted-parts/:id',
  returns: 'wantedPart',
  input: {
    repairId: field.id,
    id: field.id,
    qty: field.quantity.optional(),
    ordered: z.boolean().optional(),
    expectedDate: field.day.nullable().optional(),
    baseVersion: field.baseVersion,
  },
  async run(draft, input) {
    const { repair, want } = await wantOn(draft, input.repairId, input.id);
    const { qty = want.qty, ordered = want.ordered, expectedDate = want.expectedDate } = input;
    const fields = { qty, ordered, expectedDate };
    if (want.endedAt || matches<'wantedPart'>(want, fields)) return want;
    return recordChange(draft, repair, draft.update('wantedPart', want, fields), ordered ? 'ordered' : 'wanted');
  },
});

export const dropWantedPart = defineAction({
  summary: 'Stop waiting for a part',
  method: 'DELETE',
  path: '/repairs/:repairId/wanted-parts/:id',
  returns: 'wantedPart',
  input: { repairId: field.id, id: field.id },
  async run(draft, { repairId, id }) {
    const { repair, want } = await wantOn(draft, repairId, id);
    return want.endedAt ? want : endWant(draft, repair, want);
  },
});

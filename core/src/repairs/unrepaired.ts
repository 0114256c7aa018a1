import * as z from 'zod';
import { defineAction } from '../actions/action';
import * as field from '../input/fields';
import { UNREPAIRED_REASONS } from '../records/choices';
import { logEvent, mustBeOpen } from './events';
import { closeOpenFindings } from './findings';
import { endHold } from './holds';
import { returnUndamagedParts } from './parts';
import { setCharges } from './price';
import { enterStage } from './status';
import { endWants } from './wanted-parts';

const NO_WARRANTY = { warrantyDays: 0, warrantyUntil: null, underWarranty: false };

export const returnUnrepaired = defineAction({
  summary: 'Make the phone ready to go back unrepaired. The inspection fee is all that is charged',
  method: 'POST',
  path: '/repairs/:repairId/unrepaired',
  returns: 'repair',
  input: {
    repairId: field.id,
    reason: z.enum(UNREPAIRED_REASONS),
    feeCents: field.amount.default(0),
    note: field.text().optional(),
  },
  async run(draft, { repairId, reason, feeCents, note }) {
    const before = mustBeOpen(await draft.need('repair', repairId));
    await endWants(draft, before);
    await returnUndamagedParts(draft, before);
    await closeOpenFindings(draft, before, reason === 'declined' ? 'declined' : 'not_fixable');
    const marked = draft.update('repair', endHold(draft, before), { unrepaired: reason, ...NO_WARRANTY });
    const repair = setCharges(draft, marked, { laborCents: feeCents, discountCents: 0 });
    const detail = { verb: 'unrepaired', unrepaired: reason } as const;
    if (repair.status !== 'ready') return enterStage(draft, repair, 'ready', note, detail);
    logEvent(draft, repair, 'status', { note, detail });
    return repair;
  },
});

export const resumeRepair = defineAction({
  summary: 'Take the unrepaired mark off an open order that is to be repaired after all. Its stage stays',
  method: 'DELETE',
  path: '/repairs/:repairId/unrepaired',
  returns: 'repair',
  input: { repairId: field.id },
  async run(draft, { repairId }) {
    const repair = mustBeOpen(await draft.need('repair', repairId));
    if (!repair.unrepaired) return repair;
    logEvent(draft, repair, 'status', { detail: { verb: 'resumed' } });
    return draft.update('repair', repair, { unrepaired: null, warrantyDays: draft.shop.warrantyDays });
  },
});

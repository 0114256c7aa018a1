import * as z from 'zod';
import { defineAction } from '../actions/action';
import type { Draft } from '../actions/draft';
import * as field from '../input/fields';
import { LIMITS } from '../input/limits';
import { refuse } from '../input/refusal';
import { PAYMENT_METHODS, REPAIR_STATUSES, type OpenStage, type RepairStatus } from '../records/choices';
import type { EventDetail, Repair } from '../records/schemas';
import { cancel, deliver, refuseSecondDelivery } from './closing';
import { logEvent } from './events';
import { endHold, timeOfTurn } from './holds';
import { isOpenStage, moveProblem, msInStage, stageRank } from './stages';

export function enterStage(
  draft: Draft,
  repair: Repair,
  status: RepairStatus,
  note?: string,
  detail?: EventDetail,
): Repair {
  const at = timeOfTurn(draft, repair);
  endHold(draft, repair);
  const waitingFor = (status === 'waiting_parts' && note) || null;
  const moved = draft.update('repair', repair, { status, stageSince: at, waitingFor });
  const left = { from: repair.status as OpenStage, waitedMs: msInStage(repair, at) };
  logEvent(draft, moved, 'status', { note, at, detail: { ...left, ...detail } });
  return moved;
}

/** A repeated move, or one that the order overtook while it waited to be sent. */
function isDoneWith({ context }: Draft, repair: Repair, status: RepairStatus): boolean {
  const isPassed = isOpenStage(status) && stageRank(status) < stageRank(repair.status);
  return status === repair.status || (isPassed && (context.queued === true || context.at < repair.stageSince));
}

export const moveRepair = defineAction({
  summary: 'Move an order forward, deliver it or cancel it. For waiting_parts, the note names the part',
  method: 'POST',
  path: '/repairs/:repairId/status',
  returns: 'repair',
  input: {
    repairId: field.id,
    status: z.enum(REPAIR_STATUSES),
    note: field.text().optional(),
    expectedTotalCents: field.amount.optional(),
    paidCents: field.amount.optional(),
    method: z.enum(PAYMENT_METHODS).optional(),
    tenders: z
      .array(z.strictObject({ method: z.enum(PAYMENT_METHODS), amountCents: field.amount }))
      .max(LIMITS.tenders)
      .optional(),
    abandoned: z.boolean().optional(),
  },
  async run(draft, { repairId, status, note, ...handover }) {
    if (handover.abandoned) await (status === 'cancelled' ? draft.mustBeOwner() : refuse('unknown_field', 'abandoned'));
    const repair = await draft.need('repair', repairId);
    if (status === 'delivered' && repair.status === status) await refuseSecondDelivery(draft, repair);
    // One says that the deposit went back to the customer, and the other that it did not.
    if (status === 'cancelled' && repair.status === status && repair.abandoned !== Boolean(handover.abandoned))
      refuse('order_closed', 'status');
    if (isDoneWith(draft, repair, status)) {
      if (note && note !== repair.waitingFor) logEvent(draft, repair, 'note', { note });
      return repair;
    }
    const problem = moveProblem(repair.status, status);
    if (problem) refuse(problem, 'status');
    if (status === 'delivered') await deliver(draft, repair, handover);
    if (status === 'cancelled') await cancel(draft, repair, handover);
    return enterStage(draft, repair, status, note, handover.abandoned ? { verb: 'abandoned' } : undefined);
  },
});

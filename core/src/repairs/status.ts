import * as z from 'zod';
import { addDebt } from '../customers/dues';
import { defineAction } from '../actions/action';
import type { Draft } from '../actions/draft';
import * as field from '../input/fields';
import { refuse } from '../input/refusal';
import { PAYMENT_METHODS, REPAIR_STATUSES, type OpenStage, type PaymentMethod } from '../records/choices';
import { storedOrder } from '../records/sorting';
import type { Repair } from '../records/schemas';
import { addRepairPayment } from './deposits';
import { logEvent } from './events';
import { returnToStock } from './parts';
import { isOpenStage, moveProblem, msInStage } from './stages';
import { repairTotals } from './totals';

interface Handover {
  expectedTotalCents?: number;
  paidCents?: number;
  method?: PaymentMethod;
}

/** What is left of the balance once this much is paid: a debt to record, or a deposit to give back. */
export function deliveryOutcome(repair: Repair, paidCents: number): { debtCents: number; refundCents: number } {
  const { balanceCents } = repairTotals(repair);
  return { debtCents: Math.max(0, balanceCents - paidCents), refundCents: Math.max(0, -balanceCents) };
}

async function deliver(
  draft: Draft,
  repair: Repair,
  { expectedTotalCents, paidCents, method }: Handover,
): Promise<void> {
  if (expectedTotalCents === undefined) refuse('required', 'expectedTotalCents');
  if (paidCents === undefined) refuse('required', 'paidCents');
  const { totalCents, balanceCents } = repairTotals(repair);
  if (expectedTotalCents !== totalCents) refuse('total_changed', 'expectedTotalCents');
  if (paidCents > Math.max(0, balanceCents)) refuse('overpayment', 'paidCents');
  const { debtCents, refundCents } = deliveryOutcome(repair, paidCents);
  if (paidCents > 0) addRepairPayment(draft, repair, 'delivery', { amountCents: paidCents, method });
  if (refundCents > 0) addRepairPayment(draft, repair, 'refund', { amountCents: -refundCents, method });
  if (debtCents > 0)
    await addDebt(draft, {
      customerId: repair.customerId,
      sourceType: 'repair',
      sourceId: repair.id,
      amountCents: debtCents,
    });
}

async function cancel(draft: Draft, repair: Repair, { method }: Handover): Promise<void> {
  const parts = await draft.find('repairPart', { repairId: repair.id });
  for (const part of parts.sort(storedOrder))
    if (!part.removedAt && !part.damaged) await returnToStock(draft, repair, part);
  if (repair.depositCents > 0) addRepairPayment(draft, repair, 'refund', { amountCents: -repair.depositCents, method });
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
  },
  async run(draft, { repairId, status, note, ...handover }) {
    const repair = await draft.need('repair', repairId);
    if (repair.status === status) {
      // Repeating a move is harmless, unless it would drop money that this delivery says it took.
      if (status === 'delivered' && handover.paidCents) await checkSameHandover(draft, repair, handover.paidCents);
      if (note && note !== repair.waitingFor) logEvent(draft, repair, 'note', { note });
      return repair;
    }
    const problem = moveProblem(repair.status, status);
    if (problem) refuse(problem, 'status');
    if (status === 'delivered') await deliver(draft, repair, handover);
    if (status === 'cancelled') await cancel(draft, repair, handover);

    // A move that was made offline can be older than the stage it ends.
    const at = draft.context.at > repair.stageSince ? draft.context.at : repair.stageSince;
    const closing = isOpenStage(status)
      ? null
      : { closedDay: draft.day, deliveredAt: status === 'delivered' ? draft.context.at : null, hasPasscode: false };
    if (closing && repair.hasPasscode) draft.attachments.passcode = { repairId, note: null };
    const moved = draft.update('repair', repair, {
      status,
      stageSince: at,
      waitingFor: (status === 'waiting_parts' && note) || null,
      ...closing,
    });
    logEvent(draft, moved, 'status', {
      note,
      at,
      detail: { from: repair.status as OpenStage, waitedMs: msInStage(repair, at) },
    });
    return moved;
  },
});

async function checkSameHandover(draft: Draft, repair: Repair, paidCents: number): Promise<void> {
  const [taken] = await draft.find('payment', { targetId: repair.id, kind: 'delivery' });
  if (taken?.amountCents !== paidCents) refuse('order_closed', 'paidCents');
}

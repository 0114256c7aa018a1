import * as z from 'zod';
import { defineAction } from '../actions/action';
import * as field from '../input/fields';
import { LIMITS } from '../input/limits';
import { refuse } from '../input/refusal';
import { withinLimit } from '../money/sums';
import { PAYMENT_METHODS } from '../records/choices';
import type { Debt, Repair } from '../records/schemas';
import { logEvent } from './events';
import { oweOnRepair, refund } from './money';
import { repairTotals, stillOwed } from './totals';

/** Where an adjustment leaves the order. Downwards it lowers the debt first, and the rest is refunded. */
export function adjustmentOutcome(
  repair: Repair,
  debt: Debt | null | undefined,
  amountCents: number,
): { totalCents: number; owedCents: number; refundCents: number } {
  const left = stillOwed(repair, debt) + amountCents;
  return {
    totalCents: repairTotals(repair).totalCents + amountCents,
    owedCents: Math.max(0, left),
    refundCents: Math.max(0, -left),
  };
}

export const adjustRepair = defineAction({
  summary: "Put a delivered order's total right, up or down. It counts on the day it is made",
  method: 'POST',
  path: '/repairs/:repairId/adjustments',
  returns: 'repairAdjustment',
  ownerOnly: true,
  input: {
    repairId: field.id,
    id: field.id,
    amountCents: z
      .int()
      .min(-LIMITS.amount, 'amount_too_big')
      .max(LIMITS.amount, 'amount_too_big')
      .refine((cents) => cents !== 0, 'not_positive'),
    reason: field.requiredText(),
    method: z.enum(PAYMENT_METHODS).optional(),
  },
  async run(draft, { id, repairId, amountCents, reason, method }) {
    const repair = await draft.need('repair', repairId);
    if (repair.status !== 'delivered') refuse('not_delivered', 'status');
    const [debt] = await draft.find('debt', { sourceId: repairId });
    const { totalCents, refundCents } = adjustmentOutcome(repair, debt, amountCents);
    if (withinLimit(totalCents, 'amountCents') < 0) refuse('below_zero', 'amountCents');

    draft.update('repair', repair, { adjustedCents: repair.adjustedCents + amountCents });
    logEvent(draft, repair, 'amount', { amountCents, note: reason, detail: { verb: 'adjusted' } });
    const owedChange = amountCents + refundCents;
    if (owedChange !== 0) await oweOnRepair(draft, repair, owedChange);
    refund(draft, repair, refundCents, method);
    const { technicianId } = repair;
    return draft.add(
      'repairAdjustment',
      { repairId, technicianId, amountCents, reason, refundCents, day: draft.day, ...draft.signature },
      id,
    );
  },
});

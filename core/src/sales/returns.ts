import * as z from 'zod';
import { addPayment } from '../customers/cash';
import { changeDue, duesOfSale, outstanding, spread, type Due } from '../customers/dues';
import { defineAction } from '../actions/action';
import * as field from '../input/fields';
import { LIMITS } from '../input/limits';
import { refuse } from '../input/refusal';
import { cashUnitOf } from '../money/currency';
import { sum } from '../money/sums';
import { PAYMENT_METHODS } from '../records/choices';
import type { InstallmentPlan, Sale, SaleLine } from '../records/schemas';
import { moveStock } from '../stock/movements';
import { interestOn } from './schedule';

export function returnable(line: SaleLine): number {
  return line.qty - line.returnedQty;
}

/** What taking back goods of this value comes to: the interest undone, the cut in what is owed, and the refund. */
export function returnOutcome(
  { sale, plan, dues }: { sale: Sale; plan?: InstallmentPlan | null; dues: readonly Due[] },
  valueCents: number,
  currency: string,
): { interestCents: number; cutCents: number; refundCents: number } {
  const keptBefore = sale.totalCents - sale.returnedCents;
  const interest = (goodsCents: number): number =>
    plan ? interestOn(goodsCents, plan, plan.wholeUnits ? cashUnitOf(currency) : 1) : 0;
  const interestCents = interest(keptBefore) - interest(keptBefore - valueCents);
  const cutCents = Math.min(valueCents + interestCents, sum(dues, outstanding));
  return { interestCents, cutCents, refundCents: valueCents + interestCents - cutCents };
}

export const returnSale = defineAction({
  summary: 'Take goods back. What is owed on the sale falls first, and the rest is refunded',
  method: 'POST',
  path: '/sales/:saleId/returns',
  returns: 'saleReturn',
  input: {
    saleId: field.id,
    id: field.id,
    lines: z
      .array(z.strictObject({ saleLineId: field.id, qty: field.quantity }))
      .min(1, 'required')
      .max(LIMITS.cartLines),
    method: z.enum(PAYMENT_METHODS).optional(),
  },
  async run(draft, { saleId, id, lines, method }) {
    const sale = await draft.need('sale', saleId);
    let [valueCents, costCents] = [0, 0];
    for (const [index, { saleLineId, qty }] of lines.entries()) {
      const line = await draft.need('saleLine', saleLineId, `lines.${index}.saleLineId`);
      if (line.saleId !== saleId) refuse('not_found', `lines.${index}.saleLineId`);
      if (qty > returnable(line)) refuse('return_too_many', `lines.${index}.qty`, { left: returnable(line) });
      draft.update('saleLine', line, { returnedQty: line.returnedQty + qty });
      await moveStock(
        draft,
        { itemId: line.itemId, type: 'return', qtyDelta: qty, refId: saleId },
        `lines.${index}.qty`,
      );
      valueCents += qty * line.unitPriceCents;
      costCents += qty * line.unitCostCents;
    }
    draft.update('sale', sale, { returnedCents: sale.returnedCents + valueCents });

    const [plan] = await draft.find('installmentPlan', { saleId });
    const dues = await duesOfSale(draft, saleId);
    const { interestCents, cutCents, refundCents } = returnOutcome(
      { sale, plan, dues },
      valueCents,
      draft.shop.currency,
    );
    for (const { due, cents } of spread(cutCents, dues.reverse()))
      await changeDue(draft, due, { amountCents: due.amountCents - cents });
    if (refundCents > 0) {
      addPayment(draft, {
        customerId: sale.customerId,
        kind: 'refund',
        targetType: 'sale',
        targetId: saleId,
        amountCents: -refundCents,
        method,
      });
    }
    return draft.add(
      'saleReturn',
      { saleId, lines, valueCents, costCents, interestCents, refundCents, day: draft.day, ...draft.signature },
      id,
    );
  },
});

import * as z from 'zod';
import { addPayment } from '../customers/cash';
import { changeDue, duesOfSale, spread } from '../customers/dues';
import { defineAction } from '../actions/action';
import * as field from '../input/fields';
import { LIMITS } from '../input/limits';
import { refuse } from '../input/refusal';
import { sum } from '../money/sums';
import type { SaleLine } from '../records/schemas';
import { moveStock } from '../stock/movements';
import { interestOn } from './schedule';

export function returnable(line: SaleLine): number {
  return line.qty - line.returnedQty;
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
  },
  async run(draft, { saleId, id, lines }) {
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
    const keptBefore = sale.totalCents - sale.returnedCents;
    const interestCents = plan ? interestOn(keptBefore, plan) - interestOn(keptBefore - valueCents, plan) : 0;
    const cuts = spread(valueCents + interestCents, (await duesOfSale(draft, saleId)).reverse());
    for (const { due, cents } of cuts) await changeDue(draft, due, { amountCents: due.amountCents - cents });

    const refundCents = valueCents + interestCents - sum(cuts, ({ cents }) => cents);
    if (refundCents > 0) {
      addPayment(draft, {
        customerId: sale.customerId,
        kind: 'refund',
        targetType: 'sale',
        targetId: saleId,
        amountCents: -refundCents,
      });
    }
    return draft.add(
      'saleReturn',
      { saleId, lines, valueCents, costCents, interestCents, refundCents, day: draft.day, ...draft.signature },
      id,
    );
  },
});

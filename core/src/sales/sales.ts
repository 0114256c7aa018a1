import * as z from 'zod';
import { addPayment } from '../customers/cash';
import { markCustomerSeen } from '../customers/customers';
import { addDebt, changeOwed } from '../customers/dues';
import { defineAction } from '../actions/action';
import type { Draft } from '../actions/draft';
import * as field from '../input/fields';
import { LIMITS } from '../input/limits';
import { refuse } from '../input/refusal';
import { cashUnitOf } from '../money/currency';
import { sum, withinLimit } from '../money/sums';
import { PAY_TYPES, PAYMENT_METHODS } from '../records/choices';
import type { Sale, SaleLine } from '../records/schemas';
import { moveStock } from '../stock/movements';
import { planTerms, scheduleFor, type PlanTerms } from './schedule';

export function linesTotal(lines: readonly Pick<SaleLine, 'qty' | 'unitPriceCents'>[]): number {
  return sum(lines, (line) => line.qty * line.unitPriceCents);
}

async function openPlan(draft: Draft, sale: Sale, customerId: string, terms: PlanTerms): Promise<void> {
  const { currency } = draft.shop;
  const { financedCents, interestCents, payments } = scheduleFor(sale.totalCents, terms, sale.day, currency);
  const owner = { saleId: sale.id, customerId };
  const plan = draft.add('installmentPlan', {
    ...owner,
    ...terms,
    firstDue: payments[0]?.dueDate ?? sale.day,
    wholeUnits: cashUnitOf(currency) > 1,
  });
  for (const payment of payments) {
    const status = payment.amountCents > 0 ? 'due' : 'paid';
    draft.add('installment', {
      ...owner,
      planId: plan.id,
      ...payment,
      paidCents: 0,
      status,
      dueReadAt: null,
      overdueReadAt: null,
    });
  }
  draft.update('sale', sale, { interestCents });
  await changeOwed(draft, customerId, financedCents + interestCents);
}

export const createSale = defineAction({
  summary: 'Sell items for cash, on debt or by installments',
  method: 'POST',
  path: '/sales',
  returns: 'sale',
  input: {
    id: field.id,
    customerId: field.id.nullable().optional(),
    payType: z.enum(PAY_TYPES),
    method: z.enum(PAYMENT_METHODS).optional(),
    lines: z
      .array(
        z.strictObject({
          id: field.id,
          itemId: field.id,
          qty: field.quantity,
          unitPriceCents: field.amount.optional(),
        }),
      )
      .min(1, 'required')
      .max(LIMITS.cartLines),
    plan: planTerms.optional(),
  },
  async run(draft, { id, customerId: named, payType, method = 'cash', lines: cart, plan }) {
    const customerId = named ? (await markCustomerSeen(draft, named)).id : null;
    if (!customerId && payType !== 'cash') refuse('customer_required', 'customerId');
    if ((payType === 'installment') !== Boolean(plan)) refuse(plan ? 'unknown_field' : 'required', 'plan');

    const lines: SaleLine[] = [];
    for (const [index, { id: lineId, itemId, qty, unitPriceCents }] of cart.entries()) {
      const { name, priceCents, costCents } = await draft.need('item', itemId, `lines.${index}.itemId`);
      await moveStock(draft, { itemId, type: 'sale', qtyDelta: -qty, refId: id }, `lines.${index}.qty`);
      const prices = { unitPriceCents: unitPriceCents ?? priceCents, unitCostCents: costCents };
      lines.push(
        draft.add('saleLine', { saleId: id, customerId, itemId, name, qty, ...prices, returnedQty: 0 }, lineId),
      );
    }
    const totalCents = withinLimit(linesTotal(lines), 'lines');
    const costCents = withinLimit(
      sum(lines, (line) => line.qty * line.unitCostCents),
      'lines',
    );
    const summary =
      lines
        .slice(0, 3)
        .map((line) => line.name)
        .join(' · ') + (lines.length > 3 ? ' …' : '');
    const amountCents = payType === 'cash' ? totalCents : (plan?.downCents ?? 0);
    const sale = draft.add(
      'sale',
      {
        customerId,
        payType,
        method: amountCents > 0 ? method : null,
        summary,
        totalCents,
        costCents,
        interestCents: 0,
        returnedCents: 0,
        day: draft.day,
        ...draft.signature,
      },
      id,
    );

    if (customerId && plan) await openPlan(draft, sale, customerId, plan);
    if (customerId && payType === 'debt' && totalCents > 0) {
      await addDebt(draft, { customerId, sourceType: 'sale', sourceId: id, amountCents: totalCents });
    }
    if (amountCents > 0)
      addPayment(draft, {
        customerId,
        kind: plan ? 'down' : 'sale',
        targetType: 'sale',
        targetId: id,
        amountCents,
        method,
      });
    return sale;
  },
});

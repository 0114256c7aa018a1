import * as z from 'zod';
import { defineAction } from '../actions/action';
import type { Draft } from '../actions/draft';
import { addPayment } from '../customers/cash';
import { keptCustomer } from '../customers/customers';
import { changeDue, duesOfSale, dueType, oldestDueFirst, outstanding, spread, type Due } from '../customers/dues';
import * as field from '../input/fields';
import { refuse } from '../input/refusal';
import { sum } from '../money/sums';
import { PAYMENT_METHODS, PAYMENT_TARGETS } from '../records/choices';
import type { Payment, Repair } from '../records/schemas';
import { logPayment, takeDeposit, voidRepairPayment, type MoneyLine } from '../repairs/money';
import { isOpen } from '../repairs/stages';

type Target = { type: Exclude<Payment['targetType'], 'repair'>; id: string } | null;

async function payableDues(draft: Draft, customerId: string, target: Target): Promise<Due[]> {
  if (!target) {
    const unpaid = { customerId, status: 'due' } as const;
    return [...(await draft.find('debt', unpaid)), ...(await draft.find('installment', unpaid))].sort(oldestDueFirst);
  }
  const record = await draft.need(target.type, target.id, 'targetId');
  if (record.customerId !== customerId) refuse('not_found', 'targetId');
  return 'payType' in record ? duesOfSale(draft, record.id) : [record];
}

/** Puts a payment's share on a due, or takes it off again once the payment is void. */
async function payDue(draft: Draft, due: Due, payment: Payment, shareCents: number): Promise<void> {
  await changeDue(draft, due, { paidCents: due.paidCents + (payment.voidedAt ? -shareCents : shareCents) });
  if ('sourceType' in due && due.sourceType === 'repair' && due.sourceId)
    logPayment(draft, await draft.need('repair', due.sourceId), payment, shareCents);
}

export const recordPayment = defineAction({
  summary: 'Take a payment. Without a target it settles the oldest due first; on a repair it tops up the deposit',
  method: 'POST',
  path: '/payments',
  returns: 'payment',
  input: {
    id: field.id,
    customerId: field.id,
    amountCents: field.positiveAmount,
    method: z.enum(PAYMENT_METHODS).default('cash'),
    targetType: z.enum(PAYMENT_TARGETS).optional(),
    targetId: field.id.optional(),
    at: field.time.optional(),
  },
  async run(draft, { customerId: named, targetType, targetId, ...taken }) {
    if (!targetType !== !targetId) refuse('required', targetType ? 'targetId' : 'targetType');
    const payment = { ...taken, at: taken.at && taken.at < draft.context.at ? taken.at : draft.context.at };
    const { id: customerId } = await keptCustomer(draft, named, 'customerId');
    if (targetType === 'repair') {
      const repair = await draft.need('repair', targetId ?? '', 'targetId');
      return repair.customerId === customerId ? takeDeposit(draft, repair, payment) : refuse('not_found', 'targetId');
    }
    const dues = await payableDues(
      draft,
      customerId,
      targetType && targetId ? { type: targetType, id: targetId } : null,
    );
    const shares = spread(payment.amountCents, dues);
    const [first] = shares;
    if (!first || payment.amountCents > sum(dues, outstanding)) refuse('overpayment', 'amountCents');
    const allocations = shares.map(({ due, cents }) => ({ type: dueType(due), id: due.id, amountCents: cents }));
    const settlement = addPayment(draft, {
      ...payment,
      customerId,
      kind: 'settlement',
      targetType: dueType(first.due),
      targetId: first.due.id,
      allocations,
    });
    for (const { due, cents } of shares) await payDue(draft, due, settlement, cents);
    return settlement;
  },
});

export function isVoidable(payment: Payment): boolean {
  return !payment.voidedAt && ['settlement', 'deposit', 'delivery'].includes(payment.kind);
}

/** Whether it can be voided from its order. A later payment may cover other debts, so that is done from the customer. */
export function isVoidableOn(repair: Repair, { kind, voidedAt }: MoneyLine): boolean {
  return !voidedAt && (kind === 'delivery' || (kind === 'deposit' && isOpen(repair)));
}

export const voidPayment = defineAction({
  summary: 'Void a wrong payment. The record stays, and the amount is owed again',
  method: 'DELETE',
  path: '/payments/:id',
  returns: 'payment',
  ownerOnly: true,
  input: { id: field.id },
  async run(draft, { id }) {
    const payment = await draft.need('payment', id);
    if (payment.voidedAt) return payment;
    if (!isVoidable(payment)) refuse('cannot_void', 'id');
    const voided = draft.update('payment', payment, { voidedAt: draft.context.at });
    if (payment.targetType === 'repair') await voidRepairPayment(draft, voided);
    for (const { type, id: dueId, amountCents } of payment.allocations)
      await payDue(draft, await draft.need(type, dueId), voided, amountCents);
    return voided;
  },
});

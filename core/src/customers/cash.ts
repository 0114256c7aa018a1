import type { Draft } from '../actions/draft';
import type { PaymentMethod } from '../records/choices';
import type { Payment } from '../records/schemas';
import { dayOf } from '../time/days';

type Required = 'customerId' | 'kind' | 'targetType' | 'targetId' | 'amountCents';
export type PaymentFields = Pick<Payment, Required> & Partial<Pick<Payment, 'id' | 'method' | 'at' | 'allocations'>>;

/** Records money taken, or given back if the amount is negative. */
export function addPayment(
  draft: Draft,
  { id, method = 'cash', at = draft.context.at, allocations = [], ...fields }: PaymentFields,
): Payment {
  const day = dayOf(at, draft.shop.timeZone);
  return draft.add('payment', { ...fields, method, allocations, ...draft.signature, day, at, voidedAt: null }, id);
}

/** The ways to offer a refund: those that the money came in by, the largest first, and cash. */
export function refundMethods(
  payments: readonly Pick<Payment, 'amountCents' | 'method' | 'voidedAt'>[],
): [PaymentMethod, ...PaymentMethod[]] {
  const taken = payments.filter(({ amountCents, voidedAt }) => amountCents > 0 && !voidedAt);
  const methods = taken.sort((a, b) => b.amountCents - a.amountCents).map(({ method }) => method);
  return [...new Set([...methods, 'cash'])] as [PaymentMethod];
}

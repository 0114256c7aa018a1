import type { Draft } from '../actions/draft';
import type { Payment } from '../records/schemas';

type Required = 'customerId' | 'kind' | 'targetType' | 'targetId' | 'amountCents';
export type PaymentFields = Pick<Payment, Required> & Partial<Pick<Payment, 'id' | 'method' | 'at' | 'allocations'>>;

/** Records money taken, or given back if the amount is negative. */
export function addPayment(
  draft: Draft,
  { id, method = 'cash', at = draft.context.at, allocations = [], ...fields }: PaymentFields,
): Payment {
  return draft.add('payment', { ...fields, method, allocations, ...draft.signature, at, voidedAt: null }, id);
}

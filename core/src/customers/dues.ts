import type { Draft } from '../actions/draft';
import { withinLimit } from '../money/sums';
import { compareText, oldestFirst } from '../records/sorting';
import type { Customer, Debt, Installment } from '../records/schemas';
import { markCustomerSeen } from './customers';

/** Something a customer has to pay. */
export type Due = Debt | Installment;

export function dueType(due: Due): 'debt' | 'installment' {
  return 'planId' in due ? 'installment' : 'debt';
}

export function outstanding(due: Due): number {
  return due.status === 'voided' ? 0 : due.amountCents - due.paidCents;
}

/** Voided, or cut to nothing by a return or an adjustment. */
export function isCancelledDue(due: Due): boolean {
  return due.status === 'voided' || due.amountCents === 0;
}

export function oldestDueFirst(a: Due, b: Due): number {
  return compareText(a.dueDate, b.dueDate) || oldestFirst(a, b);
}

export function installmentStatusOn(installment: Installment, today: string): Installment['status'] {
  if (installment.status === 'paid') return 'paid';
  return installment.dueDate < today ? 'overdue' : 'due';
}

/** Keeps the customer's balance equal to the sum of their dues. */
export async function changeOwed(draft: Draft, customerId: string, byCents: number): Promise<Customer> {
  const customer = await markCustomerSeen(draft, customerId);
  return draft.update('customer', customer, { owedCents: withinLimit(customer.owedCents + byCents, 'amountCents') });
}

export async function changeDue(
  draft: Draft,
  due: Due,
  fields: Partial<Pick<Due, 'amountCents' | 'paidCents'>>,
): Promise<void> {
  const left = outstanding({ ...due, ...fields });
  draft.update(dueType(due), due, { ...fields, status: left > 0 ? 'due' : 'paid' });
  await changeOwed(draft, due.customerId, left - outstanding(due));
}

type DebtFields = Pick<Debt, 'customerId' | 'sourceType' | 'sourceId' | 'amountCents'> & Partial<Pick<Debt, 'note'>>;

export async function addDebt(draft: Draft, fields: DebtFields, id?: string): Promise<Debt> {
  const customer = await changeOwed(draft, fields.customerId, fields.amountCents);
  return draft.add(
    'debt',
    { ...fields, customerId: customer.id, note: fields.note ?? null, dueDate: draft.day, paidCents: 0, status: 'due' },
    id,
  );
}

export async function duesOfSale(draft: Draft, saleId: string): Promise<Due[]> {
  return [...(await draft.find('debt', { sourceId: saleId })), ...(await draft.find('installment', { saleId }))].sort(
    oldestDueFirst,
  );
}

/** Spreads an amount over dues in the order given, up to what is outstanding on each. */
export function spread(amountCents: number, dues: readonly Due[]): { due: Due; cents: number }[] {
  let left = amountCents;
  return dues.flatMap((due) => {
    const cents = Math.min(left, outstanding(due));
    left -= cents;
    return cents > 0 ? [{ due, cents }] : [];
  });
}

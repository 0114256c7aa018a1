import { amountText, PAYMENT_METHODS, sum, type ActionInput, type PaymentMethod } from '@repair-shop/core';
import { TypedAmounts } from '../../../hooks/useWriteForm';

export interface HandoverValues {
  /** Null until something is typed: the whole balance, whatever that becomes. */
  paidCents: string | null;
  method: PaymentMethod;
  /** What is paid by each method, when the payment is split. */
  tenders: Partial<Record<PaymentMethod, string>> | null;
  refundMethod: PaymentMethod;
  note: string;
}

type Delivery = Pick<ActionInput<'moveRepair'>, 'paidCents' | 'method' | 'tenders' | 'note'>;

/** The form as it was filled in for a delivery that the server has refused. */
export function handoverValuesOf(
  { paidCents = 0, method = 'cash', tenders, note = '' }: Delivery,
  currency: string,
): HandoverValues {
  const split = tenders?.map((tender) => [tender.method, amountText(tender.amountCents, currency)] as const);
  return {
    paidCents: amountText(paidCents, currency),
    method,
    tenders: split ? Object.fromEntries(split) : null,
    refundMethod: method,
    note,
  };
}

export function handoverPayment(
  values: HandoverValues,
  balanceCents: number,
  typed: TypedAmounts,
): Delivery & { paidCents: number } {
  const { paidCents, method, tenders: split } = values;
  if (balanceCents <= 0) return { paidCents: 0, method: values.refundMethod };
  if (!split)
    return { paidCents: paidCents === null ? balanceCents : typed.amountOrZero(paidCents, 'paidCents'), method };
  const tenders = PAYMENT_METHODS.map((by) => ({
    method: by,
    amountCents: typed.amountOrZero(split[by] ?? '', `tenders.${by}`),
  })).filter(({ amountCents }) => amountCents > 0);
  return { paidCents: sum(tenders, ({ amountCents }) => amountCents), tenders };
}

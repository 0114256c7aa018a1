import type { Draft } from '../actions/draft';
import { addPayment, type PaymentFields } from '../customers/cash';
import { addDebt, changeDue } from '../customers/dues';
import { refuse } from '../input/refusal';
import { withinLimit } from '../money/sums';
import type { Payment, Repair, RepairEvent } from '../records/schemas';
import { compareText } from '../records/sorting';
import { logEvent, mustBeOpen } from './events';
import { isOpen } from './stages';

type Taken = Pick<PaymentFields, 'id' | 'amountCents' | 'method' | 'at'>;

/** `shareCents` is the part of the payment that concerns this order. */
export function logPayment(draft: Draft, repair: Repair, payment: Payment, shareCents = payment.amountCents): void {
  const standing = payment.kind === 'deposit' ? 'deposit' : payment.kind === 'refund' ? 'refunded' : 'paid';
  logEvent(draft, repair, 'amount', {
    amountCents: Math.abs(shareCents),
    detail: { verb: payment.voidedAt ? 'voided' : standing, method: payment.method, refId: payment.id },
  });
}

export function addRepairPayment(draft: Draft, repair: Repair, kind: Payment['kind'], taken: Taken): Payment {
  const target = { customerId: repair.customerId, targetType: 'repair', targetId: repair.id } as const;
  const payment = addPayment(draft, { ...taken, ...target, kind });
  logPayment(draft, repair, payment);
  return payment;
}

export function refund(draft: Draft, repair: Repair, cents: number, method?: Payment['method']): void {
  if (cents > 0) addRepairPayment(draft, repair, 'refund', { amountCents: -cents, method });
}

export function takeDeposit(draft: Draft, repair: Repair, taken: Taken): Payment {
  mustBeOpen(repair, 'targetId');
  draft.update('repair', repair, { depositCents: withinLimit(repair.depositCents + taken.amountCents, 'amountCents') });
  return addRepairPayment(draft, repair, 'deposit', taken);
}

/** Raises or lowers what is owed on an order, which has one debt however often that changes. */
export async function oweOnRepair(draft: Draft, { id, customerId }: Repair, amountCents: number): Promise<void> {
  const [debt] = await draft.find('debt', { sourceId: id });
  if (debt) await changeDue(draft, debt, { amountCents: debt.amountCents + amountCents });
  else await addDebt(draft, { customerId, sourceType: 'repair', sourceId: id, amountCents });
}

export async function voidRepairPayment(draft: Draft, payment: Payment): Promise<void> {
  const repair = await draft.need('repair', payment.targetId);
  if (payment.kind === 'delivery') await oweOnRepair(draft, repair, payment.amountCents);
  else if (isOpen(repair)) draft.update('repair', repair, { depositCents: repair.depositCents - payment.amountCents });
  else refuse('cannot_void', 'id');
  logPayment(draft, repair, payment);
}

export type MoneyLine = Pick<Payment, 'id' | 'kind' | 'amountCents' | 'method' | 'byMemberId' | 'at' | 'voidedAt'>;

/**
 * All the money that has passed over an order, oldest first. A later payment may settle several of the customer's
 * debts, so this order's share of it is read from the timeline.
 */
export function moneyLines(repair: Repair, payments: readonly Payment[], events: readonly RepairEvent[]): MoneyLine[] {
  const lines: MoneyLine[] = payments.filter(({ targetId }) => targetId === repair.id);
  for (const { detail, amountCents, byMemberId, at } of events) {
    const { verb, refId: id, method } = detail ?? {};
    if (verb !== 'paid' || !id || !method || lines.some((line) => line.id === id)) continue;
    const voiding = events.find((event) => event.detail?.verb === 'voided' && event.detail.refId === id);
    lines.push({
      id,
      kind: 'settlement',
      amountCents: amountCents ?? 0,
      method,
      byMemberId,
      at,
      voidedAt: voiding?.at ?? null,
    });
  }
  return lines.sort((a, b) => compareText(a.at, b.at));
}

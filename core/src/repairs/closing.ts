import type { Draft } from '../actions/draft';
import { refuse } from '../input/refusal';
import { formatMoney } from '../money/currency';
import { sum } from '../money/sums';
import type { PaymentMethod } from '../records/choices';
import type { Repair } from '../records/schemas';
import { addRepairPayment, oweOnRepair, refund } from './money';
import { returnUndamagedParts } from './parts';
import { repairTotals } from './totals';
import { endWants } from './wanted-parts';
import { warrantyEnd } from './warranty';

export interface Tender {
  method: PaymentMethod;
  amountCents: number;
}

interface Handover {
  expectedTotalCents?: number;
  paidCents?: number;
  method?: PaymentMethod;
  tenders?: Tender[];
  abandoned?: boolean;
}

/** What is left of the balance once this much is paid: a debt to record, or a deposit to give back. */
export function deliveryOutcome(repair: Repair, paidCents: number): { debtCents: number; refundCents: number } {
  const { balanceCents } = repairTotals(repair);
  return { debtCents: Math.max(0, balanceCents - paidCents), refundCents: Math.max(0, -balanceCents) };
}

export async function refuseSecondDelivery(draft: Draft, repair: Repair): Promise<never> {
  const [handover] = await draft.find('repairEvent', { repairId: repair.id, kind: 'status', status: 'delivered' });
  const { name } = await draft.need('member', handover?.byMemberId ?? refuse('order_closed', 'status'));
  const payments = await draft.find('payment', { targetId: repair.id, kind: 'delivery', voidedAt: null });
  const takenCents = sum(payments, ({ amountCents }) => amountCents);
  return refuse('already_delivered', 'status', {
    name,
    taken: formatMoney(takenCents, draft.shop.currency),
    takenCents,
  });
}

async function close(draft: Draft, repair: Repair, fields: Partial<Repair>): Promise<void> {
  await endWants(draft, repair);
  if (repair.hasPasscode) draft.attachments.passcode = { repairId: repair.id, note: null };
  draft.update('repair', repair, { ...fields, closedDay: draft.day, hasPasscode: false });
}

export async function deliver(draft: Draft, repair: Repair, handover: Handover): Promise<void> {
  const { expectedTotalCents, paidCents, method = 'cash' } = handover;
  if (repair.hold) refuse('on_hold', 'status');
  if (expectedTotalCents === undefined) refuse('required', 'expectedTotalCents');
  if (paidCents === undefined) refuse('required', 'paidCents');
  const { totalCents, balanceCents } = repairTotals(repair);
  if (expectedTotalCents !== totalCents) refuse('total_changed', 'expectedTotalCents');
  if (paidCents > Math.max(0, balanceCents)) refuse('overpayment', 'paidCents');
  const { tenders = [{ method, amountCents: paidCents }] } = handover;
  if (sum(tenders, ({ amountCents }) => amountCents) !== paidCents) refuse('tenders_differ', 'tenders');

  const { debtCents, refundCents } = deliveryOutcome(repair, paidCents);
  for (const tender of tenders) if (tender.amountCents > 0) addRepairPayment(draft, repair, 'delivery', tender);
  refund(draft, repair, refundCents, method);
  if (debtCents > 0) await oweOnRepair(draft, repair, debtCents);
  await close(draft, repair, { deliveredAt: draft.context.at, warrantyUntil: warrantyEnd(repair, draft.day) });
}

/** An abandoned phone keeps its parts, and the shop keeps its deposit. */
export async function cancel(draft: Draft, repair: Repair, { method, abandoned = false }: Handover): Promise<void> {
  if (abandoned && repair.status !== 'ready') refuse('not_collectable', 'abandoned');
  await close(draft, repair, { abandoned, warrantyUntil: null });
  if (abandoned) return;
  await returnUndamagedParts(draft, repair);
  refund(draft, repair, repair.depositCents, method);
}

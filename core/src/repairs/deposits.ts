import { addPayment, type PaymentFields } from '../customers/cash';
import type { Draft } from '../actions/draft';
import { refuse } from '../input/refusal';
import { withinLimit } from '../money/sums';
import type { Payment, Repair } from '../records/schemas';
import { logEvent, mustBeOpen } from './events';
import { isOpen } from './stages';

type Taken = Pick<PaymentFields, 'id' | 'amountCents' | 'method' | 'at'>;

export function addRepairPayment(draft: Draft, repair: Repair, kind: Payment['kind'], taken: Taken): Payment {
  return addPayment(draft, {
    ...taken,
    kind,
    customerId: repair.customerId,
    targetType: 'repair',
    targetId: repair.id,
  });
}

export function takeDeposit(draft: Draft, repair: Repair, taken: Taken): Payment {
  const { amountCents } = taken;
  mustBeOpen(repair, 'targetId');
  draft.update('repair', repair, { depositCents: withinLimit(repair.depositCents + amountCents, 'amountCents') });
  logEvent(draft, repair, 'amount', { amountCents, detail: { verb: 'deposit' } });
  return addRepairPayment(draft, repair, 'deposit', taken);
}

export async function voidDeposit(draft: Draft, { targetId, amountCents }: Payment): Promise<void> {
  const repair = await draft.need('repair', targetId);
  if (!isOpen(repair)) refuse('cannot_void', 'id');
  draft.update('repair', repair, { depositCents: repair.depositCents - amountCents });
  logEvent(draft, repair, 'amount', { amountCents, detail: { verb: 'voided' } });
}

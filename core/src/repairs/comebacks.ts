import type { Draft } from '../actions/draft';
import { refuse } from '../input/refusal';
import type { Repair } from '../records/schemas';
import { logEvent } from './events';
import { repriceParts } from './parts';
import { setCharges } from './price';
import { isCovered } from './warranty';

/** Links a new order to the delivered one that it follows, and gives the fields that this decides. */
export async function linkComeback(
  draft: Draft,
  repairId: string,
  firstId: string,
  wantsCover: boolean | undefined,
): Promise<Partial<Repair>> {
  const first = await draft.need('repair', firstId, 'comebackOf');
  if (first.status !== 'delivered') refuse('not_delivered', 'comebackOf');
  const coveredUntil = isCovered(first, draft.day) ? first.warrantyUntil : null;
  if (wantsCover && !coveredUntil) refuse('warranty_ended', 'underWarranty');
  logEvent(draft, first, 'note', { detail: { verb: 'came_back', refId: repairId } });
  const link = { comebackOf: firstId, comeback: { day: draft.day, technicianId: first.technicianId, coveredUntil } };
  const isFree = coveredUntil !== null && wantsCover !== false;
  return isFree ? { ...link, underWarranty: true, warrantyUntil: coveredUntil, laborCents: 0 } : link;
}

/** Brings an order's prices and warranty into line once `underWarranty` has been changed. */
export async function applyCover(draft: Draft, repair: Repair): Promise<void> {
  const warrantyUntil = repair.underWarranty
    ? (repair.comeback?.coveredUntil ?? refuse('warranty_ended', 'underWarranty'))
    : null;
  if (repair.underWarranty) setCharges(draft, repair, { laborCents: 0, discountCents: 0 });
  draft.update('repair', repair, { warrantyUntil });
  await repriceParts(draft, repair);
}

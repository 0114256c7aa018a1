import type { Repair } from '../records/schemas';
import { addDays } from '../time/days';

/** The last day of cover for an order delivered on this day. A free comeback keeps the first order's. */
export function warrantyEnd(repair: Repair, deliveryDay: string): string | null {
  if (repair.underWarranty) return repair.warrantyUntil;
  return repair.warrantyDays > 0 && !repair.unrepaired ? addDays(deliveryDay, repair.warrantyDays) : null;
}

export function isCovered({ status, warrantyUntil }: Repair, day: string): boolean {
  return status === 'delivered' && warrantyUntil !== null && day <= warrantyUntil;
}

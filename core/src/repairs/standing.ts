import type { RepairStatus } from '../records/choices';
import type { Debt, Repair } from '../records/schemas';
import { isUnpriced, proposedPrice } from './price';
import { isCollectable, isOpen, likelyNext, uncollectedSince } from './stages';
import { billOf, stillOwed } from './totals';

/** The move that an order's main button makes. A Ready order on hold has to be marked ready again. */
export function nextMove({ status, hold }: Repair): RepairStatus | null {
  return status === 'ready' && hold ? 'ready' : likelyNext(status);
}

/** Since when the order has been in its stage, or has waited to be collected. */
export function waitingSince(repair: Repair): string {
  return uncollectedSince(repair) ?? repair.stageSince;
}

/** Whether the customer has been contacted since the phone became ready. */
export function isToldReady(repair: Repair): boolean {
  return isCollectable(repair) && (repair.lastContactAt ?? '') >= waitingSince(repair);
}

export interface Balance {
  kind: 'balance' | 'expectedBalance' | 'stillOwed' | 'toRefund' | 'depositLeft' | 'depositKept' | 'depositRefunded';
  /** Null while the order has no price. */
  cents: number | null;
}

/** The one figure that says where an order's money stands, and what kind of figure it is. */
export function balanceOf(repair: Repair, debt: Debt | undefined): Balance {
  if (repair.status === 'cancelled' && repair.depositCents > 0)
    return { kind: repair.abandoned ? 'depositKept' : 'depositRefunded', cents: repair.depositCents };
  if (isUnpriced(repair)) return { kind: 'balance', cents: null };
  const owed = stillOwed(repair, debt);
  if (owed < 0) return { kind: isCollectable(repair) ? 'toRefund' : 'depositLeft', cents: -owed };
  return { kind: isOpen(repair) ? 'balance' : 'stillOwed', cents: owed };
}

/** As `balanceOf`, but until the price is settled it goes by the price that the customer was told. */
export function likelyBalance(repair: Repair, debt: Debt | undefined): Balance {
  const price = proposedPrice(repair);
  const isUnsettled = isOpen(repair) && !isCollectable(repair) && price !== billOf(repair);
  const cents = price - repair.depositCents;
  return isUnsettled && cents >= 0 ? { kind: 'expectedBalance', cents } : balanceOf(repair, debt);
}

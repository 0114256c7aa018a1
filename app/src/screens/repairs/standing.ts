import {
  addDays,
  isCollectable,
  isOpen,
  isUnpriced,
  likelyNext,
  stillOwed,
  uncollectedSince,
  type Debt,
  type Repair,
  type RepairStatus,
} from '@repair-shop/core';
import { formatDay, formatSpan, latin } from '../../i18n/format';
import { t } from '../../i18n/index';

const LONGEST_FAULT_SHOWN = 80;
export const QUOTE_TONES = { waiting: 'warn', agreed: 'success', declined: 'danger' } as const;

/** The move that an order's main button makes. A Ready order on hold has to be marked ready again. */
export function nextMove({ status, hold }: Repair): RepairStatus | null {
  return status === 'ready' && hold ? 'ready' : likelyNext(status);
}

export function statusText({ status, abandoned }: Repair): string {
  return t(abandoned ? 'abandoned' : `status.${status}`);
}

export function contactText({ lastContactAt }: Repair, now: string, style: 'short' | 'long'): string {
  if (!lastContactAt) return t('notContacted');
  return t('contactedAgo', { time: formatSpan(msSince(lastContactAt, now), style) });
}

function msSince(at: string, now: string): number {
  return Math.max(0, Date.parse(now) - Date.parse(at));
}

/** How long the order has been in its stage, or has waited to be collected. */
export function msWaiting(repair: Repair, now: string): number {
  return msSince(uncollectedSince(repair) ?? repair.stageSince, now);
}

/** The promise, for as long as it can still be missed. */
export function promiseText(repair: Repair, today: string): string | null {
  const { promisedDate: day, promisedTime: time } = repair;
  if (!day || !isOpen(repair) || isCollectable(repair)) return null;
  const dayName = day === today ? t('promise.0') : day === addDays(today, 1) ? t('promise.1') : formatDay(day);
  return t('promisedBy', { when: time ? `${dayName} ${latin(time)}` : dayName });
}

export interface Balance {
  label: 'balance' | 'stillOwed' | 'toRefund' | 'depositLeft' | 'depositKept' | 'depositRefunded';
  /** Null while the order has no price. */
  cents: number | null;
}

/** The one figure that says where an order's money stands, and what to call it. */
export function balanceOf(repair: Repair, debt: Debt | undefined): Balance {
  if (repair.status === 'cancelled' && repair.depositCents > 0)
    return { label: repair.abandoned ? 'depositKept' : 'depositRefunded', cents: repair.depositCents };
  if (isUnpriced(repair)) return { label: 'balance', cents: null };
  const owed = stillOwed(repair, debt);
  if (owed < 0) return { label: isCollectable(repair) ? 'toRefund' : 'depositLeft', cents: -owed };
  return { label: isOpen(repair) ? 'balance' : 'stillOwed', cents: owed };
}

/** Cut short, so that a long story leaves the balance in view. */
export function shortFault({ reportedFault }: Repair): string {
  const letters = [...reportedFault];
  return letters.length > LONGEST_FAULT_SHOWN ? `${letters.slice(0, LONGEST_FAULT_SHOWN).join('')}…` : reportedFault;
}

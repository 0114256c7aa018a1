import { addDays, isCollectable, isOpen, waitingSince, type Repair } from '@repair-shop/core';
import { formatDay, formatSpan, latin } from '../../i18n/format';
import { t } from '../../i18n/index';

const LONGEST_FAULT_SHOWN = 80;
export const QUOTE_TONES = { waiting: 'warn', agreed: 'success', declined: 'danger' } as const;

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

export function waitText(repair: Repair, now: string, style: 'short' | 'long'): string {
  return formatSpan(msSince(waitingSince(repair), now), style);
}

/** The promise, for as long as it can still be missed. */
export function promiseText(repair: Repair, today: string): string | null {
  const { promisedDate: day, promisedTime: time } = repair;
  if (!day || !isOpen(repair) || isCollectable(repair)) return null;
  const dayName = day === today ? t('promise.0') : day === addDays(today, 1) ? t('promise.1') : formatDay(day);
  return t('promisedBy', { when: time ? `${dayName} ${latin(time)}` : dayName });
}

/** Cut short, so that a long story leaves the balance in view. */
export function shortFault({ reportedFault }: Repair): string {
  const letters = [...reportedFault];
  return letters.length > LONGEST_FAULT_SHOWN ? `${letters.slice(0, LONGEST_FAULT_SHOWN).join('')}…` : reportedFault;
}

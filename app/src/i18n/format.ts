import {
  DAY_MS,
  formatMoney,
  formatPhone,
  HOUR_MS,
  leftToRight,
  MINUTE_MS,
  wallClock,
  type Repair,
} from '@repair-shop/core';
import { deviceName, orderCode } from '../data/sync/subject';
import { language, t } from '.';
import { hasArabic, isolate } from './bidi';

/** Keeps a number or code in its own order. English needs no marks, and messages stay plain without them. */
export function latin(value: string): string {
  return language() === 'ar' ? leftToRight(value) : value;
}

/** Keeps text of either direction from disturbing the words around it. */
export function isolated(text: string): string {
  return language() === 'ar' || hasArabic(text) ? isolate(text) : text;
}

export function joined(...parts: (string | null | undefined | false)[]): string {
  return parts
    .filter(Boolean)
    .map((part) => isolated(part as string))
    .join(' · ');
}

export function formatPrice(cents: number, currency: string): string {
  return latin(formatMoney(cents, currency));
}

export function phoneText(e164: string): string {
  return latin(formatPhone(e164));
}

export function orderTitle(repair: Repair): string {
  return `${latin(orderCode(repair))} ${isolated(deviceName(repair))}`;
}

function monthName(day: string): string {
  return t('monthNames').split(' ')[Number(day.slice(5, 7)) - 1] ?? '';
}

export function formatMonth(month: string): string {
  return `${monthName(month)} ${month.slice(0, 4)}`;
}

function dayWords(day: string): string {
  return `${Number(day.slice(8, 10))} ${formatMonth(day)}`;
}

export function formatDay(day: string): string {
  return isolated(dayWords(day));
}

export function formatMoment(at: string, timeZone: string): string {
  const clock = wallClock(at, timeZone);
  return isolated(`${dayWords(clock)}${t('comma')}${clock.slice(11)}`);
}

/** In the largest unit that still says enough: minutes, hours up to two days, then days. */
export function formatSpan(ms: number, style: 'short' | 'long' = 'short'): string {
  const [unit, count] =
    ms < HOUR_MS
      ? (['minutes', ms / MINUTE_MS] as const)
      : ms < 2 * DAY_MS
        ? (['hours', ms / HOUR_MS] as const)
        : (['days', ms / DAY_MS] as const);
  return t(`${style}.${unit}`, { count: Math.floor(count) });
}

import { Refusal, type Doubt, type Problem } from '@repair-shop/core';
import { Unreachable } from '../data/sync/api';
import { StorageFull } from '../data/sync/ports';
import { t } from '.';
import { formatDay, formatPrice, isolated } from './format';

export function problemText({ code, params }: Problem): string {
  return t(`refusal.${code}`, params);
}

export function doubtText({ code, cents = 0, day, name = '' }: Doubt, currency: string): string {
  return t(`doubt.${code}`, {
    amount: formatPrice(cents, currency),
    date: day ? formatDay(day) : '',
    name: isolated(name),
  });
}

export function failureText(error: unknown): string {
  if (error instanceof Refusal) return problemText(error.problems[0]);
  if (error instanceof StorageFull) return t('storageFull');
  return t(error instanceof Unreachable ? 'unreachable' : 'failed');
}

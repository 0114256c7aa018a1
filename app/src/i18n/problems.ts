import { Refusal, type Problem } from '@repair-shop/core';
import { Unreachable } from '../data/sync/api';
import { StorageFull } from '../data/sync/ports';
import { t } from '.';

export function problemText({ code, params }: Problem): string {
  return t(`refusal.${code}`, params);
}

export function failureText(error: unknown): string {
  if (error instanceof Refusal) return problemText(error.problems[0]);
  if (error instanceof StorageFull) return t('storageFull');
  return t(error instanceof Unreachable ? 'unreachable' : 'failed');
}

import { wantState, type WantedPart } from '@repair-shop/core';
import { formatDay, isolated, latin } from '../../../i18n/format';
import { t } from '../../../i18n/index';

export function expectedText(want: WantedPart): string | undefined {
  const day = wantState(want) === 'ordered' && want.expectedDate;
  return day ? t('expectedOn', { day: formatDay(day) }) : undefined;
}

export function countedName({ name, qty }: { name: string; qty: number }): string {
  return qty === 1 ? name : `${isolated(name)} × ${latin(String(qty))}`;
}

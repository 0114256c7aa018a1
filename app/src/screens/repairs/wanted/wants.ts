import { sum, type Table, type WantedPart } from '@repair-shop/core';
import { t } from '../../../i18n';
import { formatDay, isolated, latin } from '../../../i18n/format';

export type WantState = 'wanted' | 'ordered' | 'arrived';

/** One item of the To order list. */
export interface WantedItem {
  id: string;
  name: string;
  wants: WantedPart[];
  /** How many have yet to come in, and how many of those nobody has ordered. */
  shortQty: number;
  unorderedQty: number;
}

export function wantState({ arrivedAt, ordered }: WantedPart): WantState {
  if (arrivedAt) return 'arrived';
  return ordered ? 'ordered' : 'wanted';
}

export function expectedText(want: WantedPart): string | undefined {
  const day = wantState(want) === 'ordered' && want.expectedDate;
  return day ? t('expectedOn', { day: formatDay(day) }) : undefined;
}

export function countedName({ name, qty }: { name: string; qty: number }): string {
  return qty === 1 ? name : `${isolated(name)} × ${latin(String(qty))}`;
}

/** Groups wants by item: first what has to be ordered, then what is on its way, then what has come. */
export function byItem(wants: readonly WantedPart[], items: Table<'item'>): WantedItem[] {
  const groups = new Map<string, WantedPart[]>();
  for (const want of wants) groups.set(want.itemId, [...(groups.get(want.itemId) ?? []), want]);
  const urgency = ({ shortQty, unorderedQty }: WantedItem): number => Math.sign(shortQty) + Math.sign(unorderedQty);
  return [...groups]
    .map(([id, group]): WantedItem => {
      const item = items.get(id);
      const shortQty = Math.max(0, sum(group, ({ qty }) => qty) - (item?.qty ?? 0));
      const unordered = sum(group, (want) => (wantState(want) === 'wanted' ? want.qty : 0));
      const name = item?.name ?? group[0]?.name ?? '';
      return { id, name, wants: group, shortQty, unorderedQty: Math.min(shortQty, unordered) };
    })
    .sort((a, b) => urgency(b) - urgency(a));
}

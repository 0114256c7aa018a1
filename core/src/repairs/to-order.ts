import { sum } from '../money/sums';
import type { WantedPart } from '../records/schemas';
import type { Tables } from '../records/tables';

type WantState = 'wanted' | 'ordered' | 'arrived';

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

/** Groups wants, given oldest first, by item: those to order, those on their way, then those that have come. */
export function wantsByItem(wants: readonly WantedPart[], items: Tables['item']): WantedItem[] {
  const groups = new Map<string, WantedPart[]>();
  for (const want of wants) groups.set(want.itemId, [...(groups.get(want.itemId) ?? []), want]);
  const urgency = ({ shortQty, unorderedQty }: WantedItem): number => Math.sign(shortQty) + Math.sign(unorderedQty);
  return [...groups]
    .map(([id, group]): WantedItem => {
      const item = items.get(id);
      // As it is promised, the stock goes to the oldest want first.
      let spare = item?.qty ?? 0;
      const lacks = group.map(({ qty, ordered }) => {
        const covered = Math.min(spare, qty);
        spare -= covered;
        return { ordered, qty: qty - covered };
      });
      const shortQty = sum(lacks, ({ qty }) => qty);
      const unorderedQty = sum(lacks, ({ qty, ordered }) => (ordered ? 0 : qty));
      const name = item?.name ?? group[0]?.name ?? '';
      return { id, name, wants: group, shortQty, unorderedQty };
    })
    .sort((a, b) => urgency(b) - urgency(a));
}

import type { Category, Item } from '@repair-shop/core';
import { TypedAmounts, type Write } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n/index';

/** `use` takes it from stock, `buy` books its purchase first, and `want` puts it on the To order list. */
export type PartSource = 'use' | 'buy' | 'want';

export interface PartValues {
  name: string;
  costCents: string;
  priceCents: string;
  qty: string;
  findingId: string;
  holds: boolean;
}

interface Choice {
  repairId: string;
  source: PartSource;
  /** Without one, an item is made for this job. */
  item: Item | undefined;
  category: Category | undefined;
}

export function newPartWrites(
  { repairId, source, item, category }: Choice,
  values: PartValues,
  typed: TypedAmounts,
  id: (label?: string) => string,
): (Write | false)[] {
  const itemId = item?.id ?? id('item');
  const categoryId = category?.id ?? id('category');
  const qty = typed.count(values.qty, 'qty');
  // What a part will cost may not be known until it comes.
  const amount = (field: 'costCents' | 'priceCents'): number =>
    source === 'want' ? typed.amountOrZero(values[field], field) : typed.amount(values[field], field);
  const part = { repairId, id: id(), itemId, qty };
  return [
    !item && !category && { action: 'createCategory', input: { id: categoryId, name: t('kind.part'), kind: 'part' } },
    item
      ? source === 'buy' && {
          action: 'adjustStock',
          input: { id: id('purchase'), itemId, type: 'purchase', qtyDelta: qty, unitCostCents: amount('costCents') },
        }
      : {
          action: 'createItem',
          input: {
            id: itemId,
            categoryId,
            name: values.name,
            qty: source === 'buy' ? qty : 0,
            costCents: amount('costCents'),
            priceCents: amount('priceCents'),
            oneOff: true,
          },
        },
    source === 'want'
      ? { action: 'wantPart', input: part }
      : {
          action: 'addPart',
          input: { ...part, findingId: values.findingId || null, unitPriceCents: amount('priceCents') },
        },
    source === 'want' &&
      values.holds && { action: 'holdRepair', input: { repairId, reason: 'parts', note: item?.name ?? values.name } },
  ];
}

import { averageCost, type Item } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Choices from '../../components/Choices';
import Field from '../../components/Field';
import FormSheet from '../../components/FormSheet';
import Line from '../../components/Line';
import { useShop } from '../../data/records';
import AmountField from '../../fields/AmountField';
import { useFormat } from '../../hooks/useFormat';
import { TypedAmounts, useWriteForm } from '../../hooks/useWriteForm';
import { t } from '../../i18n';

const TYPES = ['purchase', 'return', 'adjust'] as const;

interface Values {
  type: (typeof TYPES)[number];
  qtyDelta: string;
  unitCostCents: string;
  reason: string;
}

function readMovement(
  { type, qtyDelta, unitCostCents }: Values,
  typed: TypedAmounts,
): { qtyDelta: number; unitCostCents?: number } {
  if (type === 'adjust') return { qtyDelta: typed.change(qtyDelta, 'qtyDelta') };
  const qty = typed.count(qtyDelta, 'qtyDelta');
  if (type === 'return') return { qtyDelta: -qty };
  return {
    qtyDelta: qty,
    unitCostCents: unitCostCents.trim() ? typed.amount(unitCostCents, 'unitCostCents') : undefined,
  };
}

/** `item` is as it was when the sheet opened, which is what a correction is counted against. */
export default function AdjustSheet({ item }: { item: Item }): ReactElement {
  const format = useFormat();
  const { currency } = useShop();
  const form = useWriteForm<Values>({
    initial: { type: 'purchase', qtyDelta: '', unitCostCents: format.typed(item.costCents), reason: '' },
    writes(values, typed, id) {
      const { type, reason } = values;
      const baseVersion = type === 'adjust' ? item.version : undefined;
      return [
        {
          action: 'adjustStock',
          input: { id: id(), itemId: item.id, type, reason, baseVersion, ...readMovement(values, typed) },
        },
      ];
    },
  });
  const { type } = form.values;
  const preview = new TypedAmounts(currency);
  const { qtyDelta, unitCostCents = item.costCents } = readMovement(form.values, preview);
  const isPossible = preview.problems.length === 0 && qtyDelta !== 0 && item.qty + qtyDelta >= 0;
  const costHint =
    isPossible && unitCostCents !== item.costCents
      ? t('averageCostHint', { amount: format.money(averageCost(item, qtyDelta, unitCostCents)) })
      : undefined;
  return (
    <FormSheet title={t('action.adjustStock')} form={form} submitLabel={t('save')}>
      <Choices
        options={TYPES}
        labelOf={(name) => t(name === 'return' ? 'supplierReturn' : `movement.${name}`)}
        {...form.field('type')}
      />
      <Field
        label={t('field.qty')}
        required
        kind={type === 'adjust' ? 'exact' : 'count'}
        hint={type === 'adjust' ? t('correctionHint') : undefined}
        {...form.field('qtyDelta')}
      />
      {type === 'purchase' && (
        <AmountField label={t('field.unitCostCents')} hint={costHint} {...form.field('unitCostCents')} />
      )}
      <Field label={t('field.reason')} {...form.field('reason')} />
      <Line strong label={t('stockAfter')} value={isPossible ? String(item.qty + qtyDelta) : '–'} />
    </FormSheet>
  );
}

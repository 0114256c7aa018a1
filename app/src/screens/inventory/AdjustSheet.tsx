import type { Item } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Choices from '../../components/Choices';
import Field from '../../components/Field';
import FormSheet from '../../components/FormSheet';
import { useWriteForm } from '../../hooks/useWriteForm';
import { t } from '../../i18n';

const TYPES = ['purchase', 'return', 'adjust'] as const;

export default function AdjustSheet({ item }: { item: Item }): ReactElement {
  const form = useWriteForm({
    initial: { type: 'purchase' as (typeof TYPES)[number], qtyDelta: '', reason: '' },
    writes({ type, qtyDelta: text, reason }, typed, id) {
      const qtyDelta =
        type === 'adjust'
          ? typed.change(text, 'qtyDelta')
          : typed.count(text, 'qtyDelta') * (type === 'return' ? -1 : 1);
      return [{ action: 'adjustStock', input: { id: id(), itemId: item.id, type, qtyDelta, reason } }];
    },
  });
  const signed = form.values.type === 'adjust';
  return (
    <FormSheet title={t('action.adjustStock')} form={form} submitLabel={t('save')}>
      <Choices
        options={TYPES}
        labelOf={(type) => t(type === 'return' ? 'supplierReturn' : `movement.${type}`)}
        {...form.field('type')}
      />
      <Field
        label={t('field.qty')}
        required
        kind={signed ? 'exact' : 'count'}
        hint={signed ? t('correctionHint') : undefined}
        {...form.field('qtyDelta')}
      />
      <Field label={t('field.reason')} {...form.field('reason')} />
    </FormSheet>
  );
}

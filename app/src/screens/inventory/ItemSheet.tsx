import { ITEM_KINDS, refuse, type Item, type ItemKind } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Choices from '../../components/Choices';
import Field from '../../components/Field';
import FormSheet from '../../components/FormSheet';
import { useRecords } from '../../data/records';
import { useFormat } from '../../hooks/useFormat';
import { changedFields, useWriteForm } from '../../hooks/useWriteForm';
import { t } from '../../i18n';
import AmountField from '../../fields/AmountField';

export default function ItemSheet({ item }: { item?: Item }): ReactElement {
  const categories = useRecords('category');
  const format = useFormat();
  const firstOf = (kind: ItemKind): string => categories.find((category) => category.kind === kind)?.id ?? '';
  const form = useWriteForm({
    initial: {
      name: item?.name ?? '',
      kind: item?.kind ?? 'part',
      categoryId: item?.categoryId ?? firstOf('part'),
      sku: item?.sku ?? '',
      costCents: format.typed(item?.costCents),
      priceCents: format.typed(item?.priceCents),
      qty: String(item?.qty ?? 0),
      minQty: String(item?.minQty ?? 0),
    },
    errorField: { qtyDelta: 'qty' },
    writes({ name, categoryId, sku, ...values }, typed, id) {
      if (!categoryId) refuse('required', 'categoryId');
      const details = {
        name,
        categoryId,
        sku,
        costCents: typed.amountOrZero(values.costCents, 'costCents'),
        priceCents: typed.amountOrZero(values.priceCents, 'priceCents'),
        minQty: typed.count(values.minQty || '0', 'minQty'),
      };
      const qty = typed.count(values.qty || '0', 'qty');
      if (!item) return [{ action: 'createItem', input: { id: id(), ...details, qty } }];
      return [
        {
          action: 'editItem',
          input: {
            id: item.id,
            baseVersion: item.version,
            ...changedFields(item, details),
            qtyDelta: qty - item.qty || undefined,
          },
        },
      ];
    },
  });
  const offered = categories.filter(({ kind }) => kind === form.values.kind);
  return (
    <FormSheet title={t(item ? 'action.editItem' : 'addItem')} form={form} submitLabel={t('save')}>
      <Field label={t('field.name')} required autoFocus={!item} {...form.field('name')} />
      <Choices
        label={t('field.kind')}
        options={ITEM_KINDS}
        value={form.values.kind}
        labelOf={(kind) => t(`kind.${kind}`)}
        onChange={(kind) => form.set({ kind, categoryId: firstOf(kind) })}
      />
      <Choices
        label={t('field.categoryId')}
        required
        options={offered.map(({ id }) => id)}
        labelOf={(id) => offered.find((category) => category.id === id)?.name ?? ''}
        {...form.field('categoryId')}
      />
      <AmountField label={t('field.costCents')} {...form.field('costCents')} />
      <AmountField label={t('field.priceCents')} {...form.field('priceCents')} />
      <Field label={t('field.qty')} kind="count" {...form.field('qty')} />
      <Field label={t('field.minQty')} kind="count" {...form.field('minQty')} />
      <Field label={t('field.sku')} kind="code" {...form.field('sku')} />
    </FormSheet>
  );
}

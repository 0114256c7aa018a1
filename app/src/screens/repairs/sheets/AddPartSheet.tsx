import { deviceFit, type Repair } from '@repair-shop/core';
import { useMemo, useState, type ReactElement } from 'react';
import Button from '../../../components/Button';
import Field from '../../../components/Field';
import FormSheet from '../../../components/FormSheet';
import Labelled from '../../../components/Labelled';
import Row from '../../../components/Row';
import Stepper from '../../../components/Stepper';
import { useRecords, useTable } from '../../../data/records';
import { useFormat } from '../../../hooks/useFormat';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n';
import { joined } from '../../../i18n/format';
import ItemPicker from '../../inventory/ItemPicker';
import AmountField from '../../../fields/AmountField';
import FindingChoice from './FindingChoice';

export default function AddPartSheet({ repair }: { repair: Repair }): ReactElement {
  const [buying, setBuying] = useState(false);
  const { money } = useFormat();
  const items = useTable('item');
  const [category] = useRecords('category', { kind: 'part' });
  const fit = useMemo(() => deviceFit(repair), [repair]);
  const form = useWriteForm({
    initial: { itemId: '', name: '', costCents: '', priceCents: '', qty: '1', findingId: '' },
    writes(values, typed, id) {
      const part = {
        repairId: repair.id,
        id: id(),
        qty: typed.count(values.qty, 'qty'),
        findingId: values.findingId || null,
      };
      if (!buying)
        return [
          {
            action: 'addPart',
            input: { ...part, itemId: values.itemId, unitPriceCents: items.get(values.itemId)?.priceCents },
          },
        ];
      const prices = {
        costCents: typed.amount(values.costCents, 'costCents'),
        priceCents: typed.amount(values.priceCents, 'priceCents'),
      };
      return [
        !category && { action: 'createCategory', input: { id: id('category'), name: t('kind.part'), kind: 'part' } },
        {
          action: 'createItem',
          input: {
            id: id('item'),
            categoryId: category?.id ?? id('category'),
            name: values.name,
            qty: part.qty,
            ...prices,
          },
        },
        { action: 'addPart', input: { ...part, itemId: id('item') } },
      ];
    },
  });
  const item = items.get(form.values.itemId);
  if (!item && !buying) {
    return (
      <ItemPicker
        title={t('action.addPart')}
        fit={fit}
        onPick={({ id }) => form.set({ itemId: id })}
        footer={
          <Button look="outlined" icon="bag-add-outline" label={t('boughtForJob')} onPress={() => setBuying(true)} />
        }
      />
    );
  }
  return (
    <FormSheet title={t('action.addPart')} form={form} submitLabel={t('action.addPart')}>
      {item ? (
        <Row
          flush
          title={item.name}
          detail={joined(money(item.priceCents), t('inStock', { qty: item.qty }))}
          trailing={<Button small look="quiet" label={t('change')} onPress={() => form.set({ itemId: '' })} />}
        />
      ) : (
        <>
          <Field label={t('field.name')} required autoFocus {...form.field('name')} />
          <AmountField label={t('field.costCents')} required {...form.field('costCents')} />
          <AmountField label={t('field.priceCents')} required {...form.field('priceCents')} />
        </>
      )}
      <Labelled label={t('field.qty')} error={form.errorAt('qty')}>
        <Stepper label={t('field.qty')} {...form.field('qty')} />
      </Labelled>
      <FindingChoice repairId={repair.id} {...form.field('findingId')} />
    </FormSheet>
  );
}

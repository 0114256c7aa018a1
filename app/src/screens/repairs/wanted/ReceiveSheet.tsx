import type { WantedItem } from '@repair-shop/core';
import type { ReactElement } from 'react';
import FormSheet from '../../../components/FormSheet';
import { useRecord } from '../../../data/records';
import AmountField from '../../../fields/AmountField';
import { useFormat } from '../../../hooks/useFormat';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n/index';
import QuantityField from '../sheets/QuantityField';

export default function ReceiveSheet({ wanted }: { wanted: WantedItem }): ReactElement {
  const item = useRecord('item', wanted.id);
  const format = useFormat();
  const form = useWriteForm({
    initial: { qtyDelta: String(wanted.shortQty), unitCostCents: format.typed(item?.costCents), priceCents: '' },
    writes(values, typed, id) {
      const qtyDelta = typed.count(values.qtyDelta, 'qtyDelta');
      const unitCostCents = typed.amount(values.unitCostCents, 'unitCostCents');
      const priceCents = typed.amountOrZero(values.priceCents, 'priceCents');
      return [
        priceCents > 0 && { action: 'editItem', input: { id: wanted.id, priceCents, baseVersion: item?.version } },
        { action: 'adjustStock', input: { id: id(), itemId: wanted.id, type: 'purchase', qtyDelta, unitCostCents } },
      ];
    },
  });
  return (
    <FormSheet title={wanted.name} form={form} submitLabel={t('receiveIntoStock')}>
      <QuantityField {...form.field('qtyDelta')} />
      <AmountField label={t('field.unitCostCents')} required {...form.field('unitCostCents')} />
      {item?.priceCents === 0 && <AmountField label={t('field.priceCents')} {...form.field('priceCents')} />}
    </FormSheet>
  );
}

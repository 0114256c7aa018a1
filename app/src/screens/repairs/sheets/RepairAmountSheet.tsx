import { repairTotals, type PaymentMethod, type Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import FormSheet from '../../../components/FormSheet';
import { useFormat } from '../../../hooks/useFormat';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n';
import AmountField from '../../../fields/AmountField';
import MethodChoice from '../../../fields/MethodChoice';

const TITLES = { labor: 'field.laborCents', deposit: 'addDeposit', quote: 'giveQuote' } as const;

export default function RepairAmountSheet({
  repair,
  kind,
}: {
  repair: Repair;
  kind: keyof typeof TITLES;
}): ReactElement {
  const start = { labor: repair.laborCents, deposit: 0, quote: repairTotals(repair).totalCents }[kind];
  const form = useWriteForm({
    initial: { amountCents: useFormat().typed(start), method: 'cash' as PaymentMethod },
    errorField: { laborCents: 'amountCents' },
    writes({ method, ...values }, typed, id) {
      const amountCents = typed.amount(values.amountCents, 'amountCents');
      const { id: repairId, customerId, version } = repair;
      if (kind === 'labor')
        return [{ action: 'editRepair', input: { repairId, laborCents: amountCents, baseVersion: version } }];
      if (kind === 'quote') return [{ action: 'addRepairEvent', input: { repairId, id: id(), kind, amountCents } }];
      return [
        {
          action: 'recordPayment',
          input: { id: id(), customerId, amountCents, method, targetType: 'repair', targetId: repairId },
        },
      ];
    },
  });
  return (
    <FormSheet title={t(TITLES[kind])} form={form} submitLabel={t('save')}>
      <AmountField
        label={t('field.amountCents')}
        required
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field('amountCents')}
      />
      {kind === 'deposit' && <MethodChoice {...form.field('method')} />}
    </FormSheet>
  );
}

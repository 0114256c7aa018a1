import type { PaymentMethod, Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import FormSheet from '../../../components/FormSheet';
import AmountField from '../../../fields/AmountField';
import MethodChoice from '../../../fields/MethodChoice';
import { useFormat } from '../../../hooks/useFormat';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n/index';

const TITLES = { laborCents: 'field.laborCents', discountCents: 'field.discountCents', deposit: 'addDeposit' } as const;

interface Props {
  repair: Repair;
  kind: keyof typeof TITLES;
}

export default function RepairAmountSheet({ repair, kind }: Props): ReactElement {
  const format = useFormat();
  const form = useWriteForm({
    initial: { amountCents: kind === 'deposit' ? '' : format.typed(repair[kind]), method: 'cash' as PaymentMethod },
    errorField: { [kind]: 'amountCents' },
    writes({ method, ...values }, typed, id) {
      const amountCents = typed.amount(values.amountCents, 'amountCents');
      const { id: repairId, customerId, version } = repair;
      if (kind !== 'deposit')
        return [{ action: 'editRepair', input: { repairId, [kind]: amountCents, baseVersion: version } }];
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

import type { ReactElement } from 'react';
import Field from '../../components/Field';
import FormSheet from '../../components/FormSheet';
import { useWriteForm } from '../../hooks/useWriteForm';
import { t } from '../../i18n';
import AmountField from '../../fields/AmountField';
import { chosenCustomer, NO_CUSTOMER } from './choice';
import CustomerPicker from './CustomerPicker';

export default function DebtSheet({ customerId = '' }: { customerId?: string }): ReactElement {
  const form = useWriteForm({
    initial: { ...NO_CUSTOMER, customerId, amountCents: '', note: '' },
    writes(values, typed, id) {
      const { create, ...owner } = chosenCustomer(values, typed, id('customer'), true);
      return [
        create,
        {
          action: 'createDebt',
          input: {
            id: id(),
            ...owner,
            amountCents: typed.amount(values.amountCents, 'amountCents'),
            note: values.note,
          },
        },
      ];
    },
  });
  return (
    <FormSheet title={t('addDebt')} form={form} submitLabel={t('save')}>
      <CustomerPicker form={form} required />
      <AmountField label={t('field.amountCents')} required {...form.field('amountCents')} />
      <Field label={t('field.note')} {...form.field('note')} />
    </FormSheet>
  );
}

import type { PaymentMethod } from '@repair-shop/core';
import type { ReactElement } from 'react';
import { afterPaint } from '../../../components/afterPaint';
import FormPage from '../../../components/FormPage';
import { openSheet } from '../../../components/sheets';
import { madeId, useWriteForm } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { chosenCustomer, NO_CUSTOMER } from '../../customers/choice';
import CustomerPicker from '../../customers/CustomerPicker';
import AmountField from '../../../fields/AmountField';
import MethodChoice from '../../../fields/MethodChoice';
import PrintSheet from '../sheets/PrintSheet';
import RepairFields from './RepairFields';
import { BLANK_REPAIR, repairDetails } from './values';

export default function NewRepair({ navigation }: ScreenProps<'NewRepair'>): ReactElement {
  const form = useWriteForm({
    initial: { ...NO_CUSTOMER, ...BLANK_REPAIR, depositCents: '', method: 'cash' as PaymentMethod },
    writes(values, typed, id) {
      const { customerId, create } = chosenCustomer(values, typed, id('customer'), true);
      const { passcodeNote, method } = values;
      const depositCents = typed.amountOrZero(values.depositCents, 'depositCents');
      return [
        create,
        {
          action: 'createRepair',
          input: { id: id(), customerId, ...repairDetails(values, typed), passcodeNote, depositCents, method },
        },
      ];
    },
    onSaved(key) {
      navigation.replace('RepairDetail', { id: madeId(key) });
      afterPaint(() => openSheet(<PrintSheet id={madeId(key)} kind="intake" />));
    },
  });
  return (
    <FormPage title={t('newRepair')} form={form} submitLabel={t('saveRepair')}>
      <CustomerPicker form={form} required autoFocus />
      <RepairFields form={form} customerId={form.values.customerId}>
        <AmountField label={t('deposit')} {...form.field('depositCents')} />
        {form.values.depositCents ? <MethodChoice {...form.field('method')} /> : null}
      </RepairFields>
    </FormPage>
  );
}

import type { Customer } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Field from '../../components/Field';
import FormSheet from '../../components/FormSheet';
import { changedFields, useWriteForm } from '../../hooks/useWriteForm';
import { t } from '../../i18n';
import { go } from '../../navigation/go';
import PhoneField from './PhoneField';

export default function CustomerSheet({ customer }: { customer?: Customer }): ReactElement {
  const form = useWriteForm({
    initial: { name: customer?.name ?? '', phone: customer?.phone ?? '', notes: customer?.notes ?? '' },
    writes: (values, _typed, id) => [
      customer
        ? {
            action: 'editCustomer',
            input: { id: customer.id, baseVersion: customer.version, ...changedFields(customer, values) },
          }
        : { action: 'createCustomer', input: { id: id(), ...values } },
    ],
  });
  return (
    <FormSheet title={t(customer ? 'action.editCustomer' : 'newCustomer')} form={form} submitLabel={t('save')}>
      <Field label={t('field.name')} required autoFocus={!customer} kind="name" {...form.field('name')} />
      <PhoneField
        exceptId={customer?.id}
        onPickKnown={customer ? undefined : ({ id }) => go('CustomerDetail', { id })}
        {...form.field('phone')}
      />
      <Field label={t('field.notes')} kind="notes" {...form.field('notes')} />
    </FormSheet>
  );
}

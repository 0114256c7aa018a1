import { plainText, type Customer } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Field from '../../components/Field';
import Row from '../../components/Row';
import { useRecord } from '../../data/records';
import { useBundle } from '../../data/remote';
import { useSearchWarmUp } from '../../data/search';
import type { Form } from '../../hooks/useForm';
import { t } from '../../i18n';
import type { CustomerChoice } from './choice';
import CustomerMatches from './CustomerMatches';
import CustomerRow from './CustomerRow';
import PhoneField from './PhoneField';

interface Props {
  form: Form<CustomerChoice>;
  required?: boolean;
  autoFocus?: boolean;
  /** For a corrected write, which keeps its place in the queue and so would go ahead of a new customer. */
  existingOnly?: boolean;
}

export default function CustomerPicker({ form, required, autoFocus, existingOnly }: Props): ReactElement {
  // The matches are drawn only after the first key, which would otherwise pay for this.
  useSearchWarmUp('customer');
  const { customerId, lookup, adding } = form.values;
  // One whom only the server had is shown while their record is fetched.
  const [picked, setPicked] = useState<Customer>();
  useBundle('customer', customerId || null);
  const chosen = useRecord('customer', customerId) ?? (picked?.id === customerId ? picked : undefined);
  const pick = (customer: Customer): void => {
    setPicked(customer);
    form.set({ customerId: customer.id, adding: false });
  };
  const change = (
    <Button
      small
      look="quiet"
      label={t(adding ? 'chooseExisting' : 'change')}
      onPress={() => form.set({ customerId: '', adding: false })}
    />
  );
  if (chosen) return <CustomerRow customer={chosen} trailing={change} />;
  if (adding) {
    return (
      <Card title={t('newCustomer')} action={change}>
        <Field label={t('field.name')} required kind="name" autoFocus={!form.values.name} {...form.field('name')} />
        <PhoneField autoFocus={Boolean(form.values.name)} onPickKnown={pick} {...form.field('phone')} />
      </Card>
    );
  }
  const add = (): void =>
    form.set({
      adding: true,
      customerId: '',
      ...(/^[\d\s+()-]+$/.test(plainText(lookup)) ? { phone: lookup } : { name: lookup }),
    });
  return (
    <Box>
      <Field
        label={t('customer')}
        required={required}
        kind="name"
        placeholder={t('nameOrPhone')}
        autoFocus={autoFocus}
        {...form.field('customerId')}
        value={lookup}
        onChange={(text) => form.set({ lookup: text, customerId: '' })}
      />
      {lookup.trim() ? <CustomerMatches q={lookup} onPick={pick} /> : null}
      {!existingOnly && <Row flush icon="person-add-outline" title={t('newCustomer')} onPress={add} />}
    </Box>
  );
}

import { plainText } from '@repair-shop/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Field from '../../components/Field';
import Row from '../../components/Row';
import { useList } from '../../data/lists';
import { useRecord } from '../../data/records';
import { useBundle } from '../../data/remote';
import type { Form } from '../../hooks/useForm';
import { t } from '../../i18n';
import { phoneText } from '../../i18n/format';
import type { CustomerChoice } from './choice';

const NOBODY = { cachedOnly: true, keep: () => false };
const SHOWN = 4;

interface Props {
  form: Form<CustomerChoice>;
  required?: boolean;
  autoFocus?: boolean;
}

export default function CustomerPicker({ form, required, autoFocus }: Props): ReactElement {
  const { customerId, lookup, adding } = form.values;
  const { rows } = useList('customer', lookup.trim() ? { q: lookup, match: { archived: false } } : NOBODY);
  useBundle('customer', customerId || null);
  const chosen = useRecord('customer', customerId) ?? rows.find(({ id }) => id === customerId);
  const change = (
    <Button
      small
      look="quiet"
      label={t(adding ? 'chooseExisting' : 'change')}
      onPress={() => form.set({ customerId: '', adding: false })}
    />
  );
  if (chosen)
    return (
      <Row
        flush
        icon="person-outline"
        title={chosen.name}
        detail={chosen.phone ? phoneText(chosen.phone) : undefined}
        trailing={change}
      />
    );
  if (adding) {
    return (
      <Card title={t('newCustomer')} action={change}>
        <Field label={t('field.name')} required kind="name" autoFocus={!form.values.name} {...form.field('name')} />
        <Field label={t('field.phone')} kind="phone" autoFocus={Boolean(form.values.name)} {...form.field('phone')} />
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
    <View>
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
      {lookup.trim()
        ? rows
            .slice(0, SHOWN)
            .map(({ id, name, phone }) => (
              <Row
                key={id}
                flush
                icon="person-outline"
                title={name}
                detail={phone ? phoneText(phone) : undefined}
                onPress={() => form.set({ customerId: id })}
              />
            ))
        : null}
      <Row flush icon="person-add-outline" title={t('newCustomer')} onPress={add} />
    </View>
  );
}

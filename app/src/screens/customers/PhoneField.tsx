import { validPhone, type Customer } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Field from '../../components/Field';
import ShortList from '../../components/ShortList';
import { useList } from '../../data/lists';
import { useShop } from '../../data/records';
import type { Bound } from '../../hooks/useForm';
import { t } from '../../i18n';
import CustomerRow from './CustomerRow';

const AT_FIRST = 3;

interface Props extends Bound<string> {
  autoFocus?: boolean;
  /** The customer being edited. */
  exceptId?: string;
  onPickKnown?: (customer: Customer) => void;
}

/** A customer's phone. Families share numbers, so a known one is allowed, but whoever has it is offered first. */
export default function PhoneField({ exceptId, onPickKnown, ...field }: Props): ReactElement {
  const phone = validPhone(field.value, useShop().country);
  const enabled = phone !== undefined;
  const live = useList('customer', { filters: { phone }, enabled });
  const archived = useList('customer', { filters: { phone, archived: true }, enabled });
  const known = [...live.rows, ...archived.rows].filter(({ id }) => id !== exceptId);
  return (
    <Field label={t('field.phone')} kind="phone" warning={known.length > 0 ? t('phoneIsKnown') : undefined} {...field}>
      <ShortList
        rows={known}
        atFirst={AT_FIRST}
        renderRow={(customer) => (
          <CustomerRow customer={customer} onPress={onPickKnown && (() => onPickKnown(customer))} />
        )}
      />
    </Field>
  );
}

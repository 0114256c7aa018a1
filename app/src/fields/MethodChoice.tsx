import { PAYMENT_METHODS, type PaymentMethod } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Choices from '../components/Choices';
import { t } from '../i18n';

interface Props {
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
  error?: string;
  label?: string;
  /** Those to offer, such as the ways that a refund can go back. */
  methods?: readonly PaymentMethod[];
}

export default function MethodChoice({ label, methods = PAYMENT_METHODS, ...choice }: Props): ReactElement {
  return (
    <Choices
      label={label ?? t('field.method')}
      options={methods}
      labelOf={(method) => t(`method.${method}`)}
      {...choice}
    />
  );
}

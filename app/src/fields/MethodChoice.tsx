import { PAYMENT_METHODS, type PaymentMethod } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Choices from '../components/Choices';
import type { Bound } from '../hooks/useForm';
import { t } from '../i18n';

export default function MethodChoice(props: Bound<PaymentMethod>): ReactElement {
  return (
    <Choices
      label={t('field.method')}
      options={PAYMENT_METHODS}
      labelOf={(method) => t(`method.${method}`)}
      {...props}
    />
  );
}

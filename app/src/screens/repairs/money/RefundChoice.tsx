import { refundMethods, type PaymentMethod, type Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import MethodChoice from '../../../fields/MethodChoice';
import type { Bound } from '../../../hooks/useForm';
import { t } from '../../../i18n/index';
import { useMoneyLines } from '../order-records';

interface Props extends Bound<PaymentMethod> {
  methods: readonly PaymentMethod[];
}

/** The ways that an order's money can go back, the likeliest first. */
export function useRefundMethods(repair: Repair): [PaymentMethod, ...PaymentMethod[]] {
  return refundMethods(useMoneyLines(repair));
}

export default function RefundChoice(props: Props): ReactElement {
  return <MethodChoice label={t('refundBy')} {...props} />;
}

import type { ReactElement } from 'react';
import Field, { type FieldProps } from '../components/Field';
import { useShop } from '../data/records';

export default function AmountField(props: FieldProps): ReactElement {
  return <Field kind="amount" unit={useShop().currency} {...props} />;
}

import type { ReactElement } from 'react';
import Labelled from '../../../components/Labelled';
import Stepper from '../../../components/Stepper';
import type { Bound } from '../../../hooks/useForm';
import { t } from '../../../i18n';

interface Props extends Bound<string> {
  label?: string;
  hint?: string;
  warning?: string;
  least?: number;
}

export default function QuantityField({ label, hint, warning, error, ...stepper }: Props): ReactElement {
  const name = label ?? t('field.qty');
  return (
    <Labelled label={name} hint={hint} warning={warning} error={error}>
      <Stepper label={name} {...stepper} />
    </Labelled>
  );
}

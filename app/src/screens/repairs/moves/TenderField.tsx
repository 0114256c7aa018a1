import type { PaymentMethod } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import Button from '../../../components/Button';
import Input from '../../../components/Input';
import Text from '../../../components/Text';
import { useShop } from '../../../data/records';
import { t } from '../../../i18n/index';

interface Props {
  method: PaymentMethod;
  value: string;
  onChange: (value: string) => void;
  error?: string;
  /** What the other methods leave to pay, offered while this one is empty. */
  rest: string | null;
}

/** One method's share of a split payment. */
export default function TenderField({ method, value, onChange, error, rest }: Props): ReactElement {
  const { currency } = useShop();
  const label = t(`method.${method}`);
  return (
    <Box role="group" aria-label={label}>
      <Box className="flex-row items-center gap-1">
        <Text size="secondary" tone="muted" className="w-1/4">
          {label}
        </Text>
        <Box className="flex-1">
          <Input
            kind="amount"
            unit={currency}
            label={label}
            invalid={Boolean(error)}
            value={value}
            onChange={onChange}
          />
        </Box>
        {rest && !value ? <Button small look="quiet" label={t('theRest')} onPress={() => onChange(rest)} /> : null}
      </Box>
      {error ? (
        <Text role="alert" size="secondary" tone="danger">
          {error}
        </Text>
      ) : null}
    </Box>
  );
}

import { amountText, billOf, chargesFor, passedPrice, proposedPrice, type Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Banner from '../../../components/Banner';
import { useShop } from '../../../data/records';
import AmountField from '../../../fields/AmountField';
import type { Bound } from '../../../hooks/useForm';
import { useFormat } from '../../../hooks/useFormat';
import { TypedAmounts, type Write } from '../../../hooks/useWriteForm';
import { joined } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import { amountSoFar } from './amount-so-far';

/** The value is null until something is typed, and the field follows the proposed price. */
interface Props extends Bound<string | null> {
  repair: Repair;
}

export function priceWrite(repair: Repair, price: string | null, typed: TypedAmounts): Write | false {
  const totalCents = price === null ? proposedPrice(repair) : typed.amount(price, 'totalCents');
  return totalCents !== billOf(repair) && { action: 'settlePrice', input: { repairId: repair.id, totalCents } };
}

export default function FinalPriceField({ repair, value, ...bound }: Props): ReactElement {
  const { currency } = useShop();
  const { money } = useFormat();
  if (repair.underWarranty) return <Banner tone="success" text={t('freeUnderWarranty')} />;
  const text = value ?? amountText(proposedPrice(repair), currency);
  const cents = amountSoFar(text, currency);
  const settled = cents === null ? repair : { ...repair, ...chargesFor(repair, cents) };
  const passed = passedPrice(settled);
  const share = (label: string, amount: number): string | false => amount > 0 && `${label} ${money(amount)}`;
  return (
    <AmountField
      label={t('field.totalCents')}
      value={text}
      warning={passed ? t(`passed.${passed.kind}`, { amount: money(passed.cents) }) : undefined}
      hint={
        joined(
          share(t('parts'), settled.partsPriceCents),
          share(t('field.laborCents'), settled.laborCents),
          share(t('field.discountCents'), settled.discountCents),
        ) || t('notPriced')
      }
      {...bound}
    />
  );
}

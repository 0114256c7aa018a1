import { amountText, PAYMENT_METHODS, type PaymentMethod } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Choices from '../../../components/Choices';
import Labelled from '../../../components/Labelled';
import { useShop } from '../../../data/records';
import AmountField from '../../../fields/AmountField';
import type { Form } from '../../../hooks/useForm';
import { useFormat } from '../../../hooks/useFormat';
import { t } from '../../../i18n/index';
import type { HandoverValues } from './handover';
import TenderField from './TenderField';

const WAYS = [...PAYMENT_METHODS, 'split'] as const;

interface Props {
  form: Form<HandoverValues>;
  balanceCents: number;
  /** What the typed amounts leave unpaid. */
  debtCents: number;
}

/** What the customer pays at the hand-over, by one method or several. */
export default function PaymentFields({ form, balanceCents, debtCents }: Props): ReactElement {
  const { currency } = useShop();
  const { money } = useFormat();
  const { paidCents, method, tenders } = form.values;
  const whole = amountText(balanceCents, currency);
  const warning = debtCents > 0 ? t('becomesDebt', { amount: money(debtCents) }) : undefined;
  const setTender = (by: PaymentMethod, text: string): void =>
    form.set({ paidCents, tenders: { ...tenders, [by]: text } });
  return (
    <>
      <Choices
        label={t('field.method')}
        options={WAYS}
        value={tenders ? 'split' : method}
        labelOf={(way) => t(way === 'split' ? 'splitPayment' : `method.${way}`)}
        onChange={(way) => form.set(way === 'split' ? { tenders: tenders ?? {} } : { method: way, tenders: null })}
      />
      {tenders ? (
        <Labelled label={t('field.paidCents')} warning={warning} error={form.errorAt('paidCents')}>
          {PAYMENT_METHODS.map((by) => (
            <TenderField
              key={by}
              method={by}
              value={tenders[by] ?? ''}
              error={form.errorAt(`tenders.${by}`)}
              rest={debtCents > 0 && debtCents < balanceCents ? amountText(debtCents, currency) : null}
              onChange={(text) => setTender(by, text)}
            />
          ))}
        </Labelled>
      ) : (
        <AmountField
          label={t('field.paidCents')}
          warning={warning}
          {...form.field('paidCents')}
          value={paidCents ?? whole}
        >
          <Choices
            options={[whole, '0']}
            value={paidCents ?? whole}
            labelOf={(paid) => t(paid === '0' ? 'payLater' : 'paidInFull')}
            onChange={(paid) => form.set({ paidCents: paid === whole ? null : paid })}
          />
        </AmountField>
      )}
    </>
  );
}

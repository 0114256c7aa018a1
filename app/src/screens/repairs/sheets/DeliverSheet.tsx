import {
  amountText,
  deliveryOutcome,
  lacksLabor,
  repairTotals,
  toldPrice,
  type PaymentMethod,
  type Repair,
} from '@repair-shop/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Choices from '../../../components/Choices';
import Field from '../../../components/Field';
import FormSheet from '../../../components/FormSheet';
import Line from '../../../components/Line';
import { replaceSheet } from '../../../components/sheets';
import { useShop } from '../../../data/records';
import { useFormat } from '../../../hooks/useFormat';
import { TypedAmounts, useWriteForm } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n';
import { orderTitle } from '../../../i18n/format';
import AmountField from '../../../fields/AmountField';
import MethodChoice from '../../../fields/MethodChoice';
import PrintSheet from './PrintSheet';
import RepairAmountSheet from './RepairAmountSheet';

export default function DeliverSheet({ repair }: { repair: Repair }): ReactElement {
  const { currency } = useShop();
  const { money } = useFormat();
  const { totalCents, balanceCents } = repairTotals(repair);
  const whole = amountText(Math.max(0, balanceCents), currency);
  const form = useWriteForm({
    initial: { paidCents: whole, method: 'cash' as PaymentMethod, note: '' },
    writes: ({ paidCents, method, note }, typed) => [
      {
        action: 'moveRepair',
        input: {
          repairId: repair.id,
          status: 'delivered',
          expectedTotalCents: totalCents,
          paidCents: balanceCents > 0 ? typed.amountOrZero(paidCents, 'paidCents') : 0,
          method,
          note,
        },
      },
    ],
    onSaved: () => replaceSheet(<PrintSheet id={repair.id} kind="delivery" />),
  });
  const preview = new TypedAmounts(currency);
  const { debtCents, refundCents } = deliveryOutcome(repair, preview.amountOrZero(form.values.paidCents, 'paidCents'));
  return (
    <FormSheet title={orderTitle(repair)} form={form} submitLabel={t('move.delivered')}>
      {lacksLabor(repair) && (
        <Banner
          tone="warn"
          text={t('laborMissing', { amount: money(toldPrice(repair).cents) })}
          action={
            <Button
              small
              look="quiet"
              label={t('setLabor')}
              onPress={() => replaceSheet(<RepairAmountSheet repair={repair} kind="labor" />)}
            />
          }
        />
      )}
      <View className="gap-1">
        <Line label={t('total')} value={money(totalCents)} />
        <Line label={t('deposit')} value={money(repair.depositCents)} />
        <Line strong label={t(refundCents ? 'toRefund' : 'balance')} value={money(Math.abs(balanceCents))} />
      </View>
      {balanceCents > 0 && (
        <AmountField
          label={t('field.paidCents')}
          warning={
            debtCents > 0 && preview.problems.length === 0 ? t('becomesDebt', { amount: money(debtCents) }) : undefined
          }
          {...form.field('paidCents')}
        >
          <Choices
            options={[whole, '0']}
            value={form.values.paidCents}
            labelOf={(paid) => t(paid === '0' ? 'payLater' : 'paidInFull')}
            onChange={(paidCents) => form.set({ paidCents })}
          />
        </AmountField>
      )}
      {balanceCents !== 0 && <MethodChoice {...form.field('method')} />}
      <Field label={t('field.note')} {...form.field('note')} />
    </FormSheet>
  );
}

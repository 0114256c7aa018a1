import { deliveryOutcome, repairTotals, type Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Banner from '../../../components/Banner';
import Field from '../../../components/Field';
import FormSheet from '../../../components/FormSheet';
import Line from '../../../components/Line';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import { replaceSheet } from '../../../components/sheets';
import { useRecord, useShop } from '../../../data/records';
import type { QueuedWrite } from '../../../data/sync/queue';
import { useFormat } from '../../../hooks/useFormat';
import { TypedAmounts, useWriteForm } from '../../../hooks/useWriteForm';
import { isolated, joined, orderTitle } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import { currencyOf } from '../../sync/write-text';
import { amountSoFar } from '../money/amount-so-far';
import RefundChoice, { useRefundMethods } from '../money/RefundChoice';
import { handoverPayment, handoverValuesOf, type HandoverValues } from '../moves/handover';
import PaymentFields from '../moves/PaymentFields';
import PriceWarning from '../moves/PriceWarning';
import PrintSheet from './PrintSheet';

interface Props {
  repair: Repair;
  /** A delivery that the server refused. */
  correcting?: QueuedWrite;
}

export default function DeliverSheet({ repair: opened, correcting }: Props): ReactElement {
  const repair = useRecord('repair', opened.id) ?? opened;
  const customer = useRecord('customer', repair.customerId);
  const technician = useRecord('member', repair.technicianId);
  const methods = useRefundMethods(repair);
  const { currency } = useShop();
  const { money } = useFormat();
  const { totalCents, balanceCents } = repairTotals(repair);
  const initial: HandoverValues = correcting
    ? handoverValuesOf(correcting.input, currencyOf(correcting, currency))
    : { paidCents: null, method: 'cash', tenders: null, refundMethod: methods[0], note: '' };
  const form = useWriteForm({
    initial,
    correcting,
    writes: (values, typed) => [
      {
        action: 'moveRepair',
        input: {
          repairId: repair.id,
          status: 'delivered',
          expectedTotalCents: totalCents,
          ...handoverPayment(values, balanceCents, typed),
          note: values.note,
        },
      },
    ],
    onSaved: () => replaceSheet(<PrintSheet id={repair.id} kind="delivery" />),
  });
  const preview = new TypedAmounts(currency);
  const { paidCents } = handoverPayment(form.values, balanceCents, preview);
  const isReadable = preview.problems.length === 0;
  const { debtCents, refundCents } = deliveryOutcome(repair, paidCents);
  const takenCents = amountSoFar(initial.paidCents ?? '', currency) ?? 0;
  const excessCents = takenCents - Math.max(0, balanceCents);
  return (
    <FormSheet title={orderTitle(repair)} form={form} submitLabel={t('move.delivered')}>
      <View className="-mt-2 gap-2">
        <Row
          flush
          icon="person-outline"
          title={customer?.name ?? ''}
          detail={joined(
            repair.shelf && t('onShelf', { shelf: isolated(repair.shelf) }),
            technician && t('workedBy', { name: isolated(technician.name) }),
          )}
          trailing={repair.unrepaired && <Pill label={t('notRepaired')} tone="danger" />}
        />
        {repair.leftWith ? (
          <Banner tone="primary" text={t('handBackWith', { things: isolated(repair.leftWith) })} />
        ) : null}
        {!correcting && <PriceWarning repair={repair} />}
        <View className="gap-1 rounded-tile bg-field p-3">
          <Line label={t('total')} value={money(totalCents)} />
          {repair.depositCents > 0 && <Line label={t('deposit')} value={money(repair.depositCents)} />}
          <Line strong label={t(refundCents ? 'toRefund' : 'balance')} value={money(Math.abs(balanceCents))} />
          {correcting && <Line label={t('takenAtHandover')} value={money(takenCents)} />}
          {correcting && isReadable && <Line strong label={t('willBeOwed')} value={money(debtCents)} />}
        </View>
        {excessCents > 0 && <Banner tone="warn" text={t('takenTooMuch', { amount: money(excessCents) })} />}
      </View>
      {balanceCents > 0 && (
        <PaymentFields form={form} balanceCents={balanceCents} debtCents={isReadable ? debtCents : 0} />
      )}
      {refundCents > 0 && <RefundChoice methods={methods} {...form.field('refundMethod')} />}
      <Field label={t('field.note')} {...form.field('note')} />
    </FormSheet>
  );
}

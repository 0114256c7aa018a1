import { chargesFor, deliveryOutcome, repairTotals, type Repair } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import { useSync } from '../../../../context/ShopContext';
import Banner from '../../../components/Banner';
import Box from '../../../components/Box';
import Checkbox from '../../../components/Checkbox';
import Field from '../../../components/Field';
import FormSheet from '../../../components/FormSheet';
import Line from '../../../components/Line';
import { replaceSheet } from '../../../components/sheets';
import { useRecord, useShop } from '../../../data/records';
import type { QueuedWrite } from '../../../data/sync/queue';
import { useFormat } from '../../../hooks/useFormat';
import { TypedAmounts, useWriteForm } from '../../../hooks/useWriteForm';
import { orderTitle } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import { currencyOf } from '../../sync/write-text';
import { amountSoFar } from '../money/amount-so-far';
import RefundChoice, { useRefundMethods } from '../money/RefundChoice';
import { handoverPayment, handoverValuesOf, type HandoverValues } from '../moves/handover';
import HandoverFacts from '../moves/HandoverFacts';
import PaymentFields from '../moves/PaymentFields';
import PriceWarning from '../moves/PriceWarning';
import PrintSheet from './PrintSheet';

interface Props {
  repair: Repair;
  /** A delivery that the server refused. */
  correcting?: QueuedWrite;
}

export default function DeliverSheet({ repair: opened, correcting }: Props): ReactElement {
  const stored = useRecord('repair', opened.id) ?? opened;
  const methods = useRefundMethods(stored);
  const { replica } = useSync();
  const [raisesPrice, setRaisesPrice] = useState(false);
  const { currency } = useShop();
  const { money } = useFormat();

  const initial: HandoverValues = correcting
    ? handoverValuesOf(correcting.input, currencyOf(correcting, currency))
    : { paidCents: null, method: 'cash', tenders: null, refundMethod: methods[0], note: '' };
  const takenCents = amountSoFar(initial.paidCents ?? '', currency) ?? 0;
  const excessCents = takenCents - Math.max(0, repairTotals(stored).balanceCents);
  const repair = raisesPrice ? { ...stored, ...chargesFor(stored, stored.depositCents + takenCents) } : stored;
  const { totalCents, balanceCents } = repairTotals(repair);
  const form = useWriteForm({
    initial,
    // A new price has to reach the server first, so then the refused delivery is replaced, not retried.
    correcting: raisesPrice ? undefined : correcting,
    writes: (values, typed) => [
      raisesPrice && { action: 'settlePrice', input: { repairId: repair.id, totalCents } },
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
    onSaved() {
      if (correcting && raisesPrice) void replica.discard(correcting.key);
      replaceSheet(<PrintSheet id={repair.id} kind="delivery" />);
    },
  });
  const preview = new TypedAmounts(currency);
  const { paidCents } = handoverPayment(form.values, balanceCents, preview);
  const isReadable = preview.problems.length === 0;
  const { debtCents, refundCents } = deliveryOutcome(repair, paidCents);
  return (
    <FormSheet title={orderTitle(repair)} form={form} submitLabel={t('move.delivered')}>
      <Box className="-mt-2 gap-2">
        <HandoverFacts repair={repair} />
        {!correcting && <PriceWarning repair={repair} />}
        <Box className="gap-1 rounded-tile bg-field p-3">
          <Line label={t('total')} value={money(totalCents)} />
          {repair.depositCents > 0 && <Line label={t('deposit')} value={money(repair.depositCents)} />}
          <Line strong label={t(refundCents ? 'toRefund' : 'balance')} value={money(Math.abs(balanceCents))} />
          {correcting && <Line label={t('takenAtHandover')} value={money(takenCents)} />}
          {correcting && isReadable && <Line strong label={t('willBeOwed')} value={money(debtCents)} />}
        </Box>
        {excessCents > 0 && !raisesPrice && (
          <Banner tone="warn" text={t('takenTooMuch', { amount: money(excessCents) })} />
        )}
        {excessCents > 0 && <Checkbox label={t('raiseToTaken')} value={raisesPrice} onChange={setRaisesPrice} />}
      </Box>
      {balanceCents > 0 && (
        <PaymentFields form={form} balanceCents={balanceCents} debtCents={isReadable ? debtCents : 0} />
      )}
      {refundCents > 0 && <RefundChoice methods={methods} {...form.field('refundMethod')} />}
      <Field label={t('field.note')} {...form.field('note')} />
    </FormSheet>
  );
}

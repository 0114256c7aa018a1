import { installmentStatusOn, isCancelledDue, outstanding, type Due } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { useRecord, useToday } from '../../data/records';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { useEditing } from '../../hooks/useEditing';
import PaymentSheet from './PaymentSheet';

const DUE_TONES = { due: 'primary', paid: 'success', overdue: 'danger', cancelled: 'muted' } as const;

/** A debt or an installment. Tapping one that is unpaid takes a payment for it. */
export default function DueRow({ due }: { due: Due }): ReactElement {
  const [today, { money }, { edit }, customer] = [
    useToday(),
    useFormat(),
    useEditing(),
    useRecord('customer', due.customerId),
  ];
  const status = isCancelledDue(due)
    ? 'cancelled'
    : 'planId' in due
      ? installmentStatusOn(due, today)
      : outstanding(due) > 0
        ? 'due'
        : 'paid';
  const title = 'planId' in due ? t('installmentNumber', { seq: due.seq }) : (due.note ?? t(`debt.${due.sourceType}`));
  const partly = due.paidCents > 0 && status !== 'paid';
  return (
    <Row
      flush
      title={title}
      detail={formatDay(due.dueDate)}
      value={money(due.amountCents)}
      valueNote={partly ? t('leftOf', { amount: money(outstanding(due)) }) : undefined}
      onPress={customer && status !== 'paid' ? () => edit(<PaymentSheet customer={customer} due={due} />) : undefined}
    >
      <Pill label={t(`due.${status}`)} tone={DUE_TONES[status]} />
    </Row>
  );
}

import { installmentStatusOn, isCancelledDue, outstanding, type Due } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { useRecord, useToday } from '../../data/records';
import { useEditing } from '../../hooks/useEditing';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import PaymentSheet from './PaymentSheet';

const DUE_TONES = { due: 'primary', paid: 'success', overdue: 'danger', cancelled: 'muted' } as const;

function shownStatus(due: Due, today: string): keyof typeof DUE_TONES {
  if (isCancelledDue(due)) return 'cancelled';
  if ('planId' in due) return installmentStatusOn(due, today);
  return outstanding(due) > 0 ? 'due' : 'paid';
}

/** A debt or an installment. Tapping one that is unpaid takes a payment for it. */
export default function DueRow({ due, flush = true }: { due: Due; flush?: boolean }): ReactElement {
  const status = shownStatus(due, useToday());
  const customer = useRecord('customer', due.customerId);
  const { money } = useFormat();
  const { edit } = useEditing();
  const leftCents = outstanding(due);
  return (
    <Row
      flush={flush}
      title={'planId' in due ? t('installmentNumber', { seq: due.seq }) : (due.note ?? t(`debt.${due.sourceType}`))}
      detail={formatDay(due.dueDate)}
      value={due.amountCents > 0 ? money(due.amountCents) : undefined}
      tone={status === 'cancelled' ? 'muted' : undefined}
      valueNote={due.paidCents > 0 && leftCents > 0 ? t('leftOf', { amount: money(leftCents) }) : undefined}
      onPress={customer && leftCents > 0 ? () => edit(<PaymentSheet customer={customer} due={due} />) : undefined}
    >
      <Pill label={t(`due.${status}`)} tone={DUE_TONES[status]} />
    </Row>
  );
}

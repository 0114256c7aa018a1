import { isVoidable, type Payment } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Row from '../../components/Row';
import { useIsOwner } from '../../data/records';
import { useDelete } from '../../hooks/useDelete';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';
import { joined } from '../../i18n/format';

export default function PaymentRow({ payment, flush }: { payment: Payment; flush?: boolean }): ReactElement {
  const { money, moment } = useFormat();
  const mayVoid = useIsOwner() && isVoidable(payment);
  const remove = useDelete();
  const askToVoid = (): void =>
    remove(t('action.voidPayment'), t('voidDetail'), { action: 'voidPayment', input: { id: payment.id } });
  return (
    <Row
      flush={flush}
      title={joined(t(`payment.${payment.kind}`), t(`method.${payment.method}`))}
      detail={moment(payment.at)}
      value={money(payment.amountCents)}
      tone={payment.voidedAt ? 'muted' : undefined}
      valueNote={payment.voidedAt ? t('voided') : undefined}
      onPress={mayVoid ? askToVoid : undefined}
    />
  );
}

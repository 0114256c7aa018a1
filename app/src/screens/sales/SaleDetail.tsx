import { linesTotal, outstanding, returnable, sum, type SaleReturn } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Line from '../../components/Line';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useRecord, useRecords } from '../../data/records';
import { useBundle } from '../../data/remote';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';
import { joined, latin } from '../../i18n/format';
import { go } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/types';
import CustomerRow from '../customers/CustomerRow';
import DueRow from '../customers/DueRow';
import { useEditing } from '../../hooks/useEditing';
import LoadingPage from '../../components/LoadingPage';
import RecordNotices from '../sync/RecordNotices';
import { paidBy } from './paid-by';
import ReturnSheet from './ReturnSheet';
import { useSaleCredit } from './useSaleCredit';

export default function SaleDetail({
  route: {
    params: { id },
  },
}: ScreenProps<'SaleDetail'>): ReactElement {
  const whole = useBundle('sale', id);
  const sale = useRecord('sale', id);
  const customer = useRecord('customer', sale?.customerId);
  const lines = useRecords('saleLine', { saleId: id });
  const returns = useRecords('saleReturn', { saleId: id });
  const payments = useRecords('payment', { targetId: id });
  const { plan, dues } = useSaleCredit(id);
  const { edit } = useEditing();
  const { money, moment } = useFormat();
  if (!sale || whole.status !== 'ready') return <LoadingPage title={t('sale')} {...whole} />;
  const kept = lines.filter((line) => returnable(line) > 0);
  const refundText = ({ at, refundCents }: SaleReturn): string => {
    if (refundCents === 0) return t('return.offDebt');
    const refund = payments.find((payment) => payment.at === at && payment.amountCents === -refundCents);
    return joined(`${t('refunded')} ${money(refundCents)}`, refund && t(`method.${refund.method}`));
  };
  return (
    <Page
      title={t('sale')}
      footer={
        kept.length > 0 && (
          <Button
            look="outlined"
            label={t('action.returnSale')}
            onPress={() => edit(<ReturnSheet sale={sale} lines={kept} />)}
          />
        )
      }
    >
      <RecordNotices type="sale" id={id} />
      <Card>
        {customer && <CustomerRow customer={customer} onPress={() => go('CustomerDetail', { id: customer.id })} />}
        <Text size="secondary" tone="muted">
          {joined(paidBy(sale), moment(sale.at))}
        </Text>
        {lines.map((line) => (
          <Row
            key={line.id}
            flush
            title={line.name}
            detail={latin(`${line.qty} × ${money(line.unitPriceCents)}`)}
            value={money(linesTotal([line]))}
            valueNote={line.returnedQty ? t('returnedQty', { qty: line.returnedQty }) : undefined}
          />
        ))}
        <Line strong label={t('total')} value={money(sale.totalCents)} />
        {plan && (
          <Line
            label={t('field.downCents')}
            value={joined(sale.method && t(`method.${sale.method}`), money(plan.downCents))}
          />
        )}
        {plan && (
          <Line
            label={t('interestCents')}
            value={money(sale.interestCents - sum(returns, ({ interestCents }) => interestCents))}
          />
        )}
        {dues.length > 0 && <Line strong label={t('stillOwed')} value={money(sum(dues, outstanding))} />}
      </Card>
      {returns.length > 0 && (
        <Card title={t('returned')}>
          {returns.map((entry) => (
            <Row
              key={entry.id}
              flush
              title={moment(entry.at)}
              value={money(entry.valueCents)}
              detail={refundText(entry)}
            />
          ))}
        </Card>
      )}
      {dues.length > 0 && (
        <Card title={t(plan ? 'schedule' : 'debts')}>
          {dues.map((due) => (
            <DueRow key={due.id} due={due} />
          ))}
        </Card>
      )}
    </Page>
  );
}

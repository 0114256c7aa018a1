import { linesTotal, outstanding, returnable, sum } from '@repair-shop/core';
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
import DueRow from '../customers/DueRow';
import { useEditing } from '../../hooks/useEditing';
import LoadingPage from '../../components/LoadingPage';
import ReturnSheet from './ReturnSheet';

export default function SaleDetail({
  route: {
    params: { id },
  },
}: ScreenProps<'SaleDetail'>): ReactElement {
  const [whole, sale, { edit }, { money, moment }] = [
    useBundle('sale', id),
    useRecord('sale', id),
    useEditing(),
    useFormat(),
  ];
  const customer = useRecord('customer', sale?.customerId);
  const [lines, returns, [plan]] = [
    useRecords('saleLine', { saleId: id }),
    useRecords('saleReturn', { saleId: id }),
    useRecords('installmentPlan', { saleId: id }),
  ];
  const dues = [...useRecords('debt', { sourceId: id }), ...useRecords('installment', { saleId: id })];
  if (!sale || whole.status !== 'ready') return <LoadingPage title={t('sale')} {...whole} />;
  const kept = lines.filter((line) => returnable(line) > 0);
  return (
    <Page
      title={t('sale')}
      footer={
        kept.length > 0 && (
          <Button
            look="outlined"
            label={t('action.returnSale')}
            onPress={() => edit(<ReturnSheet saleId={id} lines={kept} />)}
          />
        )
      }
    >
      <Card>
        {customer && (
          <Row
            flush
            icon="person-outline"
            title={customer.name}
            onPress={() => go('CustomerDetail', { id: customer.id })}
          />
        )}
        <Text size="secondary" tone="muted">
          {joined(t(`payType.${sale.payType}`), moment(sale.at))}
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
        {plan && <Line label={t('field.downCents')} value={money(plan.downCents)} />}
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
              valueNote={`${t('refunded')} ${money(entry.refundCents)}`}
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

import { isVoidable, LIMITS, oldestDueFirst, type Payment, type RecordType } from '@repair-shop/core';
import { Fragment, type ReactElement } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Line from '../../components/Line';
import LoadState from '../../components/LoadState';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useList, type Listed, List } from '../../data/lists';
import { useIsOwner, useNow, useRecord } from '../../data/records';
import { useBundle } from '../../data/remote';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';
import { joined, phoneText } from '../../i18n/format';
import { goBack } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/types';
import RepairRow from '../repairs/RepairRow';
import SaleRow from '../sales/SaleRow';
import { useEditing } from '../../hooks/useEditing';
import LoadingPage from '../../components/LoadingPage';
import { useDelete } from '../../hooks/useDelete';
import CustomerSheet from './CustomerSheet';
import DebtSheet from './DebtSheet';
import DueRow from './DueRow';
import PaymentSheet from './PaymentSheet';

function Section<T extends RecordType>({
  title,
  list,
  renderRow,
}: {
  title: string;
  list: List<T>;
  renderRow: (row: Listed<T>) => ReactElement;
}): ReactElement {
  return (
    <Card title={title}>
      {list.rows.map((row) => (
        <Fragment key={row.id}>{renderRow(row)}</Fragment>
      ))}
      {list.rows.length === 0 && list.status === 'ready' && (
        <Text size="secondary" tone="muted">
          {t('none')}
        </Text>
      )}
      <LoadState {...list} partial />
      {list.hasMore && <Button small look="quiet" label={t('showMore')} onPress={list.loadMore} />}
    </Card>
  );
}

export default function CustomerDetail({
  route: {
    params: { id },
  },
}: ScreenProps<'CustomerDetail'>): ReactElement {
  const [whole, customer, now, isOwner, remove] = [
    useBundle('customer', id),
    useRecord('customer', id),
    useNow(),
    useIsOwner(),
    useDelete(),
  ];
  const [{ edit }, { money, moment }] = [useEditing(), useFormat()];
  const theirs = { match: { customerId: id } };
  const [repairs, sales, debts, payments] = [
    useList('repair', theirs),
    useList('sale', theirs),
    useList('debt', theirs),
    useList('payment', theirs),
  ];
  const installments = useList('installment', { ...theirs, params: { limit: LIMITS.page } });
  if (!customer) return <LoadingPage title={t('customer')} {...whole} />;
  const paymentRow = (payment: Payment): ReactElement => (
    <Row
      flush
      title={joined(t(`payment.${payment.kind}`), t(`method.${payment.method}`))}
      detail={moment(payment.at)}
      value={money(payment.amountCents)}
      tone={payment.voidedAt ? 'muted' : undefined}
      valueNote={payment.voidedAt ? t('voided') : undefined}
      onPress={
        isOwner && isVoidable(payment)
          ? () => remove(t('action.voidPayment'), t('voidDetail'), { action: 'voidPayment', input: { id: payment.id } })
          : undefined
      }
    />
  );
  return (
    <Page
      title={customer.name}
      actions={
        <IconButton
          icon="create-outline"
          label={t('action.editCustomer')}
          onPress={() => edit(<CustomerSheet customer={customer} />)}
        />
      }
      footer={
        customer.owedCents > 0 && (
          <Button label={t('action.recordPayment')} onPress={() => edit(<PaymentSheet customer={customer} />)} />
        )
      }
    >
      <Card>
        <Line strong label={t('stillOwed')} value={money(customer.owedCents)} />
        {customer.phone && <Line label={t('field.phone')} value={phoneText(customer.phone)} />}
        {customer.notes && <Line label={t('field.notes')} value={customer.notes} />}
        <Button
          small
          look="outlined"
          icon="add"
          label={t('addDebt')}
          onPress={() => edit(<DebtSheet customerId={id} />)}
        />
      </Card>
      <Section title={t('debts')} list={debts} renderRow={(debt) => <DueRow due={debt} />} />
      <Section<'installment'>
        title={t('installments')}
        list={{ ...installments, rows: [...installments.rows].sort(oldestDueFirst) }}
        renderRow={(due) => <DueRow due={due} />}
      />
      <Section
        title={t('tab.Repairs')}
        list={repairs}
        renderRow={(repair) => <RepairRow flush repair={repair} now={now} />}
      />
      <Section title={t('tab.Sales')} list={sales} renderRow={(sale) => <SaleRow flush sale={sale} />} />
      <Section title={t('payments')} list={payments} renderRow={paymentRow} />
      <Button
        look="quietDanger"
        label={t('action.deleteCustomer')}
        onPress={() => remove(t('delete'), t('archiveDetail'), { action: 'deleteCustomer', input: { id } }, goBack)}
      />
    </Page>
  );
}

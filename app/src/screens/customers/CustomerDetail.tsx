import type { Customer } from '@repair-shop/core';
import { useEffect, type ReactElement } from 'react';
import ArchivedBanner from '../../components/ArchivedBanner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Line from '../../components/Line';
import LoadingPage from '../../components/LoadingPage';
import Page from '../../components/Page';
import { useIsOwner, useRecord } from '../../data/records';
import { useBundle } from '../../data/remote';
import { useDelete } from '../../hooks/useDelete';
import { useEditing } from '../../hooks/useEditing';
import { useFormat } from '../../hooks/useFormat';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import { phoneText } from '../../i18n/format';
import { goBack } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/types';
import RecordNotices from '../sync/RecordNotices';
import CustomerSheet from './CustomerSheet';
import DealingCards from './DealingCards';
import DealingsPage from './DealingsPage';
import DebtSheet from './DebtSheet';
import MergeSheet from './MergeSheet';
import PaymentSheet from './PaymentSheet';
import { DEALING_TYPES } from './useDealings';

function Account({ customer }: { customer: Customer }): ReactElement {
  const { id, archived } = customer;
  const isOwner = useIsOwner();
  const { edit } = useEditing();
  const { money } = useFormat();
  const remove = useDelete();
  const write = useWrite();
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
      <RecordNotices type="customer" id={id} />
      {archived && (
        <ArchivedBanner onRestore={() => void write({ action: 'restoreCustomer', input: { customerId: id } })} />
      )}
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
      <DealingCards customerId={id} />
      {isOwner && (
        <Button look="quiet" label={t('mergeInto')} onPress={() => edit(<MergeSheet customer={customer} />)} />
      )}
      {!archived && (
        <Button
          look="quietDanger"
          label={t('action.deleteCustomer')}
          onPress={() => remove(t('delete'), t('archiveDetail'), { action: 'deleteCustomer', input: { id } }, goBack)}
        />
      )}
    </Page>
  );
}

export default function CustomerDetail({ route: { params }, navigation }: ScreenProps<'CustomerDetail'>): ReactElement {
  const bundle = useBundle('customer', params.id);
  const customer = useRecord('customer', params.id);
  const keptId = customer?.mergedIntoId;
  useEffect(() => {
    if (keptId) navigation.setParams({ id: keptId });
  }, [navigation, keptId]);
  if (!customer || keptId)
    return <LoadingPage title={t('customer')} {...bundle} {...(keptId && { status: 'loading' })} />;
  const type = DEALING_TYPES.find((name) => name === params.list);
  return type ? <DealingsPage customer={customer} type={type} /> : <Account customer={customer} />;
}

import type { Customer } from '@repair-shop/core';
import type { ReactElement } from 'react';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import RecordList from '../../components/RecordList';
import { t } from '../../i18n';
import { joined } from '../../i18n/format';
import { useDealings, type DealingType } from './useDealings';

/** One of a customer's lists in full, however long. */
export default function DealingsPage({ customer, type }: { customer: Customer; type: DealingType }): ReactElement {
  const dealings = useDealings(type, customer.id, { flush: false });
  return (
    <Page title={joined(dealings.title, customer.name)} body="list">
      <RecordList {...dealings} empty={<EmptyState icon="document-text-outline" title={t('none')} />} />
    </Page>
  );
}

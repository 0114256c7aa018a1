import type { Expense } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import { useList } from '../../data/lists';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';
import { formatDay, joined } from '../../i18n/format';
import { useEditing } from '../../hooks/useEditing';
import ExpenseSheet from './ExpenseSheet';

export default function Expenses(): ReactElement {
  const list = useList('expense');
  const { edit } = useEditing();
  const { money } = useFormat();
  const renderRow = (expense: Expense): ReactElement => (
    <Row
      title={expense.category}
      detail={joined(formatDay(expense.date), expense.note)}
      value={money(expense.amountCents)}
      onPress={() => edit(<ExpenseSheet expense={expense} />)}
    />
  );
  return (
    <Page
      title={t('expensesCents')}
      body="list"
      footer={<Button label={t('action.createExpense')} onPress={() => edit(<ExpenseSheet />)} />}
    >
      <RecordList
        {...list}
        renderRow={renderRow}
        empty={<EmptyState icon="wallet-outline" title={t('noExpenses')} />}
      />
    </Page>
  );
}

import { commonest, type Expense } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Choices from '../../components/Choices';
import DayField from '../../components/DayField';
import Field from '../../components/Field';
import FormSheet from '../../components/FormSheet';
import { closeSheet } from '../../components/sheets';
import { useRecords, useToday } from '../../data/records';
import { useFormat } from '../../hooks/useFormat';
import { changedFields, useWriteForm } from '../../hooks/useWriteForm';
import { t } from '../../i18n';
import AmountField from '../../fields/AmountField';
import { useDelete } from '../../hooks/useDelete';
import RecordNotices from '../sync/RecordNotices';

export default function ExpenseSheet({ expense }: { expense?: Expense }): ReactElement {
  const today = useToday();
  const format = useFormat();
  const remove = useDelete();
  const history = useRecords('expense');
  const form = useWriteForm({
    initial: {
      category: expense?.category ?? '',
      amountCents: format.typed(expense?.amountCents),
      date: expense?.date ?? today,
      note: expense?.note ?? '',
    },
    writes(values, typed, id) {
      const details = { ...values, amountCents: typed.amount(values.amountCents, 'amountCents') };
      return [
        expense
          ? {
              action: 'editExpense',
              input: { id: expense.id, baseVersion: expense.version, ...changedFields(expense, details) },
            }
          : { action: 'createExpense', input: { id: id(), ...details } },
      ];
    },
  });
  return (
    <FormSheet
      title={t(expense ? 'action.editExpense' : 'action.createExpense')}
      form={form}
      submitLabel={t('save')}
      secondary={
        expense && (
          <Button
            look="quietDanger"
            label={t('delete')}
            onPress={() =>
              remove(t('delete'), expense.category, { action: 'deleteExpense', input: { id: expense.id } }, closeSheet)
            }
          />
        )
      }
    >
      {expense && <RecordNotices type="expense" id={expense.id} />}
      <Banner tone="primary" text={t('stockIsNoExpense')} />
      <Field label={t('field.category')} required {...form.field('category')}>
        <Choices
          scrolls
          options={commonest(
            history.map(({ category }) => category),
            t('starters.expense').split('|'),
            6,
          )}
          value={form.values.category}
          onChange={(category) => form.set({ category })}
        />
      </Field>
      <AmountField label={t('field.amountCents')} required {...form.field('amountCents')} />
      <DayField label={t('field.date')} {...form.field('date')} />
      <Field label={t('field.note')} {...form.field('note')} />
    </FormSheet>
  );
}

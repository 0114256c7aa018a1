import { dueType, outstanding, refuse, timeOn, type Customer, type Due, type PaymentMethod } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Choices from '../../components/Choices';
import DayField from '../../components/DayField';
import FormSheet from '../../components/FormSheet';
import Line from '../../components/Line';
import { useShop, useToday } from '../../data/records';
import { useFormat } from '../../hooks/useFormat';
import { useWriteForm } from '../../hooks/useWriteForm';
import { t } from '../../i18n';
import AmountField from '../../fields/AmountField';
import MethodChoice from '../../fields/MethodChoice';

const NOON = 12;

export default function PaymentSheet({ customer, due }: { customer: Customer; due?: Due }): ReactElement {
  const [today, { timeZone }, format] = [useToday(), useShop(), useFormat()];
  const owed = due ? outstanding(due) : customer.owedCents;
  const form = useWriteForm({
    initial: { amountCents: due ? format.typed(owed) : '', method: 'cash' as PaymentMethod, day: today },
    errorField: { at: 'day' },
    writes({ amountCents, method, day }, typed, id) {
      if (!day || day > today) refuse('bad_date', 'day');
      const at = day === today ? undefined : timeOn(day, NOON, timeZone);
      const target = due && { targetType: dueType(due), targetId: due.id };
      return [
        {
          action: 'recordPayment',
          input: {
            id: id(),
            customerId: customer.id,
            amountCents: typed.amount(amountCents, 'amountCents'),
            method,
            at,
            ...target,
          },
        },
      ];
    },
  });
  return (
    <FormSheet title={t('action.recordPayment')} form={form} submitLabel={t('save')}>
      <Line strong label={t('stillOwed')} value={format.money(owed)} />
      <AmountField label={t('field.amountCents')} required {...form.field('amountCents')}>
        <Choices
          options={[format.typed(owed)]}
          value={form.values.amountCents}
          labelOf={() => t('paidInFull')}
          onChange={(amountCents) => form.set({ amountCents })}
        />
      </AmountField>
      <MethodChoice {...form.field('method')} />
      <DayField label={t('field.date')} latest={today} {...form.field('day')} />
    </FormSheet>
  );
}

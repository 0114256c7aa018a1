import {
  amountText,
  dayOf,
  dueType,
  outstanding,
  refuse,
  timeOn,
  type ActionInput,
  type Customer,
  type Due,
} from '@repair-shop/core';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import Choices from '../../components/Choices';
import DayField from '../../components/DayField';
import FormSheet from '../../components/FormSheet';
import Line from '../../components/Line';
import { closeSheet } from '../../components/sheets';
import { useIsOwner, useShop, useShopState, useToday } from '../../data/records';
import type { QueuedWrite } from '../../data/sync/queue';
import AmountField from '../../fields/AmountField';
import MethodChoice from '../../fields/MethodChoice';
import { useDelete } from '../../hooks/useDelete';
import { useFormat } from '../../hooks/useFormat';
import { useWriteForm } from '../../hooks/useWriteForm';
import { t } from '../../i18n';
import { currencyOf } from '../sync/write-text';

const NOON = 12;

interface Props {
  customer: Customer;
  due?: Due;
  /** A payment that the server refused. */
  correcting?: QueuedWrite;
}

function VoidDebtButton({ due }: { due: Due }): ReactElement | null {
  const isOwner = useIsOwner();
  const { money } = useFormat();
  const remove = useDelete();
  if (!isOwner || !('sourceType' in due) || due.sourceType !== 'manual') return null;
  const label = t('action.voidDebt');
  const detail = t('voidDebtDetail', { amount: money(due.amountCents) });
  return (
    <Button
      look="quietDanger"
      label={label}
      onPress={() => remove(label, detail, { action: 'voidDebt', input: { id: due.id } }, closeSheet)}
    />
  );
}

export default function PaymentSheet({ customer, due: chosenDue, correcting }: Props): ReactElement {
  const today = useToday();
  const { timeZone, currency } = useShop();
  const format = useFormat();
  const refused = correcting?.input as ActionInput<'recordPayment'> | undefined;
  // Money refused for a due since settled, or an order since closed, goes to whatever else the customer owes.
  const refusedId = refused?.targetId ?? '';
  const refusedDue = useShopState(({ tables }) => tables.debt.get(refusedId) ?? tables.installment.get(refusedId));
  const isDeposit = useShopState(({ tables }) => tables.repair.get(refusedId)?.closedDay === null);
  const due = refusedDue && outstanding(refusedDue) > 0 ? refusedDue : chosenDue;
  const target = isDeposit
    ? { targetType: 'repair' as const, targetId: refusedId }
    : due && { targetType: dueType(due), targetId: due.id };
  const owed = due ? outstanding(due) : customer.owedCents;
  const takenOn = correcting ? dayOf(refused?.at ?? correcting.at, timeZone) : today;
  const form = useWriteForm({
    initial: {
      amountCents:
        correcting && refused
          ? amountText(refused.amountCents, currencyOf(correcting, currency))
          : format.typed(due && owed),
      method: refused?.method ?? 'cash',
      day: takenOn,
    },
    correcting,
    errorField: { at: 'day' },
    writes({ amountCents, method, day }, typed, id) {
      if (!day || day > today) refuse('bad_date', 'day');
      return [
        {
          action: 'recordPayment',
          input: {
            id: id(),
            customerId: customer.id,
            amountCents: typed.amount(amountCents, 'amountCents'),
            method,
            at: day === takenOn ? refused?.at : timeOn(day, NOON, timeZone),
            ...target,
          },
        },
      ];
    },
  });
  return (
    <FormSheet
      title={t('action.recordPayment')}
      form={form}
      submitLabel={t('save')}
      secondary={chosenDue && <VoidDebtButton due={chosenDue} />}
    >
      {!isDeposit && <Line strong label={t('stillOwed')} value={format.money(owed)} />}
      <AmountField label={t('field.amountCents')} required {...form.field('amountCents')}>
        {!isDeposit && owed > 0 && (
          <Choices
            options={[format.typed(owed)]}
            value={form.values.amountCents}
            labelOf={() => t('paidInFull')}
            onChange={(amountCents) => form.set({ amountCents })}
          />
        )}
      </AmountField>
      <MethodChoice {...form.field('method')} />
      <DayField label={t('field.date')} latest={today} {...form.field('day')} />
    </FormSheet>
  );
}

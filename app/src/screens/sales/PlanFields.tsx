import { checked, PERIODS, planTerms, scheduleFor } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Card from '../../components/Card';
import Choices from '../../components/Choices';
import Field from '../../components/Field';
import Line from '../../components/Line';
import { useShop, useToday } from '../../data/records';
import type { Form } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { TypedAmounts } from '../../hooks/useWriteForm';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import AmountField from '../../fields/AmountField';
import { readPlan, type PlanValues } from './plan-values';

export default function PlanFields({ form, totalCents }: { form: Form<PlanValues>; totalCents: number }): ReactElement {
  const today = useToday();
  const { money } = useFormat();
  const { currency } = useShop();
  const typed = new TypedAmounts(currency);
  const schedule = typed.attempt(() =>
    scheduleFor(totalCents, checked(planTerms, readPlan(form.values, typed)), today, currency),
  );
  return (
    <>
      <AmountField label={t('field.downCents')} {...form.field('downCents')} />
      <Field label={t('field.ratePct')} kind="amount" unit="%" hint={t('rateHint')} {...form.field('ratePct')} />
      <Field label={t('field.count')} required kind="count" {...form.field('count')} />
      <Choices options={PERIODS} labelOf={(period) => t(`period.${period}`)} {...form.field('period')} />
      {schedule !== 1 && typed.problems.length === 0 && (
        <Card title={t('schedule')}>
          {schedule.payments.map(({ seq, dueDate, amountCents }) => (
            <Line key={seq} label={formatDay(dueDate)} value={money(amountCents)} />
          ))}
          <Line strong label={t('interestCents')} value={money(schedule.interestCents)} />
        </Card>
      )}
    </>
  );
}

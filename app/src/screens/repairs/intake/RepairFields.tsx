import type { Repair } from '@repair-shop/core';
import type { ReactElement, ReactNode } from 'react';
import Choices from '../../../components/Choices';
import Field from '../../../components/Field';
import Later from '../../../components/Later';
import { useRecords } from '../../../data/records';
import AmountField from '../../../fields/AmountField';
import type { Form } from '../../../hooks/useForm';
import { t } from '../../../i18n';
import PasscodeField from './PasscodeField';
import PhraseField from './PhraseField';
import PromiseField from './PromiseField';
import ShelfField from './ShelfField';
import { useSuggestions } from './useSuggestions';
import type { RepairValues } from './values';

interface Props {
  form: Form<RepairValues>;
  /** The order being edited. */
  repair?: Repair;
  /** Only an intake has these. */
  photos?: ReactNode;
  deposit?: ReactNode;
}

export default function RepairFields({ form, repair, photos, deposit }: Props): ReactElement {
  const members = useRecords('member', { active: true });
  const offered = useSuggestions(form.values.brand, form.values.customerId);
  return (
    <>
      {(['brand', 'model'] as const).map((name) => (
        <Field key={name} label={t(`field.${name}`)} required kind="name" {...form.field(name)}>
          <Choices scrolls options={offered[name]} {...form.field(name)} />
        </Field>
      ))}
      <PhraseField
        label={t('field.reportedFault')}
        required
        phrases={offered.reportedFault}
        {...form.field('reportedFault')}
      />
      <Later atFirst>
        <PhraseField label={t('field.condition')} phrases={offered.condition} {...form.field('condition')} />
        {photos}
        <PhraseField label={t('field.leftWith')} phrases={offered.leftWith} {...form.field('leftWith')} />
        <AmountField label={t('field.estimateCents')} {...form.field('estimateCents')} />
        {deposit}
        <PasscodeField form={form} isSet={repair?.hasPasscode} />
        <PromiseField form={form} />
        <ShelfField {...form.field('shelf')} />
        <Choices
          label={t('field.technicianId')}
          options={['', ...members.map(({ id }) => id)]}
          labelOf={(id) => members.find((member) => member.id === id)?.name ?? t('nobody')}
          {...form.field('technicianId')}
        />
      </Later>
    </>
  );
}

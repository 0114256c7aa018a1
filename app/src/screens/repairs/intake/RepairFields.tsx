import { addDays, cleanImei, commonest, hasWrongCheckDigit, oldestFirst, type Repair } from '@repair-shop/core';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useSync } from '../../../../context/ShopContext';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import Choices from '../../../components/Choices';
import DayField from '../../../components/DayField';
import Field from '../../../components/Field';
import { useRecords, useToday } from '../../../data/records';
import type { Form } from '../../../hooks/useForm';
import { t } from '../../../i18n';
import AmountField from '../../../fields/AmountField';
import DeviceHistory from '../DeviceHistory';
import { STARTER_MODELS, type RepairValues } from './values';

const CHIPS = 8;
const PROMISES = [0, 1, 3] as const;
const LIST_BREAK = /[,،]\s*/;

interface Props {
  form: Form<RepairValues>;
  customerId?: string;
  /** The order being edited. */
  repair?: Repair;
  /** Money fields, after the estimate. */
  children?: ReactNode;
}

export default function RepairFields({ form, customerId, repair, children }: Props): ReactElement {
  const { values } = form;
  const [{ replica }, members, today] = [useSync(), useRecords('member', { active: true }), useToday()];
  // As the form opened, so that chips do not move under a finger when a colleague saves an order.
  const [history] = useState(() => [...replica.store.getState().tables.repair.values()].sort(oldestFirst));
  const offered = useMemo(() => {
    const phrases = (name: 'reportedFault' | 'condition'): string[] =>
      commonest(
        history.flatMap((past) => past[name].split(LIST_BREAK)).filter((text) => text.length < 40),
        t(`starters.${name}`).split('|'),
        CHIPS,
      );
    return {
      brand: commonest(
        history.map(({ brand }) => brand),
        Object.keys(STARTER_MODELS),
        CHIPS,
      ),
      reportedFault: phrases('reportedFault'),
      condition: phrases('condition'),
    };
  }, [history]);
  const models = useMemo(() => {
    const ofBrand = history.filter(({ brand }) => brand === values.brand);
    const theirs = ofBrand.filter((past) => past.customerId === customerId).map(({ model }) => model);
    return [
      ...new Set([
        ...theirs,
        ...commonest(
          ofBrand.map(({ model }) => model),
          STARTER_MODELS[values.brand] ?? [],
          CHIPS,
        ),
      ]),
    ];
  }, [history, values.brand, customerId]);
  const phraseChips = (name: 'reportedFault' | 'condition'): ReactElement => {
    const said = values[name].split(LIST_BREAK).filter(Boolean);
    const toggle = (phrase: string): void =>
      form.set({
        [name]: (said.includes(phrase) ? said.filter((other) => other !== phrase) : [...said, phrase]).join(t('comma')),
      });
    return (
      <ChipRow scrolls>
        {offered[name].map((phrase) => (
          <Chip
            key={phrase}
            role="checkbox"
            label={phrase}
            chosen={said.includes(phrase)}
            onPress={() => toggle(phrase)}
          />
        ))}
      </ChipRow>
    );
  };
  const fillDevice = ({ brand, model }: Repair): void => {
    if (!values.model) form.set({ brand, model });
  };
  return (
    <>
      <Field
        label={t('field.imei')}
        kind="code"
        warning={hasWrongCheckDigit(values.imei) ? t('imeiCheckDigit') : undefined}
        {...form.field('imei')}
      />
      {!repair && <DeviceHistory imei={cleanImei(values.imei)} onKnown={fillDevice} />}
      <Field label={t('field.brand')} required kind="name" {...form.field('brand')}>
        <Choices scrolls options={offered.brand} value={values.brand} onChange={(brand) => form.set({ brand })} />
      </Field>
      <Field label={t('field.model')} required kind="name" {...form.field('model')}>
        <Choices scrolls options={models} value={values.model} onChange={(model) => form.set({ model })} />
      </Field>
      <Field label={t('field.reportedFault')} required {...form.field('reportedFault')}>
        {phraseChips('reportedFault')}
      </Field>
      <Field label={t('field.condition')} {...form.field('condition')}>
        {phraseChips('condition')}
      </Field>
      <AmountField label={t('field.estimateCents')} {...form.field('estimateCents')} />
      {children}
      <Field
        label={t('field.passcodeNote')}
        kind="exact"
        hint={t(repair?.hasPasscode ? 'passcodeReplace' : 'passcodeHint')}
        {...form.field('passcodeNote')}
      >
        {repair?.hasPasscode && !values.passcodeNote && (
          <ChipRow>
            <Chip
              role="checkbox"
              label={t('erasePasscode')}
              chosen={values.erasesPasscode}
              onPress={() => form.set({ erasesPasscode: !values.erasesPasscode })}
            />
          </ChipRow>
        )}
      </Field>
      <DayField label={t('field.promisedDate')} {...form.field('promisedDate')}>
        <ChipRow scrolls>
          {PROMISES.map((days) => {
            const promisedDate = addDays(today, days);
            const chosen = promisedDate === values.promisedDate;
            return (
              <Chip
                key={days}
                label={t(`promise.${days}`)}
                chosen={chosen}
                onPress={() => form.set({ promisedDate: chosen ? '' : promisedDate })}
              />
            );
          })}
        </ChipRow>
      </DayField>
      <Choices
        label={t('field.technicianId')}
        options={['', ...members.map(({ id }) => id)]}
        labelOf={(id) => members.find((member) => member.id === id)?.name ?? t('nobody')}
        {...form.field('technicianId')}
      />
    </>
  );
}

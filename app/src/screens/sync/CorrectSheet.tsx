import { amountText, readAmount, readSignedWhole, repairTotals } from '@repair-shop/core';
import type { ReactElement } from 'react';
import { useSync } from '../../../context/ShopContext';
import Banner from '../../components/Banner';
import Field from '../../components/Field';
import FormSheet from '../../components/FormSheet';
import { closeSheet } from '../../components/sheets';
import { useRecord, useShop, useTable } from '../../data/records';
import type { QueuedWrite } from '../../data/sync/queue';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { fieldLabel } from '../../i18n/fields';
import { joined } from '../../i18n/format';
import { problemText } from '../../i18n/problems';
import { correctable, type Correctable } from './correctable';
import { setIn } from 'formik';

export default function CorrectSheet({ write }: { write: QueuedWrite }): ReactElement {
  const { replica } = useSync();
  const { currency } = useShop();
  const [items, repair] = [useTable('item'), useRecord('repair', write.repairId)];
  const parts = correctable(write.input);
  const shown = ({ name, value }: Correctable): string => {
    if (name === 'expectedTotalCents' && repair) return amountText(repairTotals(repair).totalCents, currency);
    return name.endsWith('Cents') ? amountText(Number(value), currency) : String(value);
  };
  const form = useForm({
    initial: Object.fromEntries(parts.map((part) => [part.path.join('_'), shown(part)])),
    errorField: Object.fromEntries(parts.map(({ path }) => [path.join('.'), path.join('_')])),
    save(values) {
      const corrected = parts.reduce((input, { path, name, value }) => {
        const [field, text = ''] = [path.join('.'), values[path.join('_')]];
        return setIn(
          input,
          field,
          typeof value === 'string'
            ? text
            : name.endsWith('Cents')
              ? readAmount(text, currency, field)
              : readSignedWhole(text, field),
        );
      }, write.input);
      return replica.retry(write.key, corrected);
    },
    onSaved: closeSheet,
  });
  return (
    <FormSheet title={t('correct')} form={form} submitLabel={t('sendAgain')}>
      {write.problems?.[0] && <Banner tone="warn" text={problemText(write.problems[0])} />}
      {parts.map(({ path, name, itemId }) => (
        <Field
          key={path.join()}
          label={joined(fieldLabel(name), items.get(itemId ?? '')?.name)}
          kind={name.endsWith('Cents') ? 'amount' : 'text'}
          {...form.field(path.join('_'))}
        />
      ))}
    </FormSheet>
  );
}

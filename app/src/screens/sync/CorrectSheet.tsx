import { amountText, readAmount, readSignedWhole } from '@repair-shop/core';
import { setIn } from 'formik';
import type { ReactElement } from 'react';
import { useSync } from '../../../context/ShopContext';
import Banner from '../../components/Banner';
import Field from '../../components/Field';
import FormSheet from '../../components/FormSheet';
import { closeSheet } from '../../components/sheets';
import { useShop, useTable } from '../../data/records';
import type { QueuedWrite } from '../../data/sync/queue';
import AmountField from '../../fields/AmountField';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { fieldLabel } from '../../i18n/fields';
import { joined } from '../../i18n/format';
import { problemText } from '../../i18n/problems';
import { correctable, type Correctable } from './correctable';
import { currencyOf, writeTitle } from './write-text';

export default function CorrectSheet({ write }: { write: QueuedWrite }): ReactElement {
  const { replica } = useSync();
  const { currency } = useShop();
  const items = useTable('item');
  const parts = correctable(write.input);
  // An amount is shown as it was typed, and read in the currency that the shop has now.
  const shown = ({ name, value }: Correctable): string =>
    name.endsWith('Cents') ? amountText(Number(value), currencyOf(write, currency)) : String(value);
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
    <FormSheet title={writeTitle(write)} form={form} submitLabel={t('sendAgain')}>
      {write.problems?.[0] && <Banner tone="warn" text={problemText(write.problems[0])} />}
      {parts.map(({ path, name, itemId }) => {
        const Input = name.endsWith('Cents') ? AmountField : Field;
        const label = joined(fieldLabel(name), items.get(itemId ?? '')?.name);
        return <Input key={path.join()} label={label} {...form.field(path.join('_'))} />;
      })}
    </FormSheet>
  );
}

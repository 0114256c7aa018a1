import type { ReactElement } from 'react';
import Choices from '../../components/Choices';
import Field from '../../components/Field';
import { useShop } from '../../data/records';
import { LISTED_COUNTRIES, regionOf, type Region } from '../../device/region';
import type { Form } from '../../hooks/useForm';
import { t } from '../../i18n';

export default function ProfileFields({ form }: { form: Form<Region & { name: string }> }): ReactElement {
  const { hasAmounts, currency } = useShop();
  return (
    <>
      <Field label={t('shopName')} required kind="name" {...form.field('name')} />
      <Field label={t('field.country')} required kind="code" hint={t('countryHint')} {...form.field('country')}>
        <Choices
          scrolls
          options={LISTED_COUNTRIES}
          value={form.values.country}
          labelOf={(country) => t(`country.${country}`)}
          onChange={(country) => form.set({ ...regionOf(country), ...(hasAmounts && { currency }) })}
        />
      </Field>
      <Field label={t('field.currency')} required kind="code" hint={t('currencyHint')} {...form.field('currency')} />
      <Field label={t('field.timeZone')} required kind="exact" {...form.field('timeZone')} />
    </>
  );
}

import { isTimeZone, wallClock } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Field from '../../components/Field';
import PickField from '../../components/PickField';
import { openSheet } from '../../components/sheets';
import { showNotice } from '../../components/Toasts';
import { useNow, useShop } from '../../data/records';
import type { Region } from '../../device/region';
import type { Form } from '../../hooks/useForm';
import { language, t } from '../../i18n';
import PlaceSheet from './PlaceSheet';
import { loadPlaces, usePlaces, type Places } from './usePlaces';

function withPlaces(open: (places: Places) => void): void {
  loadPlaces().then(open, () => showNotice(t('needsServer')));
}

export default function ProfileFields({ form }: { form: Form<Region & { name: string }> }): ReactElement {
  const { hasAmounts, currency } = useShop();
  const now = useNow();
  const names = usePlaces();
  const locale = language();
  const { country, timeZone } = form.values;

  const chooseZone = (places: Places, firstCountry = country): void =>
    openSheet(
      <PlaceSheet
        title={t('field.timeZone')}
        places={places
          .countriesFrom(firstCountry, locale)
          .flatMap((code) =>
            places
              .zonesOf(code)
              .map((zone) => ({ id: `${code} ${zone}`, zone, name: places.zoneName(zone, code, locale) })),
          )}
        noteOf={({ zone }) => (isTimeZone(zone) ? wallClock(now, zone).slice(11) : undefined)}
        onPick={({ zone }) => form.set({ timeZone: zone })}
      />,
    );
  const chooseCountry = (places: Places): void =>
    openSheet(
      <PlaceSheet
        title={t('field.country')}
        places={places.countriesFrom(country, locale).map((id) => ({ id, name: places.countryName(id, locale) }))}
        onPick={({ id }) => {
          const region = places.regionOf(id, timeZone);
          form.set({ ...region, ...(hasAmounts && { currency }) });
          if (!region.timeZone) chooseZone(places, id);
        }}
      />,
    );
  return (
    <>
      <Field label={t('shopName')} required kind="name" {...form.field('name')} />
      <PickField
        label={t('field.country')}
        required
        hint={t('countryHint')}
        error={form.errorAt('country') && t('refusal.required')}
        value={names?.countryName(country, locale) ?? country}
        onPress={() => withPlaces(chooseCountry)}
      />
      <Field label={t('field.currency')} required kind="code" hint={t('currencyHint')} {...form.field('currency')} />
      <PickField
        label={t('field.timeZone')}
        required
        error={form.errorAt('timeZone') && t('refusal.required')}
        value={names?.zoneName(timeZone, country, locale) ?? timeZone}
        onPress={() => withPlaces(chooseZone)}
      />
    </>
  );
}

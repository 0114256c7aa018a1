import { actions } from '@repair-shop/core';
import { getCalendars, getLocales } from 'expo-localization';
import { deviceRegion, HOME_REGIONS } from '../../src/device/region';
import { countriesFrom, countryName, regionOf, zonesOf } from '../../src/screens/settings/places';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

const SAUDI = { regionCode: 'SA', currencyCode: 'SAR' };
const AMERICAN = { regionCode: 'US', currencyCode: 'USD' };

function regionOn(timeZone, locale) {
  getCalendars.mockReturnValue([{ timeZone }]);
  getLocales.mockReturnValue([locale]);
  return deviceRegion();
}

test('the time zone outweighs a phone set to US English', () => {
  expect(regionOn('Asia/Amman', AMERICAN)).toEqual({ country: 'JO', currency: 'JOD', timeZone: 'Asia/Amman' });
});

test.each(['+03:00', 'GMT+03:00', 'Etc/GMT-3', 'Etc/Unknown', 'Asia/Nowhere', '', null])(
  'a device whose time zone is %p gets its country’s, or is asked',
  (timeZone) => {
    expect(regionOn(timeZone, SAUDI).timeZone).toBe('Asia/Riyadh');
    expect(regionOn(timeZone, AMERICAN).timeZone).toBe('');
    expect(regionOn(timeZone, {})).toEqual({ country: '', currency: '', timeZone: '' });
  },
);

test('the world’s tables agree with the home regions', () => {
  expect(HOME_REGIONS.map(({ country }) => regionOf(country, ''))).toEqual(HOME_REGIONS);
});

test('every country offered has an Arabic name and zones that a shop can be set to', () => {
  for (const country of countriesFrom('', 'ar')) {
    expect(countryName(country, 'ar')).toMatch(/[\u0600-\u06FF]/);
    expect(zonesOf(country)).not.toEqual([]);
    for (const timeZone of zonesOf(country))
      expect([timeZone, actions.editShop.input.safeParse({ country, timeZone }).success]).toEqual([timeZone, true]);
  }
});

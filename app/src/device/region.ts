import { isCountry, isTimeZone, type Locale } from '@repair-shop/core';
import { getCalendars, getLocales } from 'expo-localization';

export interface Region {
  country: string;
  currency: string;
  timeZone: string;
}

/** Where most shops are. They are known without the world's tables, and head the lists. */
export const HOME_REGIONS: Region[] = (
  [
    ['SA', 'SAR', 'Asia/Riyadh'],
    ['AE', 'AED', 'Asia/Dubai'],
    ['EG', 'EGP', 'Africa/Cairo'],
    ['IQ', 'IQD', 'Asia/Baghdad'],
    ['JO', 'JOD', 'Asia/Amman'],
    ['KW', 'KWD', 'Asia/Kuwait'],
    ['QA', 'QAR', 'Asia/Qatar'],
    ['BH', 'BHD', 'Asia/Bahrain'],
    ['OM', 'OMR', 'Asia/Muscat'],
    ['YE', 'YER', 'Asia/Aden'],
    ['SY', 'SYP', 'Asia/Damascus'],
    ['LB', 'LBP', 'Asia/Beirut'],
    ['LY', 'LYD', 'Africa/Tripoli'],
    ['TN', 'TND', 'Africa/Tunis'],
    ['DZ', 'DZD', 'Africa/Algiers'],
    ['MA', 'MAD', 'Africa/Casablanca'],
  ] as const
).map(([country, currency, timeZone]) => ({ country, currency, timeZone }));

/** Some devices give an offset such as `GMT+03:00`, which other phones cannot read and which knows no summer time. */
const NAMED_ZONE = /^(?!Etc\/)[A-Za-z]+\/|^UTC$/;

export function deviceLocale(): Locale {
  return getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en';
}

/**
 * What the device says of where it is, with whatever it cannot say left empty.
 * The time zone is asked first, since many phones in the region are set to US English.
 */
export function deviceRegion(): Region {
  const reported = getCalendars()[0]?.timeZone ?? '';
  const timeZone = NAMED_ZONE.test(reported) && isTimeZone(reported) ? reported : '';
  const { regionCode, currencyCode } = getLocales()[0] ?? {};
  const country = regionCode && isCountry(regionCode) ? regionCode : '';
  const home = HOME_REGIONS.find((region) => (timeZone ? region.timeZone === timeZone : region.country === country));
  return home ?? { timeZone, country, currency: currencyCode ?? '' };
}

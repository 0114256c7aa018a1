import { isCountry, type Locale } from '@repair-shop/core';
import { getCalendars, getLocales } from 'expo-localization';

export interface Region {
  country: string;
  currency: string;
  timeZone: string;
}

export const REGIONS = {
  SA: ['SAR', 'Asia/Riyadh'],
  AE: ['AED', 'Asia/Dubai'],
  EG: ['EGP', 'Africa/Cairo'],
  IQ: ['IQD', 'Asia/Baghdad'],
  JO: ['JOD', 'Asia/Amman'],
  KW: ['KWD', 'Asia/Kuwait'],
  QA: ['QAR', 'Asia/Qatar'],
  BH: ['BHD', 'Asia/Bahrain'],
  OM: ['OMR', 'Asia/Muscat'],
  YE: ['YER', 'Asia/Aden'],
  SY: ['SYP', 'Asia/Damascus'],
  LB: ['LBP', 'Asia/Beirut'],
  LY: ['LYD', 'Africa/Tripoli'],
  TN: ['TND', 'Africa/Tunis'],
  DZ: ['DZD', 'Africa/Algiers'],
  MA: ['MAD', 'Africa/Casablanca'],
} as const;
export type ListedCountry = keyof typeof REGIONS;
export const LISTED_COUNTRIES = Object.keys(REGIONS) as ListedCountry[];

export function regionOf(country: ListedCountry): Region {
  const [currency, timeZone] = REGIONS[country];
  return { country, currency, timeZone };
}

export function deviceLocale(): Locale {
  return getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en';
}

/** The time zone is asked first, since many phones in the region are set to US English. */
export function deviceRegion(): Region {
  const timeZone = getCalendars()[0]?.timeZone ?? 'UTC';
  const listed = LISTED_COUNTRIES.find((country) => REGIONS[country][1] === timeZone);
  if (listed) return regionOf(listed);
  const { regionCode, currencyCode } = getLocales()[0] ?? {};
  return { timeZone, country: regionCode && isCountry(regionCode) ? regionCode : '', currency: currencyCode ?? '' };
}

// The world's countries and time zones. The tables are large, so this module is loaded by `usePlaces`.
import { isCountry, isCurrency, type Locale } from '@repair-shop/core';
import { getAllCountries, getTimezone } from 'countries-and-timezones';
import currencies from 'country-to-currency';
import arabic from 'i18n-iso-countries/langs/ar.json';
import { HOME_REGIONS, type Region } from '../../device/region';

const COUNTRIES: Partial<Record<string, { name: string; timezones: string[] }>> = getAllCountries();
const ARABIC_NAMES: Partial<Record<string, string | string[]>> = arabic.countries;
const CURRENCIES: Partial<Record<string, string>> = currencies;

export function countryName(country: string, locale: Locale): string {
  return [locale === 'ar' ? ARABIC_NAMES[country] : COUNTRIES[country]?.name].flat()[0] ?? country;
}

/** Every country whose phone numbers can be read: the one given, the home regions, then the rest by name. */
export function countriesFrom(first: string, locale: Locale): string[] {
  const { compare } = new Intl.Collator(locale);
  const byName = Object.keys(COUNTRIES).sort((a, b) => compare(countryName(a, locale), countryName(b, locale)));
  return [...new Set([first, ...HOME_REGIONS.map(({ country }) => country), ...byName])].filter(isCountry);
}

function clockRule(zone: string): string {
  const { utcOffset, dstOffset } = getTimezone(zone) ?? {};
  return `${utcOffset} ${dstOffset}`;
}

/** Just one for a country whose clocks all agree. */
export function zonesOf(country: string): string[] {
  const home = HOME_REGIONS.find((region) => region.country === country);
  const zones = home ? [home.timeZone] : (COUNTRIES[country]?.timezones ?? []);
  if (new Set(zones.map(clockRule)).size > 1) return zones;
  const own = zones.filter((zone) => getTimezone(zone)?.countries[0] === country);
  return [...own, ...zones].slice(0, 1);
}

/** A zone goes by its country's name, with its city where the country has several. */
export function zoneName(zone: string, shopCountry: string, locale: Locale): string {
  const country = zonesOf(shopCountry).includes(zone) ? shopCountry : getTimezone(zone)?.countries[0];
  if (!country) return zone;
  const city = zone.replace(/.*\//, '').replaceAll('_', ' ');
  return zonesOf(country).length > 1 ? `${countryName(country, locale)} · ${city}` : countryName(country, locale);
}

/** The currency and zone that go with a country. Where it has several clocks, the zone is left to be chosen. */
export function regionOf(country: string, zoneNow: string): Region {
  const zones = zonesOf(country);
  const currency = CURRENCIES[country] ?? '';
  return {
    country,
    currency: isCurrency(currency) ? currency : '',
    timeZone: zones.find((zone) => zones.length === 1 || zone === zoneNow) ?? '',
  };
}

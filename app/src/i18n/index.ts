import '../device/plurals';
import { LOCALES, type Locale } from '@repair-shop/core';
import { createInstance } from 'i18next';
import { STRINGS, type StringKey } from './strings';

function resourcesOf(locale: Locale): Record<string, string> {
  const resources: Record<string, string> = {};
  for (const [key, pair] of Object.entries(STRINGS)) {
    const wording = pair[locale === 'en' ? 0 : 1];
    if (typeof wording === 'string') resources[key] = wording;
    else for (const [form, text] of Object.entries(wording)) resources[`${key}_${form}`] = text;
  }
  return resources;
}

const RESOURCES = { en: resourcesOf('en'), ar: resourcesOf('ar') };
const i18n = createInstance();
void i18n.init({
  lng: 'en',
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // React and the slips do their own escaping.
  interpolation: { escapeValue: false },
  resources: Object.fromEntries(LOCALES.map((locale) => [locale, { translation: RESOURCES[locale] }])),
});

export function language(): Locale {
  return i18n.language as Locale;
}

/** Takes effect at once. The app redraws everything when the language changes, so `t` needs no hook. */
export function setLanguage(locale: Locale): void {
  if (locale !== language()) void i18n.changeLanguage(locale);
}

export function t(key: StringKey, values?: Record<string, string | number>): string {
  // Most strings take no values, and looking those up directly is many times quicker.
  return (!values && RESOURCES[language()][key]) || i18n.t(key, values as Record<string, string>);
}

export function hasString(key: string): key is StringKey {
  return key in STRINGS;
}

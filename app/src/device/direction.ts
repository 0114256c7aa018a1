import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Locale } from '@repair-shop/core';
import { reloadAppAsync } from 'expo';
import { I18nManager, type TextStyle } from 'react-native';

const RELOADED_FOR_KEY = 'directionTried';

/** The language that the app was reloaded for, if that is how this run began. */
let reloadedFor: Promise<string | null> | undefined;
let shownLocale: Locale | undefined;

async function takeReloadNote(): Promise<string | null> {
  const locale = await AsyncStorage.getItem(RELOADED_FOR_KEY);
  if (locale) await AsyncStorage.removeItem(RELOADED_FOR_KEY);
  return locale;
}

/** A phone changes direction only by reloading, so `storeLanguage` must first leave the new language on disk. */
export async function applyDirection(locale: Locale, storeLanguage: () => Promise<void>): Promise<void> {
  const rtl = locale === 'ar';
  shownLocale = locale;
  I18nManager.allowRTL(rtl);
  I18nManager.forceRTL(rtl);
  const isStart = !reloadedFor;
  const tried = await (reloadedFor ??= takeReloadNote());
  // One reload never leads to another, even if the phone would not turn or the language could not be stored.
  if (I18nManager.isRTL === rtl || tried === locale || (tried && isStart)) return;
  await storeLanguage();
  // A large shop starts in its cached language, for the moment until an unsent change of language is laid over it.
  if (shownLocale !== locale) return;
  await AsyncStorage.setItem(RELOADED_FOR_KEY, locale);
  await reloadAppAsync();
}

/** Phones do not flip a text input's alignment. `latin` keeps digits in their order; `room` is kept free at the end. */
export function inputAlignment(rtl: boolean, latin: boolean, room: number): TextStyle {
  return { textAlign: rtl ? 'right' : 'left', writingDirection: rtl && !latin ? 'rtl' : 'ltr', paddingEnd: room };
}

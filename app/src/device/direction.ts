import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Locale } from '@repair-shop/core';
import { reloadAppAsync } from 'expo';
import { I18nManager, type TextStyle } from 'react-native';

const TRIED_KEY = 'directionTried';

/** A phone changes direction only by reloading. That is tried once, so one that refuses does not reload for ever. */
export async function applyDirection(locale: Locale): Promise<void> {
  const rtl = locale === 'ar';
  I18nManager.allowRTL(rtl);
  I18nManager.forceRTL(rtl);
  if (I18nManager.isRTL === rtl) return AsyncStorage.removeItem(TRIED_KEY);
  if ((await AsyncStorage.getItem(TRIED_KEY)) === locale) return;
  await AsyncStorage.setItem(TRIED_KEY, locale);
  await reloadAppAsync();
}

/** Phones do not flip a text input's alignment. `latin` keeps digits in their order; `room` is kept free at the end. */
export function inputAlignment(rtl: boolean, latin: boolean, room: number): TextStyle {
  return { textAlign: rtl ? 'right' : 'left', writingDirection: rtl && !latin ? 'rtl' : 'ltr', paddingEnd: room };
}

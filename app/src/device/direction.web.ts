import type { Locale } from '@repair-shop/core';
import type { TextStyle } from 'react-native';

export async function applyDirection(locale: Locale): Promise<void> {
  document.documentElement.lang = locale;
  document.documentElement.dir = locale === 'ar' ? 'rtl' : 'ltr';
}

export function inputAlignment(rtl: boolean, latin: boolean, room: number): TextStyle {
  // The side is named outright, as a Latin input's own end is not the page's.
  return {
    textAlign: rtl ? 'right' : 'left',
    writingDirection: rtl && !latin ? 'rtl' : 'ltr',
    [rtl ? 'paddingLeft' : 'paddingRight']: room,
  };
}

const ARABIC_LETTER = /[\u0600-\u06FF]/;
const LATIN_LETTER = /[a-z]/i;
const ISOLATE_MARK = /[\u2066-\u2069]/;

export function hasArabic(text: string): boolean {
  return ARABIC_LETTER.test(text);
}

/** Marks text off, so that it runs the way of its own first letter. */
export function isolate(text: string): string {
  return `\u2068${text}\u2069`;
}

/** For a whole text in the other language: among Arabic, “20 W charger” would otherwise read “W charger 20”. */
export function inOwnDirection(text: string, rtl: boolean): string {
  const isOther = rtl ? LATIN_LETTER.test(text) && !hasArabic(text) : hasArabic(text) && !LATIN_LETTER.test(text);
  return isOther && !ISOLATE_MARK.test(text) ? isolate(text) : text;
}

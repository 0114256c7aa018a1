const DIRECTION_MARKS = /[\u200B-\u200F\u061C\u202A-\u202E\u2066-\u2069\uFEFF]/g;
// In both Arabic digit blocks the low four bits are the digit.
const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Text as typed or pasted, with Latin digits and without invisible marks or outer spaces. */
export function plainText(typed: string): string {
  return typed
    .replace(DIRECTION_MARKS, '')
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) & 15))
    .trim();
}

/** Keeps a number or code in its own order inside Arabic text. */
export function leftToRight(value: string): string {
  return `\u2066${value}\u2069`;
}

import { plainText } from '../input/typed-text';

// Decomposing leaves accents, Arabic vowel marks and the hamza of alef, waw and ya as separate marks.
const MARKS = /[\u0300-\u036F\u0610-\u061A\u064B-\u065F\u0670\u0640]/g;
// Made from strings, which the build escapes. One raw letter beyond Latin-1 doubles the memory of the server's source.
const SEPARATORS = new RegExp("[\\s'’‘`´ʼ\\-‐–+()./|]", 'g');
const SAME_LETTER: Record<string, string> = { ٱ: 'ا', ى: 'ي', ی: 'ي', ة: 'ه', ک: 'ك' };
const VARIANT_LETTERS = new RegExp(`[${Object.keys(SAME_LETTER).join('')}]`, 'g');
/** `S8+`, `Pro+` and `S8 +`, but neither `case + glass` nor the start of a phone number. */
const MODEL_PLUS = /([a-z\d])[+\uFF0B]|(\d) [+\uFF0B](?! ?\d{3})/gi;
export const COMMAS = /[,\u060C]/g;

/** One spelling for all the ways of writing a text. Invite codes are hashed in it, so it must not change. */
export function fold(text: string): string {
  return plainText(text)
    .replace(SEPARATORS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(SEPARATORS, '')
    .replace(VARIANT_LETTERS, (letter) => SAME_LETTER[letter] ?? letter);
}

export function spellOutPlus(text: string): string {
  return plainText(text).replace(MODEL_PLUS, '$1$2plus');
}

/** The spelling in which text is stored for search and looked up. */
export function searchSpelling(text: string): string {
  return fold(spellOutPlus(text)).replace(COMMAS, '');
}

import { validPhone } from '../input/phone';
import { COMMAS, searchSpelling, spellOutPlus } from './fold';

const SHORTEST_QUERY = 2;
/** Six digits or more and nothing else: a phone number or an IMEI, however it is spaced. */
const ONLY_A_NUMBER = /^(?:[\s+\uFF0B()./-]*\d){6,}[\s)]*$/;
/** Among other words, a spaced phone number is known by how it starts. */
const SPACED_PHONE = /(^|\s)(\(?[+\uFF0B0][\d()-]{0,5}(?:\s+[\d()-]+)+)(?=\s|$)/g;
/** Only these can be read as a phone number without a country, and trying costs as much as a search. */
const INTERNATIONAL = /^\(?(00|[+\uFF0B])/;
const DIGITS = /^\d+$/;
const LETTER_OR_SMALL_NUMBER = /^(.|\d\d)$/;

export interface Query {
  /** Each must be somewhere in the record. There are none when too little was typed. */
  words: string[];
  /** Those of them that count only in a name: nearly every IMEI holds the 7 of `iphone 7`. */
  nameWords: string[];
  /** All that was typed, as a field that matches exactly would hold it. */
  whole: string;
  orderNumber: number | null;
}

export function isSearchable(word: string): boolean {
  return [...word].length >= SHORTEST_QUERY;
}

function readWord(typed: string): string {
  const spelled = searchSpelling((INTERNATIONAL.test(typed) && validPhone(typed)) || typed);
  // 00 before a whole number is the international prefix, which is not stored.
  return spelled.replace(/^00(?=[1-9]\d{7})/, '');
}

function wordsOf(typed: string): string[] {
  const text = spellOutPlus(typed)
    .replace(COMMAS, ' ')
    .replace(/^#\s*(?=\d)/, '');
  const unspaced = (number: string): string => number.replace(/\s/g, '');
  const joined = ONLY_A_NUMBER.test(text)
    ? unspaced(text)
    : text.replace(SPACED_PHONE, (_, before: string, phone: string) => before + unspaced(phone));
  return joined.split(/\s+/).map(readWord).filter(Boolean);
}

export function readQuery(typed: string): Query {
  const parts = wordsOf(typed);
  const whole = parts.join('');
  const words = parts.some(isSearchable) ? parts : [whole].filter(isSearchable);
  const isNumber = (word = ''): boolean => DIGITS.test(word);
  // Beside another number, it may be a piece of a spaced one.
  const standsApart = (index: number): boolean =>
    words.length > 1 && !isNumber(words[index - 1]) && !isNumber(words[index + 1]);
  return {
    words: [...new Set(words)],
    nameWords: words.filter((word, index) => LETTER_OR_SMALL_NUMBER.test(word) && standsApart(index)),
    whole,
    orderNumber: /^[1-9]\d{0,8}$/.test(whole) ? Number(whole) : null,
  };
}

import { FIELD_BREAK } from '@repair-shop/core';

// SQLite indexes each record under every run of four characters, and FTS5 keeps their two- and three-character
// prefixes. Its own trigrams cannot find two characters, and digit trigrams match too many rows.
const WINDOW = 4;

/** Moves punctuation out of ASCII, where the tokenizer would split on it or a query would read it as syntax. */
function letters(text: string): string[] {
  return [...text.replace(/[^a-z\d\x80-\uFFFF]/g, (mark) => String.fromCharCode(0x2400 + mark.charCodeAt(0)))];
}

const windowAt = (all: string[], start: number): string => all.slice(start, start + WINDOW).join('');

/** The words under which a record's search text is indexed. They are part of the stored format. */
export function windowsOf(searchText: string): string {
  return searchText
    .split(FIELD_BREAK)
    .map(letters)
    .flatMap((all) => all.slice(0, -1).map((_, start) => windowAt(all, start)))
    .join(' ');
}

/** An FTS5 query that every record holding this text matches. Each window costs a walk of its matches, so few are asked. */
export function windowQuery(text: string): string {
  const all = letters(text);
  const last = all.length - WINDOW;
  if (last < 0) return `"${all.join('')}"*`;
  // Phone numbers and IMEIs share their beginnings. Names differ at either end, and long ones in the middle.
  const others = /^\d+$/.test(text) ? [Math.max(0, last - WINDOW)] : last > 2 * WINDOW ? [last >> 1, 0] : [0];
  return [...new Set([last, ...others])].map((start) => `"${windowAt(all, start)}"`).join(' AND ');
}

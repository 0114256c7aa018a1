import { FIELD_BREAK, isSearchable } from '@repair-shop/core';

// SQLite indexes each record under every run of four characters, and FTS5 keeps their two- and three-character
// prefixes. Its own trigrams cannot find two characters, and digit trigrams match too many rows.
const WINDOW = 4;
/** Each window that is asked for costs a walk of its matches. */
const MOST_ASKED = 4;

/** Moves punctuation out of ASCII, where the tokenizer would split on it or a query would read it as syntax. */
function letters(text: string): string[] {
  return [...text.replace(/[^a-z\d\x80-\uFFFF]/g, (mark) => String.fromCharCode(0x2400 + mark.charCodeAt(0)))];
}

const windowAt = (all: string[], start: number): string => all.slice(start, start + WINDOW).join('');

/** A whole field is a word too, for exact matches. All start alike, so they add next to nothing to the prefixes. */
const wholeField = (field: string): string => letters(FIELD_BREAK.repeat(WINDOW - 1) + field).join('');

/** The words under which a record's search text is indexed. They are part of the stored format. */
export function windowsOf(searchText: string): string {
  return searchText
    .split(FIELD_BREAK)
    .filter(Boolean)
    .flatMap((field) => {
      const all = letters(field);
      return [wholeField(field), ...all.slice(0, -1).map((_, start) => windowAt(all, start))];
    })
    .join(' ');
}

/** A word's windows, the most telling first. */
function windowsToAsk(word: string): string[] {
  const all = letters(word);
  const last = all.length - WINDOW;
  if (last < 0) return [`"${all.join('')}"*`];
  // Phone numbers and IMEIs share their beginnings. Names differ at either end, and long ones in the middle.
  const others = /^\d+$/.test(word) ? [Math.max(0, last - WINDOW)] : last > 2 * WINDOW ? [0, last >> 1] : [0];
  return [last, ...others].map((start) => `"${windowAt(all, start)}"`);
}

/** An FTS5 query that every record holding these words matches. */
export function wordsQuery(words: readonly string[]): string {
  const each = words.filter(isSearchable).map(windowsToAsk);
  const windows = new Set([...each.map(([first]) => first), ...each.flat()]);
  return [...windows].slice(0, Math.max(MOST_ASKED, each.length)).join(' AND ');
}

export function wholeFieldQuery(field: string): string {
  return `"${wholeField(field)}"`;
}

import { FIELD_BREAK } from '@repair-shop/core';
import { sql } from 'kysely';
import type { SearchIndex, Select } from './database';

// Each record is indexed under every run of four characters, and FTS5 keeps their two- and three-character
// prefixes. Its own trigrams cannot find two characters, and digit trigrams match too many rows.
const WINDOW = 4;
const MOST_WINDOWS_ASKED = 4;

/** Moves punctuation out of ASCII, where the tokenizer would split on it or a query would read it as syntax. */
function letters(text: string): string[] {
  return [...text.replace(/[^a-z\d\x80-\uFFFF]/g, (mark) => String.fromCharCode(0x2400 + mark.charCodeAt(0)))];
}

function windowsOf(field: string): string {
  const all = letters(field);
  return all
    .slice(0, -1)
    .map((_, index) => all.slice(index, index + WINDOW).join(''))
    .join(' ');
}

const matches: SearchIndex['matches'] = ($) => sql`instr(r.search, ${$('text')}) > 0`;

export const sqliteSearch: SearchIndex = {
  matches,

  async put(connection, type, position, text, isNew) {
    const table = `${type}Search`;
    if (!isNew)
      await connection.run(`delete ${table}`, { position }, (db, $) =>
        db.deleteFrom(table).where('rowid', '=', $('position')),
      );
    if (text !== null)
      await connection.insert(table, { rowid: position, windows: text.split(FIELD_BREAK).map(windowsOf).join(' ') });
  },

  select(connection, type, $) {
    return (
      connection.sql
        .selectFrom(`${type}Search as s`)
        .crossJoin(`${type} as r`)
        .where(sql<boolean>`${sql.id(`${type}Search`)} match ${$('match')}`)
        // FTS5 ignores bounds that arrive as floats, which is how JavaScript numbers are bound.
        .where(sql<boolean>`s.rowid > cast(${$('after')} as integer) and s.rowid < cast(${$('before')} as integer)`)
        .where(sql<boolean>`r.position = s.rowid and ${matches($)}`)
        .orderBy('s.rowid', 'desc') as unknown as Select
    );
  },

  valuesFor(text) {
    const all = letters(text);
    if (all.length < WINDOW) return { text, match: `"${all.join('')}"*` };
    // From the end, since phone numbers and IMEIs share their beginnings.
    const asked: string[] = [];
    for (let end = all.length; end > 0 && asked.length < MOST_WINDOWS_ASKED; end -= WINDOW) {
      const start = Math.max(0, end - WINDOW);
      asked.push(`"${all.slice(start, start + WINDOW).join('')}"`);
    }
    return { text, match: asked.join(' AND ') };
  },
};

import type { Condition } from '@repair-shop/core';
import { sql, type RawBuilder } from 'kysely';
import type { Bind, Row } from './connection';

/** A piece of a statement. */
export interface Clause {
  /** Differs wherever its SQL does, and holds nothing that a user typed. */
  name: string;
  values: Row;
  sql($: Bind): RawBuilder<boolean>;
}

/**
 * Texts are bound. Numbers and flags are written out, so that a partial index can be seen to apply.
 * The `unindexed` fields get a plus, which keeps SQLite from going by their index.
 */
export function clauseOf(conditions: readonly Condition[], unindexed: readonly string[] = []): Clause {
  const values: Row = {};
  let bound = 0;
  function read(condition: Condition): Omit<Clause, 'values'> {
    if ('all' in condition || 'any' in condition) {
      const [parts, joiner] =
        'all' in condition ? [condition.all.map(read), ' and '] : [condition.any.map(read), ' or '];
      const each = ($: Bind): RawBuilder<boolean>[] => parts.map((part) => part.sql($));
      return {
        name: `(${parts.map(({ name }) => name).join(joiner)})`,
        sql: ($) => (parts.length > 0 ? sql`(${sql.join(each($), sql.raw(joiner))})` : sql.lit(true)),
      };
    }
    const [field, operator, value] = condition;
    const column = (): RawBuilder<unknown> =>
      sql`${sql.raw(unindexed.includes(field) ? '+' : '')}${sql.id('r', field)}`;
    const compared = (name: string, to: ($: Bind) => unknown, by: string = operator): Omit<Clause, 'values'> => ({
      name: field + operator + name,
      sql: ($) => sql`${column()} ${sql.raw(by)} ${to($)}`,
    });
    if (value === null) return compared('null', () => sql`null`, operator === '=' ? 'is' : 'is not');
    if (typeof value === 'object') return compared(value.field, () => sql.id('r', value.field));
    if (typeof value !== 'string') return compared(String(value), () => sql.lit(Number(value)));
    const slot = `text${bound++}`;
    values[slot] = value;
    return compared('?', ($) => $(slot));
  }
  const all = read({ all: conditions });
  return { name: `${all.name} ${unindexed.join()}`, values, sql: all.sql };
}

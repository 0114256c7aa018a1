import { CODES_BREAK, exactField, RANKS, type Query, type Rank } from '@repair-shop/core';
import { sql, type RawBuilder } from 'kysely';
import type { Clause } from './conditions';
import { valueList, type DatabaseKind } from './connection';

/** Whether `r` has this rank: what `rankerOf` says on a device. An order that is found by its number has no other. */
export function rankClause(kind: DatabaseKind, query: Query, rank: Rank): Clause {
  const { orderNumber } = query;
  if (rank === RANKS.numbered)
    return { name: 'numbered', values: { orderNumber }, sql: ($) => sql`r.number = ${$('orderNumber')}` };

  const exact = rank === RANKS.exact;
  const words = valueList(query.words, 'word');
  const nameWords = query.nameWords.length > 0 ? valueList(query.nameWords, 'nameWord') : undefined;
  const place = (text: unknown): RawBuilder<number> =>
    kind === 'sqlite' ? sql`instr(r.search, ${text})` : sql`strpos(r.search, ${text})`;
  return {
    name: `${exact ? 'exact' : `words ${words.size} ${nameWords?.size}`} ${orderNumber !== null}`,
    values: { orderNumber, exact: exactField(query), ...words.values, ...nameWords?.values },
    sql($) {
      const tests = exact
        ? [sql`${place($('exact'))} > 0`]
        : [
            ...words.slots($).map((word) => sql`${place(word)} > 0`),
            ...(nameWords?.slots($) ?? []).map((word) => sql`${place(word)} < ${place(sql.lit(CODES_BREAK))}`),
            sql`${place($('exact'))} < 1`,
          ];
      if (orderNumber !== null) tests.push(sql`r.number != ${$('orderNumber')}`);
      return sql`${sql.join(tests, sql` and `)}`;
    },
  };
}

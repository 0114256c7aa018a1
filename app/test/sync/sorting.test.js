import { compareText, Table } from '@repair-shop/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { highestFirst, sortedWhere } from '../../src/data/sorting';

const LIVE = [['archived', '=', false]];
const byName = (a, b) => compareText(a.name, b.name);
const namesOf = (rows) => rows.map(({ name }) => name);
const item = (fields, index) => ({ id: `${index}`, createdAt: '2027-01-01', position: index + 1, ...fields });

test('a kept sorting is not given for another filter, order or version of the table', () => {
  const table = Table.of([item({ name: 'b', archived: false }, 0), item({ name: 'a', archived: true }, 1)], []);
  expect(sortedWhere(table, LIVE, byName)).toBe(sortedWhere(table, [...LIVE], byName));
  expect(namesOf(sortedWhere(table, [], byName))).toEqual(['a', 'b']);
  expect(namesOf(sortedWhere(table, [], (a, b) => byName(b, a)))).toEqual(['b', 'a']);
  expect(namesOf(sortedWhere(table, LIVE, byName))).toEqual(['b']);
  const changed = table.with([item({ name: 'a', archived: false }, 1)]);
  expect(namesOf(sortedWhere(changed, LIVE, byName))).toEqual(['a', 'b']);
});

test('a picker lists by score, then by name, then newest first', () => {
  const fields = fc.record({ name: fc.constantFrom('a', 'b', 'c'), score: fc.constantFrom(-1, 0, 2, 100) });
  fc.assert(
    fc.property(fc.array(fields, { maxLength: 40 }), (drawn) => {
      const items = drawn.map(item);
      const listed = highestFirst(sortedWhere(Table.of(items, []), [], byName), ({ score }) => score);
      expect(listed).toEqual(items.toSorted((a, b) => b.score - a.score || byName(a, b) || b.position - a.position));
    }),
    { seed: 1 },
  );
});

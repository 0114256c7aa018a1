import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Table } from '../src';

const byId = (a, b) => a.id - b.id;
const OWNERS = [null, 'a', 'b'];

test('every version of a table keeps its own records, whatever is done to the others', () => {
  const step = fc.record({
    from: fc.nat(),
    id: fc.nat(120).map(String),
    repairId: fc.constantFrom(...OWNERS),
    removes: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 60, size: 'max' }), (steps) => {
      const first = Array.from({ length: 70 }, (_, id) => ({ id: String(id), repairId: 'a' }));
      const versions = [{ table: Table.ofPages([first.slice(0, 40), first.slice(40)], ['repairId']), records: first }];
      for (const { from, removes, ...record } of steps) {
        const { table, records } = versions[from % versions.length];
        const others = records.filter(({ id }) => id !== record.id);
        versions.push(
          removes
            ? { table: table.with([], [record.id]), records: others }
            : { table: table.with([record]), records: [...others, record].sort(byId) },
        );
      }
      for (const { table, records } of versions) {
        const found = OWNERS.map((repairId) => table.find({ repairId }).sort(byId));
        const wanted = OWNERS.map((owner) => records.filter(({ repairId }) => repairId === owner));
        expect(JSON.stringify([table.size, found])).toBe(JSON.stringify([records.length, wanted]));
      }
    }),
  );
});

test('a change copies one page, and a table that is mostly removed gives its room back', () => {
  const table = Table.of(Array.from({ length: 5000 }, (_, id) => ({ id: String(id) })));
  const changed = table.with([{ id: '2500', name: 'Sara' }]);
  expect(changed.pages.filter((page, number) => page !== table.pages[number])).toHaveLength(1);
  expect(table.with([], table.keys().slice(10)).pages).toHaveLength(1);
});

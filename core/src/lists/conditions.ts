import type { FieldValue } from '../records/schemas';

const OPERATORS = {
  '=': (a: FieldValue, b: FieldValue) => a === b,
  '!=': (a: FieldValue, b: FieldValue) => a !== null && a !== b,
  '<': (a: FieldValue, b: FieldValue) => a !== null && b !== null && a < b,
  '<=': (a: FieldValue, b: FieldValue) => a !== null && b !== null && a <= b,
  '>': (a: FieldValue, b: FieldValue) => a !== null && b !== null && a > b,
};

/** A test of a record, as data, which a device runs and the server turns into SQL. A null passes only `= null`. */
export type Condition<Field extends string = string> =
  | readonly [field: Field, operator: keyof typeof OPERATORS, value: FieldValue | { field: Field }]
  | { all: readonly Condition<Field>[] }
  | { any: readonly Condition<Field>[] };

type Test = (record: object) => boolean;
type Fields = Record<string, FieldValue>;

const both =
  (a: Test, b: Test): Test =>
  (record) =>
    a(record) && b(record);
const either =
  (a: Test, b: Test): Test =>
  (record) =>
    a(record) || b(record);

export function testOf(condition: Condition): Test {
  if ('all' in condition) return condition.all.length > 0 ? condition.all.map(testOf).reduce(both) : () => true;
  if ('any' in condition) return condition.any.map(testOf).reduce(either);
  const [field, operator, value] = condition;
  const compare = OPERATORS[operator];
  return typeof value === 'object' && value !== null
    ? (record) => compare((record as Fields)[field] ?? null, (record as Fields)[value.field] ?? null)
    : (record) => compare((record as Fields)[field] ?? null, value);
}

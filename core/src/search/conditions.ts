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

export function testOf(condition: Condition): Test {
  if ('all' in condition) {
    const tests = condition.all.map(testOf);
    return (record) => tests.every((test) => test(record));
  }
  if ('any' in condition) {
    const tests = condition.any.map(testOf);
    return (record) => tests.some((test) => test(record));
  }
  const [field, operator, value] = condition;
  const compare = OPERATORS[operator];
  const read = (record: object, name: string): FieldValue => (record as Record<string, FieldValue>)[name] ?? null;
  return typeof value === 'object' && value !== null
    ? (record) => compare(read(record, field), read(record, value.field))
    : (record) => compare(read(record, field), value);
}

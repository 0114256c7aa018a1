import { leftToRight, type Records, type RecordType, type Repair, type Tables } from '@repair-shop/core';

/** An order's number, or its reference until the server has given it one. */
export function orderCode({ number, reference }: Repair): string {
  return number === null ? reference : `#${number}`;
}

export function deviceName({ brand, model }: Repair): string {
  return `${brand} ${model}`;
}

const named = ({ name }: { name: string }): string => name;

/** The kinds that a person knows by a name, the most telling first. */
const NAMES: { [T in RecordType]?: (record: Records[T]) => string } = {
  repair: (repair) => `${leftToRight(orderCode(repair))} ${deviceName(repair)}`,
  sale: ({ summary }) => summary,
  expense: ({ category }) => category,
  item: named,
  category: named,
  customer: named,
};

/** Names the record that a write is about, among those with these ids, so that a notice can say which. */
export function subjectOf(ids: readonly string[], ...views: Tables[]): string {
  for (const [type, nameOf] of Object.entries(NAMES)) {
    const [record] = ids.flatMap((id) => views.flatMap((tables) => tables[type as RecordType].get(id) ?? []));
    if (record) return nameOf(record as never);
  }
  return '';
}

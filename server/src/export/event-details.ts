import { formatAmount, pointersOf, type FieldValue, type RecordRef, type RepairEvent } from '@repair-shop/core';
import { COLUMNS, type ColumnName } from './columns';
import { joined, type Names } from './names';
import { inLanguage } from './wording';

const namedByField = (field: string, value: FieldValue): RecordRef[] => pointersOf('repair', { [field]: value });

const comebackIn = ({ detail }: RepairEvent): RecordRef[] =>
  detail?.verb === 'came_back' && detail.refId ? [{ type: 'repair', id: detail.refId }] : [];

export function namedInDetails(event: RepairEvent): RecordRef[] {
  const changes = event.detail?.changes ?? [];
  return [
    ...comebackIn(event),
    ...changes.flatMap(({ field, from, to }) => [...namedByField(field, from), ...namedByField(field, to)]),
  ];
}

function changeInWords(field: string, values: FieldValue[], names: Names): string {
  const column = field in COLUMNS ? COLUMNS[field as ColumnName] : undefined;
  const heading = column ? inLanguage(column.heading, names.shop.locale) : field;
  function inWords(value: FieldValue): string {
    const [named] = namedByField(field, value);
    if (named) return names.of(named);
    if (typeof value === 'boolean') return names.word(value ? 'yes' : 'no');
    if (typeof value === 'number' && column?.format === 'amount') return formatAmount(value, names.shop.currency);
    return String(value ?? '');
  }
  // A passcode's change is logged without its values.
  if (values.every((value) => value === null)) return heading;
  return `${heading}: ${values.map((value) => names.quoted(inWords(value) || '—')).join(` ${names.word('became')} `)}`;
}

export function detailsInWords(event: RepairEvent, names: Names): string {
  const { verb, area, outcome, hold, unrepaired, method, name, qty, changes = [] } = event.detail ?? {};
  return joined([
    ...[verb, event.answer, area, outcome, hold, unrepaired, method].map((word) => word && names.word(word)),
    name && names.quoted(`${name} × ${qty}`),
    names.of(comebackIn(event)[0]),
    ...changes.map(({ field, from, to }) => changeInWords(field, [from, to], names)),
  ]);
}

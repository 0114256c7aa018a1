const NUMBERS = /(Cents|^qty|Qty|^count)(Delta)?$/;
const TEXTS = [
  'name',
  'phone',
  'note',
  'notes',
  'brand',
  'model',
  'reportedFault',
  'condition',
  'imei',
  'sku',
  'reason',
  'category',
  'shelf',
  'leftWith',
];

export interface Correctable {
  path: string[];
  name: string;
  value: string | number;
  itemId?: string;
}

/** The typed parts of a write's input, however deep. */
export function correctable(input: object, above: string[] = []): Correctable[] {
  return Object.entries(input).flatMap(([name, value]: [string, unknown]) => {
    if (typeof value === 'object' && value !== null) return correctable(value, [...above, name]);
    const typed =
      (typeof value === 'number' && NUMBERS.test(name)) || (typeof value === 'string' && TEXTS.includes(name));
    return typed
      ? [
          {
            path: [...above, name],
            name,
            value: value as string | number,
            itemId: (input as { itemId?: string }).itemId,
          },
        ]
      : [];
  });
}

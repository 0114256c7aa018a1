import { commonest, isOpen, type Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Choices from '../../../components/Choices';
import Field, { type FieldProps } from '../../../components/Field';
import { t } from '../../../i18n';
import { useOrdersAtOpening } from './useOrdersAtOpening';

const CHIPS = 12;

/** Shelves that hold a phone now, then those that did. */
function shelvesInUse(orders: readonly Repair[]): string[] {
  const shelvesOf = (some: readonly Repair[]): string[] => some.flatMap(({ shelf }) => shelf ?? []);
  return commonest(shelvesOf(orders.filter(isOpen)), [...new Set(shelvesOf(orders))], CHIPS).sort((a, b) =>
    a.localeCompare(b, undefined, { numeric: true }),
  );
}

export default function ShelfField(field: Omit<FieldProps, 'label'>): ReactElement {
  const { value, onChange } = field;
  const orders = useOrdersAtOpening();
  const shelves = shelvesInUse(orders.values());
  return (
    <Field label={t('field.shelf')} kind="name" {...field}>
      {shelves.length > 0 && (
        <Choices scrolls options={shelves} value={value} onChange={(shelf) => onChange(shelf === value ? '' : shelf)} />
      )}
    </Field>
  );
}

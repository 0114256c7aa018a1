import { commonest, isOpen, type Repair } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import { useSync } from '../../../../context/ShopContext';
import Choices from '../../../components/Choices';
import Field, { type FieldProps } from '../../../components/Field';
import { t } from '../../../i18n';

const CHIPS = 12;

/** Shelves that hold a phone now, then those that did. */
function shelvesInUse(orders: Repair[]): string[] {
  const shelvesOf = (some: Repair[]): string[] => some.flatMap(({ shelf }) => shelf ?? []);
  return commonest(shelvesOf(orders.filter(isOpen)), [...new Set(shelvesOf(orders))], CHIPS).sort((a, b) =>
    a.localeCompare(b, undefined, { numeric: true }),
  );
}

export default function ShelfField(field: Omit<FieldProps, 'label'>): ReactElement {
  const { value, onChange } = field;
  const { replica } = useSync();
  const [shelves] = useState(() => shelvesInUse([...replica.store.getState().tables.repair.values()]));
  return (
    <Field label={t('field.shelf')} kind="name" {...field}>
      {shelves.length > 0 && (
        <Choices scrolls options={shelves} value={value} onChange={(shelf) => onChange(shelf === value ? '' : shelf)} />
      )}
    </Field>
  );
}

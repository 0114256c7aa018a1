import type { FieldValue, Shop, Tables } from '@repair-shop/core';
import { hasString, t } from '.';
import { formatDay, formatPrice, isolated, phoneText } from './format';

export function fieldLabel(field: string): string {
  const key = `field.${field}`;
  return hasString(key) ? t(key) : field;
}

/** A stored value as a person would read it, for the timeline and for conflict notices. */
export function valueText(field: string, value: FieldValue, tables: Tables, shop: Shop): string {
  if (value === null || value === '') return t('none');
  if (typeof value === 'boolean') return t(value ? 'yes' : 'no');
  if (typeof value === 'number') return field.endsWith('Cents') ? formatPrice(value, shop.currency) : String(value);
  if (field === 'phone') return phoneText(value);
  if (field === 'date' || field.endsWith('Date')) return formatDay(value);
  const word = `${field}.${value}`;
  if (hasString(word)) return t(word);
  return isolated(
    (tables.member.get(value) ?? tables.customer.get(value) ?? tables.category.get(value))?.name ?? value,
  );
}

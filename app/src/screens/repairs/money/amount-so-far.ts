import { TypedAmounts } from '../../../hooks/useWriteForm';

/** What a field's text comes to while it is being typed, for a preview. Null if it cannot be read. */
export function amountSoFar(text: string, currency: string): number | null {
  const typed = new TypedAmounts(currency);
  const cents = typed.amountOrZero(text, '');
  return typed.problems.length > 0 ? null : cents;
}

import { refuse } from '../input/refusal';
import type { Shop } from '../records/schemas';

function hasAmount(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return Object.entries(value).some(([field, inner]) => (field.endsWith('Cents') ? Boolean(inner) : hasAmount(inner)));
}

/** Refuses amounts that were typed in another currency, since 150.00 SAR would be booked as 15.000 JOD. */
export function mustBeInCurrency({ currency }: Shop, input: unknown, typedIn: string = currency): void {
  if (typedIn !== currency && hasAmount(input)) refuse('currency_changed', 'X-Currency', { typedIn, currency });
}

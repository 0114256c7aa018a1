import { TypedAmounts, type Write } from '../../hooks/useWriteForm';

export interface CustomerChoice {
  customerId: string;
  /** What was typed to find them. */
  lookup: string;
  adding: boolean;
  name: string;
  phone: string;
}

export const NO_CUSTOMER: CustomerChoice = { customerId: '', lookup: '', adding: false, name: '', phone: '' };

/** The customer that a form names, with the write that adds them if they are new. */
export function chosenCustomer(
  { customerId, lookup, adding, name, phone }: CustomerChoice,
  typed: TypedAmounts,
  idIfNew: string,
  required: boolean,
): { customerId: string; create: Write | false } {
  if (adding) return { customerId: idIfNew, create: { action: 'createCustomer', input: { id: idIfNew, name, phone } } };
  if (!customerId && (required || lookup.trim()))
    typed.problems.push({ code: 'customer_required', field: 'customerId' });
  return { customerId, create: false };
}

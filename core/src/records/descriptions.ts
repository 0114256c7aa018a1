import type { RecordType } from './schemas';

const NAMING_A_CUSTOMER = ['repair', 'sale', 'saleLine', 'installmentPlan', 'installment', 'debt', 'payment'] as const;

/** Every field that holds the id of a record of this kind. */
export function pointersTo(_target: 'customer'): { type: RecordType; field: string }[] {
  return NAMING_A_CUSTOMER.map((type) => ({ type, field: 'customerId' }));
}

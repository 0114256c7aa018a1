import { defineAction } from '../actions/action';
import type { Draft } from '../actions/draft';
import { edit } from '../actions/edit';
import * as field from '../input/fields';
import { LIMITS } from '../input/limits';
import { readPhone } from '../input/phone';
import { refuse } from '../input/refusal';
import type { Customer } from '../records/schemas';

const details = { phone: field.blankable(LIMITS.name), notes: field.blankable() };

/** Notes a dealing with the customer, which also sends them to every device along with it. */
export async function markCustomerSeen(draft: Draft, customerId: string): Promise<Customer> {
  const customer = await draft.need('customer', customerId, 'customerId');
  const { at } = draft.context;
  return draft.update('customer', customer, {
    lastSeenAt: customer.lastSeenAt && customer.lastSeenAt > at ? customer.lastSeenAt : at,
    archived: false,
  });
}

export const createCustomer = defineAction({
  summary: 'Add a customer',
  method: 'POST',
  path: '/customers',
  returns: 'customer',
  input: { id: field.id, name: field.name, ...details },
  async run(draft, { id, name, phone = null, notes = null }) {
    const e164 = phone && readPhone(phone, draft.shop.country);
    return draft.add('customer', { name, phone: e164, notes, owedCents: 0, lastSeenAt: null, archived: false }, id);
  },
});

export const editCustomer = defineAction({
  summary: 'Edit a customer',
  method: 'PATCH',
  path: '/customers/:id',
  returns: 'customer',
  input: { id: field.id, name: field.name.optional(), ...details, baseVersion: field.baseVersion },
  async run(draft, { id, baseVersion, phone, ...fields }) {
    const customer = await draft.need('customer', id);
    return edit(
      draft,
      'customer',
      customer,
      { ...fields, phone: phone && readPhone(phone, draft.shop.country) },
      baseVersion,
    ).record;
  },
});

export const deleteCustomer = defineAction({
  summary: 'Delete a customer, or archive one who has history',
  method: 'DELETE',
  path: '/customers/:id',
  returns: 'customer',
  input: { id: field.id },
  async run(draft, { id }) {
    const customer = await draft.need('customer', id);
    if (customer.owedCents > 0) refuse('customer_owes', 'id');
    return customer.lastSeenAt
      ? draft.update('customer', customer, { archived: true })
      : draft.remove('customer', customer);
  },
});

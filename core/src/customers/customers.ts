import { defineAction } from '../actions/action';
import type { Draft } from '../actions/draft';
import { edit } from '../actions/edit';
import * as field from '../input/fields';
import { LIMITS } from '../input/limits';
import { readPhone } from '../input/phone';
import { refuse } from '../input/refusal';
import type { Customer } from '../records/schemas';
import { latest } from '../time/days';

const details = { phone: field.blankable(LIMITS.name), notes: field.blankable() };

/** Deleted with no history. The record stays, unseen, only so that a queued write can bring them back. */
export function isErased({ archived, lastSeenAt, mergedIntoId }: Customer): boolean {
  return archived && !lastSeenAt && !mergedIntoId;
}

/** The customer that a write names or, if they were merged, the one who was kept. */
export async function keptCustomer(draft: Draft, id: string, errorField?: string): Promise<Customer> {
  const customer = await draft.need('customer', id, errorField);
  return customer.mergedIntoId ? keptCustomer(draft, customer.mergedIntoId, errorField) : customer;
}

/** Notes a dealing with the customer, which brings back one who was deleted. Use the id of the customer it gives. */
export async function markCustomerSeen(draft: Draft, customerId: string): Promise<Customer> {
  const customer = await keptCustomer(draft, customerId, 'customerId');
  return draft.update('customer', customer, {
    lastSeenAt: latest(draft.context.at, customer.lastSeenAt),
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
    return draft.add(
      'customer',
      { name, phone: e164, notes, owedCents: 0, lastSeenAt: null, mergedIntoId: null, archived: false },
      id,
    );
  },
});

export const editCustomer = defineAction({
  summary: 'Edit a customer',
  method: 'PATCH',
  path: '/customers/:id',
  returns: 'customer',
  input: { id: field.id, name: field.name.optional(), ...details, baseVersion: field.baseVersion },
  async run(draft, { id, baseVersion, phone, ...fields }) {
    const customer = await keptCustomer(draft, id);
    return edit(
      draft,
      'customer',
      customer,
      { ...fields, phone: phone && readPhone(phone, draft.shop.country) },
      // The version of a merged customer says nothing of the one who was kept.
      customer.id === id ? baseVersion : undefined,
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
    const open = await draft.find('repair', { customerId: id, closedDay: null });
    if (open.length > 0) refuse('customer_has_open_order', 'id');
    return draft.update('customer', customer, { archived: true });
  },
});

export const restoreCustomer = defineAction({
  summary: 'Bring an archived customer back',
  method: 'POST',
  path: '/customers/:customerId/restore',
  returns: 'customer',
  input: { customerId: field.id },
  run: async (draft, { customerId }) =>
    draft.update('customer', await keptCustomer(draft, customerId), { archived: false }),
});

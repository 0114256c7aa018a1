import { defineAction } from '../actions/action';
import * as field from '../input/fields';
import { refuse } from '../input/refusal';
import { pointersTo } from '../records/descriptions';
import type { Customer } from '../records/schemas';
import { keptCustomer } from './customers';
import { changeOwed } from './dues';

/** A second phone number has no field of its own, so it joins the notes. */
function joinedNotes(kept: Customer, merged: Customer): string | null {
  const otherPhone = kept.phone && kept.phone !== merged.phone && merged.phone;
  return [...new Set([kept.notes, otherPhone, merged.notes])].filter(Boolean).join('\n') || null;
}

export const mergeCustomer = defineAction({
  summary: 'Merge a customer into another, who takes their orders, sales, debts, plans and payments',
  method: 'POST',
  path: '/customers/:customerId/merge',
  returns: 'customer',
  ownerOnly: true,
  input: { customerId: field.id, intoId: field.id },
  async run(draft, { customerId, intoId }) {
    const merged = await draft.need('customer', customerId);
    const kept = await keptCustomer(draft, intoId, 'intoId');
    if (merged.id === kept.id) refuse('same_customer', 'intoId');
    // Two devices may make the same merge. A different one would join two customers whom nobody compared.
    if (merged.mergedIntoId) return (await keptCustomer(draft, customerId)).id === kept.id ? kept : refuse('not_found');

    for (const { type, field: pointer } of pointersTo('customer')) {
      // A chain of merges is followed when it is read.
      if (type === 'customer') continue;
      for (const record of await draft.find(type, { [pointer]: merged.id }))
        draft.update(type, record, { [pointer]: kept.id });
    }
    await changeOwed(draft, kept.id, merged.owedCents);
    draft.update('customer', merged, { mergedIntoId: kept.id, archived: true, owedCents: 0 });
    return draft.update('customer', kept, { phone: kept.phone ?? merged.phone, notes: joinedNotes(kept, merged) });
  },
});

import { defineAction } from '../actions/action';
import { edit } from '../actions/edit';
import * as field from '../input/fields';

export const createExpense = defineAction({
  summary: 'Add an expense',
  method: 'POST',
  path: '/expenses',
  returns: 'expense',
  ownerOnly: true,
  input: {
    id: field.id,
    category: field.name,
    amountCents: field.positiveAmount,
    date: field.day.optional(),
    note: field.blankable(),
  },
  run: async (draft, { id, date = draft.day, note = null, ...fields }) =>
    draft.add('expense', { ...fields, date, note }, id),
});

export const editExpense = defineAction({
  summary: 'Correct an expense',
  method: 'PATCH',
  path: '/expenses/:id',
  returns: 'expense',
  ownerOnly: true,
  input: {
    id: field.id,
    category: field.name.optional(),
    amountCents: field.positiveAmount.optional(),
    date: field.day.optional(),
    note: field.blankable(),
    baseVersion: field.baseVersion,
  },
  run: async (draft, { id, baseVersion, ...fields }) =>
    edit(draft, 'expense', await draft.need('expense', id), fields, baseVersion).record,
});

export const deleteExpense = defineAction({
  summary: 'Delete an expense',
  method: 'DELETE',
  path: '/expenses/:id',
  returns: 'expense',
  ownerOnly: true,
  input: { id: field.id },
  run: async (draft, { id }) => draft.remove('expense', await draft.need('expense', id)),
});

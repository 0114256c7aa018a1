import { defineAction } from '../actions/action';
import * as field from '../input/fields';
import { refuse } from '../input/refusal';
import { addDebt, changeOwed } from './dues';

export const createDebt = defineAction({
  summary: 'Record a debt by hand. It is not revenue',
  method: 'POST',
  path: '/debts',
  returns: 'debt',
  input: { id: field.id, customerId: field.id, amountCents: field.positiveAmount, note: field.blankable() },
  run: (draft, { id, ...fields }) => addDebt(draft, { ...fields, sourceType: 'manual', sourceId: null }, id),
});

export const voidDebt = defineAction({
  summary: 'Void a debt that was recorded by hand and has no payment standing. The record stays',
  method: 'DELETE',
  path: '/debts/:id',
  returns: 'debt',
  ownerOnly: true,
  input: { id: field.id },
  async run(draft, { id }) {
    const debt = await draft.need('debt', id);
    if (debt.status === 'voided') return debt;
    if (debt.sourceType !== 'manual') refuse('debt_not_manual', 'id');
    if (debt.paidCents > 0) refuse('debt_has_payments', 'id');
    await changeOwed(draft, debt.customerId, -debt.amountCents);
    return draft.update('debt', debt, { status: 'voided' });
  },
});

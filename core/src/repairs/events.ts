import * as z from 'zod';
import { defineAction } from '../actions/action';
import type { Draft } from '../actions/draft';
import * as field from '../input/fields';
import { refuse } from '../input/refusal';
import { QUOTE_ANSWERS } from '../records/choices';
import type { Repair, RepairEvent } from '../records/schemas';
import { isOpen } from './stages';

type EventFields = Partial<Pick<RepairEvent, 'id' | 'note' | 'amountCents' | 'answer' | 'detail' | 'at'>>;

export function logEvent(
  draft: Draft,
  repair: Repair,
  kind: RepairEvent['kind'],
  fields: EventFields = {},
): RepairEvent {
  const { id, note = '', amountCents = null, answer = null, detail = null, at = draft.context.at } = fields;
  return draft.add(
    'repairEvent',
    { repairId: repair.id, kind, status: repair.status, note, amountCents, answer, detail, ...draft.signature, at },
    id,
  );
}

export function mustBeOpen(repair: Repair, errorField = 'status'): Repair {
  return isOpen(repair) ? repair : refuse('order_closed', errorField);
}

export const addRepairEvent = defineAction({
  summary: "Add a note, a contact with the customer, a quote or the customer's answer to one",
  method: 'POST',
  path: '/repairs/:repairId/events',
  returns: 'repairEvent',
  input: {
    repairId: field.id,
    id: field.id,
    kind: z.enum(['note', 'quote', 'contact']),
    note: field.text().optional(),
    amountCents: field.amount.optional(),
    answer: z.enum(QUOTE_ANSWERS).optional(),
  },
  async run(draft, { repairId, kind, amountCents, answer, ...fields }) {
    const repair = await draft.need('repair', repairId);
    if (kind !== 'quote') {
      if (kind === 'note' && !fields.note) refuse('required', 'note');
      if (amountCents !== undefined || answer) refuse('unknown_field', answer ? 'answer' : 'amountCents');
      return logEvent(draft, repair, kind, fields);
    }
    mustBeOpen(repair);
    const quoted =
      amountCents ??
      (answer ? (repair.openQuoteCents ?? refuse('no_quote', 'answer')) : refuse('required', 'amountCents'));
    draft.update('repair', repair, {
      openQuoteCents: answer ? null : quoted,
      agreedCents: answer === 'accepted' ? quoted : repair.agreedCents,
    });
    return logEvent(draft, repair, kind, { ...fields, amountCents: quoted, answer });
  },
});

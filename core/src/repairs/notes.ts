import * as z from 'zod';
import { defineAction } from '../actions/action';
import * as field from '../input/fields';
import { refuse } from '../input/refusal';
import { QUOTE_ANSWERS } from '../records/choices';
import { latest } from '../time/days';
import { logEvent, mustBeOpen } from './events';
import { endHold } from './holds';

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
      if (kind === 'contact')
        draft.update('repair', repair, { lastContactAt: latest(draft.context.at, repair.lastContactAt) });
      return logEvent(draft, repair, kind, fields);
    }
    mustBeOpen(repair);
    const quoted =
      amountCents ??
      (answer ? (repair.openQuoteCents ?? refuse('no_quote', 'answer')) : refuse('required', 'amountCents'));
    draft.update('repair', repair, {
      openQuoteCents: answer ? null : quoted,
      agreedCents: answer === 'accepted' ? quoted : repair.agreedCents,
      declinedCents: answer === 'declined' ? quoted : null,
    });
    const event = logEvent(draft, repair, kind, { ...fields, amountCents: quoted, answer });
    if (answer && repair.hold === 'customer') endHold(draft, repair);
    return event;
  },
});

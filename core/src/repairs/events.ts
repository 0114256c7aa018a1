import type { Draft } from '../actions/draft';
import { refuse } from '../input/refusal';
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

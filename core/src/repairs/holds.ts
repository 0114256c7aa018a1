import * as z from 'zod';
import { defineAction } from '../actions/action';
import type { Draft } from '../actions/draft';
import * as field from '../input/fields';
import { HOLD_REASONS, type RepairStatus } from '../records/choices';
import type { Repair, RepairEvent } from '../records/schemas';
import { latest } from '../time/days';
import { logEvent, mustBeOpen } from './events';

export function msOnHold({ hold, holdChangedAt }: Repair, now: string): number {
  return hold && holdChangedAt ? Math.max(0, Date.parse(now) - Date.parse(holdChangedAt)) : 0;
}

/** How much of each stage's time was spent on hold. */
export function holdTimes(
  repair: Repair,
  events: readonly RepairEvent[],
  now: string,
): Partial<Record<RepairStatus, number>> {
  const times: Partial<Record<RepairStatus, number>> = repair.hold ? { [repair.status]: msOnHold(repair, now) } : {};
  for (const { status, detail } of events) if (detail?.heldMs) times[status] = (times[status] ?? 0) + detail.heldMs;
  return times;
}

/** A write that was made offline can be older than the stage or the hold that it ends. */
export function timeOfTurn(draft: Draft, repair: Repair): string {
  return latest(draft.context.at, repair.stageSince, repair.holdChangedAt);
}

export function endHold(draft: Draft, repair: Repair): Repair {
  if (!repair.hold) return repair;
  const at = timeOfTurn(draft, repair);
  logEvent(draft, repair, 'hold', { at, detail: { verb: 'lifted', hold: repair.hold, heldMs: msOnHold(repair, at) } });
  return draft.update('repair', repair, { hold: null, holdNote: null, holdChangedAt: at, waitingReadAt: null });
}

export const holdRepair = defineAction({
  summary: 'Say why an open order is standing still. It takes the place of any other hold',
  method: 'POST',
  path: '/repairs/:repairId/hold',
  returns: 'repair',
  input: { repairId: field.id, reason: z.enum(HOLD_REASONS), note: field.text().optional() },
  async run(draft, { repairId, reason, note }) {
    const repair = mustBeOpen(await draft.need('repair', repairId));
    const continues = repair.hold === reason;
    if (continues && (!note || note === repair.holdNote)) return repair;
    if (!continues) endHold(draft, repair);
    const at = timeOfTurn(draft, repair);
    logEvent(draft, repair, 'hold', { at, note, detail: { verb: 'held', hold: reason } });
    return draft.update('repair', repair, {
      hold: reason,
      holdNote: note || null,
      holdChangedAt: continues ? repair.holdChangedAt : at,
    });
  },
});

export const liftHold = defineAction({
  summary: "End an order's hold",
  method: 'DELETE',
  path: '/repairs/:repairId/hold',
  returns: 'repair',
  input: { repairId: field.id },
  run: async (draft, { repairId }) => endHold(draft, await draft.need('repair', repairId)),
});

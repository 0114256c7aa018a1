import * as z from 'zod';
import { defineAction } from '../actions/action';
import type { Draft } from '../actions/draft';
import { edit } from '../actions/edit';
import * as field from '../input/fields';
import { refuse } from '../input/refusal';
import { FAULT_AREAS, FINDING_OUTCOMES, type FindingOutcome } from '../records/choices';
import type { Repair, RepairFinding } from '../records/schemas';
import { oldestFirst } from '../records/sorting';
import { logEvent, mustBeOpen } from './events';

const area = z.enum(FAULT_AREAS, 'required');
const outcome = z.enum(FINDING_OUTCOMES);

/** Each event holds the finding as it then stood, so a correction keeps the earlier words. */
function logFinding(draft: Draft, repair: Repair, finding: RepairFinding, verb: 'added' | 'changed'): void {
  logEvent(draft, repair, 'finding', {
    note: finding.note,
    detail: { verb, area: finding.area, outcome: finding.outcome },
  });
}

export async function findingOf(
  draft: Draft,
  repairId: string,
  id: string,
  errorField?: string,
): Promise<RepairFinding> {
  const finding = await draft.need('repairFinding', id, errorField);
  return finding.repairId === repairId ? finding : refuse('not_found', errorField);
}

/** What the open findings have most likely come to when the order is marked ready. */
export function likelyOutcome({ declinedCents }: Repair): FindingOutcome {
  return declinedCents === null ? 'fixed' : 'declined';
}

export async function closeOpenFindings(draft: Draft, repair: Repair, as: FindingOutcome): Promise<void> {
  for (const finding of (await draft.find('repairFinding', { repairId: repair.id })).sort(oldestFirst)) {
    if (finding.outcome === 'open')
      logFinding(draft, repair, edit(draft, 'repairFinding', finding, { outcome: as }, Infinity).record, 'changed');
  }
}

export const addFinding = defineAction({
  summary: 'Record a fault that was found',
  method: 'POST',
  path: '/repairs/:repairId/findings',
  returns: 'repairFinding',
  input: { repairId: field.id, id: field.id, area, note: field.text().default(''), outcome: outcome.default('open') },
  async run(draft, { id, ...fields }) {
    const repair = mustBeOpen(await draft.need('repair', fields.repairId));
    const finding = draft.add('repairFinding', { ...fields, ...draft.signature }, id);
    logFinding(draft, repair, finding, 'added');
    return finding;
  },
});

export const editFinding = defineAction({
  summary: 'Correct a finding, set its outcome or withdraw it',
  method: 'PATCH',
  path: '/repairs/:repairId/findings/:id',
  returns: 'repairFinding',
  input: {
    repairId: field.id,
    id: field.id,
    area: area.optional(),
    note: field.text().optional(),
    outcome: outcome.optional(),
    baseVersion: field.baseVersion,
  },
  async run(draft, { repairId, id, baseVersion, ...fields }) {
    const repair = mustBeOpen(await draft.need('repair', repairId));
    const { record, changes } = edit(draft, 'repairFinding', await findingOf(draft, repairId, id), fields, baseVersion);
    if (changes.length > 0) logFinding(draft, repair, record, 'changed');
    return record;
  },
});

import type { EditableType, FieldValue, Records } from '../records/schemas';
import type { Draft } from './draft';

export interface FieldChange {
  field: string;
  from: FieldValue;
  to: FieldValue;
}

/**
 * Applies an edit field by field. Where another device edited the same field unseen, the later edit
 * wins and the other value is reported as lost.
 */
export function edit<T extends EditableType>(
  draft: Draft,
  type: T,
  record: Records[T],
  fields: Partial<Records[T]>,
  baseVersion: number | undefined,
): { record: Records[T]; changes: FieldChange[] } {
  const { at, deviceId, key } = draft.context;
  const by = deviceId ?? key;
  const stamps = { ...record.edits };
  const unseen = (stamp: (typeof stamps)[string]): boolean =>
    stamp.by !== by && (baseVersion === undefined ? stamp.at > at : stamp.version > baseVersion);
  draft.conflict ||= Object.values(stamps).some(unseen);

  const changes: FieldChange[] = [];
  const winners: Record<string, unknown> = {};
  for (const [field, to] of Object.entries(fields) as [string, FieldValue | undefined][]) {
    if (to === undefined) continue;
    const from = record[field as keyof Records[T]] as FieldValue;
    const stamp = stamps[field];
    const rival = stamp && unseen(stamp) ? stamp : undefined;
    const loses = rival !== undefined && rival.at > at;
    if (rival && from !== to)
      draft.lostValues.push(loses ? { field, lost: to, kept: from } : { field, lost: from, kept: to });
    if (loses) continue;
    stamps[field] = { at, by, version: record.version + 1 };
    winners[field] = to;
    if (from !== to) changes.push({ field, from, to });
  }
  if (Object.keys(winners).length === 0) return { record, changes };
  return { record: draft.update(type, record, { ...winners, edits: stamps } as Partial<Records[T]>), changes };
}

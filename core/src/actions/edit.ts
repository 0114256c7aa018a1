import type { EditableType, EditStamp, FieldValue, Records } from '../records/schemas';
import type { Draft } from './draft';

const MOST_LOST_VALUES = 3;

export interface FieldChange {
  field: string;
  from: FieldValue;
  to: FieldValue;
}

type Author = Pick<EditStamp, 'by' | 'memberId'>;

export function authorOf({ context: { deviceId, key, memberId } }: Draft): Required<Author> {
  return { by: deviceId ?? key, memberId };
}

/** A member has seen their own earlier edits from the same device, whatever version these made. */
export function isOwn(draft: Draft, { by, memberId = draft.context.memberId }: Author): boolean {
  const author = authorOf(draft);
  return by === author.by && memberId === author.memberId;
}

/** Reports a value that lost, and keeps it on the field's stamp for both members to see. */
export function withLostValue(
  draft: Draft,
  stamp: EditStamp,
  rival: Author,
  loss: Draft['lostValues'][number],
): EditStamp {
  draft.conflict = true;
  draft.lostValues.push(loss);
  const { memberId } = draft.context;
  const shownTo = [...new Set([memberId, rival.memberId ?? memberId])];
  const others = (stamp.lost ?? []).filter(({ value }) => value !== loss.lost);
  return { ...stamp, lost: [...others, { value: loss.lost, shownTo }].slice(-MOST_LOST_VALUES) };
}

/** Applies an edit field by field. Of two edits to one field made without sight of each other, the later wins. */
export function edit<T extends EditableType>(
  draft: Draft,
  type: T,
  record: Records[T],
  fields: Partial<Records[T]>,
  baseVersion: number | undefined,
): { record: Records[T]; changes: FieldChange[] } {
  const { at } = draft.context;
  const stamps = { ...record.edits };
  const isNewer = (stamp: EditStamp): boolean =>
    baseVersion === undefined ? stamp.at > at : stamp.version > baseVersion;
  draft.conflict ||= Object.values(stamps).some((stamp) => isNewer(stamp) && !isOwn(draft, stamp));

  const changes: FieldChange[] = [];
  const given = (Object.entries(fields) as [string, FieldValue][]).filter(([, to]) => to !== undefined);
  for (const [field, to] of given) {
    const from = record[field as keyof Records[T]] as FieldValue;
    const earlier = stamps[field];
    const rival = earlier && isNewer(earlier) ? earlier : undefined;
    if (rival && rival.at > at) {
      if (from !== to) stamps[field] = withLostValue(draft, rival, rival, { field, lost: to, kept: from });
      continue;
    }
    // A value that is put back is no longer lost.
    const lost = earlier?.lost?.filter(({ value }) => value !== to) ?? [];
    const stamp = { at, version: record.version + 1, ...authorOf(draft), ...(lost.length > 0 && { lost }) };
    const displaces = rival && !isOwn(draft, rival) && from !== to;
    stamps[field] = displaces ? withLostValue(draft, stamp, rival, { field, lost: from, kept: to }) : stamp;
    if (from !== to) changes.push({ field, from, to });
  }
  if (given.length === 0) return { record, changes };
  const changed = Object.fromEntries(changes.map(({ field, to }) => [field, to]));
  return { record: draft.update(type, record, { ...changed, edits: stamps } as Partial<Records[T]>), changes };
}

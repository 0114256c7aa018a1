import {
  EDITABLE_TYPES,
  lostValuesOf,
  type EditableType,
  type LostValue,
  type Records,
  type TablePage,
  type Tables,
} from '@repair-shop/core';

export interface Loss {
  id: string;
  type: EditableType;
  record: Records[EditableType];
  value: LostValue;
}

/** Each value of these records that lost a conflict, and that this member has yet to use or dismiss. */
export function lossesIn(type: EditableType, records: TablePage<EditableType>, memberId: string): Loss[] {
  const losses: Loss[] = [];
  for (const record of records) {
    if (!record?.edits) continue;
    for (const value of lostValuesOf(record, memberId))
      losses.push({ id: `${record.id} ${value.field} ${String(value.lost)}`, type, record, value });
  }
  return losses;
}

const searched = new WeakMap<object, { memberId: string; losses: Loss[] }>();

function searchOnce(source: object, memberId: string, search: () => Loss[]): Loss[] {
  const known = searched.get(source);
  if (known?.memberId === memberId) return known.losses;
  const losses = search();
  searched.set(source, { memberId, losses });
  return losses;
}

/** All of this member's losses. Only the pages that have changed are read again, so a write stays cheap in a large shop. */
export function allLosses(tables: Tables, memberId: string): Loss[] {
  return searchOnce(tables, memberId, () =>
    EDITABLE_TYPES.flatMap((type) =>
      tables[type].pages.flatMap((page) => searchOnce(page, memberId, () => lossesIn(type, page, memberId))),
    ),
  );
}

import * as z from 'zod';
import { defineAction } from '../actions/action';
import type { LostValue } from '../actions/draft';
import * as field from '../input/fields';
import type { EditableType, FieldValue, Records } from '../records/schemas';

type Editable = Records[EditableType];

const byId = ({ id }: Editable): object => ({ id });

/** The action that edits each kind of record, and the input that names one. */
const EDITS = {
  shop: { action: 'editShop', naming: () => ({}) },
  member: { action: 'editMember', naming: byId },
  customer: { action: 'editCustomer', naming: byId },
  category: { action: 'editCategory', naming: byId },
  item: { action: 'editItem', naming: byId },
  expense: { action: 'editExpense', naming: byId },
  repair: { action: 'editRepair', naming: ({ id }) => ({ repairId: id }) },
  repairFinding: { action: 'editFinding', naming: ({ id, repairId }) => ({ id, repairId }) },
} as const satisfies { [T in EditableType]: { action: string; naming(record: Records[T]): object } };

export const EDITABLE_TYPES = Object.keys(EDITS) as [EditableType, ...EditableType[]];

/** The values of this record that lost a conflict, and that this member has neither dismissed nor used. */
export function lostValuesOf(record: Editable, memberId: string): LostValue[] {
  const found: LostValue[] = [];
  for (const name in record.edits) {
    const kept = record[name as keyof Editable] as FieldValue;
    for (const { value, shownTo } of record.edits[name]?.lost ?? [])
      if (value !== kept && shownTo.includes(memberId)) found.push({ field: name, lost: value, kept });
  }
  return found;
}

/** The edit that puts a lost value back. A passcode note is never kept, so it has none. */
export function writeUsing(
  type: EditableType,
  record: Editable,
  { field: name, lost, kept }: LostValue,
): { action: (typeof EDITS)[EditableType]['action']; input: Record<string, unknown> } | null {
  if (name === 'hasPasscode') return null;
  const { action, naming } = EDITS[type];
  const change = name === 'qty' ? { qtyDelta: Number(lost) - Number(kept) } : { [name]: lost };
  return { action, input: { ...naming(record as never), ...change, baseVersion: record.version } };
}

export const dismissLostValue = defineAction({
  summary: 'Stop showing this member the values of a field that lost a conflict',
  method: 'PATCH',
  path: '/lost-values/:id',
  returns: 'member',
  input: { id: field.id, type: z.enum(EDITABLE_TYPES), field: field.name },
  async run(draft, { id, type, field: name }) {
    const { memberId } = draft.context;
    const record = await draft.need(type, id);
    const stamp = record.edits?.[name];
    if (stamp?.lost) {
      const lost = stamp.lost
        .map(({ value, shownTo }) => ({ value, shownTo: shownTo.filter((shown) => shown !== memberId) }))
        .filter(({ shownTo }) => shownTo.length > 0);
      draft.update(type, record, { edits: { ...record.edits, [name]: { ...stamp, lost } } });
    }
    // Not the record, which may be one that this member's role cannot see.
    return draft.need('member', memberId);
  },
});

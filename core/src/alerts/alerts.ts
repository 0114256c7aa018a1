import { installmentStatusOn } from '../customers/dues';
import { defineAction } from '../actions/action';
import * as field from '../input/fields';
import { refuse } from '../input/refusal';
import { ALERT_TYPES, type AlertType } from '../records/choices';
import { compareText } from '../records/sorting';
import type { Alert, Installment, Item, Records, Repair, WantedPart } from '../records/schemas';
import { isCollectable, uncollectedSince } from '../repairs/stages';
import { addDays, DAY_MS, dayOf, isoTime, timeOn } from '../time/days';

export const READY_ALERT_MS = 3 * DAY_MS;
const REMINDER_HOUR = 9;

/** An alert is a view of the record that causes it. Only its read mark is stored, on that record. */
const SOURCES = {
  low_stock: { type: 'item', readMark: 'lowReadAt' },
  installment_due: { type: 'installment', readMark: 'dueReadAt' },
  installment_overdue: { type: 'installment', readMark: 'overdueReadAt' },
  repair_waiting: { type: 'repair', readMark: 'waitingReadAt' },
  part_arrived: { type: 'wantedPart', readMark: 'arrivedReadAt' },
} as const;
type Source = Records[(typeof SOURCES)[AlertType]['type']];

/** Turns a record's id into its alert's id, and that back into the record's. */
function flipId(id: string, type: AlertType): string {
  const mask = (ALERT_TYPES.indexOf(type) + 1) * 0x1a7;
  return (parseInt(id.slice(0, 4), 16) ^ mask).toString(16).padStart(4, '0') + id.slice(4);
}

/** The id of the record that causes an alert. For `part_arrived` that is the wanted part, not the order. */
export function alertSourceId({ id, type }: Alert): string {
  return flipId(id, type);
}

function alertOn(type: AlertType, record: Source, createdAt: string): Alert {
  const readAt = record[SOURCES[type].readMark as keyof Source] as string | null;
  const refId = 'arrivedAt' in record ? record.repairId : record.id;
  return { id: flipId(record.id, type), shopId: record.shopId, type, refId, createdAt, readAt };
}

function raisedAt(type: AlertType, record: Source, timeZone: string): string {
  if ('lowSince' in record) return record.lowSince ?? record.updatedAt;
  if ('arrivedAt' in record) return record.arrivedAt ?? record.updatedAt;
  if ('stageSince' in record)
    return isoTime(Date.parse(uncollectedSince(record) ?? record.stageSince) + READY_ALERT_MS);
  return timeOn(type === 'installment_due' ? record.dueDate : addDays(record.dueDate, 1), 0, timeZone);
}

export interface AlertSources {
  items: Iterable<Item>;
  installments: Iterable<Installment>;
  repairs: Iterable<Repair>;
  wantedParts: Iterable<WantedPart>;
}

function newestAlertFirst(a: Alert, b: Alert): number {
  return compareText(b.createdAt, a.createdAt) || compareText(b.id, a.id);
}

export function alertsAt(
  { items, installments, repairs, wantedParts }: AlertSources,
  now: string,
  timeZone: string,
): Alert[] {
  const today = dayOf(now, timeZone);
  const alerts: Alert[] = [];
  const raise = (type: AlertType, record: Source): void => {
    const createdAt = raisedAt(type, record, timeZone);
    if (type !== 'repair_waiting' || createdAt < now) alerts.push(alertOn(type, record, createdAt));
  };
  for (const item of items) if (item.lowSince) raise('low_stock', item);
  for (const repair of repairs) if (isCollectable(repair)) raise('repair_waiting', repair);
  for (const want of wantedParts) if (want.arrivedAt && !want.endedAt) raise('part_arrived', want);
  for (const installment of installments) {
    const status = installmentStatusOn(installment, today);
    if (status !== 'paid' && installment.dueDate <= today) raise(`installment_${status}`, installment);
  }
  return alerts.sort(newestAlertFirst);
}

export const markAlert = defineAction({
  summary: 'Mark an alert read, or unread with null',
  method: 'PATCH',
  path: '/alerts/:id',
  returns: 'alert',
  input: { id: field.id, readAt: field.time.nullable() },
  async run(draft, { id, readAt }) {
    for (const type of ALERT_TYPES) {
      const source = SOURCES[type];
      const [record] = await draft.find(source.type, { id: flipId(id, type) });
      if (!record) continue;
      const createdAt = raisedAt(type, record, draft.shop.timeZone);
      // A mark that was queued must not hide a low-stock alert that was raised after it.
      const stale = 'lowSince' in record && (!record.lowSince || record.lowSince > draft.context.at);
      return alertOn(
        type,
        stale ? record : draft.update(source.type, record, { [source.readMark]: readAt }),
        createdAt,
      );
    }
    return refuse('not_found');
  },
});

export interface Reminder {
  dueDate: string;
  at: string;
  count: number;
}

/** One reminder for each coming day on which something is due, soonest first. */
export function remindersAfter(installments: Iterable<Installment>, now: string, timeZone: string): Reminder[] {
  const counts = new Map<string, number>();
  for (const { status, dueDate } of installments)
    if (status !== 'paid') counts.set(dueDate, (counts.get(dueDate) ?? 0) + 1);
  return [...counts]
    .map(([dueDate, count]) => ({ dueDate, count, at: timeOn(dueDate, REMINDER_HOUR, timeZone) }))
    .filter(({ at }) => at > now)
    .sort((a, b) => compareText(a.at, b.at));
}

import { alertsAt, dayOf, isoTime, READY_ALERT_MS, refuse, type Alert, type Page, type Shop } from '@repair-shop/core';
import type { ShopReader } from './reader';

const CURSOR = /^[\dT:.Z-]{24}_[\da-f-]{36}$/;
const cursorOf = (alert: Alert): string => `${alert.createdAt}_${alert.id}`;

export async function readAlerts(reader: ShopReader, shop: Pick<Shop, 'timeZone'>, now: string): Promise<Alert[]> {
  const items = await reader.select('item', 'low', {}, (query) => query.where('r.lowSince', 'is not', null));
  const readyBy = isoTime(Date.parse(now) - READY_ALERT_MS);
  const repairs = await reader.select('repair', 'ready by', { readyBy }, (query, $) =>
    query.where('r.closedDay', 'is', null).where('r.status', '=', 'ready').where('r.stageSince', '<', $('readyBy')),
  );
  const installments = await reader.select('installment', 'due by', { today: dayOf(now, shop.timeZone) }, (query, $) =>
    query.where('r.status', '=', 'due').where('r.dueDate', '<=', $('today')),
  );
  const wantedParts = await reader.select('wantedPart', 'arrived', {}, (query) =>
    query.where('r.endedAt', 'is', null).where('r.arrivedAt', 'is not', null),
  );
  return alertsAt({ items, repairs, installments, wantedParts }, now, shop.timeZone);
}

export function pageOfAlerts(alerts: Alert[], limit: number, cursor?: string): Page<Alert> {
  if (cursor !== undefined && !CURSOR.test(cursor)) refuse('bad_cursor', 'cursor');
  const rest = cursor ? alerts.filter((alert) => cursorOf(alert) < cursor) : alerts;
  const last = rest.length > limit ? rest[limit - 1] : undefined;
  return { items: rest.slice(0, limit), nextCursor: last ? cursorOf(last) : null };
}

import { addDays, dayOf, HOUR_MS, isoTime, MINUTE_MS, wallClock } from '@repair-shop/core';

const EVENING = '20:00';
const ROUND_MS = 5 * MINUTE_MS;

interface OfferedPromise {
  name: 'hour' | 'evening' | 'today' | 'tomorrow' | 'threeDays';
  promisedDate: string;
  promisedTime: string;
}

/** The promises that a shop usually makes at this moment, by its own clock. */
export function offeredPromises(now: string, timeZone: string): OfferedPromise[] {
  const today = dayOf(now, timeZone);
  const inAnHour = wallClock(isoTime(Math.ceil((Date.parse(now) + HOUR_MS) / ROUND_MS) * ROUND_MS), timeZone);
  const offered: OfferedPromise[] = [
    { name: 'hour', promisedDate: inAnHour.slice(0, 10), promisedTime: inAnHour.slice(11) },
    { name: 'evening', promisedDate: today, promisedTime: EVENING },
    { name: 'today', promisedDate: today, promisedTime: '' },
    { name: 'tomorrow', promisedDate: addDays(today, 1), promisedTime: '' },
    { name: 'threeDays', promisedDate: addDays(today, 3), promisedTime: '' },
  ];
  return offered.filter(({ name }) => name !== 'evening' || inAnHour < `${today}T${EVENING}`);
}

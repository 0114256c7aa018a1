import { addDays as addCalendarDays } from 'date-fns/addDays';
import { addMonths as addCalendarMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
// Every zone's offset is a whole number of these.
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const MOST_OFFSETS = 512;
/** Some engines take an offset as a zone and others throw. None is accepted now, but a shop may have stored one. */
const FIXED_OFFSET = /^(?:GMT|UTC)?([+-])(\d\d?):?(\d\d)?$/;

interface ZoneClock {
  format: Intl.DateTimeFormat;
  /** By quarter of an hour. Formatting is slow, and a screen asks about the same few days again and again. */
  offsets: Map<number, number>;
}
const clocks = new Map<string, ZoneClock>();

function clockOf(timeZone: string): ZoneClock {
  let clock = clocks.get(timeZone);
  if (!clock) {
    const unit = 'numeric';
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: unit,
      month: unit,
      day: unit,
      hour: unit,
      minute: unit,
    });
    clocks.set(timeZone, (clock = { format, offsets: new Map() }));
  }
  return clock;
}

/** Reads the formatted text, as phones' JavaScript engine lacks the offset names that date libraries rely on. */
function offsetAt(time: number, timeZone: string): number {
  const [, sign, hours, minutes = 0] = FIXED_OFFSET.exec(timeZone) ?? [];
  if (sign) return Number(`${sign}1`) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
  const { format, offsets } = clockOf(timeZone);
  const quarter = time - (time % QUARTER_HOUR_MS);
  let offset = offsets.get(quarter);
  if (offset === undefined) {
    const [month = 0, day = 0, year = 0, hour = 0, minute = 0] =
      format.format(quarter).match(/\d+/g)?.map(Number) ?? [];
    offset = Date.UTC(year, month - 1, day, hour % 24, minute) - quarter;
    if (offsets.size >= MOST_OFFSETS) offsets.clear();
    offsets.set(quarter, offset);
  }
  return offset;
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name }).format(0);
    return !FIXED_OFFSET.test(name);
  } catch {
    return false;
  }
}

export function isoTime(time: number): string {
  return new Date(time).toISOString();
}

export function latest(at: string, ...others: (string | null)[]): string {
  return others.reduce<string>((last, other) => (other && other > last ? other : last), at);
}

/** What a clock on the shop's wall shows, as `YYYY-MM-DDTHH:mm`. */
export function wallClock(at: string, timeZone: string): string {
  const time = Date.parse(at);
  return isoTime(time + offsetAt(time, timeZone)).slice(0, 16);
}

export function dayOf(at: string, timeZone: string): string {
  return wallClock(at, timeZone).slice(0, 10);
}

export function monthOf(day: string): string {
  return day.slice(0, 7);
}

/** The moment at which the shop's clock shows this hour of this day. */
export function timeOn(day: string, hour: number, timeZone: string): string {
  const wall = Date.parse(day) + hour * HOUR_MS;
  return isoTime(wall - offsetAt(wall - offsetAt(wall, timeZone), timeZone));
}

/** Noon of that day on this machine's calendar, where date-fns and date pickers work. */
export function localDate(day: string): Date {
  return new Date(`${day}T12:00:00`);
}

export function dayOfLocalDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addDays(day: string, days: number): string {
  return dayOfLocalDate(addCalendarDays(localDate(day), days));
}

export function addMonths(day: string, months: number): string {
  return dayOfLocalDate(addCalendarMonths(localDate(day), months));
}

export function daysOfMonth(month: string): string[] {
  const last = Number(addDays(addMonths(`${month}-01`, 1), -1).slice(8));
  return Array.from({ length: last }, (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`);
}

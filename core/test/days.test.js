import {
  addDays,
  addMonths,
  dayOf,
  daysOfMonth,
  isTimeZone,
  planSetTo,
  planStatusAt,
  takesWrite,
  timeOn,
  trialDaysLeft,
  trialFrom,
  wallClock,
} from '@repair-shop/core';
import { describe, expect, test } from 'vitest';

test.each([
  ['2027-03-31T20:59:59.999Z', 'Asia/Riyadh', '2027-03-31'],
  ['2027-03-31T21:00:00.000Z', 'Asia/Riyadh', '2027-04-01'],
  ['2027-03-31T18:15:00.000Z', 'Asia/Kathmandu', '2027-04-01'],
  ['2027-01-01T04:59:00.000Z', 'America/New_York', '2026-12-31'],
  ['2027-07-01T04:00:00.000Z', 'America/New_York', '2027-07-01'],
])('%s in %s is on %s', (at, timeZone, day) => {
  expect(dayOf(at, timeZone)).toBe(day);
});

test('09:00 is 09:00 on the wall on both sides of a clock change', () => {
  for (const day of ['2027-03-27', '2027-03-28', '2027-10-31'])
    expect(wallClock(timeOn(day, 9, 'Europe/London'), 'Europe/London')).toBe(`${day}T09:00`);
});

test('calendar steps cross months, years and leap days', () => {
  expect([addDays('2027-12-31', 1), addDays('2028-03-01', -1), addMonths('2028-01-31', 1)]).toEqual([
    '2028-01-01',
    '2028-02-29',
    '2028-02-29',
  ]);
  expect(['2027-02', '2028-02', '2027-12'].map((month) => daysOfMonth(month).length)).toEqual([28, 29, 31]);
});

describe('the trial', () => {
  const trial = trialFrom('2027-03-01T09:00:00.000Z');

  test.each([
    ['2027-03-01T08:59:58.000Z', 14, 'trial'],
    ['2027-03-02T08:00:00.000Z', 14, 'trial'],
    ['2027-03-15T08:59:59.000Z', 1, 'trial'],
    ['2027-03-15T09:00:00.000Z', 0, 'expired'],
    ['2027-04-15T09:00:00.000Z', 0, 'expired'],
  ])('at %s has %i days left and is %s', (now, days, status) => {
    expect([trialDaysLeft(trial, now), planStatusAt(trial, now)]).toEqual([days, status]);
  });

  test('expiring a paid plan starts its week of grace then, and expiring it again adds none', () => {
    const active = planSetTo(trial, 'active', '2027-03-20T09:00:00.000Z');
    const expired = planSetTo(active, 'expired', '2027-06-01T09:00:00.000Z');
    expect(takesWrite(expired, '2027-05-31T09:00:00.000Z', '2027-06-07T09:00:00.000Z')).toBe(true);
    expect(planSetTo(expired, 'expired', '2027-07-01T09:00:00.000Z')).toEqual(expired);
  });
});

test.each([
  ['+03:00', '2027-04-01'],
  ['GMT+0230', '2027-04-01'],
  ['-05:00', '2027-03-31'],
])('%s is not taken as a time zone, but a shop that stored it still has its days', (zone, day) => {
  expect([isTimeZone(zone), dayOf('2027-03-31T21:30:00Z', zone)]).toEqual([false, day]);
});

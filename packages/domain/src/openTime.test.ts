import { describe, expect, test } from 'vitest';
import { openTime, weeklyTime, wholeDays } from './openTime';
import { spanOf } from './spans';

describe('weekly hours across a change of the clocks', () => {
  test.each([
    ['Europe/London', '2027-03-21', '13:00', '15:00', '2027-03-21T13:00Z', '2027-03-21T15:00Z'],
    ['Europe/London', '2027-03-28', '13:00', '15:00', '2027-03-28T12:00Z', '2027-03-28T14:00Z'],
    ['Europe/London', '2027-03-28', '01:30', '04:00', '2027-03-28T01:30Z', '2027-03-28T03:00Z'],
    ['Europe/London', '2027-10-31', '01:30', '04:00', '2027-10-31T00:30Z', '2027-10-31T04:00Z'],
    ['America/Chicago', '2027-03-14', '00:00', '24:00', '2027-03-14T06:00Z', '2027-03-15T05:00Z'],
    ['Australia/Sydney', '2027-04-04', '09:00', '17:00', '2027-04-03T23:00Z', '2027-04-04T07:00Z'],
    ['Asia/Kathmandu', '2027-03-28', '09:00', '10:00', '2027-03-28T03:15Z', '2027-03-28T04:15Z'],
  ])('%s, Sunday %s, %s to %s', (timeZone, date, from, to, start, end) => {
    expect(weeklyTime([{ weekday: 7, from, to }], date, date, timeZone)).toEqual([
      spanOf(start, end),
    ]);
  });

  test('a whole day can last 25 hours', () => {
    expect(wholeDays('2027-10-31', '2027-10-31', 'Europe/London')).toEqual(
      spanOf('2027-10-30T23:00Z', '2027-11-01T00:00Z'),
    );
  });
});

test('hours that meet at midnight are one window', () => {
  const hours = [
    { weekday: 1, from: '00:00', to: '01:00' },
    { weekday: 7, from: '23:00', to: '24:00' },
  ];
  expect(weeklyTime(hours, '2027-01-12', '2027-01-18', 'UTC')).toEqual([
    spanOf('2027-01-17T23:00Z', '2027-01-18T01:00Z'),
  ]);
});

test('the later of two exceptions wins, and taken time is never open', () => {
  const exceptions = [
    { kind: 'added', start: 17, end: 19 },
    { kind: 'days_off', start: 0, end: 24 },
    { kind: 'added', start: 10, end: 13 },
  ];
  expect(openTime([{ start: 9, end: 17 }], exceptions, [{ start: 12, end: 14 }])).toEqual([
    { start: 10, end: 12 },
  ]);
});

import { expect, test } from 'vitest';
import { nearestStarts, sameTimeNextWeek } from './rebooking';

test.each([
  ['a week on', '2027-01-11T10:00Z', '2027-01-11T12:00Z', '2027-01-18T10:00Z'],
  ['across a clock change', '2027-03-22T10:00Z', '2027-03-23T12:00Z', '2027-03-29T09:00Z'],
  ['from a lesson weeks ago', '2027-01-11T10:00Z', '2027-02-03T12:00Z', '2027-02-08T10:00Z'],
])('the same time next week, %s', (_, start, now, expected) => {
  expect(sameTimeNextWeek(new Date(start), new Date(now), 'Europe/London')).toEqual(
    new Date(expected),
  );
});

test('the nearest starts come from both sides, in order, without the wanted one', () => {
  const at = (time) => ({ start: `2027-01-11T${time}:00.000Z` });
  const starts = ['07:00', '09:00', '10:00', '10:30', '11:30', '15:00'].map(at);
  expect(nearestStarts(starts, at('10:00').start, 3)).toEqual(['09:00', '10:30', '11:30'].map(at));
});

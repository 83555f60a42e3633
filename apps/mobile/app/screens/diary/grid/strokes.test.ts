import { spanOf } from '@dlt/domain/spans';
import { daysOf, hoursToShow } from './layout';
import { editOf, strokeBetween } from './strokes';

const LONDON = 'Europe/London';

// The clocks go forward on this week's Sunday.
const days = daysOf(
  {
    monday: '2027-03-22',
    open: [{ start: '2027-03-27T22:00Z', end: '2027-03-28T03:00Z' }],
    stops: [{ start: '2027-03-28T09:00Z', end: '2027-03-28T10:00Z', leaveBy: null, lesson: null }],
    daysOff: [{ from: '2027-03-26', to: '2027-03-26' }],
  },
  LONDON,
);

function drag(from, to, now = '2027-03-22T00:00Z') {
  const [first, last] = [from, to].map(([day, hour]) => ({
    across: (day - 0.5) / 7,
    down: hour / 24,
  }));
  const stroke = strokeBetween(first, last, 30, { days, shown: hoursToShow(days) });
  return editOf(stroke, new Date(now), LONDON);
}

test("time is drawn by the region's clocks, and cut at midnight", () => {
  expect(
    days.slice(5).map(({ blocks }) => blocks.map(({ from, to }) => [from / 60, to / 60])),
  ).toEqual([
    [[22, 24]],
    [
      [0, 4],
      [10, 11],
    ],
  ]);
});

test('adding goes around the past, a day off and what is taken', () => {
  expect(drag([7, 11.9], [4, 9.1], '2027-03-25T10:20Z')).toEqual({
    action: 'add',
    spans: [
      spanOf('2027-03-25T10:30Z', '2027-03-25T12:00Z'),
      spanOf('2027-03-27T09:00Z', '2027-03-27T12:00Z'),
      spanOf('2027-03-28T08:00Z', '2027-03-28T09:00Z'),
      spanOf('2027-03-28T10:00Z', '2027-03-28T11:00Z'),
    ],
  });
});

test('a drag that begins on open time removes, and stops at the edge of the grid', () => {
  expect(drag([6, 23.1], [6, 30])).toEqual({
    action: 'remove',
    spans: [spanOf('2027-03-27T23:00Z', '2027-03-28T00:00Z')],
  });
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cashWeekOf } from './cash';

const london = { timeZone: 'Europe/London', currency: 'GBP' };
const pence = fc.integer({ min: 0, max: 20_000 });
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

// The clocks go forward on this week's Sunday.
const MONDAY = '2027-03-22';
const trip = fc.record({
  startsAt: fc.date({
    min: new Date('2027-03-22T00:00:00Z'),
    max: new Date('2027-03-28T22:59:59Z'),
    noInvalidDate: true,
  }),
  due: pence,
  received: fc.option(pence),
});

test('a week adds up to the penny, and so do its days', () => {
  fc.assert(
    fc.property(fc.array(trip, { maxLength: 30 }), (trips) => {
      const inPounds = trips.map(({ startsAt, due, received }) => ({
        startsAt,
        cashDue: due / 100,
        cashReceived: received === null ? null : received / 100,
      }));
      const recorded = trips.filter(({ received }) => received !== null);
      const expected = {
        due: sum(trips.map(({ due }) => due)),
        received: sum(recorded.map(({ received }) => received)),
        short: sum(recorded.map(({ due, received }) => Math.max(0, due - received))),
      };

      const week = cashWeekOf(MONDAY, inPounds, london);
      expect(week.unrecorded).toBe(trips.length - recorded.length);
      for (const [total, inPence] of Object.entries(expected)) {
        expect(week[total]).toBe(inPence / 100);
        expect(sum(week.days.map((day) => Math.round(day[total] * 100)))).toBe(inPence);
      }
    }),
  );
});

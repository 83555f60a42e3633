import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lessonPrice, priceList } from './lessonPrices';

test('a price is the exact share of the hourly price, with halves rounded up', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 20_000 }),
      fc.constantFrom(60, 90, 120),
      (pence, minutes) => {
        expect(lessonPrice(pence / 100, minutes)).toBe(Math.floor((pence * minutes + 3000) / 6000));
      },
    ),
    {
      examples: [
        [3500, 90],
        [3325, 120],
      ],
    },
  );
});

test.each([
  ['a winter weekday at 17:45', '2027-03-26T17:45Z', 40],
  ['a winter weekday at 18:00', '2027-03-26T18:00Z', 50],
  ['a Saturday morning', '2027-03-27T09:00Z', 50],
  ['a Sunday at 23:45', '2027-03-28T22:45Z', 50],
  ['a Monday at 00:00', '2027-03-28T23:00Z', 40],
  ['a summer weekday at 17:45', '2027-03-29T16:45Z', 40],
  ['a summer weekday at 18:00', '2027-03-29T17:00Z', 50],
])('a London lesson on %s (%s) costs %i', (_, start, price) => {
  const rates = { hourlyPrice: 40, peakHourlyPrice: 50 };
  const priceAt = priceList(rates, 60, { from: '2027-03-26', to: '2027-03-29' }, 'Europe/London');
  expect(priceAt(Date.parse(start))).toBe(price);
});

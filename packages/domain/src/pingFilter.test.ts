import fc from 'fast-check';
import { expect, test } from 'vitest';
import { offsetBy } from './geo';
import { headingOf, reasonToIgnore } from './pingFilter';
import { plus, SECOND } from './time';

const fix = (seconds, northKm = 0, more = {}) => ({
  ...offsetBy({ lat: 51.58, lon: -3 }, northKm, 0),
  at: plus(new Date('2027-01-11T10:00:00Z'), seconds * SECOND),
  ...more,
});
const after = (latest, jump = null) => ({ sharing: true, latest, jump });

test.each([
  ['a parked car', fix(5), undefined],
  ['level with the latest', fix(0), 'out_of_order'],
  ['60 s behind', fix(-60), 'out_of_order'],
  ['61 s behind, wherever it is', fix(-61, 50), undefined],
  ['accurate to 200 m', fix(5, 0, { accuracy: 200 }), undefined],
  ['accurate to 201 m', fix(5, 0, { accuracy: 201 }), 'poor_accuracy'],
])('%s', (_, next, reason) => {
  expect(reasonToIgnore(next, after(fix(0)))).toBe(reason);
});

test('a move is a jump exactly when it is faster than 250 km/h', () => {
  const speeds = fc.integer({ min: 0, max: 2000 }).filter((kmh) => kmh !== 250);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 600 }), speeds, (seconds, kmh) => {
      const reason = reasonToIgnore(fix(seconds, (kmh * seconds) / 3600), after(fix(0)));
      expect(reason).toBe(kmh > 250 ? 'impossible_jump' : undefined);
    }),
  );
});

test('after a jump, a fix must follow on from one of its two ends', () => {
  const history = after(fix(0), fix(5, 10));

  expect(reasonToIgnore(fix(10, 10.1), history)).toBeUndefined();
  expect(reasonToIgnore(fix(10, 0.1), history)).toBeUndefined();
  expect(reasonToIgnore(fix(10, 5), history)).toBe('impossible_jump');
  expect(reasonToIgnore(fix(5, 10), history)).toBe('impossible_jump');
});

test('a heading is a compass bearing or nothing', () => {
  const headings = [0, 90.5, 360, -1, null, undefined];
  expect(headings.map((heading) => headingOf(fix(0, 0, { heading })))).toEqual([
    0,
    90.5,
    0,
    null,
    null,
    null,
  ]);
});

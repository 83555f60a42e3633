import fc from 'fast-check';
import { expect, test } from 'vitest';
import { etaMinutes, paceAfter } from './eta';
import { offsetBy } from './geo';
import { DEFAULT_ROADS } from './roads';

const pickup = { lat: 51.58, lon: -3 };
const journey = { status: 'arriving', pickup, destination: offsetBy(pickup, 10, 0) };

const etaFrom = (km, { status = 'arriving', paceKmh = 0, etaMin = null } = {}) =>
  etaMinutes(
    { ...offsetBy(pickup, km, 0), paceKmh, etaMin },
    { ...journey, status },
    DEFAULT_ROADS,
  );

test('it counts to the pickup, then to the destination, and not at all in between', () => {
  const statuses = ['arriving', 'arrived', 'on_trip', 'in_progress', 'completed'];
  expect(statuses.map((status) => etaFrom(2, { status }))).toEqual([5, null, 22, null, null]);
});

test('a standing car whose fix wobbles by up to 90 m never sees its estimate rise', () => {
  const wobbles = fc.array(fc.integer({ min: -90, max: 90 }), { minLength: 2, maxLength: 30 });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 10_000 }), wobbles, (metres, offsets) => {
      let etaMin = null;
      for (const offset of offsets) {
        const next = etaFrom((metres + offset) / 1000, { etaMin });
        expect(next).toBeLessThanOrEqual(etaMin ?? Infinity);
        etaMin = next;
      }
    }),
  );
});

test('whatever was shown before, the estimate is within a minute of a fresh one', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 30_000 }),
      fc.integer({ min: 1, max: 90 }),
      (metres, etaMin) => {
        const fresh = etaFrom(metres / 1000);
        expect([fresh - 1, fresh]).toContain(etaFrom(metres / 1000, { etaMin }));
      },
    ),
  );
});

test('a fast road shortens all but the last kilometre', () => {
  expect([etaFrom(20), etaFrom(20, { paceKmh: 120 })]).toEqual([54, 15]);
  expect(etaFrom(0.7, { paceKmh: 120 })).toBe(etaFrom(0.7));
});

test("the pace follows the car's speed, and takes no notice of a jump", () => {
  const fix = (minutes, km) => ({ ...offsetBy(pickup, km, 0), at: new Date(minutes * 60_000) });

  expect(paceAfter(30, fix(0, 0), fix(30, 45))).toBeCloseTo(90, 0);
  expect(paceAfter(30, fix(0, 0), fix(1, 45))).toBe(30);
});

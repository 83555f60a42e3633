import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_ROADS } from './roads';
import { covers, travelMinutes } from './travel';

const cell = fc.record({
  lat: fc.integer({ min: 5150, max: 5165 }),
  lon: fc.integer({ min: -310, max: -285 }),
});
const offset = fc.double({ min: -0.49, max: 0.49, noNaN: true });
const door = fc.record({ lat: offset, lon: offset });
const pointAt = (square, within = { lat: 0, lon: 0 }) => ({
  lat: (square.lat + within.lat) / 100,
  lon: (square.lon + within.lon) / 100,
});

test('neither a travel gap nor a service area tells two doors in one 0.01° square apart', () => {
  fc.assert(
    fc.property(
      cell,
      door,
      door,
      cell,
      fc.integer({ min: 1, max: 15 }),
      (home, one, another, probe, radiusKm) => {
        const revealedBy = (point) => [
          travelMinutes(point, pointAt(probe), DEFAULT_ROADS),
          covers({ ...point, radiusKm }, pointAt(probe)),
        ];
        expect(revealedBy(pointAt(home, one))).toEqual(revealedBy(pointAt(home, another)));
      },
    ),
  );
});

test('a drive is rounded up to whole minutes', () => {
  expect(travelMinutes({ lat: 51.5, lon: -3 }, { lat: 51.55, lon: -3 }, DEFAULT_ROADS)).toBe(16);
});

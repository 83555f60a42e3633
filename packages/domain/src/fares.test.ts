import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_FARES, estimateFare, fareRange, isFareInRange } from './fares';

test("an estimate is rounded to the currency's smallest unit, halves up", () => {
  const drive = { km: 1, minutes: 0.5 };
  expect(estimateFare('comfort', drive, DEFAULT_FARES, 'GBP')).toBe(5.73);
  expect(estimateFare('comfort', drive, DEFAULT_FARES, 'JPY')).toBe(6);
});

test('the range holds exactly the fares from half to twice the estimate', () => {
  const nearAnEdge = [fc.constantFrom(0.5, 2), fc.integer({ min: -2, max: 2 })];
  fc.assert(
    fc.property(fc.nat(100_000), ...nearAnEdge, (estimate, share, pence) => {
      const fare = Math.round(estimate * share) + pence;
      expect(isFareInRange(fare / 100, fareRange(estimate / 100, 'GBP'))).toBe(
        2 * fare >= estimate && fare <= 2 * estimate,
      );
    }),
  );
});

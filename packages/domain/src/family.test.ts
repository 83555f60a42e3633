import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fixToShare } from './family';

const moment = fc.integer({ min: 0, max: 8 }).map((second) => new Date(second * 1000));
const fix = fc.option(fc.record({ receivedAt: moment }));
const sighting = fc.record({
  sharingSince: moment,
  aboardSince: fc.option(moment),
  phone: fix,
  car: fix,
});

test('a viewer gets the freshest fix that they may see, and never another', () => {
  fc.assert(
    fc.property(sighting, (given) => {
      const { sharingSince, aboardSince, phone, car } = given;
      const allowed = [phone, aboardSince && car?.receivedAt >= aboardSince && car]
        .filter((one) => one && one.receivedAt >= sharingSince)
        .sort((a, b) => b.receivedAt - a.receivedAt);

      const shown = fixToShare(given);
      expect(shown?.fix).toBe(allowed[0]);
      expect(given[shown?.source]).toBe(allowed[0]);
    }),
  );
});

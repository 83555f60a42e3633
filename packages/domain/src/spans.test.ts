import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clip, join, subtract } from './spans';

const span = fc
  .tuple(fc.nat(40), fc.nat(12))
  .map(([start, length]) => ({ start, end: start + length }));
const spans = fc.array(span, { maxLength: 8 });

const MOMENTS = Array.from({ length: 60 }, (_, moment) => moment);
const holds = (list, moment) => list.some(({ start, end }) => start <= moment && moment < end);

function expectExactly(result, isIn) {
  expect(MOMENTS.filter((moment) => holds(result, moment))).toEqual(MOMENTS.filter(isIn));
  const edges = result.flatMap(({ start, end }) => [start, end]);
  expect(edges).toEqual([...new Set(edges)].sort((a, b) => a - b));
}

test('joining keeps the same time, in ordered spans that do not touch', () => {
  fc.assert(fc.property(spans, (all) => expectExactly(join(all), (moment) => holds(all, moment))));
});

test('subtracting keeps what no cut covers', () => {
  fc.assert(
    fc.property(spans, spans, (all, cuts) =>
      expectExactly(subtract(all, cuts), (moment) => holds(all, moment) && !holds(cuts, moment)),
    ),
  );
});

test('clipping keeps what the window covers', () => {
  fc.assert(
    fc.property(spans, span, (all, window) =>
      expectExactly(clip(all, window), (moment) => holds(all, moment) && holds([window], moment)),
    ),
  );
});

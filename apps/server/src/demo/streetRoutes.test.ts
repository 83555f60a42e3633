import { straightKm } from '@dlt/domain/geo';
import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { Drawing, imported, spot, square } from '../../test/extract';
import { segmentsOf } from '../region/geometry';
import { streetRoutes } from './streetRoutes';

const lengthOf = (path) => sumBy(segmentsOf(path), ([from, to]) => straightKm(from, to));

/** A square ring road, 1 km a side, and whatever other ways are given. */
async function routesWith(ringTags, ...ways) {
  const town = new Drawing();
  town.way(square(0, 0, 500), { highway: 'residential', name: 'Ring Road', ...ringTags });
  for (const [line, tags] of ways) town.way(line, tags);
  return streetRoutes((await imported(town)).content().map);
}

test.for([
  [{ highway: 'residential' }, Math.SQRT2],
  [{ highway: 'footway' }, 2],
  [{ highway: 'residential', access: 'private' }, 2],
])('with a short cut tagged %o, the drive is %d km', async ([tags, km]) => {
  const routes = await routesWith({}, [
    [
      [-500, -500],
      [500, 500],
    ],
    tags,
  ]);
  const path = routes.between(spot(-510, -510), spot(510, 510));

  expect(straightKm(path[0], spot(-500, -500))).toBeLessThan(0.001);
  expect(straightKm(path.at(-1), spot(500, 500))).toBeLessThan(0.001);
  expect(lengthOf(path)).toBeCloseTo(km, 2);
});

test('a car goes the long way round a one-way ring', async () => {
  const routes = await routesWith({ oneway: 'yes' });
  expect(lengthOf(routes.between(spot(500, 500), spot(-500, 500)))).toBeCloseTo(1, 2);
  expect(lengthOf(routes.between(spot(-500, 500), spot(500, 500)))).toBeCloseTo(3, 2);
});

test('a street that joins no other is passed over for the main network', async () => {
  const routes = await routesWith({}, [
    [
      [0, 300],
      [60, 300],
    ],
    { highway: 'residential' },
  ]);
  const kerb = routes.kerbNear(spot(0, 300));
  expect(straightKm(kerb, spot(0, 500))).toBeLessThan(0.03);
  expect(routes.between(spot(0, 300), kerb)).toEqual([kerb]);
});

import { straightKm } from '@dlt/domain/geo';
import { followsOn } from '@dlt/domain/pingFilter';
import { SECOND } from '@dlt/domain/time';
import { expect, test } from 'vitest';
import { segmentsOf } from '../region/geometry';
import { sampleRegion } from '../region/region';
import { driveThrough, shortDriveFrom } from './drives';

const region = await sampleRegion();
const { south, west, north, east } = region.bounds;
const corners = [south, north].flatMap((lat) => [west, east].map((lon) => ({ lat, lon })));

test('a drive right across town takes under five minutes, and no ping of it is a jump', () => {
  const drive = driveThrough(region, [corners[0], corners[3]]);
  const fixes = drive.map((position, second) => ({ ...position, at: new Date(second * SECOND) }));
  expect(straightKm(drive[0], drive.at(-1))).toBeGreaterThan(6);
  expect(drive.length).toBeLessThan(300);
  expect(segmentsOf(fixes).filter((pair) => !followsOn(...pair))).toEqual([]);
});

test.for([region.centre, ...corners])(
  'a car is seen coming to $lat, $lon for about half a minute',
  (pickup) => {
    const { length: seconds } = driveThrough(region, [shortDriveFrom(region, pickup), pickup]);
    expect(seconds).toBeGreaterThan(15);
    expect(seconds).toBeLessThan(40);
  },
);

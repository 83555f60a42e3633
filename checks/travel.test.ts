import { join } from 'node:path';
import { expect } from 'vitest';
import { book, openInstructor, timesFor } from '../apps/server/test/diaries';
import { withFolder } from '../apps/server/test/folder';
import { test as base } from '../apps/server/test/town';
import { importRegion } from '../apps/server/src/region/import';
import { loadRegion } from '../apps/server/src/region/region';

const test = base.extend({
  region: ({}, use) =>
    withFolder(async (folder) => {
      const [file, out] = [join(process.env.REAL_DATA, 'newport.osm.pbf'), join(folder, 'region')];
      await importRegion({
        file,
        out,
        name: 'Newport',
        timeZone: 'Europe/London',
        currency: 'GBP',
        country: 'GB',
      });
      await use(await loadRegion(out));
    }),
});

test('after a lesson at Pye Corner until 11:00, Llanwern High School can have 11:30', async ({
  town,
}) => {
  const [instructor, learner] = [await openInstructor(town), await town.customer()];
  const find = async (q) => (await learner.api.searchPlaces({ query: { q } })).items[0];
  const [pyeCorner, school] = [
    await find('Pye Corner Station'),
    await find('Llanwern High School'),
  ];
  await book(town, instructor, '09:00', { durationMin: 120, pickup: pyeCorner });

  expect((await timesFor(learner, instructor, pyeCorner))[0]).toBe('11:00');
  expect((await timesFor(learner, instructor, school))[0]).toBe('11:30');
  for (const time of ['11:00', '11:15']) {
    await expect(book(town, instructor, time, { pickup: school })).rejects.toMatchObject({
      code: 'unreachable',
    });
  }
  expect(await book(town, instructor, '11:30', { pickup: school })).toMatchObject({
    status: 'requested',
  });
});

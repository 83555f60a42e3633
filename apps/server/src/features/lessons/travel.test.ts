import { expect } from 'vitest';
import { book, during, openInstructor, startsFor, timesFor, TUESDAY } from '../../../test/diaries';
import { test } from '../../../test/town';

/** Two places 19 minutes' drive apart. */
const endsOf = (town) => ({ south: town.place(-3.3, 0), north: town.place(3.3, 0) });

const around = (times, from, to) => times.filter((time) => time >= from && time <= to);

test('starts allow for the drive from the lesson before and to the lesson after', async ({
  town,
}) => {
  const { south, north } = endsOf(town);
  const [instructor, learner] = [await openInstructor(town), await town.customer()];
  await book(town, instructor, '12:00', { pickup: south });

  expect(around(await timesFor(learner, instructor, north), '10:30', '13:30')).toEqual([
    '10:30',
    '13:30',
  ]);
  expect(around(await timesFor(learner, instructor, south), '11:00', '13:00')).toEqual([
    '11:00',
    '13:00',
  ]);
  await expect(book(town, instructor, '13:15', { pickup: north })).rejects.toMatchObject({
    status: 409,
    code: 'unreachable',
  });
});

test('a lesson with a drop-off ends there', async ({ town }) => {
  const { south, north } = endsOf(town);
  const [instructor, learner] = [await openInstructor(town), await town.customer()];
  await book(town, instructor, '12:00', { pickup: south, dropOff: north });
  const northToSouth = { ...north, dropOffLat: south.lat, dropOffLon: south.lon };

  expect(around(await timesFor(learner, instructor, northToSouth), '11:00', '13:00')).toEqual([
    '11:00',
    '13:00',
  ]);
});

test('a private entry counts for travel, also across one that has no place', async ({ town }) => {
  const { south, north } = endsOf(town);
  const [instructor, learner] = [await openInstructor(town), await town.customer()];
  await instructor.api.addPrivateEntry({
    body: { ...during('09:00', '10:00'), title: 'Test', place: south },
  });
  await instructor.api.addPrivateEntry({ body: { ...during('10:00', '10:05'), title: 'Call' } });

  expect((await timesFor(learner, instructor, north))[0]).toBe('10:30');
});

test('starts beside a lesson close by are marked nearby', async ({ town }) => {
  const { south, north } = endsOf(town);
  const [instructor, learner] = [await openInstructor(town), await town.customer()];
  await book(town, instructor, '12:00', { pickup: south });
  const nearbyFrom = async (place) =>
    (await startsFor(learner, instructor, place)).flatMap(({ nearby, time }) =>
      nearby ? time : [],
    );

  expect(await nearbyFrom(south)).toEqual(['10:45', '11:00', '13:00', '13:15']);
  expect(await nearbyFrom(north)).toEqual([]);
});

test('places outside the service area or the region are refused by name', async ({ town }) => {
  const { south, north } = endsOf(town);
  const instructor = await openInstructor(town, { serviceArea: { ...south, radiusKm: 2 } });
  const { api } = await town.customer();
  const query = { from: TUESDAY, to: TUESDAY, ...north };

  expect(await api.listStarts({ params: { id: instructor.id }, query })).toMatchObject({
    covered: false,
    items: [],
  });
  for (const [places, refusal] of [
    [{ pickup: north }, { code: 'outside_service_area', field: 'pickup' }],
    [
      { pickup: south, dropOff: north },
      { code: 'outside_service_area', field: 'dropOff' },
    ],
    [{ pickup: town.place(80, 0) }, { code: 'outside_region', field: 'pickup' }],
  ]) {
    await expect(book(town, instructor, '10:00', places)).rejects.toMatchObject(refusal);
  }
});

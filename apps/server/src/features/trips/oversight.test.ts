import { HOUR } from '@dlt/domain/time';
import { expect } from 'vitest';
import { lessonAt, rideAt, seenBy } from '../../../test/jobs';
import { test } from '../../../test/town';

test('an operator sees overdue trips first, and closes them', async ({ town }) => {
  const { learner, lesson } = await lessonAt(town, 'en_route');
  const { rider, ride } = await rideAt(town, 'on_trip');
  const { lesson: notYet } = await lessonAt(town, 'confirmed');
  const { api } = await town.operator();
  await town.advance(HOUR);

  const { items, cursor } = await api.listTripsUnderWay({ query: { limit: 1 } });
  expect(items).toMatchObject([{ id: ride.id, customerName: rider.name, overdue: true }]);
  expect((await api.listTripsUnderWay({ query: { cursor } })).items).toMatchObject([
    { id: lesson.id, overdue: false },
  ]);

  const close = (trip) => api.closeTrip({ params: trip, body: { reason: 'Phone lost' } });
  await close(ride);
  await close(lesson);
  await expect(close(notYet)).rejects.toMatchObject({ status: 409 });
  expect(await seenBy(rider, ride)).toMatchObject({ status: 'completed', endCause: 'operator' });
  expect(await seenBy(learner, lesson)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'Phone lost',
  });
  expect((await api.listTripsUnderWay()).items).toEqual([]);
});

import { expect } from 'vitest';
import { move, requestRide } from '../../../test/jobs';
import { test } from '../../../test/town';

test('each class has its estimate, and custom is Comfort and a fifth', async ({ town }) => {
  const { api } = await town.customer();
  const { items } = await api.estimateFares({
    body: { pickup: town.place(0, 0), destination: town.place(2, 0) },
  });

  expect(items.map(({ carClass, fareEstimate }) => [carClass, fareEstimate])).toEqual([
    ['economy', 7.32],
    ['comfort', 9.67],
    ['van', 12.02],
    ['custom', 11.6],
  ]);
  expect(items[0]).toMatchObject({ km: expect.closeTo(2.7), minutes: expect.closeTo(5.4) });
});

test('a customer has one unfinished ride at a time', async ({ town }) => {
  const rider = await town.customer();
  const ride = await requestRide(town, rider);
  await expect(requestRide(town, rider)).rejects.toMatchObject({
    status: 409,
    code: 'ride_active',
  });

  await move(rider, ride, 'cancelled');
  expect(await requestRide(town, rider)).toMatchObject({ status: 'searching', fareEstimate: 7.32 });
});

test('a request that cannot be driven is refused, naming the field', async ({ town }) => {
  const rider = await town.customer();
  for (const [details, code, field] of [
    [{ pickup: town.place(40, 0) }, 'outside_region', 'pickup'],
    [{ destination: town.place(0, 0) }, 'same_place', 'destination'],
    [{ destination: town.place(400, 0) }, 'too_far', 'destination'],
    [{ carClass: 'custom' }, 'custom_type_required', 'customType'],
  ]) {
    await expect(requestRide(town, rider, details)).rejects.toMatchObject({
      status: 422,
      code,
      field,
    });
  }
  const outOfTown = await requestRide(town, rider, { destination: town.place(40, 0) });
  expect(outOfTown.status).toBe('searching');
});

import { expect } from 'vitest';
import {
  accept,
  inboxOf,
  move,
  offerTo,
  onlineDriver,
  requestRide,
  rideAt,
  seenBy,
} from '../../../test/jobs';
import { test } from '../../../test/town';

// The embedded database takes these in turn. They truly race when the tests run on PostgreSQL.

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

const outcomes = async (attempts) =>
  (await Promise.allSettled(attempts)).map(({ reason }) => reason?.code ?? 'done').sort();

test('rides requested at once each go to a driver of their own', async ({ town }) => {
  const drivers = await Promise.all(times(12, (index) => onlineDriver(town, index / 5)));
  const riders = await Promise.all(times(12, () => town.customer()));
  const rides = await Promise.all(riders.map((rider) => requestRide(town, rider)));

  const offers = await Promise.all(drivers.map(offerTo));
  expect(offers.map(({ rideId }) => rideId).sort()).toEqual(rides.map(({ id }) => id).sort());
});

test("one rider's racing requests make one ride", async ({ town }) => {
  const rider = await town.customer();
  expect(await outcomes(times(8, () => requestRide(town, rider)))).toEqual([
    'done',
    ...times(7, () => 'ride_active'),
  ]);
});

test('accepting, cancelling and going offline at once leave the driver free', async ({ town }) => {
  const [rider, driver] = [await town.customer(), await onlineDriver(town)];
  const setOnline = (online) => driver.api.changeTerms({ body: { online } });

  for (let round = 0; round < 25; round++) {
    const ride = await requestRide(town, rider);
    const offer = await offerTo(driver);
    expect(
      await outcomes([accept(driver, offer), move(rider, ride, 'cancelled'), setOnline(false)]),
    ).toEqual(['done', 'done', expect.stringMatching(/^(done|offer_gone)$/)]);
    expect((await seenBy(rider, ride)).status).toBe('cancelled');
    await setOnline(true);
  }
});

test('a step sent many times at once tells the rider once', async ({ town }) => {
  const { rider, driver, ride } = await rideAt(town, 'arriving');
  await Promise.all(times(8, () => move(driver, ride, 'arrived')));
  expect((await inboxOf(rider)).filter(({ type }) => type === 'ride_arrived')).toHaveLength(1);
});

test('guesses at a pickup code are counted one by one', async ({ town }) => {
  const { driver, ride } = await rideAt(town, 'arrived', { pickupCode: true });
  expect(
    await outcomes(times(10, () => move(driver, ride, 'on_trip', { pickupCode: 'wrong' }))),
  ).toEqual([...times(6, () => 'pickup_code_locked'), ...times(4, () => 'pickup_code_wrong')]);
});

import { MINUTE, plus, SECOND } from '@dlt/domain/time';
import { expect } from 'vitest';
import {
  accept,
  advancePinging,
  inboxOf,
  move,
  offerTo,
  onlineDriver,
  requestRide,
  rideAt,
  seenBy,
} from '../../../test/jobs';
import { test } from '../../../test/town';

test('drivers are asked nearest first, for 20 seconds each', async ({ town }) => {
  const [far, near, middle] = [
    await onlineDriver(town, 4.99),
    await onlineDriver(town, 1),
    await onlineDriver(town, -2),
  ];
  const ride = await requestRide(town, await town.customer());

  const first = await offerTo(near);
  expect(first).toMatchObject({
    rideId: ride.id,
    expiresAt: plus(town.now(), 20 * SECOND).toISOString(),
    pickupKm: expect.closeTo(1.35),
    fareEstimate: 7.32,
  });
  await town.advance(19 * SECOND);
  expect(await offerTo(middle)).toBeUndefined();

  await town.advance(SECOND);
  await expect(accept(near, first)).rejects.toMatchObject({ status: 409 });
  await middle.api.declineOffer({ params: await offerTo(middle) });
  expect(await accept(far, await offerTo(far))).toMatchObject({
    status: 'accepted',
    driverId: far.id,
  });
});

test('no offer goes to a driver who cannot take the ride', async ({ town }) => {
  const silent = await onlineDriver(town);
  await town.advance(61 * SECOND);
  const offline = await onlineDriver(town);
  await offline.api.changeTerms({ body: { online: false } });
  const tooFar = await onlineDriver(town, 5.01);
  const van = await onlineDriver(town, 1, { vehicle: { carClass: 'van' } });
  const rider = await onlineDriver(town);
  await requestRide(town, rider);

  for (const driver of [silent, offline, tooFar, van, rider])
    expect(await offerTo(driver)).toBeUndefined();
  expect((await silent.api.listOffers()).receiving).toBe(false);
  expect((await van.api.listOffers()).receiving).toBe(true);
});

test('a custom ride goes to its type alone, with its notes', async ({ town }) => {
  const custom = (customType) => ({ carClass: 'custom', customType });
  const estate = await onlineDriver(town, 1, { vehicle: custom('estate') });
  const pets = await onlineDriver(town, 2, { vehicle: custom('pet_friendly') });
  await requestRide(town, await town.customer(), {
    ...custom('pet_friendly'),
    customRequest: 'Two dogs',
  });

  expect(await offerTo(estate)).toBeUndefined();
  expect(await offerTo(pets)).toMatchObject({ customRequest: 'Two dogs' });
});

test('a driver who comes online during the search gets their turn', async ({ town }) => {
  const ride = await requestRide(town, await town.customer());
  await town.advance(10 * SECOND);
  const driver = await onlineDriver(town);
  await town.advance(SECOND);
  expect(await offerTo(driver)).toMatchObject({ rideId: ride.id });
});

test('a lapsed offer comes back after a minute, and a declined one never does', async ({
  town,
}) => {
  const [unwilling, slow] = [await onlineDriver(town, 1), await onlineDriver(town, 2)];
  await requestRide(town, await town.customer());
  await unwilling.api.declineOffer({ params: await offerTo(unwilling) });

  await advancePinging(town, 79, unwilling, slow);
  expect(await offerTo(slow)).toBeUndefined();
  await town.advance(SECOND);
  expect(await offerTo(slow)).toBeDefined();
  expect(await offerTo(unwilling)).toBeUndefined();
});

test('a driver holds one offer at a time, and going offline passes it on', async ({ town }) => {
  const [near, far] = [await onlineDriver(town, 1), await onlineDriver(town, 2)];
  const first = await requestRide(town, await town.customer());
  const second = await requestRide(town, await town.customer());
  expect(await offerTo(far)).toMatchObject({ rideId: second.id });

  const spare = await onlineDriver(town, 3);
  await near.api.changeTerms({ body: { online: false } });
  expect(await offerTo(near)).toBeUndefined();
  expect(await offerTo(spare)).toMatchObject({ rideId: first.id });
});

test('a waiting poll hears of an offer', async ({ town }) => {
  const driver = await onlineDriver(town);
  const { cursor } = await driver.api.listOffers();
  const waiting = driver.api.listOffers({ query: { after: cursor, wait: 25 } });
  const ride = await requestRide(town, await town.customer());
  expect((await waiting).items).toMatchObject([{ rideId: ride.id }]);
});

test('accepting after the rider cancelled is refused, and the driver stays free', async ({
  town,
}) => {
  const [rider, driver] = [await town.customer(), await onlineDriver(town)];
  const ride = await requestRide(town, rider);
  const offer = await offerTo(driver);
  await move(rider, ride, 'cancelled');

  await expect(accept(driver, offer)).rejects.toMatchObject({ status: 409 });
  const next = await requestRide(town, rider);
  expect(await offerTo(driver)).toMatchObject({ rideId: next.id });
});

test("accepting twice has one effect, and another driver's offer is not found", async ({
  town,
}) => {
  const [rider, driver] = [await town.customer(), await onlineDriver(town)];
  await requestRide(town, rider);
  const offer = await offerTo(driver);

  await expect(accept(await town.driver(), offer)).rejects.toMatchObject({ status: 404 });
  expect(await accept(driver, offer)).toEqual(await accept(driver, offer));
  expect((await inboxOf(rider)).filter(({ type }) => type === 'ride_accepted')).toHaveLength(1);
});

test('with the only driver on a ride, a second ride finds none at 180 seconds', async ({
  town,
}) => {
  const { driver } = await rideAt(town, 'on_trip');
  const rider = await town.customer();
  const ride = await requestRide(town, rider);
  expect(await offerTo(driver)).toBeUndefined();

  await advancePinging(town, 179, driver);
  expect((await seenBy(rider, ride)).status).toBe('searching');
  await town.advance(SECOND);
  expect((await seenBy(rider, ride)).status).toBe('no_driver');
  expect(await inboxOf(rider)).toMatchObject([{ title: 'No driver found', tripId: ride.id }]);
});

test('a live offer ends with the search', async ({ town }) => {
  const ride = await requestRide(town, await town.customer());
  await town.advance(170 * SECOND);
  const driver = await onlineDriver(town);
  await town.advance(SECOND);
  const offer = await offerTo(driver);
  expect(offer.expiresAt).toBe(ride.expiresAt);

  await town.advanceTo(ride.expiresAt);
  await expect(accept(driver, offer)).rejects.toMatchObject({ status: 409 });
});

test("a driver's cancelling starts a new search without them", async ({ town }) => {
  const { rider, driver, ride } = await rideAt(town, 'arriving');
  await advancePinging(town, 120, driver);
  const other = await onlineDriver(town, 3);
  await move(driver, ride, 'cancelled', { reason: 'Flat tyre' });

  expect(await seenBy(rider, ride)).toMatchObject({
    status: 'searching',
    provider: null,
    expiresAt: plus(town.now(), 3 * MINUTE).toISOString(),
  });
  expect((await inboxOf(rider))[0].body).toBe('Your driver had to cancel. Reason: Flat tyre');
  await expect(seenBy(driver, ride)).rejects.toMatchObject({ status: 404 });
  await accept(other, await offerTo(other));
  expect((await seenBy(rider, ride)).provider.vehicle.plate).toBe(other.vehicle.plate);
});

test('ten minutes of silence sets a driver offline, and says so', async ({ town }) => {
  const driver = await onlineDriver(town);
  await advancePinging(town, 60, driver);
  await town.advance(10 * MINUTE - SECOND);
  expect((await driver.api.getMyProvider()).online).toBe(true);

  await town.advance(SECOND);
  expect((await driver.api.getMyProvider()).online).toBe(false);
  expect(await inboxOf(driver)).toMatchObject([{ type: 'set_offline' }]);
});

import { CUSTOM_TYPES } from '@dlt/domain/contract/vehicles';
import { MINUTE, plus, SECOND } from '@dlt/domain/time';
import { expect } from 'vitest';
import { signInSample } from '../../test/samples';
import { test as base } from '../../test/town';
import { seedDemo } from './seed';
import { startSimulation } from './simulation';

const TEMPO = 30;

const test = base.extend({
  /** A seeded town with its simulation running. */
  demo: async ({ town }, use) => {
    await seedDemo(town.ctx);
    const stage = { ctx: town.ctx, address: await town.app.listen({ host: '127.0.0.1', port: 0 }) };
    let stop = await startSimulation(stage, TEMPO);
    const restart = async () => {
      await stop();
      stop = await startSimulation(stage, TEMPO);
    };
    await use(Object.assign(town, { restart }));
    await stop();
  },
});

const reaches = (api, trip, status) =>
  expect.poll(async () => (await api.getTrip({ params: trip })).status).toMatch(status);

/** The clock stands still, so it takes a push for dispatch to look again. */
const findsADriver = (town, api, ride) =>
  expect
    .poll(
      async () => {
        await town.advance(SECOND);
        return (await api.getTrip({ params: ride })).provider;
      },
      { interval: 200 },
    )
    .not.toBeNull();

function requestRide(town, api, [north, east] = [0, 0], wish = { carClass: 'economy' }) {
  const stops = { pickup: town.place(north, east), destination: town.place(1, 1) };
  return api.requestRide({ body: { ...stops, ...wish } });
}

test('each kind of car comes to any corner of town, and finishes its ride after a restart', async ({
  demo,
}) => {
  const wishes = [
    ...['economy', 'comfort', 'van'].map((carClass) => ({ carClass })),
    ...CUSTOM_TYPES.map((customType) => ({ carClass: 'custom', customType })),
  ];
  const rides = [];
  for (const [index, wish] of wishes.entries()) {
    const { api } = await demo.customer({ pickupCode: index % 2 === 0 });
    const corner = [index % 2 ? 3.9 : -3.9, index < 3 ? 3.9 : -3.9];
    rides.push({ api, wish, ride: await requestRide(demo, api, corner, wish) });
  }
  for (const { api, ride } of rides) await findsADriver(demo, api, ride);
  await demo.restart();

  for (const { api, wish, ride } of rides) {
    await reaches(api, ride, 'completed');
    expect(await api.getTrip({ params: ride })).toMatchObject({
      provider: { vehicle: wish },
      cashReceived: ride.fareEstimate,
    });
  }
});

test('drivers are free again after a cancellation, and stand aside for the sample driver', async ({
  demo,
}) => {
  const [rider, driver] = [await signInSample(demo, 'rider'), await signInSample(demo, 'driver')];
  for (let times = 0; times < 2; times++) {
    const ride = await requestRide(demo, rider, [0, 0], {
      carClass: 'custom',
      customType: 'estate',
    });
    await findsADriver(demo, rider, ride);
    await rider.changeStatus({ params: ride, body: { status: 'cancelled' } });
  }

  await driver.changeTerms({ body: { online: true } });
  const ride = await requestRide(demo, rider);
  // A whole lesson's worth of cues goes by.
  await demo.advance(SECOND);
  await watchLesson(await signInSample(demo, 'learner'));
  expect(await rider.getTrip({ params: ride })).toMatchObject({ status: 'searching' });

  // The sample driver has sent no position, as if their tab were closed.
  await demo.advance(MINUTE);
  await findsADriver(demo, rider, ride);
});

async function watchLesson(learner) {
  await expect.poll(async () => (await learner.listTrips()).items).toHaveLength(1);
  await reaches(learner, (await learner.listTrips()).items[0], 'completed');
}

test('instructors come at each sign-in of the learner, and to the lessons that they accept', async ({
  demo,
}) => {
  for (const signInAt of ['2027-01-11T23:40:00Z', '2027-01-11T23:41:00Z']) {
    await demo.advanceTo(signInAt);
    await watchLesson(await signInSample(demo, 'learner'));
  }

  const { api } = await demo.customer();
  const pickup = demo.place(0, 0);
  const { items } = await api.listInstructors({ query: { lat: pickup.lat, lon: pickup.lon } });
  const { id: instructorId, nextStart: start } = items.find(({ name }) => name === 'Sample Oak');
  const lesson = await api.bookLesson({ body: { instructorId, start, durationMin: 60, pickup } });
  await reaches(api, lesson, 'confirmed');
  await demo.advanceTo(plus(new Date(start), -MINUTE));
  await reaches(api, lesson, 'completed');
  expect(await api.getTrip({ params: lesson })).toMatchObject({ cashReceived: lesson.priceCash });
});

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SECOND } from '@dlt/domain/time';
import { startBuiltServer } from '../apps/server/test/processes';
import { test as base, expect, OPENING_TIME } from './support/fixtures';
import { sees } from './support/gestures';
import { rideAfter } from './support/jobs';
import { Town } from './support/town';

const test = base.extend({
  /** A town on disk, whose server can crash and come back at the same address. */
  town: async ({}, use) => {
    const folder = await mkdtemp(join(tmpdir(), 'restart-'));
    const start = (...more) =>
      startBuiltServer('stand-in', '--empty', '--now', OPENING_TIME, '--database', folder, ...more);
    let server = await start();
    await use(
      Object.assign(await Town.on(server), {
        crash: () => server.stop('SIGKILL'),
        restart: async () => (server = await start('--port', new URL(server.url).port)),
      }),
    );
    await server.stop();
    await rm(folder, { recursive: true });
  },
});

test('an open tracking screen carries on by itself after the server crashes', async ({
  town,
  phone,
}) => {
  const { rider, driver, ride } = await rideAfter(town, ['arriving']);
  await driver.ping(town.place(0.5, 0));
  const page = await phone(rider, { path: `tracking/${ride.id}` });
  await expect(page.getByTestId('car')).toBeVisible();

  await town.crash();
  await sees(page, 'No connection');
  await expect(page.getByTestId('car')).toBeVisible();

  await town.restart();
  await driver.api.changeStatus({ params: ride, body: { status: 'arrived' } });
  await sees(page, 'Your car is here');
  await expect(page.getByText('No connection')).toHaveCount(0);
});

test('a crash finds a ride at every step, and each goes on from where it was', async ({ town }) => {
  const STEPS = ['arriving', 'arrived', 'on_trip', 'completed'];
  const cash = { fareCash: 8, cashReceived: 8 };
  const jobs = [];
  for (let done = 0; done <= STEPS.length; done++) {
    const job = await rideAfter(town, []);
    await takeThrough(job, STEPS.slice(0, done));
    await job.driver.api.changeTerms({ body: { online: false } });
    await job.driver.ping(town.place(1, 0));
    jobs.push({ ...job, left: STEPS.slice(done) });
  }

  async function takeThrough({ driver, ride }, steps) {
    for (const status of steps)
      await driver.api.changeStatus({ params: ride, body: { status, ...cash } });
  }
  async function searchingFor(carClass) {
    const rider = await town.customer();
    const body = { pickup: town.place(0, 0), destination: town.place(2, 0), carClass };
    const request = () =>
      town.server.client(rider.session.token, { 'idempotency-key': 'once' }).requestRide({ body });
    return { rider, request, ride: await request() };
  }
  const driver = await town.driver();
  await driver.api.changeTerms({ body: { online: true } });
  await driver.ping(town.place(1, 0));
  const [offered, unserved] = [await searchingFor('economy'), await searchingFor('van')];

  const seenBy = ({ rider: { api }, ride }) =>
    Promise.all([
      api.getTrip({ params: ride }),
      api.getProviderLocation({ params: ride }),
      api.listNotifications(),
    ]);
  const everything = () =>
    Promise.all([driver.api.listOffers(), ...[...jobs, offered, unserved].map(seenBy)]);
  const before = await everything();
  await town.crash();
  await town.restart();

  expect(await offered.request()).toEqual(offered.ride);
  expect(await everything()).toEqual(before);

  await driver.api.acceptOffer({ params: before[0].items[0] });
  for (const job of [...jobs, { ...offered, driver, left: STEPS }]) {
    await takeThrough(job, job.left);
    const [ride, , inbox] = await seenBy(job);
    expect(ride).toMatchObject({ status: 'completed', ...cash });
    expect(inbox.items.map(({ type }) => type).reverse()).toEqual(
      ['accepted', ...STEPS].map((status) => `ride_${status}`),
    );
  }

  await town.advance(180 * SECOND);
  expect((await seenBy(unserved))[0].status).toBe('no_driver');
});

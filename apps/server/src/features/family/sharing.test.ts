import { SECOND } from '@dlt/domain/time';
import { expect } from 'vitest';
import { invite, linksOf, linkUp } from '../../../test/family';
import { inboxOf, lessonAt, move, rideAt } from '../../../test/jobs';
import { test } from '../../../test/town';
import { pingFrom, waitingOn } from '../../../test/tracking';

const PAUSED = { sharing: false, position: null, trip: null };

async function watchedRide(town, status) {
  const [job, viewer] = [await rideAt(town, status), await town.customer()];
  const pingLater = async (person, place) => {
    await town.advance(5 * SECOND);
    return pingFrom(town, person, place);
  };
  return { ...job, ...(await linkUp(job.rider, viewer)), viewer, pingLater };
}

const noticeTypes = async (person) => (await inboxOf(person)).map(({ type }) => type).reverse();

test("a waiting viewer gets the owner's next position, and their trip", async ({ town }) => {
  const { rider, driver, ride, look, pingLater } = await watchedRide(town, 'accepted');
  const moved = await waitingOn(town, look);
  await pingLater(rider, town.place(0.1, 0));
  expect(await moved()).toMatchObject({
    position: { lat: town.place(0.1, 0).lat, source: 'phone', ageSeconds: 0 },
    trip: {
      id: ride.id,
      provider: { name: driver.name, vehicle: { plate: driver.vehicle.plate } },
    },
  });

  const changed = await waitingOn(town, look);
  await move(driver, ride, 'arriving');
  expect(await changed()).toMatchObject({ trip: { status: 'arriving' } });
});

test('pausing ends a wait with no position, and resuming shows none from before', async ({
  town,
}) => {
  const { rider, look, share, pingLater } = await watchedRide(town, 'accepted');
  await linkUp(rider, await town.customer());
  await pingLater(rider, town.place(0.1, 0));

  const answer = await waitingOn(town, look);
  await share(false);
  expect(await answer()).toMatchObject(PAUSED);

  const paused = await look();
  expect(await pingLater(rider, town.place(0.2, 0))).toMatchObject({ accepted: true });
  expect(await look()).toEqual(paused);

  await town.advance(SECOND);
  await share(true);
  expect(await look()).toMatchObject({ sharing: true, position: null });
});

test.for(['rider', 'viewer'])(
  'a link ended by the %s refuses a wait at once',
  async (who, { town }) => {
    const scene = await watchedRide(town, 'accepted');
    const { rider, viewer, params, look, share, pingLater } = scene;
    await pingLater(rider, town.place(0.1, 0));

    const answer = await waitingOn(town, (query) => look(query).catch((refusal) => refusal));
    await scene[who].api.endFamilyLink({ params });
    expect(await answer()).toMatchObject({ status: 404 });

    await expect(share(true)).rejects.toMatchObject({ status: 404 });
    expect([await linksOf(rider), await linksOf(viewer)]).toEqual([[], []]);
    expect(await pingLater(rider, town.place(0.2, 0))).toMatchObject({ reason: 'not_sharing' });
  },
);

test('a viewer who signs out during a wait gets no further position', async ({ town }) => {
  const { rider, viewer, look, pingLater } = await watchedRide(town, 'accepted');
  const answer = await waitingOn(town, (query) => look(query).catch((refusal) => refusal));
  await viewer.api.closeSession();
  await pingLater(rider, town.place(0.1, 0));
  expect(await answer()).toMatchObject({ status: 401 });
});

test('only the owner switches sharing, and only once it is accepted', async ({ town }) => {
  const { rider, viewer, params } = await watchedRide(town, 'accepted');
  const body = { sharing: true };
  await expect(viewer.api.setSharing({ params, body })).rejects.toMatchObject({ status: 404 });

  const { id } = await invite(rider, '07700 900555');
  await expect(rider.api.setSharing({ params: { id }, body })).rejects.toMatchObject({
    status: 409,
  });
});

test('the car stands in only once the owner is aboard, and only while it is fresher', async ({
  town,
}) => {
  const { rider, driver, ride, look, pingLater } = await watchedRide(town, 'arrived');
  await pingLater(driver, town.place(0.9, 0));
  expect(await look()).toMatchObject({ position: null });

  await pingLater(rider, town.place(0.9, 0));
  await move(driver, ride, 'on_trip');
  const answer = await waitingOn(town, look);
  await pingLater(driver, town.place(0.8, 0));
  expect(await answer()).toMatchObject({
    position: { source: 'car', lat: town.place(0.8, 0).lat },
  });

  await pingLater(rider, town.place(0.7, 0));
  expect(await look()).toMatchObject({ position: { source: 'phone' } });

  await move(driver, ride, 'completed', { fareCash: ride.fareEstimate });
  await pingLater(driver, town.place(0.6, 0));
  expect(await look()).toMatchObject({ position: { source: 'phone' }, trip: null });
});

test('Share turns a paused link on until that trip ends, and tells the viewer', async ({
  town,
}) => {
  const { rider, driver, viewer, ride, params, look, share } = await watchedRide(town, 'arrived');
  await share(false);
  expect(await share(true, ride)).toMatchObject({ sharing: true, sharedTripId: ride.id });

  await move(driver, ride, 'on_trip');
  const answer = await waitingOn(town, look);
  await move(driver, ride, 'completed', { fareCash: ride.fareEstimate });

  expect(await answer()).toMatchObject(PAUSED);
  expect(await linksOf(rider)).toMatchObject([{ sharing: false, sharedTripId: null }]);
  expect(await noticeTypes(viewer)).toEqual([
    'family_trip_shared',
    'family_trip_started',
    'family_trip_ended',
  ]);
  expect((await inboxOf(viewer))[0]).toMatchObject({ link: `/family/${params.id}` });
  await expect(share(true, ride)).rejects.toMatchObject({ status: 409, code: 'trip_over' });
});

test('Share leaves a link that is always on as it is', async ({ town }) => {
  const { rider, ride, look, share } = await watchedRide(town, 'accepted');
  await share(true, ride);
  await move(rider, ride, 'cancelled');
  expect(await look()).toMatchObject({ sharing: true, trip: null });
});

test('a lesson shared ahead of time shows nothing until the instructor sets off', async ({
  town,
}) => {
  const [{ learner, instructor, lesson }, viewer] = [
    await lessonAt(town, 'confirmed'),
    await town.customer(),
  ];
  const { look, share } = await linkUp(learner, viewer);
  await share(false);
  await share(true, lesson);
  expect(await look()).toMatchObject(PAUSED);

  await move(instructor, lesson, 'en_route');
  expect(await look()).toMatchObject({ sharing: true, trip: { kind: 'lesson' } });

  await move(instructor, lesson, 'cancelled', { reason: 'Flat tyre' });
  expect(await look()).toMatchObject(PAUSED);
  expect(await noticeTypes(viewer)).toEqual(['family_trip_shared', 'family_trip_ended']);
});

test("a paused viewer hears nothing, and nobody can share another's trip", async ({ town }) => {
  const { driver, viewer, ride, share } = await watchedRide(town, 'arrived');
  const driversLink = await linkUp(driver, await town.customer());
  await expect(driversLink.share(true, ride)).rejects.toMatchObject({ status: 404 });

  await share(false);
  await move(driver, ride, 'on_trip');
  await move(driver, ride, 'completed', { fareCash: ride.fareEstimate });
  expect(await inboxOf(viewer)).toEqual([]);
});

test('muting family keeps its notices in the inbox, without an alert', async ({ town }) => {
  const { driver, viewer, ride } = await watchedRide(town, 'arrived');
  await viewer.api.changePreferences({ body: { mutedTopics: ['family'], language: 'es' } });
  await move(driver, ride, 'on_trip');
  expect(await inboxOf(viewer)).toMatchObject([{ title: 'Viaje iniciado', silent: true }]);
});

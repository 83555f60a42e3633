import { HOUR } from '@dlt/domain/time';
import { expect } from 'vitest';
import { lessonAt, rideAt, seenBy } from '../../../test/jobs';
import { test } from '../../../test/town';

const record = ({ api }, { id }, body) => api.recordCash({ params: { id }, body });
const unsettledOf = async ({ api }) => (await api.listUnsettled()).items;

/** A completed lesson at 40. */
async function taught(town, instructor, { cashReceived, ...details }) {
  const { lesson } = await lessonAt(town, 'completed', { instructor, ...details });
  return cashReceived === undefined ? lesson : record(instructor, lesson, { cashReceived });
}

test("days and weeks turn at the region's midnight, not UTC's", async ({ town }) => {
  await town.advanceTo('2027-07-04T12:00:00Z');
  const instructor = await town.instructor();
  await taught(town, instructor, { inHours: 10, cashReceived: 45 });
  await taught(town, instructor, { inHours: 11, cashReceived: 27.5 });
  await taught(town, instructor, { inHours: 12, cashReceived: 50 });
  await taught(town, instructor, { inHours: 48 });
  await lessonAt(town, 'confirmed', { instructor, inHours: 50 });
  await taught(town, await town.instructor(), { inHours: 11, cashReceived: 40 });

  const thisWeek = await instructor.api.getCashWeek();
  expect(thisWeek).toMatchObject({
    monday: '2027-06-28',
    trips: 1,
    due: 40,
    received: 45,
    short: 0,
  });
  expect(thisWeek.days.at(-1)).toMatchObject({ date: '2027-07-04', trips: 1 });

  const next = await instructor.api.getCashWeek({ query: { week: '2027-07-08' } });
  expect(next).toMatchObject({ trips: 3, due: 120, received: 77.5, short: 12.5, unrecorded: 1 });
  expect(next.days.map(({ due }) => due)).toEqual([80, 40, 0, 0, 0, 0, 0]);
});

test('a trip paid short is listed until it is marked paid, and both sides see it', async ({
  town,
}) => {
  const [instructor, learner] = [await town.instructor(), await town.customer()];
  const short = await taught(town, instructor, { learner, inHours: 3, cashReceived: 25 });
  await taught(town, instructor, { inHours: 4, cashReceived: 40 });
  const unrecorded = await taught(town, instructor, { inHours: 5 });

  const first = await instructor.api.listUnsettled({ query: { limit: 1 } });
  expect(first.items).toMatchObject([{ tripId: unrecorded.id, cashReceived: null }]);
  expect(await instructor.api.listUnsettled({ query: { cursor: first.cursor } })).toMatchObject({
    items: [{ tripId: short.id, customerName: learner.name, cashDue: 40, cashReceived: 25 }],
    cursor: null,
  });
  expect(await seenBy(learner, short)).toMatchObject({ priceCash: 40, cashReceived: 25 });

  await record(instructor, short, { cashReceived: 40 });
  expect(await unsettledOf(instructor)).toEqual(first.items);
});

test('a ride that closed itself needs a fare within the range, once', async ({ town }) => {
  const { driver, ride } = await rideAt(town, 'on_trip');
  await town.advance(4 * HOUR);
  expect(await unsettledOf(driver)).toMatchObject([{ tripId: ride.id, cashDue: null }]);

  for (const fareCash of [undefined, ride.fareEstimate * 3]) {
    await expect(record(driver, ride, { cashReceived: 5, fareCash })).rejects.toMatchObject({
      status: 422,
      message: expect.stringContaining('must be between'),
    });
  }
  const paid = { fareCash: ride.fareEstimate * 2, cashReceived: ride.fareEstimate * 2 };
  expect(await record(driver, ride, paid)).toMatchObject(paid);
  expect(await record(driver, ride, paid)).toMatchObject(paid);
  await expect(
    record(driver, ride, { ...paid, fareCash: ride.fareEstimate }),
  ).rejects.toMatchObject({ code: 'fare_final' });
  expect(await unsettledOf(driver)).toEqual([]);
});

test("only a completed trip's provider records its cash", async ({ town }) => {
  const { driver, ride } = await rideAt(town, 'on_trip');
  await expect(record(driver, ride, { cashReceived: 5 })).rejects.toMatchObject({ status: 409 });

  const lesson = await taught(town, await town.instructor(), { learner: driver });
  await expect(record(driver, lesson, { cashReceived: 40 })).rejects.toMatchObject({ status: 404 });
});

test('the export keeps to its dates, and a name that looks like a formula stays text', async ({
  town,
}) => {
  const instructor = await town.instructor();
  const learner = await town.customer({ name: '=SUM(1,"Zoë")' });
  const { id } = await taught(town, instructor, { learner, cashReceived: 27.5 });
  await taught(town, instructor, { inHours: 24 });

  expect(await instructor.api.exportCash({ query: { from: '2027-01-11', to: '2027-01-11' } })).toBe(
    '\ufeffDate,Trip,Customer,Due,Received,Short,Currency,Trip id\n' +
      `2027-01-11 09:00,Lesson,"'=SUM(1,""Zoë"")",40.00,27.50,12.50,GBP,${id}\n`,
  );
  expect(await instructor.api.exportCash()).toContain('2027-01-12 06:00');
});

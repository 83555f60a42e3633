import { HOUR, MINUTE, plus, SECOND } from '@dlt/domain/time';
import { expect } from 'vitest';
import { inboxOf, lessonAt, move, rideAt, seenBy } from '../../../test/jobs';
import { test } from '../../../test/town';

test('a ride runs from offer to cash, and a repeated step tells the rider once', async ({
  town,
}) => {
  const { rider, driver, ride } = await rideAt(town, 'accepted');
  for (const status of ['arriving', 'arrived', 'on_trip', 'completed']) {
    await move(driver, ride, status, { fareCash: 8.5, cashReceived: 8 });
    await move(driver, ride, status, { fareCash: 9 });
  }

  expect(await seenBy(rider, ride)).toMatchObject({
    status: 'completed',
    fareCash: 8.5,
    cashReceived: 8,
  });
  expect(await inboxOf(rider)).toMatchObject([
    { body: 'Cash due: £8.50. Received: £8.00.', link: `/trip/${ride.id}` },
    { title: 'Ride started' },
    { title: 'Your driver has arrived', link: `/tracking/${ride.id}` },
    { title: 'Your driver is on the way' },
    { title: 'Ride accepted', body: expect.stringContaining(driver.vehicle.plate) },
  ]);
});

test('a step is refused out of order, from the wrong side and from a stranger', async ({
  town,
}) => {
  const { rider, driver, ride } = await rideAt(town, 'accepted');
  await expect(move(driver, ride, 'on_trip')).rejects.toMatchObject({ status: 409 });
  await expect(move(driver, ride, 'en_route')).rejects.toMatchObject({ status: 409 });
  await expect(move(rider, ride, 'arriving')).rejects.toMatchObject({ status: 403 });
  await expect(move(await town.driver(), ride, 'cancelled')).rejects.toMatchObject({ status: 404 });
});

test.for([3.66, 14.64])(
  'a fare of %d is at the edge of the range, and allowed',
  async (fareCash, { town }) => {
    const { driver, ride } = await rideAt(town, 'on_trip');
    for (const outside of [undefined, 3.65, 14.65]) {
      await expect(move(driver, ride, 'completed', { fareCash: outside })).rejects.toMatchObject({
        status: 422,
        message: 'The fare must be between £3.66 and £14.64.',
      });
    }
    expect(await move(driver, ride, 'completed', { fareCash })).toMatchObject({ fareCash });
  },
);

test('once aboard only the driver can cancel, with a reason, and no fare is due', async ({
  town,
}) => {
  const { rider, driver, ride } = await rideAt(town, 'on_trip');
  await expect(move(rider, ride, 'cancelled')).rejects.toMatchObject({ status: 409 });
  await expect(move(driver, ride, 'cancelled')).rejects.toMatchObject({ code: 'reason_required' });
  expect(await move(driver, ride, 'cancelled', { reason: 'Breakdown' })).toMatchObject({
    status: 'cancelled',
    cancelledBy: driver.id,
    fareCash: null,
  });
});

test('phone numbers show only while the booking is accepted and unfinished', async ({ town }) => {
  const { learner, instructor, lesson } = await lessonAt(town, 'requested');
  const phones = async () => [
    (await seenBy(instructor, lesson)).customer.phone,
    (await seenBy(learner, lesson)).provider.phone,
  ];
  expect(await phones()).toEqual([null, null]);
  await move(instructor, lesson, 'confirmed');
  expect(await phones()).toEqual([learner.phone, instructor.phone]);
  await move(learner, lesson, 'cancelled');
  expect(await phones()).toEqual([null, null]);
});

test('a learner needs a reason only inside two hours, and an instructor always', async ({
  town,
}) => {
  const [early, late] = [await lessonAt(town, 'confirmed'), await lessonAt(town, 'confirmed')];
  const noReason = { status: 422, field: 'reason' };
  await expect(move(early.instructor, early.lesson, 'cancelled')).rejects.toMatchObject(noReason);

  await town.advanceTo(plus(early.start, -2 * HOUR));
  await move(early.learner, early.lesson, 'cancelled');
  await town.advance(SECOND);
  await expect(move(late.learner, late.lesson, 'cancelled', { reason: ' ' })).rejects.toMatchObject(
    noReason,
  );
  await move(late.learner, late.lesson, 'cancelled', { reason: 'Unwell' });
  expect((await inboxOf(late.instructor))[0].body).toBe(
    `Mon 11 Jan, 09:00. ${late.learner.name} cancelled. Reason: Unwell`,
  );
});

test('an instructor has one job under way, and can undo setting off', async ({ town }) => {
  const { instructor, lesson: first } = await lessonAt(town, 'en_route');
  const { lesson: second } = await lessonAt(town, 'confirmed', { instructor, inHours: 5 });
  await expect(move(instructor, second, 'en_route')).rejects.toMatchObject({
    code: 'job_under_way',
  });

  await move(instructor, first, 'confirmed');
  expect((await move(instructor, second, 'en_route')).status).toBe('en_route');
});

test('a driver can report a no-show five minutes after arriving, which ends the ride', async ({
  town,
}) => {
  const { rider, driver, ride } = await rideAt(town, 'arrived');
  const noShow = (person) => move(person, ride, 'cancelled', { reason: 'no_show' });
  await town.advance(5 * MINUTE - SECOND);
  await expect(noShow(driver)).rejects.toMatchObject({
    message: 'You can report a no-show from 06:05.',
  });

  await town.advance(SECOND);
  await expect(noShow(rider)).rejects.toMatchObject({ status: 422 });
  expect(await noShow(driver)).toMatchObject({ status: 'cancelled', endCause: 'no_show' });
});

test('an instructor who came early waits until 15 minutes past the start', async ({ town }) => {
  const { instructor, lesson, start } = await lessonAt(town, 'arrived');
  const noShow = () => move(instructor, lesson, 'cancelled', { reason: 'no_show' });
  await town.advanceTo(plus(start, 15 * MINUTE - SECOND));
  await expect(noShow()).rejects.toMatchObject({ code: 'no_show_too_early' });
  await town.advance(SECOND);
  expect((await noShow()).endCause).toBe('no_show');
});

test('a lesson that nobody started is recorded afterwards, never ahead', async ({ town }) => {
  const { instructor, lesson, start } = await lessonAt(town, 'confirmed');
  const record = () => move(instructor, lesson, 'completed', { cashReceived: 35 });
  await expect(record()).rejects.toMatchObject({ status: 409 });
  await town.advanceTo(plus(start, 20 * HOUR));
  expect(await record()).toMatchObject({ status: 'completed', priceCash: 40, cashReceived: 35 });
});

test('a driver who types "No show" reports one, and a rider who does only cancels', async ({
  town,
}) => {
  const [first, second] = [await rideAt(town, 'arrived'), await rideAt(town, 'arrived')];
  await town.advance(5 * MINUTE);
  const typed = { reason: 'No show' };

  expect([
    await move(first.driver, first.ride, 'cancelled', typed),
    await move(second.rider, second.ride, 'cancelled', typed),
  ]).toMatchObject([
    { status: 'cancelled', endCause: 'no_show' },
    { status: 'cancelled', endCause: null, cancelReason: 'No show' },
  ]);
});

test('completing a ride that has just closed itself still records its cash', async ({ town }) => {
  const { driver, ride } = await rideAt(town, 'on_trip');
  await town.advance(4 * HOUR);
  const cash = { fareCash: 9, cashReceived: 8.5 };

  expect(await move(driver, ride, 'completed', cash)).toMatchObject({
    endCause: 'overdue',
    ...cash,
  });
});

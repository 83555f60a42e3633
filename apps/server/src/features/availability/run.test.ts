import { expect } from 'vitest';
import { at, book, during, openInstructor, setStatus, TUESDAY } from '../../../test/diaries';
import { test } from '../../../test/town';

async function remindersOf({ api }) {
  const { items } = await api.listNotifications();
  return items.filter(({ type }) => type === 'leave_reminder').reverse();
}

test('the run gives each stop the drive from the last known place', async ({ town }) => {
  const [south, centre, north] = [town.place(-3.3, 0), town.place(0, 0), town.place(3.3, 0)];
  const instructor = await openInstructor(town, { serviceArea: { ...centre, radiusKm: 9 } });
  await book(town, instructor, '13:00', { pickup: north });
  await book(town, instructor, '09:00', { pickup: north, dropOff: south });
  await instructor.api.addPrivateEntry({ body: { ...during('11:00', '12:00'), title: 'Calls' } });

  expect((await instructor.api.getRun()).items).toEqual([]);
  expect((await instructor.api.getRun({ query: { date: TUESDAY } })).items).toMatchObject([
    { start: at('09:00'), travelMin: 10, leaveBy: at('08:50'), lesson: { side: 'provider' } },
    { title: 'Calls', travelMin: null, leaveBy: null, lesson: null },
    { start: at('13:00'), travelMin: 19, leaveBy: at('12:41'), place: north },
  ]);
});

test('the first drive is timed from the phone, or else from the middle of town', async ({
  town,
}) => {
  const instructor = await openInstructor(town);
  await book(town, instructor, '09:00', { pickup: town.place(3.3, 0) });
  const runFrom = async ({ lat, lon }) =>
    (await instructor.api.getRun({ query: { date: TUESDAY, lat, lon } })).items;

  expect(await runFrom({})).toMatchObject([{ leaveBy: at('08:50') }]);
  expect(await runFrom(town.place(-3.3, 0))).toMatchObject([{ leaveBy: at('08:41') }]);
});

test('later in the day, the phone times the next drive and no other', async ({ town }) => {
  const instructor = await openInstructor(town);
  for (const time of ['09:00', '14:00', '16:00']) {
    const lesson = await book(town, instructor, time, { pickup: town.place(3.3, 0) });
    await setStatus(instructor, lesson, 'confirmed');
  }
  await town.advanceTo(at('12:00'));

  const { lat, lon } = town.place(-3.3, 0);
  const { items } = await instructor.api.getRun({ query: { lat, lon } });
  expect(items.map(({ leaveBy }) => leaveBy)).toEqual([at('08:50'), at('13:41'), at('16:00')]);
});

test('a private entry that leaves no time for the drive says how late it makes each stop', async ({
  town,
}) => {
  const instructor = await openInstructor(town);
  await book(town, instructor, '09:00', { pickup: town.place(3.3, 0) });
  await book(town, instructor, '11:15', { pickup: town.place(3.3, 0) });
  await instructor.api.addPrivateEntry({
    body: { ...during('10:00', '11:00'), title: 'Test', place: town.place(-3.3, 0) },
  });

  const { items } = await instructor.api.getRun({ query: { date: TUESDAY } });
  expect(items.map(({ lateMin }) => lateMin)).toEqual([0, 19, 4]);
});

test("one request gives the week, and other weeks' requests too", async ({ town }) => {
  const instructor = await openInstructor(town);
  await instructor.api.addSlot({ body: during('09:00', '10:00', '2027-02-02') });
  await instructor.api.addDaysOff({ body: { from: '2027-01-16', to: '2027-01-20' } });
  await setStatus(instructor, await book(town, instructor, '09:00'), 'confirmed');
  const later = await book(town, instructor, '09:00', { start: at('09:00', '2027-02-02') });

  expect(await instructor.api.getDiary({ query: { date: '2027-01-17' } })).toMatchObject({
    monday: '2027-01-11',
    open: [during('10:00', '17:00')],
    stops: [{ ...during('09:00', '10:00'), lesson: { status: 'confirmed' } }],
    daysOff: [{ from: '2027-01-16', to: '2027-01-20' }],
    requests: [{ id: later.id, expiresAt: '2027-01-11T18:00:00.000Z' }],
  });
});

test('the reminder to leave follows the lesson before, and comes once', async ({ town }) => {
  const instructor = await openInstructor(town);
  const second = await book(town, instructor, '13:00', { pickup: town.place(3.3, 0) });
  await setStatus(instructor, second, 'confirmed');
  const first = await book(town, instructor, '10:00', { pickup: town.place(-3.3, 0) });
  await setStatus(instructor, first, 'confirmed');

  await town.advanceTo(at('12:35'));
  await instructor.api.addPrivateEntry({ body: { ...during('15:00', '16:00'), title: 'Test' } });
  await town.advanceTo(at('13:00'));

  expect(await remindersOf(instructor)).toMatchObject([
    { tripId: first.id, sentAt: at('09:30'), title: 'Leave by 09:50' },
    { tripId: second.id, sentAt: at('12:31'), title: 'Leave by 12:41' },
  ]);
});

test("a new service area retimes the reminder of every day's first lesson", async ({ town }) => {
  const instructor = await openInstructor(town);
  const days = [TUESDAY, '2027-01-14'];
  await instructor.api.addSlot({ body: during('09:00', '10:00', days[1]) });
  for (const day of days) {
    const details = { start: at('09:00', day), pickup: town.place(3.3, 0) };
    await setStatus(instructor, await book(town, instructor, '09:00', details), 'confirmed');
  }

  const serviceArea = { ...town.place(-11.1, 0), radiusKm: 20 };
  await instructor.api.changeTerms({ body: { serviceArea } });
  await town.advanceTo(at('09:00', days[1]));

  expect(await remindersOf(instructor)).toMatchObject(
    days.map((day) => ({ sentAt: at('08:10', day), title: 'Leave by 08:20' })),
  );
});

test('nobody is reminded of a lesson that is cancelled or already under way', async ({ town }) => {
  const instructor = await openInstructor(town);
  const [early, dropped] = [
    await book(town, instructor, '09:00'),
    await book(town, instructor, '10:00'),
  ];
  await setStatus(instructor, early, 'confirmed');
  await setStatus(instructor, dropped, 'confirmed');
  await setStatus(instructor, dropped, 'cancelled', { reason: 'Puncture' });
  await town.advanceTo(at('08:15'));
  await setStatus(instructor, early, 'en_route');
  await town.advanceTo(at('10:00'));

  expect(await remindersOf(instructor)).toEqual([]);
});

import { DAY } from '@dlt/domain/time';
import { describe, expect } from 'vitest';
import { book, during, openInstructor, setStatus, slotsOn, TUESDAY } from '../../../test/diaries';
import { test } from '../../../test/town';

const workTuesdays = ({ api }, from, to) =>
  api.setWeeklyHours({ body: { hours: [{ weekday: 2, from, to }] } });

describe('slots', () => {
  test('touching windows join, and overlapping ones are refused', async ({ town }) => {
    const instructor = await openInstructor(town);
    const joined = await instructor.api.addSlot({ body: during('17:00', '19:00') });

    expect(joined).toMatchObject({ ...during('09:00', '19:00'), booked: false });
    await expect(instructor.api.addSlot({ body: during('18:45', '20:00') })).rejects.toMatchObject({
      status: 409,
      code: 'overlap',
    });
    expect(await slotsOn(instructor)).toEqual(['09:00-19:00']);
  });

  test('a range or a whole slot can be removed, by its owner alone', async ({ town }) => {
    const [instructor, other] = [await openInstructor(town), await town.instructor()];
    await instructor.api.removeTime({ query: during('12:00', '13:00') });
    const [{ id }] = (await instructor.api.listSlots()).items;

    await expect(other.api.removeSlot({ params: { id } })).rejects.toMatchObject({ status: 404 });
    await instructor.api.removeSlot({ params: { id } });
    expect(await slotsOn(instructor)).toEqual(['13:00-17:00']);
  });

  test('booked time stays until its lesson is cancelled', async ({ town }) => {
    const instructor = await openInstructor(town);
    const { api } = instructor;
    const lesson = await book(town, instructor, '10:00');

    for (const attempt of [
      () => api.removeSlot({ params: { id: lesson.slotId } }),
      () => api.removeTime({ query: during('09:00', '10:15') }),
      () => api.addDaysOff({ body: { from: TUESDAY, to: TUESDAY } }),
      () => api.addPrivateEntry({ body: { ...during('10:30', '12:00'), title: 'Test' } }),
    ]) {
      await expect(attempt()).rejects.toMatchObject({ status: 409, code: 'time_booked' });
    }
    expect(await slotsOn(instructor)).toEqual(['09:00-10:00', '10:00-11:00 booked', '11:00-17:00']);
  });

  test.for([
    [during('10:00', '10:00'), 400],
    [during('09:00', '10:00', '2027-01-10'), 422],
    [during('09:00', '10:00', '2029-01-01'), 422],
  ])('%o is refused with %i', async ([body, status], { town }) => {
    const { api } = await town.instructor();
    await expect(api.addSlot({ body })).rejects.toMatchObject({ status, field: 'end' });
  });

  test('the list is paged', async ({ town }) => {
    const instructor = await town.instructor();
    await workTuesdays(instructor, '09:00', '12:00');
    const first = await instructor.api.listSlots({ query: { limit: 10 } });
    const rest = await instructor.api.listSlots({ query: { limit: 10, cursor: first.cursor } });

    expect([...first.items, ...rest.items]).toEqual((await instructor.api.listSlots()).items);
    expect(rest).toMatchObject({ items: { length: 2 }, cursor: null });
  });
});

describe('weekly hours', () => {
  test('keep their local time when the clocks change', async ({ town }) => {
    const { api } = await town.instructor();
    await api.setWeeklyHours({ body: { hours: [{ weekday: 7, from: '13:00', to: '15:00' }] } });
    const { items } = await api.listSlots({ query: { from: '2027-03-21', to: '2027-03-28' } });

    expect(items.map(({ start }) => start)).toEqual([
      '2027-03-21T13:00:00.000Z',
      '2027-03-28T12:00:00.000Z',
    ]);
  });

  test('stay 12 weeks ahead', async ({ town }) => {
    const instructor = await town.instructor();
    await workTuesdays(instructor, '09:00', '12:00');
    expect(await slotsOn(instructor, '2027-04-06')).toEqual([]);

    await town.advance(DAY);
    expect(await slotsOn(instructor, '2027-04-06')).toEqual(['08:00-11:00']);
    expect(await slotsOn(instructor, '2027-04-13')).toEqual([]);

    await town.advance(7 * DAY);
    expect(await slotsOn(instructor, '2027-04-13')).toEqual(['08:00-11:00']);
  });

  test('can change under added time, removed time, days off and lessons', async ({ town }) => {
    const instructor = await town.instructor();
    await workTuesdays(instructor, '09:00', '17:00');
    await instructor.api.addSlot({ body: during('19:00', '21:00') });
    await instructor.api.removeTime({ query: during('12:00', '13:00') });
    await instructor.api.addDaysOff({ body: { from: '2027-01-18', to: '2027-01-24' } });
    const lesson = await book(town, instructor, '16:00');

    await workTuesdays(instructor, '08:00', '15:00');
    expect(await slotsOn(instructor)).toEqual([
      '08:00-12:00',
      '13:00-15:00',
      '16:00-17:00 booked',
      '19:00-21:00',
    ]);
    expect(await slotsOn(instructor, '2027-01-19')).toEqual([]);
    expect(await slotsOn(instructor, '2027-01-26')).toEqual(['08:00-15:00']);

    await setStatus(instructor, lesson, 'declined');
    expect(await slotsOn(instructor)).toEqual(['08:00-12:00', '13:00-15:00', '19:00-21:00']);
  });

  test('must end after they start', async ({ town }) => {
    await expect(workTuesdays(await town.instructor(), '17:00', '09:00')).rejects.toMatchObject({
      status: 400,
      field: 'hours.0.to',
    });
  });
});

describe('days off', () => {
  test('are listed, and undoing them brings the day back as it was', async ({ town }) => {
    const instructor = await openInstructor(town);
    const { api } = instructor;
    const holiday = { from: TUESDAY, to: '2027-01-15', title: 'Skiing' };
    const { id } = await api.addDaysOff({ body: holiday });

    expect((await api.listDaysOff()).items).toEqual([{ id, ...holiday }]);
    expect(await slotsOn(instructor)).toEqual([]);
    await expect(api.addDaysOff({ body: holiday })).rejects.toMatchObject({ code: 'overlap' });

    await api.removeDaysOff({ params: { id } });
    expect((await api.listDaysOff()).items).toEqual([]);
    expect(await slotsOn(instructor)).toEqual(['09:00-17:00']);
  });

  test('give way to time that is added afterwards', async ({ town }) => {
    const instructor = await openInstructor(town);
    await instructor.api.addDaysOff({ body: { from: TUESDAY, to: TUESDAY } });
    await instructor.api.addSlot({ body: during('10:00', '11:00') });

    expect(await slotsOn(instructor)).toEqual(['10:00-11:00']);
  });
});

describe('private entries', () => {
  test('block time, and give it back when they move or go', async ({ town }) => {
    const instructor = await openInstructor(town);
    const { api } = instructor;
    const { id } = await api.addPrivateEntry({
      body: { ...during('08:00', '10:00'), title: 'Test' },
    });
    expect(await slotsOn(instructor)).toEqual(['10:00-17:00']);

    await api.replacePrivateEntry({
      params: { id },
      body: { ...during('09:30', '11:00'), title: 'Test' },
    });
    expect(await slotsOn(instructor)).toEqual(['09:00-09:30', '11:00-17:00']);

    await api.removePrivateEntry({ params: { id } });
    expect(await slotsOn(instructor)).toEqual(['09:00-17:00']);
  });

  test('repeat at one local time, and go singly or from a week onwards', async ({ town }) => {
    const { api } = await town.instructor();
    const sundays = ['2027-03-14', '2027-03-21', '2027-03-28', '2027-04-04', '2027-04-11'];
    async function entries() {
      const runs = await Promise.all(sundays.map((date) => api.getRun({ query: { date } })));
      return runs.flatMap(({ items }) => items);
    }
    await api.addPrivateEntry({
      body: { ...during('13:00', '14:00', sundays[0]), title: 'Pupil', weeks: 4 },
    });
    await api.addPrivateEntry({ body: { ...during('12:00', '13:00', sundays[4]), title: 'Test' } });

    const [first, second, third] = await entries();
    expect([second, third]).toMatchObject([
      during('13:00', '14:00', sundays[1]),
      during('12:00', '13:00', sundays[2]),
    ]);
    await api.removePrivateEntry({ params: first });
    expect(await entries()).toHaveLength(4);
    await api.removePrivateEntry({ params: second, query: { extent: 'onwards' } });
    expect(await entries()).toMatchObject([{ title: 'Test' }]);
  });

  test('do not repeat on days off', async ({ town }) => {
    const { api } = await town.instructor();
    await api.addDaysOff({ body: { from: '2027-01-18', to: '2027-01-22' } });
    await api.addPrivateEntry({ body: { ...during('10:00', '11:00'), title: 'Pupil', weeks: 3 } });

    const entriesOn = async (date) => (await api.getRun({ query: { date } })).items;
    expect(await entriesOn('2027-01-19')).toEqual([]);
    expect(await entriesOn('2027-01-26')).toMatchObject([{ title: 'Pupil' }]);
  });

  test('repeat in every week or none, and name the lesson in the way', async ({ town }) => {
    const instructor = await town.instructor();
    await workTuesdays(instructor, '09:00', '17:00');
    await book(town, instructor, '10:00', { start: '2027-01-26T10:00:00Z' });

    await expect(
      instructor.api.addPrivateEntry({
        body: { ...during('10:30', '11:30'), title: 'Pupil', weeks: 4 },
      }),
    ).rejects.toMatchObject({
      code: 'time_booked',
      message: expect.stringContaining('26 Jan, 10:00'),
    });
    expect(await slotsOn(instructor)).toEqual(['09:00-17:00']);
  });

  test('stay as they were when a change is refused', async ({ town }) => {
    const [instructor, other] = [await openInstructor(town), await town.instructor()];
    const enter = (from, to) =>
      instructor.api.addPrivateEntry({ body: { ...during(from, to), title: from } });
    const [{ id }] = [await enter('09:00', '10:00'), await enter('11:00', '12:00')];
    const change = { params: { id }, body: { ...during('10:30', '11:30'), title: 'Clash' } };

    await expect(instructor.api.replacePrivateEntry(change)).rejects.toMatchObject({
      code: 'overlap',
    });
    await expect(other.api.replacePrivateEntry(change)).rejects.toMatchObject({ status: 404 });
    expect(await slotsOn(instructor)).toEqual(['10:00-11:00', '12:00-17:00']);
  });
});

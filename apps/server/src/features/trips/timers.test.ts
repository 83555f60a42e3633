import { HOUR, MINUTE, plus, SECOND } from '@dlt/domain/time';
import { expect } from 'vitest';
import { inboxOf, lessonAt, move, rideAt, seenBy } from '../../../test/jobs';
import { test } from '../../../test/town';

test.for([
  { from: 'requested', inHours: 30, hours: 12, status: 'declined', endCause: 'unanswered' },
  { from: 'requested', inHours: 3, hours: 2, status: 'declined', endCause: 'unanswered' },
  { from: 'confirmed', inHours: 3, hours: 28, status: 'cancelled', endCause: 'not_held' },
  { from: 'en_route', inHours: 4, hours: 1, status: 'confirmed', endCause: null },
  { from: 'arrived', inHours: 4, hours: 1, status: 'confirmed', endCause: null },
  { from: 'en_route', inHours: 3, hours: 7, status: 'cancelled', endCause: 'overdue' },
  { from: 'in_progress', inHours: 3, hours: 4, status: 'completed', endCause: 'overdue' },
])(
  'a lesson left $from, $inHours h ahead, is $status after $hours h',
  async ({ from, inHours, hours, status, endCause }, { town }) => {
    const { learner, instructor, lesson } = await lessonAt(town, from, { inHours });
    await town.advance(hours * HOUR - SECOND);
    expect((await seenBy(learner, lesson)).status).toBe(from);

    await town.advance(SECOND);
    expect(await seenBy(learner, lesson)).toMatchObject({ status, endCause, cashReceived: null });
    for (const person of [learner, instructor])
      expect((await inboxOf(person))[0].type).toBe(`lesson_${status}`);
  },
);

test('a request that ran out during an outage cannot be accepted ahead of its timer', async ({
  town,
}) => {
  const { instructor, lesson, start } = await lessonAt(town, 'requested');
  town.ctx.clock.set(start);
  await expect(move(instructor, lesson, 'confirmed')).rejects.toMatchObject({ status: 409 });
});

test('a job left open half an hour past its end brings one reminder', async ({ town }) => {
  const { instructor, lesson, start } = await lessonAt(town, 'en_route');
  const reminders = async () =>
    (await inboxOf(instructor)).filter(({ type }) => type === 'job_overdue');
  await town.advanceTo(plus(start, 90 * MINUTE - SECOND));
  expect(await reminders()).toEqual([]);

  await town.advance(SECOND);
  await move(instructor, lesson, 'arrived');
  await town.advance(HOUR);
  expect(await reminders()).toHaveLength(1);
});

test('a forgotten ride completes with its fare still to record', async ({ town }) => {
  const { rider, ride } = await rideAt(town, 'on_trip');
  await town.advance(3 * HOUR + 6 * MINUTE);
  expect(await seenBy(rider, ride)).toMatchObject({ status: 'completed', fareCash: null });
});

test('an early set-off does not keep a lesson with an instructor who was withdrawn', async ({
  town,
}) => {
  const { learner, instructor, lesson } = await lessonAt(town, 'en_route', { inHours: 30 });
  const { api } = await town.operator();
  await api.reviewProvider({
    params: { userId: instructor.id },
    body: { decision: 'withdrawn', reason: 'Certificate revoked' },
  });
  await town.advance(HOUR);
  expect(await seenBy(learner, lesson)).toMatchObject({
    status: 'cancelled',
    endCause: 'verification_withdrawn',
  });
});

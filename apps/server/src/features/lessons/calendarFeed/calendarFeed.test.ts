import { expect } from 'vitest';
import { book, during, openInstructor, setStatus } from '../../../../test/diaries';
import { test } from '../../../../test/town';
import { calendarFeeds } from '../../../db/schema/availability';

async function feedOf(town, { api }) {
  const reply = await town.app.inject((await api.renewCalendarFeed()).path);
  expect(reply.headers['content-type']).toContain('text/calendar');
  return reply.body.split('\r\n');
}

const summaries = (lines) => lines.filter((line) => line.startsWith('SUMMARY:'));

test("each side's feed has their own lessons, with users' text kept as text", async ({ town }) => {
  const instructor = await openInstructor(town, { name: 'Sample Instructor' });
  const learner = await town.customer({ name: 'Sample Learner', language: 'es' });
  await setStatus(instructor, await book(town, instructor, '09:00', { learner }), 'confirmed');
  await setStatus(instructor, await book(town, instructor, '11:00', { learner }), 'declined');
  await book(town, instructor, '13:00', { learner: await town.customer({ name: 'Sample Pupil' }) });
  await instructor.api.addPrivateEntry({
    body: { ...during('15:00', '16:00'), title: 'Test\nEND:VEVENT' },
  });

  const feed = await feedOf(town, instructor);
  expect(feed).toEqual(expect.arrayContaining(['DTSTART:20270112T090000Z', 'STATUS:TENTATIVE']));
  expect(summaries(feed)).toEqual([
    'SUMMARY:Driving lesson: Sample Learner',
    'SUMMARY:Requested lesson: Sample Pupil',
    'SUMMARY:Test\\nEND:VEVENT',
  ]);
  expect(summaries(await feedOf(town, learner))).toEqual([
    'SUMMARY:Clase de conducir: Sample Instructor',
  ]);
});

test('an address is stored only as a hash, and dies when renewed or revoked', async ({ town }) => {
  const { api } = await town.customer();
  const statusOf = async ({ path }) => (await town.app.inject(path)).statusCode;
  const [first, second] = [await api.renewCalendarFeed(), await api.renewCalendarFeed()];
  const stored = JSON.stringify(await town.ctx.db.select().from(calendarFeeds));

  expect(stored).not.toContain(second.path.split('/')[2]);
  expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);

  await api.revokeCalendarFeed();
  expect(await statusOf(second)).toBe(404);
  expect(await api.getCalendarFeed()).toEqual({ createdAt: null });
});

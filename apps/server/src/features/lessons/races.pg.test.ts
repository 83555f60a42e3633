import { overlaps } from '@dlt/domain/spans';
import { lessonSpan } from '@dlt/domain/starts';
import { MINUTE, plus } from '@dlt/domain/time';
import { expect } from 'vitest';
import { emptyTables, log } from '../../../test/database';
import { at, book, openInstructor, slotsOn } from '../../../test/diaries';
import { startCluster } from '../../../test/postgres';
import { startServer } from '../../../test/processes';
import { test as base } from '../../../test/town';
import { openForServer } from '../../db/open';

/** The town lives on PostgreSQL, and `race` sends its calls at once through two more processes. */
const test = base.extend({
  fleet: [
    async ({}, use) => {
      const { url, remove } = await startCluster();
      const database = await openForServer('stand-in', url, log);
      const options = ['--empty', '--now', at('06:00', '2027-01-11'), '--database', url];
      const servers = await Promise.all([1, 2].map(() => startServer('stand-in', ...options)));
      await use({ db: database.db, servers });
      await Promise.all([database.close(), ...servers.map((server) => server.stop())]);
      await remove();
    },
    { scope: 'file' },
  ],
  overrides: async ({ fleet }, use) => {
    await emptyTables(fleet);
    await use({ db: fleet.db });
  },
  race: ({ fleet }, use) =>
    use(async (learners, call) => {
      const answers = await Promise.allSettled(
        learners.map(({ headers }, index) =>
          call(fleet.servers[index % 2].client(undefined, headers), index),
        ),
      );
      return {
        won: answers.flatMap(({ value }) => value ?? []),
        lost: answers.flatMap(({ reason }) => reason ?? []),
      };
    }),
});

const crowdOf = (town, length) => Promise.all(Array.from({ length }, () => town.customer()));

test('200 learners racing for overlapping starts never double-book', async ({ town, race }) => {
  const instructor = await openInstructor(town);
  const { won, lost } = await race(await crowdOf(town, 200), (api, index) =>
    api.bookLesson({
      body: {
        instructorId: instructor.id,
        start: plus(new Date(at('09:00')), (index % 25) * 15 * MINUTE).toISOString(),
        durationMin: [60, 90, 120][index % 3],
        pickup: town.place(0, 0),
      },
    }),
  );

  const spans = won.map(({ start, durationMin }) => lessonSpan(Date.parse(start), durationMin));
  const { items: slots } = await instructor.api.listSlots();
  expect(won.length).toBeGreaterThanOrEqual(3);
  expect(spans.filter((a) => spans.some((b) => a !== b && overlaps(a, b)))).toEqual([]);
  expect(lost).toMatchObject(lost.map(() => ({ status: 409, message: 'Slot just taken' })));
  expect(new Set(slots.flatMap(({ booked, id }) => (booked ? id : [])))).toEqual(
    new Set(won.map(({ slotId }) => slotId)),
  );
  expect([...slots.map(({ start }) => start), at('17:00')]).toEqual([
    at('09:00'),
    ...slots.map(({ end }) => end),
  ]);
});

test('of two racing lessons too far apart to follow each other, one is booked', async ({
  town,
  race,
}) => {
  for (let round = 0; round < 20; round++) {
    const instructor = await openInstructor(town);
    const { lost } = await race(await crowdOf(town, 2), (api, index) =>
      book(town, instructor, ['10:00', '11:00'][index], {
        learner: { api },
        pickup: town.place([-3, 3][index], 0),
      }),
    );
    expect(lost).toMatchObject([{ status: 409, code: 'unreachable' }]);
  }
});

test('a learner who books one hour with many instructors at once gets one', async ({
  town,
  race,
}) => {
  const instructors = await Promise.all(Array.from({ length: 10 }, () => openInstructor(town)));
  const { lost } = await race(Array(10).fill(await town.customer()), (api, index) =>
    book(town, instructors[index], '09:00', { learner: { api } }),
  );

  const slots = await Promise.all(instructors.map((instructor) => slotsOn(instructor)));
  expect(lost).toMatchObject(Array(9).fill({ status: 409, code: 'learner_busy' }));
  expect(slots.flat().filter((slot) => slot.endsWith('booked'))).toHaveLength(1);
});

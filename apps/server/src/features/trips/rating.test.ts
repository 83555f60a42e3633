import { DAY, SECOND } from '@dlt/domain/time';
import { expect } from 'vitest';
import { lessonAt, rideAt, seenBy } from '../../../test/jobs';
import { test } from '../../../test/town';

const rate = (person, trip, stars) => person.api.rateTrip({ params: trip, body: { stars } });

test("each trip is rated once, and counts toward the provider's average", async ({ town }) => {
  const { learner, instructor, lesson: first } = await lessonAt(town, 'completed');
  const { lesson: second } = await lessonAt(town, 'completed', { learner, instructor, inHours: 5 });
  await rate(learner, first, 5);
  await rate(learner, second, 4);
  await expect(rate(learner, second, 1)).rejects.toMatchObject({ status: 409 });

  expect(await seenBy(learner, second)).toMatchObject({
    rating: { stars: 4 },
    provider: { ratingAvg: 4.5, ratingCount: 2 },
  });
});

test('only the customer rates, after completion and for seven days', async ({ town }) => {
  const unfinished = await rideAt(town, 'on_trip');
  await expect(rate(unfinished.rider, unfinished.ride, 5)).rejects.toMatchObject({ status: 409 });

  const [prompt, late] = [await lessonAt(town, 'completed'), await lessonAt(town, 'completed')];
  await expect(rate(prompt.instructor, prompt.lesson, 5)).rejects.toMatchObject({ status: 403 });
  await town.advance(7 * DAY);
  await rate(prompt.learner, prompt.lesson, 5);
  await town.advance(SECOND);
  await expect(rate(late.learner, late.lesson, 5)).rejects.toMatchObject({ status: 422 });
});

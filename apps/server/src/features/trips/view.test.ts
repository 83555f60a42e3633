import { expect } from 'vitest';
import { lessonAt, move } from '../../../test/jobs';
import { test } from '../../../test/town';

async function idsOnEveryPage({ api }, query) {
  const { items, cursor } = await api.listTrips({ query: { ...query, limit: 2 } });
  const later = cursor ? await idsOnEveryPage({ api }, { ...query, cursor }) : [];
  return [...items.map(({ id }) => id), ...later];
}

test('trips of both sides are paged: upcoming soonest first, past latest first', async ({
  town,
}) => {
  const me = await town.instructor();
  const ids = [];
  for (const [index, role] of [
    'instructor',
    'learner',
    'instructor',
    'learner',
    'learner',
  ].entries()) {
    const { lesson } = await lessonAt(town, 'confirmed', { [role]: me, inHours: 3 + 2 * index });
    ids.push(lesson.id);
  }
  expect(await idsOnEveryPage(me, {})).toEqual(ids);
  expect(await idsOnEveryPage(me, { side: 'provider' })).toEqual([ids[0], ids[2]]);

  for (const id of ids.slice(1)) await move(me, { id }, 'cancelled', { reason: 'Away' });
  expect(await idsOnEveryPage(me, { when: 'past' })).toEqual(ids.slice(1).reverse());
  expect(await idsOnEveryPage(me, { when: 'upcoming' })).toEqual([ids[0]]);
});

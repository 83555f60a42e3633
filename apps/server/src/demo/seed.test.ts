import { DAY } from '@dlt/domain/time';
import { expect } from 'vitest';
import { signInSample } from '../../test/samples';
import { test } from '../../test/town';
import { users } from '../db/schema/accounts';
import { privateEntries } from '../db/schema/availability';
import { trips } from '../db/schema/trips';
import { seedDemo, seedStandIn } from './seed';

const pastOf = async (api) => (await api.listTrips({ query: { when: 'past', limit: 100 } })).items;

test('the samples are made once, and are up to date on a start days later', async ({ town }) => {
  const counts = () =>
    Promise.all([users, trips, privateEntries].map((table) => town.ctx.db.$count(table)));
  await seedDemo(town.ctx);
  const atFirst = await counts();
  await seedDemo(town.ctx);
  expect(await counts()).toEqual(atFirst);

  const [learner, parent, instructor, driver, operator] = await Promise.all(
    ['learner', 'parent', 'instructor', 'driver', 'operator'].map((who) => signInSample(town, who)),
  );
  const { items: instructors } = await learner.listInstructors();
  expect(instructors.filter((one) => one.ratingCount > 0 && one.nextStart)).toHaveLength(8);
  expect((await learner.listPickups()).items).toHaveLength(2);
  expect((await parent.listFamilyLinks()).items).toMatchObject([{ status: 'accepted' }]);
  expect((await operator.listApplications()).items).toHaveLength(2);
  expect((await pastOf(instructor)).some((one) => one.cashReceived < one.priceCash)).toBe(true);
  for (const { name } of await town.ctx.db.select().from(users))
    expect(name).toMatch(/\bsample\b/i);

  town.ctx.clock.set(new Date('2027-01-21T23:50:00Z'));
  await seedDemo(town.ctx);
  await town.advance(0);
  expect((await instructor.getRun()).items.map(({ lesson }) => lesson?.status)).toContain(
    'completed',
  );
  expect((await instructor.getDiary()).requests).toHaveLength(2);
  expect((await pastOf(instructor)).map(({ status }) => status)).not.toContain('cancelled');
  expect((await pastOf(driver))[0].completedAt).toMatch(/^2027-01-21/);
});

test('the demo still starts after visitors have deleted and remade sample accounts', async ({
  town,
}) => {
  await seedStandIn(town.ctx);
  const rider = await signInSample(town, 'rider');
  expect((await rider.listInstructors()).items.filter((one) => one.nextStart)).toHaveLength(8);

  for (const who of ['learner', 'parent', 'instructor', 'driver', 'operator']) {
    await (await signInSample(town, who)).deleteMe();
  }
  for (const who of ['parent', 'instructor', 'driver']) {
    const remade = await signInSample(town, who);
    await remade.putMe({ body: { name: 'Sample Visitor', phone: '07700 900123' } });
  }
  await town.advance(DAY);
  await seedDemo(town.ctx);

  expect((await (await signInSample(town, 'learner')).listPickups()).items).toHaveLength(2);
  expect(await pastOf(await signInSample(town, 'driver'))).toEqual([]);
});

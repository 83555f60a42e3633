import { DAY, MINUTE, plus, SECOND } from '@dlt/domain/time';
import { expect } from 'vitest';
import { test } from '../../../test/town';
import { carOnItsWay, pingFrom } from '../../../test/tracking';

test('"about 2 minutes away" is said once, however often the car crosses the line', async ({
  town,
}) => {
  const { trip, ping, notices } = await carOnItsWay(town);
  await ping(town.place(1.5, 0), 0);
  expect(await notices('nearly_there')).toEqual([]);

  await Promise.all([0.7, 0.6].map((km, step) => ping(town.place(km, 0), 60 + step * 5)));
  await ping(town.place(1.5, 0), 120);
  await ping(town.place(0.5, 0), 180);

  expect(await notices('nearly_there')).toMatchObject([
    { title: 'Your instructor is about 2 minutes away', link: `/tracking/${trip.id}` },
  ]);
});

test('a learner hears once that the car will be late, as soon as its distance shows it', async ({
  town,
}) => {
  const { trip, ping, notices } = await carOnItsWay(town);
  const elevenMinutesOff = town.place(4, 0);

  await town.advanceTo(plus(trip.startsAt, -6 * MINUTE));
  await ping(elevenMinutesOff);
  expect(await notices('running_late')).toHaveLength(0);

  await town.advance(5 * SECOND);
  await ping(elevenMinutesOff);
  expect(await notices('running_late')).toHaveLength(1);

  await town.advance(20 * MINUTE);
  await ping(elevenMinutesOff);
  expect(await notices('running_late')).toHaveLength(1);
});

test('an instructor who has not set off is reported late, and not again when they do', async ({
  town,
}) => {
  const { trip, ping, moveTo, notices } = await carOnItsWay(town, { status: 'confirmed' });
  await town.advanceTo(plus(trip.startsAt, 4 * MINUTE));
  expect(await notices('running_late')).toEqual([]);

  await town.advance(2 * MINUTE);
  await moveTo('en_route');
  await ping(town.place(3, 0));

  expect(await notices('running_late')).toMatchObject([
    { body: expect.stringContaining('not set off') },
  ]);
});

test('an instructor who is waiting at the door is not late', async ({ town }) => {
  const { trip, moveTo, notices } = await carOnItsWay(town);
  await moveTo('arrived');
  await town.advanceTo(plus(trip.startsAt, 10 * MINUTE));

  expect(await notices('running_late')).toEqual([]);
});

test('a driver is late against the drive from where they accepted', async ({ town }) => {
  const provider = await town.driver({ online: true });
  await pingFrom(town, provider, town.place(2, 0));
  const { notices } = await carOnItsWay(town, { provider, kind: 'ride', status: 'accepted' });

  await town.advance(9 * MINUTE);
  expect(await notices('running_late')).toEqual([]);
  await town.advance(2 * MINUTE);
  expect(await notices('running_late')).toMatchObject([{ title: 'Your driver is running late' }]);
});

test("a false start the day before does not use up the real pickup's notice", async ({ town }) => {
  const startsAt = plus(town.now(), DAY);
  const { ping, moveTo, notices } = await carOnItsWay(town, { startsAt });
  await ping(town.place(0.5, 0));
  await moveTo('confirmed');

  await town.advanceTo(plus(startsAt, -5 * MINUTE));
  await moveTo('en_route');
  await ping(town.place(0.5, 0));

  expect(await notices('nearly_there')).toHaveLength(2);
});

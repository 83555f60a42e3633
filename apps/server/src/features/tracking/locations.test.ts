import { HOUR, plus } from '@dlt/domain/time';
import { expect } from 'vitest';
import { test } from '../../../test/town';
import { carOnItsWay, pingFrom, waitingOn } from '../../../test/tracking';

const notYetSetOff = { status: 'confirmed', underWayAt: null };

test('an instructor is hidden before setting off, after the end, and from the next learner', async ({
  town,
}) => {
  const provider = await town.instructor({ online: true });
  const { ping, look, moveTo } = await carOnItsWay(town, { provider, ...notYetSetOff });
  const startsAt = plus(town.now(), 2 * HOUR);
  const next = await carOnItsWay(town, { provider, startsAt, ...notYetSetOff });
  const hidden = { position: null, etaMin: null };

  expect(await ping(town.place(2, 0), 0)).toMatchObject({ accepted: true });
  const unmoved = await next.look();
  expect([await look(), unmoved]).toMatchObject([hidden, hidden]);

  const settingOff = await waitingOn(town, look);
  await moveTo('en_route');
  expect(await settingOff()).toMatchObject({ status: 'en_route', ...hidden });

  const firstFix = await waitingOn(town, look);
  const nextLearnersPoll = next.look({ after: unmoved.cursor, wait: 0.3 });
  await ping(town.place(1.9, 0), 10);
  expect(await firstFix()).toMatchObject({ position: { lat: town.place(1.9, 0).lat }, etaMin: 5 });
  expect(await nextLearnersPoll).toEqual(unmoved);

  await moveTo('arrived');
  await moveTo('in_progress');
  const ending = await waitingOn(town, look);
  await moveTo('completed', { cashReceived: 40 });
  const ended = await ending();
  expect(ended).toMatchObject({ status: 'completed', ...hidden });

  await ping(town.place(1.8, 0), 20);
  expect([await look(), await next.look()]).toEqual([ended, unmoved]);
});

test("a parked car's every ping ends a wait, though the server's clock stands still", async ({
  town,
}) => {
  const { ping, look } = await carOnItsWay(town);
  const cursors = new Set();

  for (const seconds of [0, 5, 10]) {
    const answer = await waitingOn(town, look);
    await ping(town.place(1, 0), seconds);
    cursors.add((await answer()).cursor);
  }
  expect(cursors.size).toBe(3);
});

test("only a trip's customer can ask where its car is", async ({ town }) => {
  const { params, ping } = await carOnItsWay(town);
  await ping(town.place(1, 0));

  for (const { api } of [await town.customer(), await town.operator()]) {
    await expect(api.getProviderLocation({ params })).rejects.toMatchObject({ status: 404 });
  }
  await expect(
    town.client({ authorization: 'Bearer unknown' }).getProviderLocation({ params }),
  ).rejects.toMatchObject({ status: 401 });
});

test('a learner is seen by their instructor alone, while they allow it, until the lesson starts', async ({
  town,
}) => {
  const { params, customer, provider, moveTo } = await carOnItsWay(town);
  const gate = town.place(0.02, 0);
  const allow = (visible, { api } = customer) =>
    api.setCustomerVisible({ params, body: { visible } });
  const look = (query, { api } = provider) => api.getCustomerLocation({ params, query });

  expect(await pingFrom(town, customer, gate, 0)).toMatchObject({ reason: 'not_sharing' });
  await expect(allow(true, provider)).rejects.toMatchObject({ status: 404 });

  await allow(true);
  const appearing = await waitingOn(town, look);
  await pingFrom(town, customer, gate, 5);
  expect((await appearing()).position.lat).toBe(gate.lat);
  await expect(look({}, await town.instructor())).rejects.toMatchObject({ status: 404 });

  const hiding = await waitingOn(town, look);
  await allow(false);
  expect((await hiding()).position).toBeNull();

  await allow(true);
  await moveTo('arrived');
  expect((await look()).position).not.toBeNull();
  await moveTo('in_progress');
  expect((await look()).position).toBeNull();
  expect(await pingFrom(town, customer, gate, 10)).toMatchObject({ reason: 'not_sharing' });
});

test('allowing it ahead of time shows nothing until the instructor sets off', async ({ town }) => {
  const { params, customer } = await carOnItsWay(town, notYetSetOff);
  await customer.api.setCustomerVisible({ params, body: { visible: true } });

  expect(await pingFrom(town, customer, town.place(0, 0))).toMatchObject({ reason: 'not_sharing' });
});

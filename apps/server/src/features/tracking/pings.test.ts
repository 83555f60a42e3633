import { DAY, MINUTE, plus, SECOND } from '@dlt/domain/time';
import { expect } from 'vitest';
import { test } from '../../../test/town';
import { carOnItsWay, pingFrom } from '../../../test/tracking';
import { positions } from '../../db/schema/tracking';
import { tokenHashOf } from '../../http/gate';
import { receivePing } from './pings';

test('a fix that arrives after a newer one leaves the newer in place', async ({ town }) => {
  const { ping, look } = await carOnItsWay(town);
  await ping(town.place(1, 0), 10);

  expect(await ping(town.place(1.01, 0), 5)).toEqual({
    accepted: false,
    reason: 'out_of_order',
    unread: 0,
  });
  expect((await look()).position.lat).toBe(town.place(1, 0).lat);
});

test('a car that stays exactly still for half a day is still heard', async ({ town }) => {
  const { ping } = await carOnItsWay(town);
  for (let hours = 0; hours <= 12; hours++) {
    expect(await ping(town.place(1, 0), hours * 3600)).toMatchObject({ accepted: true });
  }
});

test('(0, 0) refreshes nothing, while a car on the meridian is accepted', async ({ town }) => {
  const [first, second] = [await carOnItsWay(town), await carOnItsWay(town)];
  await first.ping(town.place(1, 0));
  await town.advance(40 * SECOND);

  expect(await first.ping({ lat: 0, lon: 0 })).toMatchObject({ reason: 'null_island' });
  expect((await first.look()).position.ageSeconds).toBe(40);
  expect(await second.ping({ lat: 51.48, lon: 0 })).toMatchObject({ accepted: true });
});

test('a 19 km guess is ignored, and a heading of -1 is no heading', async ({ town }) => {
  const { ping, look } = await carOnItsWay(town);
  const here = town.place(1, 0);

  expect(await ping({ ...here, accuracy: 19_000 })).toMatchObject({ reason: 'poor_accuracy' });
  expect((await look()).position).toBeNull();
  expect(await ping({ ...here, accuracy: 10, heading: -1 })).toMatchObject({ accepted: true });
  expect((await look()).position).toMatchObject({ lat: here.lat, heading: null });
});

test('a jump is shown only once the next fix bears it out', async ({ town }) => {
  const { ping, look } = await carOnItsWay(town);
  await ping(town.place(1, 0), 0);
  const before = await look();

  expect(await ping(town.place(3, 0), 5)).toMatchObject({ reason: 'impossible_jump' });
  expect(await look()).toEqual(before);
  expect(await ping(town.place(3.05, 0), 10)).toMatchObject({ accepted: true });
});

test("age is counted on the server's clock, however wrong the phone's is", async ({ town }) => {
  const { ping, look } = await carOnItsWay(town);
  await ping(town.place(1, 0), -DAY / SECOND);
  await town.advance(7 * SECOND);

  expect((await look()).position.ageSeconds).toBe(7);
});

test('nothing is kept of someone who is not online, on a trip or sharing', async ({ town }) => {
  for (const person of [await town.customer(), await town.driver()]) {
    expect(await pingFrom(town, person, town.place(0, 0))).toMatchObject({ reason: 'not_sharing' });
  }
  expect(await town.ctx.db.$count(positions)).toBe(0);

  const online = await town.driver({ online: true });
  expect(await pingFrom(town, online, town.place(0, 0))).toMatchObject({ accepted: true });
});

test('pings that share a batch are judged in turn, each for its own sender', async ({ town }) => {
  const [first, second] = [await carOnItsWay(town), await carOnItsWay(town)];
  const signedOut = { api: town.client({ authorization: 'Bearer unknown' }) };

  const replies = await Promise.all([
    first.ping(town.place(1, 0), 10),
    pingFrom(town, signedOut, town.place(0, 0)).catch((refusal) => refusal),
    first.ping(town.place(1, 0), 10),
    second.ping(town.place(2, 0)),
  ]);

  expect(replies).toMatchObject([
    { accepted: true },
    { status: 401 },
    { reason: 'out_of_order' },
    { accepted: true },
  ]);
  expect(await Promise.all([second.look(), first.look()])).toMatchObject([
    { position: { lat: town.place(2, 0).lat }, etaMin: 5 },
    { position: { lat: town.place(1, 0).lat }, etaMin: 3 },
  ]);
});

test('of two processes that take pings from one phone at once, the newer fix wins', async ({
  town,
}) => {
  const { provider, look } = await carOnItsWay(town);
  const tokenHash = tokenHashOf({ headers: provider.headers });
  const at = (seconds) => plus(town.now(), seconds * SECOND);
  // Each context has batches of its own, as each process does.
  const elsewhere = (seconds) =>
    receivePing({ ...town.ctx }, { tokenHash, fix: { ...town.place(1, 0), at: at(seconds) } });

  for (const pair of [
    [5, 10],
    [20, 15],
  ]) {
    await Promise.all(pair.map(elsewhere));
    expect((await look()).position.at).toBe(at(Math.max(...pair)).toISOString());
  }
});

test('a position is purged after 24 hours', async ({ town }) => {
  await pingFrom(town, await town.driver({ online: true }), town.place(0, 0));
  const dayLater = plus(town.now(), DAY);

  await town.advanceTo(plus(dayLater, -MINUTE));
  expect(await town.ctx.db.$count(positions)).toBe(1);
  await town.advanceTo(plus(dayLater, MINUTE));
  expect(await town.ctx.db.$count(positions)).toBe(0);
});

import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test as base } from '../../test/town';
import { openSession } from '../features/signIn/sessions';
import { settingsFile } from '../runtime/settings';

const PROXY = '192.0.2.1';
const settings = settingsFile.parse({
  trustedProxies: [PROXY],
  limits: { requestsPerMinute: 5, signedOutRequestsPerMinute: 2, waitingPolls: 2 },
});
const test = base.extend({ overrides: { settings } });

async function statusesOf(town, requests) {
  const statuses = [];
  for (const request of requests) statuses.push((await town.app.inject(request)).statusCode);
  return statuses;
}

test("an account's rate covers all its tokens and routes, and nobody else at its address", async ({
  town,
}) => {
  const [busy, neighbour] = [await town.customer(), await town.customer()];
  const { token } = await openSession(town.ctx, 'sample-1');
  const me = { url: '/me', headers: busy.headers };
  const ping = {
    method: 'POST',
    url: '/pings',
    headers: { authorization: `Bearer ${token}` },
    body: { ...town.place(0, 0), at: town.now() },
  };

  expect(await statusesOf(town, [me, ping, me, ping, ping, ping])).toEqual([
    200, 200, 200, 200, 200, 429,
  ]);

  const refused = await town.app.inject(me);
  expect(refused.json()).toEqual({ code: 'too_often', message: expect.any(String) });
  expect(refused.headers).toHaveProperty('retry-after');
  expect(await neighbour.api.getMe()).toMatchObject({ id: neighbour.id });
});

test('unknown tokens count against their address, and lock nobody out', async ({ town }) => {
  const unknown = () => ({
    url: '/notifications',
    headers: { authorization: `Bearer ${randomUUID()}` },
  });
  const known = { url: '/notifications', headers: (await town.customer()).headers };
  expect(await statusesOf(town, [unknown(), unknown(), unknown(), known])).toEqual([
    401, 401, 429, 200,
  ]);
});

test('only a trusted proxy may say whose address a request is from', async ({ town }) => {
  const forwardedBy = (remoteAddress) =>
    [1, 2, 3].map((host) => ({
      url: '/health',
      remoteAddress,
      headers: { 'x-forwarded-for': `198.51.100.${host}` },
    }));
  expect(await statusesOf(town, forwardedBy(PROXY))).toEqual([200, 200, 200]);
  expect(await statusesOf(town, forwardedBy('192.0.2.2'))).toEqual([200, 200, 429]);
});

test('an account can have only so many polls waiting, and closing releases them', async ({
  town,
}) => {
  const { api } = await town.customer();
  const { cursor } = await api.listNotifications();
  const wait = () => api.listNotifications({ query: { after: cursor, wait: 25 } });
  const waiting = [wait(), wait()];
  await expect.poll(() => town.app.waitingRoom.size).toBe(2);

  await expect(wait()).rejects.toMatchObject({ status: 429, code: 'too_many_waiting' });

  await town.app.close();
  expect(await Promise.all(waiting)).toMatchObject([{ cursor }, { cursor }]);
  expect(town.app.waitingRoom.size).toBe(0);
});

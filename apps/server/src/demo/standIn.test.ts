import { afterAll, beforeAll, expect, test } from 'vitest';
import { chooseAccount, demoSession } from '../../test/demoSignIn';
import { customerOn } from '../../test/machine';
import { startServer } from '../../test/processes';

let server;
beforeAll(async () => {
  server = await startServer('stand-in', '--empty', '--now', '2027-01-11T06:00:00Z');
});
afterAll(() => server.stop());

const redeem = (body) => server.client().redeemCode({ body });

test('the clock stands still, and each timer on the way runs at its own time', async () => {
  const { api, home } = await customerOn(server);
  const destination = { ...home, lat: home.lat + 0.01 };
  await api.requestRide({ body: { pickup: home, destination, carClass: 'economy' } });

  const body = { advanceSeconds: 600 };
  expect(await server.request({ method: 'POST', url: '/stand-in/clock', body })).toEqual({
    now: '2027-01-11T06:10:00.000Z',
  });
  expect((await api.listNotifications()).items).toMatchObject([
    { sentAt: '2027-01-11T06:03:00.000Z' },
  ]);
});

test('a sample account is the same one each time, and a new account never is', async () => {
  const accountFor = async (choice) => (await demoSession(server, choice)).accountId;
  expect(await accountFor('sample-rider')).toBe((await server.signIn('sample-rider')).accountId);
  expect(await accountFor('new')).not.toBe(await accountFor('new'));
});

test('sign-in stays on the host name that the browser came by', async () => {
  const origin = server.url.replace('127.0.0.1', 'localhost');
  const { page, returnedTo, grant } = await chooseAccount(origin, 'sample-driver');
  expect([page.url.origin, returnedTo.origin]).toEqual([origin, origin]);
  expect(returnedTo.searchParams.get('state')).toBe('as-sent');
  expect(await redeem(grant)).toHaveProperty('idToken');
});

test('a phone signs in, in its own language', async () => {
  const query = { redirect_uri: 'drivinglessonstaxi://signed-in', ui_locales: 'es' };
  const { page, grant } = await chooseAccount(server.url, 'sample-driver', query);
  expect(page.html).toContain('Elige una cuenta');
  expect(await redeem(grant)).toHaveProperty('idToken');
});

test.for(['codeVerifier', 'nonce'])('a code is no good without its %s', async (field) => {
  const { grant } = await chooseAccount(server.url, 'sample-rider');
  await expect(redeem({ ...grant, [field]: 'x'.repeat(50) })).rejects.toMatchObject({
    status: 401,
  });
});

test('a code is good once', async () => {
  const { grant } = await chooseAccount(server.url, 'sample-rider');
  await redeem(grant);
  await expect(redeem(grant)).rejects.toMatchObject({ status: 401 });
});

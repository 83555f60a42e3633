import { generateKeyPair, UnsecuredJWT } from 'jose';
import { expect } from 'vitest';
import { withIssuer } from '../../../test/issuer';
import { test as base } from '../../../test/town';
import { sessions } from '../../db/schema/accounts';
import { issuerProblem, openIdIssuer, returnAddressesAt } from './openId';

const test = base.extend({
  issuer: ({}, use) => withIssuer(use),
  overrides: ({ issuer }, use) =>
    use({ issuer: openIdIssuer(issuer.settings, returnAddressesAt(['https://taxi.example'])) }),
});

const signIn = async (town, idToken) =>
  town.client().openSession({ body: { idToken: await idToken } });
const holding = (town, { token }) => town.client({ authorization: `Bearer ${token}` });
const begin = (town, redirect_uri) =>
  town.app.inject({
    url: '/auth/sign-in',
    query: { redirect_uri, state: 's', nonce: 'n', code_challenge: 'c' },
  });

test('each sign-in gets its own token, stored hashed and revoked alone', async ({
  town,
  issuer,
}) => {
  const phone = await signIn(town, issuer.idToken());
  const laptop = await signIn(town, issuer.idToken());
  expect(laptop.accountId).toBe(phone.accountId);
  expect(JSON.stringify(await town.ctx.db.select().from(sessions))).not.toContain(phone.token);

  await holding(town, phone).closeSession();

  await expect(holding(town, phone).getMe()).rejects.toMatchObject({ status: 401 });
  await expect(holding(town, laptop).getMe()).rejects.toMatchObject({ status: 404 });
});

test('a lost phone is signed out from another device, and nobody else is', async ({
  town,
  issuer,
}) => {
  const lost = await signIn(town, issuer.idToken());
  const laptop = await signIn(town, issuer.idToken());
  const neighbour = await signIn(town, issuer.idToken({ sub: 'neighbour' }));

  await holding(town, laptop).closeOtherSessions();

  await expect(holding(town, lost).getMe()).rejects.toMatchObject({ status: 401 });
  for (const kept of [laptop, neighbour])
    await expect(holding(town, kept).getMe()).rejects.toMatchObject({ status: 404 });
});

test.for([
  ['issuer', (issuer) => issuer.idToken({ iss: 'https://other.example' })],
  ['audience', (issuer) => issuer.idToken({ aud: 'their-app' })],
  ['authorized party', (issuer) => issuer.idToken({ aud: ['our-app', 'theirs'], azp: 'theirs' })],
  ['signature', async (issuer) => issuer.idToken({}, (await generateKeyPair('RS256')).privateKey)],
  ['expiry', (issuer) => issuer.idToken({ exp: Date.now() / 1000 - 5 })],
  ['lack of an expiry', (issuer) => issuer.idToken({ exp: undefined })],
  ['lack of a subject', (issuer) => issuer.idToken({ sub: undefined })],
  [
    'lack of a signature',
    ({ settings }) =>
      new UnsecuredJWT({ iss: settings.url, aud: 'our-app', sub: 'someone' })
        .setExpirationTime('1h')
        .encode(),
  ],
  ['form', () => 'not a token'],
])('an identity token is refused for its %s', async ([, make], { town, issuer }) => {
  await expect(signIn(town, make(issuer))).rejects.toMatchObject({
    status: 401,
    code: 'identity_refused',
  });
});

test.for(['https://taxi.example/app/signed-in', 'drivinglessonstaxi://signed-in'])(
  'a sign-in that returns to %s is forwarded whole',
  async (address, { town, issuer }) => {
    const { statusCode, headers } = await begin(town, address);
    const { origin, searchParams } = new URL(headers.location);
    expect([statusCode, origin]).toEqual([302, issuer.settings.url]);
    expect(Object.fromEntries(searchParams)).toEqual({
      client_id: 'our-app',
      response_type: 'code',
      scope: 'openid',
      redirect_uri: address,
      state: 's',
      nonce: 'n',
      code_challenge: 'c',
      code_challenge_method: 'S256',
    });
  },
);

test.for([
  'https://taxi.example.net/app/signed-in',
  'https://taxi.example/app/signed-in?next=elsewhere',
  'http://taxi.example/app/signed-in',
])('sign-in will not return to %s', async (address, { town }) => {
  expect((await begin(town, address)).json().code).toBe('unlisted_return_address');
});

test("an issuer's outage is not blamed on the person, and passes", async ({ town, issuer }) => {
  issuer.down = true;
  await expect(signIn(town, issuer.idToken())).rejects.toMatchObject({ status: 503 });
  issuer.down = false;
  expect(await signIn(town, issuer.idToken())).toHaveProperty('token');
});

test('a client that the issuer refuses is blamed on the settings, and a bad code is not', async ({
  issuer,
}) => {
  const mistyped = { ...issuer.settings, clientId: 'our-ap' };
  const grant = {
    code: 'c',
    codeVerifier: 'v',
    nonce: 'n',
    redirectUri: 'drivinglessonstaxi://signed-in',
  };
  const redeemWith = (settings) => openIdIssuer(settings, [grant.redirectUri]).redeem(grant);

  expect(await issuerProblem(issuer.settings)).toBeUndefined();
  expect(await issuerProblem(mistyped)).toMatch(/^issuer.clientId/);
  await expect(redeemWith(issuer.settings)).rejects.toMatchObject({ status: 401 });
  await expect(redeemWith(mistyped)).rejects.toMatchObject({ status: 503 });
  issuer.down = true;
  expect(await issuerProblem(issuer.settings)).toMatch(/^issuer.url/);
});

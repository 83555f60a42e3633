import { PHONE_RETURN_ADDRESS, WEB_RETURN_PATH } from '@dlt/domain/urls';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as oidc from 'openid-client';
import type { Issuer } from '../../runtime/issuer';
import type { IssuerSettings } from '../../runtime/settings';
import { identityRefused, issuerAway, unlistedReturnAddress } from './refusals';

const TIMEOUT_SECONDS = 10;
/** jose's codes for a key set that could not be fetched, which is no fault of the token. */
const KEYS_UNAVAILABLE = ['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'];
const CLIENT_REFUSED = ['invalid_client', 'unauthorized_client'];
const WRONG_CLIENT = 'issuer.clientId, issuer.clientSecret: The issuer refuses this client.';

export function returnAddressesAt(origins: string[]): string[] {
  return [...origins.map((origin) => origin + WEB_RETURN_PATH), PHONE_RETURN_ADDRESS];
}

interface Discovered {
  config: oidc.Configuration;
  keys: JWTVerifyGetKey;
}

async function discover({ url, clientId, clientSecret }: IssuerSettings): Promise<Discovered> {
  const config = await oidc.discovery(new URL(url), clientId, clientSecret, undefined, {
    timeout: TIMEOUT_SECONDS,
    // The settings allow plain HTTP on this machine only.
    execute: url.startsWith('http:') ? [oidc.allowInsecureRequests] : [],
  });
  const { jwks_uri } = config.serverMetadata();
  if (!jwks_uri) throw new Error('The issuer publishes no signing keys');
  return { config, keys: createRemoteJWKSet(new URL(jwks_uri)) };
}

/** The issuer does not know our client or its secret, which no second try at signing in can mend. */
const refusesOurClient = (error: unknown): boolean =>
  error instanceof oidc.WWWAuthenticateChallengeError ||
  (error instanceof oidc.ResponseBodyError && CLIENT_REFUSED.includes(error.error));

/** Why nobody could sign in with these settings, if anything shows. */
export async function issuerProblem(settings: IssuerSettings): Promise<string | undefined> {
  try {
    const { config } = await discover(settings);
    // An issuer checks the client before the code, so a made-up code is enough.
    const grant = { code: 'start-up-check', redirect_uri: PHONE_RETURN_ADDRESS };
    const refused = await oidc
      .genericGrantRequest(config, 'authorization_code', grant)
      .then(() => false, refusesOurClient);
    return refused ? WRONG_CLIENT : undefined;
  } catch (error) {
    const { message, cause } = error as Error;
    const reason = cause instanceof Error ? cause.message : message;
    return `issuer.url: ${settings.url} does not answer as an OpenID Connect issuer (${reason || message}).`;
  }
}

/** Finds the issuer when first needed, so that its outage stops sign-in and nothing else. */
export function openIdIssuer(settings: IssuerSettings, returnAddresses: string[]): Issuer {
  let discovery: Promise<Discovered> | undefined;
  const discovered = (): Promise<Discovered> =>
    (discovery ??= discover(settings).catch((error: unknown) => {
      discovery = undefined;
      throw issuerAway().causedBy(error);
    }));

  function requireListed(address: string): void {
    if (!returnAddresses.includes(address)) throw unlistedReturnAddress();
  }

  return {
    async authorizationUrl(request) {
      requireListed(request.redirect_uri);
      const { config } = await discovered();
      return oidc.buildAuthorizationUrl(config, { ...request, scope: 'openid' }).href;
    },

    async redeem({ code, codeVerifier, redirectUri, nonce }) {
      requireListed(redirectUri);
      const { config } = await discovered();
      // The app has checked `state`, and there is only one issuer that the code can be from.
      const callback = new URL(redirectUri);
      callback.search = String(new URLSearchParams({ code, iss: config.serverMetadata().issuer }));
      const { id_token } = await oidc
        .authorizationCodeGrant(config, callback, {
          pkceCodeVerifier: codeVerifier,
          expectedNonce: nonce,
        })
        .catch((error: unknown) => {
          if (refusesOurClient(error)) throw issuerAway().causedBy(new Error(WRONG_CLIENT));
          throw (error instanceof TypeError ? issuerAway() : identityRefused()).causedBy(error);
        });
      if (!id_token) throw identityRefused();
      return id_token;
    },

    async subjectOf(idToken) {
      const { config, keys } = await discovered();
      const { payload } = await jwtVerify(idToken, keys, {
        issuer: config.serverMetadata().issuer,
        audience: settings.clientId,
        requiredClaims: ['exp'],
      }).catch((error: unknown) => {
        const refused = error instanceof errors.JOSEError && !KEYS_UNAVAILABLE.includes(error.code);
        throw refused ? identityRefused() : issuerAway().causedBy(error);
      });
      const { sub, azp = settings.clientId } = payload;
      if (!sub || azp !== settings.clientId) throw identityRefused();
      return sub;
    },
  };
}

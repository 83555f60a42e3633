import { PHONE_RETURN_ADDRESS, WEB_RETURN_PATH } from '@dlt/domain/urls';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as oidc from 'openid-client';
import type { Issuer } from '../../runtime/issuer';
import type { IssuerSettings } from '../../runtime/settings';
import { identityRefused, issuerAway, unlistedReturnAddress } from './refusals';

const TIMEOUT_SECONDS = 10;
/** jose's codes for a key set that could not be fetched, which is no fault of the token. */
const KEYS_UNAVAILABLE = ['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'];

export function returnAddressesAt(origins: string[]): string[] {
  return [...origins.map((origin) => origin + WEB_RETURN_PATH), PHONE_RETURN_ADDRESS];
}

interface Discovered {
  config: oidc.Configuration;
  keys: JWTVerifyGetKey;
}

export async function discover({
  url,
  clientId,
  clientSecret,
}: IssuerSettings): Promise<Discovered> {
  const config = await oidc.discovery(new URL(url), clientId, clientSecret, undefined, {
    timeout: TIMEOUT_SECONDS,
    // The settings allow plain HTTP on this machine only.
    execute: url.startsWith('http:') ? [oidc.allowInsecureRequests] : [],
  });
  const { jwks_uri } = config.serverMetadata();
  if (!jwks_uri) throw new Error('The issuer publishes no signing keys');
  return { config, keys: createRemoteJWKSet(new URL(jwks_uri)) };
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

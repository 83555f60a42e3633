import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Fastify from 'fastify';
import { exportJWK, generateKeyPair, SignJWT, type CryptoKey, type JWTPayload } from 'jose';
import { sampleRegion } from '../src/region/region';
import { writeRegionFile } from '../src/region/regionFile';
import { SAMPLE_FACTS } from '../src/region/sample/plan';

export interface TestIssuer {
  down: boolean;
  settings: { clientId: string; url?: string };
  idToken(claims?: JWTPayload, key?: CryptoKey): Promise<string>;
}

/** Lends an issuer that publishes its key, and signs whatever claims a test asks for. */
export async function withIssuer(use: (issuer: TestIssuer) => Promise<void>) {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const app = Fastify();
  const issuer: TestIssuer = {
    down: false,
    settings: { clientId: 'our-app' },
    idToken: (claims, key = privateKey) =>
      new SignJWT({
        iss: url,
        aud: 'our-app',
        sub: 'someone',
        exp: Date.now() / 1000 + 600,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(key),
  };
  app.addHook('onRequest', async (_request, reply) => {
    if (issuer.down) await reply.code(502).send();
  });
  app.get('/keys', async () => ({ keys: [await exportJWK(publicKey)] }));
  app.get('/.well-known/openid-configuration', () => ({
    issuer: url,
    jwks_uri: `${url}/keys`,
    authorization_endpoint: `${url}/authorize`,
    token_endpoint: `${url}/token`,
  }));
  app.addContentTypeParser(
    '*',
    { parseAs: 'string' },
    async (_request: unknown, form: string) => form,
  );
  app.post<{ Body: string }>('/token', ({ body }, reply) =>
    new URLSearchParams(body).get('client_id') === 'our-app'
      ? reply.code(400).send({ error: 'invalid_grant' })
      : reply.code(401).send({ error: 'invalid_client' }),
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  issuer.settings.url = url;
  await use(issuer);
  await app.close();
}

/** Writes the two files that `serve` needs, and answers with the options that name them. */
export async function serveOptions(folder: string, issuer: TestIssuer, moreSettings = {}) {
  const [region, settings] = [join(folder, 'town.region'), join(folder, 'settings.json')];
  await writeRegionFile(region, { facts: SAMPLE_FACTS, content: (await sampleRegion()).content() });
  await writeFile(settings, JSON.stringify({ issuer: issuer.settings, ...moreSettings }));
  return ['--region', region, '--settings', settings];
}

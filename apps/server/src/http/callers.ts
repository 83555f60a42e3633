import { MINUTE } from '@dlt/domain/time';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Context } from '../runtime/context';
import { findActor, requireAccess, tokenHashOf, type Actor } from './gate';
import { Refusal, signedOut } from './refusal';
import type { Route } from './route';

declare module 'fastify' {
  interface FastifyInstance {
    /** Finds out who is calling, counts the request against them, and checks their role. */
    screenCaller(route: Route, request: FastifyRequest, reply: FastifyReply): Promise<void>;
  }
  interface FastifyRequest {
    tokenHash?: string;
    /** Whose limits the request counts against. It grants nothing. */
    accountId?: string;
    actor?: Actor;
  }
}

const CALLERS_REMEMBERED = 100_000;

const tooOften = (): Refusal =>
  new Refusal(429, 'too_often', {
    en: 'Too many requests. Wait a minute and try again.',
    es: 'Demasiadas peticiones. Espera un minuto e inténtalo de nuevo.',
  });

export async function screenCallers(
  app: FastifyInstance,
  { db, settings }: Context,
): Promise<void> {
  const { requestsPerMinute, signedOutRequestsPerMinute } = settings.limits;
  await app.register(rateLimit, { global: false, timeWindow: MINUTE, cache: CALLERS_REMEMBERED });
  const perAddress = app.createRateLimit({ max: signedOutRequestsPerMinute });
  // Apart from the rest, so that panning the map never stops a neighbour from signing in.
  const filesPerAddress = app.createRateLimit({ max: signedOutRequestsPerMinute });
  // Many phones share one address, so whoever is signed in is counted alone.
  const perAccount = app.createRateLimit({
    max: requestsPerMinute,
    keyGenerator: ({ accountId = '' }) => accountId,
  });
  // Spares the hot paths a second statement. Entries lapse, so a revoked token stops counting.
  const tokenOwners = new LRUCache<string, string>({ max: CALLERS_REMEMBERED, ttl: 5 * MINUTE });

  async function identify(request: FastifyRequest, { checksOwnToken }: Route): Promise<void> {
    const tokenHash = (request.tokenHash = tokenHashOf(request));
    if (!tokenHash) return;
    if (checksOwnToken) request.accountId = tokenOwners.get(tokenHash);
    if (request.accountId) return;
    request.actor = await findActor(db, tokenHash);
    request.accountId = request.actor?.id;
    tokenOwners.set(tokenHash, request.accountId);
  }

  app.decorateRequest('tokenHash').decorateRequest('accountId').decorateRequest('actor');
  app.decorate('screenCaller', async (route, request, reply) => {
    const { access, produces } = route.endpoint;
    if (access !== 'public') await identify(request, route);

    const perStranger = produces ? filesPerAddress : perAddress;
    const count = await (request.accountId ? perAccount : perStranger)(request);
    if (!count.isAllowed && count.isExceeded) {
      reply.header('retry-after', count.ttlInSeconds);
      throw tooOften();
    }

    if (access === 'public') return;
    if (!request.accountId) throw signedOut();
    if (!route.checksOwnToken) requireAccess(request.actor, access);
  });
}

import type { Endpoint } from '@dlt/domain/contract/endpoint';
import { errorReply } from '@dlt/domain/contract/values';
import type { FastifyInstance, FastifySchema } from 'fastify';
import type { Context } from '../runtime/context';
import { admit, tokenHashOf, type Actor } from './gate';
import { answerOnce, idempotencyKeyOf } from './idempotency';
import type { Call, Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    actor?: Actor;
    tokenHash?: string;
  }
}

const successStatus = ({ status, reply, produces }: Endpoint): number =>
  status ?? (reply || produces ? 200 : 204);

function schemaOf(endpoint: Endpoint): FastifySchema {
  const { summary, access, params, query, body, reply } = endpoint;
  return {
    summary,
    security: access === 'public' ? [] : [{ session: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(reply && { [successStatus(endpoint)]: reply }), '4xx': errorReply },
  };
}

export function mountRoute(
  app: FastifyInstance,
  ctx: Context,
  { endpoint, checksOwnToken, read, handle }: Route,
): void {
  const { method, path, access, produces } = endpoint;
  const status = successStatus(endpoint);

  app.route({
    method,
    url: path,
    schema: schemaOf(endpoint),
    // The gate comes before the body is read, so that strangers cost little.
    onRequest: async (request) => {
      if (access === 'public') return;
      request.tokenHash = tokenHashOf(request);
      if (!checksOwnToken) request.actor = await admit(ctx, request.tokenHash, access);
    },
    handler: async (request, reply) => {
      const { params, query, actor, tokenHash } = request;
      const body = read ? await read(request) : request.body;
      const call: Call = { ctx, request, reply, params, query, body, actor, tokenHash };
      reply.code(status);

      const key = actor && idempotencyKeyOf(request);
      if (key) return answerOnce(call, { accountId: actor.id, key }, handle);

      const answer = await handle(call);
      if (produces) reply.type(produces);
      return answer;
    },
  });
}

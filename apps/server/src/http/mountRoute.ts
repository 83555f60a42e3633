import type { Endpoint } from '@dlt/domain/contract/endpoint';
import { errorReply } from '@dlt/domain/contract/values';
import type { FastifyInstance, FastifySchema } from 'fastify';
import type { Context } from '../runtime/context';
import { answerOnce, idempotencyKeyOf } from './idempotency';
import { describeRoute } from './openApi';
import type { Call, Route } from './route';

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

export function mountRoute(app: FastifyInstance, ctx: Context, route: Route): void {
  const { endpoint, read, handle } = route;
  const { method, path, produces } = endpoint;
  const status = successStatus(endpoint);

  app.route({
    method,
    url: path,
    schema: schemaOf(endpoint),
    config: { swaggerTransform: describeRoute(route, status) },
    // The gate comes before the body is read, so that strangers cost little.
    onRequest: (request, reply) => app.screenCaller(route, request, reply),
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

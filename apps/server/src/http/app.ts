import { MINUTE } from '@dlt/domain/time';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../runtime/context';
import { aboutRoutes } from './aboutRoutes';
import { screenCallers } from './callers';
import { errorSender } from './errors';
import { readJsonBodies } from './jsonBody';
import { mountRoute } from './mountRoute';
import { notFound } from './refusal';
import type { Route } from './route';
import { compileValidator } from './validation';
import { WaitingRoom } from './waitingRoom';

const MAX_JSON_BYTES = 32 * 1024;
const MAX_TIME_TO_SEND_A_REQUEST = 2 * MINUTE;

/** `?lat=&lon=` means no position, not the equator. */
function parseQuery(search: string): Record<string, string> {
  if (search === '') return {};
  return Object.fromEntries([...new URLSearchParams(search)].filter(([, value]) => value !== ''));
}

function addCommonHeaders(app: FastifyInstance, { clock }: Context): void {
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('x-server-time', clock.now().toISOString());
    reply.header('x-content-type-options', 'nosniff');
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    // A connection that was kept alive would hold up the shutdown.
    if (app.waitingRoom.closed) reply.header('connection', 'close');
    done();
  });
}

export async function buildApp(ctx: Context, routes: Route[]): Promise<FastifyInstance> {
  const { trustedProxies, limits } = ctx.settings;
  const sendError = errorSender(ctx);
  // Fastify gets no logger, since its own messages quote addresses with their query strings.
  const app = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: MAX_TIME_TO_SEND_A_REQUEST,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    return503OnClosing: false,
    frameworkErrors: sendError,
    routerOptions: { querystringParser: parseQuery },
  });

  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));
  app.decorate('waitingRoom', new WaitingRoom(limits.waitingPolls));
  app.addHook('preClose', async () => app.waitingRoom.close());
  readJsonBodies(app);
  addCommonHeaders(app, ctx);

  await screenCallers(app, ctx);
  await app.register(multipart);
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Driving Lessons Taxi', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });

  for (const route of [...aboutRoutes(), ...routes]) mountRoute(app, ctx, route);
  return app;
}

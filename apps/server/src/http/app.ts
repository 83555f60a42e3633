import swagger from '@fastify/swagger';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../runtime/context';
import { sendError } from './errors';
import { mountRoute } from './mountRoute';
import { notFound } from './refusal';
import type { Route } from './route';
import { compileValidator } from './validation';
import multipart from '@fastify/multipart';

const MAX_JSON_BYTES = 32 * 1024;

export async function buildApp(ctx: Context, routes: Route[]): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: sendError,
    routerOptions: {
      // `?lat=&lon=` means no position, not the equator.
      querystringParser: (search) =>
        Object.fromEntries([...new URLSearchParams(search)].filter(([, value]) => value !== '')),
    },
  });

  app.decorateRequest('actor');
  app.decorateRequest('tokenHash');
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('x-server-time', ctx.clock.now().toISOString());
    done();
  });

  await app.register(multipart);
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Driving Lessons Taxi', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/openapi.json', () => app.swagger());

  for (const route of routes) mountRoute(app, ctx, route);
  return app;
}

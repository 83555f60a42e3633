import type { Endpoints } from '@dlt/domain/contract/endpoint';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { route, type Route } from './route';

const endpoints = {
  health: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Whether the server can reach its database',
    reply: z.object({ status: z.literal('ok') }),
  },
  openApi: {
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    summary: 'This description of the API',
    produces: 'application/json',
  },
} as const satisfies Endpoints;

/** The routes about the server itself. */
export function aboutRoutes(): Route[] {
  let description: Buffer | undefined;
  return [
    route(endpoints.health, async ({ ctx }) => {
      await ctx.db.execute(sql`select`);
      return { status: 'ok' as const };
    }),
    route(
      endpoints.openApi,
      ({ request }) => (description ??= Buffer.from(JSON.stringify(request.server.swagger()))),
    ),
  ];
}

import type { FastifyInstance } from 'fastify';
import { openInMemory } from '../db/embedded';
import { routes, schedule } from '../features';
import { localGateway } from '../features/notifications/gateway';
import { buildApp } from '../http/app';
import { hasWebApp, serveWebApp } from '../http/webApp';
import { WEB_APP_FOLDER } from '../paths';
import { sampleRegion } from '../region/region';
import type { Context } from '../runtime/context';
import { createLog } from '../runtime/log';
import { Sweeper } from '../runtime/sweeper';
import { Wakeups } from '../runtime/wakeups';
import type { ServerOptions } from './options';
import type { Site } from './site';

export interface Server {
  ctx: Context;
  app: FastifyInstance;
  sweeper: Sweeper;
  listen(site: Site): Promise<void>;
  close(): Promise<void>;
}

/** What the three servers have in common. */
export async function assembleServer(
  _options: ServerOptions,
  parts: Pick<Context, 'clock' | 'issuer' | 'settings'>,
): Promise<Server> {
  const region = await sampleRegion();
  const database = await openInMemory();
  const wakeups = new Wakeups();
  const ctx = {
    ...parts,
    db: database.db,
    region,
    wakeups,
    gateway: localGateway(wakeups),
    log: createLog('warn'),
  };
  const app = await buildApp(ctx, routes);
  if (hasWebApp(WEB_APP_FOLDER)) await serveWebApp(app, WEB_APP_FOLDER);
  const sweeper = new Sweeper(ctx, schedule);

  return {
    ctx,
    app,
    sweeper,
    async listen({ host, port }) {
      await app.listen({ host, port });
      sweeper.start();
    },
    async close() {
      await Promise.all([app.close(), sweeper.stop()]);
      await database.close();
    },
  };
}

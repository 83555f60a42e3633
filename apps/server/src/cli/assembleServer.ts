import { SECOND } from '@dlt/domain/time';
import type { FastifyInstance } from 'fastify';
import { openForServer } from '../db/open';
import { isPostgresUrl } from '../db/location';
import { Relay } from '../db/postgres/relay';
import type { ServerKind } from '../db/schema/installation';
import { routes, schedule } from '../features';
import { localGateway } from '../features/notifications/gateway';
import { buildApp } from '../http/app';
import { hasWebApp, serveWebApp } from '../http/webApp';
import { WEB_APP_FOLDER } from '../paths';
import { loadRegion, sampleRegion, warmRegion } from '../region/region';
import type { Context } from '../runtime/context';
import { createLog } from '../runtime/log';
import { spareMemory } from '../runtime/memory';
import { Sweeper } from '../runtime/sweeper';
import { Wakeups } from '../runtime/wakeups';
import type { ServerOptions } from './options';
import type { Site } from './site';

const TIME_TO_FINISH_REQUESTS = 10 * SECOND;
/** After a restart, every phone connects at once. */
const CONNECTIONS_QUEUED = 4096;

export interface Server {
  ctx: Context;
  app: FastifyInstance;
  sweeper: Sweeper;
  /** Listens for as long as `meanwhile` takes, and then shuts down cleanly. */
  run(site: Site, meanwhile: () => Promise<void>): Promise<void>;
}

/** What the three servers have in common. */
export async function assembleServer(
  kind: ServerKind,
  { region: regionPath, database: location }: ServerOptions,
  parts: Pick<Context, 'clock' | 'issuer' | 'settings'>,
): Promise<Server> {
  spareMemory();
  const log = createLog();
  const region = await (regionPath === undefined ? sampleRegion() : loadRegion(regionPath));
  const database = await openForServer(kind, location, log);
  const wakeups = new Wakeups();
  const relay = location && isPostgresUrl(location) ? new Relay(location, wakeups, log) : undefined;

  const ctx = { ...parts, db: database.db, region, wakeups, gateway: localGateway(wakeups), log };
  const sweeper = new Sweeper(ctx, schedule);
  const app = await buildApp(ctx, routes);
  if (hasWebApp(WEB_APP_FOLDER)) await serveWebApp(app, WEB_APP_FOLDER);

  async function close(): Promise<void> {
    setTimeout(() => app.server.closeAllConnections(), TIME_TO_FINISH_REQUESTS).unref();
    await Promise.all([app.close(), sweeper.stop()]);
    await relay?.close();
    await database.close();
  }

  return {
    ctx,
    app,
    sweeper,
    async run({ host, port }, meanwhile) {
      try {
        await relay?.connect();
        await app.listen({ host, port, backlog: CONNECTIONS_QUEUED });
        sweeper.start();
        await Promise.all([meanwhile(), warmRegion(region)]);
      } finally {
        await close();
      }
    },
  };
}

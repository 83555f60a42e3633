import cluster from 'node:cluster';
import { isPostgresUrl } from '../db/location';
import { issuerProblem, openIdIssuer, returnAddressesAt } from '../features/signIn/openId';
import { recordMetrics, serveMetrics } from '../http/metrics';
import { realClock } from '../runtime/clock';
import { serviceSettings, type ServiceSettings } from '../runtime/settings';
import { SetupError } from '../runtime/setupError';
import { assembleServer } from './assembleServer';
import { askedToStop, readyUntilStopped } from './lifetime';
import type { ServerOptions } from './options';
import { readSettings } from './settingsFile';
import { claimSite, type Site } from './site';
import { orderFromPrimary, runWorkers, workerMetrics } from './workers';

interface ServeOptions extends Required<ServerOptions> {
  workers: number;
  metricsPort?: number;
}

/** All that a process needs in order to serve, as the primary checked it. */
interface Order {
  options: ServeOptions;
  settings: ServiceSettings;
  site: Site;
}

async function serve(
  { options, settings, site }: Order,
  meanwhile: () => Promise<void>,
): Promise<void> {
  const issuer = openIdIssuer(settings.issuer, returnAddressesAt(site.origins));
  const { app, run } = await assembleServer('serve', options, {
    clock: realClock,
    settings,
    issuer,
  });
  if (options.metricsPort) recordMetrics(app);
  await run(site, meanwhile);
}

export async function runService(options: ServeOptions): Promise<void> {
  if (cluster.isWorker) return serve(orderFromPrimary<Order>(), askedToStop);

  const { workers, metricsPort, database } = options;
  const settings = await readSettings(serviceSettings, options.settings);
  if (workers > 1 && !isPostgresUrl(database)) {
    throw new SetupError('--workers needs PostgreSQL. Give --database a postgres:// URL.');
  }
  const site = await claimSite(options, settings.publicUrl);
  // Only a warning: rides must go on through a restart while the issuer is down.
  const problem = await issuerProblem(settings.issuer);
  if (problem) console.error(`${problem} Nobody can sign in until that changes.`);

  const order = { options, settings, site };
  const ready = (): Promise<void> => readyUntilStopped('The service', site.address);
  if (metricsPort) await serveMetrics(metricsPort, workers > 1 ? workerMetrics : undefined);
  await (workers > 1 ? runWorkers(workers, order, ready) : serve(order, ready));
}

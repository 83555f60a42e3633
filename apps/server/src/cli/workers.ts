import cluster, { type Worker } from 'node:cluster';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { SECOND } from '@dlt/domain/time';
import { AggregatorRegistry } from 'prom-client';
import { createLog } from '../runtime/log';
import { LEAN_WORKER } from '../runtime/memory';
import { SetupError } from '../runtime/setupError';

const RESTART_DELAY = SECOND;

// Making this registry is also what has a worker answer the primary's requests for metrics.
const everyWorker = new AggregatorRegistry();
export const workerMetrics = (): Promise<string> => everyWorker.clusterMetrics();

export const orderFromPrimary = <Order>(): Order => JSON.parse(process.env.WORKER_ORDER ?? '');

function listening(worker: Worker): Promise<void> {
  return new Promise((resolve, reject) => {
    worker.once('listening', () => resolve());
    worker.once('exit', () => reject(new SetupError('A worker could not start.')));
  });
}

/** Keeps `count` copies of this command running for as long as `meanwhile` takes. */
export async function runWorkers(
  count: number,
  order: object,
  meanwhile: () => Promise<void>,
): Promise<void> {
  const log = createLog();
  let wanted = true;
  // Handed over one by one, connections pile up here when every phone comes back after a restart.
  cluster.schedulingPolicy = cluster.SCHED_NONE;
  cluster.setupPrimary({ execArgv: [...LEAN_WORKER.nodeOptions, ...process.execArgv] });
  const start = (): Worker =>
    cluster
      .fork({ ...LEAN_WORKER.environment, WORKER_ORDER: JSON.stringify(order) })
      .on('error', (err) => log.warn({ err }, 'A worker could not be reached'));

  cluster.on('exit', async (_worker, code, signal) => {
    await setTimeout(RESTART_DELAY);
    if (!wanted) return;
    log.error({ code, signal }, 'A worker died, and another is starting');
    start();
  });

  try {
    // The first goes alone, so that a wrong region or database is reported once.
    await listening(start());
    await Promise.all(Array.from({ length: count - 1 }, () => listening(start())));
    await meanwhile();
  } finally {
    wanted = false;
    const alive = Object.values(cluster.workers ?? {}).filter((worker) => worker !== undefined);
    await Promise.all(alive.map(({ process }) => process.kill() && once(process, 'exit')));
  }
}

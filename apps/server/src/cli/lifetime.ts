import { SECOND } from '@dlt/domain/time';
import manifest from '../../../../package.json' with { type: 'json' };

const TIME_TO_STOP = 30 * SECOND;
const FIRST_PARENT = process.ppid;

/** npm passes a signal only to the shell that it put between us, which dies without passing it on. */
function whenNpmIsGone(stop: () => void): void {
  if (!['start', 'cli'].includes(process.env.npm_lifecycle_event ?? '')) return;
  if (process.env.npm_package_name !== manifest.name) return;
  setInterval(() => process.ppid !== FIRST_PARENT && stop(), SECOND / 4).unref();
}

/** Resolves at Ctrl+C or a service manager's stop. Repeats, which npm and shells send, are ignored. */
export async function askedToStop(): Promise<void> {
  await new Promise<void>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
    whenNpmIsGone(resolve);
  });
  // A database that has stopped answering must not keep the process alive.
  setTimeout(() => process.exit(1), TIME_TO_STOP).unref();
}

/** Prints the one line that people and scripts wait for, and resolves when it is time to stop. */
export function readyUntilStopped(name: string, address: string): Promise<void> {
  const stopped = askedToStop();
  console.log(`${name} is ready at ${address}`);
  return stopped;
}

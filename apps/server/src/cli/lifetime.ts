import { SECOND } from '@dlt/domain/time';

const TIME_TO_STOP = 30 * SECOND;

/** Resolves at Ctrl+C or a service manager's stop. Repeats, which npm and shells send, are ignored. */
export async function askedToStop(): Promise<void> {
  await new Promise<void>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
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

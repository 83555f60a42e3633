import { once } from 'node:events';

/** Resolves at Ctrl+C or a service manager's stop. */
export async function askedToStop(): Promise<void> {
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
}

export function announce(name: string, address: string): void {
  console.log(`${name} is ready at ${address}`);
}

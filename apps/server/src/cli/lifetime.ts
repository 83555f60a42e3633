/** Resolves at Ctrl+C or a service manager's stop. Repeats, which npm and shells send, are ignored. */
export function askedToStop(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}

/** Prints the one line that people and scripts wait for, and resolves when it is time to stop. */
export function readyUntilStopped(name: string, address: string): Promise<void> {
  const stopped = askedToStop();
  console.log(`${name} is ready at ${address}`);
  return stopped;
}

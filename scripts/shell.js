// The scripts beside this one run before anything is installed, so they use only Node itself.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const fromRoot = (...path) => join(fileURLToPath(new URL('..', import.meta.url)), ...path);

/** Keeps Expo from asking questions and from calling its makers. */
export const QUIET_EXPO = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
};

/** Runs a command line in the project's root, and ends this process if it fails. */
export function step(title, commandLine, env = {}) {
  console.error(`\n▸ ${title}`);
  const { status } = spawnSync(commandLine, {
    shell: true,
    cwd: fromRoot(),
    env: { ...process.env, ...env },
    // Standard output is left for results, such as the demo's address or the packed file's name.
    stdio: ['inherit', process.stderr, process.stderr],
  });
  if (status === 0) return;
  console.error(`\nFailed: ${commandLine}`);
  process.exit(status ?? 1);
}

export function onPath(...programs) {
  const folders = process.env.PATH.split(delimiter);
  return programs.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

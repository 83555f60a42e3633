import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { QUIET_EXPO } from '../scripts/shell.js';

// Without what npm and Vitest have set for this process, so that commands run as from a shell.
const plainEnv = Object.entries(process.env).filter(
  ([name]) => !/^(NODE_ENV$|npm_config_(local_prefix|loglevel)$)/.test(name),
);

/** Answers with what the program printed. */
export async function run(cwd, program, ...args) {
  const env = { ...Object.fromEntries(plainEnv), ...QUIET_EXPO };
  const { stdout } = await promisify(execFile)(program, args, { cwd, env, maxBuffer: Infinity });
  return stdout.trim();
}

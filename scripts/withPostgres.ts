// Runs a command beside a throw-away PostgreSQL server, whose address is in TEST_DATABASE_URL.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { askedToStop } from '../apps/server/src/cli/lifetime';
import { startCluster } from '../apps/server/test/postgres';

const [command, ...args] = process.argv.slice(2);
if (!command) throw new Error('Give a command: npm run with-postgres -- vitest run');

const cluster = await startCluster();
try {
  const env = { ...process.env, TEST_DATABASE_URL: cluster.url };
  const child = spawn(command, args, { env, stdio: 'inherit' });
  void askedToStop().then(() => child.kill());
  const [code] = await once(child, 'exit');
  process.exitCode = code ?? 1;
} finally {
  await cluster.remove();
}

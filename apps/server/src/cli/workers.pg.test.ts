import { execFileSync } from 'node:child_process';
import { expect } from 'vitest';
import { serveOptions } from '../../test/issuer';
import { test } from '../../test/machine';
import { freePort } from './site';

const workersOf = ({ child }) =>
  String(execFileSync('pgrep', ['-P', String(child.pid), '-f', 'main.ts']))
    .trim()
    .split('\n')
    .map(Number);

test('workers share a port and their metrics, and a dead one is replaced', async ({
  folder,
  issuer,
  postgresUrl,
  start,
}) => {
  const metricsPort = await freePort('127.0.0.1', 0);
  const options = ['--database', postgresUrl, '--workers', 3, '--metrics-port', metricsPort];
  const server = await start('serve', ...(await serveOptions(folder, issuer)), ...options);

  await Promise.all(Array.from({ length: 12 }, () => server.request({ url: '/health' })));
  expect(await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text()).toContain(
    'http_request_duration_seconds_count{method="GET",route="/health",status="200"} 12',
  );

  const before = workersOf(server);
  process.kill(before[0], 'SIGKILL');
  await expect.poll(() => workersOf(server).filter((pid) => !before.includes(pid))).toHaveLength(1);
  expect(workersOf(server)).toHaveLength(3);
  expect(await server.request({ url: '/health' })).toEqual({ status: 'ok' });
  expect(await server.stop()).toMatchObject({
    code: 0,
    stdout: `The service is ready at ${server.url}\n`,
  });
});

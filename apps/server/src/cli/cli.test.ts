import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from 'vitest';
import { demoSession } from '../../test/demoSignIn';
import { serveOptions } from '../../test/issuer';
import { test } from '../../test/machine';
import { cli } from '../../test/processes';
import { freePort } from './site';

const failure = (words) => ({ code: 1, stderr: expect.stringContaining(words) });

test('the service signs people in, gains an operator while it runs, and stops cleanly', async ({
  folder,
  issuer,
  start,
}) => {
  const metricsPort = await freePort('127.0.0.1', 0);
  const options = [...(await serveOptions(folder, issuer)), '--metrics-port', metricsPort];
  const server = await start('serve', '--database', folder, ...options);
  const body = { idToken: await issuer.idToken() };
  const { token, accountId } = await server.client().openSession({ body });
  const api = server.client(token);
  await api.putMe({ body: { name: 'Ana', phone: '07700 900123' } });

  for (const request of [
    { url: '/metrics' },
    { url: '/demo/identity/jwks' },
    { method: 'POST', url: '/stand-in/identity', body: { subject: 'someone' } },
  ]) {
    await expect(server.request(request)).rejects.toMatchObject({ status: 404 });
  }

  const operator = (verb, id) => cli('operator', verb, id, '--database', folder);
  expect((await operator('grant', accountId)).stdout).toBe('Ana is now an operator.\n');
  expect((await api.getMe()).operator).toBe(true);
  await operator('revoke', accountId);
  expect((await api.getMe()).operator).toBe(false);

  const { cursor } = await api.listNotifications();
  const waiting = api.listNotifications({ query: { after: cursor, wait: 25 } });
  await expect
    .poll(async () => (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text())
    .toContain('http_waiting_polls 1');
  expect(await Promise.all([server.stop(), waiting])).toMatchObject([
    { code: 0, stderr: '' },
    { cursor },
  ]);

  expect(await operator('grant', randomUUID())).toMatchObject(failure('Nobody has the id'));
});

test('the demo keeps its sessions over a restart, and its database to itself', async ({
  folder,
  issuer,
  start,
}) => {
  const first = await start('demo', '--no-simulation', '--database', folder);
  const { token } = await demoSession(first, 'new');
  await first.client(token).putMe({ body: { name: 'Ana', phone: '07700 900123' } });
  expect(await cli('demo', '--port', new URL(first.url).port)).toMatchObject(
    failure('it is in use'),
  );
  await first.stop();

  await expect(
    start('serve', '--database', folder, ...(await serveOptions(folder, issuer))),
  ).rejects.toThrow('made by "demo"');

  const second = await start('demo', '--no-simulation', '--database', folder);
  expect(await second.client(token).getMe()).toMatchObject({ name: 'Ana' });
});

test('a mistaken database is named, and nothing is made in its place', async ({ folder }) => {
  const backUpFrom = (database) => cli('backup', join(folder, 'backup'), '--database', database);
  expect(await backUpFrom(join(folder, 'typo'))).toMatchObject(
    failure('No server has made a database'),
  );
  expect(await backUpFrom('postgress://ana:secret@localhost/town')).toMatchObject({
    stderr: 'error: --database takes a folder, or a URL that starts with postgres://.\n',
  });
  expect(await readdir(folder)).toEqual([]);
});

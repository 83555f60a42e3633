import { test as base } from 'vitest';
import { withFolder } from './folder';
import { withIssuer } from './issuer';
import { createDatabase, startCluster } from './postgres';
import { startServer } from './processes';

/** For tests with real files and processes. Those that use PostgreSQL are named *.pg.test.ts. */
export const test = base.extend({
  folder: ({}, use) => withFolder(use),
  issuer: ({}, use) => withIssuer(use),
  /** `startServer`, for servers that end with the test. */
  start: async ({}, use) => {
    const servers = [];
    await use((...args) => {
      servers.push(startServer(...args));
      return servers.at(-1);
    });
    await Promise.allSettled(servers.map(async (server) => (await server).stop('SIGKILL')));
  },
  /** The file's own PostgreSQL server, which a test may stop and start. */
  cluster: [
    async ({}, use) => {
      const cluster = await startCluster();
      await use(cluster);
      await cluster.remove();
    },
    { scope: 'file' },
  ],
  postgresUrl: async ({ cluster }, use) => use((await createDatabase(cluster.url)).url),
});

/** Someone with a profile on a stand-in. */
export async function customerOn(server, subject = 'someone') {
  const { token } = await server.signIn(subject);
  const api = server.client(token);
  const user = await api.putMe({ body: { name: 'Sample Person', phone: '07700 900123' } });
  const { centre } = await api.getRegion();
  return { ...user, token, api, home: { ...centre, label: 'Home', address: '1 Sample Street' } };
}

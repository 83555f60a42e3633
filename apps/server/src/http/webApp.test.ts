import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect } from 'vitest';
import { withFolder } from '../../test/folder';
import { test as base } from '../../test/town';
import { serveWebApp } from './webApp';

const SCRIPT = `index-${'0a'.repeat(16)}.js`;

const test = base.extend({
  app: ({ town }, use) =>
    withFolder(async (folder) => {
      const files = {
        'index.html': 'the page',
        [SCRIPT]: 'code',
        [`${SCRIPT}.gz`]: gzipSync('code'),
      };
      for (const [name, content] of Object.entries(files))
        await writeFile(join(folder, name), content);
      await serveWebApp(town.app, folder);
      await use(town.app);
    }),
});

test.for(['/', '/app'])('%s leads to the app', async (url, { app }) => {
  expect((await app.inject(url)).headers.location).toBe('/app/');
});

test.for(['/app/', '/app/trips/7', '/app/signed-in?iss=a.b'])(
  '%s is the page, checked anew each time',
  async (url, { app }) => {
    expect(await app.inject({ url, headers: { 'accept-encoding': 'gzip, br' } })).toMatchObject({
      statusCode: 200,
      body: 'the page',
      headers: {
        'cache-control': 'no-cache',
        'content-security-policy': expect.stringContaining("default-src 'self'"),
      },
    });
  },
);

test('a file named by its content is sent compressed, to be kept for good', async ({ app }) => {
  const { headers } = await app.inject({
    url: `/app/${SCRIPT}`,
    headers: { 'accept-encoding': 'gzip' },
  });
  expect(headers).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': expect.stringContaining('immutable'),
  });
});

test.for(['/app/missing.js', '/trips/7/nothing'])('%s is not found', async (url, { app }) => {
  expect((await app.inject(url)).json().code).toBe('not_found');
});

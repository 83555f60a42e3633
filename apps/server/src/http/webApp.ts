import { existsSync } from 'node:fs';
import { basename, extname, join } from 'node:path';
import { WEB_APP_PATH } from '@dlt/domain/urls';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { addPageHeaders } from './pageHeaders';
import { notFound } from './refusal';

const ENTRY_PAGE = 'index.html';
const CONTENT_HASH = /[\da-f]{32}/;

export const hasWebApp = (folder: string): boolean => existsSync(join(folder, ENTRY_PAGE));

export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  for (const path of ['/', WEB_APP_PATH.slice(0, -1)]) {
    app.get(path, { schema: { hide: true } }, (_request, reply) => reply.redirect(WEB_APP_PATH));
  }

  await app.register(
    async (pages) => {
      await addPageHeaders(pages);
      await pages.register(fastifyStatic, {
        root: folder,
        preCompressed: true,
        dotfiles: 'ignore',
        cacheControl: false,
        setHeaders: (reply, file) =>
          reply.header(
            'cache-control',
            CONTENT_HASH.test(basename(file)) ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      });
      pages.setNotFoundHandler((request, reply) => {
        // A missing script must fail as missing, not run a page as JavaScript.
        const isScreen = extname(request.url.replace(/\?.*/, '')) === '';
        if (!isScreen || !['GET', 'HEAD'].includes(request.method)) throw notFound();
        return reply.code(200).sendFile(ENTRY_PAGE);
      });
    },
    { prefix: WEB_APP_PATH },
  );
}

import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const OURS_OR_MADE_IN_THE_PAGE = ["'self'", 'data:', 'blob:'];

/** Helmet's headers, for pages alone: on JSON they would outweigh a ping and protect nothing. */
export async function addPageHeaders(pages: FastifyInstance): Promise<void> {
  await pages.register(helmet, {
    strictTransportSecurity: { includeSubDomains: false },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles as it runs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: OURS_OR_MADE_IN_THE_PAGE,
        connectSrc: OURS_OR_MADE_IN_THE_PAGE,
        workerSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'self'"],
      },
    },
  });
}

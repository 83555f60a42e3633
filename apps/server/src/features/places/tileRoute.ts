import { gunzipSync } from 'node:zlib';
import { placeEndpoints } from '@dlt/domain/contract/places';
import { notFound } from '../../http/refusal';
import { route } from '../../http/route';
import { isTile } from '../../region/tiles';

const KEEP = 'public, max-age=2592000, immutable';
const ASK_EACH_TIME = 'public, no-cache';
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i;

export const tileRoute = route(placeEndpoints.getTile, ({ ctx, request, reply, params, query }) => {
  if (!isTile(params)) throw notFound();

  // Only an address that names this version is kept, so a swapped region shows at once.
  const version = ctx.region.version();
  reply.headers({
    'cache-control': query.v === version ? KEEP : ASK_EACH_TIME,
    etag: `W/"${version}"`,
    vary: 'accept-encoding',
  });
  if (request.headers['if-none-match']?.includes(`"${version}"`)) {
    reply.code(304);
    return '';
  }

  const gzipped = ctx.region.tiles().gzipped(params);
  if (!ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '')) return gunzipSync(gzipped);
  reply.header('content-encoding', 'gzip');
  return gzipped;
});

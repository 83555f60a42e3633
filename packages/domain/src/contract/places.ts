import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { listOf, place, point, queryNumber, queryPoint, typedText } from './values';

const regionInfo = z.object({
  name: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  country: z.string(),
  centre: point,
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
  /** The credit that a map of this region must show. */
  attribution: z.string(),
  /** Changes whenever the map does. */
  version: z.string(),
});
export type RegionInfo = z.output<typeof regionInfo>;

const tileIndex = queryNumber
  .int()
  .min(0)
  .max(2 ** 22);

export const placeEndpoints = {
  getRegion: {
    method: 'GET',
    path: '/region',
    access: 'public',
    summary: 'The town that this server runs',
    reply: regionInfo,
  },
  getTile: {
    method: 'GET',
    path: '/tiles/:z/:x/:y',
    access: 'public',
    summary: "A vector tile of the region's map",
    params: z.object({ z: tileIndex.max(22), x: tileIndex, y: tileIndex }),
    // With the region's version as `v`, a tile may be cached without asking again.
    query: z.object({ v: z.string().max(64).optional() }),
    produces: 'application/vnd.mapbox-vector-tile',
  },
  searchPlaces: {
    method: 'GET',
    path: '/places',
    access: 'session',
    summary: 'Search addresses and places, best first',
    query: queryPoint.partial().extend({ q: typedText(200).default('') }),
    reply: listOf(place),
  },
  nearestPlace: {
    method: 'GET',
    path: '/places/nearest',
    access: 'session',
    summary: 'The address nearest to a pin',
    query: queryPoint,
    reply: place,
  },
} as const satisfies Endpoints;

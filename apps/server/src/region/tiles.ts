import { gzipSync } from 'node:zlib';
import { MAP_LAYERS, TILE_ZOOMS } from '@dlt/domain/mapLayers';
import { geoJSONToTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { groupBy, mapValues } from 'es-toolkit';
import type { Feature, Geometry } from 'geojson';
import { LRUCache } from 'lru-cache';
import { AREA_LAYERS, type MapFeature } from './content';
import { boxAround, type Box } from './geometry';
import { indexByBox } from './spatialIndex';

const EXTENT = 4096;
const BUFFER = 64;
const CACHE_LIMITS = { max: 10_000, maxSize: 32 * 1024 * 1024 };

interface Tile {
  z: number;
  x: number;
  y: number;
}

export interface TileCutter {
  /** A gzipped Mapbox Vector Tile, which has no layers where the map has nothing. */
  gzipped(tile: Tile): Buffer;
}

function bufferedBoxOf({ z, x, y }: Tile): Box {
  const margin = BUFFER / EXTENT;
  const lon = (column: number): number => (column / 2 ** z) * 360 - 180;
  const lat = (row: number): number =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI;
  return [lon(x - margin), lat(y + 1 + margin), lon(x + 1 + margin), lat(y - margin)];
}

function showsAt(zoom: number, feature: MapFeature): boolean {
  const firstZooms: Record<string, number> = MAP_LAYERS[feature.layer];
  return zoom >= (firstZooms[feature.class] ?? Infinity);
}

function geometryOf({ layer, shape }: MapFeature): Geometry {
  if (layer === 'labels') return { type: 'MultiPoint', coordinates: shape.flat() };
  return { type: AREA_LAYERS.has(layer) ? 'Polygon' : 'MultiLineString', coordinates: shape };
}

const toGeoJson = (feature: MapFeature): Feature => ({
  type: 'Feature',
  geometry: geometryOf(feature),
  properties: { class: feature.class, ...(feature.name && { name: feature.name }) },
});

function encode(features: MapFeature[], { z, x, y }: Tile): Buffer {
  const options = { extent: EXTENT, buffer: BUFFER, maxZoom: TILE_ZOOMS.max, clip: true };
  const layers = mapValues(
    groupBy(features, ({ layer }) => layer),
    (members) =>
      geoJSONToTile(
        { type: 'FeatureCollection', features: members.map(toGeoJson) },
        z,
        x,
        y,
        options,
      ),
  );
  return gzipSync(fromGeojsonVt(layers, { version: 2, extent: EXTENT }));
}

export function tileCutter(map: MapFeature[]): TileCutter {
  const featuresIn = indexByBox(map, ({ shape: [outline = []] }) => boxAround(outline));
  const emptyTile = gzipSync('');
  const cache = new LRUCache<string, Buffer, Tile>({
    ...CACHE_LIMITS,
    sizeCalculation: (bytes) => bytes.length,
    memoMethod: (_key, _stale, { context: tile }) => {
      const features = featuresIn(bufferedBoxOf(tile)).filter((each) => showsAt(tile.z, each));
      return features.length > 0 ? encode(features, tile) : emptyTile;
    },
  });
  return { gzipped: (tile) => cache.memo(`${tile.z}/${tile.x}/${tile.y}`, { context: tile }) };
}

export const isTile = ({ z, x, y }: Tile): boolean =>
  z >= TILE_ZOOMS.min && z <= TILE_ZOOMS.max && x < 2 ** z && y < 2 ** z;

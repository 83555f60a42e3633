import type { RegionInfo } from '@dlt/domain/contract/places';
import { TILE_ZOOMS, type MapClass, type MapLayer } from '@dlt/domain/mapLayers';
import type {
  ExpressionSpecification as Expression,
  LayerSpecification as Layer,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import { API_URL } from '@/config/apiUrl';
import { colours, fonts } from '@/constants/theme';
import { palette } from '../palette';

export const SOURCES = { town: 'town', circle: 'circle', line: 'line' };

interface Selection {
  source: string;
  'source-layer': MapLayer;
  filter?: Expression;
}

function from<Name extends MapLayer>(layer: Name, ...classes: MapClass<Name>[]): Selection {
  const whole = { source: SOURCES.town, 'source-layer': layer };
  return classes.length
    ? { ...whole, filter: ['in', ['get', 'class'], ['literal', classes]] }
    : whole;
}

/** Pixels when the map shows a town, a few streets, and a few doors. */
type Sizes = [town: number, streets: number, doors: number];

const byZoom = ([town, streets, doors]: Sizes): Expression => [
  'interpolate',
  ['exponential', 1.5],
  ['zoom'],
  11,
  town,
  15,
  streets,
  18,
  doors,
];

/** From the least to the greatest, which is the order in which they are painted. */
const STREETS: { kind: MapClass<'streets'>; widths: Sizes; isMain?: boolean }[] = [
  { kind: 'service', widths: [0, 2.5, 14] },
  { kind: 'minor', widths: [0.4, 6.5, 32] },
  { kind: 'secondary', widths: [1.6, 9, 40] },
  { kind: 'primary', widths: [2.4, 11, 46], isMain: true },
  { kind: 'motorway', widths: [3, 13, 52], isMain: true },
];

const stroke = (
  id: string,
  selection: Selection,
  colour: string,
  widths: Sizes,
  dashes?: number[],
): Layer => ({
  id,
  type: 'line',
  ...selection,
  layout: { 'line-cap': dashes ? 'butt' : 'round', 'line-join': 'round' },
  paint: {
    'line-color': colour,
    'line-width': byZoom(widths),
    ...(dashes && { 'line-dasharray': dashes }),
  },
});

const area = (
  id: string,
  selection: Selection,
  colour: string | Expression,
  edge = colour,
): Layer => ({
  id,
  type: 'fill',
  ...selection,
  paint: { 'fill-color': colour, 'fill-outline-color': edge },
});

const names = (
  id: string,
  selection: Selection,
  colour: string,
  layout: SymbolLayerSpecification['layout'],
): Layer => ({
  id,
  type: 'symbol',
  ...selection,
  // With no glyph server in the style, MapLibre draws text in the page's own fonts.
  layout: {
    'text-field': ['get', 'name'],
    'text-font': [fonts.medium],
    'text-size': 11,
    'text-max-width': 8,
    ...layout,
  },
  paint: { 'text-color': colour, 'text-halo-color': colours.paper, 'text-halo-width': 1.2 },
});

const ALONG = { 'symbol-placement': 'line', 'text-size': byZoom([10, 11, 14]) } as const;
/** Below its point, where a pin will not cover it. */
const BELOW = { 'text-padding': 14, 'text-anchor': 'top', 'text-radial-offset': 0.3 } as const;

const GROUND: Layer[] = [
  { id: 'ground', type: 'background', paint: { 'background-color': palette.ground } },
  area('land', from('land'), ['to-color', ['get', ['get', 'class'], ['literal', palette.land]]]),
  area('water', from('water'), palette.water),
  stroke('waterways', from('waterways'), palette.water, [1, 3, 10]),
  area('buildings', from('buildings'), palette.building, palette.buildingEdge),
];

const WAYS: Layer[] = [
  stroke('paths', from('streets', 'path'), palette.path, [0.5, 1, 2.5], [2, 2]),
  stroke('railways', from('railways'), palette.rail, [1, 2.5, 5]),
  stroke('sleepers', from('railways'), colours.paper, [0, 1.2, 3], [5, 5]),
  ...STREETS.map(({ kind, widths: [town, streets, doors], isMain }) =>
    stroke(
      `${kind}-edges`,
      from('streets', kind),
      isMain ? palette.mainRoadEdge : palette.streetEdge,
      [town + 0.8, streets + 2, doors + 2.5],
    ),
  ),
  ...STREETS.map(({ kind, widths, isMain }) =>
    stroke(kind, from('streets', kind), isMain ? palette.mainRoad : palette.street, widths),
  ),
];

const SHAPES: Layer[] = [
  { id: 'circle', type: 'fill', source: SOURCES.circle, paint: { 'fill-color': palette.circle } },
  {
    id: 'circle-edge',
    type: 'line',
    source: SOURCES.circle,
    paint: { 'line-color': colours.focus, 'line-width': 1.5 },
  },
  {
    id: 'line',
    type: 'line',
    source: SOURCES.line,
    layout: { 'line-cap': 'round' },
    paint: { 'line-color': colours.ink, 'line-width': 3, 'line-dasharray': [1, 2] },
  },
];

/** Where names collide, the later layer wins. */
const NAMES: Layer[] = [
  names('river-names', from('waterways'), palette.waterName, ALONG),
  { ...names('shop-names', from('labels', 'place'), palette.streetName, BELOW), minzoom: 16 },
  { ...names('street-names', from('streets', 'minor'), palette.streetName, ALONG), minzoom: 13.5 },
  {
    ...names(
      'road-names',
      from('streets', 'secondary', 'primary', 'motorway'),
      palette.streetName,
      ALONG,
    ),
    minzoom: 12,
  },
  names('park-names', from('labels', 'park'), palette.parkName, BELOW),
  names(
    'landmarks',
    from('labels', 'station', 'hospital', 'test_centre', 'school'),
    palette.placeName,
    BELOW,
  ),
  {
    ...names('districts', from('labels', 'district'), palette.streetName, {
      ...BELOW,
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.12,
    }),
    maxzoom: 15,
  },
  {
    ...names('towns', from('labels', 'town'), palette.placeName, { 'text-size': 15 }),
    maxzoom: 13,
  },
];

export const NO_SHAPE = { type: 'FeatureCollection' as const, features: [] };

export function styleFor({ version }: RegionInfo): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      [SOURCES.town]: {
        type: 'vector',
        tiles: [`${API_URL}/tiles/{z}/{x}/{y}?v=${version}`],
        minzoom: TILE_ZOOMS.min,
        maxzoom: TILE_ZOOMS.max,
      },
      [SOURCES.circle]: { type: 'geojson', data: NO_SHAPE },
      [SOURCES.line]: { type: 'geojson', data: NO_SHAPE },
    },
    layers: [...GROUND, ...WAYS, ...SHAPES, ...NAMES],
  };
}

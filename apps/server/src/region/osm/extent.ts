import { median, sortBy } from 'es-toolkit';
import { AREA_LAYERS, type MapFeature, type Survey } from '../content';
import { boxAround, holds, widened, type Box, type Line, type Position } from '../geometry';
import { encloses } from './chains';
import { clipLine, clipPolygon } from './clip';
import { seaWithin } from './coastline';
import type { ExtractSurvey } from './survey';

const OUTLYING_SHARE = 0.01;
const BOUNDS_MARGIN_KM = 0.2;
const MAP_MARGIN_KM = 1.5;
const MOST_STREETS = 0.5;

/** The span of the values, without those that lie further from the bulk than the bulk is wide. */
function spanWithoutStrays(values: number[]): [low: number, high: number] {
  const sorted = values.toSorted((a, b) => a - b);
  const outlying = Math.floor(sorted.length * OUTLYING_SHARE);
  const [low = 0, high = 0] = [sorted[outlying], sorted.at(-1 - outlying)];
  const isNear = (value: number): boolean => value >= 2 * low - high && value <= 2 * high - low;
  return [sorted.find(isNear) ?? low, sorted.findLast(isNear) ?? high];
}

/**
 * Where the town is, going by its addresses and streets. An extract's own box is no guide: one
 * ferry route or power line can stretch it across a country.
 */
export function extentOf({ houses, stretches }: Survey): { box: Box; centre: Position } {
  const spots = [...houses.map(({ at }) => at), ...stretches.flatMap(({ line }) => line)];
  const [lons, lats] = [spots.map(([lon]) => lon), spots.map(([, lat]) => lat)];
  const [[west, east], [south, north]] = [spanWithoutStrays(lons), spanWithoutStrays(lats)];
  return {
    box: widened([west, south, east, north], BOUNDS_MARGIN_KM),
    centre: [median(lons), median(lats)],
  };
}

function clipFeature(feature: MapFeature, box: Box): MapFeature[] {
  const [line = []] = feature.shape;
  if (line.every((at) => holds(box, at))) return [feature];
  const shapes = AREA_LAYERS.has(feature.layer)
    ? [clipPolygon(feature.shape, box)].filter((rings) => rings.length > 0)
    : clipLine(line, box).map((part) => [part]);
  return shapes.map((shape) => ({ ...feature, shape }));
}

/** Large areas of land go first, so that a park is drawn over the estate around it. */
function inDrawingOrder(features: MapFeature[]): MapFeature[] {
  const sized = features.map((feature) => {
    const [west, south, east, north] = boxAround(feature.shape[0] ?? []);
    return { feature, order: feature.layer === 'land' ? (west - east) * (north - south) : 0 };
  });
  return sortBy(sized, ['order']).map(({ feature }) => feature);
}

function seaAround(box: Box, mapBox: Box, { coastlines, stretches }: ExtractSurvey): MapFeature[] {
  // Past the town an extract has only stray pieces of coast, which would flood the land.
  const shores = coastlines.flatMap((line) => clipLine(line, box));
  const streetEnds = stretches.flatMap(({ line }) => line.slice(0, 1));
  const drownsTheTown = (shape: Line[]): boolean =>
    streetEnds.filter((at) => encloses(shape, at)).length > streetEnds.length * MOST_STREETS;

  return seaWithin(mapBox, shores)
    .filter((shape) => !drownsTheTown(shape))
    .map((shape) => ({ layer: 'water', class: 'sea', shape }));
}

/** Keeps the places that can be booked, and enough map around them to fill a screen. */
export function cutTo(box: Box, survey: ExtractSurvey): Survey {
  const mapBox = widened(box, MAP_MARGIN_KM);
  const sea = seaAround(box, mapBox, survey);
  return {
    features: inDrawingOrder([
      ...sea,
      ...survey.features.flatMap((each) => clipFeature(each, mapBox)),
    ]),
    stretches: survey.stretches.flatMap((stretch) =>
      clipLine(stretch.line, box).map((line) => ({ ...stretch, line })),
    ),
    houses: survey.houses.filter(({ at }) => holds(box, at)),
    landmarks: survey.landmarks.filter(({ at }) => holds(box, at)),
  };
}

import { offsetBy, straightKm, type Bounds, type Point } from '@dlt/domain/geo';

/** Longitude first, as in GeoJSON. */
export type Position = [lon: number, lat: number];
export type Line = Position[];
export type Box = [west: number, south: number, east: number, north: number];

export const pointOf = ([lon, lat]: Position): Point => ({ lat, lon });

const toTenCentimetres = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;

export const positionOf = ({ lat, lon }: Point): Position => [
  toTenCentimetres(lon),
  toTenCentimetres(lat),
];

export const kmBetween = (from: Position, to: Position): number =>
  straightKm(pointOf(from), pointOf(to));

export const boundsOf = ([west, south, east, north]: Box): Bounds => ({ south, west, north, east });

export function boxAround(positions: Position[]): Box {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of positions) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

export function widened([west, south, east, north]: Box, km: number): Box {
  const low = positionOf(offsetBy({ lat: south, lon: west }, -km, -km));
  const high = positionOf(offsetBy({ lat: north, lon: east }, km, km));
  return [low[0], low[1], high[0], high[1]];
}

export const union = (a: Box, b: Box): Box => [
  Math.min(a[0], b[0]),
  Math.min(a[1], b[1]),
  Math.max(a[2], b[2]),
  Math.max(a[3], b[3]),
];

export const overlap = (a: Box, b: Box): boolean =>
  a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

export const holds = (box: Box, at: Position): boolean => overlap(box, [...at, ...at]);

export const middleOf = ([west, south, east, north]: Box): Position =>
  positionOf({ lat: (south + north) / 2, lon: (west + east) / 2 });

export function segmentsOf<Vertex>(line: Vertex[]): [from: Vertex, to: Vertex][] {
  return line.slice(1).map((to, index) => [line[index] as Vertex, to]);
}

/** The same line with no two positions further apart than `stepKm`. */
export function densified(line: Line, stepKm: number): Line {
  const dense = line.slice(0, 1);
  for (const [from, to] of segmentsOf(line)) {
    const steps = Math.ceil(kmBetween(from, to) / stepKm);
    for (let step = 1; step < steps; step++) {
      const lon = from[0] + ((to[0] - from[0]) * step) / steps;
      const lat = from[1] + ((to[1] - from[1]) * step) / steps;
      dense.push(positionOf({ lat, lon }));
    }
    dense.push(to);
  }
  return dense;
}

/** Clockwise from the north-west. */
export const cornersOf = ([west, south, east, north]: Box): Position[] => [
  [west, north],
  [east, north],
  [east, south],
  [west, south],
];

export const closed = <Vertex>(ring: Vertex[]): Vertex[] => [...ring, ...ring.slice(0, 1)];

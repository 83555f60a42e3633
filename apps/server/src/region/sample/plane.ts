import { range } from 'es-toolkit';
import { segmentsOf } from '../geometry';

/** Metres east and north of the town's centre. Headings are radians anticlockwise from east. */
export type Spot = [east: number, north: number];

export const CENTRE: Spot = [0, 0];
export const FULL_TURN = 2 * Math.PI;
export const QUARTER_TURN = Math.PI / 2;
export const SIDES = [1, -1] as const;

export const metresBetween = (a: Spot, b: Spot): number =>
  Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);

export const headingTo = (from: Spot, to: Spot): number =>
  Math.atan2(to[1] - from[1], to[0] - from[0]);

export const moved = (from: Spot, heading: number, metres: number): Spot => [
  from[0] + metres * Math.cos(heading),
  from[1] + metres * Math.sin(heading),
];

/** A Catmull-Rom curve. It holds the knots themselves, so curves that share a knot meet there. */
export function curveThrough(knots: Spot[], stepMetres: number): Spot[] {
  const isLoop = knots[0] === knots.at(-1);
  const spots = segmentsOf(knots).flatMap(([from, to], index) => {
    const before = knots[index - 1] ?? (isLoop ? knots.at(-2) : undefined) ?? from;
    const after = knots[index + 2] ?? (isLoop ? knots[1] : undefined) ?? to;
    const along = (axis: 0 | 1, t: number): number => {
      const [a, b, c, d] = [before[axis], from[axis], to[axis], after[axis]];
      return b + (t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))) / 2;
    };
    const steps = Math.ceil(metresBetween(from, to) / stepMetres);
    return range(steps).map((step): Spot => [along(0, step / steps), along(1, step / steps)]);
  });
  return [...spots, ...knots.slice(-1)];
}

export interface Station {
  at: Spot;
  heading: number;
}

/** Evenly spaced spots along a line, each with the line's heading there. */
export function stationsAlong(line: Spot[], gapMetres: number): Station[] {
  const stations: Station[] = [];
  let next = gapMetres / 2;
  for (const [from, to] of segmentsOf(line)) {
    const [heading, length] = [headingTo(from, to), metresBetween(from, to)];
    for (; next < length; next += gapMetres)
      stations.push({ at: moved(from, heading, next), heading });
    next -= length;
  }
  return stations;
}

export function rectangle({ at, heading }: Station, length: number, depth: number): Spot[] {
  const spread = Math.atan2(depth, length);
  const reach = Math.sqrt(length ** 2 + depth ** 2) / 2;
  const corners = [spread, Math.PI - spread, Math.PI + spread, -spread, spread];
  return corners.map((angle) => moved(at, heading + angle, reach));
}

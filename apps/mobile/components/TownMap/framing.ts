import {
  boundsAround,
  diagonalOf,
  isWithin,
  straightKm,
  type Bounds,
  type Point,
} from '@dlt/domain/geo';

/** Room for a car to stray before the camera has to move, as a share of the points' spread. */
const SLACK = 0.08;
/** The camera closes in once a frame this much smaller would do. */
const CLOSE_IN_AT = 0.6;

const diagonalKm = (bounds: Bounds): number => straightKm(...diagonalOf(bounds));

function enclosing(points: Point[], paddingKm: number): Bounds {
  const boxes = points.map((point) => boundsAround(point, paddingKm));
  const edges = (side: keyof Bounds): number[] => boxes.map((box) => box[side]);
  return {
    south: Math.min(...edges('south')),
    west: Math.min(...edges('west')),
    north: Math.max(...edges('north')),
    east: Math.max(...edges('east')),
  };
}

/** A frame that holds every point, and is no closer than about `acrossKm` from side to side. */
export function frameAround(points: Point[], acrossKm: number): Bounds {
  const spreadKm = diagonalKm(enclosing(points, 0));
  return enclosing(points, Math.max(spreadKm * SLACK, (acrossKm - spreadKm) / 2));
}

/** Whether the camera can stay as it is, so that most pings move the car and not the map. */
export function stillServes(frame: Bounds, points: Point[], ideal: Bounds): boolean {
  return (
    points.every((point) => isWithin(point, frame)) &&
    diagonalKm(ideal) >= diagonalKm(frame) * CLOSE_IN_AT
  );
}

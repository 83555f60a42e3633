import { straightKm, type Point } from './geo';

/** How a town's roads compare with a straight line. It stands in for a router. */
export interface Roads {
  roadFactor: number;
  speedKmh: number;
}

export const DEFAULT_ROADS: Roads = { roadFactor: 1.35, speedKmh: 30 };

export interface Drive {
  km: number;
  minutes: number;
}

export function driveBetween(from: Point, to: Point, { roadFactor, speedKmh }: Roads): Drive {
  const km = straightKm(from, to) * roadFactor;
  return { km, minutes: (km / speedKmh) * 60 };
}

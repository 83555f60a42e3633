import type { TripStatus } from './contract/trips';
import type { Point } from './geo';
import { driveBetween, type Roads } from './roads';
import { APPROACHING } from './statuses';
import { MINUTE, plus } from './time';

export const NEAR_MINUTES = 2;
export const LATE_MINUTES = 5;

export interface Journey {
  status: TripStatus;
  pickup: Point | null;
  destination: Point | null;
}

function nextStop({ status, pickup, destination }: Journey): Point | null {
  if (APPROACHING.includes(status)) return pickup;
  return status === 'on_trip' ? destination : null;
}

/**
 * Whole minutes to the car's next stop, if it has one. The figure falls as soon as it can but rises
 * only once `shown` is a full minute short, so that a wobbling fix cannot make it flicker.
 */
export function etaMinutes(
  car: Point,
  journey: Journey,
  shown: number | null,
  roads: Roads,
): number | null {
  const stop = nextStop(journey);
  if (!stop) return null;
  const { minutes } = driveBetween(car, stop, roads);
  const rounded = Math.max(1, Math.round(minutes));
  return shown !== null && minutes < shown + 1 ? Math.min(shown, rounded) : rounded;
}

/** A car that comes after this is running late. */
export const lateFrom = (expectedAt: Date): Date => plus(expectedAt, LATE_MINUTES * MINUTE);

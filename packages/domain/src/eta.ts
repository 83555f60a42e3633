import type { TripStatus } from './contract/trips';
import type { Point } from './geo';
import { followsOn, speedKmh, type Fix } from './pingFilter';
import { driveBetween, type Roads } from './roads';
import { APPROACHING } from './statuses';
import { between, MINUTE, plus } from './time';

export const NEAR_MINUTES = 2;
export const LATE_MINUTES = 5;

const PACE_MEMORY = 5 * MINUTE;
/** However fast a car has come, it drives this much at the town's speed. */
const LAST_STRETCH_KM = 1;

export interface Journey {
  status: TripStatus;
  pickup: Point | null;
  destination: Point | null;
}

function nextStop({ status, pickup, destination }: Journey): Point | null {
  if (APPROACHING.includes(status)) return pickup;
  return status === 'on_trip' ? destination : null;
}

/** A car's average speed over the last few minutes, brought up to date with one more fix. */
export function paceAfter(paceKmh: number, from: Fix, to: Fix): number {
  if (!followsOn(from, to)) return paceKmh;
  const weight = 1 - Math.exp(-between(from.at, to.at) / PACE_MEMORY);
  // Unrounded, a parked car's pace would dwindle to a number too small to store.
  return Math.fround(paceKmh + (speedKmh(from, to) - paceKmh) * weight);
}

export interface Car extends Point {
  paceKmh: number;
  /** The estimate that was last shown. */
  etaMin: number | null;
}

/** A fast road shortens the estimate, but a red light must not lengthen it. */
function minutesTo(stop: Point, car: Car, roads: Roads): number {
  const { km } = driveBetween(car, stop, roads);
  const townKm = Math.min(km, LAST_STRETCH_KM);
  return (townKm / roads.speedKmh + (km - townKm) / Math.max(roads.speedKmh, car.paceKmh)) * 60;
}

/**
 * Whole minutes to the car's next stop, if it has one. The figure falls as soon as it can but rises
 * only once it is a full minute short, so that a wobbling fix cannot make it flicker.
 */
export function etaMinutes(car: Car, journey: Journey, roads: Roads): number | null {
  const stop = nextStop(journey);
  if (!stop) return null;
  const minutes = minutesTo(stop, car, roads);
  const rounded = Math.max(1, Math.round(minutes));
  return car.etaMin !== null && minutes < car.etaMin + 1 ? Math.min(car.etaMin, rounded) : rounded;
}

/** A car that comes after this is running late. */
export const lateFrom = (expectedAt: Date): Date => plus(expectedAt, LATE_MINUTES * MINUTE);

import type { ServiceArea } from './contract/providers';
import { straightKm, type Point } from './geo';
import { driveBetween, type Roads } from './roads';
import type { Span } from './spans';
import { MINUTE } from './time';

/** Where something begins and ends. Both are null for one that has no place. */
export interface Route {
  from: Point | null;
  to: Point | null;
}

/** A lesson or a private entry in an instructor's diary. */
export interface Commitment extends Span, Route {}

const CELLS_PER_DEGREE = 100;

/** To about a kilometre, so that probing the open starts cannot find anyone's door. */
export function blurred({ lat, lon }: Point): Point {
  const round = (degrees: number): number =>
    Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  return { lat: round(lat), lon: round(lon) };
}

/** A lesson ends where it began, unless it has a drop-off. */
export function routeOf(pickup: Point | null, dropOff?: Point | null): Route {
  return { from: pickup, to: dropOff ?? pickup };
}

export function travelMinutes(from: Point, to: Point, roads: Roads): number {
  return Math.ceil(driveBetween(blurred(from), blurred(to), roads).minutes);
}

export function covers(area: ServiceArea | null, point: Point): boolean {
  return !area || straightKm(blurred(area), blurred(point)) <= area.radiusKm;
}

/** The drive that leads to a commitment. Its figures are null for one that has no place. */
export interface Approach {
  travelMin: number | null;
  leaveBy: Date | null;
  /** By how much it overruns the time since the last place. Only a private entry can cause that. */
  lateMin: number;
  /** It sets out from where the day begins, which is only a guess. */
  isFirstDrive: boolean;
}

/** A day's commitments in order, each with the drive from the last known place, at first `base`. */
export function planRun<Stop extends Commitment>(
  stops: readonly Stop[],
  base: Point,
  roads: Roads,
): (Stop & Approach)[] {
  let position = base;
  let freeFrom = -Infinity;
  return [...stops]
    .sort((a, b) => a.start - b.start)
    .map((stop) => {
      const travelMin = stop.from && travelMinutes(position, stop.from, roads);
      const isFirstDrive = position === base;
      const leaveBy = travelMin === null ? null : new Date(stop.start - travelMin * MINUTE);
      const lateMin = leaveBy ? Math.max(0, Math.ceil((freeFrom - leaveBy.getTime()) / MINUTE)) : 0;
      if (stop.to) [position, freeFrom] = [stop.to, stop.end];
      return { ...stop, travelMin, leaveBy, lateMin, isFirstDrive };
    });
}

/** Whether a stop of the run is behind the instructor. A lesson can be completed before its end. */
export function isBehind(
  { end, lesson }: { end: number | string; lesson: { status: string } | null },
  now: Date,
): boolean {
  return lesson?.status === 'completed' || new Date(end) <= now;
}

const REMINDER_LEAD = 10 * MINUTE;
const LEAST_FIRST_DRIVE_MIN = 20;

export function leaveReminderTime({ start, travelMin, isFirstDrive }: Span & Approach): Date {
  const allowedMin = Math.max(travelMin ?? 0, isFirstDrive ? LEAST_FIRST_DRIVE_MIN : 0);
  return new Date(start - allowedMin * MINUTE - REMINDER_LEAD);
}

import type { LessonStatus, RideStatus, Side, TripKind, TripStatus } from './contract/trips';
import { between, DAY, earliest, HOUR, plus } from './time';

/** `system` is dispatch, a timer or an operator. */
export type Mover = Side | 'system';

type Move<Status> = readonly [from: Status, to: Status, ...by: Mover[]];

// The first move out of each status is the way forward.
const LESSON_MOVES: Move<LessonStatus>[] = [
  ['requested', 'confirmed', 'provider'],
  ['requested', 'declined', 'provider', 'system'],
  ['requested', 'cancelled', 'customer', 'provider', 'system'],
  ['confirmed', 'en_route', 'provider'],
  ['confirmed', 'completed', 'provider'],
  ['confirmed', 'cancelled', 'customer', 'provider', 'system'],
  ['en_route', 'arrived', 'provider'],
  ['en_route', 'confirmed', 'provider', 'system'],
  ['en_route', 'cancelled', 'customer', 'provider', 'system'],
  ['arrived', 'in_progress', 'provider'],
  ['arrived', 'confirmed', 'provider', 'system'],
  ['arrived', 'cancelled', 'customer', 'provider', 'system'],
  ['in_progress', 'completed', 'provider', 'system'],
];

const RIDE_MOVES: Move<RideStatus>[] = [
  ['searching', 'accepted', 'system'],
  ['searching', 'no_driver', 'system'],
  ['searching', 'cancelled', 'customer'],
  ['accepted', 'arriving', 'provider'],
  ['accepted', 'cancelled', 'customer', 'provider', 'system'],
  ['arriving', 'arrived', 'provider'],
  ['arriving', 'cancelled', 'customer', 'provider', 'system'],
  ['arrived', 'on_trip', 'provider'],
  ['arrived', 'cancelled', 'customer', 'provider', 'system'],
  ['on_trip', 'completed', 'provider', 'system'],
  ['on_trip', 'cancelled', 'provider'],
];

const MOVES: Record<TripKind, Move<TripStatus>[]> = {
  lesson: LESSON_MOVES,
  ride: RIDE_MOVES,
};

interface Stage {
  kind: TripKind;
  status: TripStatus;
}

export function mayMove({ kind, status }: Stage, target: TripStatus, mover: Mover): boolean {
  return MOVES[kind].some(
    ([from, to, ...by]) => from === status && to === target && by.includes(mover),
  );
}

/** Whether this mover ever brings a trip of this kind to that status. */
export function everMoves(kind: TripKind, target: TripStatus, mover: Mover): boolean {
  return MOVES[kind].some(([, to, ...by]) => to === target && by.includes(mover));
}

/** The status that follows when all goes well. A finished trip has none. */
export function nextStatus({ kind, status }: Stage): TripStatus | undefined {
  return MOVES[kind].find(([from]) => from === status)?.[1];
}

const ANSWER_WITHIN = 12 * HOUR;
const ANSWER_BEFORE_START = HOUR;

/** When a lesson request made now is declined for want of an answer. */
export function requestDeadline(start: Date, now: Date): Date {
  return earliest(plus(now, ANSWER_WITHIN), plus(start, -ANSWER_BEFORE_START));
}

export const FREE_CHANGE_HOURS = 2;

/** Whether a learner may still move a lesson, or cancel it without a reason. */
export function isInTimeToChange(start: Date | string, now: Date): boolean {
  return between(now, new Date(start)) >= FREE_CHANGE_HOURS * HOUR;
}

export function cancelNeedsReason(
  { kind, status, side, start }: Stage & { side: Side; start?: Date | string },
  now: Date,
): boolean {
  if (kind === 'ride') return status === 'on_trip';
  return side === 'provider' || (start !== undefined && !isInTimeToChange(start, now));
}

export const RATING_DAYS = 7;

export function isInTimeToRate(completedAt: Date | string, now: Date): boolean {
  return between(new Date(completedAt), now) <= RATING_DAYS * DAY;
}

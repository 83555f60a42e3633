import type { TripKind } from './contract/trips';
import { between, HOUR, latest, MINUTE, plus } from './time';

/** Past a job's expected end. */
export const REMIND_AFTER = 30 * MINUTE;
export const CLOSE_AFTER = 3 * HOUR;

/** Past the end of a confirmed lesson that nobody started. */
export const RECORD_WITHIN = 24 * HOUR;

const EARLY_SET_OFF = 2 * HOUR;
const EARLY_SET_OFF_LASTS = HOUR;
const NO_SHOW_WAIT: Record<TripKind, number> = { lesson: 15 * MINUTE, ride: 5 * MINUTE };

interface JobTimes {
  startsAt: Date;
  endsAt: Date;
  underWayAt: Date | null;
  startedAt: Date | null;
}

export function lessonEnd({
  start,
  durationMin,
}: {
  start: Date | string;
  durationMin: number;
}): Date {
  return plus(new Date(start), durationMin * MINUTE);
}

/** A job keeps its length, however early or late it begins. */
export function expectedEnd({ startsAt, endsAt, underWayAt, startedAt }: JobTimes): Date {
  return plus(startedAt ?? latest(startsAt, underWayAt ?? startsAt), between(startsAt, endsAt));
}

export function isEarlyToSetOff(start: Date, now: Date): boolean {
  return between(now, start) > EARLY_SET_OFF;
}

/** When a set-off undoes itself, if it came so early that it must have been a slip. */
export function setOffLapsesAt({ startsAt, underWayAt, startedAt }: JobTimes): Date | null {
  if (!underWayAt || startedAt) return null;
  const lapsesAt = plus(underWayAt, EARLY_SET_OFF_LASTS);
  return isEarlyToSetOff(startsAt, lapsesAt) ? lapsesAt : null;
}

/** From when a waiting provider may cancel for a no-show. */
export function noShowFrom(kind: TripKind, start: Date, arrivedAt: Date): Date {
  return plus(latest(start, arrivedAt), NO_SHOW_WAIT[kind]);
}

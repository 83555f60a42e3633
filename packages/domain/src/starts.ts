import type { Point } from './geo';
import type { Roads } from './roads';
import { clip, contains, overlaps, widen, type Span } from './spans';
import { MINUTE } from './time';
import { travelMinutes, type Commitment, type Route } from './travel';

// Every zone's offset is a whole number of quarter hours, so UTC's quarters are everyone's.
export const START_STEP = 15 * MINUTE;

const NEARBY_DRIVE_MIN = 5;
const NEARBY_WAIT_MIN = 30;

/** All that decides whether one instructor can give one learner a lesson. */
export interface Diary {
  open: readonly Span[];
  commitments: readonly Commitment[];
  /** The learner's other lessons, with any instructor. */
  learnerBusy: readonly Span[];
  /** Now, plus the instructor's notice. */
  earliestStart: number;
  /** The end of the last day on which all the instructor's documents are good. */
  certifiedUntil: number;
  breakMin: number;
  roads: Roads;
}

/** The lesson that a learner is looking for. Without places, no travel is allowed for. */
export interface Wish extends Route {
  durationMin: number;
}

export type Obstacle =
  | 'off_quarter_hour'
  | 'too_soon'
  | 'documents_expire'
  | 'slot_taken'
  | 'not_open'
  | 'learner_busy'
  | 'unreachable';

export function lessonSpan(start: number, durationMin: number): Span {
  return { start, end: start + durationMin * MINUTE };
}

export function nextQuarter(instant: number): number {
  return Math.ceil(instant / START_STEP) * START_STEP;
}

/** Each commitment, with the drive and the break that must lie between it and this route. */
export function outOfReach({ commitments, breakMin, roads }: Diary, route: Route): Span[] {
  const gap = (from: Point | null, to: Point | null): number =>
    (breakMin + (from && to ? travelMinutes(from, to, roads) : 0)) * MINUTE;
  return commitments.map((other) =>
    widen(other, gap(route.to, other.from), gap(other.to, route.from)),
  );
}

/** The one judge of a start, for the list and for a booking alike. Null means that it is free. */
export function judgeStarts(diary: Diary, wish: Wish): (start: number) => Obstacle | null {
  const unreachable = outOfReach(diary, wish);
  return (start) => {
    const lesson = lessonSpan(start, wish.durationMin);
    const clashes = (span: Span): boolean => overlaps(span, lesson);
    if (start % START_STEP !== 0) return 'off_quarter_hour';
    if (start < diary.earliestStart) return 'too_soon';
    if (lesson.end > diary.certifiedUntil) return 'documents_expire';
    if (diary.commitments.some(clashes)) return 'slot_taken';
    if (!diary.open.some((slot) => contains(slot, lesson))) return 'not_open';
    if (diary.learnerBusy.some(clashes)) return 'learner_busy';
    return unreachable.some(clashes) ? 'unreachable' : null;
  };
}

/** The free starts within `window`, earliest first, worked out as they are asked for. */
export function* freeStarts(diary: Diary, wish: Wish, window: Span): Generator<number, void> {
  const obstacleAt = judgeStarts(diary, wish);
  const fitting = diary.open.map((slot) => widen(slot, 0, 1 - wish.durationMin * MINUTE));
  for (const span of clip(fitting, window)) {
    for (let start = nextQuarter(span.start); start < span.end; start += START_STEP) {
      if (!obstacleAt(start)) yield start;
    }
  }
}

/** The time just before and after each commitment that is a short drive from this route. */
export function nearbyTime({ commitments, breakMin, roads }: Diary, route: Route): Span[] {
  const wait = (from: Point | null, to: Point | null): number =>
    from && to && travelMinutes(from, to, roads) <= NEARBY_DRIVE_MIN
      ? (breakMin + NEARBY_WAIT_MIN) * MINUTE
      : 0;
  return commitments.map((other) =>
    widen(other, wait(route.to, other.from), wait(other.to, route.from)),
  );
}

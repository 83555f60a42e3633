import { isDeepStrictEqual } from 'node:util';
import type { LessonDuration } from '@dlt/domain/contract/lessons';
import { isInTimeToChange } from '@dlt/domain/lifecycle';
import { overlaps } from '@dlt/domain/spans';
import { outOfReach } from '@dlt/domain/starts';
import { BEFORE_SET_OFF } from '@dlt/domain/statuses';
import { between, MINUTE } from '@dlt/domain/time';
import { routeOf } from '@dlt/domain/travel';
import type { TripRow } from '../../db/schema/trips';
import type { Actor } from '../../http/gate';
import { found, wrongRole } from '../../http/refusal';
import { transaction, type Context, type Tx } from '../../runtime/context';
import { spanOfRow } from '../availability/rowSpans';
import { lockTripOf, updateTrip } from '../trips/queries';
import { tripView, type LessonView } from '../trips/view';
import {
  announceLesson,
  lockSides,
  placesAndNote,
  requestTime,
  requireServed,
  type LessonDetails,
  type Sides,
} from './booking';
import { readDiary } from './readDiary';
import { noLongerChangeable, refusalFor, tooLateToMove } from './refusals';

async function lockChangeableLesson(tx: Tx, actor: Actor, id: string): Promise<TripRow> {
  const trip = await lockTripOf(tx.db, actor.id, id);
  const lesson = found(trip?.kind === 'lesson' ? trip : null);
  if (lesson.customerId !== actor.id) throw wrongRole();
  if (!BEFORE_SET_OFF.includes(lesson.status)) throw noLongerChangeable();
  return lesson;
}

function detailsOf({ startsAt, endsAt, pickup, destination, note }: TripRow): LessonDetails {
  const durationMin = (between(startsAt, endsAt) / MINUTE) as LessonDuration;
  return { start: startsAt, durationMin, pickup: found(pickup), dropOff: destination, note };
}

/** The time is already the learner's, so only the service area and the travel gaps can object. */
async function requireReachable(
  tx: Tx,
  sides: Sides,
  lesson: TripRow,
  details: LessonDetails,
): Promise<void> {
  requireServed(tx, sides, details);
  const span = spanOfRow(lesson);
  const diary = await readDiary(tx, sides.instructor, span, sides.learner);
  const blocked = outOfReach(diary, routeOf(details.pickup, details.dropOff));
  if (blocked.some((other) => overlaps(other, span))) {
    throw refusalFor('unreachable', sides.instructor);
  }
}

/** A new time is priced and requested anew. New places or a new note leave both as they were. */
export function changeLesson(
  ctx: Context,
  actor: Actor,
  id: string,
  changes: Partial<LessonDetails>,
): Promise<LessonView> {
  return transaction(ctx, async (tx) => {
    const before = await lockChangeableLesson(tx, actor, id);
    const booked = detailsOf(before);
    const wanted = { ...booked, ...changes };
    const differs = (...fields: (keyof LessonDetails)[]): boolean =>
      fields.some((field) => !isDeepStrictEqual(wanted[field] || null, booked[field]));

    const [isMoved, isRerouted] = [differs('start', 'durationMin'), differs('pickup', 'dropOff')];
    if (!isMoved && !isRerouted && !differs('note')) return tripView<LessonView>(tx, actor, before);
    if (isMoved && !isInTimeToChange(before.startsAt, tx.clock.now())) throw tooLateToMove();

    const sides = await lockSides(tx, actor, found(before.providerId), before);
    if (isRerouted && !isMoved) await requireReachable(tx, sides, before, wanted);
    const after = await updateTrip(tx.db, id, {
      ...(isMoved && (await requestTime(tx, sides, wanted))),
      ...placesAndNote(wanted),
    });
    return announceLesson(tx, actor, isMoved ? 'moved' : 'changed', { before, after });
  });
}

import { randomUUID } from 'node:crypto';
import { dateAt } from '@dlt/domain/calendar';
import type { lessonEndpoints } from '@dlt/domain/contract/lessons';
import { priceList } from '@dlt/domain/lessonPrices';
import { requestDeadline } from '@dlt/domain/lifecycle';
import { judgeStarts, lessonSpan } from '@dlt/domain/starts';
import { routeOf } from '@dlt/domain/travel';
import type { z } from 'zod';
import { lockUser } from '../../db/locks';
import type { TripRow } from '../../db/schema/trips';
import type { Actor } from '../../http/gate';
import { formatsOf } from '../../region/formats';
import { transaction, type Context, type Tx } from '../../runtime/context';
import { columnsOf } from '../availability/rowSpans';
import { lockDiary } from '../availability/slotQueries';
import { notify } from '../notifications/notify';
import { requireWithinRegion } from '../places/withinRegion';
import { announceMove } from '../trips/announce';
import { newPickupCode } from '../trips/pickupCode';
import { insertTrip } from '../trips/queries';
import type { TripMove } from '../trips/tripReaction';
import { tripView, type LessonView } from '../trips/view';
import { selectUnfinishedLessons } from './diaryQueries';
import type { InstructorRow } from './instructorQueries';
import { lessonNotice, type LessonNews } from './notices';
import { listedInstructor, readDiary, serves, type Learner } from './readDiary';
import {
  outsideServiceArea,
  ownLesson,
  priceChanged,
  refusalFor,
  tooManyUnanswered,
} from './refusals';

type Booking = z.output<typeof lessonEndpoints.bookLesson.body>;
export type LessonDetails = Omit<Booking, 'instructorId'>;

const MAX_UNANSWERED = 10;

export interface Sides {
  instructor: InstructorRow;
  learner: Learner;
}

/** Locks the learner and the instructor's diary, so that what is then judged still holds at commit. */
export async function lockSides(
  tx: Tx,
  actor: Actor,
  instructorId: string,
  changing?: TripRow,
): Promise<Sides> {
  await lockUser(tx.db, actor.id);
  await lockDiary(tx.db, instructorId);
  return {
    instructor: await listedInstructor(tx, instructorId),
    learner: { lessons: await selectUnfinishedLessons(tx.db, actor.id), changing },
  };
}

export function requireServed(tx: Tx, { instructor }: Sides, details: LessonDetails): void {
  for (const field of ['pickup', 'dropOff'] as const) {
    const place = details[field];
    if (!place) continue;
    requireWithinRegion(tx.region, place, field);
    if (!serves(tx, instructor, place)) throw outsideServiceArea(field);
  }
}

function agreedPrice({ region }: Tx, instructor: InstructorRow, details: LessonDetails): number {
  const { start, durationMin, expectedPrice } = details;
  const date = dateAt(start, region.timeZone);
  const priceAt = priceList(instructor, durationMin, { from: date, to: date }, region.timeZone);
  const price = priceAt(start.getTime());
  if (price !== (expectedPrice ?? price)) throw priceChanged(price, formatsOf(region));
  return price;
}

type Request = Pick<
  TripRow,
  'status' | 'startsAt' | 'endsAt' | 'slotId' | 'quote' | 'requestedAt' | 'dueAt'
>;

/** Judges and prices a time, for a new lesson or a moved one, and gives the columns that ask for it. */
export async function requestTime(tx: Tx, sides: Sides, details: LessonDetails): Promise<Request> {
  const { instructor, learner } = sides;
  const { start, durationMin, pickup, dropOff } = details;
  requireServed(tx, sides, details);

  const span = lessonSpan(start.getTime(), durationMin);
  const diary = await readDiary(tx, instructor, span, learner);
  const obstacle = judgeStarts(diary, { ...routeOf(pickup, dropOff), durationMin })(span.start);
  if (obstacle) throw refusalFor(obstacle, instructor);

  const unanswered = learner.lessons.filter(
    ({ id, status }) => status === 'requested' && id !== learner.changing?.id,
  );
  if (unanswered.length >= MAX_UNANSWERED) throw tooManyUnanswered(MAX_UNANSWERED);

  const now = tx.clock.now();
  return {
    ...columnsOf(span),
    status: 'requested',
    slotId: randomUUID(),
    quote: agreedPrice(tx, instructor, details),
    requestedAt: now,
    dueAt: requestDeadline(start, now),
  };
}

export function placesAndNote(
  details: LessonDetails,
): Pick<TripRow, 'pickup' | 'destination' | 'note'> {
  const { pickup, dropOff, note } = details;
  return { pickup, destination: dropOff ?? null, note: note || null };
}

/** Takes the lesson's slot, tells the instructor, and answers the learner. */
export async function announceLesson(
  tx: Tx,
  actor: Actor,
  news: LessonNews,
  move: TripMove,
): Promise<LessonView> {
  await announceMove(tx, move);
  const lesson = await tripView<LessonView>(tx, actor, move.after);
  await notify(tx, lesson.instructorId, lessonNotice(news, lesson, formatsOf(tx.region)));
  return lesson;
}

export function bookLesson(
  ctx: Context,
  actor: Actor,
  { instructorId, ...details }: Booking,
): Promise<LessonView> {
  if (instructorId === actor.id) throw ownLesson();
  return transaction(ctx, async (tx) => {
    const sides = await lockSides(tx, actor, instructorId);
    const after = await insertTrip(tx.db, {
      kind: 'lesson',
      ...(await requestTime(tx, sides, details)),
      ...placesAndNote(details),
      customerId: actor.id,
      providerId: instructorId,
      pickupCode: await newPickupCode(tx.db, actor.id),
    });
    return announceLesson(tx, actor, 'requested', { before: null, after });
  });
}

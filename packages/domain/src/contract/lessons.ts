import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { lesson } from './trips';
import { amount, byId, id, instant, note, place } from './values';

export const LESSON_DURATIONS = [60, 90, 120] as const;
export type LessonDuration = (typeof LESSON_DURATIONS)[number];

const lessonDetails = z.object({
  start: instant,
  durationMin: z.literal(LESSON_DURATIONS),
  pickup: place,
  dropOff: place.nullish(),
  note: note.nullish(),
  /** The price that the learner was shown. Any other is refused with `price_changed`. */
  expectedPrice: amount.optional(),
});

export const lessonEndpoints = {
  bookLesson: {
    method: 'POST',
    path: '/lessons',
    access: 'user',
    status: 201,
    summary: 'Request a lesson',
    body: lessonDetails.extend({ instructorId: id }),
    reply: lesson,
  },
  changeLesson: {
    method: 'PATCH',
    path: '/lessons/:id',
    access: 'user',
    summary: 'Move a lesson, or change its places or note',
    params: byId,
    body: lessonDetails.partial(),
    reply: lesson,
  },
} as const satisfies Endpoints;

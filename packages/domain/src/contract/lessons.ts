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
  getCalendarFeed: {
    method: 'GET',
    path: '/me/calendar-feed',
    access: 'user',
    summary: 'When my calendar feed was made, if I have one',
    reply: z.object({ createdAt: instant.nullable() }),
  },
  // Not a POST, whose answer an Idempotency-Key would store with the secret in it.
  renewCalendarFeed: {
    method: 'PUT',
    path: '/me/calendar-feed',
    access: 'user',
    summary: 'Make a new feed address, shown this once. Any earlier one stops working.',
    reply: z.object({ createdAt: instant, path: z.string() }),
  },
  revokeCalendarFeed: {
    method: 'DELETE',
    path: '/me/calendar-feed',
    access: 'user',
    summary: 'Switch my calendar feed off',
  },
  readCalendarFeed: {
    method: 'GET',
    path: '/calendar/:secret/lessons.ics',
    access: 'public',
    summary: "One person's lessons as iCalendar, for whoever holds the address",
    params: z.object({ secret: z.string().max(100) }),
    produces: 'text/calendar; charset=utf-8',
  },
} as const satisfies Endpoints;

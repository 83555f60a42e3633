import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { byId, id, instant, listOf, localDate, paging, place } from './values';
import { lesson } from './trips';

const span = z.object({ start: instant, end: instant });
const slot = span.extend({ id, instructorId: id, booked: z.boolean() });

const timeOfDay = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);
const weeklyHours = z.object({
  hours: z
    .array(z.object({ weekday: z.int().min(1).max(7), from: timeOfDay, to: timeOfDay }))
    .max(70),
});

/** A lesson or a private entry, with the drive that leads to it. */
const runStop = span.extend({
  id,
  lesson: lesson.nullable(),
  title: z.string().nullable(),
  place: place.nullable(),
  travelMin: z.int().nullable(),
  leaveBy: instant.nullable(),
});
export type RunStop = z.input<typeof runStop>;

export const availabilityEndpoints = {
  listSlots: {
    method: 'GET',
    path: '/me/slots',
    access: 'instructor',
    summary: 'My open and booked time',
    query: paging.extend({ from: localDate.optional(), to: localDate.optional() }),
    reply: listOf(slot),
  },
  addSlot: {
    method: 'POST',
    path: '/me/slots',
    access: 'instructor',
    status: 201,
    summary: 'Add open time; 409 on an overlap',
    body: span,
    reply: slot,
  },
  removeSlot: {
    method: 'DELETE',
    path: '/me/slots/:id',
    access: 'instructor',
    summary: 'Remove an open slot',
    params: byId,
  },
  removeTime: {
    method: 'DELETE',
    path: '/me/slots',
    access: 'instructor',
    summary: 'Remove the open time in a range',
    query: span,
  },
  getWeeklyHours: {
    method: 'GET',
    path: '/me/weekly-hours',
    access: 'instructor',
    summary: 'My weekly hours',
    reply: weeklyHours,
  },
  setWeeklyHours: {
    method: 'PUT',
    path: '/me/weekly-hours',
    access: 'instructor',
    summary: 'Set my weekly hours, Monday being 1',
    body: weeklyHours,
    reply: weeklyHours,
  },
  getRun: {
    method: 'GET',
    path: '/me/run',
    access: 'instructor',
    summary: "A day's lessons and entries in order; today's by default",
    query: z.object({ date: localDate.optional() }),
    reply: listOf(runStop),
  },
} as const satisfies Endpoints;

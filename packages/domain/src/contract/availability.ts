import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { problem } from './problems';
import { lesson } from './trips';
import {
  byId,
  id,
  instant,
  listOf,
  localDate,
  paging,
  place,
  queryPoint,
  requiredText,
  typedText,
} from './values';

const endsTooEarly = problem({
  en: 'The end must come after the start.',
  es: 'El final debe ser posterior al inicio.',
});
const endsAfterStart = z.refine<{ start: Date; end: Date }>(({ start, end }) => start < end, {
  path: ['end'],
  ...endsTooEarly,
});

const span = z.object({ start: instant, end: instant });
const slot = span.extend({ id, instructorId: id, booked: z.boolean() });

const timeOfDay = z
  .string()
  .refine(
    (time) => /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/.test(time),
    problem({
      en: 'Enter a time as HH:MM, such as 09:00.',
      es: 'Escribe la hora como HH:MM, por ejemplo 09:00.',
    }),
  )
  .describe('HH:MM, from 00:00 to 24:00');
export const dailyHours = z
  .object({ from: timeOfDay, to: timeOfDay })
  .refine(({ from, to }) => from < to, { path: ['to'], ...endsTooEarly });

const weeklyHours = z.object({
  hours: z.array(dailyHours.safeExtend({ weekday: z.int().min(1).max(7) })).max(70),
});

const dates = z.object({ from: localDate, to: localDate });
export const daysOffForm = dates
  .extend({ title: typedText(80).nullish() })
  .refine(({ from, to }) => from <= to, { path: ['to'], ...endsTooEarly });
const daysOff = dates.extend({ id, title: z.string().nullable() });
export type DaysOff = z.input<typeof daysOff>;

export const privateEntryForm = span
  .extend({ title: requiredText(80), place: place.nullish() })
  .check(endsAfterStart);
export const weeksRunning = z.int().min(1).max(52).default(1);
const privateEntry = span.extend({ id, title: z.string(), place: place.nullable() });

/** A lesson or a private entry, with the drive that leads to it. */
const runStop = span.extend({
  id,
  lesson: lesson.nullable(),
  title: z.string().nullable(),
  place: place.nullable(),
  travelMin: z.int().nullable(),
  leaveBy: instant.nullable(),
  lateMin: z.int(),
});
export type RunStop = z.input<typeof runStop>;

const diaryWeek = z.object({
  monday: z.iso.date(),
  open: z.array(span),
  stops: z.array(runStop),
  daysOff: z.array(daysOff),
  /** Unanswered requests for any week, the most urgent first. */
  requests: z.array(lesson),
  hasWeeklyHours: z.boolean(),
});
export type DiaryWeek = z.input<typeof diaryWeek>;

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
    body: span.check(endsAfterStart),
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
    summary: 'Remove the open time in a range; 409 if a lesson is booked in it',
    query: span.check(endsAfterStart),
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
  listDaysOff: {
    method: 'GET',
    path: '/me/days-off',
    access: 'instructor',
    summary: 'My days off and holidays that are not yet over',
    reply: listOf(daysOff),
  },
  addDaysOff: {
    method: 'POST',
    path: '/me/days-off',
    access: 'instructor',
    status: 201,
    summary: 'Close whole days, both dates included; 409 if a lesson is booked on one',
    body: daysOffForm,
    reply: daysOff,
  },
  removeDaysOff: {
    method: 'DELETE',
    path: '/me/days-off/:id',
    access: 'instructor',
    summary: 'Undo days off, which opens their hours again',
    params: byId,
  },
  addPrivateEntry: {
    method: 'POST',
    path: '/me/private-entries',
    access: 'instructor',
    status: 201,
    summary: 'Block time for something booked elsewhere, for so many `weeks` running',
    body: privateEntryForm.safeExtend({ weeks: weeksRunning }),
    reply: privateEntry,
  },
  replacePrivateEntry: {
    method: 'PUT',
    path: '/me/private-entries/:id',
    access: 'instructor',
    summary: 'Change a private entry',
    params: byId,
    body: privateEntryForm,
    reply: privateEntry,
  },
  removePrivateEntry: {
    method: 'DELETE',
    path: '/me/private-entries/:id',
    access: 'instructor',
    summary: 'Remove a private entry; `onwards` takes its repeats in later weeks too',
    params: byId,
    query: z.object({ extent: z.enum(['once', 'onwards']).default('once') }),
  },
  getDiary: {
    method: 'GET',
    path: '/me/diary',
    access: 'instructor',
    summary: 'All that is in the week of a date; this week by default',
    query: z.object({ date: localDate.optional() }),
    reply: diaryWeek,
  },
  getRun: {
    method: 'GET',
    path: '/me/run',
    access: 'instructor',
    summary:
      "A day's lessons and entries in order; today's by default. A position times the next drive.",
    query: queryPoint.partial().extend({ date: localDate.optional() }),
    reply: listOf(runStop),
  },
} as const satisfies Endpoints;

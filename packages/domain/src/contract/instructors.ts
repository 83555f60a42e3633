import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { LESSON_DURATIONS } from './lessons';
import { providerCard } from './trips';
import {
  amount,
  byId,
  id,
  instant,
  listOf,
  localDate,
  paging,
  queryNumber,
  queryPoint,
} from './values';
import { TRANSMISSIONS, vehicle } from './vehicles';

export const INSTRUCTOR_SORTS = ['soonest', 'price', 'rating'] as const;

const instructor = providerCard.extend({
  transmission: z.enum(TRANSMISSIONS),
  hourlyPrice: amount,
  peakHourlyPrice: amount.nullable(),
  // The plate is for those who have booked.
  vehicle: vehicle.pick({ make: true, model: true, colour: true }),
  nextStart: instant.nullable(),
});
export type Instructor = z.input<typeof instructor>;

const instructorPage = instructor.extend({
  vehiclePhotoUrl: z.string().nullable(),
  noticeHours: z.int(),
  checks: z.array(
    z.object({
      document: z.enum(['certificate', 'licence', 'insurance']),
      validThrough: localDate,
    }),
  ),
  recentRatings: z.array(
    z.object({ id, stars: z.int(), comment: z.string().nullable(), date: localDate }),
  ),
});
export type InstructorPage = z.input<typeof instructorPage>;

const lessonStart = z.object({
  start: instant,
  priceCash: amount,
  /** The instructor has a lesson close by, just before or after. */
  nearby: z.boolean(),
});
export type LessonStart = z.input<typeof lessonStart>;

const pickupQuery = queryPoint.partial();

export const instructorEndpoints = {
  listInstructors: {
    method: 'GET',
    path: '/instructors',
    access: 'user',
    summary: 'Certified instructors who cover a pickup',
    query: pickupQuery.extend({
      ...paging.shape,
      transmission: z.enum(TRANSMISSIONS).optional(),
      maxPrice: queryNumber.min(0).optional(),
      /** Only those with a free start on this day. */
      date: localDate.optional(),
      sort: z.enum(INSTRUCTOR_SORTS).default('soonest'),
    }),
    reply: listOf(instructor),
  },
  getInstructor: {
    method: 'GET',
    path: '/instructors/:id',
    access: 'user',
    summary: "An instructor's car, checks and recent ratings",
    params: byId,
    query: pickupQuery,
    reply: instructorPage,
  },
  listStarts: {
    method: 'GET',
    path: '/instructors/:id/starts',
    access: 'user',
    summary: 'The starts that can be booked, both dates included',
    params: byId,
    query: pickupQuery.extend({
      from: localDate,
      to: localDate,
      durationMin: queryNumber.pipe(z.literal(LESSON_DURATIONS)).default(60),
      dropOffLat: pickupQuery.shape.lat,
      dropOffLon: pickupQuery.shape.lon,
      /** A lesson of mine that is being moved, whose time counts as open. */
      moving: id.optional(),
    }),
    // `covered` is false, and the list empty, for a pickup outside the service area.
    reply: listOf(lessonStart).extend({ covered: z.boolean() }),
  },
} as const satisfies Endpoints;

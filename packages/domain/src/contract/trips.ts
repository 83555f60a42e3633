import { z } from 'zod';
import type { Endpoints } from './endpoint';
import {
  amount,
  byId,
  id,
  instant,
  listOf,
  localDate,
  note,
  paging,
  place,
  typedText,
} from './values';
import { CAR_CLASSES, CUSTOM_TYPES, vehicle } from './vehicles';

export const tripKind = z.enum(['lesson', 'ride']);

export const LESSON_STATUSES = [
  'requested',
  'confirmed',
  'en_route',
  'arrived',
  'in_progress',
  'completed',
  'cancelled',
  'declined',
] as const;
export const RIDE_STATUSES = [
  'searching',
  'accepted',
  'arriving',
  'arrived',
  'on_trip',
  'completed',
  'cancelled',
  'no_driver',
] as const;
export type LessonStatus = (typeof LESSON_STATUSES)[number];
export type RideStatus = (typeof RIDE_STATUSES)[number];

export const tripStatus = z.enum([...LESSON_STATUSES, ...RIDE_STATUSES]);
export type TripStatus = z.output<typeof tripStatus>;

/** Why a trip ended, where it was not simply one side's choice. */
export const END_CAUSES = [
  'no_show',
  'unanswered',
  'not_held',
  'overdue',
  'operator',
  'account_deleted',
  'verification_withdrawn',
] as const;
export type EndCause = (typeof END_CAUSES)[number];

/** A provider as verified, which is all that customers ever see of one. */
export const providerCard = z.object({
  id,
  name: z.string(),
  photoUrl: z.string().nullable(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  /** Instructors only. */
  certifiedUntil: localDate.nullable(),
  vehicle,
});

/** Shown only between the two sides of an accepted, unfinished booking. */
const phoneWhileBooked = z.string().nullable();

export const ratingForm = z.object({ stars: z.int().min(1).max(5), comment: note.nullish() });

// People and places are null on a trip whose other side has deleted their account.
const anyTrip = z.object({
  id,
  /** The caller's side of this trip. */
  side: z.enum(['customer', 'provider']),
  customerId: id.nullable(),
  customer: z.object({ name: z.string(), phone: phoneWhileBooked }).nullable(),
  provider: providerCard.extend({ phone: phoneWhileBooked }).nullable(),
  pickup: place.nullable(),
  note: z.string().nullable(),
  requestedAt: instant,
  /** When a lesson request or a ride's search runs out. */
  expiresAt: instant.nullable(),
  arrivedAt: instant.nullable(),
  startedAt: instant.nullable(),
  completedAt: instant.nullable(),
  cashReceived: amount.nullable(),
  cancelledBy: id.nullable(),
  cancelReason: z.string().nullable(),
  endCause: z.enum(END_CAUSES).nullable(),
  pickupCheck: z.enum(['none', 'required', 'locked', 'passed']),
  /** Sent to the customer alone. */
  pickupCode: z.string().optional(),
  /** Whether the customer lets the provider see them until pickup. */
  customerVisible: z.boolean(),
  rating: ratingForm.nullable(),
});

export const lesson = anyTrip.extend({
  kind: z.literal('lesson'),
  status: z.enum(LESSON_STATUSES),
  instructorId: id.nullable(),
  slotId: id.nullable(),
  start: instant,
  durationMin: z.int(),
  dropOff: place.nullable(),
  priceCash: amount,
});

export const ride = anyTrip.extend({
  kind: z.literal('ride'),
  status: z.enum(RIDE_STATUSES),
  driverId: id.nullable(),
  destination: place.nullable(),
  carClass: z.enum(CAR_CLASSES),
  customType: z.enum(CUSTOM_TYPES).nullable(),
  customRequest: z.string().nullable(),
  fareEstimate: amount,
  fareCash: amount.nullable(),
});

export const trip = z.discriminatedUnion('kind', [lesson, ride]);
export type Lesson = z.input<typeof lesson>;
export type Ride = z.input<typeof ride>;
export type Trip = Lesson | Ride;
export type TripKind = Trip['kind'];
export type Side = Trip['side'];

/** As a reason for cancelling, it is checked against the waiting time. */
export const NO_SHOW = 'no_show' satisfies EndCause;

export const PICKUP_CODE_DIGITS = 4;

const statusChange = z.object({
  status: tripStatus,
  reason: note.optional(),
  fareCash: amount.optional(),
  cashReceived: amount.optional(),
  pickupCode: typedText(10).optional(),
  expectedTime: z
    .object({ start: instant, durationMin: z.int() })
    .optional()
    .describe("The lesson's time as it was shown; 409 if the learner has moved it since"),
});
export type StatusChange = z.input<typeof statusChange>;

export const tripUnderWay = z.object({
  id,
  kind: tripKind,
  status: tripStatus,
  customerName: z.string().nullable(),
  providerName: z.string().nullable(),
  expectedEnd: instant,
  overdue: z.boolean(),
});

export const tripEndpoints = {
  listTrips: {
    method: 'GET',
    path: '/trips',
    access: 'user',
    summary: 'My lessons and rides: upcoming soonest first, past latest first',
    query: paging.extend({
      when: z.enum(['upcoming', 'past']).default('upcoming'),
      side: anyTrip.shape.side.optional(),
    }),
    reply: listOf(trip),
  },
  getTrip: {
    method: 'GET',
    path: '/trips/:id',
    access: 'user',
    summary: 'One of my trips',
    params: byId,
    reply: trip,
  },
  changeStatus: {
    method: 'POST',
    path: '/trips/:id/status',
    access: 'user',
    summary: 'Move a trip to another status. The reason `no_show` cancels for a no-show.',
    params: byId,
    body: statusChange,
    reply: trip,
  },
  confirmPickup: {
    method: 'POST',
    path: '/trips/:id/confirm-pickup',
    access: 'user',
    summary: 'As the customer, let the trip start without the pickup code',
    params: byId,
    reply: trip,
  },
  rateTrip: {
    method: 'POST',
    path: '/trips/:id/rating',
    access: 'user',
    status: 201,
    summary: 'Rate a completed trip, once, within 7 days',
    params: byId,
    body: ratingForm,
    reply: ratingForm.extend({ id, tripId: id, fromId: id.nullable(), toId: id.nullable() }),
  },
  listTripsUnderWay: {
    method: 'GET',
    path: '/operator/trips',
    access: 'operator',
    summary: 'Trips under way, overdue first',
    query: paging,
    reply: listOf(tripUnderWay),
  },
  closeTrip: {
    method: 'POST',
    path: '/operator/trips/:id/close',
    access: 'operator',
    summary: 'Close a trip: completed if it had started, else cancelled',
    params: byId,
    body: z.object({ reason: note.min(1) }),
  },
} as const satisfies Endpoints;

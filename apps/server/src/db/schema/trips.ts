import type { EndCause, TripKind, TripStatus } from '@dlt/domain/contract/trips';
import type { CarClass, CustomType, Vehicle } from '@dlt/domain/contract/vehicles';
import type { OfferStatus } from '@dlt/domain/dispatch';
import { ACTIVE, UNDER_WAY, UNFINISHED } from '@dlt/domain/statuses';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { namingUser } from './accounts';
import { instant, isOneOf, money, ownId, place } from './columns';
import { ofProvider } from './providers';

/** Lessons and rides share one table, so that a provider can have only one job of either kind. */
export const trips = pgTable(
  'trips',
  {
    id: ownId(),
    kind: text().$type<TripKind>().notNull(),
    status: text().$type<TripStatus>().notNull(),
    /** When the present status runs out. Only a finished trip has none. */
    dueAt: instant(),
    /** When a searching ride next looks for a driver. */
    dispatchAt: instant(),
    /** Set while the job is under way. */
    expectedEndAt: instant(),
    overdueReminderAt: instant(),
    customerId: namingUser(),
    providerId: namingUser(),
    /** The car as it was, which later renewals leave alone. */
    vehicle: jsonb().$type<Vehicle>(),

    /** A lesson's booked time; a ride's request and its estimated end. */
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    pickup: place(),
    /** A ride's destination, or a lesson's drop-off. */
    destination: place(),
    note: text(),
    slotId: uuid(),
    carClass: text().$type<CarClass>(),
    customType: text().$type<CustomType>(),
    customRequest: text(),

    /** A lesson's price, or a ride's estimate. */
    quote: money().notNull(),
    /** Set at completion: the price, or the driver's fare. */
    cashDue: money(),
    cashReceived: money(),

    pickupCode: text(),
    wrongPickupCodes: integer().notNull().default(0),
    pickupConfirmed: boolean().notNull().default(false),
    customerVisible: boolean().notNull().default(false),

    requestedAt: instant().notNull(),
    /** When the provider set off. No position from before it is ever shown. */
    underWayAt: instant(),
    arrivedAt: instant(),
    startedAt: instant(),
    completedAt: instant(),
    cancelledBy: namingUser(),
    cancelReason: text(),
    endCause: text().$type<EndCause>(),
  },
  (table) => [
    index().on(table.customerId, table.startsAt, table.id),
    index().on(table.providerId, table.startsAt, table.id),
    // These two find what is upcoming without passing over a long history.
    index('unfinished_trips_of_customer')
      .on(table.customerId, table.startsAt, table.id)
      .where(isOneOf(table.status, UNFINISHED)),
    index('unfinished_trips_of_provider')
      .on(table.providerId, table.startsAt, table.id)
      .where(isOneOf(table.status, UNFINISHED)),
    index('active_trips_of_customer').on(table.customerId).where(isOneOf(table.status, ACTIVE)),
    index().on(table.dueAt),
    index().on(table.dispatchAt),
    index().on(table.expectedEndAt, table.id),
    index().on(table.overdueReminderAt),
    index().on(table.cancelledBy),
    uniqueIndex('one_job_per_provider')
      .on(table.providerId)
      .where(isOneOf(table.status, UNDER_WAY)),
    uniqueIndex('one_ride_per_customer')
      .on(table.customerId)
      .where(sql`${table.kind} = 'ride' and ${isOneOf(table.status, ACTIVE)}`),
  ],
);

export type TripRow = typeof trips.$inferSelect;

export const offers = pgTable(
  'offers',
  {
    id: ownId(),
    rideId: uuid()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    driverId: ofProvider(),
    status: text().$type<OfferStatus>().notNull(),
    pickupKm: doublePrecision().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index().on(table.rideId),
    index().on(table.driverId),
    index().on(table.expiresAt),
    uniqueIndex('one_live_offer_per_ride')
      .on(table.rideId)
      .where(isOneOf(table.status, ['live'])),
    uniqueIndex('one_live_offer_per_driver')
      .on(table.driverId)
      .where(isOneOf(table.status, ['live'])),
  ],
);

export type OfferRow = typeof offers.$inferSelect;

export const ratings = pgTable(
  'ratings',
  {
    id: ownId(),
    tripId: uuid()
      .notNull()
      .unique('one_rating_per_trip')
      .references(() => trips.id, { onDelete: 'cascade' }),
    fromId: namingUser(),
    toId: namingUser(),
    stars: integer().notNull(),
    comment: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.toId, table.createdAt), index().on(table.fromId)],
);

export type RatingRow = typeof ratings.$inferSelect;

import type { EndCause, TripKind, TripStatus } from '@dlt/domain/contract/trips';
import type { CarClass, CustomType, Vehicle } from '@dlt/domain/contract/vehicles';
import { ACTIVE, UNDER_WAY } from '@dlt/domain/statuses';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { namingUser } from './accounts';
import { instant, isOneOf, money, ownId, place } from './columns';

/** Lessons and rides share one table, so that a provider can have only one job of either kind. */
export const trips = pgTable(
  'trips',
  {
    id: ownId(),
    kind: text().$type<TripKind>().notNull(),
    status: text().$type<TripStatus>().notNull(),
    /** When the present status runs out. Only a finished trip has none. */
    dueAt: instant(),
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
    index().on(table.dueAt),
    uniqueIndex('one_job_per_provider')
      .on(table.providerId)
      .where(isOneOf(table.status, UNDER_WAY)),
    uniqueIndex('one_ride_per_customer')
      .on(table.customerId)
      .where(sql`${table.kind} = 'ride' and ${isOneOf(table.status, ACTIVE)}`),
  ],
);

export type TripRow = typeof trips.$inferSelect;

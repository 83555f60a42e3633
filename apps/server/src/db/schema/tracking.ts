import type { Point } from '@dlt/domain/geo';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  real,
  uuid,
} from 'drizzle-orm/pg-core';
import { ofUser } from './accounts';
import { instant } from './columns';
import { trips } from './trips';

/** Each person's newest accepted ping. It has no other index, so that a ping updates it in place. */
export const positions = pgTable('positions', {
  userId: ofUser().primaryKey(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  heading: doublePrecision(),
  at: instant().notNull(),
  receivedAt: instant().notNull(),
  /** The trips whose other side could see this person when the ping came. No other may show it. */
  tripIds: uuid().array().notNull().default([]),
  paceKmh: real().notNull().default(0),
  etaMin: integer(),
  /** A later fix that was ignored as a jump, kept in case the next one bears it out. */
  jump: jsonb().$type<Point & { at: number }>(),
  /** Goes up with each write, so that two processes cannot overwrite each other unseen. */
  version: integer().notNull().default(0),
});

export type PositionRow = typeof positions.$inferSelect;

/** A customer's wait for a car, with what they have yet to be told about it. */
export const waits = pgTable(
  'waits',
  {
    tripId: uuid()
      .primaryKey()
      .references(() => trips.id, { onDelete: 'cascade' }),
    toldNear: boolean().notNull().default(false),
    /** A car that comes after this is late. Null once the customer has been told so. */
    lateAt: instant(),
  },
  (table) => [index().on(table.lateAt)],
);

export type WaitRow = typeof waits.$inferSelect;

import { doublePrecision, pgTable } from 'drizzle-orm/pg-core';
import { ofUser } from './accounts';
import { instant } from './columns';

/** Each person's newest accepted ping. It has no other index, so that a ping updates it in place. */
export const positions = pgTable('positions', {
  userId: ofUser().primaryKey(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  heading: doublePrecision(),
  at: instant().notNull(),
  receivedAt: instant().notNull(),
});

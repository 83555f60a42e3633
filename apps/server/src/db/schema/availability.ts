import type { Exception, WeeklyWindow } from '@dlt/domain/openTime';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ofUser } from './accounts';
import { instant, ownId, place } from './columns';
import { ofProvider } from './providers';
import { trips } from './trips';

const diarySpan = () => ({
  id: ownId(),
  instructorId: ofProvider(),
  startsAt: instant().notNull(),
  endsAt: instant().notNull(),
});

export const weeklyHours = pgTable(
  'weekly_hours',
  {
    instructorId: ofProvider().primaryKey(),
    hours: jsonb().$type<WeeklyWindow[]>().notNull(),
    /** The midnight at which one more day is opened. */
    rollAt: instant(),
  },
  (table) => [index().on(table.rollAt)],
);

export const diaryExceptions = pgTable(
  'diary_exceptions',
  {
    ...diarySpan(),
    /** Where two overlap, the later one wins. */
    sequence: integer().notNull(),
    kind: text().$type<Exception['kind']>().notNull(),
    title: text(),
  },
  (table) => [index().on(table.instructorId, table.endsAt)],
);

export const privateEntries = pgTable(
  'private_entries',
  { ...diarySpan(), title: text().notNull(), place: place() },
  (table) => [index().on(table.instructorId, table.endsAt, table.startsAt)],
);

/** A booked slot belongs to a lesson. The open ones are derived from the three tables above. */
export const slots = pgTable('slots', { ...diarySpan(), booked: boolean().notNull() }, (table) => [
  index().on(table.instructorId, table.endsAt, table.startsAt),
  index('open_slots')
    .on(table.instructorId, table.endsAt, table.startsAt)
    .where(sql`not ${table.booked}`),
]);

export const leaveReminders = pgTable(
  'leave_reminders',
  {
    tripId: uuid()
      .primaryKey()
      .references(() => trips.id, { onDelete: 'cascade' }),
    /** Null once it has been sent. */
    remindAt: instant(),
  },
  (table) => [index().on(table.remindAt)],
);

export const calendarFeeds = pgTable('calendar_feeds', {
  userId: ofUser().primaryKey(),
  secretHash: text().notNull().unique('calendar_feeds_secret_hash_unique'),
  createdAt: instant().notNull(),
});

export type SlotRow = typeof slots.$inferSelect;
export type ExceptionRow = typeof diaryExceptions.$inferSelect;
export type EntryRow = typeof privateEntries.$inferSelect;

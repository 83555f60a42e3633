import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ofUser } from './accounts';
import { instant, ownId } from './columns';

export const notifications = pgTable(
  'notifications',
  {
    id: ownId(),
    serial: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
    userId: ofUser(),
    type: text().notNull(),
    tripId: uuid(),
    /** The other person whom the text names or quotes, so that their deletion can find it. */
    aboutUserId: uuid(),
    title: text().notNull(),
    body: text().notNull(),
    link: text(),
    sentAt: instant().notNull(),
    read: boolean().notNull().default(false),
    silent: boolean().notNull(),
    /** Set until the gateway has taken it, or the retries have run out. */
    retryAt: instant(),
    retries: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.userId, table.serial),
    index('unread_notifications')
      .on(table.userId)
      .where(sql`not ${table.read}`),
    index().on(table.aboutUserId),
    index().on(table.tripId),
    index().on(table.retryAt),
  ],
);

export type NotificationRow = typeof notifications.$inferSelect;

import type { NotificationTopic } from '@dlt/domain/contract/accounts';
import type { Language } from '@dlt/domain/language';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, ownId } from './columns';

/** Someone who has signed in. Their profile follows under the same id. */
export const accounts = pgTable(
  'accounts',
  {
    id: ownId(),
    authId: text().notNull().unique('accounts_auth_id_unique'),
    operator: boolean().notNull().default(false),
  },
  (table) => [
    index('operators')
      .on(table.id)
      .where(sql`${table.operator}`),
  ],
);

const ofAccount = () =>
  uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

export const users = pgTable('users', {
  id: ofAccount().primaryKey(),
  name: text().notNull(),
  phone: text().notNull(),
  language: text().$type<Language>().notNull(),
  mutedTopics: text().array().$type<NotificationTopic[]>().notNull().default([]),
  pickupCode: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});

/** A row that is deleted with its user. */
export const ofUser = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** A row that outlives the user it names. */
export const namingUser = () => uuid().references(() => users.id, { onDelete: 'set null' });

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), accountId: ofAccount(), createdAt: instant().notNull() },
  (table) => [index().on(table.accountId)],
);

/** The first answer to each Idempotency-Key. */
export const replays = pgTable(
  'replays',
  {
    accountId: ofAccount(),
    key: text().notNull(),
    requestHash: text().notNull(),
    status: integer(),
    body: text(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.key] }), index().on(table.createdAt)],
);

import type { FamilyLink } from '@dlt/domain/contract/family';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { ofUser, users } from './accounts';
import { instant, ownId } from './columns';
import { trips } from './trips';

export const familyLinks = pgTable(
  'family_links',
  {
    id: ownId(),
    ownerId: ofUser(),
    viewerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** As the owner typed it, or masked once someone with that number deletes their account. */
    invitePhone: text().notNull(),
    status: text().$type<FamilyLink['status']>().notNull(),

    /** A digest of the invited number, until someone accepts. */
    addressee: text(),
    code: text(),
    /** Counted here as well, since an account's own count goes when it is deleted. */
    wrongTries: integer().notNull().default(0),
    /** When an invitation lapses, or a link was revoked. */
    endsAt: instant(),

    /** True exactly while the viewer may see the owner. */
    sharing: boolean().notNull().default(false),
    /** When sharing was last switched on. No position from before it is ever shown. */
    sharingSince: instant(),
    sharedTripId: uuid().references(() => trips.id),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.viewerId),
    index().on(table.addressee),
    index().on(table.endsAt),
    uniqueIndex('one_link_per_pair')
      .on(table.ownerId, table.viewerId)
      .where(sql`${table.status} = 'accepted'`),
    check('shared_only_once_accepted', sql`not ${table.sharing} or ${table.status} = 'accepted'`),
  ],
);

export type LinkRow = typeof familyLinks.$inferSelect;

/** What one account has done with an invitation to its number. */
export const invitationTries = pgTable(
  'invitation_tries',
  {
    linkId: uuid()
      .notNull()
      .references(() => familyLinks.id, { onDelete: 'cascade' }),
    userId: ofUser(),
    wrongTries: integer().notNull(),
    dismissedAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.linkId, table.userId] }), index().on(table.userId)],
);

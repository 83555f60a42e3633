import type { FamilyLink } from '@dlt/domain/contract/family';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ofUser, users } from './accounts';
import { ownId } from './columns';

export const familyLinks = pgTable(
  'family_links',
  {
    id: ownId(),
    ownerId: ofUser(),
    viewerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    invitePhone: text().notNull(),
    status: text().$type<FamilyLink['status']>().notNull(),
    /** True exactly while the viewer may see the owner. */
    sharing: boolean().notNull().default(false),
  },
  (table) => [index().on(table.ownerId), index().on(table.viewerId)],
);

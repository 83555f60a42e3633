import type { SavedPickup } from '@dlt/domain/contract/pickups';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { ofUser } from './accounts';
import { ownId, place } from './columns';

export const savedPickups = pgTable(
  'saved_pickups',
  {
    id: ownId(),
    userId: ofUser(),
    kind: text().$type<SavedPickup['kind']>().notNull(),
    label: text().notNull(),
    place: place().notNull(),
    note: text(),
    isDefault: boolean().notNull(),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex('one_default_pickup')
      .on(table.userId)
      .where(sql`${table.isDefault}`),
  ],
);

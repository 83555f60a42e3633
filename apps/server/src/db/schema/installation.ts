import { boolean, pgTable, text } from 'drizzle-orm/pg-core';

export type ServerKind = 'demo' | 'serve' | 'stand-in';

/** One row about the database itself. */
export const installation = pgTable('installation', {
  onlyRow: boolean().primaryKey().default(true),
  madeBy: text().$type<ServerKind>().notNull(),
});

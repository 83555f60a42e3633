import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

interface Rows extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/** The one query interface, over either driver. */
export type Db = PgDatabase<Rows>;

export interface Database {
  db: Db;
  close(): Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { PgDialect, type PgSession } from 'drizzle-orm/pg-core';
import { MIGRATIONS_FOLDER } from '../paths';
import { SetupError } from '../runtime/setupError';
import type { Database, Statements } from './database';

const config = { migrationsFolder: MIGRATIONS_FOLDER };
const MIGRATION_LOCK = sql`hashtext('migrations')`;

/** The migrations that a database has had, oldest first, by their stamps in Drizzle's journal. */
export async function appliedMigrations(db: Statements): Promise<number[]> {
  const journal = await db.execute(sql`select from pg_tables where schemaname = 'drizzle'`);
  if (journal.rows.length === 0) return [];
  const { rows } = await db.execute<{ stamp: string }>(
    sql`select created_at as stamp from drizzle.__drizzle_migrations order by id`,
  );
  return rows.map(({ stamp }) => Number(stamp));
}

function ourMigrations(startingWith: number[]): MigrationMeta[] {
  const migrations = readMigrationFiles(config);
  if (startingWith.some((stamp, index) => stamp !== migrations[index]?.folderMillis)) {
    throw new SetupError('This data is from a newer release. Install that release to use it.');
  }
  return migrations;
}

/** Brings the tables up to date, or only as far as `upTo`. Processes that start together take turns. */
export function migrate(database: Database, upTo?: number[]): Promise<void> {
  return database.onOneConnection(async (db) => {
    await db.execute(sql`select pg_advisory_lock(${MIGRATION_LOCK})`);
    try {
      const migrations = ourMigrations(upTo ?? (await appliedMigrations(db)));
      const session = db._.session as unknown as PgSession;
      await new PgDialect().migrate(migrations.slice(0, upTo?.length), session, config);
    } finally {
      await db.execute(sql`select pg_advisory_unlock(${MIGRATION_LOCK})`);
    }
  });
}

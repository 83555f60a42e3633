import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { PGlite } from '@electric-sql/pglite';
import { sql } from 'drizzle-orm';
import { openInMemory } from '../src/db/embedded';

const snapshotFile = new URL('../../../node_modules/.cache/empty-database.tar', import.meta.url);

/** Vitest's global set-up. A snapshot saves every test file the seconds that initdb takes. */
export async function setup() {
  if (existsSync(snapshotFile)) return;
  const empty = await PGlite.create();
  await mkdir(new URL('.', snapshotFile), { recursive: true });
  await writeFile(snapshotFile, (await empty.dumpDataDir('none')).stream());
  await empty.close();
}

export async function openTestDatabase() {
  return openInMemory(new Blob([await readFile(snapshotFile)]));
}

export async function emptyTables({ db }) {
  const { rows } = await db.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  await db.execute(
    sql`truncate ${sql.join(
      rows.map((row) => sql.identifier(row.tablename)),
      sql`, `,
    )}`,
  );
}

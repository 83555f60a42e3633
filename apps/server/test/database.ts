import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { tableNames } from '../src/db/backup/tables';
import { emptyCluster } from '../src/db/embedded/emptyCluster';
import { openForServer } from '../src/db/open';
import { createDatabase } from './postgres';

/** Unlike the product's log, this one shows the values in a database error. */
export const log = pino({ level: 'error' });

/** Vitest's global set-up, so that the workers do not each make the cached cluster. */
export async function setup() {
  await emptyCluster();
}

/** Lends a migrated database: on the server at TEST_DATABASE_URL if that is set, else in memory. */
export async function withTestDatabase(use) {
  const serverUrl = process.env.TEST_DATABASE_URL;
  const onPostgres = serverUrl ? await createDatabase(serverUrl) : undefined;
  const database = await openForServer('stand-in', onPostgres?.url, log);
  await use(database);
  await database.close();
  await onPostgres?.drop();
}

export async function emptyTables({ db }) {
  const tables = (await tableNames(db)).map((name) => sql.identifier(name));
  await db.execute(sql`truncate ${sql.join(tables, sql`, `)}`);
}

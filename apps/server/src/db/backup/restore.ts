import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import { SetupError } from '../../runtime/setupError';
import type { Db } from '../database';
import { FolderInUse } from '../embedded/folderLock';
import { migrate } from '../migrations';
import { openDatabase } from '../open';
import { bulkLoad } from './bulkLoad';
import { rowsOf, verifiedHeader } from './format';
import { tableNames } from './tables';

const CHARACTERS_PER_INSERT = 4_000_000;

const COUNTERS = sql`
  select format('select setval(pg_get_serial_sequence(%1$L, %2$L), max(%2$I)) from %1$I',
    table_name, column_name) as resume
  from information_schema.columns where table_schema = 'public' and is_identity = 'YES'`;

const notEmpty = (): SetupError =>
  new SetupError('That database is not empty, and restore overwrites nothing. Give a new one.');

async function requireEmpty(db: Db): Promise<void> {
  for (const table of await tableNames(db)) {
    const { rows } = await db.execute(sql`select from ${sql.identifier(table)} limit 1`);
    if (rows.length > 0) throw notEmpty();
  }
}

interface Batch {
  table: string;
  rows: string[];
  characters: number;
}

async function* batchesOf(file: string): AsyncGenerator<Batch> {
  let batch: Batch | undefined;
  for await (const { table, json } of rowsOf(file)) {
    if (batch?.table !== table || batch.characters > CHARACTERS_PER_INSERT) {
      if (batch) yield batch;
      batch = { table, rows: [], characters: 0 };
    }
    batch.rows.push(json);
    batch.characters += json.length;
  }
  if (batch) yield batch;
}

async function insert(db: Db, { table, rows }: Batch): Promise<void> {
  const writable = await db.execute<{ name: string }>(sql`
    select column_name as name from information_schema.columns
    where table_schema = 'public' and table_name = ${table} and is_generated = 'NEVER'`);
  const columns = sql.join(
    writable.rows.map(({ name }) => sql.identifier(name)),
    sql`, `,
  );
  const target = sql`public.${sql.identifier(table)}`;
  await db.execute(sql`
    insert into ${target} (${columns}) overriding system value
    select ${columns} from json_populate_recordset(null::${target}, ${`[${rows.join()}]`})`);
}

async function load(db: Db, file: string): Promise<void> {
  await bulkLoad(db, async () => {
    for await (const batch of batchesOf(file)) await insert(db, batch);
  });

  const counters = await db.execute<{ resume: string }>(COUNTERS);
  for (const { resume } of counters.rows) await db.execute(resume);
}

/** Fills an empty database with all of a backup, or with none of it. */
export async function restore(file: string, location: string, log: Logger): Promise<void> {
  const { migrations } = await verifiedHeader(file);
  const database = await openDatabase(location, log).catch((error: unknown) => {
    // Its own advice, to stop the server, would be an outage for nothing.
    throw error instanceof FolderInUse ? notEmpty() : error;
  });
  try {
    await requireEmpty(database.db);
    // An older release's rows go into that release's tables, and are migrated from there.
    await migrate(database, migrations);
    await database.db.transaction((db) => load(db, file));
    await migrate(database);
    await database.db.execute(sql`analyze`);
  } finally {
    await database.close();
  }
}

import type { Logger } from 'pino';
import { SetupError } from '../runtime/setupError';
import type { Database, Db, Statements } from './database';
import { holdsDatabase, openFolder } from './embedded/folder';
import { openInMemory } from './embedded/engine';
import { FolderInUse } from './embedded/folderLock';
import { throughHolder } from './embedded/sideDoor';
import { isPostgresUrl } from './location';
import { appliedMigrations, migrate } from './migrations';
import { openPostgres } from './postgres/connect';
import { onlyRow } from './rows';
import { installation, type ServerKind } from './schema/installation';

/** `location` is a postgres:// URL, a folder, or nothing for a database in memory. */
export async function openDatabase(location: string | undefined, log: Logger): Promise<Database> {
  if (location === undefined) return openInMemory(log);
  return isPostgresUrl(location) ? openPostgres(location) : openFolder(location, log);
}

// The demo and the stand-in let anyone sign in as anyone, so they must never get a real town's data.
async function claim(db: Db, kind: ServerKind): Promise<void> {
  await db.insert(installation).values({ madeBy: kind }).onConflictDoNothing();
  const { madeBy } = onlyRow(await db.select().from(installation));
  if (madeBy !== kind) {
    throw new SetupError(
      `This database was made by "${madeBy}", so "${kind}" cannot use it. Give another --database.`,
    );
  }
}

export async function openForServer(
  kind: ServerKind,
  location: string | undefined,
  log: Logger,
): Promise<Database> {
  const database = await openDatabase(location, log);
  try {
    await migrate(database);
    await claim(database.db, kind);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Runs single statements on a database that exists, whether or not a server has it open. */
export async function visitDatabase<Result>(
  location: string,
  log: Logger,
  work: (db: Statements) => Promise<Result>,
): Promise<Result> {
  const missing = (where: string): SetupError =>
    new SetupError(`No server has made a database ${where}. Give the server's own --database.`);
  if (!isPostgresUrl(location) && !holdsDatabase(location)) throw missing(`in ${location}`);

  const database = await openDatabase(location, log).catch((error: unknown) => {
    if (!(error instanceof FolderInUse)) throw error;
  });
  if (!database) return throughHolder(location, work);

  return database
    .onOneConnection(async (db) => {
      if ((await appliedMigrations(db)).length === 0) throw missing('there');
      return work(db);
    })
    .finally(() => database.close());
}

import { SECOND } from '@dlt/domain/time';
import type { ClientConfig } from 'pg';
import { SetupError } from '../../runtime/setupError';
import { pooledDatabase, type Database } from '../database';

const POOL_SIZE = 10;
/** What node-postgres says of a missing password, and of one with a # or / inside the URL. */
const PASSWORD_TROUBLE = /password must be a|^Invalid URL/;

export const connectionTo = (url: string): ClientConfig => ({
  connectionString: url,
  application_name: 'driving-lessons-taxi',
  // Compiling a plan takes far longer than any of our statements takes to run.
  options: '-c jit=off -c timezone=UTC -c datestyle=ISO',
  connectionTimeoutMillis: 10 * SECOND,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND,
  // Frees the row locks of a process that froze or lost its network.
  idle_in_transaction_session_timeout: 60 * SECOND,
});

export async function openPostgres(url: string): Promise<Database> {
  const database = pooledDatabase({ ...connectionTo(url), max: POOL_SIZE, idleTimeoutMillis: 0 });
  const { rows } = await database.db
    .execute<{ folded: string }>("select upper('ñ') as folded")
    .catch(({ cause }: { cause: NodeJS.ErrnoException }) => {
      const hint = PASSWORD_TROUBLE.test(cause.message) ? ' Give the password in PGPASSWORD.' : '';
      throw new SetupError(`Cannot connect to PostgreSQL: ${cause.message || cause.code}.${hint}`);
    });
  if (rows[0]?.folded === 'Ñ') return database;

  // Names and plates are compared without their case, which the plain C locale knows only for ASCII.
  await database.close();
  throw new SetupError(
    'The database needs a UTF-8 locale: createdb -T template0 --locale C.UTF-8 -E UTF8 NAME',
  );
}

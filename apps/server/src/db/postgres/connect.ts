import { SECOND } from '@dlt/domain/time';
import type { ClientConfig } from 'pg';
import { SetupError } from '../../runtime/setupError';
import { pooledDatabase, type Database } from '../database';

const POOL_SIZE = 10;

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
  await database
    .onOneConnection(async () => {})
    .catch(({ message, code }: NodeJS.ErrnoException) => {
      throw new SetupError(`Cannot connect to PostgreSQL: ${message || code}.`);
    });
  return database;
}

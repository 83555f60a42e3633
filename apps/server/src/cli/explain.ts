import { DrizzleQueryError } from 'drizzle-orm/errors';
import { RegionError } from '../region/regionError';
import { SetupError } from '../runtime/setupError';

/** One line for a failure that an operator can mend. Any other is a bug, and keeps its stack. */
export function explain(error: NodeJS.ErrnoException): string {
  // Drizzle's own message repeats the statement's values, which in a restore are people's records.
  if (error instanceof DrizzleQueryError) return `The database failed: ${error.cause?.message}.`;
  if (error.syscall || error instanceof SetupError || error instanceof RegionError)
    return error.message;
  throw error;
}

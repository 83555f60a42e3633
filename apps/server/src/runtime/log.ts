import { SECOND } from '@dlt/domain/time';
import { DrizzleQueryError } from 'drizzle-orm';
import { pino, stdTimeFunctions, type DestinationStream, type Logger } from 'pino';
import { isDatabaseAway } from '../db/failures';

const DATA_EXCEPTION = /^22...$/;

/** Database errors repeat the values they were given, so only their shape is kept. */
function messageOf(error: NodeJS.ErrnoException): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query}`;
  if (DATA_EXCEPTION.test(error.code ?? '')) return 'The database refused a value';
  return error.message.replace(/".*"/s, '"…"');
}

function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const isOutage = isDatabaseAway(error);
  // Which statement met an outage, and where, says nothing about it.
  if (isOutage && error instanceof DrizzleQueryError) return describeError(error.cause);
  const { code, table, column, constraint } = error as Error & Record<string, unknown>;
  return {
    type: error.constructor.name,
    message: messageOf(error),
    code,
    table,
    column,
    constraint,
    stack: isOutage ? undefined : error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

/** JSON lines that hold no token, position, address or phone number. */
export function createLog(to: DestinationStream = process.stderr): Logger {
  let outageLoggedAt = -Infinity;

  /** An outage fails every request and timer, and one line a second says as much as thousands. */
  function repeatsAnOutage(details: unknown): boolean {
    if (!isDatabaseAway((details as { err?: unknown }).err)) return false;
    if (performance.now() - outageLoggedAt < SECOND) return true;
    outageLoggedAt = performance.now();
    return false;
  }

  return pino(
    {
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: describeError },
      hooks: {
        logMethod(entry, write) {
          if (!repeatsAnOutage(entry[0])) write.apply(this, entry);
        },
      },
    },
    to,
  );
}

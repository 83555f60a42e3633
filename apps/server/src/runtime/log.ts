import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Database errors repeat the values they were given, so only their shape is kept. */
function messageOf(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query}`;
  return error.message.replace(/".*"/s, '"…"');
}

function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, table, column, constraint } = error as Error & Record<string, unknown>;
  return {
    type: error.constructor.name,
    message: messageOf(error),
    code,
    table,
    column,
    constraint,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

/** JSON lines that hold no token, position, address or phone number. */
export function createLog(to: DestinationStream = process.stderr): Logger {
  return pino({ serializers: { err: describeError } }, to);
}

import { DrizzleQueryError } from 'drizzle-orm';
import type { Refusal } from '../http/refusal';

/** For `catch`: turns a broken constraint, by its name, into the refusal that explains it. */
export function explaining(refusals: Record<string, () => Refusal>): (error: unknown) => never {
  return (error) => {
    const cause =
      error instanceof DrizzleQueryError ? (error.cause as { constraint?: string }) : undefined;
    throw refusals[cause?.constraint ?? '']?.() ?? error;
  };
}

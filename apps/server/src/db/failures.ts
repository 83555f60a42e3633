import { DrizzleQueryError } from 'drizzle-orm';

const DEADLOCK_OR_SERIALIZATION = /^(40P01|40001)$/;
const FOREIGN_KEY_VIOLATION = '23503';
const ABORTED_TRANSACTION = '25P02';
/** SQL states for a lost connection, a shutdown and too many clients, then the socket's codes. */
const AWAY_CODE = /^(08...|57P0.|53300|ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** node-postgres gives these no code. */
const AWAY_MESSAGE =
  /^Connection terminated|not queryable$|^timeout exceeded when trying to connect|^Cannot use a pool after/;

function driverError(error: unknown): { code: string; message: string } {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  const { code = '', message = '' } = (cause ?? {}) as NodeJS.ErrnoException;
  return { code, message };
}

/** The database gave up this transaction for another's sake, and a second try can succeed. */
export const lostARace = (error: unknown): boolean =>
  DEADLOCK_OR_SERIALIZATION.test(driverError(error).code);

export const followsAFailedStatement = (error: unknown): boolean =>
  driverError(error).code === ABORTED_TRANSACTION;

/** As when a request overlaps the deletion of an account that it names. */
export const namesAMissingRow = (error: unknown): boolean =>
  driverError(error).code === FOREIGN_KEY_VIOLATION;

export function isDatabaseAway(error: unknown): boolean {
  const { code, message } = driverError(error);
  return AWAY_CODE.test(code) || AWAY_MESSAGE.test(message);
}

import { hash, randomBytes, randomInt } from 'node:crypto';

const TOKEN_BYTES = 32;

export const newToken = (): string => randomBytes(TOKEN_BYTES).toString('base64url');

/** Only this is stored, so a copy of the database opens no session and no calendar feed. */
export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

/** A code for one person to read out to another. Whoever checks it must limit the tries. */
export const newCode = (digits: number): string =>
  String(randomInt(10 ** digits)).padStart(digits, '0');

import { DAY, latest } from './time';

export const INVITATION_LIFETIME = 7 * DAY;
export const INVITATION_CODE_DIGITS = 6;

const TRIES_PER_ACCOUNT = 5;
const TRIES_IN_ALL = 25;

/** People pass a code on as `123 456` or `123-456` too. */
export const readCode = (typed: string): string => typed.replace(/\D/g, '');

export function codeTriesLeft(wrong: { byThisAccount: number; inAll: number }): number {
  return Math.max(0, Math.min(TRIES_PER_ACCOUNT - wrong.byThisAccount, TRIES_IN_ALL - wrong.inAll));
}

/** Nobody can accept it any more, even with the right code. */
export const isLocked = ({ wrongTries }: { wrongTries: number }): boolean =>
  wrongTries >= TRIES_IN_ALL;

interface Sighting<Fix> {
  sharingSince: Date;
  phone: Fix | null;
  car: Fix | null;
  /** Null unless the owner is in that car now. */
  aboardSince: Date | null;
}

/** What a viewer sees: nothing from before sharing began, and the car only when it is fresher. */
export function fixToShare<Fix extends { receivedAt: Date }>({
  sharingSince,
  phone,
  car,
  aboardSince,
}: Sighting<Fix>): { fix: Fix; source: 'phone' | 'car' } | null {
  const since = (fix: Fix | null, start: Date): Fix | null =>
    fix && fix.receivedAt >= start ? fix : null;
  const own = since(phone, sharingSince);
  const standIn = aboardSince && since(car, latest(sharingSince, aboardSince));

  if (standIn && (!own || standIn.receivedAt > own.receivedAt))
    return { fix: standIn, source: 'car' };
  return own && { fix: own, source: 'phone' };
}

import { hash } from 'node:crypto';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { found } from '../../http/refusal';
import type { Context } from '../../runtime/context';
import { selectUser } from './queries';

/** A typed number in E.164, for comparing. One that fits no numbering plan keeps its digits. */
function comparablePhone(typed: string, country: string): string {
  // People write 00 for + even where the network wants another prefix.
  const dialled = typed.replace(/[^\d+]/g, '').replace(/^00/, '+');
  const home = isSupportedCountry(country) ? country : undefined;
  return parsePhoneNumberFromString(dialled, home)?.number ?? dialled;
}

/** Invitations are matched on this, so that one still works after its number is erased. */
export const phoneDigest = (typed: string, country: string): string =>
  hash('sha256', comparablePhone(typed, country), 'base64url');

/** Enough for an owner to tell their invitations apart. */
export const maskedPhone = (typed: string): string => `••• ${typed.replace(/\D/g, '').slice(-3)}`;

export async function phoneDigestOf({ db, region }: Context, userId: string): Promise<string> {
  return phoneDigest(found(await selectUser(db, userId)).phone, region.country);
}

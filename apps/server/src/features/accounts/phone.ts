import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { found } from '../../http/refusal';
import type { Context } from '../../runtime/context';
import { selectUser } from './queries';

/** A typed number in E.164, for comparing. One that fits no numbering plan keeps its digits. */
export function comparablePhone(typed: string, country: string): string {
  // People write 00 for + even where the network wants another prefix.
  const dialled = typed.replace(/[^\d+]/g, '').replace(/^00/, '+');
  const home = isSupportedCountry(country) ? country : undefined;
  return parsePhoneNumberFromString(dialled, home)?.number ?? dialled;
}

export async function comparablePhoneOf({ db, region }: Context, userId: string): Promise<string> {
  return comparablePhone(found(await selectUser(db, userId)).phone, region.country);
}

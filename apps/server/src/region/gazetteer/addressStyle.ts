import type { Place } from '@dlt/domain/contract/values';
import { compact, uniq } from 'es-toolkit';
import type { Address, Street } from '../content';
import { pointOf } from '../geometry';

const POSTCODE_LAST = new Set('GB IE IM JE GG GI MT US CA AU NZ ZA IN PK SG HK NG KE'.split(' '));
const NUMBER_FIRST = new Set([...POSTCODE_LAST, 'FR', 'LU', 'MC', 'MA', 'DZ', 'TN', 'MY', 'PH']);

/** A client books with a place as it got it, so its text has to fit the contract. */
const LONGEST_TEXT = 180;

/** A house, a street or a named place. */
export type Listing = Address & { name?: string };

const spaced = (...parts: (string | undefined)[]): string => compact(parts).join(' ');

export const listingOfStreet = ({ name, at, district, town }: Street): Listing => ({
  street: name,
  at,
  district,
  town,
});

/** Writes "78 Stow Hill, Newport NP20 4DW" or "Calle Mayor 5, 28013 Madrid", as the country does. */
export function placeOf(listing: Listing, country: string): Place {
  const { name, number, street, district, town, postcode, at } = listing;
  const streetLine =
    street && (NUMBER_FIRST.has(country) ? spaced(number, street) : spaced(street, number));
  const townLine = POSTCODE_LAST.has(country) ? spaced(town, postcode) : spaced(postcode, town);
  // Without a postcode, the district is what tells two streets of one name apart.
  const lines = [streetLine ?? name, postcode ? undefined : district, townLine];

  return {
    label: (name ?? streetLine ?? townLine).slice(0, LONGEST_TEXT),
    address: uniq(compact(lines)).join(', ').slice(0, LONGEST_TEXT),
    ...pointOf(at),
  };
}

import type { Place } from '@dlt/domain/contract/values';
import { straightKm, type Point } from '@dlt/domain/geo';
import { memoize, uniqBy } from 'es-toolkit';
import type { Gazetteer, RegionFacts } from '../content';
import { placeOf, type Listing } from '../gazetteer/addressStyle';
import { pointOf } from '../geometry';
import { entriesOf } from './entries';
import { EntryIndex } from './entryIndex';
import { closestInNumber } from './houseNumbers';
import { matchEntry, type Match } from './match';
import type { Term } from './terms';
import { readingsOf } from './readings';
import { Vocabulary } from './vocabulary';

const MAX_RESULTS = 10;

const DOUBT = {
  respaced: 0.04,
  obscurity: 0.2,
  /** Less than a typo, so that distance orders like matches and never buries the exact one. */
  farFromUser: 0.3,
  farFromCentre: 0.01,
  /** A result this much worse than the best is noise. */
  cutOff: 0.9,
};

/** The distance that counts as half of "far". */
const HALF_FAR_KM = 2;

export interface PlaceFinder {
  /** The places that `query` may mean, best first. */
  search(query: string, near?: Point): Place[];
}

function listingOf({ entry, house, unknownNumber }: Match): Listing {
  if (house) return house;
  const neighbour = unknownNumber && closestInNumber(entry.houses, unknownNumber);
  return neighbour ? { ...entry.listing, at: neighbour.at } : entry.listing;
}

export function placeFinder(
  gazetteer: Gazetteer,
  { name, country, centre }: RegionFacts,
): PlaceFinder {
  const index = new EntryIndex(entriesOf(gazetteer, name));
  const vocabulary = new Vocabulary(index.words());

  const matchesOf = (terms: Term[]): Match[] =>
    index.candidatesFor(terms).flatMap((entry) => matchEntry(terms, entry) ?? []);

  function doubtOfPlace({ entry, house }: Match, near?: Point): number {
    const km = straightKm(near ?? centre, pointOf((house ?? entry.listing).at));
    const far = near ? DOUBT.farFromUser : DOUBT.farFromCentre;
    return DOUBT.obscurity * (1 - entry.prominence) + (far * km) / (km + HALF_FAR_KM);
  }

  function search(query: string, near?: Point): Place[] {
    const termOf = memoize((typed: string): Term => ({
      typed,
      meanings: vocabulary.meaningsOf(typed),
    }));
    const ranked = readingsOf(query, vocabulary)
      .flatMap((words, reading) =>
        matchesOf(words.map((word) => termOf(word))).map((match) => ({
          match,
          doubt: match.doubt + doubtOfPlace(match, near) + (reading > 0 ? DOUBT.respaced : 0),
        })),
      )
      .sort((a, b) => a.doubt - b.doubt);

    const worstKept = (ranked[0]?.doubt ?? 0) + DOUBT.cutOff;
    const kept = ranked.filter(({ doubt }) => doubt <= worstKept).map(({ match }) => match);
    const places = uniqBy(kept, ({ entry }) => entry)
      .slice(0, 2 * MAX_RESULTS)
      .map((match) => placeOf(listingOf(match), country));
    return uniqBy(places, ({ label, address }) => label + address).slice(0, MAX_RESULTS);
  }

  return { search };
}

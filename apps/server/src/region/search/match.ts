import { minBy, sumBy } from 'es-toolkit';
import type { House } from '../content';
import { postcodeWord, type Entry, type Name } from './entries';
import { isFiller, isNumber, straysAllowedIn, type Term } from './terms';

export interface Match {
  entry: Entry;
  /** 0 when the query is the entry's name and nothing else. */
  doubt: number;
  house?: House;
  /** A house number that was typed, and that the entry does not have. */
  unknownNumber?: string;
}

const DOUBT = {
  name: { own: 0, alias: 0.05, categoryInName: 0.2, category: 0.3 },
  partOfName: 0.25,
  /** Added in proportion to how many of the name's words were left out. */
  wordsLeftOut: 0.12,
  startLeftOut: 0.22,
  outOfOrder: 0.3,
  surroundings: 0.2,
  houseNumber: 0.04,
  spannedNumber: 0.07,
  unknownNumber: 0.55,
  numberOnALandmark: 0.9,
  filler: 0.1,
  strayWord: 1.3,
};

interface Pair {
  term: Term;
  wordIndex: number;
  doubt: number;
}

/** Gives each word of a name at most one term, surest first. The result is in typed order. */
function pairUp(terms: Term[], words: string[]): Pair[] {
  const candidates: Pair[] = [];
  for (const term of terms) {
    words.forEach((word, wordIndex) => {
      const doubt = term.meanings.get(word);
      if (doubt !== undefined) candidates.push({ term, wordIndex, doubt });
    });
  }
  if (candidates.length < 2) return candidates;

  const chosen: Pair[] = [];
  for (const pair of candidates.toSorted((a, b) => a.doubt - b.doubt)) {
    const isTaken = chosen.some(
      ({ term, wordIndex }) => term === pair.term || wordIndex === pair.wordIndex,
    );
    if (!isTaken) chosen.push(pair);
  }
  return candidates.filter((pair) => chosen.includes(pair));
}

function doubtOfName({ words, kind }: Name, pairs: Pair[]): number {
  const isLeftOut = (word: string, index: number): boolean =>
    !isFiller(word) && !pairs.some(({ wordIndex }) => wordIndex === index);
  const leftOut = words.filter(isLeftOut);
  const isBarelyBegun =
    sumBy(pairs, ({ term }) => term.typed.length) * 2 < sumBy(words, (word) => word.length);
  const isOutOfOrder = pairs.some(
    ({ wordIndex }, at) => wordIndex < (pairs[at - 1]?.wordIndex ?? 0),
  );

  return (
    DOUBT.name[kind] +
    sumBy(pairs, ({ doubt }) => doubt) +
    DOUBT.wordsLeftOut * (1 - pairs.length / words.length) +
    (leftOut.length > 0 || isBarelyBegun ? DOUBT.partOfName : 0) +
    (leftOut[0] === words[0] ? DOUBT.startLeftOut : 0) +
    (isOutOfOrder ? DOUBT.outOfOrder : 0)
  );
}

function doubtAsSurroundings(term: Term, { surroundings }: Entry): number {
  if (isNumber(term)) return surroundings.includes(term.typed) ? DOUBT.surroundings : Infinity;
  if (isFiller(term.typed)) return DOUBT.filler;
  const surest = surroundings.reduce(
    (least, word) => Math.min(least, term.meanings.get(word) ?? least),
    Infinity,
  );
  return DOUBT.surroundings + surest;
}

/** Where a street has the number twice, a typed postcode decides. */
function houseNumbered({ typed }: Term, entry: Entry, terms: Term[]): House | undefined {
  const houses = entry.housesByNumber().get(typed) ?? [];
  const hasTypedPostcode = ({ postcode = '' }: House): boolean =>
    terms.some(({ meanings }) => meanings.has(postcodeWord(postcode)));
  return (houses.length > 1 && houses.find(hasTypedPostcode)) || houses[0];
}

function matchByName(terms: Term[], entry: Entry, name: Name): Match | undefined {
  const pairs = pairUp(terms, name.words);
  if (pairs.length === 0) return undefined;

  const match: Match = { entry, doubt: doubtOfName(name, pairs) };
  const rest = terms.filter((term) => !pairs.some((pair) => pair.term === term));
  const numbers = rest.filter(isNumber);
  const houseNumber = numbers.find((term) => houseNumbered(term, entry, terms));
  let strays = 0;

  for (const term of rest) {
    const asSurroundings = doubtAsSurroundings(term, entry);
    if (term === houseNumber) {
      match.house = houseNumbered(term, entry, terms);
      const isExact = match.house?.number.toLowerCase() === term.typed;
      match.doubt += isExact ? DOUBT.houseNumber : DOUBT.spannedNumber;
    } else if (asSurroundings < Infinity) {
      match.doubt += asSurroundings;
    } else if (numbers.includes(term)) {
      match.unknownNumber ??= term.typed;
      match.doubt += entry.listing.name ? DOUBT.numberOnALandmark : DOUBT.unknownNumber;
    } else {
      match.doubt += DOUBT.strayWord;
      strays += 1;
    }
  }
  return strays <= straysAllowedIn(terms) ? match : undefined;
}

export function matchEntry(terms: Term[], entry: Entry): Match | undefined {
  const matches = entry.names.flatMap((name) => matchByName(terms, entry, name) ?? []);
  return minBy(matches, ({ doubt }) => doubt);
}

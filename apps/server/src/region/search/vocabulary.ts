import { range } from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';
import { hasDigit, synonymsOf } from './words';

/** The known words that a typed one may stand for, each with its doubt: 0 for the word itself. */
export type Meanings = Map<string, number>;

const DOUBT = {
  synonym: 0.02,
  prefix: 0.15,
  /** Added in proportion to how much of the word is still to come. */
  untypedPart: 0.1,
  typo: 0.5,
  secondTypo: 0.15,
  typoInPrefix: 0.15,
};

const LETTERS_FOR_A_TYPO = 3;
const LETTERS_FOR_A_TYPO_IN_A_PREFIX = 5;
const LETTERS_FOR_TWO_TYPOS = 8;
const LONGEST_WORD = 40;

const withNeighboursSwapped = (word: string): string[] =>
  range(1, word.length).map(
    (at) => word.slice(0, at - 1) + word.charAt(at) + word.charAt(at - 1) + word.slice(at + 1),
  );

/** Every word of the gazetteer, found by any beginning of it. */
export class Vocabulary {
  private readonly wordsByPrefix = new SearchableMap<string[]>();

  constructor(private readonly words: ReadonlySet<string>) {
    for (const word of words) {
      // The letters of a postcode mean nothing until a digit follows them.
      const shortest = Math.max(1, word.search(/\d/) + 1);
      for (const length of range(shortest, word.length + 1)) {
        this.wordsByPrefix.fetch(word.slice(0, length), () => []).push(word);
      }
    }
  }

  has(word: string): boolean {
    return this.words.has(word);
  }

  begins(prefix: string): boolean {
    return this.wordsByPrefix.has(prefix);
  }

  meaningsOf(typed: string): Meanings {
    const meanings: Meanings = new Map();
    const allow = (word: string, doubt: number): void => {
      if (doubt < (meanings.get(word) ?? Infinity)) meanings.set(word, doubt);
    };

    for (const word of synonymsOf(typed)) allow(word, DOUBT.synonym);
    for (const word of this.wordsByPrefix.get(typed) ?? []) {
      const untyped = 1 - typed.length / word.length;
      allow(word, untyped === 0 ? 0 : DOUBT.prefix + DOUBT.untypedPart * untyped);
    }
    for (const [corrected, typos] of this.correctionsOf(typed)) {
      const doubt = DOUBT.typo + DOUBT.secondTypo * Math.max(0, typos - 1);
      if (corrected.length >= LETTERS_FOR_A_TYPO && this.has(corrected)) allow(corrected, doubt);
      if (typed.length < LETTERS_FOR_A_TYPO_IN_A_PREFIX || typos > 1) continue;
      for (const word of this.wordsByPrefix.get(corrected) ?? []) {
        allow(word, doubt + DOUBT.typoInPrefix);
      }
    }
    return meanings;
  }

  private correctionsOf(typed: string): [corrected: string, typos: number][] {
    // One wrong digit is another house or postcode, not a slip that we can mend.
    if (hasDigit(typed) || typed.length < LETTERS_FOR_A_TYPO || typed.length > LONGEST_WORD)
      return [];
    const edited = this.wordsByPrefix.fuzzyGet(typed, typed.length < LETTERS_FOR_TWO_TYPOS ? 1 : 2);
    return [
      ...[...edited].map(([corrected, [, edits]]): [string, number] => [corrected, edits]),
      ...withNeighboursSwapped(typed).map((corrected): [string, number] => [corrected, 1]),
    ];
  }
}

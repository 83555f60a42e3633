import type { Meanings } from './vocabulary';
import { HOUSE_NUMBER } from './words';

/** One word of a query. */
export interface Term {
  typed: string;
  meanings: Meanings;
}

const FILLER = new Set(
  'the of and at in on near no number unit uk de del la el los las y en'.split(' '),
);

export const isFiller = (word: string): boolean => FILLER.has(word);

export const isNumber = ({ typed }: Term): boolean => HOUSE_NUMBER.test(typed);

/** The terms that count against a place which has nothing to do with them. */
export const tellingTerms = (terms: Term[]): Term[] =>
  terms.filter((term) => !isNumber(term) && !isFiller(term.typed));

/** A county or a person's name may be typed too, so long as most of the words fit. */
export const straysAllowedIn = (terms: Term[]): number =>
  Math.max(0, Math.ceil(tellingTerms(terms).length / 2) - 1);

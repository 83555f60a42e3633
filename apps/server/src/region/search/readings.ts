import { range, uniqBy } from 'es-toolkit';
import { segmentsOf } from '../geometry';
import type { Vocabulary } from './vocabulary';
import { hasDigit, HOUSE_NUMBER, wordsOf } from './words';

const MAX_WORDS = 14;
const MAX_READINGS = 6;
const SHORTEST_PART = 2;

/** The gazetteer knows front doors, and a flat's number would pass for the house's. */
const FLAT = /\b(?:flat|apt|apartment|piso|suite|room) (?:\d+[a-z]?|[a-z])\b/g;

/** "np20 4dw", "24 a" and "spring field" may each be one word. */
function joinings(words: string[], vocabulary: Vocabulary): string[][] {
  return segmentsOf(words).flatMap(([first, second], at) => {
    const joined = first + second;
    const isOneWord = HOUSE_NUMBER.test(joined)
      ? !hasDigit(second) || (joined.length > 4 && vocabulary.has(joined))
      : vocabulary.begins(joined);
    return isOneWord ? [words.toSpliced(at, 2, joined)] : [];
  });
}

/** "stowhill" and "78stow" may each be two. */
function splittings(words: string[], vocabulary: Vocabulary): string[][] {
  return words.flatMap((word, at) => {
    if (vocabulary.begins(word) || HOUSE_NUMBER.test(word)) return [];
    return range(1, word.length - SHORTEST_PART + 1)
      .map((cut): [string, string] => [word.slice(0, cut), word.slice(cut)])
      .filter(([head, tail]) =>
        HOUSE_NUMBER.test(head)
          ? !hasDigit(tail) && vocabulary.begins(tail)
          : head.length >= SHORTEST_PART &&
            vocabulary.has(head) &&
            (vocabulary.has(tail) || HOUSE_NUMBER.test(tail)),
      )
      .map((parts) => words.toSpliced(at, 1, ...parts));
  });
}

/** The ways to cut a query into words, the way it was typed first. */
export function readingsOf(query: string, vocabulary: Vocabulary): string[][] {
  const plain = wordsOf(query).join(' ');
  const typed = wordsOf(plain.replace(FLAT, '') || plain).slice(0, MAX_WORDS);
  const respaced = [...joinings(typed, vocabulary), ...splittings(typed, vocabulary)];
  const respacedTwice = respaced.flatMap((words) => joinings(words, vocabulary));
  return uniqBy([typed, ...respaced, ...respacedTwice], String).slice(0, MAX_READINGS);
}

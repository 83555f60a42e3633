import { deburr } from 'es-toolkit';

/** Words that stand for one another. The first of each is the short form. */
const SYNONYMS = [
  'st street saint, str street strasse, rd road, ave av avenue, dr drive doctor, ln lane, cl close',
  'ct crt court, cres cr crescent, pl place plaza, sq square, terr ter tce terrace, gdns gardens',
  'gr grv grove, grn green, pk park, pde parade, blvd bd boulevard, hwy highway, pkwy parkway',
  'wy way, wk walk, hl hill, mt mount, vw view, est estate, ind industrial, gt great, upr upper',
  'lwr lower, n north, s south, e east, w west, stn station, ctr centre center, sch school',
  'hosp hospital, uni university, hse ho house, c calle, avda av avenida, pza plaza, po pso paseo',
  'ctra carretera, cno camino, sta santa, sto santo, gral general, urb urbanizacion',
  '1st first, 2nd second, 3rd third, 4th fourth, 5th fifth, 6th sixth, 7th seventh, 8th eighth',
]
  .flatMap((row) => row.split(', '))
  .map((group) => group.split(' '));

export const synonymsOf = (word: string): string[] =>
  SYNONYMS.filter((group) => group.includes(word)).flatMap((group) =>
    // "st" is a street or a saint, but a saint is not a street.
    word === group[0]
      ? group
      : group.filter((other) => other.length <= 4 || isRespelling(word, other)),
  );

const isRespelling = (word: string, other: string): boolean =>
  word.slice(0, 4) === other.slice(0, 4);

export const hasDigit = (word: string): boolean => /\d/.test(word);

/** Lower-case words, without accents, apostrophes or punctuation. */
export function wordsOf(text: string): string[] {
  const plain = deburr(text.replace(/['’‘ʼ`´]/g, '').normalize('NFKD')).toLowerCase();
  return plain.replaceAll('&', ' and ').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** The same for "St. David's Rd" and "Saint Davids Road". */
export const nameKey = (name: string): string =>
  wordsOf(name)
    .map((word) => synonymsOf(word)[0] ?? word)
    .join('');

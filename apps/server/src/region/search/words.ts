import { deburr } from 'es-toolkit';

/** Each word, and then the short forms and other spellings that stand for it. */
const SYNONYMS = `street st str, saint st, strasse str, road rd, avenue ave av, drive dr, doctor dr,
  lane ln, close cl, court ct crt, crescent cres cr, place pl, square sq, terrace terr ter tce,
  gardens gdns, grove gr grv, green grn, park pk, parade pde, boulevard blvd bd, highway hwy,
  parkway pkwy, way wy, walk wk, hill hl, mount mt, view vw, estate est, industrial ind, great gt,
  upper upr, lower lwr, north n, south s, east e, west w, station stn, centre ctr center,
  school sch, hospital hosp, university uni, house hse ho, calle c, avenida avda av, plaza pza pl,
  paseo po pso, carretera ctra, camino cno, santa sta, santo sto, general gral, urbanizacion urb,
  first 1st, second 2nd, third 3rd, fourth 4th, fifth 5th, sixth 6th, seventh 7th, eighth 8th`
  .split(/,\s+/)
  .map((group) => group.split(' '));

export const synonymsOf = (word: string): string[] =>
  SYNONYMS.filter((group) => group.includes(word)).flat();

export const HOUSE_NUMBER = /^\d+[a-z]?$/;

export const hasDigit = (word: string): boolean => /\d/.test(word);

/** Lower-case words, without accents, apostrophes or punctuation. */
export function wordsOf(text: string): string[] {
  const plain = deburr(text.replace(/['’‘ʼ`´]/g, '').normalize('NFKD')).toLowerCase();
  return plain.replaceAll('&', ' and ').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** The same for "St. David's Rd" and "Saint Davids Road". */
export const nameKey = (name: string): string =>
  wordsOf(name)
    .map((word) => synonymsOf(word)[1] ?? word)
    .join('');

import { countBy } from 'es-toolkit';
import type { Gazetteer, House } from '../apps/server/src/region/content';
import type { Position } from '../apps/server/src/region/geometry';
import { seededDice } from '../apps/server/src/region/sample/dice';

export interface TypedQuery {
  query: string;
  /** Any of these is right: a town can have two places that answer to the same words. */
  targets: Position[];
  withinMetres: number;
}

const SHORT_FORMS = {
  Road: 'rd',
  Street: 'st',
  Avenue: 'ave',
  Crescent: 'cres',
  Drive: 'dr',
  Close: 'cl',
  Lane: 'ln',
  Saint: 'st',
};

const shortened = (street: string): string =>
  Object.entries(SHORT_FORMS)
    .reduce((text, [word, short]) => text.replace(word, short), street)
    .replace(/['.]/g, '')
    .toLowerCase();

/** For each way that people type, `count` queries for places drawn at random from a gazetteer. */
export function typedQueries(
  { streets, landmarks }: Gazetteer,
  count: number,
  seed: number,
): Record<string, TypedQuery[]> {
  const dice = seededDice(seed);
  const houses = streets.flatMap((street) => street.houses);
  const plainHouses = houses.filter(
    ({ number, postcode }) => postcode && /^\d+[a-z]?$/i.test(number),
  );
  const named = [...streets, ...landmarks];
  const draw = <Item>(items: Item[]): Item[] =>
    Array.from({ length: items.length > 0 ? count : 0 }, () => dice.pick(items));

  function withTypo(text: string): string {
    const word = text.split(/\W/).reduce((a, b) => (b.length > a.length ? b : a));
    const at = Math.floor(dice.between(1, word.length - 1));
    const [head, letter, next, tail] = [
      word.slice(0, at),
      word[at],
      word[at + 1],
      word.slice(at + 2),
    ];
    const wrong = dice.pick([...'aeioustnr']);
    const slips = [[next], [next, letter], [wrong, next], [letter, wrong, next]];
    return text.replace(word, [head, ...dice.pick(slips), tail].join(''));
  }

  const forHouses = (type: (house: House) => string): TypedQuery[] =>
    draw(plainHouses).map((house) => ({
      query: type(house),
      targets: houses
        .filter(({ number, street }) => number === house.number && street === house.street)
        .map(({ at }) => at),
      withinMetres: 40,
    }));

  const forPostcodes = (type: (postcode: string) => string): TypedQuery[] =>
    draw(plainHouses).map(({ postcode = '' }) => ({
      query: type(postcode),
      targets: houses.filter((house) => house.postcode === postcode).map(({ at }) => at),
      withinMetres: 40,
    }));

  const forNames = (names: string[], type = (name: string) => name): TypedQuery[] =>
    draw(names).map((name) => ({
      query: type(name),
      targets: named
        .filter((place) => [place.name, ...place.aliases].includes(name))
        .flatMap((place) => [place, ...('houses' in place ? place.houses : [])])
        .map(({ at }) => at),
      withinMetres: 100,
    }));

  const cutShort = (name: string): string => name.slice(0, -2);
  const beginnings = countBy(named, ({ name }) => cutShort(name));
  const landmarkNames = landmarks.map(({ name }) => name);
  const longNames = landmarkNames.filter(
    (name) => / \w{5,}$/.test(name) && beginnings[cutShort(name)] === 1,
  );

  return {
    'number and street': forHouses(({ number, street }) => `${number} ${street}`),
    'number last': forHouses(({ number, street }) => `${street} ${number}`),
    abbreviated: forHouses(({ number, street }) => `${number} ${shortened(street)}`),
    'whole address': forHouses(
      (house) => `${house.number}, ${house.street}, ${house.town} ${house.postcode}`,
    ),
    'typo in a street': forHouses(({ number, street }) => `${number} ${withTypo(street)}`),
    postcode: forPostcodes((postcode) => postcode),
    'postcode without its space': forPostcodes((postcode) =>
      postcode.replace(' ', '').toLowerCase(),
    ),
    'unknown number': forNames(
      streets.map(({ name }) => name),
      (name) => `987 ${name}`,
    ),
    'name of a place': forNames(landmarkNames),
    'unfinished name': forNames(longNames, cutShort),
    'typo in a name': forNames(longNames, withTypo),
    'other name': forNames(named.flatMap(({ aliases }) => aliases.slice(0, 1))),
  };
}

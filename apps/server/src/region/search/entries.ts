import { compact, groupBy, isSubset, memoize, minBy, once, uniq } from 'es-toolkit';
import type { Address, Gazetteer, House, Landmark, Named } from '../content';
import { listingOfStreet, type Listing } from '../gazetteer/addressStyle';
import { isSettlement } from '../gazetteer/compile';
import { PROMINENCE } from '../gazetteer/prominence';
import { boxAround, kmBetween, middleOf } from '../geometry';
import { indexByNumber, numbersIn } from './houseNumbers';
import { wordsOf } from './words';

/** A street, a landmark or a postcode, as search sees it. */
export interface Entry {
  listing: Listing;
  prominence: number;
  /** A query has to match one of these. */
  names: Name[];
  /** Words that may come with a name: the street, district, town and postcode. */
  surroundings: string[];
  houses: House[];
  housesByNumber: () => Map<string, House[]>;
}

export interface Name {
  words: string[];
  kind: 'own' | 'alias' | 'categoryInName' | 'category';
}

const CATEGORIES: Partial<Record<Landmark['class'], string[]>> = {
  station: ['station', 'train station', 'railway station', 'estación', 'estación de tren'],
  hospital: ['hospital'],
  test_centre: ['driving test centre', 'centro de exámenes'],
  school: ['colegio', 'escuela'],
  park: ['parque'],
};

export const postcodeWord = (postcode: string): string => wordsOf(postcode).join('');

function namesOf({ name, aliases }: Named): Name[] {
  const unhyphenated = name.includes('-') ? [name.replaceAll('-', '')] : [];
  return [
    { words: wordsOf(name), kind: 'own' },
    ...[...unhyphenated, ...aliases].map((alias): Name => ({
      words: wordsOf(alias),
      kind: 'alias',
    })),
  ];
}

/** For "hospital", the General Hospital comes before a hospital called the Injuries Unit. */
function categoryName(words: string[], { name }: Named): Name {
  return { words, kind: isSubset(wordsOf(name), words) ? 'categoryInName' : 'category' };
}

const withHouses = (houses: House[]): Pick<Entry, 'houses' | 'housesByNumber'> => ({
  houses,
  housesByNumber: once(() => indexByNumber(houses)),
});

export function entriesOf({ streets, landmarks }: Gazetteer, regionName: string): Entry[] {
  const settlements = landmarks.filter(isSettlement);
  const inEveryLanguage = memoize((name: string) =>
    [name, ...(settlements.find((each) => each.name === name)?.aliases ?? [])].flatMap(wordsOf),
  );

  function surroundingsOf(addresses: Address[]): string[] {
    const names = addresses.flatMap(({ street, district, town }) => [street, district, town]);
    return uniq([
      ...compact(uniq([regionName, ...names])).flatMap((name) => inEveryLanguage(name)),
      ...compact(uniq(addresses.map(({ postcode }) => postcode))).map(postcodeWord),
    ]);
  }

  const streetEntries = streets.map((street): Entry => ({
    listing: listingOfStreet(street),
    prominence: PROMINENCE.street,
    names: namesOf(street),
    surroundings: surroundingsOf([
      street,
      ...street.houses.map((house) => ({ ...house, street: undefined })),
    ]),
    ...withHouses(street.houses),
  }));

  const landmarkEntries = landmarks.map((landmark): Entry => {
    const categories = compact([landmark.category, ...(CATEGORIES[landmark.class] ?? [])]).map(
      wordsOf,
    );
    return {
      listing: landmark,
      prominence: PROMINENCE[landmark.class],
      names: [...namesOf(landmark), ...categories.map((words) => categoryName(words, landmark))],
      surroundings: [
        ...surroundingsOf([landmark]),
        ...categories.flat(),
        ...numbersIn(landmark.number ?? ''),
      ],
      ...withHouses([]),
    };
  });

  const coded = streets.flatMap(({ houses }) => houses).filter(({ postcode }) => postcode);
  const wordOf = memoize(postcodeWord);
  const byPostcode = groupBy(coded, ({ postcode = '' }) => wordOf(postcode));
  const postcodeEntries = Object.entries(byPostcode).map(([word, houses]): Entry => {
    const middle = middleOf(boxAround(houses.map(({ at }) => at)));
    const central = minBy(houses, ({ at }) => kmBetween(at, middle));
    return {
      listing: { at: middle, ...central, name: central?.postcode, number: undefined },
      prominence: PROMINENCE.postcode,
      names: [{ words: [word], kind: 'own' }],
      surroundings: surroundingsOf(houses),
      ...withHouses(houses),
    };
  });

  return [...streetEntries, ...landmarkEntries, ...postcodeEntries];
}

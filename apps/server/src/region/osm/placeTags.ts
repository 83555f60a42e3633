import { compact, uniq } from 'es-toolkit';
import type { Address, Landmark, Named } from '../content';
import type { Position } from '../geometry';
import type { Tags } from './extract';
import { anyOf } from './mapTags';

const ALIAS_KEY = /^(?:(?:alt|old|short|official|loc|int)_)?name(?::[a-z]{2,3}(?:-\w+)?)?$|^brand$/;
const CATEGORY_KEYS = ['amenity', 'shop', 'tourism', 'leisure', 'healthcare', 'office', 'craft'];
const TEST_CENTRE_NAME = /driving test|centro de ex[aá]menes/i;

/** Signs and stops are named after the street or place beside them, and would crowd it out. */
const isStreetFurniture = anyOf(`highway=bus_stop public_transport=stop_position,platform
  information=board,guidepost,map amenity=post_box,bench,bicycle_parking,atm,vending_machine`);

const CLASSES = (
  [
    ['town', 'place=city,town'],
    ['district', 'place=suburb,quarter,neighbourhood,village,hamlet'],
    ['station', 'railway=station,halt'],
    ['hospital', 'amenity=hospital'],
    ['test_centre', 'amenity=driver_testing government=driving_test'],
    ['school', 'amenity=school,college,university'],
    ['park', 'leisure=park,nature_reserve,common landuse=recreation_ground'],
    ['minor', 'amenity=parking,parking_entrance tourism=artwork'],
    ['place', `${CATEGORY_KEYS.join(' ')} aeroway=aerodrome,terminal landuse=retail`],
    ['minor', 'building historic place addr:housename addr:housenumber man_made=bridge,works'],
    ['minor', 'landuse=commercial,industrial,residential,cemetery,farmyard natural=beach,wood'],
  ] as const
).map(([kind, tagList]) => ({ kind, matches: anyOf(tagList) }));

/** Mappers name a station after its town, which in a list reads as the town. */
const STATION_NAMES: Partial<Record<string, (name: string) => string>> = {
  en: (name) => (/station/i.test(name) ? name : `${name} Station`),
  es: (name) => (/estaci[oó]n/i.test(name) ? name : `Estación de ${name}`),
};

const tidy = (text?: string): string | undefined =>
  text?.replace(/[\s\p{Cc}]+/gu, ' ').trim() || undefined;

export function namedBy(tags: Tags): Named | undefined {
  const name = tidy(tags.name ?? tags['addr:housename']);
  if (!name) return undefined;
  const aliases = Object.entries(tags).flatMap(([key, value = '']) =>
    ALIAS_KEY.test(key) ? value.split(';').map(tidy) : [],
  );
  return { name, aliases: uniq(compact(aliases)).filter((alias) => alias !== name) };
}

export function addressOf(tags: Tags, at: Position): Address {
  const street = tidy(tags['addr:street'] ?? tags['addr:place']);
  return {
    at,
    number: street && tidy(tags['addr:housenumber']?.replace(/\s*;\s*/g, '/')),
    street,
    town: tidy(tags['addr:city']),
    postcode: tidy((tags['addr:postcode'] ?? tags.postal_code)?.split(';')[0])?.toUpperCase(),
  };
}

export function landmarkOf(tags: Tags, address: Address, language: string): Landmark | undefined {
  const named = namedBy(tags);
  const kind = named && CLASSES.find(({ matches }) => matches(tags))?.kind;
  if (!named || !kind || isStreetFurniture(tags)) return undefined;

  const category = CATEGORY_KEYS.map((key) => tags[key]).find((value) => value && value !== 'yes');
  return {
    ...address,
    ...named,
    name: (kind === 'station' && STATION_NAMES[language]?.(named.name)) || named.name,
    class: TEST_CENTRE_NAME.test(named.name) ? 'test_centre' : kind,
    category: category?.replaceAll('_', ' '),
  };
}

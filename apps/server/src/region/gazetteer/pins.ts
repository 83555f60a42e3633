import type { Place } from '@dlt/domain/contract/values';
import type { Point } from '@dlt/domain/geo';
import type { Language, Localized } from '@dlt/domain/language';
import type { Gazetteer, RegionFacts } from '../content';
import { positionOf, type Position } from '../geometry';
import { indexByDistance } from '../spatialIndex';
import { listingOfStreet, placeOf, type Listing } from './addressStyle';
import { indexCourses, isSettlement } from './compile';

const AT_KM = 0.04;
const NEAR_KM = [0.15, 0.5];

const NEAR: Localized = { en: 'Near', es: 'Cerca de' };
const DROPPED_PIN: Localized = { en: 'Dropped pin', es: 'Punto en el mapa' };

export interface PinNamer {
  /** The pin's own position, so that the car comes to that spot, under the nearest address. */
  placeAt(pin: Point, language: Language): Place;
}

export function pinNamer({ streets, landmarks }: Gazetteer, { country }: RegionFacts): PinNamer {
  const nearestStreet = indexCourses(streets);
  const nearestDoor = indexByDistance<Listing>([
    ...streets.flatMap(({ houses }) => houses),
    // One with a number is among the houses already.
    ...landmarks.filter((landmark) => !landmark.number && !isSettlement(landmark)),
  ]);

  function placeWithin(km: number, at: Position): Place | undefined {
    const street = nearestStreet(at, km)?.street;
    const listing = nearestDoor(at, km) ?? (street && listingOfStreet(street));
    return listing && placeOf(listing, country);
  }

  function wordsFor(pin: Point, language: Language): Pick<Place, 'label' | 'address'> {
    const at = positionOf(pin);
    const here = placeWithin(AT_KM, at);
    if (here) return here;

    const nearby = NEAR_KM.map((km) => placeWithin(km, at)).find(Boolean);
    if (nearby) return { ...nearby, label: `${NEAR[language]} ${nearby.label}` };
    return {
      label: DROPPED_PIN[language],
      address: `${pin.lat.toFixed(5)}, ${pin.lon.toFixed(5)}`,
    };
  }

  return {
    placeAt: (pin, language) => ({ ...wordsFor(pin, language), lat: pin.lat, lon: pin.lon }),
  };
}

import type { SavedPickup } from '@dlt/domain/contract/pickups';
import type { Place } from '@dlt/domain/contract/values';
import type { Point } from '@dlt/domain/geo';
import type { IconName } from '@/components/Icon';
import { i18n } from '@/config/i18n';

export const PICKUP_ICONS: Record<SavedPickup['kind'], IconName> = {
  home: 'home-outline',
  school: 'school-outline',
  custom: 'star-outline',
};

export const nameOf = ({ label, address }: Place): string => label || address;

/** What a place's address adds to its name. */
export function whereaboutsOf(place: Place): string {
  const name = nameOf(place);
  if (place.address === name) return '';
  return place.address.startsWith(`${name}, `)
    ? place.address.slice(name.length + 2)
    : place.address;
}

export const inFull = (place: Place): string =>
  [nameOf(place), whereaboutsOf(place)].filter(Boolean).join(', ');

/** Exactly this point, under a known place's name if there is one. */
export function placeAt({ lat, lon }: Point, named?: Place): Place {
  const address = `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
  return { label: i18n.t('places.droppedPin'), address, ...named, lat, lon };
}

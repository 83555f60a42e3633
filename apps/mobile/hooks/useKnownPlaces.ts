import type { Place } from '@dlt/domain/contract/values';
import type { IconName } from '@/components/Icon';
import { useListPickupsQuery } from '@/store/pickups';
import { useListRecentPlacesQuery } from '@/store/places';
import { inFull, nameOf, PICKUP_ICONS, whereaboutsOf } from '@/utils/places';

/** A place, with the row that offers it. */
export interface Suggestion {
  place: Place;
  note?: string;
  row: { icon: IconName; title: string; detail: string };
}

export const suggest = (place: Place, icon: IconName): Suggestion => ({
  place,
  row: { icon, title: nameOf(place), detail: whereaboutsOf(place) },
});

/** My saved places, and the other places of my latest trips. */
export function useKnownPlaces(): Record<'saved' | 'recent', Suggestion[]> {
  const saved = useListPickupsQuery().data?.items ?? [];
  const recent = useListRecentPlacesQuery().data?.items ?? [];
  const savedNames = new Set(saved.map(({ place }) => inFull(place)));
  return {
    saved: saved.map(({ kind, label, place, note }) => ({
      place,
      note: note ?? undefined,
      row: { icon: PICKUP_ICONS[kind], title: label, detail: inFull(place) },
    })),
    recent: recent
      .filter((place) => !savedNames.has(inFull(place)))
      .map((place) => suggest(place, 'time-outline')),
  };
}

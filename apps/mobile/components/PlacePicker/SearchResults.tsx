import type { Point } from '@dlt/domain/geo';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/Empty';
import { Loaded } from '@/components/Loaded';
import { suggest } from '@/hooks/useKnownPlaces';
import { useSearchPlacesQuery } from '@/store/places';
import type { Picking } from './picking';
import { PlaceRow } from './PlaceRow';
import { useSettled } from './useSettled';

export function SearchResults({
  search,
  near,
  ...picking
}: Picking & { search: string; near: Point }): ReactNode {
  const { t } = useTranslation();
  // The position is taken once, so that a new fix cannot reorder the list under a finger.
  const [{ lat, lon }] = useState(near);
  const query = { q: useSettled(search), lat, lon };
  // The last results stay while the next ones load.
  const { data, error, refetch } = useSearchPlacesQuery({ query });
  return (
    <Loaded query={{ currentData: error ? undefined : data, error, refetch }} rowHeight={48}>
      {({ items }) =>
        items.length ? (
          items.map((place, rank) => (
            <PlaceRow key={rank} {...picking} {...suggest(place, 'location-outline')} />
          ))
        ) : (
          <Empty icon="search-outline" message={t('places.noMatch')} />
        )
      }
    </Loaded>
  );
}

import type { Point } from '@dlt/domain/geo';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/Empty';
import { Loaded } from '@/components/Loaded';
import { useSearchPlacesQuery } from '@/store/places';
import { PlaceRow } from './PlaceRow';
import type { Picking } from './shared';

const TYPING_PAUSE = 150;

export function SearchResults({ search, near, ...picking }: Picking & { search: string; near: Point }): ReactNode {
  const { t } = useTranslation();
  // The position is taken once, so that a new fix cannot reorder the list under a finger.
  const [query, setQuery] = useState({ q: search, lat: near.lat, lon: near.lon });
  useEffect(() => {
    const pause = setTimeout(() => setQuery((last) => ({ ...last, q: search })), TYPING_PAUSE);
    return () => clearTimeout(pause);
  }, [search]);

  // The last results stay while the next ones load.
  const { data, error, refetch } = useSearchPlacesQuery({ query });
  return (
    <Loaded query={{ currentData: error ? undefined : data, error, refetch }} rowHeight={48}>
      {({ items }) =>
        items.length ? (
          items.map((place, rank) => <PlaceRow key={rank} {...picking} icon="location-outline" place={place} />)
        ) : (
          <Empty icon="search-outline" message={t('places.noMatch')} />
        )
      }
    </Loaded>
  );
}

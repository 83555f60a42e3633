import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Rule } from '@/components/Layout';
import { Heading } from '@/components/Text';
import { useListPickupsQuery } from '@/store/pickups';
import { useListRecentPlacesQuery } from '@/store/places';
import { PICKUP_ICONS } from '@/utils/places';
import { PlaceRow } from './PlaceRow';
import type { Picking } from './shared';

export function KnownPlaces(picking: Picking): ReactNode {
  const { t } = useTranslation();
  const saved = useListPickupsQuery().data?.items ?? [];
  const recent = useListRecentPlacesQuery().data?.items ?? [];
  const savedAddresses = new Set(saved.map(({ place }) => place.address));

  return (
    <>
      <Group title={t('places.saved')}>
        {saved.map(({ id, kind, label, place, note }) => (
          <PlaceRow key={id} {...picking} icon={PICKUP_ICONS[kind]} place={place} savedAs={label} note={note ?? undefined} />
        ))}
      </Group>
      <Group title={t('places.recent')}>
        {recent
          .filter(({ address }) => !savedAddresses.has(address))
          .map((place, index) => <PlaceRow key={index} {...picking} icon="time-outline" place={place} />)}
      </Group>
    </>
  );
}

function Group({ title, children }: { title: string; children: ReactNode[] }): ReactNode {
  if (!children.length) return null;
  return (
    <>
      <Rule />
      <Heading size="small" tone="muted" style={{ marginTop: 8 }}>
        {title}
      </Heading>
      {children}
    </>
  );
}

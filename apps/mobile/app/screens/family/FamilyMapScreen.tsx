import type { Reply } from '@dlt/domain/contract';
import { ABOARD } from '@dlt/domain/statuses';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/Empty';
import { Itinerary } from '@/components/Itinerary';
import { LastSeen } from '@/components/LastSeen';
import { Row, Rule } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { MapWithSheet } from '@/components/MapWithSheet';
import { ProviderCard } from '@/components/ProviderCard';
import { Screen } from '@/components/Screen';
import { StatusBadge } from '@/components/StatusBadge';
import { Heading, Text } from '@/components/Text';
import { TownMap, type MapPin } from '@/components/TownMap';
import { useGetFamilyLocationQuery, useListFamilyLinksQuery } from '@/store/family';
import { failureOf } from '@/utils/failure';

type Whereabouts = Reply<'getFamilyLocation'>;

export function FamilyMapScreen({ route }: StaticScreenProps<{ linkId: string }>): ReactNode {
  const { t } = useTranslation();
  const { linkId } = route.params;
  const link = useListFamilyLinksQuery().data?.items.find(({ id }) => id === linkId);

  return (
    <Screen bleed title={link?.ownerName ?? t('shell.tabs.Family')}>
      <LiveView linkId={linkId} />
    </Screen>
  );
}

function LiveView({ linkId }: { linkId: string }): ReactNode {
  const { t } = useTranslation();
  const location = useGetFamilyLocationQuery({ params: { id: linkId }, query: {} });
  if (failureOf(location.error).status === 404)
    return <Empty icon="eye-off-outline" message={t('family.map.ended')} />;

  return (
    <Loaded query={location}>
      {(whereabouts) =>
        whereabouts.sharing ? (
          <MapWithSheet map={<OwnerMap {...whereabouts} />} subject={whereabouts.trip?.status}>
            <TripSummary {...whereabouts} />
          </MapWithSheet>
        ) : (
          <Empty icon="pause-outline" message={t('family.map.paused')}>
            <Text centred size="small" tone="muted" style={{ maxWidth: 288 }}>
              {t('family.map.pausedHelp')}
            </Text>
          </Empty>
        )
      }
    </Loaded>
  );
}

function OwnerMap({ position, trip }: Whereabouts): ReactNode {
  const { t } = useTranslation();
  // Not by the position's source: aboard, the phone and the car take turns at being the fresher.
  const aboard = trip !== null && ABOARD.includes(trip.status);
  const pins: MapPin[] = [];
  if (trip?.pickup && !(aboard && trip.destination))
    pins.push({ kind: 'pickup', point: trip.pickup });
  if (trip?.destination) pins.push({ kind: 'destination', point: trip.destination });
  if (position && !aboard) pins.push({ kind: 'person', point: position });
  return <TownMap label={t('family.map.label')} pins={pins} car={aboard ? position : null} />;
}

function TripSummary({ position, trip }: Whereabouts): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row wrap justify="space-between">
        <Heading>
          {t(
            trip
              ? `family.map.${ABOARD.includes(trip.status) ? 'aboard' : 'awaiting'}.${trip.kind}`
              : 'family.map.noTrip',
          )}
        </Heading>
        {trip && <StatusBadge kind={trip.kind} status={trip.status} />}
      </Row>
      <Text size="small" tone="muted">
        {t(position ? `family.map.source.${position.source}` : 'family.map.waiting')}
      </Text>
      {position && <LastSeen position={position} />}
      {trip && (
        <>
          <Rule />
          <ProviderCard provider={trip.provider} />
          <Itinerary from={trip.pickup} to={trip.destination} />
        </>
      )}
    </>
  );
}

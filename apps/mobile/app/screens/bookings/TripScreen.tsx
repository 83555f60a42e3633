import type { Trip } from '@dlt/domain/contract/trips';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { CashLine } from '@/components/CashLine';
import { Itinerary } from '@/components/Itinerary';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Loaded } from '@/components/Loaded';
import { ProviderCard } from '@/components/ProviderCard';
import { RateTrip } from '@/components/RateTrip';
import { Screen } from '@/components/Screen';
import { StatusBadge } from '@/components/StatusBadge';
import { Heading, Text } from '@/components/Text';
import { TripOutcome } from '@/components/TripOutcome';
import { dial } from '@/device/dial';
import { useFormats } from '@/hooks/useFormats';
import { useGetTripQuery } from '@/store/trips';
import { lastStopOf, otherSideOf, startOf } from '@/utils/trips';
import { TripActions } from './TripActions';

export function TripScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useGetTripQuery({ params: { id: route.params.tripId } });
  return (
    <Screen title={t('trips.booking')}>
      <Loaded query={query}>{(trip) => <Details trip={trip} />}</Loaded>
    </Screen>
  );
}

function Details({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { dayAndTime } = useFormats();
  const isLesson = trip.kind === 'lesson';

  return (
    <>
      <Column gap={6}>
        <Heading size="title">{dayAndTime(startOf(trip))}</Heading>
        <Row wrap justify="space-between">
          <Text tone="muted">
            {isLesson
              ? t('trips.lessonOf', { count: trip.durationMin })
              : `${t('common.tripKind.ride')} · ${t(`common.carClass.${trip.carClass}`)}`}
          </Text>
          <StatusBadge kind={trip.kind} status={trip.status} />
        </Row>
        <CashLine trip={trip} />
      </Column>
      <TripOutcome trip={trip} />
      <OtherSide trip={trip} />
      <Itinerary from={trip.pickup} to={lastStopOf(trip)} />
      {trip.note ? (
        <Callout icon="chatbox-outline" title={t('trips.note')} message={trip.note} />
      ) : null}
      <RateTrip trip={trip} />
      <TripActions trip={trip} />
    </>
  );
}

function OtherSide({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const other = otherSideOf(trip);
  const neverHadOne =
    trip.kind === 'ride' && trip.side === 'customer' && trip.status !== 'completed';
  if (!other)
    return neverHadOne ? null : (
      <ListRow icon="person-outline" title={t('common.deletedAccount')} />
    );

  const { name, phone } = other;
  return (
    <Card>
      {trip.side === 'customer' && trip.provider ? (
        <ProviderCard provider={trip.provider} />
      ) : (
        <ListRow icon="person-outline" title={name} />
      )}
      {phone ? (
        <Button
          variant="outlined"
          icon="call-outline"
          label={t('common.call')}
          onPress={() => dial(phone)}
        />
      ) : null}
    </Card>
  );
}

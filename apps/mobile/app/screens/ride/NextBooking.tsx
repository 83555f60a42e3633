import type { Trip } from '@dlt/domain/contract/trips';
import { ACTIVE } from '@dlt/domain/statuses';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Shimmer } from '@/components/Shimmer';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useFormats';
import { useUpcomingTrips } from '@/hooks/useUpcomingTrips';
import { nameOf } from '@/utils/places';
import { startOf } from '@/utils/trips';

/** A banner for each booking that is happening now, or else for the next one. */
export function NextBooking(): ReactNode {
  const { t } = useTranslation();
  const { currentData: trips, error } = useUpcomingTrips('customer');
  if (!trips && !error) return <Shimmer rows={1} rowHeight={20} />;
  if (!trips?.length)
    return (
      <Text tone="muted" style={{ marginTop: -8 }}>
        {t(trips ? 'ride.home.noBookings' : 'ride.home.bookingsUnknown')}
      </Text>
    );

  const active = trips.filter(({ status }) => ACTIVE.includes(status));
  return (active.length ? active : trips.slice(0, 1)).map((trip) => (
    <BookingBanner key={trip.id} trip={trip} />
  ));
}

function BookingBanner({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { dayAndTime } = useFormats();
  const isActive = ACTIVE.includes(trip.status);
  const isRide = trip.kind === 'ride';
  const name = isRide ? trip.destination && nameOf(trip.destination) : trip.provider?.name;

  return (
    <Card highlighted={isActive} onPress={() => navigate('Tracking', { tripId: trip.id })}>
      <Row gap={12}>
        <Icon name={isRide ? 'car-outline' : 'school-outline'} />
        <Column gap={4} grow>
          <Text weight="semibold" numberOfLines={2}>
            {name
              ? t(isRide ? 'ride.home.rideTo' : 'ride.home.lessonWith', { name })
              : t(`common.tripKind.${trip.kind}`)}
          </Text>
          <Row wrap>
            <StatusBadge kind={trip.kind} status={trip.status} />
            <Text size="small" tone="muted">
              {isActive ? t('ride.home.follow') : dayAndTime(startOf(trip))}
            </Text>
          </Row>
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Card>
  );
}

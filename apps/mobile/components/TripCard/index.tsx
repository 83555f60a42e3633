import type { Trip } from '@dlt/domain/contract/trips';
import { ACTIVE } from '@dlt/domain/statuses';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BookAgain } from '@/components/BookAgain';
import { Card } from '@/components/Card';
import { CashLine } from '@/components/CashLine';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { RateTrip } from '@/components/RateTrip';
import { StatusBadge } from '@/components/StatusBadge';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useFormats';
import { lastStopOf, otherSideOf, startOf } from '@/utils/trips';

export const TripCard = memo(function TripCard({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { dayAndTime } = useFormats();
  const { navigate } = useNavigation();
  const liveScreen = trip.side === 'customer' ? 'Tracking' : 'Job';
  const isLesson = trip.kind === 'lesson';
  const what = isLesson
    ? t('trips.lessonOf', { count: trip.durationMin })
    : t('common.tripKind.ride');
  const stops = [trip.pickup, lastStopOf(trip)].flatMap((stop) => stop?.label ?? []);

  return (
    <Card highlighted={ACTIVE.includes(trip.status)} style={{ gap: 12 }}>
      <Tappable
        style={{ gap: 8 }}
        onPress={() =>
          navigate(ACTIVE.includes(trip.status) ? liveScreen : 'Trip', { tripId: trip.id })
        }
      >
        <Row wrap justify="space-between">
          <Text weight="semibold">{dayAndTime(startOf(trip))}</Text>
          <StatusBadge kind={trip.kind} status={trip.status} />
        </Row>
        <Fact
          icon={isLesson ? 'school-outline' : 'car-outline'}
          text={[what, otherSideOf(trip)?.name].filter(Boolean).join(' · ')}
        />
        {stops.length > 0 && <Fact icon="location-outline" text={stops.join(' → ')} />}
        <CashLine trip={trip} />
      </Tappable>
      <RateTrip trip={trip} />
      <BookAgain trip={trip} variant="outlined" />
    </Card>
  );
});

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} />
      <Text size="small" grow>
        {text}
      </Text>
    </Row>
  );
}

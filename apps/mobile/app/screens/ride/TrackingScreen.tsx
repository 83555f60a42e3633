import type { Trip } from '@dlt/domain/contract/trips';
import { UNFINISHED } from '@dlt/domain/statuses';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnceLoaded } from '@/components/OnceLoaded';
import { useGetTripQuery } from '@/store/trips';
import { Ending } from './tracking/Ending';
import { LiveTrip } from './tracking/LiveTrip';

/** A customer's ride or lesson, from the search for a car to the cash at the end. */
export function TrackingScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useGetTripQuery({ params: { id: route.params.tripId } });
  return (
    <OnceLoaded title={t('tracking.loadingTitle')} query={query}>
      {(trip) => <Tracking trip={trip} />}
    </OnceLoaded>
  );
}

function Tracking({ trip }: { trip: Trip }): ReactNode {
  if (trip.side === 'provider') return <ToJobPanel trip={trip} />;
  return UNFINISHED.includes(trip.status) ? (
    <LiveTrip key={trip.id} trip={trip} />
  ) : (
    <Ending trip={trip} />
  );
}

function ToJobPanel({ trip: { id } }: { trip: Trip }): null {
  const navigation = useNavigation();
  useEffect(
    () => navigation.dispatch(StackActions.replace('Job', { tripId: id })),
    [navigation, id],
  );
  return null;
}

import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Empty } from '@/components/Empty';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useUpcomingTrips } from '@/hooks/useUpcomingTrips';
import { useGetTripQuery } from '@/store/trips';
import { RideForm } from './request/RideForm';
import { orderOf } from './useRequestRide';

export function RideRequestScreen({
  route,
}: StaticScreenProps<{ retryOf?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const { dispatch } = useNavigation();
  const retryOf = route.params?.retryOf;
  const unfinished = useUpcomingTrips('customer').currentData?.find(
    ({ id, kind }) => kind === 'ride' && id !== retryOf,
  );
  const form = retryOf ? <FormLike tripId={retryOf} /> : <RideForm />;

  return (
    <Screen bleed title={t('ride.home.ride')}>
      {unfinished ? (
        <Empty icon="car-outline" message={t('ride.alreadyRiding')}>
          <Button
            label={t('ride.follow')}
            onPress={() => dispatch(StackActions.replace('Tracking', { tripId: unfinished.id }))}
          />
        </Empty>
      ) : (
        form
      )}
    </Screen>
  );
}

function FormLike({ tripId }: { tripId: string }): ReactNode {
  const query = useGetTripQuery({ params: { id: tripId } });
  return (
    <Loaded query={query}>
      {(trip) => <RideForm start={{ ...orderOf(trip), copyOf: tripId }} />}
    </Loaded>
  );
}

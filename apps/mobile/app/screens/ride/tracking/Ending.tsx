import type { Trip } from '@dlt/domain/contract/trips';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CashLine } from '@/components/CashLine';
import { Itinerary } from '@/components/Itinerary';
import { Column } from '@/components/Layout';
import { ProviderCard } from '@/components/ProviderCard';
import { RateTrip } from '@/components/RateTrip';
import { Screen } from '@/components/Screen';
import { StatusBadge } from '@/components/StatusBadge';
import { Heading, Text } from '@/components/Text';
import { TripOutcome } from '@/components/TripOutcome';
import { colours, radii } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { lastStopOf } from '@/utils/trips';
import { CarPicture } from '../CarPicture';
import { orderOf, useRequestRide, type RideOrder } from '../useRequestRide';
import { DetailsButton } from './DetailsButton';
import { stageOf } from './stage';

export function Ending({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { id, kind, status } = trip;
  const unserved = status === 'no_driver' ? orderOf(trip) : undefined;

  return (
    <Screen
      title={t(`tracking.title.${kind}`)}
      right={<DetailsButton tripId={id} />}
      footer={
        unserved ? (
          <SecondTry tripId={id} order={unserved} />
        ) : (
          <Button label={t('common.done')} onPress={goBack} />
        )
      }
    >
      <Column align="center" gap={8}>
        <View style={[styles.disc, status === 'completed' && styles.arrived]}>
          <CarPicture kind={kind === 'ride' ? 'taxi' : 'lesson'} width={100} />
        </View>
        <Heading centred size="display" aria-live="polite">
          {t(`tracking.headline.${stageOf(trip)}`)}
        </Heading>
        <StatusBadge kind={trip.kind} status={status} />
        {unserved && (
          <Text centred tone="muted">
            {t('tracking.detail.no_driver')}
          </Text>
        )}
      </Column>
      <TripOutcome trip={trip} />
      {status === 'completed' && (
        <>
          <Card highlighted style={styles.cash}>
            <CashLine large trip={trip} />
          </Card>
          {trip.provider && (
            <Card>
              <ProviderCard provider={trip.provider} />
              <RateTrip trip={trip} />
            </Card>
          )}
        </>
      )}
      {trip.pickup && (
        <Card>
          <Itinerary from={trip.pickup} to={lastStopOf(trip)} />
        </Card>
      )}
    </Screen>
  );
}

function SecondTry({ tripId, order }: { tripId: string; order: RideOrder }): ReactNode {
  const { t } = useTranslation();
  const { dispatch } = useNavigation();
  const [request, busy] = useRequestRide();
  return (
    <>
      <Button online label={t('common.tryAgain')} busy={busy} onPress={() => request(order)} />
      <Button
        variant="outlined"
        label={t('tracking.changeRide')}
        onPress={() => dispatch(StackActions.replace('RideRequest', { retryOf: tripId }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 128,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colours.fill,
  },
  arrived: { backgroundColor: colours.accentTint },
  cash: { alignItems: 'center', paddingVertical: 20 },
});

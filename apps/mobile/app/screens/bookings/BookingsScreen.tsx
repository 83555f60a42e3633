import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { TripList } from '@/components/TripList';

export function BookingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Screen bleed title={t('trips.title')}>
      <TripList
        side="customer"
        actions={
          <Row wrap justify="center">
            <Button
              variant="outlined"
              label={t('ride.home.lesson')}
              onPress={() => navigate('Instructors')}
            />
            <Button
              variant="outlined"
              label={t('ride.home.ride')}
              onPress={() => navigate('RideRequest')}
            />
          </Row>
        }
      />
    </Screen>
  );
}

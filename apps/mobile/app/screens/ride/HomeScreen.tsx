import { isWithin } from '@dlt/domain/geo';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Layout';
import { MapWithSheet } from '@/components/MapWithSheet';
import { Screen } from '@/components/Screen';
import { Heading, Text } from '@/components/Text';
import { scalable } from '@/components/Text/scalable';
import { TownMap } from '@/components/TownMap';
import { WatchedBy } from '@/components/WatchedBy';
import { GUTTER } from '@/constants/theme';
import { useMe, useRegion } from '@/hooks/useAccount';
import { useMyPosition } from '@/hooks/useMyPosition';
import { CarPicture } from './CarPicture';
import { NextBooking } from './NextBooking';

const SERVICES = [
  { name: 'lesson', car: 'lesson', screen: 'Instructors' },
  { name: 'ride', car: 'taxi', screen: 'RideRequest' },
] as const;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { name } = useMe();

  return (
    <Screen bleed title={t('shell.tabs.Home')}>
      <MapWithSheet map={<WhereIAm />}>
        <Heading size="title" numberOfLines={1}>
          {t('ride.home.greeting', { name })}
        </Heading>
        <NextBooking />
        <Row wrap gap={12} align="stretch">
          {SERVICES.map((service) => (
            <Card
              key={service.name}
              onPress={() => navigate(service.screen)}
              style={styles.service}
            >
              <CarPicture kind={service.car} width={100} />
              <Column gap={2}>
                <Text weight="semibold">{t(`ride.home.${service.name}`)}</Text>
                <Text size="small" tone="muted">
                  {t(`ride.home.${service.name}Detail`)}
                </Text>
              </Column>
            </Card>
          ))}
        </Row>
        <WatchedBy />
      </MapWithSheet>
    </Screen>
  );
}

function WhereIAm(): ReactNode {
  const { t } = useTranslation();
  const { name: region, bounds } = useRegion();
  const { position, access, ask } = useMyPosition();
  const isOutOfTown = position !== null && !isWithin(position, bounds);

  return (
    <>
      <TownMap label={t('ride.home.map')} me={isOutOfTown ? null : position} />
      {access === 'unasked' && (
        <Chip
          icon="navigate-outline"
          label={t('ride.home.showMe')}
          onPress={ask}
          style={styles.ask}
        />
      )}
      {isOutOfTown && (
        <View style={styles.notice}>
          <Callout message={t('places.youAreOutside', { region })} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  service: { flexGrow: 1, flexBasis: scalable(130), justifyContent: 'flex-start' },
  ask: { position: 'absolute', top: 12, alignSelf: 'center' },
  notice: { position: 'absolute', top: 12, left: GUTTER, right: GUTTER },
});

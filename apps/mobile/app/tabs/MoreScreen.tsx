import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Portrait } from '@/components/Portrait';
import { Screen } from '@/components/Screen';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { scalable } from '@/components/Text/scalable';
import { useMe } from '@/hooks/useAccount';
import { TABS_BY_SIDE, useSide } from './sides';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const me = useMe();
  const [side] = useSide();
  const otherSide = side === 'customer' ? me.providerKind : 'customer';

  return (
    <Screen title={t('shell.tabs.More')}>
      <Tappable onPress={() => navigate('Profile')}>
        <Row gap={12}>
          <Portrait photoUrl={me.photoUrl} size={56} />
          <Column gap={2} grow>
            <Text size="heading" weight="semibold">
              {me.name}
            </Text>
            <Text size="small" tone="muted">
              {me.phone}
            </Text>
          </Column>
          <Icon name="create-outline" size={20} />
        </Row>
      </Tappable>

      {otherSide && (
        <Button
          variant="outlined"
          icon="swap-horizontal"
          label={t(`shell.more.switchTo.${otherSide}`)}
          onPress={() => navigate('Tabs', { screen: TABS_BY_SIDE[otherSide][0] })}
        />
      )}

      <Row wrap gap={0} align="stretch" justify="space-between" style={styles.grid}>
        {side === 'customer' && (
          <Tile
            icon="location-outline"
            label={t('places.pickups.title')}
            onPress={() => navigate('Pickups')}
          />
        )}
        {side === 'instructor' && (
          <>
            <Tile
              icon="time-outline"
              label={t('shell.more.weeklyHours')}
              onPress={() => navigate('WeeklyHours')}
            />
            <Tile
              icon="pricetag-outline"
              label={t('shell.more.terms')}
              onPress={() => navigate('Terms')}
            />
            <Tile
              icon="map-outline"
              label={t('shell.more.serviceArea')}
              onPress={() => navigate('ServiceArea')}
            />
          </>
        )}
        {side !== 'driver' && (
          <Tile
            icon="calendar-number-outline"
            label={t('shell.more.calendarFeed')}
            onPress={() => navigate('CalendarFeed')}
          />
        )}
        {me.providerKind ? (
          <Tile
            icon="shield-checkmark-outline"
            label={t('shell.more.standing')}
            onPress={() => navigate('Standing')}
          />
        ) : (
          <Tile
            icon="car-outline"
            label={t('shell.more.apply')}
            onPress={() => navigate('Apply')}
          />
        )}
        {me.operator && (
          <Tile
            icon="briefcase-outline"
            label={t('shell.more.operator')}
            onPress={() => navigate('Operator')}
          />
        )}
        <Tile
          icon="settings-outline"
          label={t('shell.more.settings')}
          onPress={() => navigate('Settings')}
        />
        {__DEV__ && (
          <Tile
            icon="shapes-outline"
            label={t('shell.more.gallery')}
            onPress={() => navigate('Gallery')}
          />
        )}
      </Row>
    </Screen>
  );
}

function Tile({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={28} />
      <Text centred size="small" weight="medium">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: 12 },
  tile: { width: '48%', minWidth: scalable(130, 2.2), minHeight: 104, alignItems: 'center' },
});

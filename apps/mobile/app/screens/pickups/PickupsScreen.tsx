import type { SavedPickup } from '@dlt/domain/contract/pickups';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { colours } from '@/constants/theme';
import { useListPickupsQuery } from '@/store/pickups';
import { inFull, PICKUP_ICONS } from '@/utils/places';

const USUAL_KINDS = ['home', 'school'] as const;

export function PickupsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const pickups = useListPickupsQuery();
  const open = (idOrKind: string): void => navigate('Pickup', { idOrKind });

  return (
    <Screen
      title={t('places.pickups.title')}
      footer={
        <Button icon="add" label={t('places.pickups.add.custom')} onPress={() => open('custom')} />
      }
    >
      <Loaded query={pickups}>
        {({ items }) => (
          <Column>
            {!items.length && <Empty icon="location-outline" message={t('places.pickups.intro')} />}
            {items.map((pickup) => (
              <PickupCard key={pickup.id} pickup={pickup} onPress={() => open(pickup.id)} />
            ))}
            {USUAL_KINDS.filter((usual) => !items.some(({ kind }) => kind === usual)).map(
              (kind) => (
                <Card key={kind} onPress={() => open(kind)} style={{ borderStyle: 'dashed' }}>
                  <Row gap={12}>
                    <Icon name={PICKUP_ICONS[kind]} />
                    <Text grow weight="medium">
                      {t(`places.pickups.add.${kind}`)}
                    </Text>
                    <Icon name="add" colour={colours.link} />
                  </Row>
                </Card>
              ),
            )}
          </Column>
        )}
      </Loaded>
    </Screen>
  );
}

function PickupCard({ pickup, onPress }: { pickup: SavedPickup; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <Row gap={12}>
        <Icon name={PICKUP_ICONS[pickup.kind]} />
        <Column gap={4} grow>
          <Row wrap>
            <Text weight="semibold">{pickup.label}</Text>
            {pickup.isDefault && <Badge signal="accent" label={t('places.pickups.isDefault')} />}
          </Row>
          <Text size="small">{inFull(pickup.place)}</Text>
          {pickup.note ? (
            <Text size="small" tone="muted">
              {pickup.note}
            </Text>
          ) : null}
        </Column>
        <Icon name="create-outline" size={20} colour={colours.faint} />
      </Row>
    </Card>
  );
}

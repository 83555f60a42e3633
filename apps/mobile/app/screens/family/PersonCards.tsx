import type { FamilyLink } from '@dlt/domain/contract/family';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row, Rule } from '@/components/Layout';
import { Portrait } from '@/components/Portrait';
import { SharingSwitch } from '@/components/SharingSwitch';
import { Text } from '@/components/Text';
import { EndLink } from './EndLink';

/** Someone who may see me. */
export function ViewerCard({ link }: { link: FamilyLink }): ReactNode {
  return (
    <Card style={{ gap: 4, paddingVertical: 4 }}>
      <SharingSwitch link={link} />
      <Rule />
      <Row wrap gap={0} justify="space-between">
        <Text size="small" tone="muted">
          {link.invitePhone}
        </Text>
        <EndLink linkId={link.id} how="revoke" name={link.viewerName} />
      </Row>
    </Card>
  );
}

/** Someone whom I may see. */
export function OwnerCard({ link: { id, ownerName, sharing } }: { link: FamilyLink }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <Card style={{ gap: 12 }}>
      <Row gap={12}>
        <Portrait photoUrl={null} />
        <Column gap={4} grow>
          <Text weight="semibold">{ownerName}</Text>
          <Badge
            signal={sharing ? 'success' : 'neutral'}
            label={t(sharing ? 'family.map.on' : 'family.map.paused')}
          />
        </Column>
      </Row>
      <Row wrap>
        <Button
          grow
          variant="outlined"
          icon="map-outline"
          label={t('family.map.open')}
          onPress={() => navigate('FamilyMap', { linkId: id })}
        />
        <EndLink linkId={id} how="leave" name={ownerName} />
      </Row>
    </Card>
  );
}

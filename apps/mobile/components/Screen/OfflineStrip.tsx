import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colours } from '@/constants/theme';
import { useOffline } from '@/hooks/useOffline';

export function OfflineStrip(): ReactNode {
  const { t } = useTranslation();
  if (!useOffline()) return null;
  return (
    <Row role="alert" justify="center" style={{ padding: 6, backgroundColor: colours.ink }}>
      <Icon name="cloud-offline-outline" size={16} colour={colours.paper} />
      <Text size="small" weight="medium" tone="inverse">
        {t('common.noConnection')}
      </Text>
    </Row>
  );
}

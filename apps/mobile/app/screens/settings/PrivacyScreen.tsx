import { INVITATION_LIFETIME } from '@dlt/domain/family';
import { POSITION_LIFETIME } from '@dlt/domain/pingFilter';
import { DAY, HOUR } from '@dlt/domain/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Group } from './Group';

const KINDS_OF_DATA = ['profile', 'location', 'trips', 'family', 'own', 'documents'] as const;

const PERIODS = {
  positionHours: POSITION_LIFETIME / HOUR,
  invitationDays: INVITATION_LIFETIME / DAY,
};

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')}>
      <Text tone="muted">{t('settings.privacy.intro')}</Text>
      {KINDS_OF_DATA.map((kind) => (
        <Group key={kind} title={t(`settings.privacy.${kind}.what`)}>
          <ListRow
            icon="eye-outline"
            title={t('settings.privacy.seenBy')}
            detail={t(`settings.privacy.${kind}.who`)}
          />
          <ListRow
            icon="time-outline"
            title={t('settings.privacy.keptFor')}
            detail={t(`settings.privacy.${kind}.kept`, PERIODS)}
          />
        </Group>
      ))}
    </Screen>
  );
}

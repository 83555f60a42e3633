import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { openSystemSettings } from '@/device/systemSettings';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { useNotificationAccess } from '@/hooks/useNotificationAccess';
import { Group } from './Group';

export function Permissions(): ReactNode {
  const { t } = useTranslation();
  const permissions = [
    { name: 'location', ...useLocationAccess() },
    { name: 'notifications', ...useNotificationAccess() },
  ] as const;

  return (
    <Group
      title={t('settings.permissions.title')}
      note={openSystemSettings ? undefined : t('location.browserSettings')}
    >
      {permissions.map(({ name, access, ask }) => (
        <ListRow
          key={name}
          icon={`${name}-outline`}
          title={t(`settings.permissions.${name}`)}
          detail={access && t(`settings.permissions.access.${access}`)}
          onPress={access === 'unasked' ? ask : openSystemSettings}
        />
      ))}
    </Group>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionCallout } from '@/components/PermissionCallout';
import { useNotificationAccess } from '@/hooks/useNotificationAccess';

/** Says that the system shows none of our notifications, and how to change that. */
export function NotificationHelp(): ReactNode {
  const { t } = useTranslation();
  const { access, ask } = useNotificationAccess();
  if (!access || access === 'granted') return null;

  return (
    <PermissionCallout
      icon="notifications-off-outline"
      title={t('inbox.off.title')}
      message={t('inbox.off.message')}
      ask={access === 'unasked' ? { label: t('inbox.off.allow'), onPress: ask } : undefined}
    />
  );
}

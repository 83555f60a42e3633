import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import type { IconName } from '@/components/Icon';
import { openSystemSettings } from '@/device/systemSettings';

interface PermissionCalloutProps {
  title: string;
  message: string;
  icon: IconName;
  /** Given while the app may still ask. Otherwise the way leads through the settings. */
  ask?: { label: string; onPress: () => unknown };
}

/** What a missing permission costs, and how to give it. */
export function PermissionCallout({ ask, message, ...callout }: PermissionCalloutProps): ReactNode {
  const { t } = useTranslation();
  const action =
    ask ??
    (openSystemSettings && { label: t('location.openSettings'), onPress: openSystemSettings });

  return (
    <Callout
      {...callout}
      signal={ask ? 'accent' : 'warning'}
      message={action ? message : `${message} ${t('location.browserSettings')}`}
    >
      {action && <Button variant="outlined" {...action} />}
    </Callout>
  );
}

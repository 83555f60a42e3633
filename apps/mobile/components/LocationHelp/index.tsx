import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionCallout } from '@/components/PermissionCallout';
import { useLocationAccess } from '@/hooks/useLocationAccess';

interface LocationHelpProps {
  /** What the position is wanted for: setting a pickup, working as a provider, or being seen. */
  purpose: 'pickup' | 'work' | 'sharing';
}

/** Says why the app has no exact position and how to give it one. It shows nothing when it has. */
export function LocationHelp({ purpose }: LocationHelpProps): ReactNode {
  const { t } = useTranslation();
  const { access, ask } = useLocationAccess();
  if (!access || access === 'whileInUse' || access === 'always') return null;

  return (
    <PermissionCallout
      icon="location-outline"
      title={t(`location.problem.${access}`)}
      message={t(`location.need.${purpose}`)}
      ask={access === 'unasked' ? { label: t('location.allow'), onPress: ask } : undefined}
    />
  );
}

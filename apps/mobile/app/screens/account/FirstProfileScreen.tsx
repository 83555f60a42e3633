import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { signOut } from '@/config/signOut';
import { ProfileForm } from './ProfileForm';

export function FirstProfileScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.profile.title')} left={null}>
      <ProfileForm initial={{ name: '', phone: '' }} saveLabel={t('common.continue')} />
      <Button variant="quiet" label={t('shell.profile.otherAccount')} onPress={signOut} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { useMe } from '@/hooks/useAccount';
import { ProfileForm } from './ProfileForm';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, phone } = useMe();
  return (
    <Screen title={t('shell.profile.title')}>
      <ProfileForm
        initial={{ name, phone }}
        saveLabel={t('common.save')}
        onSaved={() => navigation.goBack()}
      />
    </Screen>
  );
}

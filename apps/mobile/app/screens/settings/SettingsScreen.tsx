import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { CopyButton } from '@/components/CopyButton';
import { DownloadButton } from '@/components/DownloadButton';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { signOut } from '@/config/signOut';
import { useMe } from '@/hooks/useAccount';
import { useGetPreferencesQuery } from '@/store/account';
import { DeletionForm } from './DeletionForm';
import { Group } from './Group';
import { OtherDevices } from './OtherDevices';
import { Permissions } from './Permissions';
import { PreferenceGroups } from './PreferenceGroups';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const me = useMe();
  const preferences = useGetPreferencesQuery();
  const [sheet, setSheet] = useState<'signOut' | 'deletion'>();
  const close = (): void => setSheet(undefined);

  return (
    <Screen title={t('shell.more.settings')}>
      <Column gap={24}>
        <Loaded query={preferences}>
          {(saved) => <PreferenceGroups saved={saved} refreshing={preferences.isFetching} />}
        </Loaded>
        <Permissions />
        <Group title={t('settings.account.title')}>
          <ListRow
            icon="person-outline"
            title={t('settings.account.profile')}
            detail={`${me.name} · ${me.phone}`}
            onPress={() => navigate('Profile')}
          />
          <ListRow
            icon="id-card-outline"
            title={t('settings.account.userId')}
            detail={me.id}
            accessory={<CopyButton text={me.id} label={t('settings.account.copyId')} />}
          />
          <ListRow
            icon="lock-closed-outline"
            title={t('settings.privacy.title')}
            detail={t('settings.privacy.summary')}
            onPress={() => navigate('Privacy')}
          />
          <OtherDevices />
        </Group>
        <Column>
          <DownloadButton
            from="exportMyData"
            fileName="my-data.json"
            label={t('settings.account.download')}
          />
          <Button
            variant="outlined"
            icon="log-out-outline"
            label={t('settings.signOut.action')}
            onPress={() => setSheet('signOut')}
          />
          <Button
            variant="quietDanger"
            icon="trash-outline"
            label={t('settings.deletion.action')}
            onPress={() => setSheet('deletion')}
          />
        </Column>
      </Column>

      <ConfirmSheet
        local
        open={sheet === 'signOut'}
        onClose={close}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.action')}
        onConfirm={signOut}
      />
      <Sheet firm open={sheet === 'deletion'} onClose={close} title={t('settings.deletion.action')}>
        <DeletionForm />
      </Sheet>
    </Screen>
  );
}

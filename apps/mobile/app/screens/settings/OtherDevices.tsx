import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';
import { useCloseOtherSessionsMutation } from '@/store/account';

export function OtherDevices(): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const [closeOtherSessions] = useCloseOtherSessionsMutation();

  async function signThemOut(): Promise<void> {
    await closeOtherSessions().unwrap();
    announce({ message: t('settings.otherDevices.done') });
  }

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('settings.otherDevices.action')}
        detail={t('settings.otherDevices.summary')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('settings.otherDevices.title')}
        message={t('settings.otherDevices.message')}
        confirmLabel={t('settings.otherDevices.confirm')}
        onConfirm={signThemOut}
      />
    </>
  );
}

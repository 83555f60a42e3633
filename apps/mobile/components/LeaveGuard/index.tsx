import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';

/** Asks before going back from a screen with unsaved changes. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  return (
    <ConfirmSheet
      local
      danger
      open={leaving !== undefined}
      onClose={() => setLeaving(undefined)}
      title={t('common.unsaved.title')}
      confirmLabel={t('common.unsaved.discard')}
      dismissLabel={t('common.unsaved.stay')}
      onConfirm={() => leaving && navigation.dispatch(leaving)}
    />
  );
}

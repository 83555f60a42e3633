import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';

/** What Android's button, iOS's swipe and a browser's Back each send. */
const WAYS_BACK = ['GO_BACK', 'POP', 'RESET'];

interface LeaveGuardProps {
  unsaved: boolean;
  /** For a screen with an earlier step: going back calls this, and stays. */
  onBack?: () => void;
}

/** Asks before going back from a screen with unsaved changes. */
export function LeaveGuard({ unsaved, onBack }: LeaveGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved || onBack !== undefined, ({ data: { action } }) => {
    if (onBack && WAYS_BACK.includes(action.type)) onBack();
    else if (unsaved) setLeaving(action);
    else navigation.dispatch(action);
  });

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

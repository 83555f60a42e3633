import { note } from '@dlt/domain/contract/values';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { TextBox } from '@/components/Form/TextBox';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { failureOf } from '@/utils/failure';

interface ConfirmSheetProps extends Pick<SheetProps, 'open' | 'onClose' | 'title'> {
  message?: string;
  confirmLabel: string;
  /** The way out. "Not now" by default. */
  dismissLabel?: string;
  danger?: boolean;
  /** Asks why. */
  reason?: 'optional' | 'required';
  /** Its action needs no connection. */
  local?: boolean;
  /** The sheet closes when this succeeds, and shows the failure when it throws. */
  onConfirm: (reason: string | undefined) => unknown;
}

export function ConfirmSheet(props: PropsWithChildren<ConfirmSheetProps>): ReactNode {
  return (
    <Sheet
      open={props.open}
      onClose={props.onClose}
      title={props.title}
      firm={props.reason !== undefined}
    >
      <Question {...props} />
    </Sheet>
  );
}

function Question({
  message,
  confirmLabel,
  dismissLabel,
  danger,
  reason,
  local,
  onConfirm,
  onClose,
  children,
}: PropsWithChildren<ConfirmSheetProps>): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [attempt, setAttempt] = useState<{ busy?: boolean; failure?: string }>();
  const lacksReason = reason === 'required' && !typed.trim();

  async function confirm(): Promise<void> {
    setAttempt({ busy: !lacksReason });
    if (lacksReason) return;
    try {
      await onConfirm(typed.trim() || undefined);
      onClose();
    } catch (error) {
      setAttempt({ failure: failureOf(error).message });
    }
  }

  return (
    <>
      {message ? <Text tone="muted">{message}</Text> : null}
      {children}
      {reason && (
        <TextBox
          multiline
          label={t('common.reason')}
          value={typed}
          onChangeText={setTyped}
          maxLength={note.maxLength ?? undefined}
          error={attempt && lacksReason ? t('common.reasonNeeded') : undefined}
        />
      )}
      {attempt?.failure ? <Callout signal="danger" message={attempt.failure} /> : null}
      <Button
        label={confirmLabel}
        variant={danger ? 'danger' : 'main'}
        online={!local}
        busy={attempt?.busy}
        onPress={confirm}
      />
      <Button label={dismissLabel ?? t('common.notNow')} variant="outlined" onPress={onClose} />
    </>
  );
}

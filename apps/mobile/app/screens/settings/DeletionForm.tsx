import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { TextBox } from '@/components/Form/TextBox';
import { Text } from '@/components/Text';
import { endSession } from '@/config/session';
import { useDeleteMeMutation } from '@/store/account';
import { failureOf } from '@/utils/failure';

const CONFIRMATION = 'DELETE';

export function DeletionForm(): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [deleteMe, { isLoading, error }] = useDeleteMeMutation();

  async function deleteAccount(): Promise<void> {
    if ((await deleteMe()).error) return;
    announce({ message: t('settings.deletion.done') });
    await endSession();
  }

  return (
    <>
      <Text weight="semibold">{t('settings.deletion.warning')}</Text>
      <Text tone="muted">{t('settings.deletion.effects')}</Text>
      <TextBox
        label={t('settings.deletion.prompt', { word: CONFIRMATION })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {error ? <Callout signal="danger" message={failureOf(error).message} /> : null}
      <Button
        online
        variant="danger"
        label={t('settings.deletion.action')}
        disabled={typed.trim() !== CONFIRMATION}
        busy={isLoading}
        onPress={deleteAccount}
      />
    </>
  );
}

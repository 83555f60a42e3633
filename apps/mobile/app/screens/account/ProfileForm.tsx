import { profileForm } from '@dlt/domain/contract/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '@/components/Button';
import { TextField } from '@/components/Form/TextField';
import { Text } from '@/components/Text';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { usePutMeMutation } from '@/store/account';

interface ProfileFormProps {
  initial: z.input<typeof profileForm>;
  saveLabel: string;
  onSaved?: () => void;
}

export function ProfileForm({ initial, saveLabel, onSaved }: ProfileFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus, showFailure } = useValidatedForm(profileForm, initial);
  const [putMe, { isLoading }] = usePutMeMutation();
  const save = handleSubmit((body) => putMe({ body }).unwrap().then(onSaved, showFailure));

  return (
    <>
      <Text tone="muted">{t('shell.profile.intro')}</Text>
      <TextField
        control={control}
        name="name"
        label={t('shell.profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        label={t('shell.profile.phone')}
        autoComplete="tel"
        inputMode="tel"
        onSubmitEditing={save}
      />
      <Button online label={saveLabel} busy={isLoading} onPress={save} />
    </>
  );
}

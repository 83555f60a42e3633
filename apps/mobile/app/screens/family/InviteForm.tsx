import { familyEndpoints } from '@dlt/domain/contract/family';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { TextField } from '@/components/Form/TextField';
import { Text } from '@/components/Text';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useInviteFamilyMutation } from '@/store/family';

export function InviteForm({ onInvited }: { onInvited: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, showFailure } = useValidatedForm(
    familyEndpoints.inviteFamily.body,
    { invitePhone: '' },
  );
  const [invite, { isLoading }] = useInviteFamilyMutation();
  const submit = handleSubmit((body) => invite({ body }).unwrap().then(onInvited, showFailure));

  return (
    <>
      <Text tone="muted">{t('family.invite.intro')}</Text>
      <TextField
        control={control}
        name="invitePhone"
        label={t('family.invite.phone')}
        inputMode="tel"
        autoComplete="off"
        onSubmitEditing={submit}
      />
      <Button online label={t('family.invite.submit')} busy={isLoading} onPress={submit} />
    </>
  );
}

import { familyEndpoints } from '@dlt/domain/contract/family';
import { problem } from '@dlt/domain/contract/problems';
import { readCode, INVITATION_CODE_DIGITS } from '@dlt/domain/family';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { TextField } from '@/components/Form/TextField';
import { Text } from '@/components/Text';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useAcceptInvitationMutation } from '@/store/family';

// A missed digit is caught here, so that it costs no try.
const codeForm = familyEndpoints.acceptInvitation.body.refine(
  ({ code }) => readCode(code).length === INVITATION_CODE_DIGITS,
  {
    path: ['code'],
    ...problem({
      en: `The code has ${INVITATION_CODE_DIGITS} digits.`,
      es: `El código tiene ${INVITATION_CODE_DIGITS} dígitos.`,
    }),
  },
);

export function CodeForm({
  linkId,
  onAccepted,
}: {
  linkId: string;
  onAccepted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, showFailure } = useValidatedForm(codeForm, { code: '' });
  const [accept, { isLoading }] = useAcceptInvitationMutation();
  const submit = handleSubmit((body) =>
    accept({ params: { id: linkId }, body })
      .unwrap()
      .then(onAccepted, showFailure),
  );

  return (
    <>
      <Text tone="muted">{t('family.accept.intro')}</Text>
      <TextField
        control={control}
        name="code"
        label={t('family.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
      <Button online label={t('family.accept.submit')} busy={isLoading} onPress={submit} />
    </>
  );
}

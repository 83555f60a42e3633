import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { announce } from '@/components/Banner';
import { Button } from '@/components/Button';
import { LeaveGuard } from '@/components/LeaveGuard';
import { Screen, type ScreenProps } from '@/components/Screen';
import { useGoBack } from '@/hooks/useGoBack';
import type { ValidatedForm } from '@/hooks/useValidatedForm';

interface SavingScreenProps<Typed extends FieldValues, Valid> extends ScreenProps {
  form: ValidatedForm<Typed, Valid>;
  onSave: (values: Valid) => Promise<unknown>;
}

/** A form with Save at its foot. It asks before changes are dropped, and closes once they are kept. */
export function SavingScreen<Typed extends FieldValues, Valid>({
  form,
  onSave,
  children,
  ...screen
}: PropsWithChildren<SavingScreenProps<Typed, Valid>>): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);

  // The guard must have stood down before the screen closes.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved, goBack]);

  const save = form.handleSubmit((values) =>
    onSave(values).then(() => {
      announce({ message: t('common.saved') });
      setIsSaved(true);
    }, form.showFailure),
  );

  return (
    <Screen
      {...screen}
      footer={<Button online label={t('common.save')} busy={isSubmitting} onPress={save} />}
    >
      {children}
      <LeaveGuard unsaved={isDirty && !isSaved} />
    </Screen>
  );
}

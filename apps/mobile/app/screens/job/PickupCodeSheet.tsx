import { PICKUP_CODE_DIGITS, tripEndpoints } from '@dlt/domain/contract/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { TextField } from '@/components/Form/TextField';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useValidatedForm } from '@/hooks/useValidatedForm';

interface PickupCodeSheetProps extends Pick<SheetProps, 'open' | 'onClose'> {
  /** Too many wrong codes were tried, so only the customer can let the trip start. */
  locked: boolean;
  onStart: (pickupCode: string | undefined) => Promise<unknown>;
}

const codeForm = tripEndpoints.changeStatus.body.pick({ pickupCode: true });

export function PickupCodeSheet(props: PickupCodeSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet open={props.open} onClose={props.onClose} title={t('job.code.title')}>
      <CodeForm {...props} />
    </Sheet>
  );
}

function CodeForm({ locked, onStart, onClose }: PickupCodeSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useValidatedForm(codeForm, { pickupCode: '' });
  const start = form.handleSubmit(({ pickupCode }) =>
    onStart(pickupCode).then(onClose, form.showFailure),
  );

  return (
    <>
      {locked ? (
        <Callout signal="warning" message={t('job.code.locked')} />
      ) : (
        <>
          <Text tone="muted">{t('job.code.message', { digits: PICKUP_CODE_DIGITS })}</Text>
          <TextField
            selectTextOnFocus
            control={form.control}
            name="pickupCode"
            label={t('job.code.field')}
            inputMode="numeric"
            maxLength={PICKUP_CODE_DIGITS}
            onSubmitEditing={start}
          />
        </>
      )}
      <Button
        online
        label={t('job.code.start')}
        busy={form.formState.isSubmitting}
        onPress={start}
      />
    </>
  );
}

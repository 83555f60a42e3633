import type { CashRecord } from '@dlt/domain/contract/cash';
import { problem } from '@dlt/domain/contract/problems';
import { fareRange, fareRangeMessage, isFareInRange } from '@dlt/domain/fares';
import { typedAmount } from '@dlt/domain/typedAmount';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { TextField } from '@/components/Form/TextField';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useRegion } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { useValidatedForm } from '@/hooks/useValidatedForm';

interface CashSheetProps extends Pick<SheetProps, 'open' | 'onClose' | 'title'> {
  /** What is due or, with `asksFare`, the ride's estimate. */
  amount: number;
  /** The final fare is still to be entered. */
  asksFare?: boolean;
  saveLabel: string;
  /** The sheet closes when this succeeds, and shows the failure when it throws. */
  onSave: (cash: CashRecord) => Promise<unknown>;
}

export function CashSheet(props: CashSheetProps): ReactNode {
  return (
    <Sheet firm open={props.open} onClose={props.onClose} title={props.title}>
      <CashForm {...props} />
    </Sheet>
  );
}

function CashForm({ amount, asksFare, saveLabel, onSave, onClose }: CashSheetProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useRegion();
  const { money, figure } = useFormats();
  const range = fareRange(amount, currency);
  const anAmount = typedAmount(currency);
  const aFare = anAmount.refine(
    (fare) => isFareInRange(fare, range),
    problem(fareRangeMessage(range, money)),
  );
  const inFull = figure(amount);
  const { control, formState, handleSubmit, getFieldState, setValue, showFailure } =
    useValidatedForm(z.object({ fareCash: aFare, cashReceived: anAmount }), {
      fareCash: inFull,
      cashReceived: inFull,
    });

  const [typedFare, typedCash] = useWatch({ control, name: ['fareCash', 'cashReceived'] });
  const due = aFare.safeParse(typedFare).data ?? 0;
  const short = due - (anAmount.safeParse(typedCash).data ?? due);
  // Most people pay in full, so the cash follows the fare until it is typed in.
  useEffect(() => {
    if (!getFieldState('cashReceived').isTouched) setValue('cashReceived', typedFare);
  }, [typedFare, getFieldState, setValue]);

  const save = handleSubmit(({ fareCash, cashReceived }) =>
    onSave({ cashReceived, fareCash: asksFare ? fareCash : undefined }).then(onClose, showFailure),
  );
  const entry = {
    control,
    inputMode: 'decimal',
    selectTextOnFocus: true,
    onSubmitEditing: save,
  } as const;

  return (
    <>
      <Text tone="muted">
        {t(asksFare ? 'job.cash.estimate' : 'job.cash.due', { amount: money(amount) })}
      </Text>
      {asksFare && (
        <TextField
          {...entry}
          name="fareCash"
          label={t('job.cash.fare')}
          hint={t('job.cash.range', { min: money(range.min), max: money(range.max) })}
        />
      )}
      <TextField {...entry} name="cashReceived" label={t('job.cash.received')} />
      {due > 0 && short !== 0 && (
        <Callout
          signal="warning"
          message={t(short > 0 ? 'job.cash.short' : 'job.cash.over', {
            amount: money(Math.abs(short)),
          })}
        />
      )}
      <Button online label={saveLabel} busy={formState.isSubmitting} onPress={save} />
    </>
  );
}

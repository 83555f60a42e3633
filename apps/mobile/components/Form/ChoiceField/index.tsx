import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Option } from '@/components/Chip';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import type { Bound } from '@/components/Form/bound';
import type { Labelled } from '@/components/Form/Outline';
import { PickerBox } from '@/components/Form/PickerBox';

export function ChoiceField<Typed extends FieldValues, Valid>({
  control,
  name,
  options,
  ...labelled
}: Bound<Typed, Valid> & Labelled & { options: readonly Option<unknown>[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const chosen = options.find(({ value }) => value === field.value);

  return (
    <>
      <PickerBox
        {...labelled}
        icon="chevron-down"
        shown={chosen?.label}
        error={fieldState.error?.message}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        open={open}
        onClose={() => setOpen(false)}
        label={labelled.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}

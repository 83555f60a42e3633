import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Bound } from '@/components/Form/bound';
import { WhenBox, type WhenBoxProps } from '@/components/Form/WhenBox';

export function WhenField<Typed extends FieldValues, Valid>({
  control,
  name,
  onPick,
  ...box
}: Bound<Typed, Valid> &
  Omit<WhenBoxProps, 'value' | 'onChange'> & { onPick?: WhenBoxProps['onChange'] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <WhenBox
      {...box}
      value={field.value}
      onChange={(value) => {
        field.onChange(value);
        onPick?.(value);
      }}
      error={fieldState.error?.message}
    />
  );
}

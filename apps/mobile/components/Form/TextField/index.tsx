import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Bound } from '@/components/Form/bound';
import { TextBox, type TextBoxProps } from '@/components/Form/TextBox';

export function TextField<Typed extends FieldValues, Valid>({
  control,
  name,
  ...box
}: Bound<Typed, Valid> & TextBoxProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextBox
      {...box}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

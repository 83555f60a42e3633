import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Bound } from '@/components/Form/bound';
import { PlaceBox, type PlaceBoxProps } from '@/components/Form/PlaceBox';

export function PlaceField<Typed extends FieldValues, Valid>({
  control,
  name,
  ...box
}: Bound<Typed, Valid> & Omit<PlaceBoxProps, 'value' | 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <PlaceBox
      {...box}
      value={field.value}
      error={fieldState.error?.message ?? box.error}
      onChange={(place) => field.onChange(place)}
    />
  );
}

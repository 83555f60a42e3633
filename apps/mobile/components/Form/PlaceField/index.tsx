import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Bound } from '@/components/Form/bound';
import { PlaceBox, type PlaceBoxProps } from '@/components/Form/PlaceBox';

interface PlaceFieldProps extends Omit<PlaceBoxProps, 'value' | 'onChange'> {
  /** Called when the choice is a saved place that has a note. */
  onNote?: (note: string) => void;
}

export function PlaceField<Typed extends FieldValues, Valid>({
  control,
  name,
  onNote,
  ...box
}: Bound<Typed, Valid> & PlaceFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <PlaceBox
      {...box}
      value={field.value}
      error={fieldState.error?.message ?? box.error}
      onChange={(place, note) => {
        field.onChange(place);
        if (note) onNote?.(note);
      }}
    />
  );
}

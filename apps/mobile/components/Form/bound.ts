import type { Control, FieldValues, Path } from 'react-hook-form';

/** Ties a field to its value in a form. */
export interface Bound<Typed extends FieldValues, Valid> {
  control: Control<Typed, unknown, Valid>;
  name: Path<Typed>;
}

import { describeProblem } from '@dlt/domain/contract/problems';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { announceFailure } from '@/components/Banner';
import { failureOf } from '@/utils/failure';
import { useLanguage } from './useLanguage';

export interface ValidatedForm<Typed extends FieldValues, Valid> extends UseFormReturn<
  Typed,
  unknown,
  Valid
> {
  /** Shows the server's refusal beside the text field that it names, or else as a banner. */
  showFailure: (error: unknown) => void;
}

/** A form under one of the contract's schemas, so that it and the server apply the same rules. */
export function useValidatedForm<Typed extends FieldValues, Valid extends FieldValues>(
  schema: z.ZodType<Valid, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
): ValidatedForm<Typed, Valid> {
  const language = useLanguage();
  const form = useForm<Typed, unknown, Valid>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => describeProblem(issue)[language] }),
  });

  function showFailure(error: unknown): void {
    const { field, message } = failureOf(error);
    const name = field as Path<Typed> | undefined;
    if (name && typeof form.getValues(name) === 'string')
      form.setError(name, { message }, { shouldFocus: true });
    else announceFailure(error);
  }

  return { ...form, showFailure };
}

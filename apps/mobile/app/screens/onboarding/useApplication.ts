import type { ApplicationForm, ProviderProfile } from '@dlt/domain/contract/providers';
import { useEffect, useEffectEvent, useState } from 'react';
import { get, useWatch, type Path } from 'react-hook-form';
import { useRegion } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { useRemembered } from '@/hooks/useRemembered';
import { useToday } from '@/hooks/useToday';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useApplyMutation } from '@/store/verification';
import { failureOf } from '@/utils/failure';
import { resumed, type Draft } from './draft';
import { FIELDS_BY_STEP, stepsFor, type Step } from './steps';
import {
  lastSent,
  typedApplication,
  type InApplication,
  type TypedApplication,
  type Unfinished,
} from './typedApplication';

interface ApplicationInProgress extends InApplication {
  steps: Step[];
  step: Step;
  sending: boolean;
  /** A field of this step shows an error, perhaps out of view. */
  faulty: boolean;
  open: (step: Step) => void;
  /** Moves on if this step is in order, and from the last one sends the application. */
  proceed: () => Promise<void>;
  /** Undefined while there is no draft. */
  discard?: () => void;
}

const BLANK: Unfinished = { kind: 'instructor', vehicle: { seats: 4 }, photos: {} };

/** One form over several steps, kept as a draft at every change. */
export function useApplication(
  provider: ProviderProfile | undefined,
  startAt: Step | undefined,
  onSent: (provider: ProviderProfile) => void,
): ApplicationInProgress {
  const { currency } = useRegion();
  const formats = useFormats();
  const [apply, { isLoading: sending }] = useApplyMutation();
  const [stored, store] = useRemembered<Draft>('application');
  const untouched = provider ? lastSent(provider, formats) : BLANK;
  const draft = stored && resumed(stored, untouched);

  const form = useValidatedForm(typedApplication(currency, useToday()), draft?.values ?? untouched);
  const { control, subscribe } = form;
  const steps = stepsFor(useWatch({ control, name: 'kind' }));
  const firstStep = provider ? 'check' : 'role';
  const [step, setStep] = useState(
    steps.find((each) => each === startAt) ?? draft?.step ?? firstStep,
  );
  // Whoever has seen the summary goes back to it after each change.
  const [seenSummary, setSeenSummary] = useState(firstStep === 'check' || step === 'check');

  const keepDraft = (at: Step): void =>
    store({ basis: untouched, step: at, values: structuredClone(form.getValues()) });

  const onChange = useEffectEvent((name: Path<TypedApplication>) => {
    keepDraft(step);
    if (form.getFieldState(name).invalid) void form.trigger(name);
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type }) => type === 'change' && onChange(name as Path<TypedApplication>),
      }),
    [subscribe],
  );

  function open(next: Step): void {
    setStep(next);
    if (next === 'check') setSeenSummary(true);
    if (draft) keepDraft(next);
  }

  function openFirstFault(isFaulty: (field: string) => boolean): void {
    open(steps.find((each) => FIELDS_BY_STEP[each].some(isFaulty)) ?? step);
  }

  async function send(body: ApplicationForm): Promise<void> {
    const { data, error } = await apply({ body });
    if (!data) {
      openFirstFault((field) => failureOf(error).field?.startsWith(field) ?? false);
      return form.showFailure(error);
    }
    store(undefined);
    onSent(data);
  }

  async function proceed(): Promise<void> {
    const next = steps[steps.indexOf(step) + 1];
    if (!next)
      return form.handleSubmit(send, (errors) => openFirstFault((field) => get(errors, field)))();
    const inOrder = await form.trigger(FIELDS_BY_STEP[step], { shouldFocus: true });
    if (inOrder) open(seenSummary ? 'check' : next);
  }

  function discard(): void {
    form.reset(untouched);
    store(undefined);
    setStep(firstStep);
    setSeenSummary(firstStep === 'check');
  }

  const { errors } = form.formState;
  const faulty = FIELDS_BY_STEP[step].some((field) => get(errors, field));
  return { control, steps, step, sending, faulty, open, proceed, discard: draft && discard };
}

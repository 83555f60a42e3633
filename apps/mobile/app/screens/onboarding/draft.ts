import type { Step } from './steps';
import type { Unfinished } from './typedApplication';

type Values = Unfinished & { hourlyPrice?: string };

export interface Draft {
  /** The values that it started from. */
  basis: Values;
  values: Values;
  step: Step;
}

const reviewedPart = (values: Values): string =>
  JSON.stringify({ ...values, hourlyPrice: undefined });

/**
 * A draft is out of date once another application has been sent. A price set elsewhere since
 * only replaces the draft's own, which would otherwise undo it.
 */
export function resumed(draft: Draft, lastSent: Values): Draft | undefined {
  if (reviewedPart(draft.basis) !== reviewedPart(lastSent)) return undefined;
  const { hourlyPrice } = lastSent;
  if (hourlyPrice === draft.basis.hourlyPrice) return draft;
  return { ...draft, values: { ...draft.values, hourlyPrice } };
}

import { MINUTE } from '@dlt/domain/time';
import { useState } from 'react';
import { serverNow } from '@/config/serverClock';
import { supersedes, useMyPlace, type Here } from '@/hooks/useMyPlace';
import { useRemembered } from '@/hooks/useRemembered';
import type { RideOrder } from '../useRequestRide';

/** After this the rider has moved on, and an old pickup would send a car to the wrong place. */
const DRAFT_LASTS = 30 * MINUTE;

export interface Choices extends Partial<RideOrder> {
  /** The earlier ride that these began from. */
  copyOf?: string;
  /** A saved pickup's own note, which goes when that pickup does. One that was typed comes first. */
  placeNote?: string;
}

export interface RideDraft extends Choices {
  carClass: RideOrder['carClass'];
  /** While the pickup is a poor fix that the rider has not checked, how far out it may be. */
  roughMetres?: number;
  locating: boolean;
  isOutOfTown: boolean;
  change: (choices: Choices) => void;
  discard: () => void;
}

/** What the rider has chosen so far, kept if they leave. Until they choose a pickup, it is their position. */
export function useRideDraft(start?: Choices): RideDraft {
  const [kept, keep] = useRemembered<{ choices: Choices; until: number }>('rideDraft');
  const [choices, setChoices] = useState(() => {
    const resumes =
      kept &&
      kept.until > serverNow().getTime() &&
      (!start || start.copyOf === kept.choices.copyOf);
    return resumes ? kept.choices : (start ?? {});
  });

  // The pickup and the fares hold still while the position only wobbles.
  const { locating, isOutOfTown, ...latest } = useMyPlace();
  const [here, setHere] = useState<Here>({});
  if (supersedes(latest, here)) setHere(latest);

  return {
    carClass: 'economy',
    ...choices,
    ...(!choices.pickup && { pickup: here.place, roughMetres: here.roughMetres }),
    note: choices.note ?? choices.placeNote,
    locating,
    isOutOfTown,
    change(changed) {
      const next = { ...choices, ...changed };
      setChoices(next);
      keep({ choices: next, until: serverNow().getTime() + DRAFT_LASTS });
    },
    discard: () => keep(undefined),
  };
}

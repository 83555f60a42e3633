import type { Place } from '@dlt/domain/contract/values';
import { isWithin, straightKm } from '@dlt/domain/geo';
import { useState } from 'react';
import { useRegion } from './useAccount';
import { useMyPosition } from './useMyPosition';
import { usePlaceAt } from './usePlaceAt';

/** With a position vaguer than this, a driver could wait in the wrong street. */
const ROUGH_METRES = 50;

export interface Here {
  /** My position under its nearest address, if I am in the region. */
  place?: Place;
  /** How far out it may be, when that is too far to trust. */
  roughMetres?: number;
}

interface MyPlace extends Here, ReturnType<typeof useMyPosition> {
  isOutOfTown: boolean;
}

/** Whether a newer fix says something that the older did not, beyond a wobble. */
export function supersedes(newer: Here, older: Here): boolean {
  if (!newer.place || !older.place) return Boolean(newer.place);
  if (older.roughMetres && !newer.roughMetres) return true;
  return straightKm(older.place, newer.place) * 1000 > (newer.roughMetres ?? ROUGH_METRES);
}

export function useMyPlace(): MyPlace {
  const { bounds } = useRegion();
  const { position, locating, ...permission } = useMyPosition();
  const inTown = position && isWithin(position, bounds) ? position : null;
  const found = usePlaceAt(inTown);
  const metres = Math.ceil(position?.accuracy ?? 0);

  // The last place stays while the next fix's address is looked up.
  const [last, setLast] = useState<Here>({});
  if (found && found !== last.place)
    setLast({ place: found, roughMetres: metres > ROUGH_METRES ? metres : undefined });

  return {
    ...permission,
    ...(inTown && last),
    position,
    locating: locating || (inTown !== null && !last.place),
    isOutOfTown: position !== inTown,
  };
}

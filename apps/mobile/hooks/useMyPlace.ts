import type { Place } from '@dlt/domain/contract/values';
import { isWithin } from '@dlt/domain/geo';
import { useRegion } from './useAccount';
import { useMyPosition } from './useMyPosition';
import { usePlaceAt } from './usePlaceAt';

/** With a position vaguer than this, a driver could wait in the wrong street. */
const ROUGH_METRES = 50;

interface MyPlace extends ReturnType<typeof useMyPosition> {
  /** My position under its nearest address, if I am in the region. */
  place: Place | undefined;
  isOutOfTown: boolean;
  /** How far out my position may be, when that is too far to trust. */
  roughMetres: number | undefined;
}

export function useMyPlace(): MyPlace {
  const { bounds } = useRegion();
  const { position, locating, ...permission } = useMyPosition();
  const inTown = position && isWithin(position, bounds) ? position : null;
  const place = usePlaceAt(inTown);
  const metres = Math.ceil(position?.accuracy ?? 0);
  return {
    ...permission,
    position,
    place,
    locating: locating || (inTown !== null && !place),
    isOutOfTown: position !== inTown,
    roughMetres: metres > ROUGH_METRES ? metres : undefined,
  };
}

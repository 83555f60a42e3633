import type { Place } from '@dlt/domain/contract/values';
import { isWithin, type Point } from '@dlt/domain/geo';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useNearestPlaceQuery } from '@/store/places';
import { placeAt } from '@/utils/places';
import { useRegion } from './useAccount';

/** A point under its nearest address, or as a bare pin if none can be had. Undefined while we look. */
export function usePlaceAt(point: Point | null): Place | undefined {
  const { bounds } = useRegion();
  const inTown = point !== null && isWithin(point, bounds);
  const { currentData: nearest, isError } = useNearestPlaceQuery(
    inTown ? { query: { lat: point.lat, lon: point.lon } } : skipToken,
    { refetchOnMountOrArgChange: false },
  );
  const looking = inTown && !nearest && !isError;
  return useMemo(
    () => (point && !looking ? placeAt(point, nearest) : undefined),
    [point, looking, nearest],
  );
}

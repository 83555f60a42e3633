import { SECOND } from '@dlt/domain/time';
import { useCallback, useEffect } from 'react';
import { allowsLocating, askForLocation, locationAccess } from '@/device/location/access';
import { positionSource } from '@/device/location/positionSource';
import type { DeviceFix, LocationAccess } from '@/device/location/shared';
import { useCurrentFixQuery, useLazyCurrentFixQuery } from '@/store/device';
import { useObservable } from './useObservable';

const REFRESH_INTERVAL = 15 * SECOND;

interface MyPosition {
  /** Null without permission, and until there is a fix. */
  position: DeviceFix | null;
  access: LocationAccess | undefined;
  /** A first fix may be about to come. */
  locating: boolean;
  /** Asks for permission if need be, and resolves to a fresh fix if one can be had. */
  ask: () => Promise<DeviceFix | null>;
}

/** Where this phone is, for its own screens. It prompts only through `ask`, and sends nothing. */
export function useMyPosition(refreshInterval: number = REFRESH_INTERVAL): MyPosition {
  const access = useObservable(locationAccess);
  const allowed = allowsLocating(access);
  const [locate] = useLazyCurrentFixQuery();
  const { currentData, isLoading, refetch } = useCurrentFixQuery(undefined, {
    skip: !allowed,
    pollingInterval: refreshInterval,
    skipPollingIfUnfocused: true,
  });

  useEffect(() => (allowed ? positionSource.subscribe(refetch) : undefined), [allowed, refetch]);

  const ask = useCallback(async () => {
    if (!allowsLocating(await askForLocation())) return null;
    return locate()
      .unwrap()
      .catch(() => null);
  }, [locate]);

  return {
    position: currentData ?? null,
    access,
    locating: access === undefined || isLoading,
    ask,
  };
}

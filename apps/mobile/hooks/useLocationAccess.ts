import { allowsSharing, askForLocation, locationAccess } from '@/device/location/access';
import type { LocationAccess } from '@/device/location/shared';
import { useObservable } from './useObservable';

interface SharingAccess {
  access: LocationAccess | undefined;
  canShare: boolean;
  /** Resolves to whether sharing can start. Background access is offered once it has. */
  ask: () => Promise<boolean>;
}

const ask = (): Promise<boolean> => askForLocation().then(allowsSharing);

export function useLocationAccess(): SharingAccess {
  const access = useObservable(locationAccess);
  return { access, canShare: allowsSharing(access), ask };
}

import { SECOND } from '@dlt/domain/time';
import { positionSource } from './positionSource';
import { fixOf, type DeviceFix, type LocationAccess, type Locator } from './shared';

const FRESH_FIX = { enableHighAccuracy: true, maximumAge: 0, timeout: 10 * SECOND };

// Browsers go on reporting "prompt" after an answer that holds for this visit only.
let answer: LocationAccess = 'unasked';

const permission = (): Promise<PermissionStatus> =>
  navigator.permissions.query({ name: 'geolocation' });

async function currentFix(): Promise<DeviceFix> {
  const source = positionSource.get();
  if (source) return { ...source(), at: Date.now() };

  const { coords } = await new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, FRESH_FIX),
  );
  // A browser that has not moved confirms its position under the time at which it first found it.
  return fixOf({ coords, timestamp: Date.now() });
}

// A page has no background, so its pings come from asking for each fix.
const nothing = async (): Promise<void> => {};

export const locator: Locator = {
  async access() {
    if (positionSource.get()) return 'always';
    const { state } = await permission();
    return ({ granted: 'always', denied: 'denied', prompt: answer } as const)[state];
  },

  onAccessChange(listener) {
    const status = permission();
    void status.then((it) => it.addEventListener('change', listener));
    const stopListening = positionSource.subscribe(listener);
    return () => {
      void status.then((it) => it.removeEventListener('change', listener));
      stopListening();
    };
  },

  async ask() {
    answer = await currentFix().then(
      () => 'always',
      (error: GeolocationPositionError) =>
        error.code === error.PERMISSION_DENIED ? 'denied' : 'always',
    );
  },

  currentFix,
  askForAlways: nothing,
  startUpdates: nothing,
  stopUpdates: nothing,
};

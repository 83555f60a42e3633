import type { Point } from '@dlt/domain/geo';
import { SECOND } from '@dlt/domain/time';

export const PING_INTERVAL = 5 * SECOND;

export interface DeviceFix extends Point {
  /** Milliseconds, by the device's clock. */
  at: number;
  heading: number | null;
  /** Metres. */
  accuracy: number | null;
}

export type LocationAccess =
  'unasked' | 'denied' | 'switchedOff' | 'approximate' | 'whileInUse' | 'always';

export interface Locator {
  access(): Promise<LocationAccess>;
  /** Reports changes made while the app is in view. Returns the function that stops listening. */
  onAccessChange(listener: () => void): () => void;
  ask(): Promise<unknown>;
  askForAlways(): Promise<unknown>;
  currentFix(): Promise<DeviceFix>;
  /** Starts the updates that go on in the background. */
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
}

interface Coordinates extends Pick<DeviceFix, 'heading' | 'accuracy'> {
  latitude: number;
  longitude: number;
}

export function fixOf({
  coords,
  timestamp,
}: {
  coords: Coordinates;
  timestamp: number;
}): DeviceFix {
  const { latitude, longitude, heading, accuracy } = coords;
  return { lat: latitude, lon: longitude, at: timestamp, heading, accuracy };
}

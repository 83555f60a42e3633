import { observable } from '@/utils/observable';
import { onAppStateChange } from '../foreground';
import { locator } from './locator';
import type { LocationAccess } from './shared';

/** Undefined for the moment that it takes to find out. */
export const locationAccess = observable<LocationAccess | undefined>(undefined);

/** Updates that start in the foreground go on in the background, even without "always". */
export const allowsSharing = (access: LocationAccess | undefined): boolean =>
  access === 'whileInUse' || access === 'always';

export const allowsLocating = (access: LocationAccess | undefined): boolean =>
  access === 'approximate' || allowsSharing(access);

async function readAccess(): Promise<LocationAccess> {
  const access = await locator.access();
  locationAccess.set(access);
  return access;
}

export async function askForLocation(): Promise<LocationAccess> {
  const access = await readAccess();
  return allowsSharing(access) ? access : locator.ask().then(readAccess);
}

export const askForAlways = (): Promise<LocationAccess> => locator.askForAlways().then(readAccess);

/** Keeps `locationAccess` true to life, until the returned function is called. */
export function watchLocationAccess(): () => void {
  const read = (): void => void readAccess();
  const stops = [onAppStateChange(read), locator.onAccessChange(read)];
  read();
  return () => stops.forEach((stop) => stop());
}

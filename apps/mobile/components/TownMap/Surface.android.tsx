import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { HostedMap } from './phone/HostedMap';
import { SystemMap } from './phone/SystemMap';
import type { SurfaceProps } from './scene';

/** Google's map crashes the app if it is mounted without a key. */
export function Surface(props: SurfaceProps): ReactNode {
  return Constants.expoConfig?.extra?.hasAndroidMapsKey ? (
    <SystemMap {...props} provider="google" />
  ) : (
    <HostedMap {...props} />
  );
}

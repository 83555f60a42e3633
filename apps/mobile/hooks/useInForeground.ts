import { useSyncExternalStore } from 'react';
import { isInForeground, onAppStateChange } from '@/device/foreground';

export const useInForeground = (): boolean =>
  useSyncExternalStore(onAppStateChange, isInForeground);

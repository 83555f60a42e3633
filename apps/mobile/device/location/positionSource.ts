import { observable } from '@/utils/observable';
import type { DeviceFix } from './shared';

/** While this is set, the browser app takes its position from it and needs no permission. */
export const positionSource = observable<(() => Omit<DeviceFix, 'at'>) | null>(null);

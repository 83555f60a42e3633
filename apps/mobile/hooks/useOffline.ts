import { serverReachable } from '@/config/http';
import { useObservable } from './useObservable';

export const useOffline = (): boolean => !useObservable(serverReachable);

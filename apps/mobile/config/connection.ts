import NetInfo from '@react-native-community/netinfo';
import { API_URL } from './apiUrl';
import { http, serverReachable } from './http';

const RETRY_INTERVAL = 2000;

// The interceptor records the outcome.
const probe = (): void => void http.get('/health').catch(() => {});

/**
 * Keeps `serverReachable` true to life. NetInfo is often wrong on VPNs and weak signal, so its
 * changes only prompt us to ask the server itself.
 */
export function watchConnection(): () => void {
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityTest: async (response) => response.ok,
  });
  const stopListening = NetInfo.addEventListener(probe);
  const retry = setInterval(() => serverReachable.get() || probe(), RETRY_INTERVAL);
  return () => {
    stopListening();
    clearInterval(retry);
  };
}

import { useEffect, useState } from 'react';
import { serverNow } from '@/config/serverClock';

/** The server's time, redrawing the caller at this interval. */
export function useNow(interval: number): Date {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const ticking = setInterval(() => setNow(serverNow()), interval);
    return () => clearInterval(ticking);
  }, [interval]);
  return now;
}

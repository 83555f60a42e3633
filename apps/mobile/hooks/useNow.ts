import { useEffect, useState } from 'react';
import { clockCorrection, serverNow } from '@/config/serverClock';

/** The server's time, redrawing the caller at this interval. */
export function useNow(interval: number): Date {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = (): void => setNow(serverNow());
    const ticking = setInterval(tick, interval);
    const stopListening = clockCorrection.subscribe(tick);
    return () => {
      clearInterval(ticking);
      stopListening();
    };
  }, [interval]);
  return now;
}

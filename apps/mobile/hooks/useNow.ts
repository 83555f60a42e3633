import { useEffect, useState } from 'react';
import { clockCorrection, serverNow } from '@/config/serverClock';
import { useObservable } from './useObservable';

const readClock = () => ({ now: serverNow(), correction: clockCorrection.get() });

/** The server's time, redrawing the caller at this interval and when the clock is corrected. */
export function useNow(interval: number): Date {
  const [reading, setReading] = useState(readClock);
  if (useObservable(clockCorrection) !== reading.correction) setReading(readClock());
  useEffect(() => {
    const ticking = setInterval(() => setReading(readClock()), interval);
    return () => clearInterval(ticking);
  }, [interval]);
  return reading.now;
}

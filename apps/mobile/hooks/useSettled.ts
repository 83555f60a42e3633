import { useEffect, useState } from 'react';

/** Longer than the gap in a double tap, and shorter than it takes to read anything. */
const SETTLING_TIME = 600;

/** False for a moment after `shown` changes, when a tap was still meant for what it replaced. */
export function useSettled(shown: string): boolean {
  const [settled, setSettled] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(shown), SETTLING_TIME);
    return () => clearTimeout(timer);
  }, [shown]);
  return settled === shown;
}

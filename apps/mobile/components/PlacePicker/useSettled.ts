import { useEffect, useState } from 'react';

const PAUSE = 150;

/** A changing value as of its last pause, so that a request is not sent for every key or pixel. */
export function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const pause = setTimeout(() => setSettled(value), PAUSE);
    return () => clearTimeout(pause);
  }, [value]);
  return settled;
}

import { HOUR } from '@dlt/domain/time';
import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { useRemembered } from './useRemembered';

interface Kept<State> {
  subject: string;
  state: State;
  /** By the phone's clock, as the server's is not yet known straight after a reload. */
  until: number;
}

/** Like `useState`, but back after a reload or a short restart. Leaving the screen forgets it. */
export function useScreenState<State>(
  screen: string,
  subject: string,
  initial: () => State,
): [State, Dispatch<SetStateAction<State>>] {
  const [kept, keep] = useRemembered<Kept<State>>(screen);
  const [state, setState] = useState(() =>
    kept?.subject === subject && Date.now() < kept.until ? kept.state : initial(),
  );
  useEffect(() => keep({ subject, state, until: Date.now() + HOUR }), [keep, subject, state]);
  useEffect(() => () => keep(undefined), [keep]);
  return [state, setState];
}

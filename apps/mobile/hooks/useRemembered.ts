import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '@/store';
import { rememberedSlice } from '@/store/remembered';

/** Like `useState`, but kept on this device until the account signs out. */
export function useRemembered<Value>(
  key: string,
): [Value | undefined, (value: Value | undefined) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.remembered[key] as Value | undefined);
  const set = useCallback(
    (next: Value | undefined) =>
      void dispatch(rememberedSlice.actions.remember({ key, value: next })),
    [dispatch, key],
  );
  return [value, set];
}

import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useRef, useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PageProps } from './Page';

/**
 * Names the browser's tab. In front, it takes the keyboard's focus or puts it back where it was.
 * Behind, it is out of the keyboard's reach.
 */
export function Page({ title, ...props }: PageProps): ReactNode {
  // Sign-in and the first profile stand outside the navigator.
  const navigation = use(NavigationContext);
  const watch = useCallback(
    (changed: () => void) => {
      const stops = (['focus', 'blur'] as const).map((on) => navigation?.addListener(on, changed));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  const inFront = useSyncExternalStore(watch, () => navigation?.isFocused() ?? true);
  // Not the page itself, because a swipe ends when something around it loses the focus.
  const top = useRef<HTMLElement>(null);
  const lastUsed = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!top.current?.closest('[aria-modal]')) navigation?.setOptions({ title });
  }, [navigation, title]);
  useEffect(() => {
    if (!inFront) return;
    const target = lastUsed.current?.isConnected ? lastUsed.current : top.current;
    target?.focus({ preventScroll: true });
  }, [inFront]);

  return (
    <main
      aria-label={title}
      inert={!inFront}
      onFocus={({ target }) => (lastUsed.current = target)}
      style={FILL}
    >
      <span ref={top} tabIndex={-1} style={{ outline: 'none' }} />
      <View {...props} />
    </main>
  );
}

const FILL = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  justifyContent: 'center',
} as const;

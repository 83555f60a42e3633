import type { View } from 'react-native';

export const HAS_MOUSE = true;

/** A browser scrolls under a moving finger unless a listener that was there beforehand says no. */
export function stopScrollingWhile(surface: View | null, isDragging: () => boolean): () => void {
  const element = surface as unknown as HTMLElement | null;
  const hold = (event: TouchEvent): void => {
    if (isDragging() && event.cancelable) event.preventDefault();
  };
  element?.addEventListener('touchmove', hold, { passive: false });
  return () => element?.removeEventListener('touchmove', hold);
}

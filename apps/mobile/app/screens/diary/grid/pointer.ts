import type { View } from 'react-native';

export const HAS_MOUSE = false;

/** On a phone, a drag that has begun already keeps the page from scrolling. */
export function stopScrollingWhile(_surface: View | null, _isDragging: () => boolean): () => void {
  return () => {};
}

import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, with the `onLayout` that measures it. It is kept while the view is hidden. */
export function useSize(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
    },
  ];
}

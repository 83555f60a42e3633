/** Browsers apply the reader's text size only to rem, which React Native's types do not know. */
export function scalable(size: number, greatestScale?: number | null): number {
  const scaled = `${size / 16}rem`;
  return (greatestScale
    ? `min(${scaled}, ${size * greatestScale}px)`
    : scaled) as unknown as number;
}

/** @alias */
export const fontLength: typeof scalable = scalable;

import { PixelRatio } from 'react-native';

/** A length that grows with the reader's text size. */
export const scalable = (size: number, greatestScale?: number | null): number =>
  size * Math.min(PixelRatio.getFontScale(), greatestScale ?? Infinity);

/** A font's size or line height, which a phone scales by itself. */
export const fontLength: typeof scalable = (size) => size;

/** Browsers apply the reader's text size only to rem, which React Native's types do not know. */
export const scalable = (size: number): number => `${size / 16}rem` as unknown as number;

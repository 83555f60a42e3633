/** Phones apply the reader's text size by themselves. */
export const scalable = (size: number): number => size;

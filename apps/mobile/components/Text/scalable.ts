/** Phones apply the reader's text size, and any limit on it, by themselves. */
export const scalable = (size: number, _greatestScale?: number | null): number => size;

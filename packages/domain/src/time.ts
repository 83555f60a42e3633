export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function plus(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

/** Milliseconds from one instant to another; negative when `to` comes first. */
export function between(from: Date, to: Date): number {
  return to.getTime() - from.getTime();
}

export function earliest(...instants: [Date, ...Date[]]): Date {
  return new Date(Math.min(...instants.map(Number)));
}

export function latest(...instants: [Date, ...Date[]]): Date {
  return new Date(Math.max(...instants.map(Number)));
}

export interface Clock {
  now(): Date;
}

export const realClock: Clock = { now: () => new Date() };

/** The stand-in's clock, which stands still until it is set. */
export class StillClock implements Clock {
  constructor(private instant: Date) {}

  now(): Date {
    return this.instant;
  }

  set(instant: Date): void {
    this.instant = instant;
  }
}

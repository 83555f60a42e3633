export interface Clock {
  now(): Date;
}

export interface SettableClock extends Clock {
  set(instant: Date): void;
}

export const realClock: Clock = { now: () => new Date() };

/** Stands still until it is set. */
export class StillClock implements SettableClock {
  constructor(private instant: Date) {}

  now(): Date {
    return this.instant;
  }

  set(instant: Date): void {
    this.instant = instant;
  }
}

/** Runs at the real rate from any start, and can be put forward. */
export class RunningClock implements SettableClock {
  private offset: number;

  constructor(start?: Date) {
    this.offset = start ? start.getTime() - Date.now() : 0;
  }

  now(): Date {
    return new Date(Date.now() + this.offset);
  }

  set(instant: Date): void {
    this.offset = Math.max(this.offset, instant.getTime() - Date.now());
  }
}

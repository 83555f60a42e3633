import { z } from 'zod';
import { seededDice } from '../../src/region/sample/dice';

const size = (full) => z.coerce.number().int().positive().default(full);

/** Each run is at full size unless the environment says otherwise. */
export const options = z
  .object({
    SEED: size(1),
    REQUESTS: size(10_000),
    TRIPS: size(2000),
    KILLS: size(50),
    RACES: size(Infinity),
  })
  .parse(process.env);

export const newDice = () => seededDice(options.SEED);

/** Counts what happened in a run, which shows that it tried what it set out to. */
export class Tally {
  counts = {};

  add(what, count = 1) {
    this.counts[what] = this.of(what) + count;
  }

  of(what) {
    return this.counts[what] ?? 0;
  }

  print(title) {
    const lines = Object.keys(this.counts)
      .sort()
      .map((what) => `${String(this.of(what)).padStart(8)}  ${what}`);
    console.log([`${title}, seed ${options.SEED}`, ...lines].join('\n'));
  }
}

/** For `catch`: lets the named refusals pass as `undefined`, and throws any other failure. */
export const allowing =
  (...codes) =>
  (error) => {
    if (!codes.includes(error.code)) throw error;
  };

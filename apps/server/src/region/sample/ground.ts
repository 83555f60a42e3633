import { stationsAlong, type Spot } from './plane';

const HALF_WIDTH_METRES = 4000;

/** A grid over the town that records which ground is taken. Everything beyond it is. */
export class Ground {
  private readonly width: number;
  private readonly taken: Uint8Array;

  constructor(private readonly cellMetres: number) {
    this.width = (2 * HALF_WIDTH_METRES) / cellMetres;
    this.taken = new Uint8Array(this.width ** 2);
  }

  isFree(at: Spot): boolean {
    return this.taken[this.cellOf(at[0], at[1])] === 0;
  }

  take(at: Spot, radius: number): void {
    for (let east = -radius; east <= radius; east += this.cellMetres) {
      for (let north = -radius; north <= radius; north += this.cellMetres) {
        const cell = this.cellOf(at[0] + east, at[1] + north);
        if (cell >= 0 && east ** 2 + north ** 2 <= radius ** 2) this.taken[cell] = 1;
      }
    }
  }

  takeAlong(line: Spot[], radius: number): void {
    for (const { at } of stationsAlong(line, radius)) this.take(at, radius);
  }

  private cellOf(east: number, north: number): number {
    if (Math.max(Math.abs(east), Math.abs(north)) >= HALF_WIDTH_METRES) return -1;
    const column = Math.floor((east + HALF_WIDTH_METRES) / this.cellMetres);
    return Math.floor((north + HALF_WIDTH_METRES) / this.cellMetres) * this.width + column;
  }
}

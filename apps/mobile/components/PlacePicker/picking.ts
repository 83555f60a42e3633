import type { Place } from '@dlt/domain/contract/values';
import type { Point } from '@dlt/domain/geo';

/** A pickup must lie in the region. A destination may be beyond it. */
export type Purpose = 'pickup' | 'destination';

/** Where a pin begins. */
export interface PinStart {
  point: Point;
  /** The place whose address the pin keeps, while it stays close by. */
  keeps?: Place;
  /** That place's note, which stays with its address. */
  note?: string;
  /** How far out the point may be, when it is a poor fix. */
  roughMetres?: number;
}

export interface Picking {
  /** A saved place brings its note. */
  onPick: (place: Place, note?: string) => void;
  onPin: (start: PinStart) => void;
}

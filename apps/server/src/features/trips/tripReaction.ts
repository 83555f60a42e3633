import type { TripRow } from '../../db/schema/trips';
import type { Tx } from '../../runtime/context';

export interface TripMove {
  /** Null for a trip that was just requested. */
  before: TripRow | null;
  after: TripRow;
}

/** Another feature's answer to a new trip, or a change of its status, time or places. */
export type TripReaction = (tx: Tx, move: TripMove) => Promise<void>;

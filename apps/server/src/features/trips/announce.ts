import { wakeAfterCommit, type Tx } from '../../runtime/context';
import { availabilityReaction } from '../availability/reaction';
import { familyReaction } from '../family/reaction';
import { ridesReaction } from '../rides/reaction';
import { trackingReaction } from '../tracking/reaction';
import type { TripMove } from './tripReaction';

/** Lets every feature that follows trips react to a move, in the transaction that makes it. */
export async function announceMove(tx: Tx, move: TripMove): Promise<void> {
  for (const react of [availabilityReaction, ridesReaction, trackingReaction, familyReaction]) {
    await react(tx, move);
  }
  wakeAfterCommit(tx, `trip:${move.after.id}`);
}

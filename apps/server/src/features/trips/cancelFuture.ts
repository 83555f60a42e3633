import type { EndCause } from '@dlt/domain/contract/trips';
import type { Tx } from '../../runtime/context';
import { moveTrip } from './moveTrip';
import { lockFutureLessons } from './queries';

/**
 * Cancels someone's lessons that are not yet under way, telling the other side. A withdrawal
 * spares those that they booked as a learner. It locks trips, so it comes before other locks.
 */
export async function cancelFutureLessons(
  tx: Tx,
  userId: string,
  endCause: Extract<EndCause, 'account_deleted' | 'verification_withdrawn'>,
  from?: Date,
): Promise<void> {
  for (const lesson of await lockFutureLessons(tx.db, userId)) {
    if (from && lesson.startsAt < from) continue;
    if (endCause === 'account_deleted' || lesson.providerId === userId)
      await moveTrip(tx, lesson, { status: 'cancelled', endCause }, 'system');
  }
}

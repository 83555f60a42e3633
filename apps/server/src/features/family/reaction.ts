import { ABOARD, ACTIVE, UNFINISHED } from '@dlt/domain/statuses';
import type { LinkRow } from '../../db/schema/family';
import { wakeAfterCommit } from '../../runtime/context';
import { notify } from '../notifications/notify';
import type { TripMove, TripReaction } from '../trips/tripReaction';
import { sharingFor, switchSharing } from './links';
import { tripCalledOff, tripCompleted, tripShared, tripStarted, type TripNotice } from './notices';
import { lockAcceptedLinks } from './queries';

/** What this move means to a viewer, given their link as it stood before it. */
function newsOf({ before, after }: TripMove, link: LinkRow): TripNotice | null {
  const wasAboard = before !== null && ABOARD.includes(before.status);
  const sharedForThis = link.sharedTripId === after.id;

  if (!link.sharing) return sharedForThis && ACTIVE.includes(after.status) ? tripShared : null;
  if (ABOARD.includes(after.status)) return wasAboard ? null : tripStarted;
  if (UNFINISHED.includes(after.status) || !(wasAboard || sharedForThis)) return null;
  return after.status === 'completed' ? tripCompleted : tripCalledOff;
}

export const familyReaction: TripReaction = async (tx, move) => {
  const trip = move.after;
  if (!trip.customerId) return;

  for (const link of await lockAcceptedLinks(tx.db, trip.customerId)) {
    if (link.sharedTripId === trip.id) await switchSharing(tx, link, sharingFor(trip));
    else if (link.sharing) wakeAfterCommit(tx, `family-link:${link.id}`);

    const news = newsOf(move, link);
    if (news) await notify(tx, link.viewerId, news(link, trip));
  }
};

import { ACTIVE } from '@dlt/domain/statuses';
import { lockUser } from '../../db/locks';
import type { TripRow } from '../../db/schema/trips';
import type { Actor } from '../../http/gate';
import { transaction, wakeAfterCommit, type Context, type Tx } from '../../runtime/context';
import { lockWeeklyHours } from '../availability/hoursQueries';
import { lockProvider } from '../providers/queries';
import { presenceChanged } from '../rides/presence';
import { cancelFutureLessons } from '../trips/cancelFuture';
import {
  anonymiseTrips,
  blankReplaysQuoting,
  deleteAccountRow,
  deleteLinksOf,
  deleteNoticesAbout,
  lockAccount,
  lockLinksOf,
  lockTripsOf,
  maskInvitationsTo,
  sealUser,
} from './deletionQueries';
import { maskedPhone, phoneDigest } from './phone';
import { selectUser, type UserRow } from './queries';
import { tripActive } from './refusals';

/** Takes the locks in the order that every transaction keeps. No trip of theirs can start after it. */
async function lockAllOf({ db }: Tx, id: string): Promise<Pick<TripRow, 'status'>[]> {
  await lockAccount(db, id);
  await lockTripsOf(db, id);
  await lockUser(db, id);
  await lockWeeklyHours(db, id);
  await lockProvider(db, id);
  // Again, in case one was booked in between.
  return lockTripsOf(db, id);
}

async function eraseFromOthersRecords(tx: Tx, { id, phone }: UserRow): Promise<void> {
  const addressee = phoneDigest(phone, tx.region.country);
  const linkIds = await lockLinksOf(tx.db, id, addressee);
  // Anyone can claim a number, so invitations to it stay open.
  await maskInvitationsTo(tx.db, addressee, maskedPhone(phone));
  await deleteLinksOf(tx.db, id);
  for (const linkId of linkIds) wakeAfterCommit(tx, `family-link:${linkId}`);
  await sealUser(tx.db, id);

  // Before the cancellations, whose notices name nobody and must stay.
  for (const inbox of await deleteNoticesAbout(tx.db, id)) wakeAfterCommit(tx, `inbox:${inbox}`);
  await cancelFutureLessons(tx, id, 'account_deleted');
  await anonymiseTrips(tx.db, id);
  await blankReplaysQuoting(tx.db, [id, ...linkIds]);
}

export function deleteAccount(ctx: Context, actor: Actor): Promise<void> {
  return transaction(ctx, async (tx) => {
    const trips = await lockAllOf(tx, actor.id);
    if (trips.some((trip) => ACTIVE.includes(trip.status))) throw tripActive();

    if (actor.providerKind) await presenceChanged(tx, actor.id, false);
    const user = await selectUser(tx.db, actor.id);
    if (user) await eraseFromOthersRecords(tx, user);
    await deleteAccountRow(tx.db, actor.id);
  });
}

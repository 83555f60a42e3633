import { ACTIVE } from '@dlt/domain/statuses';
import type { Actor } from '../../http/gate';
import { Refusal } from '../../http/refusal';
import { transaction, wakeAfterCommit, type Context, type Tx } from '../../runtime/context';
import { presenceChanged } from '../rides/presence';
import { cancelFutureLessons } from '../trips/cancelFuture';
import {
  anonymiseTrips,
  blankReplaysQuoting,
  deleteAccountRow,
  deleteLinksOf,
  deleteNoticesAbout,
  lockUnfinishedTrips,
  sealUser,
} from './deletionQueries';
import { comparablePhone } from './phone';
import type { UserRow } from './queries';

const tripActive = (): Refusal =>
  new Refusal(409, 'trip_active', {
    en: 'You have an active trip. You can delete your account once it has ended.',
    es: 'Tienes un viaje activo. Podrás eliminar tu cuenta cuando haya terminado.',
  });

async function eraseFromOthersRecords(tx: Tx, { id, phone }: UserRow): Promise<void> {
  // Before the cancellations, whose notices name nobody and must stay.
  for (const inbox of await deleteNoticesAbout(tx.db, id)) wakeAfterCommit(tx, `inbox:${inbox}`);

  const linkIds = await deleteLinksOf(tx.db, id, comparablePhone(phone, tx.region.country));
  for (const linkId of linkIds) wakeAfterCommit(tx, `family-link:${linkId}`);

  await cancelFutureLessons(tx, id, 'account_deleted');
  await anonymiseTrips(tx.db, id);
  await blankReplaysQuoting(tx.db, [id, ...linkIds]);
}

export function deleteAccount(ctx: Context, actor: Actor): Promise<void> {
  return transaction(ctx, async (tx) => {
    // Trips are locked before people, and read again in case one was booked in between.
    await lockUnfinishedTrips(tx.db, actor.id);
    const user = await sealUser(tx.db, actor.id);
    const unfinished = await lockUnfinishedTrips(tx.db, actor.id);
    if (unfinished.some((trip) => ACTIVE.includes(trip.status))) throw tripActive();

    if (actor.providerKind) await presenceChanged(tx, actor.id, false);
    if (user) await eraseFromOthersRecords(tx, user);
    await deleteAccountRow(tx.db, actor.id);
  });
}

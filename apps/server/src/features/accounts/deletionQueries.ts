import { eq, inArray, like, or } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { accounts, replays, users } from '../../db/schema/accounts';
import { familyLinks } from '../../db/schema/family';
import { notifications } from '../../db/schema/notifications';
import { ratings, trips, type TripRow } from '../../db/schema/trips';
import { notFound } from '../../http/refusal';
import { involving } from '../trips/queries';

const tripIdsOf = (db: Db, userId: string) =>
  db.select({ id: trips.id }).from(trips).where(involving(userId));

/** A request with an Idempotency-Key holds this row, through its stored reply, before any other. */
export async function lockAccount(db: Db, id: string): Promise<void> {
  await db.select({ id: accounts.id }).from(accounts).where(eq(accounts.id, id)).for('update');
}

/** Finished ones too, which can still be rated or have their cash recorded. */
export async function lockTripsOf(db: Db, userId: string): Promise<Pick<TripRow, 'status'>[]> {
  return db
    .select({ status: trips.status })
    .from(trips)
    .where(involving(userId))
    .orderBy(trips.id)
    .for('no key update');
}

/** Stronger than `lockUser`: it also holds back every new row that would name this person. */
export async function sealUser(db: Db, id: string): Promise<void> {
  await db.select({ id: users.id }).from(users).where(eq(users.id, id)).for('update');
}

/** Trips keep their dates, class, amounts and stars, so that the other side's totals stand. */
export async function anonymiseTrips(db: Db, userId: string): Promise<void> {
  await db
    .update(ratings)
    .set({ comment: null })
    .where(inArray(ratings.tripId, tripIdsOf(db, userId)));
  await db
    .update(trips)
    .set({
      pickup: null,
      destination: null,
      note: null,
      customRequest: null,
      customType: null,
      vehicle: null,
      pickupCode: null,
      cancelReason: null,
    })
    .where(involving(userId));
}

/** Returns whose inboxes changed. */
export async function deleteNoticesAbout(db: Db, userId: string): Promise<string[]> {
  const inboxes = new Set<string>();
  // One `or` of the two could use neither index.
  for (const about of [
    eq(notifications.aboutUserId, userId),
    inArray(notifications.tripId, tripIdsOf(db, userId)),
  ]) {
    const gone = await db
      .delete(notifications)
      .where(about)
      .returning({ of: notifications.userId });
    gone.forEach((notice) => inboxes.add(notice.of));
  }
  return [...inboxes];
}

const linking = (userId: string) =>
  or(eq(familyLinks.ownerId, userId), eq(familyLinks.viewerId, userId));

/** The ids of the person's links, and of the invitations to their number. */
export async function lockLinksOf(db: Db, userId: string, addressee: string): Promise<string[]> {
  const links = await db
    .select({ id: familyLinks.id })
    .from(familyLinks)
    .where(or(linking(userId), eq(familyLinks.addressee, addressee)))
    .orderBy(familyLinks.id)
    .for('update');
  return links.map((link) => link.id);
}

export async function deleteLinksOf(db: Db, userId: string): Promise<void> {
  await db.delete(familyLinks).where(linking(userId));
}

export async function maskInvitationsTo(db: Db, addressee: string, mask: string): Promise<void> {
  await db
    .update(familyLinks)
    .set({ invitePhone: mask })
    .where(eq(familyLinks.addressee, addressee));
}

/** The keys stay taken, so that a late repeat of one of these requests still has no second effect. */
export async function blankReplaysQuoting(db: Db, ids: [string, ...string[]]): Promise<void> {
  const gone = notFound();
  await db
    .update(replays)
    .set({ status: gone.status, body: JSON.stringify(gone.replyIn('en')) })
    .where(or(...ids.map((id) => like(replays.body, `%${id}%`))));
}

/** Everything that is the person's alone goes with this row. */
export async function deleteAccountRow(db: Db, id: string): Promise<void> {
  await db.delete(accounts).where(eq(accounts.id, id));
}

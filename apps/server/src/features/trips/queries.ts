import type { Side } from '@dlt/domain/contract/trips';
import type { Paging } from '@dlt/domain/contract/values';
import { BEFORE_SET_OFF, UNFINISHED } from '@dlt/domain/statuses';
import { and, asc, desc, eq, inArray, isNotNull, not, or, sql, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/database';
import { onlyRow } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { isOneOf } from '../../db/schema/columns';
import { providers, vehicles } from '../../db/schema/providers';
import { ratings, trips, type RatingRow, type TripRow } from '../../db/schema/trips';
import { following } from '../../http/paging';

export const involving = (userId: string): SQL | undefined =>
  or(eq(trips.customerId, userId), eq(trips.providerId, userId));

export async function insertTrip(db: Db, trip: typeof trips.$inferInsert): Promise<TripRow> {
  return onlyRow(await db.insert(trips).values(trip).returning());
}

export async function selectTrip(db: Db, id: string): Promise<TripRow | undefined> {
  const [trip] = await db.select().from(trips).where(eq(trips.id, id));
  return trip;
}

export async function selectTripOf(
  db: Db,
  userId: string,
  id: string,
): Promise<TripRow | undefined> {
  const [trip] = await db
    .select()
    .from(trips)
    .where(and(eq(trips.id, id), involving(userId)));
  return trip;
}

export async function lockTripOf(db: Db, userId: string, id: string): Promise<TripRow | undefined> {
  const [trip] = await lockTrips(db, and(eq(trips.id, id), involving(userId)));
  return trip;
}

export async function lockTrip(db: Db, id: string): Promise<TripRow | undefined> {
  const [trip] = await lockTrips(db, eq(trips.id, id));
  return trip;
}

export function lockFutureLessons(db: Db, userId: string): Promise<TripRow[]> {
  return lockTrips(db, and(involving(userId), isOneOf(trips.status, BEFORE_SET_OFF)));
}

async function lockTrips(db: Db, which: SQL | undefined): Promise<TripRow[]> {
  return db.select().from(trips).where(which).orderBy(trips.id).for('no key update');
}

export async function updateTrip(db: Db, id: string, changes: Partial<TripRow>): Promise<TripRow> {
  return onlyRow(await db.update(trips).set(changes).where(eq(trips.id, id)).returning());
}

export interface TripListing extends Paging {
  when: 'upcoming' | 'past';
  side?: Side;
}

/** Each side is read from its own index, as an `or` of the two would sort the whole history. */
export async function selectTripPage(
  db: Db,
  userId: string,
  { when, side, cursor, limit }: TripListing,
): Promise<TripRow[]> {
  const unfinished = isOneOf(trips.status, UNFINISHED);
  const past = when === 'past';
  // By name, because Drizzle leaves its casing out of a union's order.
  const inOrder = [sql`starts_at`, sql`id`].map(past ? desc : asc);
  const as = (own: Side) =>
    db
      .select()
      .from(trips)
      .where(
        and(
          eq(trips[`${own}Id`], userId),
          past ? not(unfinished) : unfinished,
          following(cursor, past ? 'desc' : 'asc', trips.startsAt, trips.id),
        ),
      )
      .orderBy(...inOrder)
      .limit(limit + 1);

  if (side) return as(side);
  return unionAll(as('customer'), as('provider'))
    .orderBy(...inOrder)
    .limit(limit + 1);
}

export interface Person {
  user: typeof users.$inferSelect;
  provider: typeof providers.$inferSelect | null;
  vehicle: typeof vehicles.$inferSelect | null;
}

export async function selectPeopleOn(db: Db, rows: TripRow[]): Promise<Map<string | null, Person>> {
  const ids = rows.flatMap((trip) => [trip.customerId, trip.providerId]);
  const people = await db
    .select({ user: users, provider: providers, vehicle: vehicles })
    .from(users)
    .leftJoin(providers, eq(providers.userId, users.id))
    .leftJoin(vehicles, eq(vehicles.providerId, users.id))
    .where(inArray(users.id, [...new Set(ids.filter((id) => id !== null))]));
  return new Map(people.map((person) => [person.user.id, person]));
}

export async function selectRatingsOn(db: Db, rows: TripRow[]): Promise<Map<string, RatingRow>> {
  const ids = rows.filter((trip) => trip.status === 'completed').map((trip) => trip.id);
  if (ids.length === 0) return new Map();
  const given = await db.select().from(ratings).where(inArray(ratings.tripId, ids));
  return new Map(given.map((rating) => [rating.tripId, rating]));
}

export async function insertRating(
  db: Db,
  rating: typeof ratings.$inferInsert & { toId: string },
): Promise<RatingRow> {
  const inserted = onlyRow(await db.insert(ratings).values(rating).returning());
  await db
    .update(providers)
    .set({
      ratingSum: sql`${providers.ratingSum} + ${rating.stars}`,
      ratingCount: sql`${providers.ratingCount} + 1`,
    })
    .where(eq(providers.userId, rating.toId));
  return inserted;
}

export async function selectTripsUnderWay(db: Db, { cursor, limit }: Paging): Promise<TripRow[]> {
  return db
    .select()
    .from(trips)
    .where(
      and(isNotNull(trips.expectedEndAt), following(cursor, 'asc', trips.expectedEndAt, trips.id)),
    )
    .orderBy(trips.expectedEndAt, trips.id)
    .limit(limit + 1);
}

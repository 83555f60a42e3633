import type { Place } from '@dlt/domain/contract/values';
import type { CarClass } from '@dlt/domain/contract/vehicles';
import type { OfferStatus } from '@dlt/domain/dispatch';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { isOneOf } from '../../db/schema/columns';
import { providers } from '../../db/schema/providers';
import { positions } from '../../db/schema/tracking';
import { offers, trips, type OfferRow, type TripRow } from '../../db/schema/trips';

/** Its rider cannot delete their account meanwhile, so nothing of it has been erased. */
export type SearchingRide = TripRow & {
  status: 'searching';
  customerId: string;
  pickup: Place;
  destination: Place;
  carClass: CarClass;
};

export const isSearching = (trip: TripRow | null | undefined): trip is SearchingRide =>
  trip?.status === 'searching';

const isLive = isOneOf(offers.status, ['live']);

export async function lockRideIfFree(db: Db, id: string): Promise<TripRow | undefined> {
  const [ride] = await db
    .select()
    .from(trips)
    .where(eq(trips.id, id))
    .for('no key update', { skipLocked: true });
  return ride;
}

/** False if the driver got another offer in the meantime. */
export async function insertOffer(db: Db, offer: typeof offers.$inferInsert): Promise<boolean> {
  const inserted = await db.insert(offers).values(offer).onConflictDoNothing().returning();
  return inserted.length > 0;
}

export async function selectOffersFor(db: Db, rideId: string): Promise<OfferRow[]> {
  return db.select().from(offers).where(eq(offers.rideId, rideId));
}

export async function selectOfferTo(
  db: Db,
  driverId: string,
  id: string,
): Promise<OfferRow | undefined> {
  const [offer] = await db
    .select()
    .from(offers)
    .where(and(eq(offers.id, id), eq(offers.driverId, driverId)));
  return offer;
}

export async function endLiveOffer(
  db: Db,
  [key, value]: ['id' | 'rideId' | 'driverId', string],
  ending: { status: OfferStatus; expiresAt: Date },
): Promise<OfferRow | undefined> {
  const [ended] = await db
    .update(offers)
    .set(ending)
    .where(and(eq(offers[key], value), isLive))
    .returning();
  return ended;
}

export interface Presence {
  online: boolean;
  lastPingAt: Date | null;
  offer: OfferRow | null;
  ride: TripRow | null;
}

const presenceOfDriver = prepared((db) =>
  db
    .select({
      online: providers.online,
      lastPingAt: positions.receivedAt,
      offer: offers,
      ride: trips,
    })
    .from(providers)
    .leftJoin(positions, eq(positions.userId, providers.userId))
    .leftJoin(offers, and(eq(offers.driverId, providers.userId), isLive))
    .leftJoin(trips, eq(trips.id, offers.rideId))
    .where(eq(providers.userId, sql.placeholder('driverId')))
    .prepare('presence_of_driver'),
);

export async function selectPresence(db: Db, driverId: string): Promise<Presence | undefined> {
  const [presence] = await presenceOfDriver(db).execute({ driverId });
  return presence;
}

export async function updatePresence(
  db: Db,
  providerId: string,
  presence: { online?: boolean; silenceCheckAt?: Date | null },
): Promise<void> {
  await db.update(providers).set(presence).where(eq(providers.userId, providerId));
}

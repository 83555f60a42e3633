import { ACTIVE } from '@dlt/domain/statuses';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/database';
import { isOneOf } from '../../db/schema/columns';
import { familyLinks, type LinkRow } from '../../db/schema/family';
import { providers, type ProviderRow } from '../../db/schema/providers';
import { positions, type PositionRow } from '../../db/schema/tracking';
import { trips, type TripRow } from '../../db/schema/trips';
import { takenOnTrip } from '../tracking/position';

export interface Sighting {
  link: LinkRow;
  phone: PositionRow | null;
  trip: TripRow | null;
  provider: ProviderRow | null;
  car: PositionRow | null;
}

const phones = alias(positions, 'phones');

/** One statement, so that no position is newer than the permission that it is read with. */
export async function selectSighting(
  db: Db,
  linkId: string,
  viewerId: string,
): Promise<Sighting | undefined> {
  const [sighting] = await db
    .select({ link: familyLinks, phone: phones, trip: trips, provider: providers, car: positions })
    .from(familyLinks)
    .leftJoin(phones, eq(phones.userId, familyLinks.ownerId))
    .leftJoin(trips, and(eq(trips.customerId, familyLinks.ownerId), isOneOf(trips.status, ACTIVE)))
    .leftJoin(providers, eq(providers.userId, trips.providerId))
    .leftJoin(positions, and(eq(positions.userId, trips.providerId), takenOnTrip))
    .where(
      and(
        eq(familyLinks.id, linkId),
        eq(familyLinks.viewerId, viewerId),
        eq(familyLinks.status, 'accepted'),
      ),
    )
    // Of a lesson and a ride at once, the one that they are aboard, or else the one they shared.
    .orderBy(trips.startedAt, sql`${trips.id} = ${familyLinks.sharedTripId} desc`, trips.id)
    .limit(1);
  return sighting;
}

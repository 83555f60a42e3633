import type { LocalDate } from '@dlt/domain/calendar';
import { DISPATCH_RADIUS_KM, FRESH_FOR_OFFERS } from '@dlt/domain/dispatch';
import { boundsAround, type Point } from '@dlt/domain/geo';
import { UNDER_WAY } from '@dlt/domain/statuses';
import { plus } from '@dlt/domain/time';
import { and, between, eq, gte, lte, notExists, notInArray, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { isOneOf } from '../../db/schema/columns';
import { providers, vehicles } from '../../db/schema/providers';
import { positions } from '../../db/schema/tracking';
import { offers, trips } from '../../db/schema/trips';
import { inGoodStanding } from '../providers/standing';
import type { SearchingRide } from './queries';

interface Look {
  ride: SearchingRide;
  passOver: string[];
  now: Date;
  today: LocalDate;
}

type Driver = Point & { id: string };

/** In a busy town someone is this close, and thousands of others need not be sorted. */
const CLOSE_BY_KM = 0.3;

/** The nearest driver who may be offered this ride, locked so that a rival search takes the next. */
export async function lockNearestDriver(db: Db, look: Look): Promise<Driver | undefined> {
  return (
    (await nearestWithin(db, look, CLOSE_BY_KM)) ?? nearestWithin(db, look, DISPATCH_RADIUS_KM)
  );
}

// Free cars are sorted first, which lets the remaining checks stop at the first driver who passes.
async function nearestWithin(
  db: Db,
  { ride, passOver, now, today }: Look,
  radiusKm: number,
): Promise<Driver | undefined> {
  const { pickup } = ride;
  const box = boundsAround(pickup, radiusKm);
  const north = sql`((${positions.lat} - ${pickup.lat}) / ${box.north - pickup.lat})`;
  const east = sql`((${positions.lon} - ${pickup.lon}) / ${box.east - pickup.lon})`;
  // 0 at the pickup, and 1 at the edge of the radius.
  const reach = sql<number>`${north} * ${north} + ${east} * ${east}`;

  const job = db
    .select({ id: trips.id })
    .from(trips)
    .where(and(eq(trips.providerId, positions.userId), isOneOf(trips.status, UNDER_WAY)));
  const nearby = db
    .select({
      id: positions.userId,
      lat: positions.lat,
      lon: positions.lon,
      reach: reach.as('reach'),
    })
    .from(positions)
    .innerJoin(vehicles, eq(vehicles.providerId, positions.userId))
    .where(
      and(
        between(positions.lat, box.south, box.north),
        between(positions.lon, box.west, box.east),
        gte(positions.receivedAt, plus(now, -FRESH_FOR_OFFERS)),
        notInArray(positions.userId, [ride.customerId, ...passOver]),
        eq(vehicles.carClass, ride.carClass),
        ride.customType ? eq(vehicles.customType, ride.customType) : undefined,
        notExists(job),
      ),
    )
    .orderBy((selected) => selected.reach)
    .as('nearby');
  const liveOffer = db
    .select({ id: offers.id })
    .from(offers)
    .where(and(eq(offers.driverId, nearby.id), isOneOf(offers.status, ['live'])));
  const eligible = db
    .select({ id: providers.userId })
    .from(providers)
    .where(
      and(
        eq(providers.userId, nearby.id),
        eq(providers.kind, 'driver'),
        eq(providers.online, true),
        inGoodStanding(today),
        notExists(liveOffer),
      ),
    )
    .for('no key update', { skipLocked: true })
    .as('eligible');

  const [driver] = await db
    .select({ id: nearby.id, lat: nearby.lat, lon: nearby.lon })
    .from(nearby)
    .crossJoinLateral(eligible)
    .where(lte(nearby.reach, 1))
    .orderBy(sql`${nearby.reach}`)
    .limit(1);
  return driver;
}

import type { Fare, rideEndpoints } from '@dlt/domain/contract/rides';
import { CAR_CLASSES } from '@dlt/domain/contract/vehicles';
import { SEARCH_LASTS } from '@dlt/domain/dispatch';
import { estimateFare } from '@dlt/domain/fares';
import type { Point } from '@dlt/domain/geo';
import { driveBetween, type Drive } from '@dlt/domain/roads';
import { MINUTE, plus } from '@dlt/domain/time';
import type { z } from 'zod';
import { explaining } from '../../db/constraints';
import { lockUser } from '../../db/locks';
import type { Actor } from '../../http/gate';
import { signedOut } from '../../http/refusal';
import { transaction, type Context } from '../../runtime/context';
import { requireWithinRegion } from '../places/withinRegion';
import { announceMove } from '../trips/announce';
import { newPickupCode } from '../trips/pickupCode';
import { insertTrip } from '../trips/queries';
import { tripView, type RideView } from '../trips/view';
import { customTypeMissing, goingNowhere, rideUnfinished, tooFar } from './refusals';

type RideRequest = z.output<typeof rideEndpoints.requestRide.body>;
type Route = Record<'pickup' | 'destination', Point>;

/** A destination may lie outside the region, as an airport often does. */
const LONGEST_RIDE_KM = 300;

function checkedDrive({ region, settings }: Context, { pickup, destination }: Route): Drive {
  requireWithinRegion(region, pickup, 'pickup');
  const drive = driveBetween(pickup, destination, settings);
  if (drive.km > LONGEST_RIDE_KM) throw tooFar(LONGEST_RIDE_KM);
  return drive;
}

export function estimateFares(ctx: Context, route: Route): Fare[] {
  const drive = checkedDrive(ctx, route);
  return CAR_CLASSES.map((carClass) => ({
    carClass,
    fareEstimate: estimateFare(carClass, drive, ctx.settings.fares, ctx.region.currency),
    ...drive,
  }));
}

export async function requestRide(
  ctx: Context,
  actor: Actor,
  { pickup, destination, carClass, customType, customRequest, note }: RideRequest,
): Promise<RideView> {
  const drive = checkedDrive(ctx, { pickup, destination });
  if (drive.km === 0) throw goingNowhere();
  const isCustom = carClass === 'custom';
  if (isCustom && !customType) throw customTypeMissing();

  const ride = await transaction(ctx, async (tx) => {
    const now = tx.clock.now();
    await lockUser(tx.db, actor.id);
    const after = await insertTrip(tx.db, {
      kind: 'ride',
      status: 'searching',
      dueAt: plus(now, SEARCH_LASTS),
      customerId: actor.id,
      requestedAt: now,
      startsAt: now,
      endsAt: plus(now, drive.minutes * MINUTE),
      pickup,
      destination,
      note: note || null,
      carClass,
      customType: isCustom ? customType : null,
      customRequest: customRequest || null,
      quote: estimateFare(carClass, drive, tx.settings.fares, tx.region.currency),
      pickupCode: await newPickupCode(tx.db, actor.id),
    }).catch(
      explaining({
        one_ride_per_customer: rideUnfinished,
        trips_customer_id_users_id_fk: signedOut,
      }),
    );
    await announceMove(tx, { before: null, after });
    return after;
  });
  return tripView(ctx, actor, ride);
}

import { driversToPassOver, OFFER_LASTS, type OfferStatus } from '@dlt/domain/dispatch';
import { driveBetween } from '@dlt/domain/roads';
import { earliest, plus, SECOND } from '@dlt/domain/time';
import { trips, type OfferRow, type TripRow } from '../../db/schema/trips';
import { formatsOf } from '../../region/formats';
import { wakeAfterCommit, type Tx } from '../../runtime/context';
import { deadline } from '../../runtime/deadlines';
import { todayIn } from '../../runtime/today';
import { notify } from '../notifications/notify';
import { updateTrip } from '../trips/queries';
import { lockNearestDriver } from './nearestDriver';
import { offerNotice } from './notices';
import {
  endLiveOffer,
  insertOffer,
  isSearching,
  selectOffersFor,
  type SearchingRide,
} from './queries';

/** How soon a ride with nobody to ask notices a driver who has become eligible. */
const LOOK_AGAIN_AFTER = SECOND;

export async function endOffer(
  tx: Tx,
  which: Parameters<typeof endLiveOffer>[1],
  status: OfferStatus,
): Promise<OfferRow | undefined> {
  const ended = await endLiveOffer(tx.db, which, { status, expiresAt: tx.clock.now() });
  if (ended) wakeAfterCommit(tx, `offers:${ended.driverId}`);
  return ended;
}

async function offerToNearest(tx: Tx, ride: SearchingRide, expiresAt: Date): Promise<boolean> {
  const now = tx.clock.now();
  const today = todayIn(tx);

  for (const passOver of driversToPassOver(await selectOffersFor(tx.db, ride.id), now)) {
    const driver = await lockNearestDriver(tx.db, { ride, passOver, now, today });
    if (!driver) continue;
    const pickupKm = driveBetween(driver, ride.pickup, tx.settings).km;
    const offer = { rideId: ride.id, driverId: driver.id, pickupKm, expiresAt };
    if (!(await insertOffer(tx.db, { ...offer, status: 'live' })))
      return offerToNearest(tx, ride, expiresAt);
    await notify(tx, driver.id, offerNotice(ride, formatsOf(tx.region)));
    wakeAfterCommit(tx, `offers:${driver.id}`);
    return true;
  }
  return false;
}

/** Offers a locked ride that has no live offer to the next driver, and sets when to look again. */
export async function dispatch(tx: Tx, ride: TripRow | undefined): Promise<void> {
  const now = tx.clock.now();
  if (!isSearching(ride) || !ride.dueAt || ride.dueAt <= now) return;
  const expiresAt = earliest(plus(now, OFFER_LASTS), ride.dueAt);
  const offered = await offerToNearest(tx, ride, expiresAt);
  await updateTrip(tx.db, ride.id, {
    dispatchAt: offered ? expiresAt : plus(now, LOOK_AGAIN_AFTER),
  });
}

export const nextTurn = deadline(trips, 'dispatchAt', async (tx, ride) => {
  await endOffer(tx, ['rideId', ride.id], 'lapsed');
  await dispatch(tx, ride);
});

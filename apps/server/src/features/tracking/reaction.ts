import { etaMinutes, lateFrom } from '@dlt/domain/eta';
import { isInTimeToChange } from '@dlt/domain/lifecycle';
import { AWAITING_CAR } from '@dlt/domain/statuses';
import { MINUTE, plus } from '@dlt/domain/time';
import type { TripRow } from '../../db/schema/trips';
import type { Tx } from '../../runtime/context';
import type { TripReaction } from '../trips/tripReaction';
import { deleteWait, restartWait, selectPosition } from './queries';

const isAwaited = (trip: TripRow | null): boolean =>
  trip !== null && AWAITING_CAR.includes(trip.status);

/** An instructor is due at the lesson's start, and a driver after the drive from where they accept. */
async function expectedAt({ db, clock, settings }: Tx, trip: TripRow): Promise<Date | null> {
  if (trip.kind === 'lesson') return trip.startsAt;
  const car = trip.providerId && (await selectPosition(db, trip.providerId));
  const minutes = car && etaMinutes(car, trip, settings);
  return minutes ? plus(clock.now(), minutes * MINUTE) : null;
}

/** Keeps a wait on record for as long as a customer expects a car. */
export const trackingReaction: TripReaction = async (tx, { before, after }) => {
  if (!isAwaited(after)) {
    if (isAwaited(before)) await deleteWait(tx.db, after.id);
    return;
  }
  // Setting off by mistake, hours early, must not use up the notices of the real pickup.
  const falseStart =
    after.status === 'confirmed' && isInTimeToChange(after.startsAt, tx.clock.now());
  if (!isAwaited(before) || falseStart) {
    const expected = await expectedAt(tx, after);
    await restartWait(tx.db, after.id, expected && lateFrom(expected));
  }
};

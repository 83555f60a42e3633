import type { ratingForm } from '@dlt/domain/contract/trips';
import { isInTimeToRate } from '@dlt/domain/lifecycle';
import type { z } from 'zod';
import { explaining } from '../../db/constraints';
import type { RatingRow } from '../../db/schema/trips';
import type { Actor } from '../../http/gate';
import { found, wrongRole } from '../../http/refusal';
import { transaction, type Context } from '../../runtime/context';
import { insertRating, lockTripOf } from './queries';
import { alreadyRated, nobodyToRate, tooLateToRate, wrongStatus } from './refusals';
import { sideOf } from './view';

export function rateTrip(
  ctx: Context,
  actor: Actor,
  tripId: string,
  { stars, comment }: z.output<typeof ratingForm>,
): Promise<RatingRow> {
  return transaction(ctx, async ({ db, clock }) => {
    const trip = found(await lockTripOf(db, actor.id, tripId));
    if (sideOf(trip, actor) !== 'customer') throw wrongRole();
    if (!trip.completedAt) throw wrongStatus();
    if (!isInTimeToRate(trip.completedAt, clock.now())) throw tooLateToRate();
    if (!trip.providerId) throw nobodyToRate();
    return insertRating(db, {
      tripId,
      fromId: actor.id,
      toId: trip.providerId,
      stars,
      comment: comment || null,
      createdAt: clock.now(),
    }).catch(explaining({ one_rating_per_trip: alreadyRated }));
  });
}

import type { rideEndpoints } from '@dlt/domain/contract/rides';
import { FRESH_FOR_OFFERS } from '@dlt/domain/dispatch';
import { driveBetween } from '@dlt/domain/roads';
import { UNDER_WAY } from '@dlt/domain/statuses';
import { between } from '@dlt/domain/time';
import type { z } from 'zod';
import { lockUser } from '../../db/locks';
import type { OfferRow } from '../../db/schema/trips';
import type { Actor } from '../../http/gate';
import { found } from '../../http/refusal';
import { transaction, type Context } from '../../runtime/context';
import { moveTrip } from '../trips/moveTrip';
import { lockTrip } from '../trips/queries';
import { tripView, type RideView } from '../trips/view';
import { dispatch, endOffer } from './dispatch';
import { isSearching, selectOfferTo, selectPresence, type SearchingRide } from './queries';
import { offerGone } from './refusals';

type Offers = z.output<typeof rideEndpoints.listOffers.reply>;

function offerView(ctx: Context, offer: OfferRow, ride: SearchingRide): Offers['items'][number] {
  const { pickup, destination, carClass, customType, customRequest, quote } = ride;
  return {
    ...offer,
    ...driveBetween(pickup, destination, ctx.settings),
    pickup,
    destination,
    carClass,
    customType,
    customRequest,
    fareEstimate: quote,
  };
}

export async function liveOffers(ctx: Context, actor: Actor): Promise<Offers> {
  const { online, lastPingAt, offer, ride } = found(await selectPresence(ctx.db, actor.id));
  const now = ctx.clock.now();
  const items =
    offer && offer.expiresAt > now && isSearching(ride) ? [offerView(ctx, offer, ride)] : [];
  const receiving = online && lastPingAt !== null && between(lastPingAt, now) <= FRESH_FOR_OFFERS;
  return { items, receiving, cursor: `${items[0]?.id ?? 'none'}.${receiving}` };
}

export async function acceptOffer(ctx: Context, actor: Actor, id: string): Promise<RideView> {
  const accepted = await transaction(ctx, async (tx) => {
    const offer = found(await selectOfferTo(tx.db, actor.id, id));
    const ride = found(await lockTrip(tx.db, offer.rideId));
    if (ride.providerId === actor.id && UNDER_WAY.includes(ride.status)) return ride;

    await lockUser(tx.db, actor.id);
    const inTime = offer.expiresAt > tx.clock.now();
    if (!inTime || !(await endOffer(tx, ['id', id], 'accepted'))) throw offerGone();
    return moveTrip(tx, ride, { status: 'accepted', providerId: actor.id }, 'provider');
  });
  return tripView(ctx, actor, accepted);
}

/** Declining an offer that has already ended changes nothing. */
export function declineOffer(ctx: Context, actor: Actor, id: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    const { rideId } = found(await selectOfferTo(tx.db, actor.id, id));
    const ride = await lockTrip(tx.db, rideId);
    if (await endOffer(tx, ['id', id], 'declined')) await dispatch(tx, ride);
  });
}

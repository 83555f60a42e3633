import { NO_SHOW, type Side, type tripEndpoints } from '@dlt/domain/contract/trips';
import { noShowFrom } from '@dlt/domain/jobTimes';
import { cancelNeedsReason, everMoves, mayMove } from '@dlt/domain/lifecycle';
import { roundMoney } from '@dlt/domain/money';
import { ABOARD, BEFORE_PICKUP } from '@dlt/domain/statuses';
import { between, MINUTE } from '@dlt/domain/time';
import type { z } from 'zod';
import type { TripRow } from '../../db/schema/trips';
import type { Actor } from '../../http/gate';
import { found, Refusal, wrongRole } from '../../http/refusal';
import { formatsOf } from '../../region/formats';
import { transaction, wakeAfterCommit, type Context } from '../../runtime/context';
import { recordCash } from '../cash/service';
import { finalFare } from './finalFare';
import { moveTrip, type TripChange } from './moveTrip';
import { tryPickupCode } from './pickupCode';
import { lockTripOf, updateTrip } from './queries';
import {
  lessonMoved,
  lessonStillAhead,
  noShowTooEarly,
  noShowWithoutWaiting,
  reasonRequired,
  wrongStatus,
} from './refusals';
import { runOutIfDue } from './timers';
import { sideOf, tripView, type TripView } from './view';

type StatusChange = z.output<typeof tripEndpoints.changeStatus.body>;

const SEARCH_AGAIN: TripChange = {
  status: 'searching',
  providerId: null,
  wrongPickupCodes: 0,
  pickupConfirmed: false,
};

/** Taken as any other reason, it would send a second driver to a rider who is not there. */
const TYPED_NO_SHOW = /^no[ -]?show\.?$/i;

function completion({ region, clock }: Context, trip: TripRow, asked: StatusChange): TripChange {
  const cashReceived =
    asked.cashReceived === undefined ? null : roundMoney(asked.cashReceived, region.currency);
  const completed = { status: 'completed', cashReceived } as const;

  if (trip.kind === 'lesson') {
    if (!trip.startedAt && clock.now() < trip.startsAt) throw lessonStillAhead();
    return completed;
  }
  return { ...completed, cashDue: finalFare(region, trip, asked.fareCash) };
}

function cancellation(ctx: Context, trip: TripRow, side: Side, reason?: string): TripChange {
  const now = ctx.clock.now();
  const cancelled = { status: 'cancelled', cancelledBy: trip[`${side}Id`] } as const;

  if (reason === NO_SHOW || (side === 'provider' && TYPED_NO_SHOW.test(reason ?? ''))) {
    if (side !== 'provider' || trip.status !== 'arrived' || !trip.arrivedAt)
      throw noShowWithoutWaiting();
    const from = noShowFrom(trip.kind, trip.startsAt, trip.arrivedAt);
    if (now < from) throw noShowTooEarly(from, formatsOf(ctx.region));
    return { ...cancelled, endCause: NO_SHOW };
  }
  if (!reason && cancelNeedsReason({ ...trip, side, start: trip.startsAt }, now))
    throw reasonRequired();
  if (trip.kind === 'ride' && side === 'provider' && !trip.startedAt)
    return { ...SEARCH_AGAIN, cancelReason: reason || null };
  return { ...cancelled, cancelReason: reason || null };
}

function changeFor(ctx: Context, trip: TripRow, side: Side, asked: StatusChange): TripChange {
  const { status, reason } = asked;
  if (status === 'completed') return completion(ctx, trip, asked);
  if (status === 'cancelled') return cancellation(ctx, trip, side, reason);
  if (status === 'declined') return { status, cancelReason: reason || null };
  return { status };
}

function requireTimeAsShown({ startsAt, endsAt }: TripRow, { expectedTime }: StatusChange): void {
  if (!expectedTime) return;
  const { start, durationMin } = expectedTime;
  if (between(start, startsAt) !== 0 || between(start, endsAt) !== durationMin * MINUTE)
    throw lessonMoved();
}

export async function changeStatus(
  ctx: Context,
  actor: Actor,
  id: string,
  asked: StatusChange,
): Promise<TripView> {
  const outcome = await transaction(ctx, async (tx) => {
    const trip = await runOutIfDue(tx, found(await lockTripOf(tx.db, actor.id, id)));
    const side = sideOf(trip, actor);
    const isOwnMove = everMoves(trip.kind, asked.status, side);
    if (!isOwnMove && everMoves(trip.kind, asked.status, 'provider')) throw wrongRole();
    requireTimeAsShown(trip, asked);
    if (isOwnMove && trip.status === asked.status) return trip;
    if (!mayMove(trip, asked.status, side)) throw wrongStatus();

    const refusal =
      ABOARD.includes(asked.status) && (await tryPickupCode(tx, trip, asked.pickupCode));
    return refusal || moveTrip(tx, trip, changeFor(tx, trip, side, asked), side);
  });
  if (outcome instanceof Refusal) throw outcome;

  // The job may have been closed for its provider while they were typing its cash.
  const { cashReceived, fareCash } = asked;
  if (outcome.status === 'completed' && outcome.cashReceived === null && cashReceived !== undefined)
    return recordCash(ctx, actor, id, { cashReceived, fareCash });
  return tripView(ctx, actor, outcome);
}

export function confirmPickup(ctx: Context, actor: Actor, id: string): Promise<TripView> {
  return transaction(ctx, async (tx) => {
    const trip = found(await lockTripOf(tx.db, actor.id, id));
    if (sideOf(trip, actor) !== 'customer') throw wrongRole();
    if (!BEFORE_PICKUP.includes(trip.status)) throw wrongStatus();
    wakeAfterCommit(tx, `trip:${id}`);
    return tripView(tx, actor, await updateTrip(tx.db, id, { pickupConfirmed: true }));
  });
}

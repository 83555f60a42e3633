import { endOfDay, mondayOf, startOfDay, sundayOf, type LocalDate } from '@dlt/domain/calendar';
import { cashWeekOf } from '@dlt/domain/cash';
import type { CashRecord, CashWeek } from '@dlt/domain/contract/cash';
import type { Page, Paging } from '@dlt/domain/contract/values';
import { roundMoney } from '@dlt/domain/money';
import type { TripRow } from '../../db/schema/trips';
import type { Actor } from '../../http/gate';
import { pageOf, timeCursor } from '../../http/paging';
import { notFound } from '../../http/refusal';
import { transaction, type Context } from '../../runtime/context';
import { todayIn } from '../../runtime/today';
import { finalFare } from '../trips/finalFare';
import { lockTrip, updateTrip } from '../trips/queries';
import { tripView, type TripView } from '../trips/view';
import { selectCompleted, selectUnsettled, type Entry } from './queries';
import { fareIsFinal, notCompleted } from './refusals';

export function entriesBetween(
  { db, region }: Context,
  actor: Actor,
  { from, to }: { from?: LocalDate; to?: LocalDate },
): Promise<Entry[]> {
  return selectCompleted(db, actor.id, {
    start: from ? startOfDay(from, region.timeZone) : undefined,
    end: to ? endOfDay(to, region.timeZone) : undefined,
  });
}

export async function cashWeek(ctx: Context, actor: Actor, day?: LocalDate): Promise<CashWeek> {
  const from = mondayOf(day ?? todayIn(ctx));
  const entries = await entriesBetween(ctx, actor, { from, to: sundayOf(from) });
  return cashWeekOf(from, entries, ctx.region);
}

export async function unsettledTrips(
  { db }: Context,
  actor: Actor,
  paging: Paging,
): Promise<Page<Entry>> {
  const entries = await selectUnsettled(db, actor.id, paging);
  return pageOf(entries, paging.limit, (last) => timeCursor(last.startsAt, last.tripId));
}

/** Only a ride that was closed for its driver is still without a fare. */
function cashDueOf({ region }: Context, trip: TripRow, fareCash?: number): number {
  if (trip.cashDue === null) return finalFare(region, trip, fareCash);
  if (fareCash !== undefined && roundMoney(fareCash, region.currency) !== trip.cashDue)
    throw fareIsFinal();
  return trip.cashDue;
}

export function recordCash(
  ctx: Context,
  actor: Actor,
  tripId: string,
  { cashReceived, fareCash }: CashRecord,
): Promise<TripView> {
  return transaction(ctx, async (tx) => {
    const trip = await lockTrip(tx.db, tripId);
    if (trip?.providerId !== actor.id) throw notFound();
    if (trip.status !== 'completed') throw notCompleted();

    const recorded = await updateTrip(tx.db, tripId, {
      cashDue: cashDueOf(tx, trip, fareCash),
      cashReceived: roundMoney(cashReceived, tx.region.currency),
    });
    return tripView(tx, actor, recorded);
  });
}

import type { TripStatus, tripUnderWay } from '@dlt/domain/contract/trips';
import type { Page, Paging } from '@dlt/domain/contract/values';
import { expectedEnd, REMIND_AFTER } from '@dlt/domain/jobTimes';
import { UNDER_WAY } from '@dlt/domain/statuses';
import { between } from '@dlt/domain/time';
import type { z } from 'zod';
import type { TripRow } from '../../db/schema/trips';
import type { Actor } from '../../http/gate';
import { pageOf, timeCursor } from '../../http/paging';
import { found } from '../../http/refusal';
import { transaction, type Context } from '../../runtime/context';
import { moveTrip } from './moveTrip';
import { lockTrip, selectPeopleOn, selectTripsUnderWay } from './queries';
import { wrongStatus } from './refusals';

export const closingStatus = (trip: TripRow): TripStatus =>
  trip.startedAt ? 'completed' : 'cancelled';

export async function tripsUnderWay(
  { db, clock }: Context,
  paging: Paging,
): Promise<Page<z.output<typeof tripUnderWay>>> {
  const rows = await selectTripsUnderWay(db, paging);
  const page = pageOf(rows, paging.limit, (last) => timeCursor(expectedEnd(last), last.id));
  const people = await selectPeopleOn(db, page.items);
  const items = page.items.map((trip) => ({
    id: trip.id,
    kind: trip.kind,
    status: trip.status,
    customerName: people.get(trip.customerId)?.user.name ?? null,
    providerName: people.get(trip.providerId)?.provider?.name ?? null,
    expectedEnd: expectedEnd(trip),
    overdue: between(expectedEnd(trip), clock.now()) >= REMIND_AFTER,
  }));
  return { ...page, items };
}

export function closeTrip(ctx: Context, actor: Actor, id: string, reason: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    const trip = found(await lockTrip(tx.db, id));
    if (trip.endCause === 'operator') return;
    if (!UNDER_WAY.includes(trip.status)) throw wrongStatus();
    const closing = {
      status: closingStatus(trip),
      endCause: 'operator',
      cancelledBy: actor.hasProfile ? actor.id : null,
      cancelReason: reason,
    } as const;
    await moveTrip(tx, trip, closing, 'system');
  });
}

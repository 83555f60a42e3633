import type { lesson, LessonStatus, ride, RideStatus, Side } from '@dlt/domain/contract/trips';
import type { Page } from '@dlt/domain/contract/values';
import type { CarClass } from '@dlt/domain/contract/vehicles';
import { AGREED } from '@dlt/domain/statuses';
import { between, MINUTE } from '@dlt/domain/time';
import type { z } from 'zod';
import { onlyRow } from '../../db/rows';
import type { RatingRow, TripRow } from '../../db/schema/trips';
import type { Actor } from '../../http/gate';
import { pageOf, timeCursor } from '../../http/paging';
import { found } from '../../http/refusal';
import type { Context } from '../../runtime/context';
import { providerCardOf } from '../providers/card';
import { pickupCheckOf } from './pickupCode';
import {
  selectPeopleOn,
  selectRatingsOn,
  selectTripOf,
  selectTripPage,
  type Person,
  type TripListing,
} from './queries';

export type LessonView = z.output<typeof lesson>;
export type RideView = z.output<typeof ride>;
export type TripView = LessonView | RideView;

type Viewer = Pick<Actor, 'id'>;

export const sideOf = (trip: TripRow, viewer: Viewer): Side =>
  trip.customerId === viewer.id ? 'customer' : 'provider';

function viewOf(
  trip: TripRow,
  side: Side,
  people: Map<string | null, Person>,
  rating: RatingRow | undefined,
): TripView {
  const [customer, provider] = [people.get(trip.customerId), people.get(trip.providerId)];
  const vehicle = trip.vehicle ?? provider?.vehicle;
  const isAgreed = AGREED.includes(trip.status);
  const phoneOf = ({ user }: Person): string | null => (isAgreed ? user.phone : null);

  const shared = {
    id: trip.id,
    side,
    customerId: trip.customerId,
    customer: customer ? { name: customer.user.name, phone: phoneOf(customer) } : null,
    provider:
      provider?.provider && vehicle
        ? { ...providerCardOf(provider.provider, vehicle), phone: phoneOf(provider) }
        : null,
    pickup: trip.pickup,
    note: trip.note,
    requestedAt: trip.requestedAt,
    expiresAt: trip.status === 'requested' || trip.status === 'searching' ? trip.dueAt : null,
    arrivedAt: trip.arrivedAt,
    startedAt: trip.startedAt,
    completedAt: trip.completedAt,
    cashReceived: trip.cashReceived,
    cancelledBy: trip.cancelledBy,
    cancelReason: trip.cancelReason,
    endCause: trip.endCause,
    pickupCheck: pickupCheckOf(trip),
    pickupCode: (side === 'customer' && trip.pickupCode) || undefined,
    customerVisible: trip.customerVisible,
    rating: rating ? { stars: rating.stars, comment: rating.comment } : null,
  };

  if (trip.kind === 'lesson') {
    return {
      ...shared,
      kind: 'lesson',
      status: trip.status as LessonStatus,
      instructorId: trip.providerId,
      slotId: trip.slotId,
      start: trip.startsAt,
      durationMin: between(trip.startsAt, trip.endsAt) / MINUTE,
      dropOff: trip.destination,
      priceCash: trip.quote,
    };
  }
  return {
    ...shared,
    kind: 'ride',
    status: trip.status as RideStatus,
    driverId: trip.providerId,
    destination: trip.destination,
    carClass: trip.carClass as CarClass,
    customType: trip.customType,
    customRequest: trip.customRequest,
    fareEstimate: trip.quote,
    fareCash: trip.cashDue,
  };
}

/** Trips as one of their two sides may see them. `View` narrows rows of a known kind. */
export async function tripViews<View extends TripView = TripView>(
  { db }: Context,
  viewer: Viewer,
  rows: TripRow[],
): Promise<View[]> {
  if (rows.length === 0) return [];
  const people = await selectPeopleOn(db, rows);
  const ratings = await selectRatingsOn(db, rows);
  return rows.map((row) => viewOf(row, sideOf(row, viewer), people, ratings.get(row.id)) as View);
}

export async function tripView<View extends TripView = TripView>(
  ctx: Context,
  viewer: Viewer,
  row: TripRow,
): Promise<View> {
  return onlyRow(await tripViews<View>(ctx, viewer, [row]));
}

export async function tripFor(ctx: Context, viewer: Viewer, id: string): Promise<TripView> {
  return tripView(ctx, viewer, found(await selectTripOf(ctx.db, viewer.id, id)));
}

export async function tripPage(
  ctx: Context,
  viewer: Viewer,
  listing: TripListing,
): Promise<Page<TripView>> {
  const rows = await selectTripPage(ctx.db, viewer.id, listing);
  const page = pageOf(rows, listing.limit, (last) => timeCursor(last.startsAt, last.id));
  return { ...page, items: await tripViews(ctx, viewer, page.items) };
}

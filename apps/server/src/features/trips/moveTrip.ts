import type { TripStatus } from '@dlt/domain/contract/trips';
import { vehicle } from '@dlt/domain/contract/vehicles';
import { SEARCH_LASTS } from '@dlt/domain/dispatch';
import {
  CLOSE_AFTER,
  expectedEnd,
  RECORD_WITHIN,
  REMIND_AFTER,
  setOffLapsesAt,
} from '@dlt/domain/jobTimes';
import type { Mover } from '@dlt/domain/lifecycle';
import { UNDER_WAY } from '@dlt/domain/statuses';
import { plus } from '@dlt/domain/time';
import { explaining } from '../../db/constraints';
import type { TripRow } from '../../db/schema/trips';
import type { Tx } from '../../runtime/context';
import { announceMove } from './announce';
import { selectPeopleOn, updateTrip, type Person } from './queries';
import { alreadyOnAJob } from './refusals';
import { tellOfMove } from './tellOfMove';

export type TripChange = Partial<TripRow> & { status: TripStatus };

function stampsFor({ kind, quote }: TripRow, status: TripStatus, now: Date): Partial<TripRow> {
  switch (status) {
    case 'confirmed':
    case 'searching':
      return { underWayAt: null, arrivedAt: null };
    case 'accepted':
    case 'en_route':
      return { underWayAt: now, cancelReason: null };
    case 'arrived':
      return { arrivedAt: now };
    case 'in_progress':
    case 'on_trip':
      return { startedAt: now };
    case 'completed':
      return { completedAt: now, cashDue: kind === 'lesson' ? quote : null };
    default:
      return {};
  }
}

function timersFor(trip: TripRow, now: Date): Partial<TripRow> {
  const none = { dueAt: null, dispatchAt: null, expectedEndAt: null, overdueReminderAt: null };
  if (trip.status === 'searching') return { ...none, dueAt: plus(now, SEARCH_LASTS) };
  if (trip.status === 'confirmed') return { ...none, dueAt: plus(trip.endsAt, RECORD_WITHIN) };
  if (!UNDER_WAY.includes(trip.status)) return none;

  const end = expectedEnd(trip);
  const reminder = plus(end, REMIND_AFTER);
  return {
    ...none,
    dueAt: setOffLapsesAt(trip) ?? plus(end, CLOSE_AFTER),
    expectedEndAt: end,
    overdueReminderAt: reminder > now ? reminder : null,
  };
}

/** A trip keeps the car that came for it. Until one sets off, it shows the provider's present car. */
function vehicleFor(trip: TripRow, provider: Person | undefined): TripRow['vehicle'] {
  if (!provider?.vehicle || !(trip.underWayAt ?? trip.completedAt)) return null;
  return trip.vehicle ?? vehicle.parse(provider.vehicle);
}

/** Makes a change of status that has been checked, on a locked trip, with all that follows it. */
export async function moveTrip(
  tx: Tx,
  before: TripRow,
  change: TripChange,
  mover: Mover,
): Promise<TripRow> {
  const now = tx.clock.now();
  const changes = { ...stampsFor(before, change.status, now), ...change };
  const changed = { ...before, ...changes };
  const people = await selectPeopleOn(tx.db, [changed]);
  const provider = people.get(changed.providerId);
  // A withdrawal spared this lesson only because it was under way.
  if (change.status === 'confirmed' && provider?.provider?.status !== 'verified')
    return moveTrip(
      tx,
      before,
      { status: 'cancelled', endCause: 'verification_withdrawn' },
      'system',
    );

  const after = await updateTrip(tx.db, before.id, {
    ...changes,
    ...timersFor(changed, now),
    vehicle: vehicleFor(changed, provider),
  }).catch(explaining({ one_job_per_provider: alreadyOnAJob }));

  await tellOfMove(tx, { before, after, mover, people });
  await announceMove(tx, { before, after });
  return after;
}

import { setOffLapsesAt } from '@dlt/domain/jobTimes';
import { trips, type TripRow } from '../../db/schema/trips';
import type { Tx } from '../../runtime/context';
import { deadline } from '../../runtime/deadlines';
import { notify } from '../notifications/notify';
import { moveTrip, type TripChange } from './moveTrip';
import { overdueNotice } from './notices';
import { closingStatus } from './oversight';

function whenTimeRunsOut(trip: TripRow): TripChange {
  if (trip.status === 'searching') return { status: 'no_driver', cancelReason: null };
  if (trip.status === 'requested') return { status: 'declined', endCause: 'unanswered' };
  if (trip.status === 'confirmed') return { status: 'cancelled', endCause: 'not_held' };
  if (setOffLapsesAt(trip)) return { status: 'confirmed' };
  return { status: closingStatus(trip), endCause: 'overdue' };
}

/** After an outage, a request can lock a trip ahead of the timer that is waiting to move it. */
export async function runOutIfDue(tx: Tx, trip: TripRow): Promise<TripRow> {
  const isDue = trip.dueAt !== null && trip.dueAt <= tx.clock.now();
  return isDue ? moveTrip(tx, trip, whenTimeRunsOut(trip), 'system') : trip;
}

export const statusRunsOut = deadline(trips, 'dueAt', async (tx, trip) => {
  await moveTrip(tx, trip, whenTimeRunsOut(trip), 'system');
});

export const overdueReminder = deadline(trips, 'overdueReminderAt', (tx, trip) =>
  notify(tx, trip.providerId, overdueNotice(trip)),
);

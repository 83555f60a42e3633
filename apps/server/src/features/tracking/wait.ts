import { NEAR_MINUTES } from '@dlt/domain/eta';
import { MINUTE, plus } from '@dlt/domain/time';
import { waits } from '../../db/schema/tracking';
import { transaction, type Context, type Tx } from '../../runtime/context';
import { deadline } from '../../runtime/deadlines';
import { notify } from '../notifications/notify';
import { selectTrip } from '../trips/queries';
import type { Job } from './batchQueries';
import { nearlyThere, runningLate } from './notices';
import { claimNews, type News } from './queries';

const NOTICES = { near: nearlyThere, late: runningLate };

async function tell(tx: Tx, tripId: string, news: News): Promise<void> {
  const trip = await selectTrip(tx.db, tripId);
  if (trip && trip.status !== 'arrived') await notify(tx, trip.customerId, NOTICES[news](trip));
}

function tellOnce(ctx: Context, tripId: string, news: News): Promise<void> {
  return transaction(ctx, async (tx) => {
    if (await claimNews(tx.db, tripId, news)) await tell(tx, tripId, news);
  });
}

/** Tells a waiting customer what the car's newest ETA means for them. */
export async function reportProgress(
  ctx: Context,
  { id, wait }: Job,
  etaMin: number,
): Promise<void> {
  if (!wait) return;
  const arrivesAt = plus(ctx.clock.now(), etaMin * MINUTE);
  if (wait.lateAt && arrivesAt > new Date(wait.lateAt)) await tellOnce(ctx, id, 'late');
  if (!wait.toldNear && etaMin <= NEAR_MINUTES) await tellOnce(ctx, id, 'near');
}

/** Catches the car that sends no pings, because it has not set off or has lost its signal. */
export const lateDeadline = deadline(waits, 'lateAt', (tx, { tripId }) => tell(tx, tripId, 'late'));

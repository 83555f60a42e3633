import { plus, SECOND } from '@dlt/domain/time';
import { batched } from '../../db/batched';
import type { Db } from '../../db/database';
import { notifications, type NotificationRow } from '../../db/schema/notifications';
import type { Context, Tx } from '../../runtime/context';
import { deadline } from '../../runtime/deadlines';
import { updateRetry } from './queries';

const RETRY_DELAYS = [5 * SECOND, 30 * SECOND, 120 * SECOND];

/** The retry is stored before each attempt, so that not even a crash can lose it. */
export function retryAfter(
  retries: number,
  now: Date,
): Pick<NotificationRow, 'retries' | 'retryAt'> {
  const delay = RETRY_DELAYS[retries];
  return { retries, retryAt: delay === undefined ? null : plus(now, delay) };
}

const cancelRetry = batched(async (db: Db, ids: string[]) => {
  await updateRetry(db, ids, { retryAt: null });
  return ids;
});

async function send({ db, gateway, log }: Context, notification: NotificationRow): Promise<void> {
  const { id, userId, type, tripId, title, body, retries } = notification;
  try {
    await gateway.send(userId, type, tripId, title, body);
    await cancelRetry(db, id);
  } catch (err) {
    log.warn({ err, retries }, 'A notification could not be sent');
  }
}

export function sendAfterCommit(tx: Tx, notification: NotificationRow): void {
  tx.afterCommit((ctx) => void send(ctx, notification));
}

export const retryDeadline = deadline(notifications, 'retryAt', async (tx, notification) => {
  await updateRetry(tx.db, [notification.id], retryAfter(notification.retries + 1, tx.clock.now()));
  sendAfterCommit(tx, notification);
});

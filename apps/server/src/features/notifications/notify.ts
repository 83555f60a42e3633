import type { NotificationTopic } from '@dlt/domain/contract/accounts';
import type { Localized } from '@dlt/domain/language';
import type { Tx } from '../../runtime/context';
import { retryAfter, sendAfterCommit } from './delivery';
import { insertNotification, selectRecipient } from './queries';

export interface Notice {
  type: string;
  /** The switch in Settings that mutes it. Without one it always alerts. */
  topic?: NotificationTopic;
  title: Localized;
  body: Localized;
  tripId?: string;
  /** Whoever else the text names or quotes. Their deletion erases it. */
  aboutUserId?: string | null;
  /** The path in the app that it opens. */
  link?: string;
}

/** Writes a notice to someone's inbox, in their language and in the transaction that causes it. */
export async function notify(
  tx: Tx,
  userId: string | null,
  { topic, title, body, ...notice }: Notice,
): Promise<void> {
  if (!userId) return;
  const user = await selectRecipient(tx.db, userId);
  if (!user) return;
  const notification = await insertNotification(tx.db, {
    ...notice,
    userId,
    title: title[user.language],
    body: body[user.language],
    sentAt: tx.clock.now(),
    silent: topic !== undefined && user.mutedTopics.includes(topic),
    ...retryAfter(0, tx.clock.now()),
  });
  sendAfterCommit(tx, notification);
}

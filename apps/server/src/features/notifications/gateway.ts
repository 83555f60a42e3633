import type { NotificationSender } from '@dlt/domain/notificationGateway';
import type { Wakeups } from '../../runtime/wakeups';

/** The gateway that needs no vendor: it wakes the app's waiting poll, which reads the inbox. */
export function localGateway(wakeups: Wakeups): NotificationSender {
  return { send: async (userId) => wakeups.wake(`inbox:${userId}`) };
}

import type { Reply } from '@dlt/domain/contract';
import type { Notification } from '@dlt/domain/contract/notifications';
import type { NotificationReceiver } from '@dlt/domain/notificationGateway';
import { session, whenSessionEnds } from '@/config/session';
import { observable } from '@/utils/observable';
import { accountStorage } from '../accountStorage';
import { isInForeground } from '../foreground';
import { tray } from './tray';

/** Several pages' worth, so that a reply that was overtaken holds nothing new. */
const REMEMBERED_IDS = 200;

export const unreadCount = observable(0);

const handlers = new Set<(notification: Notification) => void>();
const storageKey = (userId: string): string => `received:${userId}`;

/** What this device has had already. `ids` is null until it has seen the inbox once. */
let received: Promise<{ ids: string[] | null }> | undefined;

function receivedBy(userId: string): NonNullable<typeof received> {
  received ??= accountStorage
    .getItem(storageKey(userId))
    .then((stored) => ({ ids: JSON.parse(stored ?? 'null') as string[] | null }))
    .catch(() => ({ ids: null }));
  return received;
}

export const gateway: NotificationReceiver = {
  async register(userId) {
    await Promise.all([receivedBy(userId), tray.startChecking()]);
  },
  onReceive(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};

export const callsForAttention = ({ read, silent }: Notification): boolean => !read && !silent;

/** Takes the inbox's first page, however it was fetched, and passes on each new entry once. */
export async function receiveInbox({ items, unread }: Reply<'listNotifications'>): Promise<void> {
  const reader = session.get();
  if (!reader) return;
  const known = await receivedBy(reader.accountId);
  if (session.get() !== reader) return;
  unreadCount.set(unread);

  const earlier = known.ids;
  const fresh = items.filter(({ id }) => !earlier?.includes(id)).reverse();
  if (earlier && fresh.length === 0) return;
  known.ids = [...(earlier ?? []), ...fresh.map(({ id }) => id)].slice(-REMEMBERED_IDS);

  // What was there before this device signed in is history, not news.
  const news = earlier ? fresh : [];
  await Promise.all([
    ...news.map(passOn),
    accountStorage.setItem(storageKey(reader.accountId), JSON.stringify(known.ids)),
  ]);
}

async function passOn(notification: Notification): Promise<void> {
  handlers.forEach((handle) => handle(notification));
  if (isInForeground() || !callsForAttention(notification)) return;
  const { id, title, body, link } = notification;
  await tray.show({ id, title, body, opens: { id, link } });
}

whenSessionEnds(() => {
  received = undefined;
  unreadCount.set(0);
  return tray.clear();
});

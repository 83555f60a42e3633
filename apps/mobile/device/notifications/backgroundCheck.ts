import { MAX_UNREAD } from '@dlt/domain/contract/notifications';
import { callApi } from '@/config/http';
import { loadSession, session } from '@/config/session';
import { receiveInbox, unreadCount } from './gateway';
import { expectNoArrival, isOnItsWay, setReminders } from './reminders';

/** Does for an app with no screen what its watchers do while it is open. It never waits on a poll. */
export async function checkForNews(): Promise<void> {
  const reader = await loadSession();
  if (!reader) return;
  await receiveInbox(await callApi('listNotifications'));

  const [{ items: upcoming }, preferences, region] = await Promise.all([
    callApi('listTrips', { query: { when: 'upcoming', side: 'customer' } }),
    callApi('getPreferences'),
    callApi('getRegion'),
  ]);
  if (session.get() !== reader) return;
  await setReminders(upcoming, preferences, region);
  if (!upcoming.some(isOnItsWay)) await expectNoArrival();
}

/** Takes the unread count from a ping's reply. */
export async function noteUnread(unread: number): Promise<void> {
  if (unread !== unreadCount.get()) await checkForNews();
  // A count that has reached its limit no longer shows when there is news.
  else if (unread === MAX_UNREAD) await callApi('listNotifications').then(receiveInbox);
}

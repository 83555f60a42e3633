import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { id, instant, listOf, paging, waiting } from './values';

const notification = z.object({
  id,
  userId: id,
  type: z.string(),
  tripId: id.nullable(),
  title: z.string(),
  body: z.string(),
  sentAt: instant,
  read: z.boolean(),
  /** Its topic was muted, so it raises no banner. */
  silent: z.boolean(),
  /** The path in the app that it opens, such as `/tracking/TRIP_ID`. */
  link: z.string().nullable(),
});
export type Notification = z.input<typeof notification>;

/** Counting stops here, so that a neglected inbox costs no more than a tidy one. */
export const MAX_UNREAD = 100;
export const unreadCount = z.int().describe(`Unread notifications, counted up to ${MAX_UNREAD}`);

export const notificationEndpoints = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    access: 'user',
    summary:
      "My inbox, newest first. A reply's cursor serves as `after` for newer ones and as `cursor` for older.",
    query: paging.extend(waiting.shape),
    reply: listOf(notification).extend({ unread: unreadCount, hasOlder: z.boolean() }),
  },
  markRead: {
    method: 'POST',
    path: '/notifications/read',
    access: 'user',
    summary: 'Mark these as read, or all without `ids`',
    body: z.object({ ids: z.array(id).max(200).optional() }),
  },
} as const satisfies Endpoints;

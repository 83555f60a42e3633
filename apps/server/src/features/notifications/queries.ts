import type { Preferences } from '@dlt/domain/contract/accounts';
import { MAX_UNREAD } from '@dlt/domain/contract/notifications';
import { and, desc, eq, inArray, lt, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { onlyRow } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { notifications, type NotificationRow } from '../../db/schema/notifications';

const unreadBy = (userId: string | SQLWrapper) =>
  and(eq(notifications.userId, userId), not(notifications.read));

export const unreadOf = (userId: string | SQLWrapper): SQL<number> => sql`(
  select count(*)::int
  from (select from ${notifications} where ${unreadBy(userId)} limit ${sql.raw(String(MAX_UNREAD))}) unread
)`;

const unreadCount = prepared((db) =>
  db
    .select({ unread: sql<number>`unread` })
    .from(sql`${unreadOf(sql.placeholder('userId'))} counted(unread)`)
    .prepare('unread_count'),
);

export async function countUnread(db: Db, userId: string): Promise<number> {
  return onlyRow(await unreadCount(db).execute({ userId })).unread;
}

const inboxPage = prepared((db) =>
  db
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, sql.placeholder('userId')),
        lt(notifications.serial, sql.placeholder('before')),
      ),
    )
    .orderBy(desc(notifications.serial))
    .limit(sql.placeholder('limit'))
    .prepare('inbox_page'),
);

export function selectInbox(
  db: Db,
  userId: string,
  beforeSerial: number | undefined,
  limit: number,
): Promise<NotificationRow[]> {
  return inboxPage(db).execute({ userId, before: beforeSerial ?? Number.MAX_SAFE_INTEGER, limit });
}

export async function updateRead(db: Db, userId: string, ids?: string[]): Promise<void> {
  await db
    .update(notifications)
    .set({ read: true })
    .where(and(unreadBy(userId), ids && inArray(notifications.id, ids)));
}

/** Passes over someone who is being deleted, so that a notice to them fails nobody else's request. */
export async function selectRecipient(
  db: Db,
  userId: string,
): Promise<Pick<Preferences, 'language' | 'mutedTopics'> | undefined> {
  const { language, mutedTopics } = users;
  const [user] = await db
    .select({ language, mutedTopics })
    .from(users)
    .where(eq(users.id, userId))
    .for('key share', { skipLocked: true });
  return user;
}

export async function insertNotification(
  db: Db,
  notification: typeof notifications.$inferInsert,
): Promise<NotificationRow> {
  return onlyRow(await db.insert(notifications).values(notification).returning());
}

/**
 * Passes over a row that someone else holds, which at worst is sent once more. Waiting for it could
 * deadlock with a deletion, which takes the same rows in another order.
 */
export async function updateRetry(
  db: Db,
  ids: string[],
  retry: { retries?: number; retryAt: Date | null },
): Promise<void> {
  const free = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(inArray(notifications.id, ids))
    .for('no key update', { skipLocked: true });
  await db.update(notifications).set(retry).where(inArray(notifications.id, free));
}

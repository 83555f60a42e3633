import type { Page, Paging } from '@dlt/domain/contract/values';
import type { NotificationRow } from '../../db/schema/notifications';
import type { Actor } from '../../http/gate';
import { badCursor } from '../../http/paging';
import type { Context } from '../../runtime/context';
import { countUnread, selectInbox, updateRead } from './queries';

interface Inbox extends Page<NotificationRow> {
  unread: number;
  hasOlder: boolean;
}

/**
 * Describes the whole page and not just its newest row. Transactions commit in any order, so a
 * notification can appear below one that a poll has already seen, and that too must end its wait.
 */
function cursorOf(items: NotificationRow[], unread: number): string {
  return [items.at(-1)?.serial ?? 0, items[0]?.serial ?? 0, items.length, unread].join('.');
}

function oldestSerialIn(cursor: string): number {
  const serial = /^(\d{1,15})(?:\.\d+){3}$/.exec(cursor)?.[1];
  if (!serial) throw badCursor();
  return Number(serial);
}

export async function readInbox(
  { db }: Context,
  actor: Actor,
  { cursor, limit }: Paging,
): Promise<Inbox> {
  const before = cursor ? oldestSerialIn(cursor) : undefined;
  const rows = await selectInbox(db, actor.id, before, limit + 1);
  const unread = await countUnread(db, actor.id);
  const items = rows.slice(0, limit);
  const hasOlder = rows.length > limit;
  // The first page always has a cursor, since a poll needs one to wait on.
  return { items, unread, hasOlder, cursor: cursor && !hasOlder ? null : cursorOf(items, unread) };
}

export async function markRead(
  { db, wakeups }: Context,
  actor: Actor,
  ids?: string[],
): Promise<void> {
  await updateRead(db, actor.id, ids);
  wakeups.wake(`inbox:${actor.id}`);
}

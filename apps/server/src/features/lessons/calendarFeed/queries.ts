import type { Language } from '@dlt/domain/language';
import type { Span } from '@dlt/domain/spans';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../../db/database';
import { users } from '../../../db/schema/accounts';
import { calendarFeeds } from '../../../db/schema/availability';
import { trips, type TripRow } from '../../../db/schema/trips';
import { isLessonDuring } from '../../availability/commitmentQueries';
import { involving } from '../../trips/queries';

type Feed = typeof calendarFeeds.$inferSelect;

export async function selectFeed(db: Db, userId: string): Promise<Feed | undefined> {
  const [feed] = await db.select().from(calendarFeeds).where(eq(calendarFeeds.userId, userId));
  return feed;
}

export async function saveFeed(db: Db, feed: Feed): Promise<void> {
  await db
    .insert(calendarFeeds)
    .values(feed)
    .onConflictDoUpdate({ target: calendarFeeds.userId, set: feed });
}

export async function deleteFeed(db: Db, userId: string): Promise<void> {
  await db.delete(calendarFeeds).where(eq(calendarFeeds.userId, userId));
}

export async function selectFeedOwner(
  db: Db,
  secretHash: string,
): Promise<{ id: string; language: Language } | undefined> {
  const [owner] = await db
    .select({ id: users.id, language: users.language })
    .from(calendarFeeds)
    .innerJoin(users, eq(users.id, calendarFeeds.userId))
    .where(eq(calendarFeeds.secretHash, secretHash));
  return owner;
}

export async function selectOwnLessons(db: Db, userId: string, span: Span): Promise<TripRow[]> {
  return db
    .select()
    .from(trips)
    .where(and(involving(userId), isLessonDuring(span)))
    .orderBy(trips.startsAt);
}

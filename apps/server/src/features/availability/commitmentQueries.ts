import { LESSON_DURATIONS } from '@dlt/domain/contract/lessons';
import type { TripStatus } from '@dlt/domain/contract/trips';
import type { Point } from '@dlt/domain/geo';
import type { Span } from '@dlt/domain/spans';
import { UNFINISHED } from '@dlt/domain/statuses';
import { MINUTE } from '@dlt/domain/time';
import { and, eq, gt, isNotNull, max, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { onlyRow } from '../../db/rows';
import { leaveReminders, privateEntries, type EntryRow } from '../../db/schema/availability';
import { isOneOf } from '../../db/schema/columns';
import { providers } from '../../db/schema/providers';
import { trips, type TripRow } from '../../db/schema/trips';
import { overlapping } from './rowSpans';

/** A lesson keeps its place in the diary unless it is cancelled or declined. */
export const IN_THE_DIARY: readonly TripStatus[] = [...UNFINISHED, 'completed'];

export const LONGEST_LESSON = Math.max(...LESSON_DURATIONS) * MINUTE;

const MAX_LISTED_REQUESTS = 100;

export const isDiaryLesson = sql`${trips.kind} = 'lesson' and ${isOneOf(trips.status, IN_THE_DIARY)}`;

/** The bound on the start lets the index find them. */
export function isLessonDuring(span: Span): SQL | undefined {
  return and(
    isDiaryLesson,
    gt(trips.startsAt, new Date(span.start - LONGEST_LESSON)),
    overlapping(trips, span),
  );
}

export async function selectLessons(db: Db, instructorId: string, span: Span): Promise<TripRow[]> {
  return db
    .select()
    .from(trips)
    .where(and(eq(trips.providerId, instructorId), isLessonDuring(span)));
}

export async function selectRequests(db: Db, instructorId: string, now: Date): Promise<TripRow[]> {
  return db
    .select()
    .from(trips)
    .where(
      and(
        eq(trips.providerId, instructorId),
        gt(trips.startsAt, now),
        eq(trips.status, 'requested'),
      ),
    )
    .orderBy(trips.dueAt, trips.startsAt)
    .limit(MAX_LISTED_REQUESTS);
}

export async function selectLastConfirmedStart(db: Db, instructorId: string): Promise<Date | null> {
  const [last] = await db
    .select({ start: max(trips.startsAt) })
    .from(trips)
    .where(and(eq(trips.providerId, instructorId), isOneOf(trips.status, ['confirmed'])));
  return last?.start ?? null;
}

export async function selectServiceArea(db: Db, instructorId: string): Promise<Point | null> {
  const [provider] = await db
    .select({ serviceArea: providers.serviceArea })
    .from(providers)
    .where(eq(providers.userId, instructorId));
  return provider?.serviceArea ?? null;
}

export async function selectEntries(db: Db, instructorId: string, span: Span): Promise<EntryRow[]> {
  return db
    .select()
    .from(privateEntries)
    .where(and(eq(privateEntries.instructorId, instructorId), overlapping(privateEntries, span)));
}

export async function insertEntry(
  db: Db,
  entry: typeof privateEntries.$inferInsert,
): Promise<EntryRow> {
  return onlyRow(await db.insert(privateEntries).values(entry).returning());
}

export async function deleteEntry(
  db: Db,
  instructorId: string,
  id: string,
): Promise<EntryRow | undefined> {
  const [deleted] = await db
    .delete(privateEntries)
    .where(and(eq(privateEntries.id, id), eq(privateEntries.instructorId, instructorId)))
    .returning();
  return deleted;
}

/** A reminder that has been sent stays sent. */
export async function saveLeaveReminders(
  db: Db,
  reminders: (typeof leaveReminders.$inferInsert)[],
): Promise<void> {
  if (reminders.length === 0) return;
  await db
    .insert(leaveReminders)
    .values(reminders)
    .onConflictDoUpdate({
      target: leaveReminders.tripId,
      set: { remindAt: sql`excluded.remind_at` },
      setWhere: isNotNull(leaveReminders.remindAt),
    });
}

export async function deleteLeaveReminder(db: Db, tripId: string): Promise<void> {
  await db.delete(leaveReminders).where(eq(leaveReminders.tripId, tripId));
}

export async function selectLesson(db: Db, id: string): Promise<TripRow | undefined> {
  const [lesson] = await db
    .select()
    .from(trips)
    .where(and(eq(trips.id, id), isDiaryLesson));
  return lesson;
}

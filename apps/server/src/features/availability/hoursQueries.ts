import type { WeeklyWindow } from '@dlt/domain/openTime';
import type { Span } from '@dlt/domain/spans';
import { and, eq, gt, gte, lte, ne, or, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { onlyRow } from '../../db/rows';
import {
  diaryExceptions as exceptions,
  weeklyHours,
  type ExceptionRow,
} from '../../db/schema/availability';
import { overlapping } from './rowSpans';

type NewException = Omit<typeof exceptions.$inferInsert, 'sequence'>;

export async function selectWeeklyHours(db: Db, instructorId: string): Promise<WeeklyWindow[]> {
  const [row] = await db
    .select()
    .from(weeklyHours)
    .where(eq(weeklyHours.instructorId, instructorId));
  return row?.hours ?? [];
}

export async function lockWeeklyHours(db: Db, instructorId: string): Promise<void> {
  await db
    .select()
    .from(weeklyHours)
    .where(eq(weeklyHours.instructorId, instructorId))
    .for('no key update');
}

export async function saveWeeklyHours(db: Db, row: typeof weeklyHours.$inferInsert): Promise<void> {
  await db
    .insert(weeklyHours)
    .values(row)
    .onConflictDoUpdate({ target: weeklyHours.instructorId, set: row });
}

export async function selectExceptions(
  db: Db,
  instructorId: string,
  span: Span,
): Promise<ExceptionRow[]> {
  return db
    .select()
    .from(exceptions)
    .where(and(eq(exceptions.instructorId, instructorId), overlapping(exceptions, span)))
    .orderBy(exceptions.sequence);
}

export async function insertException(db: Db, exception: NewException): Promise<ExceptionRow> {
  const sequence = sql`(select coalesce(max(${exceptions.sequence}), 0) + 1 from ${exceptions}
    where ${eq(exceptions.instructorId, exception.instructorId)})`;
  return onlyRow(
    await db
      .insert(exceptions)
      .values({ ...exception, sequence })
      .returning(),
  );
}

/** Drops the exceptions that were over by `past`, and the added or removed time that `next` hides. */
export async function deleteSpentExceptions(db: Db, next: NewException, past: Date): Promise<void> {
  const hidden = and(
    ne(exceptions.kind, 'days_off'),
    gte(exceptions.startsAt, next.startsAt),
    lte(exceptions.endsAt, next.endsAt),
  );
  await db
    .delete(exceptions)
    .where(
      and(eq(exceptions.instructorId, next.instructorId), or(lte(exceptions.endsAt, past), hidden)),
    );
}

const daysOffOf = (instructorId: string) =>
  and(eq(exceptions.instructorId, instructorId), eq(exceptions.kind, 'days_off'));

export async function selectDaysOff(
  db: Db,
  instructorId: string,
  from: Date,
): Promise<ExceptionRow[]> {
  return db
    .select()
    .from(exceptions)
    .where(and(daysOffOf(instructorId), gt(exceptions.endsAt, from)))
    .orderBy(exceptions.endsAt);
}

export async function deleteDaysOff(
  db: Db,
  instructorId: string,
  id: string,
): Promise<ExceptionRow | undefined> {
  const [deleted] = await db
    .delete(exceptions)
    .where(and(eq(exceptions.id, id), daysOffOf(instructorId)))
    .returning();
  return deleted;
}

import type { Paging } from '@dlt/domain/contract/values';
import type { Span } from '@dlt/domain/spans';
import { and, eq, gt, inArray, lt } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { slots, type SlotRow } from '../../db/schema/availability';
import { providers } from '../../db/schema/providers';
import { following } from '../../http/paging';
import { overlapping } from './rowSpans';

/** Makes the changes to one diary take turns. No constraint can hold a travel gap, so this does. */
export async function lockDiary(db: Db, instructorId: string): Promise<void> {
  await db
    .select({ id: providers.userId })
    .from(providers)
    .where(eq(providers.userId, instructorId))
    .for('no key update');
}

export async function selectSlots(db: Db, instructorId: string, span: Span): Promise<SlotRow[]> {
  return db
    .select()
    .from(slots)
    .where(and(eq(slots.instructorId, instructorId), overlapping(slots, span)))
    .orderBy(slots.endsAt);
}

export async function selectSlotPage(
  db: Db,
  instructorId: string,
  { from, until, cursor, limit }: Paging & { from: Date; until?: Date },
): Promise<SlotRow[]> {
  return db
    .select()
    .from(slots)
    .where(
      and(
        eq(slots.instructorId, instructorId),
        gt(slots.endsAt, from),
        until && lt(slots.startsAt, until),
        following(cursor, 'asc', slots.endsAt, slots.id),
      ),
    )
    .orderBy(slots.endsAt)
    .limit(limit + 1);
}

export async function selectSlot(
  db: Db,
  instructorId: string,
  id: string,
): Promise<SlotRow | undefined> {
  const [slot] = await db
    .select()
    .from(slots)
    .where(and(eq(slots.id, id), eq(slots.instructorId, instructorId)));
  return slot;
}

export async function insertSlots(db: Db, rows: (typeof slots.$inferInsert)[]): Promise<void> {
  if (rows.length > 0) await db.insert(slots).values(rows);
}

export async function deleteSlots(db: Db, ids: string[]): Promise<void> {
  if (ids.length > 0) await db.delete(slots).where(inArray(slots.id, ids));
}
